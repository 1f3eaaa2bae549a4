from datetime import date
from itertools import product

from sqlalchemy import literal, true, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.enums import STAGE_NAMES, Grade
from app.core.schemas import Coordinate
from app.projects.models import ProjectRegionRow, ProjectRow
from app.projects.queries import IS_NOT_CANCELLED
from app.projects.schemas import Project
from app.regions.models import RegionCountRow, RegionRow
from app.regions.schemas import Bounds, Region, RegionCount, RegionDetail, UpcomingTarget

UPCOMING_TARGET_COUNT = 10


def build_region(row: RegionRow) -> Region:
    return Region(
        code=row.code,
        name=row.name,
        label=row.label,
        level=row.level,
        parent_code=row.parent_code,
        center=Coordinate(lat=row.lat, lng=row.lng),
        bbox=Bounds(west=row.west, south=row.south, east=row.east, north=row.north),
    )


async def list_all_regions(session: AsyncSession) -> list[Region]:
    rows = await session.exec(select(RegionRow).order_by(RegionRow.code))
    return [build_region(row) for row in rows]


async def list_region_counts(session: AsyncSession, region_code: str) -> list[RegionCount]:
    rows = await session.exec(
        select(RegionCountRow.grade, RegionCountRow.stage, RegionCountRow.project_count).where(
            RegionCountRow.region_code == region_code
        )
    )
    counts = {(grade, stage): project_count for grade, stage, project_count in rows}
    return [
        RegionCount(grade=grade, stage=stage, n=counts.get((grade, stage), 0))
        for grade, stage in product(Grade, STAGE_NAMES)
    ]


# One row per future stage of the project row that it is joined to.
FUTURE_STAGES = union_all(
    *(
        select(
            literal(stage.order).label("stage_order"),
            getattr(ProjectRow, f"{stage}_date").label("date"),
            getattr(ProjectRow, f"{stage}_date_precision").label("date_precision"),
        )
        .where(ProjectRow.current_stage < stage)
        .correlate(ProjectRow)
        for stage in STAGE_NAMES[1:]
    )
).lateral()


async def list_upcoming_targets(
    session: AsyncSession, region_code: str, today: date
) -> list[UpcomingTarget]:
    target = FUTURE_STAGES.c
    rows = await session.exec(
        select(ProjectRow.summary_json, target.stage_order, target.date, target.date_precision)
        .join_from(ProjectRow, ProjectRegionRow)
        .join(FUTURE_STAGES, true())
        .where(ProjectRegionRow.region_code == region_code, IS_NOT_CANCELLED, target.date >= today)
        .order_by(target.date, col(ProjectRow.id), target.stage_order)
        .limit(UPCOMING_TARGET_COUNT)
    )
    return [
        UpcomingTarget(
            project=Project.model_validate_json(summary_json),
            stage=STAGE_NAMES[stage_order],
            target_date=target_date,
            date_precision=date_precision,
        )
        for summary_json, stage_order, target_date, date_precision in rows
    ]


async def find_region_detail(
    session: AsyncSession, region_code: str, today: date
) -> RegionDetail | None:
    row = await session.get(RegionRow, region_code)
    if row is None:
        return None
    return RegionDetail(
        **dict(build_region(row)),
        parent_name=row.parent_name,
        counts=await list_region_counts(session, region_code),
        upcoming_targets=await list_upcoming_targets(session, region_code, today),
    )
