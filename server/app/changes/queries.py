from datetime import date
from itertools import chain
from operator import attrgetter
from typing import Any

from sqlalchemy import JSON, ColumnElement, Text, bindparam, cast, func, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.changes.models import ChangeEventRow, DatasetRevisionRow
from app.changes.schemas import ChangeEvent
from app.core.api_database import Database
from app.core.enums import ChangeKind
from app.core.pagination import ROW_LIMIT, AnyRow, fetch_page_json
from app.projects.models import ProjectRegionRow, ProjectRow

# The ordinal of an event's date, then its ID.
CHANGE_CURSOR_PATTERN = r"^[1-9][0-9]{0,5}-[0-9]{1,9}$"

SELECT_REVISION = select(func.coalesce(func.max(DatasetRevisionRow.number), 0))
NEWEST_FIRST = (col(ChangeEventRow.at).desc(), col(ChangeEventRow.id).desc())

CHANGE_EVENT_FIELDS = {
    "id": cast(ChangeEventRow.id, Text),
    "projectId": ChangeEventRow.project_id,
    "regionCode": ChangeEventRow.region_code,
    "kind": ChangeEventRow.kind,
    "text": ChangeEventRow.text,
    "at": ChangeEventRow.at,
    "oldValue": ChangeEventRow.old_value,
    "newValue": ChangeEventRow.new_value,
}


def build_json_text(fields: dict[str, Any]) -> ColumnElement[str]:
    """Build an expression with which PostgreSQL serializes `fields` as one JSON object."""
    return cast(func.json_build_object(*chain.from_iterable(fields.items())), Text)


REGION_CODE = col(ProjectRegionRow.region_code)
SELECT_REGION_CODES = select(func.array_agg(aggregate_order_by(REGION_CODE, REGION_CODE))).where(
    ProjectRegionRow.project_id == ProjectRow.id
)
PROJECT_CHANGE_JSON = build_json_text(
    CHANGE_EVENT_FIELDS
    | {
        "project": cast(ProjectRow.summary_json, JSON),
        "regionCodes": SELECT_REGION_CODES.scalar_subquery(),
    }
)
CHANGE_ID_JSON = cast(func.to_json(CHANGE_EVENT_FIELDS["id"]), Text)

SELECT_PROJECT_CHANGES = (
    select(build_json_text(CHANGE_EVENT_FIELDS))
    .where(ChangeEventRow.project_id == bindparam("project_id"))
    .order_by(*NEWEST_FIRST)
)


async def list_project_changes(session: AsyncSession, project_id: str) -> list[ChangeEvent]:
    events = await session.exec(SELECT_PROJECT_CHANGES, params={"project_id": project_id})
    return [ChangeEvent.model_validate_json(event_json) for event_json in events]


def format_change_cursor(row: AnyRow) -> str:
    return f"{row.at.toordinal()}-{row.id}"


def parse_change_cursor(cursor: str) -> tuple[date, int]:
    ordinal, event_id = map(int, cursor.split("-"))
    return date.fromordinal(ordinal), event_id


async def fetch_feed_page_json(
    database: Database, item_json: ColumnElement[str], since: date, cursor: str | None
) -> str:
    """Return a page with one `item_json` per change. It can use the event and its project."""
    statement = (
        select(col(ChangeEventRow.at), col(ChangeEventRow.id), item_json.label("item_json"))
        .join(ProjectRow, col(ProjectRow.id) == ChangeEventRow.project_id)
        .where(ChangeEventRow.at >= since, ChangeEventRow.kind != ChangeKind.SOURCE)
        .order_by(*NEWEST_FIRST)
    )
    if cursor is not None:
        sort_key = tuple_(col(ChangeEventRow.at), col(ChangeEventRow.id))
        statement = statement.where(sort_key < parse_change_cursor(cursor))
    return await fetch_page_json(
        database, statement.limit(ROW_LIMIT), {}, attrgetter("item_json"), format_change_cursor
    )
