"""Templates, and the redirects that carry a confirmation to the next page."""

from collections.abc import Mapping
from typing import Any
from urllib.parse import quote

from fastapi import Request, Response, status
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined
from lucide.jinja import lucide

from app.backoffice.dependencies import get_csrf_token
from app.backoffice.formatting import format_number, format_time, get_region_labels
from app.core import labels
from app.core.enums import STAGE_NAMES, TYPE_BY_SUBTYPE, RecordKind
from app.core.partial_date import format_date
from app.imports.field_values import get_payload_title
from app.regions.directory import get_region_directory


def build_record_path(kind: RecordKind, record_id: str) -> str:
    return f"/records/{kind}/{quote(record_id)}"


environment = Environment(
    loader=PackageLoader("app.backoffice"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(
    STAGE_NAMES=STAGE_NAMES,
    TYPE_BY_SUBTYPE=TYPE_BY_SUBTYPE,
    build_record_path=build_record_path,
    get_csrf_token=get_csrf_token,
    get_payload_title=get_payload_title,
    get_region_directory=get_region_directory,
    get_region_labels=get_region_labels,
    labels=labels,
    lucide=lucide,
)
environment.filters.update(number=format_number, date=format_date, time=format_time)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, Any],
    status_code: int = status.HTTP_200_OK,
) -> Response:
    page_context = {"notice": request.session.pop("notice", None), **context}
    return templates.TemplateResponse(request, template_name, page_context, status_code)


def redirect_to(request: Request, path: str, notice: str | None = None) -> Response:
    """`notice` is shown once, at the top of the next page."""
    if notice:
        request.session["notice"] = notice
    return RedirectResponse(path, status.HTTP_303_SEE_OTHER)
