"""Validates and stores imported address points."""

from collections.abc import Sequence
from typing import Literal, NamedTuple

from sqlalchemy import text
from sqlmodel import Session

from app.addresses.errors import IncompleteAddressError
from app.addresses.geocoder import select_district_code
from app.addresses.parser import ROAD_POINT_NUMBER, AddressNumber, parse_address
from app.search.normalization import build_search_key

UpsertOutcome = Literal["created", "updated", "unchanged", "merged"]

KEY_COLUMNS = "street_name, main_number, sub_number, number_prefix, district_code"
VALUE_COLUMNS = "lat, lng, road_key, is_inferred"

# The lock serializes imports, so that outcomes are accurate. It does not block readers.
LOCK_SQL = "LOCK TABLE address_point IN SHARE ROW EXCLUSIVE MODE"
CREATE_STAGING_SQL = "CREATE TEMPORARY TABLE staged_point (LIKE address_point, point_index integer)"
COPY_SQL = f"COPY staged_point (point_index, {KEY_COLUMNS}, {VALUE_COLUMNS}) FROM STDIN"
SELECT_OUTCOMES_SQL = f"""
SELECT point_index, CASE
    WHEN stored.lat IS NULL OR stored.is_inferred THEN 'created'
    WHEN (stored.lat, stored.lng) = (staged.lat, staged.lng) THEN 'unchanged'
    ELSE 'updated' END
FROM staged_point AS staged LEFT JOIN address_point AS stored USING ({KEY_COLUMNS})
"""
LOG_CHANGES_SQL = f"""
INSERT INTO address_point_change
    (import_run_id, {KEY_COLUMNS}, new_lat, new_lng, old_lat, old_lng, was_inferred)
SELECT :run_id, {KEY_COLUMNS}, staged.lat, staged.lng, stored.lat, stored.lng, stored.is_inferred
FROM staged_point AS staged LEFT JOIN address_point AS stored USING ({KEY_COLUMNS})
WHERE (stored.lat, stored.lng, stored.is_inferred) IS DISTINCT FROM (staged.lat, staged.lng, false)
"""
UPSERT_SQL = f"""
INSERT INTO address_point AS stored ({KEY_COLUMNS}, {VALUE_COLUMNS})
SELECT {KEY_COLUMNS}, lat, lng, CASE WHEN main_number = 0 THEN road_key END, is_inferred
FROM staged_point
ON CONFLICT ({KEY_COLUMNS}) DO UPDATE
SET lat = excluded.lat, lng = excluded.lng, is_inferred = false
WHERE stored.is_inferred OR (stored.lat, stored.lng) <> (excluded.lat, excluded.lng)
"""
INFER_ROAD_POINTS_SQL = f"""
INSERT INTO address_point ({KEY_COLUMNS}, {VALUE_COLUMNS})
SELECT DISTINCT ON (street_name, district_code)
    street_name, 0, 0, '', district_code, lat, lng, road_key, true
FROM staged_point WHERE road_key IS NOT NULL AND main_number > 0
ORDER BY street_name, district_code, point_index
ON CONFLICT DO NOTHING
"""


# Matches each point that an import changed, unless a later import has moved it again.
IS_CHANGED_POINT_SQL = """
change.import_run_id = :run_id AND (point.lat, point.lng) = (change.new_lat, change.new_lng)
AND (point.street_name, point.district_code) = (change.street_name, change.district_code)
AND (point.main_number, point.sub_number) = (change.main_number, change.sub_number)
AND point.number_prefix = change.number_prefix
"""
RESTORE_MOVED_SQL = f"""
UPDATE address_point AS point SET lat = old_lat, lng = old_lng, is_inferred = was_inferred
FROM address_point_change AS change WHERE old_lat IS NOT NULL AND {IS_CHANGED_POINT_SQL}
"""
DELETE_CREATED_SQL = f"""
DELETE FROM address_point AS point
USING address_point_change AS change WHERE old_lat IS NULL AND {IS_CHANGED_POINT_SQL}
"""
DELETE_EMPTY_ROADS_SQL = """
DELETE FROM address_point AS road WHERE is_inferred AND NOT EXISTS (
    SELECT FROM address_point
    WHERE (street_name, district_code) = (road.street_name, road.district_code) AND main_number > 0
)
"""


class AddressPoint(NamedTuple):
    street_name: str
    number: AddressNumber
    district_code: str
    lat: float
    lng: float
    is_on_road: bool


def build_address_point(address: str, lat: float, lng: float) -> AddressPoint:
    """Parse and validate one point. An address without a number is a road point.

    Raises IncompleteAddressError or OutsideRegionError.
    """
    parsed = parse_address(address)
    is_road_point = parsed.road_name is not None and not parsed.remainder
    if not parsed.street_name or not (parsed.number or is_road_point):
        raise IncompleteAddressError(
            f"address must be a road, a road with a building number or a lot, got {address!r}"
        )
    return AddressPoint(
        street_name=parsed.street_name,
        number=parsed.number or ROAD_POINT_NUMBER,
        district_code=select_district_code(parsed.district_codes, lat, lng),
        lat=lat,
        lng=lng,
        is_on_road=parsed.road_name is not None,
    )


def upsert_address_points(
    session: Session, points: Sequence[AddressPoint], import_run_id: int | None = None
) -> list[UpsertOutcome]:
    """Store `points` and return the outcome of each, in order. The caller commits.

    A point with the same address as an earlier one of `points` is "merged" and is not stored.
    With `import_run_id`, the changes are logged for `revert_address_points`.
    """
    connection = session.connection()
    connection.execute(text(LOCK_SQL))
    connection.execute(text(CREATE_STAGING_SQL))
    stage_distinct_points(session, points)
    outcomes: list[UpsertOutcome] = ["merged"] * len(points)
    for point_index, outcome in connection.execute(text(SELECT_OUTCOMES_SQL)).all():
        outcomes[point_index] = outcome
    if import_run_id is not None:
        connection.execute(text(LOG_CHANGES_SQL), {"run_id": import_run_id})
    connection.execute(text(UPSERT_SQL))
    connection.execute(text(INFER_ROAD_POINTS_SQL))
    connection.execute(text("DROP TABLE staged_point"))
    return outcomes


def revert_address_points(session: Session, import_run_id: int) -> None:
    """Undo the logged changes of an import. The caller commits."""
    for statement in (RESTORE_MOVED_SQL, DELETE_CREATED_SQL, DELETE_EMPTY_ROADS_SQL):
        session.connection().execute(text(statement), {"run_id": import_run_id})


def stage_distinct_points(session: Session, points: Sequence[AddressPoint]) -> None:
    staged_keys = set()
    with session.connection().connection.cursor().copy(COPY_SQL) as copy:
        for point_index, point in enumerate(points):
            key = (point.street_name, *point.number, point.district_code)
            if key not in staged_keys:
                staged_keys.add(key)
                road_key = build_search_key(point.street_name) if point.is_on_road else None
                copy.write_row((point_index, *key, point.lat, point.lng, road_key, False))
