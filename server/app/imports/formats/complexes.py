"""The product's own format for apartment complexes."""

from collections.abc import Sequence

from app.core.enums import RecordKind
from app.imports.adapter import Adapter, ImportContext, ImportedRecord, reject_conflicting_rows
from app.imports.editions import load_missing_records
from app.imports.formats.location_cells import read_building_location
from app.imports.table.dates import MAX_YEAR, parse_year
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_count, parse_coverage_ratio, parse_floor_area_ratio
from app.imports.table.rows import Row
from app.imports.table.texts import parse_record_id
from app.publishing.inputs import ComplexInput

OLDER_EDITION_NOTE = "최근에 준공한 단지가 빠진 파일이에요. 옛 파일이 아닌지 확인해 주세요."


class ComplexesAdapter(Adapter):
    name = "complexes"
    label = "아파트 단지 목록"
    record_kind = RecordKind.COMPLEX
    columns = (
        *(Column(name, is_required=True) for name in ("단지코드", "단지명", "주소")),
        *map(Column, ("위도", "경도", "세대수", "용적률", "건폐율", "사용승인일")),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        is_older = context.source is None and self.lacks_newest_complexes()
        self.review_note = OLDER_EDITION_NOTE if is_older else None

    def lacks_newest_complexes(self) -> bool:
        """Return whether an earlier import lists a complex newer than any in this file."""
        rows = self.context.rows
        listed_ids = {row.get_text("단지코드") for row in rows}
        missing_records = load_missing_records(self.context.session, type(self), listed_ids)
        missing_years: list[int | None] = [
            record.payload["completion_year"] for record in missing_records.values()
        ]
        if not any(missing_years):
            return False
        years = (row.get_value("사용승인일", parse_year) for row in rows)
        return max(filter(None, missing_years)) > max(filter(None, years), default=MAX_YEAR)

    def get_record_key(self, row: Row) -> str:
        return row.require_value("단지코드", parse_record_id)

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        reject_conflicting_rows(rows, "단지코드")
        row = rows[0]
        record = ComplexInput(
            id=record_id,
            name=row.require_text("단지명"),
            households=row.get_value("세대수", parse_count),
            floor_area_ratio=row.get_value("용적률", parse_floor_area_ratio),
            coverage_ratio=row.get_value("건폐율", parse_coverage_ratio),
            completion_year=row.get_value("사용승인일", parse_year),
            **read_building_location(self.context.session, row, row.require_text("주소")),
        )
        return ImportedRecord(record, self.review_note)
