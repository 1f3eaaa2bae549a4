"""What the renewal formats share: a zone's procedure, and the stages that follow from it."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date

from app.core.enums import DatePrecision, StageName, Subtype
from app.core.partial_date import PartialDate
from app.imports.adapter import ImportContext
from app.imports.errors import CellError
from app.imports.table.dates import parse_partial_date
from app.imports.table.rows import Row
from app.imports.table.texts import create_choice_parser
from app.publishing.inputs import ProcedureStepInput
from app.publishing.procedure_templates import PROCEDURE_TEMPLATES, build_procedure_steps

DIAGNOSIS = "재건축진단"
DESIGNATION = "정비구역 지정"
COMMITTEE = "추진위원회 승인"
ASSOCIATION = "조합설립인가"
DESIGN_REVIEW = "건축심의"
IMPLEMENTATION = "사업시행계획인가"
DISPOSAL = "관리처분계획인가"
RELOCATION = "이주·철거"
CONSTRUCTION = "착공"
COMPLETION = "준공인가"

FORMER_DIAGNOSIS = "안전진단"
DIAGNOSIS_RENAMED_AT = date(2025, 6, 4)
# A zone run by its owners, a trust or a public developer has no association, and detached houses
# need no diagnosis. So such a step counts as done only if the file dates it.
OPTIONAL_STEPS = (DIAGNOSIS, COMMITTEE, ASSOCIATION)
STAGE_BY_FIRST_STEP = {
    IMPLEMENTATION: StageName.CONFIRMED,
    CONSTRUCTION: StageName.CONSTRUCTION,
    COMPLETION: StageName.COMPLETED,
}
# The law allows no other order for these steps. A later date is an amendment or a placeholder.
SUCCESSORS_BY_STEP = {
    DIAGNOSIS: (IMPLEMENTATION, DISPOSAL, CONSTRUCTION),
    DESIGNATION: (IMPLEMENTATION, DISPOSAL, CONSTRUCTION),
    COMMITTEE: (ASSOCIATION, IMPLEMENTATION, DISPOSAL, CONSTRUCTION),
}
# 주거환경개선 has several statutory procedures, most of them without these steps.
IMPROVEMENT_OPTIONAL_STEPS = (COMMITTEE, ASSOCIATION, DESIGN_REVIEW, DISPOSAL, RELOCATION)

parse_step = create_choice_parser(
    {
        DESIGNATION: "구역지정",
        COMMITTEE: "추진위",
        ASSOCIATION: "조합설립",
        DESIGN_REVIEW: "건축심의",
        IMPLEMENTATION: "사업시행",
        DISPOSAL: "관리처분",
        RELOCATION: "이주",
        CONSTRUCTION: "착공",
        COMPLETION: "준공",
    },
    {
        "정비구역": DESIGNATION,
        "추진위원회": COMMITTEE,
        "사업시행인가": IMPLEMENTATION,
        "관리처분인가": DISPOSAL,
        "이전고시": COMPLETION,
        "청산": COMPLETION,
        **{name: name for name in PROCEDURE_TEMPLATES[Subtype.REDEVELOPMENT]},
    },
)


@dataclass(frozen=True)
class ZoneKind:
    subtype: Subtype
    label: str


REDEVELOPMENT = ZoneKind(Subtype.REDEVELOPMENT, "재개발")
RECONSTRUCTION = ZoneKind(Subtype.RECONSTRUCTION, "재건축")
IMPROVEMENT = ZoneKind(Subtype.REDEVELOPMENT, "주거환경개선")
KIND_BY_KEYWORD = {
    "재건축": RECONSTRUCTION,
    "주거환경": IMPROVEMENT,
    "재개발": REDEVELOPMENT,
    "도시정비형": REDEVELOPMENT,
    "도시환경": REDEVELOPMENT,
}


def parse_zone_kind(text: str) -> ZoneKind:
    for keyword, kind in KIND_BY_KEYWORD.items():
        if keyword in text.replace(" ", ""):
            return kind
    raise CellError("재개발, 재건축, 주거환경개선 중 하나여야 해요.")


def read_past_date(row: Row, column: str, source_date: date) -> date | None:
    value = row.get_value(column, parse_partial_date)
    if value and value.earliest_date > source_date:
        row.omit_value(column, "출처 일자보다 늦은 날짜예요.")
    elif value and value.precision is not DatePrecision.DAY:
        row.add_warning(column, "며칠인지 없어서 절차나 소식의 날짜로는 쓰지 않았어요.")
    elif value:
        return value.date
    return None


def read_past_dates(row: Row, columns: Iterable[str], source_date: date) -> list[date]:
    return [value for column in columns if (value := read_past_date(row, column, source_date))]


def read_latest_date(row: Row, columns: Iterable[str], source_date: date) -> date | None:
    return max(read_past_dates(row, columns, source_date), default=None)


def read_procedure(
    context: ImportContext,
    record_id: str,
    row: Row,
    kind: ZoneKind,
    current_step: str | None,
    step_columns: Mapping[str, str],
) -> list[ProcedureStepInput]:
    """Return the steps of a zone. `step_columns` maps a step to the column of its first date."""
    template = PROCEDURE_TEMPLATES[kind.subtype]
    columns = {name: column for name, column in step_columns.items() if name in template}
    dates = read_step_dates(context, record_id, row, columns)

    names = list_step_names(kind, current_step, dates)
    if current_step == COMMITTEE and row.cells.get(columns[DESIGNATION]) == "":
        # A committee can be approved first, so a designation without a date is still ahead.
        names.remove(DESIGNATION)
        names.insert(names.index(COMMITTEE) + 1, DESIGNATION)
    # The stated stage overrides the date of a step that would begin a later stage.
    usable_dates = {
        name: value
        for name, value in dates.items()
        if get_stage(name).order <= get_stage(current_step).order
        and not is_after_successor(name, dates)
    }
    steps = build_procedure_steps(names, usable_dates, current_step)

    for step in steps:
        if step.name in dates and step.started_at is None:
            row.omit_value(columns[step.name], "다른 절차나 현재 단계와 순서가 맞지 않아요.")
        if step.name == DIAGNOSIS and step.started_at and step.started_at < DIAGNOSIS_RENAMED_AT:
            step.name = FORMER_DIAGNOSIS
    return steps


def is_after_successor(name: str, dates: Mapping[str, date]) -> bool:
    successors = SUCCESSORS_BY_STEP.get(name, ())
    return any(dates[name] > dates[successor] for successor in successors if successor in dates)


def list_step_names(
    kind: ZoneKind, current_step: str | None, dates: Mapping[str, date]
) -> list[str]:
    """Return the template of `kind` without the optional steps that the zone has not passed."""
    template = PROCEDURE_TEMPLATES[kind.subtype]
    optional_steps = set(IMPROVEMENT_OPTIONAL_STEPS if kind is IMPROVEMENT else ())
    if current_step:
        optional_steps |= set(OPTIONAL_STEPS).intersection(template[: template.index(current_step)])
    if COMMITTEE in dates:
        # A committee exists only to found the association.
        optional_steps.discard(ASSOCIATION)
    return [
        name
        for name in template
        if name in dates or name == current_step or name not in optional_steps
    ]


def read_step_dates(
    context: ImportContext, record_id: str, row: Row, step_columns: Mapping[str, str]
) -> dict[str, date]:
    """A step whose column is absent or whose cell is unreadable keeps its published date."""
    source_date = context.require_source().published_at
    dates = {
        name: read_past_date(row, column, source_date) for name, column in step_columns.items()
    }
    unread_names = {
        name
        for name, column in step_columns.items()
        if not row.is_readable(column, parse_partial_date)
    }
    if unread_names and (published := context.get_published_project(record_id)):
        for step in published.procedure_steps:
            name = DIAGNOSIS if step.name == FORMER_DIAGNOSIS else step.name
            if name in unread_names:
                dates[name] = step.started_at
    return {name: value for name, value in dates.items() if value}


def get_stage(step_name: str | None) -> StageName:
    """Return the stage of a zone whose current step is `step_name`."""
    template = PROCEDURE_TEMPLATES[Subtype.RECONSTRUCTION]
    reached_names = template[: template.index(step_name) + 1] if step_name else ()
    stages = [STAGE_BY_FIRST_STEP[name] for name in reached_names if name in STAGE_BY_FIRST_STEP]
    return stages[-1] if stages else StageName.PLANNED


def read_stage_periods(
    row: Row, step_columns: Mapping[str, str], source_date: date
) -> dict[StageName, PartialDate]:
    """Return the stage dates that lack a day. A stage can have such a date, but a step cannot."""
    periods = {}
    for name, stage in STAGE_BY_FIRST_STEP.items():
        value = (
            row.get_value(step_columns[name], parse_partial_date) if name in step_columns else None
        )
        if (
            value
            and value.precision is not DatePrecision.DAY
            and value.earliest_date <= source_date
        ):
            periods[stage] = value
    return periods


def get_stage_dates(
    steps: Sequence[ProcedureStepInput],
    periods: Mapping[StageName, PartialDate],
    proposed_at: date | None = None,
) -> dict[StageName, PartialDate]:
    """Return the dates on which stages began. `proposed_at` is that of the first plan."""
    step_dates = {step.name: step.started_at for step in steps if step.started_at}
    candidates = dict(periods) | {
        stage: PartialDate(date=step_dates[name])
        for name, stage in STAGE_BY_FIRST_STEP.items()
        if name in step_dates
    }
    if first_date := min(filter(None, [proposed_at, *step_dates.values()]), default=None):
        # Without a designation date, planning began at some time before the first dated step.
        is_known = proposed_at is not None or DESIGNATION in step_dates
        precision = DatePrecision.DAY if is_known else DatePrecision.UPPER_BOUND
        candidates[StageName.PLANNED] = PartialDate(date=first_date, precision=precision)
    # As with steps, a stage that is dated after a later one loses its date.
    return {
        stage: value
        for stage, value in candidates.items()
        if all(
            value.earliest_date <= candidates[later].date
            for later in candidates
            if later.order > stage.order
        )
    }
