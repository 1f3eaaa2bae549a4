"""A date of which only a part may be known."""

import datetime
from calendar import monthrange
from typing import Self

from pydantic import BaseModel, ConfigDict

from app.core.enums import DatePrecision

MONTH_COUNT_BY_PRECISION = {
    DatePrecision.MONTH: 1,
    DatePrecision.QUARTER: 3,
    DatePrecision.HALF: 6,
    DatePrecision.YEAR: 12,
}


class PartialDate(BaseModel):
    """`date` is the last day of the period that `precision` describes."""

    model_config = ConfigDict(frozen=True, extra="forbid")

    date: datetime.date
    precision: DatePrecision = DatePrecision.DAY

    @classmethod
    def from_period(cls, year: int, last_month: int, precision: DatePrecision) -> Self:
        last_day = monthrange(year, last_month)[1]
        return cls(date=datetime.date(year, last_month, last_day), precision=precision)

    @property
    def earliest_date(self) -> datetime.date:
        """The first day on which the event can have happened."""
        if self.precision is DatePrecision.DAY:
            return self.date
        if self.precision is DatePrecision.UPPER_BOUND:
            return datetime.date.min
        month_count = MONTH_COUNT_BY_PRECISION[self.precision]
        first_month = (self.date.month - 1) // month_count * month_count + 1
        return self.date.replace(month=first_month, day=1)


def format_date(value: datetime.date) -> str:
    return f"{value:%Y.%m.%d}"


def format_partial_date(value: PartialDate) -> str:
    """Return the known part of `value` in Korean."""
    year, month = value.date.year, value.date.month
    match value.precision:
        case DatePrecision.DAY:
            return format_date(value.date)
        case DatePrecision.MONTH:
            return f"{value.date:%Y.%m}"
        case DatePrecision.QUARTER:
            return f"{year} {(month + 2) // 3}분기"
        case DatePrecision.HALF:
            return f"{year} {'상반기' if month <= 6 else '하반기'}"
        case DatePrecision.YEAR:
            return f"{year}년"
        case DatePrecision.UPPER_BOUND:
            return "날짜 미공개"
