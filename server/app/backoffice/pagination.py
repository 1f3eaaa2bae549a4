"""Numbered pages of a query."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import ceil
from typing import Any

from sqlmodel import Session, func, select
from sqlmodel.sql.expression import Select, SelectOfScalar

PAGE_SIZE = 50


@dataclass(frozen=True)
class NumberedPage:
    rows: Sequence[Any]
    number: int
    page_count: int
    row_count: int


def fetch_page(
    session: Session, statement: Select[*tuple[Any, ...]] | SelectOfScalar[Any], number: int
) -> NumberedPage:
    """Return the last page if `number` is past it, as it is after publishing that page's rows."""
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    row_count = session.exec(count_statement).one()
    page_count = max(1, ceil(row_count / PAGE_SIZE))
    number = min(number, page_count)
    rows = session.exec(statement.offset((number - 1) * PAGE_SIZE).limit(PAGE_SIZE)).all()
    return NumberedPage(rows, number, page_count, row_count)
