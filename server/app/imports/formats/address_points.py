"""The product's own format for the geocoder's points. They are not records and have no drafts."""

from collections.abc import Iterator, Sequence

from sqlmodel import Session

from app.addresses.errors import IncompleteAddressError, OutsideRegionError
from app.addresses.points import AddressPoint, build_address_point, upsert_address_points
from app.imports.adapter import ImportFormat
from app.imports.errors import RowError
from app.imports.formats.location_cells import build_outside_rejection
from app.imports.models import Outcome
from app.imports.results import RowResult
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_latitude, parse_longitude
from app.imports.table.rows import Row

MERGED_REASON = "앞 행과 같은 주소여서 앞 행의 좌표를 썼어요."


class AddressPointsFormat(ImportFormat):
    name = "address-points"
    label = "주소 좌표"
    columns = tuple(Column(name, is_required=True) for name in ("주소", "위도", "경도"))


def save_address_points(
    session: Session, rows: Sequence[Row], undo_run_id: int | None
) -> Iterator[RowResult]:
    """With `undo_run_id`, discarding that import reverts the points."""
    points_by_row = {}
    for row in rows:
        try:
            points_by_row[row] = read_address_point(row)
        except RowError as error:
            yield RowResult.from_error(row, error)
    outcomes = upsert_address_points(session, list(points_by_row.values()), undo_run_id)
    for row, outcome in zip(points_by_row, map(Outcome, outcomes), strict=True):
        reason = MERGED_REASON if outcome is Outcome.MERGED else None
        yield RowResult(row, outcome, title=row.get_text("주소"), reason=reason)


def read_address_point(row: Row) -> AddressPoint:
    if row.error:
        raise row.error
    address = row.require_text("주소")
    lat, lng = row.require_value("위도", parse_latitude), row.require_value("경도", parse_longitude)
    try:
        return build_address_point(address, lat, lng)
    except IncompleteAddressError as error:
        raise row.build_rejection("주소", "도로명이나 지번을 찾을 수 없어요.") from error
    except OutsideRegionError as error:
        raise build_outside_rejection(row, "주소", lat, lng) from error
