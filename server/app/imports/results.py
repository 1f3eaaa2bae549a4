"""The outcome of a row while an import runs."""

from dataclasses import dataclass
from typing import Self

from app.imports.errors import RowError, RowSkippedError
from app.imports.models import Outcome
from app.imports.table.rows import Row
from app.publishing.models import DraftRow


@dataclass(frozen=True, slots=True)
class RowResult:
    row: Row
    outcome: Outcome
    record_id: str | None = None
    title: str | None = None
    column_name: str | None = None
    reason: str | None = None
    draft: DraftRow | None = None

    @classmethod
    def from_error(cls, row: Row, error: RowError, record_id: str | None = None) -> Self:
        outcome = Outcome.SKIPPED if isinstance(error, RowSkippedError) else Outcome.REJECTED
        return cls(row, outcome, record_id, column_name=error.column, reason=error.reason)
