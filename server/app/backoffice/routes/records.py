"""One published record: its detail, its history, and the drafts that start from it."""

from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, Response, status
from sqlmodel import Session

from app.backoffice import record_queries
from app.backoffice.dependencies import DatabaseSession, EditorName, SerialNumber, SubmittedForm
from app.backoffice.descriptions import describe_record, list_differences
from app.backoffice.draft_store import add_draft, save_draft
from app.backoffice.forms.base import VersionedForm
from app.backoffice.forms.stage_change import StageChangeForm
from app.backoffice.navigation import build_draft_url
from app.backoffice.rendering import redirect_to, render_form_page, render_page
from app.core.clock import Today
from app.core.enums import RecordKind
from app.core.field_types import RecordId
from app.publishing.drafts import build_withdrawal_draft
from app.publishing.inputs import ComplexInput, RecordInput, StagedRecord
from app.publishing.models import RecordRow, RecordVersionRow

router = APIRouter(prefix="/records/{kind}/{record_id}")


def get_requested_record(
    session: DatabaseSession, kind: RecordKind, record_id: RecordId
) -> RecordRow:
    return record_queries.get_record_row(session, kind, record_id)


RequestedRecord = Annotated[RecordRow, Depends(get_requested_record)]


def get_record_at(session: Session, row: RecordRow, version: int) -> RecordInput:
    record = record_queries.find_record_at(session, row.kind, row.id, version)
    if record is None or version > row.version:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return record


def get_staged_record_at(session: Session, row: RecordRow, version: int) -> StagedRecord:
    record = get_record_at(session, row, version)
    if isinstance(record, ComplexInput):
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return record


@router.get("")
def show_record(request: Request, session: DatabaseSession, row: RequestedRecord) -> Response:
    record = get_record_at(session, row, row.version)
    context = {
        "row": row,
        "record": record,
        "description": describe_record(record),
        "drafts": record_queries.list_record_drafts(session, row.kind, row.id),
        "versions": record_queries.list_versions(session, row),
        "change_events": record_queries.list_change_events(session, row.id),
    }
    return render_page(request, "records/detail.html", context)


@router.get("/stage")
def show_stage_form(request: Request, session: DatabaseSession, row: RequestedRecord) -> Response:
    form = StageChangeForm(None, get_staged_record_at(session, row, row.version), row.version)
    return render_form_page(request, "records/stage.html", form, {"row": row})


@router.post("/stage")
def save_stage_change(
    request: Request,
    session: DatabaseSession,
    row: RequestedRecord,
    editor: EditorName,
    form_data: SubmittedForm,
    today: Today,
) -> Response:
    base_version = VersionedForm(form_data).base_version.data or 0
    base_record = get_staged_record_at(session, row, base_version)
    form = StageChangeForm(form_data, base_record, base_version)
    record = form.build_record(today)
    if record is None:
        return render_form_page(request, "records/stage.html", form, {"row": row})
    draft = save_draft(session, record, base_version, editor)
    return redirect_to(request, build_draft_url(request, draft.id))


@router.post("/withdraw")
def save_withdrawal(
    request: Request, session: DatabaseSession, row: RequestedRecord, editor: EditorName
) -> Response:
    draft = add_draft(session, build_withdrawal_draft(row.kind, row.id, row.version, editor))
    return redirect_to(request, build_draft_url(request, draft.id))


@router.get("/versions/{version}")
def show_version(
    request: Request, session: DatabaseSession, row: RequestedRecord, version: SerialNumber
) -> Response:
    record = get_record_at(session, row, version)
    previous_record = record_queries.find_record_at(session, row.kind, row.id, version - 1)
    context = {
        "row": row,
        "record": record,
        "entry": session.get_one(RecordVersionRow, (row.kind, row.id, version)),
        "description": describe_record(record),
        "differences": list_differences(previous_record, record) if previous_record else [],
    }
    return render_page(request, "records/version.html", context)


@router.post("/versions/{version}/restore")
def save_restoration(
    request: Request,
    session: DatabaseSession,
    row: RequestedRecord,
    editor: EditorName,
    version: SerialNumber,
) -> Response:
    draft = save_draft(session, get_record_at(session, row, version), row.version, editor)
    return redirect_to(request, build_draft_url(request, draft.id))
