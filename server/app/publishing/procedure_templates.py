"""The statutory steps of each housing subtype. A template only pre-fills a project's steps."""

from collections.abc import Mapping, Sequence
from datetime import date

from app.core.enums import Subtype
from app.publishing.inputs import ProcedureStepInput

REDEVELOPMENT_STEP_NAMES = (
    "정비구역 지정",
    "추진위원회 승인",
    "조합설립인가",
    "건축심의",
    "사업시행계획인가",
    "관리처분계획인가",
    "이주·철거",
    "착공",
    "준공인가",
)

PROCEDURE_TEMPLATES: dict[Subtype, tuple[str, ...]] = {
    Subtype.REDEVELOPMENT: REDEVELOPMENT_STEP_NAMES,
    Subtype.RECONSTRUCTION: ("재건축진단", *REDEVELOPMENT_STEP_NAMES),
    Subtype.SMALL_BLOCK: (
        "조합설립인가",
        "건축심의",
        "사업시행계획인가",
        "이주·철거",
        "착공",
        "준공인가",
    ),
    Subtype.REMODELING: (
        "조합설립인가",
        "안전진단",
        "건축심의",
        "리모델링 허가",
        "이주",
        "착공",
        "사용검사",
    ),
}


def build_procedure_steps(
    step_names: Sequence[str], start_dates: Mapping[str, date], current_name: str | None
) -> list[ProcedureStepInput]:
    """Return the steps of a template in the order in which they happened.

    `current_name` is the step that the source states, or None before the first step. The steps
    before it are sorted by date. A date that contradicts `current_name` is dropped.
    """
    if current_name is None:
        return [ProcedureStepInput(name=name) for name in step_names]

    current_date = start_dates.get(current_name)
    preceding_names = step_names[: step_names.index(current_name)]
    past_dates = {
        name: start_date
        for name, start_date in start_dates.items()
        if name != current_name
        and (start_date <= current_date if current_date else name in preceding_names)
    }
    past_names = [name for name in step_names if name in preceding_names or name in past_dates]
    future_names = [name for name in step_names if name not in past_names and name != current_name]
    return [
        *(
            ProcedureStepInput(name=name, started_at=past_dates.get(name))
            for name in sort_step_names(past_names, past_dates)
        ),
        ProcedureStepInput(name=current_name, started_at=current_date, is_current=True),
        *(ProcedureStepInput(name=name) for name in future_names),
    ]


def sort_step_names(step_names: Sequence[str], start_dates: Mapping[str, date]) -> list[str]:
    """Sort the dated steps by date. A step without a date keeps its index."""
    dated_names = [name for name in step_names if name in start_dates]
    sorted_names = iter(sorted(dated_names, key=lambda name: start_dates[name]))
    return [next(sorted_names) if name in start_dates else name for name in step_names]
