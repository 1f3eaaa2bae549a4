"""서울시 공동주택 아파트 정보 (OA-15818). Its codes are those of the `complexes` format."""

from collections.abc import Sequence

from sqlmodel import select

from app.complexes.models import ComplexRow
from app.core.enums import RecordKind
from app.imports.adapter import Adapter, ImportContext, ImportedRecord, reject_conflicting_rows
from app.imports.formats.location_cells import LocationColumns, geocode_rows, read_building_location
from app.imports.formats.titles import clean_complex_name
from app.imports.table.dates import parse_year
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_count
from app.imports.table.rows import Row
from app.imports.table.texts import parse_record_id
from app.publishing.inputs import ComplexInput

CODE = "k-아파트코드"
NAME = "k-아파트명"
DISTRICT = "주소(시군구)"
DONG = "주소(읍면동)"
HOUSEHOLDS = "k-전체세대수"
APPROVAL_DATE = "k-사용검사일-사용승인일"
MODIFICATION_DATE = "k-수정일자"
LOCATION_COLUMNS = LocationColumns(address="kapt도로명주소", lat="좌표Y", lng="좌표X")
DELISTED_NOTE = "더 새로운 단지 목록에 없는 단지예요. 철거되었거나 코드가 바뀌었는지 확인해 주세요."


class SeoulApartmentsAdapter(Adapter):
    name = "seoul-apartments"
    label = "서울시 공동주택 아파트 정보"
    record_kind = RecordKind.COMPLEX
    columns = (
        *(Column(name, is_required=True) for name in (CODE, NAME, LOCATION_COLUMNS.address)),
        *map(Column, (DISTRICT, DONG, HOUSEHOLDS, APPROVAL_DATE, MODIFICATION_DATE)),
        *map(Column, (LOCATION_COLUMNS.lng, LOCATION_COLUMNS.lat)),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.geocoded = geocode_rows(context.session, context.rows, LOCATION_COLUMNS)
        self.edition_date = context.find_edition_date(MODIFICATION_DATE)
        statement = select(ComplexRow.id, ComplexRow.completion_year)
        years_by_id = dict(context.session.exec(statement).all())
        self.published_ids = set(years_by_id)
        self.is_superseded = any(
            year and year > self.edition_date.year for year in years_by_id.values()
        )

    def get_record_key(self, row: Row) -> str:
        return row.require_value(CODE, parse_record_id)

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        reject_conflicting_rows(rows, CODE)
        row = rows[0]
        dong_address = f"서울특별시 {row.get_text(DISTRICT)} {row.get_text(DONG)}"
        address = row.get_text(LOCATION_COLUMNS.address) or dong_address
        record = ComplexInput(
            id=record_id,
            name=clean_complex_name(row.require_text(NAME)),
            households=row.get_value(HOUSEHOLDS, parse_count),
            completion_year=row.get_value(APPROVAL_DATE, parse_year),
            **read_building_location(self.geocoded, row, address, LOCATION_COLUMNS),
        )
        is_delisted = self.is_superseded and record_id not in self.published_ids
        review_note = DELISTED_NOTE if is_delisted else None
        return ImportedRecord(record, review_note, stated_at=self.edition_date)
