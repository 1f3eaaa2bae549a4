"""The complete forms. Saving one creates a draft and opens its preview."""

import secrets
from datetime import date

from fastapi import APIRouter, HTTPException, Request, Response, status
from fastapi.datastructures import FormData
from sqlmodel import Session

from app.backoffice.dependencies import DatabaseSession, EditorName, SerialNumber, SubmittedForm
from app.backoffice.draft_store import calculate_draft_digest, lock_unchanged_draft, save_draft
from app.backoffice.forms.base import RecordForm
from app.backoffice.forms.complex import ComplexForm
from app.backoffice.forms.line import LineForm
from app.backoffice.forms.project import ProjectForm
from app.backoffice.navigation import build_draft_url
from app.backoffice.record_queries import get_record_row
from app.backoffice.rendering import redirect_to, render_form_page
from app.backoffice.work_queues import find_next_location_url
from app.core.clock import Today
from app.core.enums import RecordKind
from app.core.field_types import RecordId
from app.publishing.grades import SIZE_THRESHOLDS
from app.publishing.inputs import INPUT_CLASS_BY_KIND, RecordInput
from app.publishing.models import DraftRow
from app.publishing.problems import RecordProblem
from app.publishing.procedure_templates import PROCEDURE_TEMPLATES
from app.publishing.records import load_records_of_every_kind

FORM_CLASS_BY_KIND: dict[RecordKind, type[RecordForm]] = {
    RecordKind.PROJECT: ProjectForm,
    RecordKind.LINE: LineForm,
    RecordKind.COMPLEX: ComplexForm,
}
SEPARATE_DRAFT_NOTICE = "고치는 동안 원래 초안이 바뀌어서, 입력한 내용을 새 초안으로 저장했어요."

router = APIRouter(prefix="/edit/{kind}")


def render_form(
    request: Request, form: RecordForm, record_id: str | None = None, next_url: str | None = None
) -> Response:
    kind = form.input_class.record_kind
    context = {
        "kind": kind,
        "record_id": record_id,
        "next_url": next_url,
        "size_thresholds": SIZE_THRESHOLDS,
        "procedure_templates": PROCEDURE_TEMPLATES,
    }
    return render_form_page(request, f"edit/{kind}.html", form, context)


def process_form(
    session: Session, form: RecordForm, form_data: FormData, today: date
) -> RecordInput | None:
    """Return the record to save, or None if the form must be shown again."""
    if command := form_data.get("command"):
        form.apply_command(session, str(command))
        return None
    return form.build_record(today)


@router.get("")
def show_new_form(request: Request, kind: RecordKind) -> Response:
    # A notice gives a project no code, while a complex has its official 단지코드.
    proposed_id = None if kind is RecordKind.COMPLEX else f"{kind.upper()}-{secrets.token_hex(4)}"
    return render_form(request, FORM_CLASS_BY_KIND[kind](id=proposed_id))


@router.post("")
def save_new_record(
    request: Request,
    session: DatabaseSession,
    editor: EditorName,
    form_data: SubmittedForm,
    today: Today,
    kind: RecordKind,
) -> Response:
    form = FORM_CLASS_BY_KIND[kind](form_data)
    record = process_form(session, form, form_data, today)
    if record and load_records_of_every_kind(session, [record.id]):
        form.add_problems([RecordProblem("id", "이미 쓰고 있는 코드예요.")])
    if record is None or form.messages:
        return render_form(request, form)
    draft = save_draft(session, record, 0, editor)
    return redirect_to(request, build_draft_url(request, draft.id))


@router.get("/{record_id}")
def show_edit_form(
    request: Request,
    session: DatabaseSession,
    today: Today,
    kind: RecordKind,
    record_id: RecordId,
    draft_id: SerialNumber | None = None,
) -> Response:
    if draft_id is None:
        row = get_record_row(session, kind, record_id)
        payload, base_version, digest = row.payload, row.version, None
    else:
        draft = session.get(DraftRow, draft_id)
        if (
            not draft
            or not draft.payload
            or (draft.record_kind, draft.record_id) != (kind, record_id)
        ):
            raise HTTPException(status.HTTP_404_NOT_FOUND)
        payload, base_version = draft.payload, draft.base_version
        digest = calculate_draft_digest(draft)
    record = INPUT_CLASS_BY_KIND[kind].model_validate(payload)
    form = FORM_CLASS_BY_KIND[kind](obj=record, base_version=base_version, draft_digest=digest)
    next_url = find_next_location_url(request, session, record_id, today)
    return render_form(request, form, record_id, next_url)


@router.post("/{record_id}")
def save_edit(
    request: Request,
    session: DatabaseSession,
    editor: EditorName,
    form_data: SubmittedForm,
    today: Today,
    kind: RecordKind,
    record_id: RecordId,
    draft_id: SerialNumber | None = None,
) -> Response:
    form = FORM_CLASS_BY_KIND[kind](form_data)
    form.id.set_data(record_id)
    record = process_form(session, form, form_data, today)
    if record is None:
        next_url = find_next_location_url(request, session, record_id, today)
        return render_form(request, form, record_id, next_url)
    replaced = lock_unchanged_draft(session, draft_id, form.draft_digest.data) if draft_id else None
    draft = save_draft(session, record, form.base_version.data or 0, editor, replaced)
    notice = SEPARATE_DRAFT_NOTICE if draft_id and draft.id != draft_id else None
    return redirect_to(request, build_draft_url(request, draft.id), notice)
