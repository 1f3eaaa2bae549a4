"""The preview of one draft, and what an editor can do with it."""

from datetime import date, timedelta

from fastapi import APIRouter, HTTPException, Request, Response, status
from sqlmodel import Session

from app.backoffice.dependencies import DatabaseSession, EditorName, SerialNumber, SubmittedForm
from app.backoffice.descriptions import describe_record, list_differences
from app.backoffice.draft_store import calculate_draft_digest, lock_unchanged_draft, rebase_draft
from app.backoffice.forms.publish import PublishForm
from app.backoffice.import_queries import find_run_id
from app.backoffice.navigation import build_draft_url, build_record_path, get_list_url
from app.backoffice.record_queries import find_record_at, get_record_row
from app.backoffice.rendering import redirect_to, render_form_page
from app.backoffice.work_queues import find_next_url
from app.core.clock import Today
from app.imports.field_values import get_payload_title
from app.publishing.draft_review import review_drafts
from app.publishing.models import DraftRow
from app.publishing.problems import RecordProblem
from app.publishing.publish import PublishError, PublishResult, publish_drafts

UPDATES_PERIOD = timedelta(days=30)

router = APIRouter(prefix="/drafts/{draft_id}")


def render_preview(
    request: Request, session: Session, draft: DraftRow, form: PublishForm, today: date
) -> Response:
    [review] = review_drafts(session, [draft], today)
    record = review.new_record or review.old_record
    if record is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    base_record = find_record_at(session, draft.record_kind, draft.record_id, draft.base_version)
    context = {
        "draft": draft,
        "review": review,
        "record": record,
        "description": describe_record(record),
        "own_differences": list_differences(base_record, record),
        "concurrent_differences": list_differences(base_record, review.old_record),
        "changes": review.list_changes(),
        "change_date": review.get_change_date(today),
        "updates_start_date": today - UPDATES_PERIOD,
        "import_run_id": find_run_id(session, draft),
        "next_url": find_next_url(request, session, draft, today),
    }
    return render_form_page(request, "drafts/preview.html", form, context)


def redirect_to_changed_draft(request: Request, draft_id: int) -> Response:
    return redirect_to(
        request, build_draft_url(request, draft_id), "그사이 초안이 바뀌었어요. 다시 확인해 주세요."
    )


def describe_result(draft: DraftRow, result: PublishResult) -> str:
    if result.record_count == 0:
        return "달라진 내용이 없어서 초안만 정리했어요."
    return "게시했어요. 앱에 바로 반영돼요." if draft.payload else "게시를 철회했어요."


def prefix_title(session: Session, draft: DraftRow, notice: str) -> str:
    """Name the draft in a notice that appears on the page of another item."""
    payload = draft.payload or get_record_row(session, draft.record_kind, draft.record_id).payload
    return f"{get_payload_title(payload)}: {notice}"


@router.get("")
def show_preview(
    request: Request, session: DatabaseSession, today: Today, draft_id: SerialNumber
) -> Response:
    draft = session.get(DraftRow, draft_id)
    if draft is None:
        return redirect_to(
            request, get_list_url(request) or "/drafts", "이미 게시했거나 버린 초안이에요."
        )
    form = PublishForm(reason=draft.reason, draft_digest=calculate_draft_digest(draft))
    return render_preview(request, session, draft, form, today)


@router.post("")
def publish_draft(
    request: Request,
    session: DatabaseSession,
    editor: EditorName,
    form_data: SubmittedForm,
    today: Today,
    draft_id: SerialNumber,
) -> Response:
    form = PublishForm(form_data)
    draft = lock_unchanged_draft(session, draft_id, form.draft_digest.data)
    if draft is None:
        return redirect_to_changed_draft(request, draft_id)
    form.add_parse_problems()
    if draft.payload is None and not form.reason.data:
        form.add_problems([RecordProblem("reason", "게시를 철회하려면 사유를 적어 주세요.")])
    if form.messages:
        return render_preview(request, session, draft, form, today)

    # Publishing can move the record within its list, so the next item is found first.
    return_url = find_next_url(request, session, draft, today) or get_list_url(request)
    draft.author, draft.reason = editor, form.reason.data
    try:
        result = publish_drafts(session, [draft], today)
    except PublishError as error:
        form.add_problems(error.problems[draft.record_id])
        return render_preview(request, session, draft, form, today)
    notice = describe_result(draft, result)
    record_path = build_record_path(draft.record_kind, draft.record_id)
    if return_url is None:
        return redirect_to(request, record_path, notice)
    return redirect_to(
        request, return_url, prefix_title(session, draft, notice), record_path=record_path
    )


@router.post("/rebase")
def rebase_stale_draft(
    request: Request, session: DatabaseSession, form_data: SubmittedForm, draft_id: SerialNumber
) -> Response:
    form = PublishForm(form_data)
    draft = lock_unchanged_draft(session, draft_id, form.draft_digest.data)
    if draft is None:
        return redirect_to_changed_draft(request, draft_id)
    draft.reason = form.reason.data
    rebase_draft(session, draft)
    notice = "최신 버전을 기준으로 초안을 고쳤어요. 달라지는 내용을 확인해 주세요."
    return redirect_to(request, build_draft_url(request, draft_id), notice)


@router.post("/discard")
def discard_draft(
    request: Request,
    session: DatabaseSession,
    form_data: SubmittedForm,
    today: Today,
    draft_id: SerialNumber,
) -> Response:
    draft = lock_unchanged_draft(session, draft_id, PublishForm(form_data).draft_digest.data)
    if draft is None:
        return redirect_to_changed_draft(request, draft_id)
    session.delete(draft)
    session.commit()
    return_url = find_next_url(request, session, draft, today) or get_list_url(request) or "/drafts"
    return redirect_to(request, return_url, prefix_title(session, draft, "초안을 버렸어요."))
