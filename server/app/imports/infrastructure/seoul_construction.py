"""서울시 건설알림이: one row per contract, and several contracts per building."""

from collections.abc import Sequence
from datetime import date

from app.core.enums import DatePrecision, StageName
from app.core.partial_date import PartialDate
from app.imports.adapter import ImportContext
from app.imports.errors import RowError
from app.imports.infrastructure.adapter import InfrastructureAdapter
from app.imports.infrastructure.cells import build_description
from app.imports.infrastructure.contract_sites import SiteLocator
from app.imports.infrastructure.contracts import (
    ADDRESS,
    CODE,
    DISTRICT,
    LAT,
    LNG,
    PERIOD,
    TITLE,
    Contract,
    get_contract_rank,
    group_contracts,
    read_contract,
)
from app.imports.infrastructure.reports import Report, Schedule
from app.imports.table.headers import Column, normalize_label
from app.imports.table.rows import Row


class SeoulConstructionAdapter(InfrastructureAdapter):
    name = "seoul-construction"
    label = "서울시 건설알림이"
    columns = (
        Column(CODE),
        Column(TITLE, is_required=True),
        Column(PERIOD, is_required=True),
        Column(ADDRESS, is_required=True),
        Column(LAT, aliases=("위도",)),
        Column(LNG, aliases=("경도",)),
        Column(DISTRICT),
    )

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.site_locator = SiteLocator(context.session, context.rows)
        self.contract_by_row: dict[Row, Contract] = {}
        for row in context.rows:
            if row.error is None:
                try:
                    self.contract_by_row[row] = read_contract(row)
                except RowError as error:
                    row.error = error
        self.record_key_by_row = self.assign_record_keys()

    def assign_record_keys(self) -> dict[Row, str]:
        # Ended contracts leave the file, and the remaining ones may state another district.
        known_key_by_contract = {
            (code, normalize_label(report.description.name)): evidence.record_key
            for evidence in self.evidence_by_id.values()
            for report in evidence.reports
            for code in report.contract_codes
        }
        record_key_by_row = {}
        for contracts in group_contracts(list(self.contract_by_row.values())):
            known_keys = (
                known_key_by_contract.get((contract.row.get_text(CODE), contract.name_key))
                for contract in contracts
            )
            record_key = next(filter(None, known_keys), None) or self.facility_index.get_record_key(
                contracts[0].region_code, contracts[0].title.qualified_name
            )
            record_key_by_row.update({contract.row: record_key for contract in contracts})
        return record_key_by_row

    def get_record_key(self, row: Row) -> str:
        return self.record_key_by_row[row]

    def build_report(self, rows: Sequence[Row]) -> Report:
        contracts = sorted((self.contract_by_row[row] for row in rows), key=get_contract_rank)
        site = self.site_locator.locate_site(contracts)
        # Prefer a contract whose title needs no review note.
        title_contract = min(
            contracts, key=lambda contract: contract.facility.review_note is not None
        )
        return Report(
            format_name=self.name,
            source=self.source,
            key_region_code=contracts[0].region_code,
            description=build_description(
                title_contract.title, title_contract.facility, site.region_code
            ),
            site=site,
            schedule=build_schedule(contracts, self.source.published_at),
            contract_codes=sorted({row.get_text(CODE) for row in rows} - {""}),
        )


def build_schedule(contracts: Sequence[Contract], source_date: date) -> Schedule:
    """An ended contract is not an opened facility, so its end always stays a target."""
    main_contracts = [contract for contract in contracts if contract.is_main]
    periods = [contract.period for contract in main_contracts or contracts]
    starts = [period.start for period in periods if period.start]
    ends = [period.end for period in periods if period.end]
    start = min(starts, key=lambda value: value.date, default=None)
    target_dates = {StageName.COMPLETED: max(ends, key=lambda value: value.date)} if ends else {}

    if start and start.earliest_date > source_date:
        target_dates[StageName.CONSTRUCTION] = start
        return Schedule(stage=StageName.CONFIRMED, target_dates=target_dates)
    if start and main_contracts:
        return Schedule(
            stage=StageName.CONSTRUCTION, construction_start=start, target_dates=target_dates
        )
    trade_started_at = min(start.date, source_date) if start else None
    return Schedule(
        stage=StageName.CONSTRUCTION,
        construction_start=PartialDate(
            date=trade_started_at or source_date, precision=DatePrecision.UPPER_BOUND
        ),
        trade_started_at=trade_started_at,
        target_dates=target_dates,
    )
