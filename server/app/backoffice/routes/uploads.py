"""Uploading a file to import, and the blank templates of the formats."""

import logging
from pathlib import Path

import aiofiles
from fastapi import APIRouter, HTTPException, Request, Response, status
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from app.backoffice.dependencies import (
    DatabaseSession,
    EditorName,
    SerialNumber,
    Settings,
    SubmittedForm,
)
from app.backoffice.forms.upload import UploadForm
from app.backoffice.import_queries import (
    select_runs,
)
from app.backoffice.pagination import fetch_page
from app.backoffice.rendering import build_csv_response, redirect_to, render_form_page
from app.backoffice.settings import BackOfficeSettings
from app.core.clock import Today
from app.imports import exports, limits
from app.imports.errors import ImportFileError
from app.imports.models import OUTCOME_LABELS, ImportRunRow
from app.imports.pipeline import import_file
from app.imports.registry import FORMATS
from app.publishing.problems import RecordProblem

# The multipart body also holds the other fields of the form.
MAX_UPLOAD_BYTES = limits.MAX_FILE_BYTES + limits.MEGABYTE

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/imports")


def get_original_path(settings: BackOfficeSettings, run: ImportRunRow) -> Path:
    """The timestamp keeps the name unique when a restored database reuses run IDs."""
    return settings.upload_directory / f"{run.id}-{run.created_at.timestamp():.0f}"


async def save_original(path: Path, content: bytes) -> bool:
    """Return False instead of raising, because the import is already committed."""
    try:
        async with aiofiles.open(path, "wb") as original:
            await original.write(content)
    except OSError:
        logger.exception("The uploaded file could not be saved to %s", path)
        path.unlink(missing_ok=True)
        return False
    return True


def render_upload_page(
    request: Request, session: Session, form: UploadForm, page_number: int = 1
) -> Response:
    context = {
        "page": fetch_page(session, select_runs(), page_number),
        "formats": FORMATS,
        "outcome_labels": OUTCOME_LABELS,
        "limits": limits,
    }
    return render_form_page(request, "imports/upload.html", form, context)


@router.get("")
def show_upload_page(
    request: Request, session: DatabaseSession, page: SerialNumber = 1
) -> Response:
    return render_upload_page(request, session, UploadForm(), page)


@router.post("", max_body_size=MAX_UPLOAD_BYTES)
async def upload_file(
    request: Request,
    session: DatabaseSession,
    settings: Settings,
    editor: EditorName,
    form_data: SubmittedForm,
    today: Today,
) -> Response:
    form = UploadForm(form_data)
    if import_request := await form.build_request(editor):
        try:
            run = await run_in_threadpool(import_file, session, import_request, today)
        except ImportFileError as error:
            await run_in_threadpool(session.rollback)
            form.add_problems([RecordProblem("file", str(error))])
        else:
            is_saved = await save_original(get_original_path(settings, run), import_request.content)
            notice = None if is_saved else "파일은 가져왔지만, 원본을 서버에 보관하지 못했어요."
            return redirect_to(request, f"/imports/{run.id}", notice)
    return await run_in_threadpool(render_upload_page, request, session, form)


@router.get("/templates/{format_name}.csv")
def download_template(format_name: str) -> Response:
    try:
        content = exports.build_template_csv(format_name)
    except ImportFileError as error:
        raise HTTPException(status.HTTP_404_NOT_FOUND) from error
    return build_csv_response(content, f"{format_name}.csv")
