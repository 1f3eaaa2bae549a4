"""The work that waits for editors, as the dashboard and the daily digest report it."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from sqlalchemy import ColumnElement
from sqlmodel import Session, and_, col, func, or_, select

from app.core.enums import (
    STAGE_NAMES,
    Precision,
    ProjectType,
    RegionLevel,
    StageName,
)
from app.projects.models import IS_NOT_CANCELLED, ProjectRegionRow, ProjectRow
from app.publishing.models import DraftRow
from app.regions.models import RegionRow

MAX_MONTHS_WITHOUT_NEWS = 12


class WorkItem(StrEnum):
    PASSED_TARGET = auto()
    NO_NEWS = auto()
    UNKNOWN_LOCATION = auto()


WORK_ITEM_LABELS = {
    WorkItem.PASSED_TARGET: "목표 시기 지남",
    WorkItem.NO_NEWS: f"{MAX_MONTHS_WITHOUT_NEWS}개월 이상 소식 없음",
    WorkItem.UNKNOWN_LOCATION: "위치 미확인",
}


@dataclass(frozen=True)
class WorkSummary:
    draft_count: int
    # Drafts that an importer holds for an editor's review.
    held_draft_count: int
    project_counts: dict[WorkItem, int]


def build_work_filter(item: WorkItem, today: date) -> ColumnElement[bool]:
    current_stage = col(ProjectRow.current_stage)
    match item:
        case WorkItem.PASSED_TARGET:
            passed_targets = [
                and_(current_stage < stage, getattr(ProjectRow, f"{stage}_date") < today)
                for stage in STAGE_NAMES
            ]
            return and_(IS_NOT_CANCELLED, or_(*passed_targets))
        case WorkItem.NO_NEWS:
            interval = func.make_interval(0, MAX_MONTHS_WITHOUT_NEWS)
            has_no_news = col(ProjectRow.last_activity_at) + interval <= today
            return and_(IS_NOT_CANCELLED, current_stage != StageName.COMPLETED, has_no_news)
        case WorkItem.UNKNOWN_LOCATION:
            return and_(IS_NOT_CANCELLED, col(ProjectRow.precision) == Precision.UNKNOWN)


def summarize_work(session: Session, today: date) -> WorkSummary:
    draft_count, held_draft_count = session.exec(
        select(func.count(), func.count(col(DraftRow.review_note)))
    ).one()
    project_counts = {
        item: session.exec(select(func.count()).where(build_work_filter(item, today))).one()
        for item in WorkItem
    }
    return WorkSummary(draft_count, held_draft_count, project_counts)


def count_coverage(session: Session) -> Counter[tuple[str, ProjectType]]:
    """Return the number of projects by province code and type."""
    rows = session.exec(
        select(col(RegionRow.code), col(ProjectRow.type), func.count())
        .join_from(ProjectRow, ProjectRegionRow)
        .join(RegionRow, col(RegionRow.code) == ProjectRegionRow.region_code)
        .where(
            RegionRow.level == RegionLevel.PROVINCE,
            IS_NOT_CANCELLED,
        )
        .group_by(col(RegionRow.code), col(ProjectRow.type))
    )
    return Counter({(code, project_type): count for code, project_type, count in rows})
