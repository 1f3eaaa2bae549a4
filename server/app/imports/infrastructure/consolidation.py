"""Builds one project from all reports of a facility, which are ordered oldest first."""

from collections.abc import Sequence
from datetime import date

from app.core.enums import DatePrecision, Precision, StageName
from app.core.partial_date import PartialDate
from app.imports.infrastructure.reports import Report, Site
from app.publishing.inputs import FactsInput, ProjectInput, SourceInput
from app.publishing.stage_dates import fill_missing_actual_dates
from app.regions.directory import get_region_directory


def build_project(record_id: str, reports: Sequence[Report]) -> ProjectInput:
    ranked_reports = rank_reports(reports)
    description, schedule = ranked_reports[-1].description, ranked_reports[-1].schedule
    return ProjectInput(
        id=record_id,
        title=description.title,
        aliases=sorted({alias for report in reports for alias in report.description.aliases}),
        is_provisional_name=description.is_provisional_name,
        subtype=description.subtype,
        work_kind=description.work_kind,
        facts=merge_facts(ranked_reports),
        current_stage=schedule.stage,
        actual_dates=build_actual_dates(schedule.stage, reports),
        target_dates=schedule.target_dates,
        other_news_at=max(filter(None, map(get_news_date, reports)), default=None),
        sources=list_sources(reports),
        **select_site(reports).model_dump(),
    )


def get_news_date(report: Report) -> date | None:
    if report.investment_review:
        return report.source.published_at
    return report.schedule.trade_started_at


def find_review_note(reports: Sequence[Report]) -> str | None:
    """Return every reason for an editor to review the project, or None if there is none."""
    ranked_reports = rank_reports(reports)
    notes = [ranked_reports[-1].description.review_note]
    review = reports[-1].investment_review
    if review and not review.is_passed:
        advice = (
            "통과한 심사가 없어 확정 사업이 아니에요."
            if all(report.is_failed_review for report in reports)
            else "단계는 그대로 뒀어요. 사업이 계속되는지 확인해 주세요."
        )
        notes.append(f"{reports[-1].source.title}: ‘{review.result}’. {advice}")
    if len({report.description.work_kind for report in ranked_reports} - {None}) > 1:
        notes.append("자료마다 공사 종류가 달라요. 같은 사업인지 확인해 주세요.")
    return " ".join(filter(None, notes)) or None


def rank_reports(reports: Sequence[Report]) -> list[Report]:
    """Order by stage, then by date. A failed review counts only if no other report exists."""
    accepted_reports = [report for report in reports if not report.is_failed_review]
    return sorted(accepted_reports or reports, key=lambda report: report.schedule.stage.order)


def merge_facts(ranked_reports: Sequence[Report]) -> FactsInput:
    values = {}
    for report in ranked_reports:
        values.update(report.description.facts.model_dump(exclude_none=True))
    return FactsInput(**values)


def build_actual_dates(stage: StageName, reports: Sequence[Report]) -> dict[StageName, PartialDate]:
    known_dates = {}
    if start := find_construction_start(reports):
        known_dates[StageName.CONSTRUCTION] = start
    approval = find_approval_date(reports)
    if approval and (start is None or approval.date <= start.date):
        known_dates[StageName.CONFIRMED] = approval
    actual_dates = fill_missing_actual_dates(stage, known_dates, reports[-1].source.published_at)
    return {name: tighten_upper_bound(value, name, reports) for name, value in actual_dates.items()}


def tighten_upper_bound(
    value: PartialDate, stage: StageName, reports: Sequence[Report]
) -> PartialDate:
    """A stage began no later than the first report that shows it as reached."""
    if value.precision is not DatePrecision.UPPER_BOUND:
        return value
    first_report = next(report for report in reports if report.schedule.stage.order >= stage.order)
    return value.model_copy(update={"date": min(value.date, first_report.source.published_at)})


def find_construction_start(reports: Sequence[Report]) -> PartialDate | None:
    """Return the earliest stated start. A follow-up contract does not start the works again."""
    return min(
        filter(None, (report.schedule.construction_start for report in reports)),
        key=lambda start: (start.precision is DatePrecision.UPPER_BOUND, start.date),
        default=None,
    )


def find_approval_date(reports: Sequence[Report]) -> PartialDate | None:
    """Return the date of the first passed review, as an upper bound unless it is the approval.

    재심사 and 2단계 follow an earlier approval. 재상정 resubmits a failed review of any kind, so it
    is the first approval only if the reports show that the failed one was 신규.
    """
    kinds = set()
    for report in reports:
        if review := report.investment_review:
            kinds.add(review.kind)
            if review.is_passed:
                is_first_approval = kinds - {"재상정"} == {"신규"}
                precision = DatePrecision.DAY if is_first_approval else DatePrecision.UPPER_BOUND
                return PartialDate(date=report.source.published_at, precision=precision)
    return None


def list_sources(reports: Sequence[Report]) -> list[SourceInput]:
    """Return every review round, and the newest edition of each other dataset."""
    newest_by_format = {report.format_name: report for report in reports}
    return [
        report.source
        for report in reports
        if report.investment_review or report is newest_by_format[report.format_name]
    ]


def select_site(reports: Sequence[Report]) -> Site:
    """Return the most precise site, then the one in the smallest region, then the newest."""
    return min(
        (report.site for report in reversed(reports)),
        key=lambda site: (
            list(Precision).index(site.precision),
            len(get_region_directory().get_district_codes(site.region_code)),
        ),
    )
