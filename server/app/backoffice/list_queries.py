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


def select_lines(filters: ListFilters, today: date) -> Select[ProjectRow, str]:
    return select_projects(filters, today).where(col(LineRow.id).is_not(None))


def select_complexes(filters: ListFilters) -> SelectOfScalar[ComplexRow]:
    statement = (
        select(ComplexRow)
        .where(build_text_filter(filters.q, ComplexRow.name, ComplexRow.address, ComplexRow.id))
        .order_by(col(ComplexRow.households).desc().nulls_last(), ComplexRow.id)
    )
    if filters.region:
        directory = get_region_directory()
        is_known = directory.get_region(filters.region) is not None
        district_codes = directory.get_district_codes(filters.region) if is_known else frozenset()
        statement = statement.where(col(ComplexRow.region_code).in_(district_codes))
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
    statement = (
        select(DraftRow, title)
        .outerjoin(RecordRow, is_same_record)
        .where(build_text_filter(filters.q, title, DraftRow.record_id, DraftRow.author))
        .order_by(col(DraftRow.id).desc())
    )
    return statement.where(col(DraftRow.review_note).is_not(None)) if filters.is_held else statement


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
