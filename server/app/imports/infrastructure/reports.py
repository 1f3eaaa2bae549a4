"""What one file states about one facility. Imports store every report of a facility as JSON."""

from datetime import date

from pydantic import BaseModel

from app.core.enums import Precision, StageName, Subtype, WorkKind
from app.core.partial_date import PartialDate
from app.publishing.inputs import FactsInput, SourceInput

# The radius around a point that is known only to be close to the site, such as a site office.
NEARBY_RADIUS_M = 1_000


class Site(BaseModel):
    region_code: str
    address: str | None = None
    precision: Precision = Precision.UNKNOWN
    lat: float | None = None
    lng: float | None = None
    radius_m: int | None = None


class Description(BaseModel):
    """What the title and the size text of a row say."""

    name: str
    title: str
    aliases: list[str] = []
    is_provisional_name: bool
    subtype: Subtype
    work_kind: WorkKind | None
    facts: FactsInput
    review_note: str | None = None


class Schedule(BaseModel):
    stage: StageName
    construction_start: PartialDate | None = None
    # The start of a trade contract, which is news but not the start of construction.
    trade_started_at: date | None = None
    target_dates: dict[StageName, PartialDate] = {}


class InvestmentReview(BaseModel):
    # 신규, 재상정, 재심사 or 2단계. None if the row does not say.
    kind: str | None
    result: str
    is_passed: bool


class Report(BaseModel):
    format_name: str
    source: SourceInput
    # The region within which the name identifies the facility. It contains the site's region.
    key_region_code: str
    description: Description
    site: Site
    schedule: Schedule
    investment_review: InvestmentReview | None = None
    contract_codes: list[str] = []

    @property
    def is_failed_review(self) -> bool:
        return self.investment_review is not None and not self.investment_review.is_passed


class Evidence(BaseModel):
    record_key: str
    # Oldest first, with one report per format and source date.
    reports: list[Report] = []

    def add_report(self, report: Report) -> None:
        report_by_edition = {
            (item.source.published_at, item.format_name): item for item in (*self.reports, report)
        }
        self.reports = [report_by_edition[edition] for edition in sorted(report_by_edition)]
