from collections.abc import Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.complexes.models import ComplexRow
from app.complexes.schemas import Complex, ComplexMarker
from app.core.api_database import Database
from app.core.pagination import AnySelect, fetch_page_json, paginate_by_id
from app.core.parameters import BboxListParameters
from app.core.spatial import BBOX, build_point_filter
from app.regions.directory import get_region_directory

MARKER_FIELDS = tuple(ComplexMarker.model_fields)
COMPLEX_COLUMNS = [
    getattr(ComplexRow, name) for name in Complex.model_fields if name in ComplexRow.model_fields
]
SELECT_COMPLEX = select(*COMPLEX_COLUMNS).where(ComplexRow.id == bindparam("id"))


def serialize_marker(row: Sequence[Any]) -> str:
    return to_json(dict(zip(MARKER_FIELDS, row, strict=True))).decode()


@cache
def select_marker_page(*, has_bbox: bool) -> AnySelect:
    statement = select(*(getattr(ComplexRow, name) for name in MARKER_FIELDS))
    if has_bbox:
        statement = statement.where(build_point_filter(ComplexRow, BBOX))
    return paginate_by_id(statement)


async def fetch_complex_page_json(database: Database, parameters: BboxListParameters) -> str:
    statement = select_marker_page(has_bbox=parameters.bbox is not None)
    return await fetch_page_json(
        database, statement, parameters.get_bind_values(), serialize_marker
    )


async def find_complex(session: AsyncSession, complex_id: str) -> Complex | None:
    row = (await session.exec(SELECT_COMPLEX, params={"id": complex_id})).one_or_none()
    if row is None:
        return None
    return Complex(**row._asdict(), region_label=get_region_directory().get_label(row.region_code))
