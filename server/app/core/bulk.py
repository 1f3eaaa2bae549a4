"""Reading and writing many rows with few statements."""

import gc
from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from itertools import islice
from typing import Any, TypeVar, cast

import psycopg
from psycopg import sql
from pydantic_core import to_json
from sqlalchemy import ARRAY, ColumnElement, any_, literal
from sqlmodel import Session, SQLModel

ItemT = TypeVar("ItemT")
# Bounds the memory of an import, a publish or a rebuild. All batches share one transaction.
BATCH_SIZE = 2_500
GC_ALLOCATION_THRESHOLD = 200_000


@contextmanager
def defer_garbage_collection() -> Iterator[None]:
    """Collect reference cycles less often. By default, CPython rescans a batch as it grows."""
    thresholds = gc.get_threshold()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        yield
    finally:
        # A nested or concurrent block has read the raised threshold, and must not restore it.
        if thresholds[0] != GC_ALLOCATION_THRESHOLD:
            gc.set_threshold(*thresholds)


def split_into_batches(items: Iterable[ItemT]) -> Iterator[list[ItemT]]:
    iterator = iter(items)
    while batch := list(islice(iterator, BATCH_SIZE)):
        yield batch


def copy_rows(
    session: Session, row_class: type[SQLModel], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows`, which all have the same keys, with COPY. A dict value is stored as JSON."""
    if not rows:
        return
    column_names = list(rows[0])
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(str(row_class.__tablename__)),
        sql.SQL(", ").join(map(sql.Identifier, column_names)),
    )
    connection = cast(psycopg.Connection[Any], session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([serialize_value(row[name]) for name in column_names])


def serialize_value(value: Any) -> Any:
    return to_json(value).decode() if isinstance(value, dict) else value


def match_any(column: Any, values: Iterable[Any]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one array parameter. PostgreSQL allows only 65,535."""
    condition: ColumnElement[bool] = column == any_(literal(list(values), ARRAY(column.type)))
    return condition
