"""Parsers of numeric cells. Each raises CellError for other text."""

import re
import unicodedata
from collections.abc import Collection

from app.imports.errors import CellError

# A comma or a space is a thousands separator only between groups of three digits.
NUMBER_PATTERN = re.compile(
    r"(?P<number>[+-]?(?:[1-9]\d{0,2}(?:[, ]\d{3}){1,5}|\d{1,18})(?:\.\d+)?(?:e[+-]?\d{1,2})?)"
    r" ?(?P<unit>.*)"
)


def parse_number(text: str, units: Collection[str] = ()) -> float:
    """Parse a number that may end with one of `units`, which are in NFKC and lower case."""
    match = NUMBER_PATTERN.fullmatch(unicodedata.normalize("NFKC", text).strip().lower())
    if match is None or (match["unit"] and match["unit"] not in units):
        raise CellError("숫자로 읽을 수 없습니다. 1,234.5처럼 적어 주세요.")
    return float(match["number"].replace(",", "").replace(" ", ""))


def parse_quantity(text: str, units: Collection[str] = (), maximum: float = 1e9) -> float | None:
    """Parse a positive number. Official files write 0 for a missing value, so 0 is None."""
    number = parse_number(text, units)
    if not 0 <= number <= maximum:
        raise CellError(f"0~{maximum:,.0f} 사이여야 합니다.")
    return number or None


def parse_count(text: str) -> int | None:
    number = parse_quantity(text, ("세대", "가구", "호", "학급", "병상"), maximum=1e6)
    if number is None:
        return None
    if not number.is_integer():
        raise CellError("정수여야 합니다.")
    return int(number)


def parse_area_m2(text: str) -> float | None:
    return parse_quantity(text, ("m2", "제곱미터"))


def parse_length_km(text: str) -> float | None:
    return parse_quantity(text, ("km",))
