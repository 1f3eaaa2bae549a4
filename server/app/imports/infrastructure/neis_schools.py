"""NEIS 학교기본정보: every school, of which a few are registered before they open."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict
from datetime import date

from app.addresses.geocoder import geocode_address
from app.core.enums import Precision, StageName, Subtype, WorkKind
from app.core.partial_date import PartialDate
from app.imports.adapter import ImportContext
from app.imports.formats.location_cells import convert_to_approximate
from app.imports.formats.titles import PROVISIONAL_MARK_PATTERN
from app.imports.infrastructure.adapter import InfrastructureAdapter
from app.imports.infrastructure.reports import NEARBY_RADIUS_M, Description, Report, Schedule, Site
from app.imports.table.dates import parse_date
from app.imports.table.headers import Column
from app.imports.table.rows import Row
from app.publishing.inputs import FactsInput
from app.regions.directory import get_region_directory
from app.regions.dongs import find_dongs

OFFICE = "시도교육청명"
NAME = "학교명"
LEVEL = "학교종류명"
ADDRESS = "도로명주소"
ADDRESS_DETAIL = "도로명상세주소"
FOUNDING_DATE = "설립일자"
ANNIVERSARY = "개교기념일"

PLANNED_MARK = re.compile(r"\([^()]*(?:개교|신설) ?예정[^()]*\)")
# A planned school is numbered within its development zone until it gets a name: 한빛2중학교.
NUMBERED_NAME = re.compile(r"(?<!제)\d(?:초등|중|고등)학교$")
TEMPORARY_ADDRESS = re.compile("교육청|교육지원청|임시")
FULL_LEVEL_BY_ABBREVIATION = {"초": "초등학교", "중": "중학교", "고": "고등학교"}
TERM_START_DAYS = {(3, 1), (9, 1)}


class NeisSchoolsAdapter(InfrastructureAdapter):
    name = "neis-schools"
    label = "NEIS 학교기본정보"
    columns = (
        Column(OFFICE, is_required=True),
        Column(NAME, is_required=True),
        Column(LEVEL),
        Column(ADDRESS, is_required=True),
        Column(ADDRESS_DETAIL),
        Column(FOUNDING_DATE, is_required=True),
        Column(ANNIVERSARY),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        schools = {(get_address_key(row), row.get_text(NAME)) for row in context.rows}
        self.school_count_by_address = Counter(address for address, _ in schools)

    def get_record_key(self, row: Row) -> str:
        text = row.require_text(NAME)
        is_marked = PROVISIONAL_MARK_PATTERN.search(text) or PLANNED_MARK.search(text)
        if not is_marked and self.find_opening_date(row) is None:
            validate_founding_date(row)
            raise row.build_skip(NAME, "개교 예정인 학교가 아니에요.")
        return self.facility_index.get_record_key(resolve_office_code(row), read_school_name(row))

    def build_report(self, rows: Sequence[Row]) -> Report:
        row = rows[0]
        name = read_school_name(row)
        target_dates = {}
        if opening_date := self.find_opening_date(row):
            target_dates[StageName.COMPLETED] = PartialDate(date=opening_date)
        else:
            row.add_warning(FOUNDING_DATE, "앞으로의 날짜가 아니어서 개교 목표 없이 가져왔어요.")
        return Report(
            format_name=self.name,
            source=self.source,
            key_region_code=resolve_office_code(row),
            description=Description(
                name=name,
                title=f"{name} 신설",
                is_provisional_name=bool(
                    PROVISIONAL_MARK_PATTERN.search(row.get_text(NAME))
                    or NUMBERED_NAME.search(name)
                ),
                subtype=Subtype.SCHOOL,
                work_kind=WorkKind.NEW,
                facts=FactsInput(official_kind=row.get_text(LEVEL) or None),
            ),
            site=self.locate_site(row),
            schedule=Schedule(stage=StageName.PLANNED, target_dates=target_dates),
        )

    def find_opening_date(self, row: Row) -> date | None:
        """Return the opening date if it is after the date of the file."""
        founding_date = row.get_value(FOUNDING_DATE, parse_date)
        if founding_date and founding_date > self.source.published_at:
            return founding_date
        # An open school can have its first anniversary ahead, but not on the first day of a term.
        anniversary = row.get_value(ANNIVERSARY, parse_date)
        if anniversary and anniversary > self.source.published_at:
            return anniversary if (anniversary.month, anniversary.day) in TERM_START_DAYS else None
        return None

    def locate_site(self, row: Row) -> Site:
        address = row.get_text(ADDRESS)
        geocoded = geocode_address(
            self.context.session, f"{address} {row.get_text(ADDRESS_DETAIL)}"
        )
        if geocoded is None:
            return Site(region_code=resolve_office_code(row))

        is_shared = self.school_count_by_address[get_address_key(row)] > 1
        if is_shared or TEMPORARY_ADDRESS.search(row.get_text(ADDRESS_DETAIL)):
            row.add_warning(ADDRESS, "학교 부지가 아닐 수 있어 위치 미확인으로 가져왔어요.")
            is_in_region = is_named_after_region(read_school_name(row), geocoded.region_code)
            return Site(
                region_code=geocoded.region_code if is_in_region else resolve_office_code(row)
            )

        if geocoded.precision is Precision.EXACT:
            # An unbuilt school can be registered at the number of a building nearby.
            geocoded = convert_to_approximate(geocoded, NEARBY_RADIUS_M)
        return Site(address=address, **asdict(geocoded))


def validate_founding_date(row: Row) -> None:
    """Reject an unreadable date, which could hide a planned school."""
    text = row.get_text(FOUNDING_DATE)
    # The oldest schools date from the 1880s, before the range of `parse_date`.
    if text and not text.startswith(("188", "189")):
        row.require_value(FOUNDING_DATE, parse_date)


def get_address_key(row: Row) -> str:
    return row.get_text(ADDRESS).replace(" ", "")


def read_school_name(row: Row) -> str:
    """Return the name without its marks, and with the school level written out."""
    name = PLANNED_MARK.sub("", PROVISIONAL_MARK_PATTERN.sub("", row.get_text(NAME))).strip()
    if not name:
        raise row.build_rejection(NAME, "학교 이름이 없어요.")
    return name[:-1] + FULL_LEVEL_BY_ABBREVIATION.get(name[-1], name[-1])


def resolve_office_code(row: Row) -> str:
    province_name = row.require_text(OFFICE).removesuffix("교육청")
    if code := get_region_directory().resolve_region_code(province_name):
        return code
    raise row.build_rejection(OFFICE, "시도를 찾을 수 없어요.")


def is_named_after_region(school_name: str, region_code: str) -> bool:
    """Return whether the name starts like the region or one of its dongs: 진접1초 in 진접읍."""
    directory = get_region_directory()
    province_name, _, district_name = directory.get_label(region_code).partition(" ")
    stem = school_name.removeprefix(province_name)[:2]
    district_codes = directory.get_district_codes(region_code)
    return stem in district_name or any(
        find_dongs(stem + suffix, district_codes) for suffix in "동읍면"
    )
