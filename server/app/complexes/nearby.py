"""The projects around a complex."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Float, bindparam, func
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.raw_json import join_json_array, join_json_object
from app.core.spatial import BBOX, SRID, build_distance_m, build_point_filter, calculate_circle_bbox
from app.projects.models import IS_NOT_CANCELLED, ProjectLocationRow, ProjectRow
from app.projects.queries import SELECT_UNKNOWN_LOCATION_IDS
from app.projects.schemas import ProjectLocation
from app.regions.models import RegionRow

COMPLEX_RADIUS_M = 3_000
LOCATION_FIELDS = tuple(ProjectLocation.model_fields)

CENTER_LAT = bindparam("center_lat", type_=Float)
CENTER_LNG = bindparam("center_lng", type_=Float)
CENTER = func.ST_Point(CENTER_LNG, CENTER_LAT, SRID)

DISTANCE_M = build_distance_m(ProjectLocationRow.point, CENTER).label("distance_m")
NEAREST_LOCATIONS = (
    select(ProjectLocationRow, DISTANCE_M)
    .where(build_point_filter(ProjectLocationRow, BBOX))
    .ext(distinct_on(col(ProjectLocationRow.project_id)))
    .order_by(ProjectLocationRow.project_id, DISTANCE_M, col(ProjectLocationRow.position))
    .subquery()
)
SELECT_NEARBY_PROJECTS = (
    select(ProjectRow.summary_json, *NEAREST_LOCATIONS.c["distance_m", *LOCATION_FIELDS])
    .join_from(NEAREST_LOCATIONS, ProjectRow)
    .where(NEAREST_LOCATIONS.c.distance_m <= COMPLEX_RADIUS_M, IS_NOT_CANCELLED)
    .order_by(NEAREST_LOCATIONS.c.distance_m, ProjectRow.id)
)

# The point of a region's bounding box that is nearest to the center.
NEAREST_REGION_POINT = func.ST_Point(
    func.greatest(RegionRow.west, func.least(RegionRow.east, CENTER_LNG)),
    func.greatest(RegionRow.south, func.least(RegionRow.north, CENTER_LAT)),
    SRID,
)
SELECT_EXCLUDED_IDS = SELECT_UNKNOWN_LOCATION_IDS.where(
    build_distance_m(NEAREST_REGION_POINT, CENTER) <= COMPLEX_RADIUS_M
)
SELECT_EXCLUDED_PROJECTS = (
    select(ProjectRow.summary_json)
    .where(col(ProjectRow.id).in_(SELECT_EXCLUDED_IDS), IS_NOT_CANCELLED)
    .order_by(ProjectRow.region_code, ProjectRow.id)
)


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
    """Serialize the `ComplexProjects` of a complex at `lat` and `lng`."""
    bbox = calculate_circle_bbox(lat, lng, COMPLEX_RADIUS_M)
    bind_values = vars(bbox) | {"center_lat": lat, "center_lng": lng}
    rows = await session.exec(SELECT_NEARBY_PROJECTS, params=bind_values)
    excluded_summaries = await session.exec(SELECT_EXCLUDED_PROJECTS, params=bind_values)
    return join_json_object(
        {
            "items": join_json_array(map(serialize_nearby_project, rows)),
            "unknownLocationProjects": join_json_array(excluded_summaries),
        }
    )
