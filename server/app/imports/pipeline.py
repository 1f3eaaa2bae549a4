"""The entry points of importing: a file becomes drafts and a report, in one transaction."""

from collections.abc import Callable, Collection, Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date

from sqlmodel import Session, col, delete

from app.core.bulk import defer_garbage_collection, match_any, split_into_batches
from app.imports.adapter import Adapter, ImportContext
from app.imports.conversion import convert_rows
from app.imports.editions import find_missing_titles
from app.imports.errors import ImportFileError, MissingSourceError
from app.imports.formats.address_points import save_address_points
from app.imports.models import ImportRunRow
from app.imports.queries import count_outcomes, list_run_draft_ids
from app.imports.registry import get_format
from app.imports.results import RowResult, save_results
from app.imports.stored_records import generate_drafts
from app.imports.table.rows import Row
from app.imports.undo import apply_undo_log, delete_record_keys, delete_undo_log
from app.publishing.inputs import SourceInput
from app.publishing.models import Draft, DraftRow
from app.publishing.publish import PublishResult, acquire_publish_lock, publish_drafts

# Receives the results and their total count, and yields the results, like `Progress.track`.
ProgressTracker = Callable[[Iterable[RowResult], int], Iterable[RowResult]]


@dataclass(frozen=True)
class ImportRequest:
    format_name: str
    file_name: str
    content: bytes
    author: str
    source: SourceInput | None = None


@defer_garbage_collection()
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
    run = ImportRunRow(
        format_name=request.format_name,
        file_name=request.file_name,
        author=request.author,
        source=request.source.model_dump(mode="json") if request.source else None,
        outcome_counts={},
        absent_columns=import_format.list_absent_columns(rows[0]) if rows else [],
        missing_titles={},
    )
    session.add(run)
    session.flush()

    results = track_progress(
        process_rows(session, run.id, request, rows, today, publish), len(rows)
    )
    if publish:
        publish_drafts(session, generate_ready_drafts(session, run, results), today)
    else:
        for batch in split_into_batches(results):
            save_results(session, run.id, batch)
        summarize_run(session, run)
    session.commit()
    return run


def publish_import(
    session: Session, run_id: int, today: date, row_numbers: Collection[int] | None = None
) -> PublishResult:
    """Publish the drafts of `row_numbers`, or by default all that are not held for review."""
    acquire_publish_lock(session)
    delete_undo_log(session, run_id)
    drafts = generate_drafts(session, list_run_draft_ids(session, run_id, row_numbers))
    if row_numbers is None:
        drafts = (draft for draft in drafts if draft.review_note is None)
    return publish_drafts(session, drafts, today)


def discard_import(
    session: Session, run_id: int, row_numbers: Collection[int] | None = None
) -> int:
    """Delete the drafts of `row_numbers`, or by default all. Returns their count.

    Discarding all of an import that was never published also reverts its other changes.
    """
    acquire_publish_lock(session)
    draft_ids = list_run_draft_ids(session, run_id, row_numbers)
    statement = delete(DraftRow).where(match_any(DraftRow.id, draft_ids))
    record_ids = session.scalars(statement.returning(col(DraftRow.record_id))).all()
    delete_record_keys(session, run_id, record_ids)
    if row_numbers is None:
        apply_undo_log(session, run_id)
    session.commit()
    return len(record_ids)


def process_rows(
    session: Session,
    run_id: int,
    request: ImportRequest,
    rows: Sequence[Row],
    today: date,
    publish: bool,
) -> Iterable[RowResult]:
    import_format = get_format(request.format_name)
    if not issubclass(import_format, Adapter):
        return save_address_points(session, rows, undo_run_id=None if publish else run_id)
    source = request.source.model_copy(update={"is_dataset": True}) if request.source else None
    context = ImportContext(session, run_id, today, rows, source)
    return convert_rows(import_format(context), request.author)


def generate_ready_drafts(
    session: Session, run: ImportRunRow, results: Iterable[RowResult]
) -> Iterator[Draft]:
    """Save the report and the held drafts, and yield the other drafts without saving them."""
    for batch in split_into_batches(results):
        ready_drafts = []
        for result in batch:
            if result.draft and result.draft.review_note is None:
                ready_drafts.append(result.draft)
                result.draft = None
        save_results(session, run.id, batch)
        yield from ready_drafts
    summarize_run(session, run)
    delete_undo_log(session, run.id)


def summarize_run(session: Session, run: ImportRunRow) -> None:
    run.outcome_counts = count_outcomes(session, run.id)
    run.missing_titles = find_missing_titles(session, get_format(run.format_name), run.id)
