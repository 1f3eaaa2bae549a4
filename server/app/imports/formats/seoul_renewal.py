"""서울시 정비사업 추진현황 (OA-22856)."""

from collections.abc import Sequence

from app.imports.adapter import Adapter, ImportedRecord, build_record_key, reject_conflicting_rows
from app.imports.formats import renewal
from app.imports.formats.location_cells import geocode_site, qualify_address
from app.imports.formats.stage_cells import build_stage_fields
from app.imports.formats.titles import build_zone_title
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_count
from app.imports.table.rows import Row
from app.publishing.inputs import FactsInput, ProjectInput

LOT_ADDRESS = "위치1(지번주소)"
ROAD_ADDRESS = "위치2(도로명주소)"
HOUSEHOLDS = "건립세대수"
STEP_COLUMNS = {
    renewal.DESIGNATION: "구역지정 최초",
    renewal.COMMITTEE: "추진위원회",
    renewal.ASSOCIATION: "조합설립인가",
    renewal.DESIGN_REVIEW: "건축심의",
    renewal.IMPLEMENTATION: "사업시행인가 최초",
    renewal.DISPOSAL: "관리처분계획인가 최초",
    renewal.CONSTRUCTION: "착공",
}
AMENDMENT_COLUMNS = {
    renewal.DESIGNATION: "구역지정 변경",
    renewal.IMPLEMENTATION: "사업시행인가 변경",
    renewal.DISPOSAL: "관리처분계획인가 변경",
}
RELOCATION_START = "이주시작일"
RELOCATION_END = "이주종료일"


class SeoulRenewalAdapter(Adapter):
    name = "seoul-renewal"
    label = "서울시 정비사업 추진현황"
    requires_source = True
    id_prefix = "SEOUL"
    columns = (
        Column("CODE"),
        Column("자치구", is_required=True),
        Column("구역명", is_required=True),
        Column(LOT_ADDRESS, aliases=("지번주소", "위치"), is_required=True),
        Column(ROAD_ADDRESS, aliases=("도로명주소",)),
        Column("사업유형", is_required=True),
        Column("사업추진단계", is_required=True),
        *(Column(name, aliases=(name.removesuffix(" 최초"),)) for name in STEP_COLUMNS.values()),
        *map(Column, (*AMENDMENT_COLUMNS.values(), RELOCATION_START, RELOCATION_END)),
        Column(HOUSEHOLDS, aliases=("총합계",)),
    )

    def get_record_key(self, row: Row) -> str:
        zone_key = self.get_fallback_key(row)
        return row.get_text("CODE") or zone_key

    def get_fallback_key(self, row: Row) -> str:
        return build_record_key(
            row.require_text("자치구"), row.require_text("구역명"), row.get_text(LOT_ADDRESS)
        )

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        row, source = rows[0], self.context.require_source()
        reject_conflicting_rows(rows, "CODE" if row.get_text("CODE") else "구역명")
        kind = row.require_value("사업유형", renewal.parse_zone_kind)
        current_step = row.require_value("사업추진단계", renewal.parse_step)
        step_columns, news_columns = dict(STEP_COLUMNS), list_amended_columns(row)
        if current_step == renewal.DISPOSAL:
            # The file keeps a zone at 관리처분 while its residents move out.
            news_columns += [RELOCATION_START, RELOCATION_END]
        else:
            step_columns[renewal.RELOCATION] = RELOCATION_START
        steps = renewal.read_procedure(
            self.context, record_id, row, kind, current_step, step_columns
        )
        periods = renewal.read_stage_periods(row, STEP_COLUMNS, source.published_at)
        stage, stage_dates = (
            renewal.get_stage(current_step),
            renewal.get_stage_dates(steps, periods),
        )
        addresses = [
            qualify_address(row.get_text(column), "서울특별시", row.get_text("자치구"))
            for column in (LOT_ADDRESS, ROAD_ADDRESS)
        ]
        project = ProjectInput(
            id=record_id,
            title=build_zone_title(row.get_text("구역명"), kind.label),
            subtype=kind.subtype,
            sources=[source],
            facts=FactsInput(
                official_kind=row.get_text("사업유형"),
                household_count=row.get_value(HOUSEHOLDS, parse_count),
            ),
            procedure_steps=steps,
            other_news_at=renewal.read_latest_date(row, news_columns, source.published_at),
            **geocode_site(self.context.session, row, LOT_ADDRESS, addresses),
            **build_stage_fields(row, stage, stage_dates, {}, source.published_at),
        )
        return ImportedRecord(project)


def list_amended_columns(row: Row) -> list[str]:
    """An amendment column repeats the first date when there was no amendment."""
    return [
        column
        for step, column in AMENDMENT_COLUMNS.items()
        if row.get_text(column) != row.get_text(STEP_COLUMNS[step])
    ]
