from datetime import date

from pydantic_core import to_json
from sqlalchemy import func, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.changes.models import ChangeEventRow, DatasetRevisionRow
from app.changes.schemas import ChangeEvent
from app.core.enums import ChangeKind
from app.core.pagination import AnyRow, fetch_page_json
from app.core.raw_json import join_json_object, merge_json_objects
from app.projects.models import ProjectRegionRow, ProjectRow

# The ordinal of an event's date, then its ID.
CHANGE_CURSOR_PATTERN = r"^[1-9][0-9]{0,5}-[0-9]{1,9}$"

SELECT_REVISION = select(func.coalesce(func.max(DatasetRevisionRow.number), 0))
SELECT_CHANGES_NEWEST_FIRST = select(
    *(getattr(ChangeEventRow, name) for name in ChangeEvent.model_fields)
).order_by(col(ChangeEventRow.at).desc(), col(ChangeEventRow.id).desc())


def build_change_event(row: AnyRow) -> ChangeEvent:
    return ChangeEvent.model_validate(row._asdict() | {"id": str(row.id)})


async def list_project_changes(session: AsyncSession, project_id: str) -> list[ChangeEvent]:
    rows = await session.exec(
        SELECT_CHANGES_NEWEST_FIRST.where(ChangeEventRow.project_id == project_id)
    )
    return [build_change_event(row) for row in rows]


def format_change_cursor(row: AnyRow) -> str:
    return f"{row.at.toordinal()}-{row.id}"


def parse_change_cursor(cursor: str) -> tuple[date, int]:
    ordinal, event_id = map(int, cursor.split("-"))
    return date.fromordinal(ordinal), event_id


def serialize_project_change(row: AnyRow) -> str:
    return merge_json_objects(
        build_change_event(row).model_dump_json(),
        join_json_object(
            {"project": row.summary_json, "regionCodes": to_json(row.region_codes).decode()}
        ),
    )


async def fetch_change_page_json(session: AsyncSession, since: date, cursor: str | None) -> str:
    region_code = col(ProjectRegionRow.region_code)
    region_codes = (
        select(func.array_agg(aggregate_order_by(region_code, region_code)))
        .where(ProjectRegionRow.project_id == ProjectRow.id)
        .label("region_codes")
    )
    statement = (
        SELECT_CHANGES_NEWEST_FIRST.add_columns(ProjectRow.summary_json, region_codes)
        .join(ProjectRow, ProjectRow.id == ChangeEventRow.project_id)
        .where(ChangeEventRow.at >= since, ChangeEventRow.kind != ChangeKind.SOURCE)
    )
    if cursor is not None:
        sort_key = tuple_(col(ChangeEventRow.at), col(ChangeEventRow.id))
        statement = statement.where(sort_key < parse_change_cursor(cursor))
    return await fetch_page_json(session, statement, serialize_project_change, format_change_cursor)
