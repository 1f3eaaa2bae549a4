import json
from functools import cache
from operator import attrgetter
from typing import Any

from sqlalchemy import ColumnElement, bindparam, union_all
from sqlalchemy.orm import Mapped
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.changes.queries import list_project_changes
from app.core.api_database import Database
from app.core.enums import Precision, RegionLevel
from app.core.pagination import AnySelect, fetch_page_json, paginate_by_id
from app.core.spatial import BBOX, build_point_filter
from app.projects.models import (
    IS_NOT_CANCELLED,
    ProcedureStepRow,
    ProjectLocationRow,
    ProjectRegionRow,
    ProjectRow,
)
from app.projects.parameters import ProjectFilters, ProjectListParameters
from app.projects.schemas import ProcedureStep, ProjectDetail
from app.regions.models import RegionRow

# The column that each field of `ProjectFilters` restricts.
FILTER_COLUMNS: dict[str, Mapped[Any]] = {
    "types": col(ProjectRow.type),
    "subtypes": col(ProjectRow.subtype),
    "stages": col(ProjectRow.current_stage),
    "grades": col(ProjectRow.grade),
    "precisions": col(ProjectRow.precision),
}

SELECT_LOCATED_IDS = select(ProjectLocationRow.project_id).where(
    build_point_filter(ProjectLocationRow, BBOX)
)
# The unknown-location projects of the cities and districts that intersect the box.
SELECT_UNKNOWN_LOCATION_IDS = (
    select(ProjectRow.id)
    .join(RegionRow)
    .where(
        ProjectRow.precision == Precision.UNKNOWN,
        RegionRow.level != RegionLevel.PROVINCE,
        col(RegionRow.west) <= BBOX.east,
        col(RegionRow.east) >= BBOX.west,
        col(RegionRow.south) <= BBOX.north,
        col(RegionRow.north) >= BBOX.south,
    )
)


def list_given_names(parameters: ProjectFilters) -> tuple[str, ...]:
    return tuple(name for name, value in parameters if value)


def build_filter_conditions(parameter_names: tuple[str, ...]) -> list[ColumnElement[bool]]:
    return [
        column.in_(bindparam(name))
        for name, column in FILTER_COLUMNS.items()
        if name in parameter_names
    ]


@cache
def select_project_page(parameter_names: tuple[str, ...]) -> AnySelect:
    """Building this statement takes longer than running it, so it holds no values and is cached."""
    statement = select(ProjectRow.id, ProjectRow.summary_json).where(
        IS_NOT_CANCELLED, *build_filter_conditions(parameter_names)
    )
    if "bbox" in parameter_names:
        (matching_id,) = union_all(SELECT_LOCATED_IDS, SELECT_UNKNOWN_LOCATION_IDS).subquery().c
        # With sorted IDs, PostgreSQL reads one page of projects instead of sorting all their JSON.
        sorted_ids = select(matching_id.label("id")).distinct().order_by("id").subquery()
        statement = statement.join(sorted_ids, sorted_ids.c.id == ProjectRow.id)
    if "region_code" in parameter_names:
        statement = statement.join(ProjectRegionRow).where(
            ProjectRegionRow.region_code == bindparam("region_code")
        )
    return paginate_by_id(statement)


async def fetch_project_page_json(database: Database, parameters: ProjectListParameters) -> str:
    statement = select_project_page(list_given_names(parameters))
    return await fetch_page_json(
        database, statement, parameters.get_bind_values(), attrgetter("summary_json")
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
