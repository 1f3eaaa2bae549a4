from collections.abc import Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.complexes.models import ComplexRow
from app.complexes.schemas import Complex, ComplexMarker
from app.core.pagination import fetch_page_json_by_id
from app.core.parameters import BboxListParameters
from app.core.raw_json import join_json_array, join_json_object
from app.core.spatial import SRID, build_distance_m, build_point_filter, calculate_circle_bbox
from app.projects.models import ProjectLocationRow, ProjectRow
from app.projects.queries import IS_NOT_CANCELLED, select_unknown_location_ids
from app.projects.schemas import ProjectLocation
from app.regions.models import RegionRow

COMPLEX_RADIUS_M = 3_000

MARKER_FIELDS = tuple(ComplexMarker.model_fields)
LOCATION_FIELDS = tuple(ProjectLocation.model_fields)


def serialize_marker(row: Sequence[Any]) -> str:
    return to_json(dict(zip(MARKER_FIELDS, row, strict=True))).decode()


async def fetch_complex_page_json(session: AsyncSession, parameters: BboxListParameters) -> str:
    statement = select(*(getattr(ComplexRow, name) for name in MARKER_FIELDS))
    if parameters.bbox is not None:
        statement = statement.where(build_point_filter(ComplexRow, parameters.bbox))
    return await fetch_page_json_by_id(session, statement, parameters.cursor, serialize_marker)


async def find_complex(session: AsyncSession, complex_id: str) -> Complex | None:
    rows = await session.exec(
        select(ComplexRow, RegionRow.label).join(RegionRow).where(ComplexRow.id == complex_id)
    )
    row = rows.one_or_none()
    if row is None:
        return None
    complex_row, region_label = row
    return Complex(**complex_row.model_dump(exclude={"point"}), region_label=region_label)


def serialize_nearby_project(row: Sequence[Any]) -> str:
    summary_json, distance_m, *location_values = row
    location = ProjectLocation(**dict(zip(LOCATION_FIELDS, location_values, strict=True)))
    return join_json_object(
        {
            "project": summary_json,
            "distanceM": repr(distance_m),
            "location": location.model_dump_json(),
        }
    )


async def fetch_nearby_projects_json(session: AsyncSession, lat: float, lng: float) -> str:
    """Serialize each project within COMPLEX_RADIUS_M with its nearest location, nearest first."""
    bbox = calculate_circle_bbox(lat, lng, COMPLEX_RADIUS_M)
    distance_m = build_distance_m(ProjectLocationRow.point, lat, lng).label("distance_m")
    project_id = col(ProjectLocationRow.project_id)
    nearest = (
        select(ProjectLocationRow, distance_m)
        .where(build_point_filter(ProjectLocationRow, bbox))
        .ext(distinct_on(project_id))
        .order_by(project_id, distance_m, col(ProjectLocationRow.position))
        .subquery()
    )
    rows = await session.exec(
        select(ProjectRow.summary_json, nearest.c.distance_m, *nearest.c[LOCATION_FIELDS])
        .join_from(nearest, ProjectRow)
        .where(nearest.c.distance_m <= COMPLEX_RADIUS_M, IS_NOT_CANCELLED)
        .order_by(nearest.c.distance_m, ProjectRow.id)
    )
    return join_json_array(map(serialize_nearby_project, rows))


async def fetch_unknown_location_projects_json(
    session: AsyncSession, lat: float, lng: float
) -> str:
    """Serialize those of the regions whose bounding box is within COMPLEX_RADIUS_M."""
    nearest_region_point = func.ST_Point(
        func.greatest(RegionRow.west, func.least(RegionRow.east, lng)),
        func.greatest(RegionRow.south, func.least(RegionRow.north, lat)),
        SRID,
    )
    bbox = calculate_circle_bbox(lat, lng, COMPLEX_RADIUS_M)
    project_ids = select_unknown_location_ids(bbox).where(
        build_distance_m(nearest_region_point, lat, lng) <= COMPLEX_RADIUS_M
    )
    summaries = await session.exec(
        select(ProjectRow.summary_json)
        .where(col(ProjectRow.id).in_(project_ids), IS_NOT_CANCELLED)
        .order_by(ProjectRow.region_code, ProjectRow.id)
    )
    return join_json_array(summaries)
