"""The outcome of each row, and how it is saved with its draft."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

from pydantic_core import to_json
from sqlmodel import Session

from app.core.bulk import copy_rows
from app.imports.errors import RowError, RowSkippedError
from app.imports.models import ImportResultRow, Outcome
from app.imports.stored_records import insert_drafts
from app.imports.table.rows import Row
from app.publishing.models import Draft, ImportedDraft


@dataclass(slots=True)
class RowResult:
    row: Row
    outcome: Outcome
    record_id: str | None = None
    title: str | None = None
    column_name: str | None = None
    reason: str | None = None
    draft: Draft | None = None

    @classmethod
    def from_error(cls, row: Row, error: RowError, record_id: str | None = None) -> Self:
        outcome = Outcome.SKIPPED if isinstance(error, RowSkippedError) else Outcome.REJECTED
        return cls(row, outcome, record_id, column_name=error.column, reason=error.reason)


def save_results(session: Session, run_id: int, results: Sequence[RowResult]) -> None:
    drafts = [result.draft for result in results if isinstance(result.draft, ImportedDraft)]
    insert_drafts(session, drafts)
    result_rows = [
        {
            "run_id": run_id,
            "row_number": result.row.number,
            "outcome": str(result.outcome),
            "record_id": result.record_id,
            "title": result.title,
            "column_name": result.column_name,
            "reason": result.reason,
            "warnings": to_json(
                [] if result.outcome is Outcome.SKIPPED else result.row.warnings
            ).decode(),
            "cells": result.row.cells if result.outcome is Outcome.REJECTED else None,
            "draft_id": result.draft.id if result.draft else None,
        }
        for result in results
    ]
    copy_rows(session, ImportResultRow, result_rows)
