"""건축물대장 총괄표제부. It adds ratios to published complexes, matched by address."""

from collections import defaultdict
from collections.abc import Sequence

from sqlmodel import select

from app.addresses.parser import AddressNumber, parse_address
from app.complexes.models import ComplexRow
from app.core.enums import RecordKind
from app.imports.adapter import Adapter, ImportContext, ImportedRecord
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_count, parse_coverage_ratio, parse_floor_area_ratio
from app.imports.table.rows import Row
from app.publishing.inputs import ComplexInput
from app.publishing.models import RecordRow

LOT_ADDRESS = "대지위치"
ROAD_ADDRESS = "도로명대지위치"
FLOOR_AREA_RATIO = "용적률(%)"
COVERAGE_RATIO = "건폐율(%)"
MAIN_USE = "주용도코드명"
HOUSEHOLDS = "세대수(세대)"
CREATION_DATE = "생성일자"

# The district code, the street name and the number.
AddressKey = tuple[str, str | None, AddressNumber | None]


class BuildingRegisterAdapter(Adapter):
    name = "building-register"
    label = "건축물대장 총괄표제부"
    record_kind = RecordKind.COMPLEX
    # The register is published per district.
    has_editions = False
    stated_fields = frozenset({"floor_area_ratio", "coverage_ratio"})
    columns = (
        *(
            Column(name, is_required=True)
            for name in (LOT_ADDRESS, ROAD_ADDRESS, FLOOR_AREA_RATIO, COVERAGE_RATIO)
        ),
        *map(Column, (MAIN_USE, HOUSEHOLDS, CREATION_DATE)),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.edition_date = context.find_edition_date(CREATION_DATE)
        self.household_counts: dict[str, int] = {}
        self.ids_by_address: dict[AddressKey, list[str]] = defaultdict(list)
        statement = select(
            ComplexRow.id, ComplexRow.region_code, ComplexRow.address, ComplexRow.households
        )
        for complex_id, region_code, address, households in context.session.exec(statement):
            parsed = parse_address(address)
            if parsed.street_name and parsed.number:
                self.ids_by_address[region_code, parsed.street_name, parsed.number].append(
                    complex_id
                )
                self.household_counts[complex_id] = households or 0

    def get_record_key(self, row: Row) -> str:
        households = read_household_count(row)
        if not households and row.get_text(MAIN_USE) not in ("", "공동주택"):
            raise row.build_skip(MAIN_USE, "공동주택이 아니에요.")
        complex_ids = self.find_complex_ids(row, ROAD_ADDRESS) or self.find_complex_ids(
            row, LOT_ADDRESS
        )
        if not complex_ids:
            raise row.build_skip(LOT_ADDRESS, "이 주소에 게시된 단지가 없어요.")
        if not any(read_ratios(row).values()):
            row.validate_value(FLOOR_AREA_RATIO, parse_floor_area_ratio)
            row.validate_value(COVERAGE_RATIO, parse_coverage_ratio)
            raise row.build_skip(FLOOR_AREA_RATIO, "용적률과 건폐율이 없어요.")
        # The sold and the rented part of a site can be two complexes with one address.
        complex_id = min(
            sorted(complex_ids),
            key=lambda candidate: abs(self.household_counts[candidate] - households),
        )
        if 0 < households < self.household_counts[complex_id] / 2:
            raise row.build_skip(HOUSEHOLDS, "단지의 일부만 담은 대장이에요.")
        return complex_id

    def find_complex_ids(self, row: Row, column: str) -> list[str]:
        parsed = parse_address(row.get_text(column))
        return [
            complex_id
            for code in parsed.district_codes
            for complex_id in self.ids_by_address.get((code, parsed.street_name, parsed.number), [])
        ]

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        main_row = max(rows, key=read_household_count)
        published = self.context.session.get_one(RecordRow, (RecordKind.COMPLEX, record_id))
        record = ComplexInput.model_validate(published.payload | read_ratios(main_row))
        return ImportedRecord(record, stated_at=self.edition_date)


def read_household_count(row: Row) -> int:
    return row.get_value(HOUSEHOLDS, parse_count) or 0


def read_ratios(row: Row) -> dict[str, float | None]:
    return {
        "floor_area_ratio": row.get_value(FLOOR_AREA_RATIO, parse_floor_area_ratio),
        "coverage_ratio": row.get_value(COVERAGE_RATIO, parse_coverage_ratio),
    }
