"""물류단지정보 of 국가물류통합정보센터."""

import re
from collections.abc import Sequence

from app.core.enums import StageName, Subtype
from app.core.partial_date import PartialDate
from app.imports.adapter import Adapter, ImportedRecord, build_record_key, reject_conflicting_rows
from app.imports.formats.location_cells import geocode_site
from app.imports.formats.stage_cells import build_stage_fields, read_actual_dates
from app.imports.formats.titles import split_title
from app.imports.table.dates import parse_partial_date
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_area_m2
from app.imports.table.rows import Row
from app.imports.table.texts import create_choice_parser
from app.publishing.inputs import FactsInput, ProjectInput

NAME = "물류시설명"
AREA = "총면적(㎡)"
DESIGNATION_DATE = "지정고시일"
# Despite its name, the column holds a year. 사업시작월 is not read: the project period often
# starts years before the designation, so it is not the start of construction.
END_YEAR = "사업종료월"
REMARKS = "기타사항"
VERIFICATION_DATE_PATTERN = re.compile(r"검증 ?통과일 ?: ?([\d.\-/년월일 ]+)")

parse_status = create_choice_parser(
    {StageName.PLANNED: "검증통과", StageName.CONSTRUCTION: "건설중", StageName.COMPLETED: "운영중"}
)


class LogisticsComplexesAdapter(Adapter):
    name = "logistics-complexes"
    label = "물류단지정보"
    requires_source = True
    id_prefix = "LOG"
    columns = (
        Column(NAME, aliases=("물류단지명",), is_required=True),
        Column("주소", aliases=("위치", "소재지"), is_required=True),
        Column("구분", is_required=True),
        *map(Column, (AREA, DESIGNATION_DATE, END_YEAR, REMARKS)),
    )

    def get_record_key(self, row: Row) -> str:
        return build_record_key(row.require_text(NAME))

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        reject_conflicting_rows(rows, NAME)
        row, source = rows[0], self.context.require_source()
        stage = row.require_value("구분", parse_status)
        designation = row.get_value(DESIGNATION_DATE, parse_partial_date)
        if (
            stage is StageName.PLANNED
            and designation
            and designation.earliest_date <= source.published_at
        ):
            stage = StageName.CONFIRMED

        actual_columns = {StageName.CONFIRMED: DESIGNATION_DATE}
        if stage is StageName.COMPLETED:
            actual_columns[StageName.COMPLETED] = END_YEAR
        known_dates = read_actual_dates(row, stage, actual_columns, source.published_at)
        if verification := row.get_value(REMARKS, parse_verification_date):
            later_dates = [value.date for value in known_dates.values()]
            if verification.earliest_date <= min([*later_dates, source.published_at]):
                known_dates[StageName.PLANNED] = verification
            else:
                row.omit_value(REMARKS, "다음 단계의 날짜나 출처 일자보다 늦어요.")

        project = ProjectInput(
            id=record_id,
            subtype=Subtype.LOGISTICS_COMPLEX,
            sources=[source],
            facts=FactsInput(site_area_m2=row.get_value(AREA, parse_area_m2)),
            **split_title(row.get_text(NAME)),
            **geocode_site(self.context.session, row, "주소", [row.require_text("주소")]),
            **build_stage_fields(
                row, stage, known_dates, {StageName.COMPLETED: END_YEAR}, source.published_at
            ),
        )
        return ImportedRecord(project)


def parse_verification_date(remarks: str) -> PartialDate | None:
    match = VERIFICATION_DATE_PATTERN.search(remarks)
    return parse_partial_date(match[1]) if match else None
