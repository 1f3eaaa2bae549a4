"""Keeps the stage dates of a record consistent with its current stage."""

from collections.abc import Mapping
from datetime import date
from typing import Any, TypeVar

from app.core.enums import STAGE_NAMES, DatePrecision, StageName
from app.core.partial_date import PartialDate
from app.publishing.inputs import StagedInput

TargetT = TypeVar("TargetT")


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


def build_stage_change(
    record: StagedInput, stage: StageName, actual_date: PartialDate | None, source_date: date
) -> dict[str, Any]:
    """Return the fields of `record` that change when `stage` becomes its current stage."""
    known_dates = record.actual_dates | ({stage: actual_date} if actual_date else {})
    return {
        "current_stage": stage,
        "actual_dates": fill_missing_actual_dates(stage, known_dates, source_date),
        "target_dates": select_future_targets(record.target_dates, stage),
        "target_texts": select_future_targets(record.target_texts, stage),
    }


def select_future_targets(
    targets: Mapping[StageName, TargetT], current_stage: StageName
) -> dict[StageName, TargetT]:
    return {stage: target for stage, target in targets.items() if stage.order > current_stage.order}
