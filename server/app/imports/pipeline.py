"""The entry points of importing: a file becomes drafts and a report, in one transaction."""

import json
from collections import Counter
from collections.abc import Callable, Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import date

from sqlmodel import Session

from app.core.bulk import copy_rows
from app.imports.adapter import Adapter, ImportContext
from app.imports.conversion import convert_rows
from app.imports.errors import ImportFileError, MissingSourceError
from app.imports.field_values import get_payload_title
from app.imports.formats.address_points import save_address_points
from app.imports.models import ImportResultRow, ImportRunRow, Outcome
from app.imports.queries import list_recent_record_ids, list_run_drafts
from app.imports.registry import get_format
from app.imports.results import RowResult
from app.imports.stored_records import delete_drafts, load_evidence
from app.imports.table.rows import Row
from app.publishing.inputs import SourceInput
from app.publishing.publish import PublishResult, acquire_publish_lock, publish_drafts
from app.publishing.records import load_published_records

# Receives the results and their total count, and yields the results, like `Progress.track`.
ProgressTracker = Callable[[Iterable[RowResult], int], Iterable[RowResult]]


@dataclass(frozen=True)
class ImportRequest:
    format_name: str
    file_name: str
    content: bytes
    author: str
    source: SourceInput | None = None


def import_file(
    session: Session,
    request: ImportRequest,
    today: date,
    *,
    publish: bool = False,
    track_progress: ProgressTracker = lambda results, _: results,
) -> ImportRunRow:
    """Save the drafts and the report of a file, and commit. Raises ImportFileError.

    `publish` also publishes the drafts, except those that are held for review.
    """
    import_format = get_format(request.format_name)
    if import_format.requires_source and request.source is None:
        raise MissingSourceError
    if request.source and request.source.published_at > today:
        raise ImportFileError(f"출처 일자가 아직 오지 않은 날짜예요: {request.source.published_at}")
    rows = import_format.read_rows(request.content)

    # Two concurrent imports of one file would each create a draft of every record.
    acquire_publish_lock(session)
    results = list(track_progress(process_rows(session, request, rows, today), len(rows)))
    run = ImportRunRow(
        format_name=request.format_name,
        file_name=request.file_name,
        author=request.author,
        source=request.source.model_dump(mode="json") if request.source else None,
        outcome_counts=dict.fromkeys(Outcome, 0) | Counter(result.outcome for result in results),
        absent_columns=import_format.list_absent_columns(rows[0]) if rows else [],
        missing_titles=find_missing_titles(session, request.format_name, results),
    )

    drafts = [result.draft for result in results if result.draft]
    session.add(run)
    session.add_all(draft for draft in drafts if draft.review_note or not publish)
    session.flush()
    save_results(session, run.id, results)
    if publish:
        publish_drafts(session, [draft for draft in drafts if not draft.review_note], today)
    session.commit()
    return run


def publish_import(
    session: Session, run_id: int, today: date, row_numbers: Collection[int] | None = None
) -> PublishResult:
    """Publish the drafts of `row_numbers`, or by default all that are not held for review."""
    drafts = list_run_drafts(session, run_id, row_numbers)
    if row_numbers is None:
        drafts = [draft for draft in drafts if not draft.review_note]
    return publish_drafts(session, drafts, today)


def discard_import(
    session: Session, run_id: int, row_numbers: Collection[int] | None = None
) -> int:
    """Delete the drafts of `row_numbers`, or by default all. Returns their count."""
    drafts = list_run_drafts(session, run_id, row_numbers)
    delete_drafts(session, drafts)
    session.commit()
    return len(drafts)


def process_rows(
    session: Session, request: ImportRequest, rows: Sequence[Row], today: date
) -> Iterable[RowResult]:
    import_format = get_format(request.format_name)
    if not issubclass(import_format, Adapter):
        return save_address_points(session, rows)
    source = request.source.model_copy(update={"is_dataset": True}) if request.source else None
    evidence_by_id = (
        load_evidence(session, import_format.id_prefix) if import_format.id_prefix else {}
    )
    context = ImportContext(session, today, rows, source, evidence_by_id)
    return convert_rows(import_format(context), request.author)


def find_missing_titles(
    session: Session, format_name: str, results: Sequence[RowResult]
) -> dict[str, str]:
    """Return the published records that an earlier edition lists and this file does not."""
    import_format = get_format(format_name)
    if not issubclass(import_format, Adapter) or not import_format.has_editions:
        return {}
    listed_ids = {result.record_id for result in results}
    missing_ids = set()
    for earlier_ids in list_recent_record_ids(session, format_name):
        # Unrelated files share the product's own formats, so an edition must list half again.
        if import_format.requires_source or 2 * len(earlier_ids & listed_ids) >= len(earlier_ids):
            missing_ids |= earlier_ids - listed_ids
    records = load_published_records(session, import_format.record_kind, missing_ids)
    return {
        record_id: get_payload_title(record.payload)
        for record_id, record in records.items()
        if not record.is_withdrawn
    }


def save_results(session: Session, run_id: int, results: Sequence[RowResult]) -> None:
    result_rows = [
        {
            "run_id": run_id,
            "row_number": result.row.number,
            "outcome": result.outcome.value,
            "record_id": result.record_id,
            "title": result.title,
            "column_name": result.column_name,
            "reason": result.reason,
            "warnings": json.dumps(
                [] if result.outcome is Outcome.SKIPPED else result.row.warnings
            ),
            "cells": result.row.cells if result.outcome is Outcome.REJECTED else None,
            "draft_id": result.draft.id if result.draft else None,
        }
        for result in results
    ]
    copy_rows(session, ImportResultRow, result_rows)
