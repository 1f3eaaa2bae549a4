"""The product's own format for apartment complexes."""

from collections.abc import Sequence

from app.core.enums import RecordKind
from app.imports.adapter import Adapter, ImportContext, ImportedRecord, reject_conflicting_rows
from app.imports.formats.location_cells import geocode_rows, read_building_location
from app.imports.formats.titles import clean_complex_name
from app.imports.table.dates import parse_year
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_count, parse_coverage_ratio, parse_floor_area_ratio
from app.imports.table.rows import Row
from app.imports.table.texts import parse_record_id
from app.publishing.inputs import ComplexInput


class ComplexesAdapter(Adapter):
    name = "complexes"
    label = "아파트 단지 목록"
    record_kind = RecordKind.COMPLEX
    has_optional_source = True
    columns = (
        *(Column(name, is_required=True) for name in ("단지코드", "단지명", "주소")),
        *map(Column, ("위도", "경도", "세대수", "용적률", "건폐율", "사용승인일")),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.geocoded = geocode_rows(context.session, context.rows)

    def get_record_key(self, row: Row) -> str:
        return row.require_value("단지코드", parse_record_id)

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        reject_conflicting_rows(rows, "단지코드")
        row = rows[0]
        record = ComplexInput(
            id=record_id,
            name=clean_complex_name(row.require_text("단지명")),
            households=row.get_value("세대수", parse_count),
            floor_area_ratio=row.get_value("용적률", parse_floor_area_ratio),
            coverage_ratio=row.get_value("건폐율", parse_coverage_ratio),
            completion_year=row.get_value("사용승인일", parse_year),
            **read_building_location(self.geocoded, row, row.require_text("주소")),
        )
        return ImportedRecord(record)
