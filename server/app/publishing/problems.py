"""Why a record cannot be published, in the words that editors read."""

from typing import NamedTuple

from pydantic import ValidationError
from pydantic_core import ErrorDetails

REQUIRED_MESSAGE = "꼭 필요한 항목이에요."
# By Pydantic error type. A placeholder names an entry of the error's context.
SCHEMA_MESSAGES = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": REQUIRED_MESSAGE,
    "extra_forbidden": "이 형식에 없는 항목이에요.",
    "enum": "{expected} 중 하나여야 해요.",
    "date_from_datetime_parsing": "날짜를 2026-03-05처럼 적어 주세요.",
    "greater_than_equal": "{ge} 이상이어야 해요.",
    "less_than_equal": "{le} 이하여야 해요.",
    "string_too_long": "{max_length}자까지 쓸 수 있어요.",
    "too_short": "{min_length}개 이상 필요해요.",
    "too_long": "{max_length}개까지 넣을 수 있어요.",
}


class RecordProblem(NamedTuple):
    """`field` is a dotted path into the payload, or the name of a draft field."""

    field: str
    message: str


class RuleError(ValueError):
    """A rule across the fields of a schema is broken. `problem` names the field to correct."""

    def __init__(self, detail: str, problem: RecordProblem) -> None:
        super().__init__(detail)
        self.problem = problem


def list_schema_problems(error: ValidationError) -> list[RecordProblem]:
    return [build_schema_problem(details) for details in error.errors()]


def build_schema_problem(details: ErrorDetails) -> RecordProblem:
    path = [str(part) for part in details["loc"]]
    context = details.get("ctx", {})
    if isinstance(cause := context.get("error"), RuleError):
        return RecordProblem(".".join([*path, cause.problem.field]), cause.problem.message)
    error_type = "missing" if details["input"] is None else details["type"]
    message = SCHEMA_MESSAGES.get(error_type, "쓸 수 없는 값이에요.")
    return RecordProblem(".".join(path), message.format_map(context))
