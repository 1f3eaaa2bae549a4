"""Fragments that the pages' scripts request."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from fastapi.responses import PlainTextResponse

from app.backoffice.boundary_map import Viewport, build_base_map, get_map_bounds
from app.backoffice.dependencies import DatabaseSession, get_csrf_token
from app.backoffice.forms.staged import FactsForm
from app.backoffice.rendering import templates
from app.core.enums import SizeMetric, Subtype
from app.core.field_types import Latitude, Longitude
from app.core.labels import SIZE_METRIC_LABELS
from app.publishing.grades import SIZE_THRESHOLDS, calculate_grade, find_size
from app.publishing.inputs import FactsInput
from app.regions.boundaries import get_boundary_index

PixelCount = Annotated[int, Query(ge=1, le=4_000)]

router = APIRouter(prefix="/widgets")


@router.get("/csrf-token", response_class=PlainTextResponse)
def show_csrf_token(request: Request) -> str:
    return get_csrf_token(request)


@router.get("/base-map")
def render_base_map(
    request: Request,
    session: DatabaseSession,
    lat: Latitude,
    lng: Longitude,
    scale: Annotated[float, Query(ge=1e-6, le=0.1)],
    width: PixelCount,
    height: PixelCount,
    region_code: str = "",
) -> Response:
    base_map = build_base_map(session, Viewport(lat, lng, scale, width, height), region_code)
    return templates.TemplateResponse(request, "base_map.html", {"base_map": base_map})


@router.get("/map-bounds")
def show_map_bounds(region_code: str) -> list[list[float]]:
    return get_map_bounds(region_code)


@router.get("/district-code", response_class=PlainTextResponse)
def find_district_code(lat: Latitude, lng: Longitude) -> str:
    return get_boundary_index().find_district_code(lat, lng) or ""


@router.get("/proposed-grade", response_class=PlainTextResponse)
def describe_proposed_grade(request: Request, subtype: Subtype) -> str:
    if not SIZE_THRESHOLDS[subtype]:
        return "크기 기준이 없는 유형이에요. 지정하지 않으면 규모 C예요."
    form = FactsForm(request.query_params, prefix="facts")
    facts = FactsInput.model_validate({metric: form[metric].data for metric in SizeMetric})
    size = find_size(subtype, facts)
    basis = f"{SIZE_METRIC_LABELS[size.metric]} 기준" if size else "규모 미공개"
    return f"제안: 규모 {calculate_grade(subtype, facts)} ({basis})"
