"""경기도 일반 정비사업 추진현황."""

import re
from collections.abc import Sequence
from datetime import date

from app.core.enums import DatePrecision, StageName
from app.core.partial_date import PartialDate
from app.imports.adapter import Adapter, ImportContext, ImportedRecord, build_record_key
from app.imports.formats import renewal
from app.imports.formats.location_cells import geocode_site, qualify_address
from app.imports.formats.stage_cells import build_stage_fields
from app.imports.formats.titles import build_zone_title
from app.imports.table.headers import Column
from app.imports.table.numbers import parse_area_m2, parse_count
from app.imports.table.rows import Row
from app.publishing.inputs import FactsInput, ProjectInput

AREA = "구역면적(㎡)"
HOUSEHOLDS = "사업시행세대수총계"
COMPLETION_TARGET = "사업예정기간(사업완료)"
PROPOSAL_COLUMNS = ("정비예정구역고시일자", "예비평가일자", "정비계획승인일자")
TRANSFER_DATE = "이전고시일자"
STEP_COLUMNS = {
    renewal.DIAGNOSIS: "안전진단일자",
    renewal.DESIGNATION: "정비구역지정일자(최초지정)",
    renewal.COMMITTEE: "추진위승인일자",
    renewal.ASSOCIATION: "조합설립인가일자",
    renewal.IMPLEMENTATION: "사업시행인가일자",
    renewal.DISPOSAL: "관리처분인가일자",
    renewal.CONSTRUCTION: "착공일자",
    renewal.COMPLETION: "준공일자",
}
NEWS_COLUMNS = (*PROPOSAL_COLUMNS, "정비구역지정일자(변경지정)", "일반분양일자", TRANSFER_DATE)
GENERIC_NAME_PATTERN = re.compile(r"\d|[A-Z]구역|주공")
# Neighboring zones have a few consecutive lot numbers, but never this many.
MIN_SERIES_LENGTH = 10


class GyeonggiRenewalAdapter(Adapter):
    name = "gyeonggi-renewal"
    label = "경기도 일반 정비사업 추진현황"
    requires_source = True
    id_prefix = "GYEONGGI"
    columns = (
        *(
            Column(name, is_required=True)
            for name in ("시군명", "사업단계", "사업유형", "정비구역명", "위치")
        ),
        *map(Column, (AREA, HOUSEHOLDS, COMPLETION_TARGET, *STEP_COLUMNS.values(), *NEWS_COLUMNS)),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.autofilled_addresses = find_autofilled_addresses(
            {row.get_text("위치") for row in context.rows}
        )

    def get_record_key(self, row: Row) -> str:
        return build_record_key(
            row.require_text("시군명"), row.require_text("정비구역명"), row.get_text("위치")
        )

    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        row, source = merge_duplicate_rows(rows), self.context.require_source()
        kind = row.require_value("사업유형", renewal.parse_zone_kind)
        current_step = read_current_step(row, kind, source.published_at)
        steps = renewal.read_procedure(
            self.context, record_id, row, kind, current_step, STEP_COLUMNS
        )

        stage = renewal.get_stage(current_step)
        proposed_at = min(
            renewal.read_past_dates(row, PROPOSAL_COLUMNS, source.published_at), default=None
        )
        periods = renewal.read_stage_periods(row, STEP_COLUMNS, source.published_at)
        stage_dates = renewal.get_stage_dates(steps, periods, proposed_at)
        # Ownership is transferred after completion, so its notice bounds a missing 준공일자.
        if transferred_at := renewal.read_past_date(row, TRANSFER_DATE, source.published_at):
            latest_date = max(
                [transferred_at, *(value.earliest_date for value in stage_dates.values())]
            )
            upper_bound = PartialDate(date=latest_date, precision=DatePrecision.UPPER_BOUND)
            stage_dates.setdefault(StageName.COMPLETED, upper_bound)

        target_columns = {StageName.COMPLETED: COMPLETION_TARGET}
        project = ProjectInput(
            id=record_id,
            title=build_zone_title(qualify_zone_name(row), kind.label),
            subtype=kind.subtype,
            sources=[source],
            facts=FactsInput(
                official_kind=row.get_text("사업유형"),
                site_area_m2=row.get_value(AREA, parse_area_m2),
                household_count=row.get_value(HOUSEHOLDS, parse_count),
            ),
            procedure_steps=steps,
            other_news_at=renewal.read_latest_date(row, NEWS_COLUMNS, source.published_at),
            **geocode_site(self.context.session, row, "위치", [self.read_address(row)]),
            **build_stage_fields(row, stage, stage_dates, target_columns, source.published_at),
        )
        return ImportedRecord(project)

    def read_address(self, row: Row) -> str:
        # The publisher's export writes a missing lot as "nan".
        address = row.get_text("위치").removesuffix(" nan")
        if address in self.autofilled_addresses:
            row.omit_value("위치", "여러 구역의 지번이 1씩 이어져 있어 자동 채우기 오류로 보여요.")
            address = ""
        return qualify_address(address, "경기도", row.get_text("시군명"))


def read_current_step(row: Row, kind: renewal.ZoneKind, source_date: date) -> str | None:
    """A proposed zone (예정구역) has begun no step, unless it has passed its diagnosis."""
    if not row.get_text("사업단계").replace(" ", "").endswith("예정구역"):
        return row.require_value("사업단계", renewal.parse_step)
    diagnosed_at = renewal.read_past_date(row, STEP_COLUMNS[renewal.DIAGNOSIS], source_date)
    return renewal.DIAGNOSIS if diagnosed_at and kind is renewal.RECONSTRUCTION else None


def qualify_zone_name(row: Row) -> str:
    """Prefix the city to a name that has no place name, such as "115-9" or "주공4단지"."""
    name, city = row.get_text("정비구역명"), row.get_text("시군명")
    return f"{city.removesuffix('시')} {name}" if GENERIC_NAME_PATTERN.match(name) else name


def find_autofilled_addresses(addresses: set[str]) -> set[str]:
    """Return the addresses that form a series, as when one cell is dragged down a spreadsheet."""
    autofilled_addresses = set()
    for address in addresses:
        if match := re.fullmatch(r"(.+) ([0-9]{1,5})", address):
            series = {f"{match[1]} {int(match[2]) + step}" for step in range(MIN_SERIES_LENGTH)}
            if series <= addresses:
                autofilled_addresses |= series
    return autofilled_addresses


def merge_duplicate_rows(rows: Sequence[Row]) -> Row:
    """Fill the empty cells of the first row from its duplicates, and reject those that differ."""
    first_row = rows[0]
    for row in rows[1:]:
        stated_cells = {column: text for column, text in row.cells.items() if text}
        conflicts = [
            column
            for column, text in stated_cells.items()
            if first_row.cells[column] not in ("", text)
        ]
        if conflicts:
            message = f"같은 구역인 {first_row.number}행과 값이 달라요."
            row.error = row.build_rejection(conflicts[0], message)
        else:
            first_row.cells.update(stated_cells)
    return first_row
