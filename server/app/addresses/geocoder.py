"""Geocodes addresses on the imported address points and the bundled dongs."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import ARRAY, ColumnElement, Integer, String, any_, bindparam, column, true
from sqlalchemy.dialects.postgresql import JSONB, distinct_on
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, or_, select
from sqlmodel.sql.expression import Select

from app.addresses.errors import OutsideRegionError
from app.addresses.models import AddressPointRow
from app.addresses.parser import ROAD_POINT_NUMBER, ParsedAddress, find_stated_dongs, parse_address
from app.core.bulk import split_into_batches
from app.core.enums import Precision
from app.core.field_types import MAX_RADIUS_M
from app.regions.boundaries import MAX_DISTANCE_OUTSIDE_M, get_boundary_index
from app.regions.directory import get_region_directory
from app.regions.dongs import Dong

# Building numbers advance by about one per 10 m of road.
MAX_NEIGHBOR_NUMBER_DIFFERENCE = 50


def match_stated_districts(district_codes: ColumnElement[Any]) -> ColumnElement[bool]:
    """An empty array means that the address states no region."""
    return or_(
        func.cardinality(district_codes) == 0,
        col(AddressPointRow.district_code) == any_(district_codes),
    )


IS_IN_STATED_DISTRICTS = match_stated_districts(bindparam("district_codes", type_=ARRAY(String)))


@dataclass(frozen=True)
class GeocodeResult:
    """`region_code` is a leaf district unless `precision` is unknown."""

    region_code: str
    precision: Precision
    lat: float | None = None
    lng: float | None = None
    radius_m: int | None = None


def geocode_address(session: Session, address: str) -> GeocodeResult | None:
    """Return the most precise unambiguous location, or None if no region is recognized."""
    return geocode_addresses(session, [address])[address]


def geocode_addresses(
    session: Session, addresses: Iterable[str]
) -> dict[str, GeocodeResult | None]:
    """Return the result of `geocode_address` for each address, with one query per batch."""
    results = {}
    for batch in split_into_batches(set(addresses)):
        parsed_addresses = [parse_address(address) for address in batch]
        point_lists = load_closest_points(session, parsed_addresses)
        for address, parsed, points in zip(batch, parsed_addresses, point_lists, strict=True):
            results[address] = build_result(parsed, points)
    return results


def build_result(address: ParsedAddress, points: list[AddressPointRow]) -> GeocodeResult | None:
    if not address.district_codes:
        return None
    dongs = find_stated_dongs(address)
    # Points cover only some lots, so a match does not distinguish dongs of the same name.
    is_ambiguous = len({dong.id for dong in dongs}) > 1
    result = locate_address(address, [] if is_ambiguous else points, dongs)
    if result and (result.radius_m or 0) <= MAX_RADIUS_M:
        return result
    district_codes = {dong.district_code for dong in dongs} or address.district_codes
    region_code = get_region_directory().find_common_region_code(district_codes)
    return GeocodeResult(region_code, Precision.UNKNOWN) if region_code else None


def list_closest_points(session: Session, address: ParsedAddress) -> list[AddressPointRow]:
    """Return per district the point of `address`, else a neighbor's, else the road point."""
    return load_closest_points(session, [address])[0]


def load_closest_points(
    session: Session, addresses: Sequence[ParsedAddress]
) -> list[list[AddressPointRow]]:
    lookups = [
        build_lookup(index, address)
        for index, address in enumerate(addresses)
        if address.street_name
    ]
    point_lists: list[list[AddressPointRow]] = [[] for _ in addresses]
    if lookups:
        for index, point in session.exec(select_closest_points(), params={"lookups": lookups}):
            point_lists[index].append(point)
    return point_lists


def build_lookup(index: int, address: ParsedAddress) -> dict[str, Any]:
    # Adjacent lot numbers can be far apart, so only a building has neighbors.
    max_difference = MAX_NEIGHBOR_NUMBER_DIFFERENCE if address.road_name and address.number else 0
    return (address.number or ROAD_POINT_NUMBER)._asdict() | {
        "address_index": index,
        "street_name": address.street_name,
        "max_difference": max_difference,
        "district_codes": list(address.district_codes),
    }


@cache
def select_closest_points() -> Select[int, AddressPointRow]:
    lookups = (
        func.jsonb_to_recordset(bindparam("lookups", type_=JSONB))
        .table_valued(
            *(column(name, Integer) for name in ("address_index", "main", "sub", "max_difference")),
            *(column(name, String) for name in ("street_name", "prefix")),
            column("district_codes", ARRAY(String)),
        )
        .render_derived(with_types=True)
    )
    lookup = lookups.columns
    main_number, sub_number = col(AddressPointRow.main_number), col(AddressPointRow.sub_number)
    district_code = col(AddressPointRow.district_code)
    is_close = main_number.between(
        lookup.main - lookup.max_difference, lookup.main + lookup.max_difference
    )
    closest_points = (
        select(AddressPointRow)
        .where(
            AddressPointRow.street_name == lookup.street_name,
            or_(main_number == 0, is_close),
            match_stated_districts(lookup.district_codes),
        )
        .ext(distinct_on(district_code))
        .order_by(
            district_code,
            main_number == 0,
            func.abs(main_number - lookup.main),
            col(AddressPointRow.number_prefix) != lookup.prefix,
            func.abs(sub_number - lookup.sub),
            main_number,
            sub_number,
        )
        .lateral()
    )
    point = aliased(AddressPointRow, closest_points)
    statement = select(lookup.address_index, point).join_from(lookups, point, true())
    return statement.order_by(point.district_code)


def locate_address(
    address: ParsedAddress, points: list[AddressPointRow], stated_dongs: list[Dong]
) -> GeocodeResult | None:
    """Return the only exact match, else the only road match, else the only dong match."""
    exact_points = [point for point in points if point.number == address.number]
    if len(exact_points) == 1:
        point = exact_points[0]
        return GeocodeResult(point.district_code, Precision.EXACT, point.lat, point.lng)
    road_result = locate_on_road(points, stated_dongs) if address.road_name else None
    return road_result or locate_in_dong(stated_dongs)


def locate_on_road(points: list[AddressPointRow], stated_dongs: list[Dong]) -> GeocodeResult | None:
    candidates = [point for point in points if point.number != ROAD_POINT_NUMBER] or points
    if len(candidates) != 1:
        return None
    point = candidates[0]
    dong = get_boundary_index().find_dong(point.lat, point.lng)
    # A road can cross several dongs, so a stated dong overrides a point in another one.
    if not dong or (stated_dongs and dong.id not in {stated.id for stated in stated_dongs}):
        return None
    return GeocodeResult(
        point.district_code, Precision.APPROXIMATE, point.lat, point.lng, dong.radius_m
    )


def locate_in_dong(stated_dongs: list[Dong]) -> GeocodeResult | None:
    if len({dong.id for dong in stated_dongs}) != 1 or stated_dongs[0].radius_m is None:
        return None
    dong = stated_dongs[0]
    return GeocodeResult(
        dong.district_code, Precision.APPROXIMATE, dong.lat, dong.lng, dong.radius_m
    )


def resolve_district_code(address: str, lat: float, lng: float) -> str:
    """Return the leaf district of an address that comes with coordinates.

    Raises OutsideRegionError if they are over MAX_DISTANCE_OUTSIDE_M outside the stated region.
    """
    stated_codes = get_region_directory().split_region_prefix(address).district_codes
    return select_district_code(stated_codes, lat, lng)


def select_district_code(stated_codes: frozenset[str], lat: float, lng: float) -> str:
    """Return the one of `stated_codes` nearest to the point. An empty set allows any district."""
    boundaries = get_boundary_index()
    if not stated_codes:
        if code := boundaries.find_district_code(lat, lng):
            return code
        raise OutsideRegionError(f"lat={lat}, lng={lng} is outside every district")
    distance_m, code = min(
        (boundaries.calculate_distance_outside_m(code, lat, lng), code) for code in stated_codes
    )
    if distance_m > MAX_DISTANCE_OUTSIDE_M:
        raise OutsideRegionError(
            f"lat={lat}, lng={lng} is {distance_m:.0f} m outside "
            f"{get_region_directory().get_label(code)}, and the limit is {MAX_DISTANCE_OUTSIDE_M} m"
        )
    return code
