"""Keyset pagination: a cursor holds the sort key of the last item of the previous page."""

import json
from collections.abc import Callable
from operator import attrgetter
from typing import Any

from sqlalchemy import Integer, Row, Select, String, bindparam, or_

from app.core.api_database import Database

AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

PAGE_SIZE = 2_000
ROW_LIMIT = bindparam("row_limit", type_=Integer)


def paginate_by_id(statement: AnySelect) -> AnySelect:
    """Order `statement` by its `id` column, from the `cursor` parameter, which can be None."""
    id_column, cursor = statement.selected_columns.id, bindparam("cursor", type_=String)
    is_after_cursor = or_(cursor.is_(None), id_column > cursor)
    return statement.where(is_after_cursor).order_by(id_column).limit(ROW_LIMIT)


async def fetch_page_json(
    database: Database,
    statement: AnySelect,
    bind_values: dict[str, Any],
    serialize_item: Callable[[AnyRow], str],
    format_cursor: Callable[[AnyRow], str] = attrgetter("id"),
) -> str:
    """Serialize the rows of `statement`, which is ordered and limited to ROW_LIMIT, as a `Page`."""
    # The extra row indicates whether a next page exists.
    rows = await database.fetch_rows(statement, bind_values | {"row_limit": PAGE_SIZE + 1})
    page_rows = rows[:PAGE_SIZE]
    next_cursor = format_cursor(page_rows[-1]) if len(rows) > PAGE_SIZE else None
    items = ",".join(map(serialize_item, page_rows))
    return f'{{"items":[{items}],"nextCursor":{json.dumps(next_cursor)}}}'
