import json
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, union_all
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from app.changes.queries import list_project_changes
from app.core.enums import LifecycleStatus, Precision, RegionLevel
from app.core.pagination import fetch_page_json_by_id
from app.core.spatial import BoundingBox, build_point_filter
from app.projects.models import ProcedureStepRow, ProjectLocationRow, ProjectRegionRow, ProjectRow
from app.projects.parameters import ProjectFilters, ProjectListParameters
from app.projects.schemas import ProcedureStep, ProjectDetail
from app.regions.models import RegionRow

# A cancelled project leaves the map, distance lists, counts and schedules.
IS_NOT_CANCELLED = col(ProjectRow.lifecycle_status) != LifecycleStatus.CANCELLED


def build_project_conditions(filters: ProjectFilters) -> list[ColumnElement[bool]]:
    accepted_values: list[tuple[Mapped[Any], Sequence[str]]] = [
        (col(ProjectRow.type), filters.types),
        (col(ProjectRow.subtype), filters.subtypes),
        (col(ProjectRow.current_stage), filters.stages),
        (col(ProjectRow.grade), filters.grades),
        (col(ProjectRow.precision), filters.precisions),
    ]
    return [IS_NOT_CANCELLED, *(column.in_(values) for column, values in accepted_values if values)]


def select_unknown_location_ids(bbox: BoundingBox) -> SelectOfScalar[str]:
    """Select the unknown-location projects of the cities and districts that intersect `bbox`."""
    return (
        select(ProjectRow.id)
        .join(RegionRow)
        .where(
            ProjectRow.precision == Precision.UNKNOWN,
            RegionRow.level != RegionLevel.PROVINCE,
            RegionRow.west <= bbox.east,
            RegionRow.east >= bbox.west,
            RegionRow.south <= bbox.north,
            RegionRow.north >= bbox.south,
        )
    )


def build_bbox_condition(bbox: BoundingBox) -> ColumnElement[bool]:
    located_ids = select(ProjectLocationRow.project_id).where(
        build_point_filter(ProjectLocationRow, bbox)
    )
    return col(ProjectRow.id).in_(union_all(located_ids, select_unknown_location_ids(bbox)))


async def fetch_project_page_json(session: AsyncSession, parameters: ProjectListParameters) -> str:
    statement = select(ProjectRow.id, ProjectRow.summary_json).where(
        *build_project_conditions(parameters)
    )
    if parameters.bbox is not None:
        statement = statement.where(build_bbox_condition(parameters.bbox))
    if parameters.region_code is not None:
        statement = statement.join(ProjectRegionRow).where(
            ProjectRegionRow.region_code == parameters.region_code
        )
    return await fetch_page_json_by_id(
        session, statement, parameters.cursor, lambda row: row.summary_json
    )


async def list_procedure_steps(session: AsyncSession, project_id: str) -> list[ProcedureStep]:
    rows = await session.exec(
        select(ProcedureStepRow)
        .where(ProcedureStepRow.project_id == project_id)
        .order_by(col(ProcedureStepRow.order))
    )
    return [ProcedureStep.model_validate(row, from_attributes=True) for row in rows]


async def find_project_detail(session: AsyncSession, project_id: str) -> ProjectDetail | None:
    row = await session.get(ProjectRow, project_id)
    if row is None:
        return None
    return ProjectDetail(
        **json.loads(row.summary_json),
        address=row.address,
        size=row.size,
        facts=row.facts,
        procedure_steps=await list_procedure_steps(session, project_id),
        changes=await list_project_changes(session, project_id),
    )
