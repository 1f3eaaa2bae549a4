"""Geocodes addresses on the imported address points and the bundled dongs."""

from dataclasses import dataclass
from functools import cache

from sqlalchemy import ARRAY, String, any_, bindparam
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import Session, col, func, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from app.addresses.errors import OutsideRegionError
from app.addresses.models import AddressPointRow
from app.addresses.parser import ROAD_POINT_NUMBER, ParsedAddress, find_stated_dongs, parse_address
from app.core.enums import Precision
from app.core.field_types import MAX_RADIUS_M
from app.regions.boundaries import MAX_DISTANCE_OUTSIDE_M, get_boundary_index
from app.regions.directory import get_region_directory
from app.regions.dongs import Dong

# Building numbers advance by about one per 10 m of road.
MAX_NEIGHBOR_NUMBER_DIFFERENCE = 50

DISTRICT_CODES_PARAMETER = bindparam("district_codes", type_=ARRAY(String))
# An empty list means that the address states no region.
IS_IN_STATED_DISTRICTS = or_(
    func.cardinality(DISTRICT_CODES_PARAMETER) == 0,
    col(AddressPointRow.district_code) == any_(DISTRICT_CODES_PARAMETER),
)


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
    parsed = parse_address(address)
    if not parsed.district_codes:
        return None
    dongs = find_stated_dongs(parsed)
    # Points cover only some lots, so a match does not distinguish dongs of the same name.
    is_ambiguous = len({dong.id for dong in dongs}) > 1
    points = [] if is_ambiguous else list_closest_points(session, parsed)
    result = locate_address(parsed, points, dongs)
    if result and (result.radius_m or 0) <= MAX_RADIUS_M:
        return result
    district_codes = {dong.district_code for dong in dongs} or parsed.district_codes
    region_code = get_region_directory().find_common_region_code(district_codes)
    return GeocodeResult(region_code, Precision.UNKNOWN) if region_code else None


def list_closest_points(session: Session, address: ParsedAddress) -> list[AddressPointRow]:
    """Return per district the point of `address`, else a neighbor's, else the road point."""
    if not address.street_name:
        return []
    number = address.number or ROAD_POINT_NUMBER
    # Adjacent lot numbers can be far apart, so only a building has neighbors.
    max_difference = MAX_NEIGHBOR_NUMBER_DIFFERENCE if address.road_name and address.number else 0
    parameters = number._asdict() | {
        "street_name": address.street_name,
        "min_main": number.main - max_difference,
        "max_main": number.main + max_difference,
        "district_codes": list(address.district_codes),
    }
    return list(session.exec(select_closest_points(), params=parameters))


@cache
def select_closest_points() -> SelectOfScalar[AddressPointRow]:
    main_number, sub_number = col(AddressPointRow.main_number), col(AddressPointRow.sub_number)
    district_code = col(AddressPointRow.district_code)
    is_close = main_number.between(bindparam("min_main"), bindparam("max_main"))
    return (
        select(AddressPointRow)
        .where(
            AddressPointRow.street_name == bindparam("street_name"),
            or_(main_number == 0, is_close),
            IS_IN_STATED_DISTRICTS,
        )
        .ext(distinct_on(district_code))
        .order_by(
            district_code,
            main_number == 0,
            func.abs(main_number - bindparam("main")),
            col(AddressPointRow.number_prefix) != bindparam("prefix"),
            func.abs(sub_number - bindparam("sub")),
            main_number,
            sub_number,
        )
    )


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
