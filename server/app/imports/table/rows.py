"""One data row of a table, with typed access to its cells."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import TypeVar

from pydantic import ValidationError

from app.imports.errors import CellError, RowError, RowRejectedError, RowSkippedError
from app.publishing.problems import build_schema_problem

Value = TypeVar("Value")

MAX_QUOTED_LENGTH = 60


@dataclass(slots=True, eq=False)
class Row:
    # The 1-based row number that a spreadsheet shows.
    number: int
    # Normalized text by `Column.name`. A column that the file lacks has no entry.
    cells: dict[str, str]
    warnings: list[str] = field(default_factory=list)
    # Set once the row is known to yield no record.
    error: RowError | None = None

    def get_text(self, column: str) -> str:
        return self.cells.get(column, "")

    def require_text(self, column: str) -> str:
        if text := self.get_text(column):
            return text
        raise self.build_rejection(column, "값이 비어 있어요.")

    def get_value(self, column: str, parse: Callable[[str], Value]) -> Value | None:
        """Parse an optional cell. An unreadable one is None and adds a warning."""
        text = self.get_text(column)
        try:
            return parse(text) if text else None
        except CellError as error:
            self.omit_value(column, str(error))
            return None

    def require_value(self, column: str, parse: Callable[[str], Value]) -> Value:
        """Parse a required cell. An empty or unreadable one rejects the row."""
        try:
            return parse(self.require_text(column))
        except CellError as error:
            raise self.build_rejection(column, str(error)) from error

    def validate_value(self, column: str, parse: Callable[[str], object]) -> None:
        """Reject the row if the cell is unreadable. It may be empty."""
        if self.get_text(column):
            self.require_value(column, parse)

    def is_readable(self, column: str, parse: Callable[[str], object]) -> bool:
        """Return whether the file has `column`, and its cell is empty or valid."""
        return self.cells.get(column) == "" or self.get_value(column, parse) is not None

    def omit_value(self, column: str, reason: str) -> None:
        """Warn that the row is imported without the value of `column`."""
        self.add_warning(column, f"{reason} 이 값은 빼고 가져왔어요.")

    def add_warning(self, column: str, message: str) -> None:
        warning = format_message(column, self.get_text(column), message)
        if warning not in self.warnings:
            self.warnings.append(warning)

    def build_rejection(self, column: str, message: str) -> RowRejectedError:
        return RowRejectedError(column, format_message(column, self.get_text(column), message))

    def build_skip(self, column: str, message: str) -> RowSkippedError:
        return RowSkippedError(column, format_message(column, self.get_text(column), message))


def format_message(column: str, text: str, message: str) -> str:
    """Prefix `message` with the name of a column and the text of its cell."""
    if len(text) > MAX_QUOTED_LENGTH:
        text = f"{text[:MAX_QUOTED_LENGTH]}…"
    return f"{column} ‘{text}’: {message}" if text else f"{column}: {message}"


def build_schema_rejection(
    error: ValidationError, get_column: Callable[[str], str] = str
) -> RowRejectedError:
    """Describe the first problem of `error`. `get_column` names the dotted path of its field."""
    details = error.errors()[0]
    path, message = build_schema_problem(details)
    column, value = get_column(path), details["input"]
    # PostgreSQL cannot store a NUL character in the reason.
    text = str(value).replace("\x00", "") if isinstance(value, str | int | float) else ""
    return RowRejectedError(column, format_message(column, text, message))
