"""One import: the outcome of each row, its downloads, and publishing its drafts."""

from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request, Response, status
from fastapi.datastructures import FormData
from fastapi.responses import FileResponse

from app.backoffice.dependencies import (
    DatabaseSession,
    SerialNumber,
    Settings,
    SubmittedForm,
)
from app.backoffice.import_queries import (
    RowView,
    count_rows_by_view,
    select_refused_results,
    select_results,
)
from app.backoffice.navigation import get_list_url
from app.backoffice.pagination import fetch_page
from app.backoffice.rendering import build_csv_response, redirect_to, render_page
from app.backoffice.routes.uploads import get_original_path
from app.core.clock import Today
from app.imports import exports
from app.imports.models import OUTCOME_LABELS, ImportRunRow, Outcome
from app.imports.pipeline import discard_import, publish_import
from app.imports.registry import FORMATS
from app.imports.undo import count_revertible_points
from app.publishing.publish import PublishError

router = APIRouter(prefix="/imports")


def get_requested_run(session: DatabaseSession, run_id: SerialNumber) -> ImportRunRow:
    run = session.get(ImportRunRow, run_id)
    if run is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return run


RequestedRun = Annotated[ImportRunRow, Depends(get_requested_run)]


def read_selected_rows(form_data: FormData) -> list[int] | None:
    """Return the checked row numbers, or None for the buttons that apply to the whole file."""
    if form_data.get("scope") == "all":
        return None
    return [int(text) for text in map(str, form_data.getlist("row_number")) if text.isdecimal()]


def redirect_to_run(request: Request, run: ImportRunRow, notice: str) -> Response:
    return redirect_to(request, get_list_url(request) or f"/imports/{run.id}", notice)


@router.get("/{run_id}")
def show_run(
    request: Request,
    session: DatabaseSession,
    settings: Settings,
    run: RequestedRun,
    view: Outcome | RowView = RowView.ALL,
    page: SerialNumber = 1,
) -> Response:
    context = {
        "run": run,
        "import_format": FORMATS[run.format_name],
        "view": view,
        "row_counts": count_rows_by_view(session, run),
        "page": fetch_page(session, select_results(run, view), page),
        "outcome_labels": OUTCOME_LABELS,
        "revertible_point_count": count_revertible_points(session, run.id),
        "has_original": get_original_path(settings, run).exists(),
    }
    return render_page(request, "imports/run.html", context)


@router.post("/{run_id}/publish")
def publish_run(
    request: Request,
    session: DatabaseSession,
    run: RequestedRun,
    form_data: SubmittedForm,
    today: Today,
) -> Response:
    try:
        result = publish_import(session, run.id, today, read_selected_rows(form_data))
    except PublishError as error:
        context = {
            "run": run,
            "problems": error.problems,
            "page": fetch_page(session, select_refused_results(run, error.problems), 1),
        }
        return render_page(request, "imports/refused.html", context, status.HTTP_409_CONFLICT)
    if result.record_count == 0:
        return redirect_to_run(request, run, "이미 게시한 내용이라 새로 게시할 것이 없어요.")
    return redirect_to_run(request, run, f"{result.record_count:,}건을 게시했어요.")


@router.post("/{run_id}/discard")
def discard_run(
    request: Request, session: DatabaseSession, run: RequestedRun, form_data: SubmittedForm
) -> Response:
    draft_count = discard_import(session, run.id, read_selected_rows(form_data))
    return redirect_to_run(request, run, f"초안 {draft_count:,}건을 버렸어요.")


@router.post("/{run_id}/revert-points")
def revert_run_points(request: Request, session: DatabaseSession, run: RequestedRun) -> Response:
    discard_import(session, run.id)
    return redirect_to_run(request, run, "주소 좌표를 가져오기 전으로 되돌렸어요.")


@router.get("/{run_id}/report.csv")
def download_report(session: DatabaseSession, run: RequestedRun) -> Response:
    return build_csv_response(exports.build_report_csv(session, run), f"import-{run.id}-report.csv")


@router.get("/{run_id}/rejected.csv")
def download_rejected_rows(session: DatabaseSession, run: RequestedRun) -> Response:
    content = exports.build_rejected_rows_csv(session, run)
    return build_csv_response(content, f"import-{run.id}-rejected.csv")


@router.get("/{run_id}/original")
def download_original(settings: Settings, run: RequestedRun) -> Response:
    path = get_original_path(settings, run)
    if not path.exists():
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return FileResponse(path, media_type="application/octet-stream", filename=run.file_name)
