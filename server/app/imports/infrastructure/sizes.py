"""Reads a facility's sizes from the free text that describes the works (사업량)."""

import re

from app.core.enums import Subtype
from app.imports.table.numbers import parse_count, parse_quantity
from app.publishing.inputs import FactsInput

NUMBER = r"(?<![\d,.])\d[\d,.]*"
SQUARE_METERS_BY_UNIT = {
    "㎡": 1,
    "m2": 1,
    "m²": 1,
    "천㎡": 1_000,
    "만㎡": 10_000,
    "ha": 10_000,
    "㎢": 1_000_000,
}
SITE_AREA_LABEL = "부지|(?:부지|대지|사업|공원|조성) ?면적"
FLOOR_AREA_LABEL = "연면적?|시설면적"
# A footnote runs to the next bullet. It gives context, such as the size before the works.
FOOTNOTE = re.compile("※[^ㆍ]*")


def parse_sizes(description: str, subtype: Subtype) -> FactsInput:
    """Return the sizes that apply to `subtype`. Raises CellError for an unreadable number."""
    text = FOOTNOTE.sub("", description)
    return FactsInput(
        site_area_m2=find_area_m2(text, SITE_AREA_LABEL),
        floor_area_m2=None if subtype is Subtype.PARK else find_area_m2(text, FLOOR_AREA_LABEL),
        class_count=find_count(text, "학급") if subtype is Subtype.SCHOOL else None,
        bed_count=find_count(text, "병상") if subtype is Subtype.HOSPITAL else None,
    )


def find_area_m2(text: str, label: str) -> float | None:
    """Return the first area after `label`. Later ones describe parts or annexes."""
    units = "|".join(SQUARE_METERS_BY_UNIT)
    match = re.search(rf"(?:{label})[ :]*(?P<number>{NUMBER}) ?(?P<unit>{units})", text)
    if match and (number := parse_quantity(match["number"])):
        return round(number * SQUARE_METERS_BY_UNIT[match["unit"]], 2)
    return None


def find_count(text: str, unit: str) -> int | None:
    """Return the total in "800병상" or "병상 168개", or None if `text` lists only subtotals."""
    count = rf"({NUMBER})개? ?{unit}|{unit}[ :]*({NUMBER})개"
    # Parentheses directly after a count hold its breakdown.
    matches = re.findall(rf"(?:{count})(?: ?\([^()]*\))?", text)
    return parse_count("".join(matches[0])) if len(matches) == 1 else None
