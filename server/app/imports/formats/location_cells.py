"""Reads the location of a row: its stated coordinates, or else its geocoded address."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import TypedDict

from sqlmodel import Session

from app.addresses.errors import OutsideRegionError
from app.addresses.geocoder import GeocodeResult, geocode_addresses, resolve_district_code
from app.core.distance import calculate_distance_m
from app.core.enums import Precision
from app.core.field_types import MAX_RADIUS_M
from app.core.labels import PRECISION_LABELS
from app.imports.errors import RowRejectedError
from app.imports.table.numbers import parse_latitude, parse_longitude, parse_radius_m
from app.imports.table.rows import Row
from app.imports.table.texts import create_choice_parser
from app.regions.boundaries import get_boundary_index

GeocodeResults = Mapping[str, GeocodeResult | None]

# A dong is not a circle, so a point inside it can lie beyond the radius of its area.
DONG_RADIUS_FACTOR = 3

parse_precision = create_choice_parser(PRECISION_LABELS)


@dataclass(frozen=True)
class LocationColumns:
    address: str
    lat: str
    lng: str


DEFAULT_COLUMNS = LocationColumns(address="주소", lat="위도", lng="경도")


class SiteLocation(TypedDict):
    address: str
    region_code: str
    precision: Precision
    lat: float | None
    lng: float | None
    radius_m: int | None


class BuildingLocation(TypedDict):
    address: str
    region_code: str
    lat: float
    lng: float


def geocode_rows(
    session: Session, rows: Sequence[Row], columns: LocationColumns = DEFAULT_COLUMNS
) -> GeocodeResults:
    """Geocode the addresses of the rows that lack readable coordinates."""
    unlocated_rows = (row for row in rows if read_coordinates(row, columns) is None)
    return geocode_addresses(session, (row.get_text(columns.address) for row in unlocated_rows))


def read_site_location(geocoded: GeocodeResults, row: Row) -> SiteLocation:
    """Read the location columns of the `projects` format."""
    address = row.require_text("주소")
    stated_precision = read_stated_precision(row)
    radius_m = row.get_value("반경", parse_radius_m)
    result = read_stated_point(row, address) or require_region(row, "주소", geocoded[address])

    if stated_precision is Precision.UNKNOWN:
        result = GeocodeResult(result.region_code, Precision.UNKNOWN)
    elif stated_precision is Precision.APPROXIMATE and result.precision is Precision.EXACT:
        result = convert_to_approximate(result, radius_m)
    elif stated_precision and stated_precision is not result.precision:
        label = PRECISION_LABELS[result.precision]
        row.add_warning("위치정확도", f"좌표가 없어 주소로 찾았고, 정확도는 ‘{label}’이에요.")
    return build_site_location(address, result)


def read_stated_precision(row: Row) -> Precision | None:
    """A radius without a precision, or an unreadable precision, means approximate."""
    if precision := row.get_value("위치정확도", parse_precision):
        return precision
    return Precision.APPROXIMATE if row.get_text("반경") or row.get_text("위치정확도") else None


def read_building_location(
    geocoded: GeocodeResults, row: Row, address: str, columns: LocationColumns = DEFAULT_COLUMNS
) -> BuildingLocation:
    """A complex has no precision, so a row without an exact location is rejected."""
    result = read_stated_point(row, address, columns) or geocoded.get(address)
    if not (result and result.precision is Precision.EXACT and result.lat and result.lng):
        row.validate_value(columns.lat, parse_latitude)
        row.validate_value(columns.lng, parse_longitude)
        message = (
            f"주소만으로는 위치를 찾지 못했어요. {columns.lat}, {columns.lng} 값을 넣어 주세요."
        )
        raise row.build_rejection(columns.address, message)
    return BuildingLocation(
        address=address, region_code=result.region_code, lat=result.lat, lng=result.lng
    )


def geocode_site(session: Session, row: Row, column: str, addresses: Sequence[str]) -> SiteLocation:
    """Locate a site by its first address. Each further one can refine an inexact result."""
    geocoded = geocode_addresses(session, addresses)
    result = require_region(row, column, geocoded[addresses[0]])
    for candidate in map(geocoded.get, addresses[1:]):
        if (
            result.precision is not Precision.EXACT
            and candidate
            and is_refinement(candidate, result)
        ):
            result = candidate
    return build_site_location(addresses[0], result)


def qualify_address(address: str, province: str, district: str) -> str:
    """Prefix `address` with the names of its province and district, unless it starts with them."""
    remainder = re.sub(
        rf"^({province[:2]}(특별시|시|도)? ?)?({re.escape(district)} ?)+", "", address
    )
    # "한빛동12-3번지일대" becomes "한빛동 12-3번지 일대".
    remainder = re.sub(
        r"(?<=[동가리로길])(?=산?\d+(?:-\d+)?(?:$|\W|번지|일[대원]))", " ", remainder, count=1
    )
    remainder = re.sub(r"(?<! )(일[대원])$", r" \1", remainder)
    return f"{province} {district} {remainder}".strip()


def read_coordinates(row: Row, columns: LocationColumns) -> tuple[float, float] | None:
    lat = row.get_value(columns.lat, parse_latitude)
    lng = row.get_value(columns.lng, parse_longitude)
    if lat and lng:
        return lat, lng
    if lat or lng:
        row.omit_value(columns.lat if lat else columns.lng, "위도와 경도가 모두 있어야 해요.")
    return None


def read_stated_point(
    row: Row, address: str, columns: LocationColumns = DEFAULT_COLUMNS
) -> GeocodeResult | None:
    coordinates = read_coordinates(row, columns)
    if coordinates is None:
        return None
    lat, lng = coordinates
    try:
        return GeocodeResult(resolve_district_code(address, lat, lng), Precision.EXACT, lat, lng)
    except OutsideRegionError as error:
        raise build_outside_rejection(row, columns.address, lat, lng) from error


def build_outside_rejection(row: Row, column: str, lat: float, lng: float) -> RowRejectedError:
    return row.build_rejection(column, f"좌표({lat}, {lng})가 이 지역에서 1km 넘게 벗어나 있어요.")


def require_region(row: Row, column: str, result: GeocodeResult | None) -> GeocodeResult:
    if result is None:
        raise row.build_rejection(column, "지역을 알 수 없어요. 시·도와 시·군·구부터 적어 주세요.")
    return result


def is_refinement(candidate: GeocodeResult, result: GeocodeResult) -> bool:
    if not (candidate.lat and candidate.lng):
        return False
    if not (result.lat and result.lng and result.radius_m):
        return True
    distance_m = calculate_distance_m(result.lat, result.lng, candidate.lat, candidate.lng)
    return distance_m <= DONG_RADIUS_FACTOR * result.radius_m


def convert_to_approximate(result: GeocodeResult, radius_m: int | None) -> GeocodeResult:
    """Without `radius_m`, the radius is that of the point's dong, as in geocoding."""
    if radius_m is None and result.lat and result.lng:
        dong = get_boundary_index().find_dong(result.lat, result.lng)
        radius_m = min((dong and dong.radius_m) or MAX_RADIUS_M, MAX_RADIUS_M)
    return replace(result, precision=Precision.APPROXIMATE, radius_m=radius_m)


def build_site_location(address: str, result: GeocodeResult) -> SiteLocation:
    return SiteLocation(
        address=address,
        region_code=result.region_code,
        precision=result.precision,
        lat=result.lat,
        lng=result.lng,
        radius_m=result.radius_m,
    )
