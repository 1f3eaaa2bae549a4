"""Actual dates of the stages that a source reports as reached without a date."""

from collections.abc import Mapping
from datetime import date

from app.core.enums import STAGE_NAMES, DatePrecision, StageName
from app.core.partial_date import PartialDate


def fill_missing_actual_dates(
    current_stage: StageName, known_dates: Mapping[StageName, PartialDate], source_date: date
) -> dict[StageName, PartialDate]:
    """Return one date for each stage up to `current_stage`, and none for later stages.

    A stage that `known_dates` omits gets an upper bound: the next known actual date, or
    `source_date` if there is none.
    """
    actual_dates = {}
    upper_bound = source_date
    for stage in reversed(STAGE_NAMES[: current_stage.order + 1]):
        actual_dates[stage] = known_dates.get(stage) or PartialDate(
            date=upper_bound, precision=DatePrecision.UPPER_BOUND
        )
        upper_bound = actual_dates[stage].date
    return dict(reversed(actual_dates.items()))
