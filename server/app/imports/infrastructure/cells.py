"""Reads the title and period cells that contracts and reviews have in common."""

import re
from dataclasses import replace
from typing import NamedTuple

from app.core.partial_date import PartialDate
from app.imports.errors import CellError
from app.imports.infrastructure.classification import (
    Facility,
    OutOfScope,
    classify_title,
    find_facility,
    is_generic_name,
    list_aliases,
)
from app.imports.infrastructure.reports import Description
from app.imports.infrastructure.titles import ParsedTitle, parse_title
from app.imports.table.dates import parse_partial_date
from app.imports.table.rows import Row
from app.publishing.inputs import FactsInput
from app.regions.directory import get_region_directory

MAX_TITLE_LENGTH = 200
PERIOD_SEPARATOR = re.compile(r"[~∼～〜]| [-–] |(?<=^\d{4})[-–](?=\d{4}$)")


class Period(NamedTuple):
    start: PartialDate | None = None
    end: PartialDate | None = None


def parse_period(text: str) -> Period:
    """Parse "2026~2029". Either end may be open, and a single date is both ends."""
    parts = [part.strip() for part in PERIOD_SEPARATOR.split(text, maxsplit=1)]
    start, end = (parse_partial_date(part) if part else None for part in (parts[0], parts[-1]))
    if start and end and start.earliest_date > end.date:
        raise CellError("시작일이 종료일보다 늦어요.")
    return Period(start, end)


def classify_row(row: Row, column: str, works_text: str = "") -> tuple[ParsedTitle, Facility]:
    """Classify the title in `column`. Raises RowError if the row yields no project."""
    text = row.require_text(column)
    if len(text) > MAX_TITLE_LENGTH:
        raise row.build_rejection(column, f"{MAX_TITLE_LENGTH}자를 넘어요.")
    title = parse_title(text)
    result = classify_title(title, works_text)
    if isinstance(result, OutOfScope):
        raise row.build_skip(column, result.reason)
    # A program can name its facility only in a remark: "장기미집행 도시계획시설(한빛공원)".
    aliases = list_aliases(title)
    if aliases and result.review_note and not find_facility(title.name):
        title = replace(title, name=aliases[0])
    return title, result


def build_description(
    title: ParsedTitle, facility: Facility, region_code: str, sizes: FactsInput | None = None
) -> Description:
    return Description(
        name=title.qualified_name,
        title=format_title(title, region_code),
        aliases=list_aliases(title),
        is_provisional_name=title.is_provisional,
        subtype=facility.subtype,
        work_kind=title.work_kind,
        facts=(sizes or FactsInput()).model_copy(update={"official_kind": facility.official_kind}),
        review_note=facility.review_note,
    )


def format_title(title: ParsedTitle, region_code: str) -> str:
    """Return the name and the works. A generic name gets its region: "중구 구립도서관 건립"."""
    name = title.qualified_name
    if region := get_region_directory().get_region(region_code):
        name = re.sub(f"^({region.label}|{region.parent_name} {region.name})", region.name, name)
        if is_generic_name(title.name):
            name = f"{region.name} {name}"
    return f"{name} {'·'.join(title.work_words.values())}".strip()
