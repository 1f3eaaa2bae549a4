"""When a project last had news."""

from datetime import date

from app.core.enums import DatePrecision
from app.publishing.inputs import ProjectInput, StagedInput


def get_latest_source_date(record: StagedInput) -> date:
    return max(source.published_at for source in record.sources)


def find_last_news_date(record: StagedInput) -> date | None:
    """Return the latest stated event or notice date. Upper bounds and datasets are not news."""
    latest_source_date = get_latest_source_date(record)
    news_dates = [source.published_at for source in record.sources if not source.is_dataset]
    for actual in record.actual_dates.values():
        if actual.precision is not DatePrecision.UPPER_BOUND:
            # An event "in 2026" that a source reports in March 2026 happened by March.
            news_dates.append(max(actual.earliest_date, min(actual.date, latest_source_date)))
    if isinstance(record, ProjectInput):
        news_dates += [step.started_at for step in record.procedure_steps if step.started_at]
    if record.other_news_at:
        news_dates.append(record.other_news_at)
    return max(news_dates, default=None)
