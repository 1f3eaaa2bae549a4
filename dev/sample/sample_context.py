"""Dates relative to today, and the sample notices that sources link to."""

from dataclasses import dataclass
from datetime import date, timedelta
from math import ceil
from urllib.parse import urlencode

from app.core.enums import DatePrecision
from app.core.partial_date import MONTH_COUNT_BY_PRECISION, PartialDate
from app.publishing.inputs import SourceInput


@dataclass(frozen=True)
class SampleContext:
    today: date
    notice_base_url: str

    def get_past_date(self, *, months: int = 0, days: int = 0) -> date:
        anchor_date = self.add_months(-months) if months else self.today
        return anchor_date - timedelta(days=days)

    def add_months(self, month_count: int) -> date:
        year, month_index = divmod(self.today.year * 12 + self.today.month - 1 + month_count, 12)
        return date(year, month_index + 1, min(self.today.day, 28))

    def build_target(
        self, months: int, precision: DatePrecision = DatePrecision.YEAR
    ) -> PartialDate:
        """Return the period that contains the day `months` months from today."""
        day = self.add_months(months)
        period_months = MONTH_COUNT_BY_PRECISION[precision]
        last_month = ceil(day.month / period_months) * period_months
        return PartialDate.from_period(day.year, last_month, precision)

    def build_notice(self, title: str, issuer: str, day: date) -> SourceInput:
        query = urlencode({"title": title, "issuer": issuer, "date": day})
        url = f"{self.notice_base_url}?{query}"
        return SourceInput(title=f"{title} (예시)", issuer=issuer, published_at=day, url=url)
