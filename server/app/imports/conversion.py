"""Runs an adapter over the rows of a file, and gives each row exactly one outcome."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from pydantic import ValidationError

from app.core.bulk import split_into_batches
from app.imports.adapter import Adapter, ImportedRecord
from app.imports.duplicates import DuplicateFinder
from app.imports.errors import RowError, RowRejectedError
from app.imports.field_values import get_field_label
from app.imports.models import ImportStateChangeRow, Outcome
from app.imports.reconciliation import reconcile_record
from app.imports.record_ids import group_rows_by_record_id
from app.imports.results import RowResult
from app.imports.stored_records import delete_drafts, load_pending_drafts, save_import_states
from app.imports.table.rows import Row, build_schema_rejection
from app.publishing.inputs import ComplexInput, ProjectInput
from app.publishing.records import (
    CONFLICTING_ID_MESSAGE,
    find_conflicting_ids,
    load_published_records,
)


def convert_rows(adapter: Adapter, author: str) -> Iterator[RowResult]:
    rows = adapter.context.rows
    rows_by_id = group_rows_by_record_id(adapter, rows)
    yield from (RowResult.from_error(row, row.error) for row in rows if row.error)
    duplicate_finder = DuplicateFinder(adapter.context.session, rows_by_id)
    for batch in split_into_batches(rows_by_id.items()):
        yield from convert_batch(adapter, dict(batch), duplicate_finder, author)


def convert_batch(
    adapter: Adapter,
    rows_by_id: dict[str, list[Row]],
    duplicate_finder: DuplicateFinder,
    author: str,
) -> Iterator[RowResult]:
    session = adapter.context.session
    published_records = load_published_records(session, adapter.record_kind, rows_by_id)
    pending_drafts = load_pending_drafts(session, adapter.namespace, rows_by_id)
    conflicting_ids = find_conflicting_ids(session, adapter.record_kind, rows_by_id)
    obsolete_drafts = []
    state_changes = []

    for record_id, rows in rows_by_id.items():
        first_row, pending = rows[0], pending_drafts.get(record_id)
        try:
            if record_id in conflicting_ids:
                raise RowRejectedError(None, CONFLICTING_ID_MESSAGE.format(record_id))
            imported = build_record(adapter, record_id, rows)
            published = published_records.get(record_id)
            if adapter.id_prefix and not published:
                imported = hold_possible_duplicate(imported, duplicate_finder)
            decision = reconcile_record(adapter, first_row, imported, published, pending, author)
        except RowError as error:
            yield from (RowResult.from_error(row, row.error or error, record_id) for row in rows)
            continue

        if pending and decision.draft is not pending and not decision.is_outdated:
            obsolete_drafts.append(pending)
        if published and decision.import_state:
            state_changes.append(
                ImportStateChangeRow(
                    run_id=adapter.context.run_id,
                    record_id=record_id,
                    record_kind=adapter.record_kind,
                    old_state=published.import_state,
                    new_state=decision.import_state,
                )
            )
        record = imported.record
        title = record.name if isinstance(record, ComplexInput) else record.title
        yield RowResult(
            first_row,
            decision.outcome,
            record_id,
            title,
            reason=decision.reason,
            draft=decision.draft,
        )
        for row in rows[1:]:
            if row.error:
                yield RowResult.from_error(row, row.error, record_id)
            else:
                reason = f"{first_row.number}행과 같은 항목이에요."
                yield RowResult(row, Outcome.MERGED, record_id, title, reason=reason)

    delete_drafts(session, obsolete_drafts)
    save_import_states(session, state_changes)


def build_record(adapter: Adapter, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
    """Call the adapter. A value that its input schema refuses rejects the rows."""
    try:
        return adapter.build_record(record_id, rows)
    except ValidationError as error:
        raise build_schema_rejection(error, get_field_label) from error


def hold_possible_duplicate(imported: ImportedRecord, finder: DuplicateFinder) -> ImportedRecord:
    record = imported.record
    note = finder.find_review_note(record) if isinstance(record, ProjectInput) else None
    return replace(
        imported, review_note=" ".join(filter(None, [note, imported.review_note])) or None
    )
