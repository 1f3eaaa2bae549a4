"""The only entry point that writes published records."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

from sqlmodel import Session, delete, func, select

from app.changes.models import REVISION_CHANNEL, DatasetRevisionRow
from app.core.bulk import defer_garbage_collection, match_any, split_into_batches
from app.publishing.draft_review import review_drafts
from app.publishing.models import Draft, DraftRow
from app.publishing.problems import RecordProblem
from app.publishing.region_counts import rebuild_region_counts
from app.publishing.table_writer import write_published_rows, write_record_rows
from app.search.indexing import update_search_entries

PUBLISH_LOCK_NAME = "publish_drafts"


@dataclass(frozen=True)
class PublishResult:
    # None when no record changed.
    revision: int | None
    record_count: int
    change_event_count: int


class PublishError(Exception):
    """Nothing was published. `problems` maps a record ID to the reasons why it was refused."""

    def __init__(self, problems: dict[str, list[RecordProblem]]) -> None:
        record_id, (problem, *_) = next(iter(problems.items()))
        super().__init__(
            f"{len(problems)} draft(s) refused; first is record_id {record_id!r}, "
            f"field {problem.field!r}: {problem.message}"
        )
        self.problems = problems


def publish_drafts(session: Session, drafts: Iterable[Draft], today: date) -> PublishResult:
    """Publish all of `drafts` and commit `session`, or roll it back and raise PublishError.

    A draft can be unsaved. A saved draft is deleted once it is published.
    """
    try:
        result = write_drafts(session, drafts, today)
        session.commit()
    except BaseException:
        session.rollback()
        raise
    return result


@defer_garbage_collection()
def write_drafts(session: Session, drafts: Iterable[Draft], today: date) -> PublishResult:
    acquire_publish_lock(session)
    problems: dict[str, list[RecordProblem]] = {}
    draft_counts: Counter[str] = Counter()
    saved_ids: list[int] = []
    record_count = change_event_count = 0
    for batch in split_into_batches(drafts):
        draft_counts.update(draft.record_id for draft in batch)
        saved_ids += [draft.id for draft in batch if draft.id is not None]
        reviews = review_drafts(session, batch, today)
        problems |= find_duplicate_drafts(batch, draft_counts)
        problems |= {
            review.draft.record_id: review.problems for review in reviews if review.problems
        }
        if problems:
            continue  # The remaining batches are only reviewed, to report every problem.
        changed = [review for review in reviews if not review.is_unchanged]
        reimported = [review for review in reviews if review.changes_only_import_state]
        write_record_rows(session, changed + reimported)
        change_event_count += write_published_rows(session, changed, today)
        update_search_entries(
            session, [review.new_record for review in changed if review.new_record]
        )
        record_count += len(changed)
    if problems:
        raise PublishError(problems)

    session.exec(delete(DraftRow).where(match_any(DraftRow.id, saved_ids)))
    if record_count == 0:
        return PublishResult(None, 0, 0)
    rebuild_region_counts(session)
    return PublishResult(announce_revision(session, record_count), record_count, change_event_count)


def acquire_publish_lock(session: Session) -> None:
    """Wait for any other publish. PostgreSQL releases the lock when the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(PUBLISH_LOCK_NAME))))


def find_duplicate_drafts(
    drafts: Iterable[Draft], draft_counts: Counter[str]
) -> dict[str, list[RecordProblem]]:
    return {
        record_id: [RecordProblem("id", f"같은 코드의 초안이 {draft_count}개예요: {record_id}")]
        for record_id in (draft.record_id for draft in drafts)
        if (draft_count := draft_counts[record_id]) > 1
    }


def announce_revision(session: Session, record_count: int) -> int:
    """Increment the dataset revision. PostgreSQL delivers the notification on commit."""
    number = (session.exec(select(func.max(DatasetRevisionRow.number))).one() or 0) + 1
    session.add(DatasetRevisionRow(number=number, record_count=record_count))
    session.exec(select(func.pg_notify(REVISION_CHANNEL, str(number))))
    return number
