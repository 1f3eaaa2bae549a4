"""Keyset pagination: a cursor holds the sort key of the last item of the previous page."""

import json
from collections.abc import Callable
from typing import Any

from sqlalchemy import Row, Select
from sqlmodel.ext.asyncio.session import AsyncSession

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

PAGE_SIZE = 2_000


async def fetch_page_json(
    session: AsyncSession,
    statement: AnySelect,
    serialize_item: Callable[[AnyRow], str],
    format_cursor: Callable[[AnyRow], str],
) -> str:
    """Serialize the first rows of the ordered `statement` as a `Page`."""
    connection = await session.connection()
    # The extra row tells whether a next page exists.
    rows = (await connection.execute(statement.limit(PAGE_SIZE + 1))).all()
    page_rows = rows[:PAGE_SIZE]
    next_cursor = format_cursor(page_rows[-1]) if len(rows) > PAGE_SIZE else None
    items = ",".join(map(serialize_item, page_rows))
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'


async def fetch_page_json_by_id(
    session: AsyncSession,
    statement: AnySelect,
    cursor: str | None,
    serialize_item: Callable[[AnyRow], str],
) -> str:
    """Order `statement` by its `id` column and serialize the page that follows `cursor`."""
    id_column = statement.selected_columns.id
    if cursor is not None:
        statement = statement.where(id_column > cursor)
    return await fetch_page_json(
        session, statement.order_by(id_column), serialize_item, lambda row: row.id
    )
