"""The searchable lists of records and drafts."""

from datetime import date
from typing import Any

from pydantic import BaseModel, model_validator
from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select, true
from sqlmodel.sql.expression import Select, SelectOfScalar

from app.backoffice.dependencies import SearchText, SerialNumber
from app.backoffice.work_items import WorkItem, build_work_filter
from app.complexes.models import ComplexRow
from app.core.enums import LifecycleStatus, ProjectType, StageName
from app.core.field_types import RegionCode, normalize_text
from app.lines.models import LineRow
from app.projects.models import ProjectRegionRow, ProjectRow
from app.publishing.models import DraftRow, RecordRow, RecordVersionRow
from app.regions.directory import get_region_directory


class ListFilters(BaseModel):
    q: SearchText = ""
    region: RegionCode | None = None
    type: ProjectType | None = None
    stage: StageName | None = None
    status: LifecycleStatus | None = None
    work: WorkItem | None = None
    lacks_ratios: bool = False
    is_held: bool = False
    page: SerialNumber = 1

    @model_validator(mode="before")
    @classmethod
    def remove_empty_values(cls, values: dict[str, Any]) -> dict[str, Any]:
        """A filter form submits an empty string for "all"."""
        return {name: value for name, value in values.items() if value != ""}


def build_text_filter(query: str, *columns: Any) -> ColumnElement[bool]:
    """Match the rows in which every word of `query` occurs in one of `columns`."""
    word_filters = [
        or_(*(func.replace(column, " ", "").icontains(word, autoescape=True) for column in columns))
        for word in normalize_text(query).split()
    ]
    return and_(true(), *word_filters)


def list_region_codes_within(region_code: str) -> list[str]:
    """Return `region_code` and the codes of the regions inside it, or nothing if it is unknown."""
    directory = get_region_directory()
    return [
        region.code
        for region in directory.regions
        if region_code in directory.list_enclosing_codes(region.code)
    ]


def select_projects(filters: ListFilters, today: date) -> Select[ProjectRow, str]:
    """Select each project with its line ID, which is NULL for a site."""
    statement = (
        select(ProjectRow, col(LineRow.id))
        .outerjoin(LineRow)
        .where(build_text_filter(filters.q, ProjectRow.title, ProjectRow.address, ProjectRow.id))
        .order_by(col(ProjectRow.last_activity_at).desc(), ProjectRow.id)
    )
    if filters.region:
        statement = statement.join(ProjectRegionRow).where(
            ProjectRegionRow.region_code == filters.region
        )
    if filters.type:
        statement = statement.where(ProjectRow.type == filters.type)
    if filters.stage:
        statement = statement.where(ProjectRow.current_stage == filters.stage)
    if filters.status:
        statement = statement.where(ProjectRow.lifecycle_status == filters.status)
    if filters.work:
        statement = statement.where(build_work_filter(filters.work, today))
    return statement


def select_projects_after(
    project: ProjectRow, filters: ListFilters, today: date
) -> Select[ProjectRow, str]:
    """Select the rows that `select_projects` orders after `project`."""
    activity_date = col(ProjectRow.last_activity_at)
    return select_projects(filters, today).where(
        or_(
            activity_date < project.last_activity_at,
            and_(activity_date == project.last_activity_at, col(ProjectRow.id) > project.id),
        )
    )


def select_lines(filters: ListFilters, today: date) -> Select[ProjectRow, str]:
    return select_projects(filters, today).where(col(LineRow.id).is_not(None))


def select_complexes(filters: ListFilters) -> SelectOfScalar[ComplexRow]:
    statement = (
        select(ComplexRow)
        .where(build_text_filter(filters.q, ComplexRow.name, ComplexRow.address, ComplexRow.id))
        .order_by(col(ComplexRow.households).desc().nulls_last(), ComplexRow.id)
    )
    if filters.region:
        region_codes = list_region_codes_within(filters.region)
        statement = statement.where(col(ComplexRow.region_code).in_(region_codes))
    if filters.lacks_ratios:
        missing_count = func.num_nulls(ComplexRow.floor_area_ratio, ComplexRow.coverage_ratio)
        statement = statement.where(missing_count > 0)
    return statement


def select_drafts(filters: ListFilters) -> Select[DraftRow, Any]:
    """Select each draft with its title. A withdrawal takes the title of the published record."""
    payload = func.coalesce(col(DraftRow.payload), col(RecordRow.payload))
    title = func.coalesce(payload["title"].astext, payload["name"].astext)
    is_same_record = and_(
        RecordRow.kind == DraftRow.record_kind, RecordRow.id == DraftRow.record_id
    )
    searched_columns = (title, DraftRow.record_id, DraftRow.author, DraftRow.review_note)
    statement = (
        select(DraftRow, title)
        .outerjoin(RecordRow, is_same_record)
        .where(build_text_filter(filters.q, *searched_columns))
        .order_by(col(DraftRow.id).desc())
    )
    if filters.region:
        # A line has no region of its own, so it is listed under every region.
        region_code = func.coalesce(payload["region_code"].astext, filters.region)
        statement = statement.where(region_code.in_(list_region_codes_within(filters.region)))
    if filters.is_held:
        statement = statement.where(col(DraftRow.review_note).is_not(None))
    return statement


def select_withdrawn_records() -> Select[RecordRow, RecordVersionRow]:
    is_withdrawal = and_(
        RecordVersionRow.record_kind == RecordRow.kind,
        RecordVersionRow.record_id == RecordRow.id,
        RecordVersionRow.version == RecordRow.version,
    )
    return (
        select(RecordRow, RecordVersionRow)
        .join(RecordVersionRow, is_withdrawal)
        .where(col(RecordRow.is_withdrawn))
        .order_by(col(RecordVersionRow.published_at).desc(), RecordRow.id)
    )
