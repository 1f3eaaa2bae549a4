"""Reads stage dates. The stated stage takes precedence: a contradicting date is omitted."""

import re
from collections.abc import Mapping
from datetime import date
from typing import TypedDict

from app.core.enums import StageName
from app.core.partial_date import PartialDate
from app.imports.errors import CellError
from app.imports.table.dates import parse_partial_date
from app.imports.table.rows import Row
from app.publishing.stage_dates import fill_missing_actual_dates

TARGET_SUFFIX_PATTERN = re.compile(r" ?\(?(예정|목표)\)?$")
MAX_TARGET_TEXT_LENGTH = 200


class StageFields(TypedDict):
    current_stage: StageName
    actual_dates: dict[StageName, PartialDate]
    target_dates: dict[StageName, PartialDate]
    target_texts: dict[StageName, str]


def read_stage_fields(
    row: Row,
    current_stage: StageName,
    actual_columns: Mapping[StageName, str],
    target_columns: Mapping[StageName, str],
    source_date: date,
    today: date,
) -> StageFields:
    known_dates = read_actual_dates(row, current_stage, actual_columns, today)
    return build_stage_fields(row, current_stage, known_dates, target_columns, source_date)


def read_actual_dates(
    row: Row, current_stage: StageName, columns: Mapping[StageName, str], today: date
) -> dict[StageName, PartialDate]:
    known_dates: dict[StageName, PartialDate] = {}
    for stage, column in columns.items():
        value = row.get_value(column, parse_partial_date)
        if value is None:
            continue
        if stage.order > current_stage.order:
            row.omit_value(column, "아직 이르지 않은 단계의 날짜예요.")
        elif value.earliest_date > today:
            row.omit_value(column, "아직 오지 않은 날짜예요.")
        elif any(value.date < earlier.earliest_date for earlier in known_dates.values()):
            row.omit_value(column, "앞 단계의 날짜보다 빨라요.")
        else:
            known_dates[stage] = value
    return known_dates


def build_stage_fields(
    row: Row,
    current_stage: StageName,
    known_dates: Mapping[StageName, PartialDate],
    target_columns: Mapping[StageName, str],
    source_date: date,
) -> StageFields:
    """Complete `known_dates` with upper bounds, and read the targets of the stages ahead."""
    latest_start = max((value.earliest_date for value in known_dates.values()), default=date.min)
    fields = StageFields(
        current_stage=current_stage,
        actual_dates=fill_missing_actual_dates(
            current_stage, known_dates, max(source_date, latest_start)
        ),
        target_dates={},
        target_texts={},
    )
    for stage, column in target_columns.items():
        target = row.get_value(column, parse_target) if stage.order > current_stage.order else None
        if isinstance(target, str):
            fields["target_texts"][stage] = target
        elif target and target.date < latest_start:
            row.omit_value(column, "이미 지난 단계의 날짜보다 빨라요.")
        elif target:
            fields["target_dates"][stage] = target
    return fields


def parse_target(text: str) -> PartialDate | str:
    """Parse a date, or return wording such as "보상 완료 후". A malformed date is an error."""
    try:
        return parse_partial_date(TARGET_SUFFIX_PATTERN.sub("", text))
    except CellError:
        is_wording = re.search("[가-힣]", re.sub("[년월일]", "", text))
        if is_wording and len(text) <= MAX_TARGET_TEXT_LENGTH:
            return text
        raise
