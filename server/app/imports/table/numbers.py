"""Parsers of numeric cells. Each raises CellError for other text."""

import re
import unicodedata
from collections.abc import Collection

from pydantic import TypeAdapter, ValidationError

from app.core.field_types import MAX_RADIUS_M, Latitude, Longitude
from app.imports.errors import CellError

LATITUDE_ADAPTER: TypeAdapter[float] = TypeAdapter(Latitude)
LONGITUDE_ADAPTER: TypeAdapter[float] = TypeAdapter(Longitude)

# A comma or a space is a thousands separator only between groups of three digits.
NUMBER_PATTERN = re.compile(
    r"(?P<number>[+-]?(?:[1-9]\d{0,2}(?:[, ]\d{3}){1,5}|\d{1,18})(?:\.\d+)?(?:e[+-]?\d{1,2})?)"
    r" ?(?P<unit>.*)"
)


def parse_number(text: str, units: Collection[str] = ()) -> float:
    """Parse a number that may end with one of `units`, which are in NFKC and lower case."""
    match = NUMBER_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).strip().lower())
    if match is None or (match["unit"] and match["unit"] not in units):
        raise CellError("숫자로 읽을 수 없어요. 1,234.5처럼 적어 주세요.")
    return float(match["number"].replace(",", "").replace(" ", ""))


def parse_quantity(text: str, units: Collection[str] = (), maximum: float = 1e9) -> float | None:
    """Parse a positive number. Official files write 0 for a missing value, so 0 is None."""
    number = parse_number(text, units)
    if not 0 <= number <= maximum:
        raise CellError(f"0~{maximum:,.0f} 사이여야 해요.")
    return number or None


def parse_count(text: str) -> int | None:
    number = parse_quantity(text, ("세대", "가구", "호", "학급", "병상"), maximum=1e6)
    if number is None:
        return None
    if not number.is_integer():
        raise CellError("정수여야 해요.")
    return int(number)


def parse_area_m2(text: str) -> float | None:
    return parse_quantity(text, ("m2", "제곱미터"))


def parse_length_km(text: str) -> float | None:
    return parse_quantity(text, ("km",))


def parse_floor_area_ratio(text: str) -> float | None:
    return parse_percentage(text, minimum=15, maximum=5_000)


def parse_coverage_ratio(text: str) -> float | None:
    return parse_percentage(text, minimum=1, maximum=100)


def parse_percentage(text: str, minimum: float, maximum: float) -> float | None:
    """Round to one decimal place, so that sources with more digits agree with the others."""
    percentage = parse_quantity(text, ("%",), maximum)
    if percentage is None:
        return None
    if percentage < minimum:
        # A workbook stores a cell that shows 276% as the number 2.76.
        raise CellError("너무 작아요. 백분율 서식을 풀고 276%는 276으로 적어 주세요.")
    return round(percentage, 1)


def parse_radius_m(text: str) -> int | None:
    return round(parse_quantity(text, ("m", "미터"), MAX_RADIUS_M) or 0) or None


def parse_latitude(text: str) -> float:
    return parse_coordinate(text, LATITUDE_ADAPTER)


def parse_longitude(text: str) -> float:
    return parse_coordinate(text, LONGITUDE_ADAPTER)


def parse_coordinate(text: str, adapter: TypeAdapter[float]) -> float:
    try:
        return adapter.validate_python(parse_number(text, ("°",)))
    except ValidationError as error:
        raise CellError("국내 좌표가 아니에요. 위도와 경도가 바뀌었는지 확인해 주세요.") from error
