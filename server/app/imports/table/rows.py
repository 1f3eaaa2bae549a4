"""One data row of a table, with typed access to its cells."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import TypeVar

from app.imports.errors import CellError, RowError, RowRejectedError, RowSkippedError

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
        raise self.build_rejection(column, "값이 비어 있습니다.")

    def get_value(self, column: str, parse: Callable[[str], Value]) -> Value | None:
        """Parse an optional cell. An unreadable one is None and adds a warning."""
        text = self.get_text(column)
        try:
            return parse(text) if text else None
        except CellError as error:
            self.add_warning(column, f"{error} 이 값은 빼고 가져왔습니다.")
            return None

    def require_value(self, column: str, parse: Callable[[str], Value]) -> Value:
        """Parse a required cell. An empty or unreadable one rejects the row."""
        try:
            return parse(self.require_text(column))
        except CellError as error:
            raise self.build_rejection(column, str(error)) from error

    def add_warning(self, column: str, message: str) -> None:
        warning = self.format_message(column, message)
        if warning not in self.warnings:
            self.warnings.append(warning)

    def build_rejection(self, column: str, message: str) -> RowRejectedError:
        return RowRejectedError(column, self.format_message(column, message))

    def build_skip(self, column: str, message: str) -> RowSkippedError:
        return RowSkippedError(column, self.format_message(column, message))

    def format_message(self, column: str, message: str) -> str:
        """Prefix `message` with the name and the value of `column`."""
        text = self.get_text(column)
        if len(text) > MAX_QUOTED_LENGTH:
            text = f"{text[:MAX_QUOTED_LENGTH]}…"
        return f"{column} ‘{text}’: {message}" if text else f"{column}: {message}"
