"""Responses: pages, downloads, and redirects that carry a notice to the next page."""

from collections.abc import Mapping
from typing import Any

from fastapi import Request, Response, status
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined
from lucide.jinja import lucide

from app.backoffice import formatting, navigation
from app.backoffice.boundary_map import get_map_bounds
from app.backoffice.dependencies import get_csrf_token
from app.backoffice.forms.base import ProblemForm
from app.core import labels
from app.core.enums import STAGE_NAMES, TYPE_BY_SUBTYPE
from app.core.partial_date import format_date
from app.imports.field_values import get_payload_title
from app.regions.directory import get_region_directory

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
    build_draft_url=navigation.build_draft_url,
    build_edit_url=navigation.build_edit_url,
    build_location_url=navigation.build_location_url,
    build_record_url=navigation.build_record_url,
    build_url=navigation.build_url,
    format_next_target=formatting.format_next_target,
    get_csrf_token=get_csrf_token,
    get_list_url=navigation.get_list_url,
    get_map_bounds=get_map_bounds,
    get_payload_title=get_payload_title,
    get_region_directory=get_region_directory,
    get_region_labels=formatting.get_region_labels,
    labels=labels,
    lucide=lucide,
)
environment.filters.update(
    number=formatting.format_number, date=format_date, time=formatting.format_time
)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, Any],
    status_code: int = status.HTTP_200_OK,
) -> Response:
    page_context = {"notice": request.session.pop("notice", None), **context}
    return templates.TemplateResponse(request, template_name, page_context, status_code)


def render_form_page(
    request: Request, template_name: str, form: ProblemForm, context: Mapping[str, Any]
) -> Response:
    status_code = status.HTTP_422_UNPROCESSABLE_CONTENT if form.messages else status.HTTP_200_OK
    return render_page(request, template_name, {"form": form, **context}, status_code)


def build_csv_response(content: bytes, file_name: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return Response(content, media_type="text/csv", headers=headers)


def redirect_to(
    request: Request, url: str, notice: str | None = None, *, record_path: str | None = None
) -> Response:
    """`notice` is shown once, at the top of the next page, with a link to `record_path`."""
    if notice:
        request.session["notice"] = {"text": notice, "record_path": record_path}
    return RedirectResponse(url, status.HTTP_303_SEE_OTHER)
