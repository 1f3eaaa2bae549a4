from datetime import date
from functools import cache
from itertools import product

from sqlalchemy import bindparam, literal, union_all
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.core.enums import STAGE_NAMES, DatePrecision, Grade, StageName
from app.core.schemas import Coordinate
from app.projects.models import IS_NOT_CANCELLED, ProjectRegionRow, ProjectRow
from app.projects.schemas import Project
from app.regions.directory import BundledRegion, get_region_directory
from app.regions.models import RegionCountRow
from app.regions.schemas import Bounds, Region, RegionCount, RegionDetail, UpcomingTarget

UPCOMING_TARGET_COUNT = 10


def build_region(region: BundledRegion) -> Region:
    return Region(
        code=region.code,
        name=region.name,
        label=region.label,
        level=region.level,
        parent_code=region.parent_code,
        center=Coordinate(lat=region.lat, lng=region.lng),
        bbox=Bounds(west=region.west, south=region.south, east=region.east, north=region.north),
    )


@cache
def list_all_regions() -> list[Region]:
    return [build_region(region) for region in get_region_directory().regions]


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


def select_stage_targets(stage: StageName) -> Select[str, int, date, DatePrecision]:
    """Select the soonest targets of one stage, which its index provides without a full sort."""
    target_date = getattr(ProjectRow, f"{stage}_date")
    return (
        select(
            ProjectRow.id,
            literal(stage.order).label("stage_order"),
            target_date.label("date"),
            getattr(ProjectRow, f"{stage}_date_precision").label("date_precision"),
        )
        .join(ProjectRegionRow)
        .where(
            ProjectRegionRow.region_code == bindparam("region_code"),
            ProjectRow.current_stage < stage,
            target_date >= bindparam("today"),
            IS_NOT_CANCELLED,
        )
        .order_by(target_date, col(ProjectRow.id))
        .limit(UPCOMING_TARGET_COUNT)
    )


TARGETS = union_all(*(select_stage_targets(stage) for stage in STAGE_NAMES[1:])).subquery()
SELECT_UPCOMING_TARGETS = (
    select(ProjectRow.summary_json, TARGETS.c.stage_order, TARGETS.c.date, TARGETS.c.date_precision)
    .join(TARGETS, TARGETS.c.id == ProjectRow.id)
    .order_by(TARGETS.c.date, TARGETS.c.id, TARGETS.c.stage_order)
    .limit(UPCOMING_TARGET_COUNT)
)


async def list_upcoming_targets(
    session: AsyncSession, region_code: str, today: date
) -> list[UpcomingTarget]:
    bind_values = {"region_code": region_code, "today": today}
    rows = await session.exec(SELECT_UPCOMING_TARGETS, params=bind_values)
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
    region = get_region_directory().get_region(region_code)
    if region is None:
        return None
    return RegionDetail(
        **dict(build_region(region)),
        parent_name=region.parent_name,
        counts=await list_region_counts(session, region_code),
        upcoming_targets=await list_upcoming_targets(session, region_code, today),
    )
