"""Writes reviewed drafts to the published tables. Only `publish_drafts` calls this module."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import date
from typing import Any

from sqlmodel import Session, SQLModel, col, delete, select

from app.changes.models import ChangeEventRow
from app.complexes.models import ComplexRow
from app.core.bulk import copy_rows, match_any
from app.core.enums import ChangeKind, RecordKind
from app.lines.models import LineRow
from app.projects.models import ProcedureStepRow, ProjectLocationRow, ProjectRegionRow, ProjectRow
from app.publishing.activity import find_last_news_date, get_latest_source_date
from app.publishing.draft_review import DraftReview
from app.publishing.inputs import ComplexInput
from app.publishing.models import RecordRow, RecordVersionRow
from app.publishing.project_rows import TableRow, build_change_event_row, generate_project_rows
from app.publishing.summaries import build_project_summary

# A table follows the tables that it references.
INSERT_ORDER: tuple[type[SQLModel], ...] = (
    ComplexRow,
    ProjectRow,
    LineRow,
    ProjectLocationRow,
    ProjectRegionRow,
    ProcedureStepRow,
    ChangeEventRow,
    RecordVersionRow,
)


def write_published_rows(session: Session, reviews: Sequence[DraftReview], today: date) -> int:
    """Replace the public rows of changed records. Returns the number of change events."""
    complex_ids = list_record_ids(reviews, RecordKind.COMPLEX)
    project_ids = list_record_ids(reviews, RecordKind.PROJECT, RecordKind.LINE)
    is_reviewed_project = match_any(ProjectRow.id, project_ids)
    activity_dates = dict(
        session.exec(
            select(col(ProjectRow.id), col(ProjectRow.last_activity_at)).where(is_reviewed_project)
        ).all()
    )

    rows_by_class: dict[type[SQLModel], list[dict[str, Any]]] = {
        row_class: [] for row_class in INSERT_ORDER
    }
    for review in reviews:
        for row_class, values in generate_rows(review, activity_dates, today):
            rows_by_class[row_class].append(values)

    # Deleting a project cascades to its line, locations, regions and steps.
    session.exec(delete(ProjectRow).where(is_reviewed_project))
    session.exec(delete(ComplexRow).where(match_any(ComplexRow.id, complex_ids)))
    for row_class, rows in rows_by_class.items():
        copy_rows(session, row_class, rows)
    return len(rows_by_class[ChangeEventRow])


def generate_rows(
    review: DraftReview, activity_dates: Mapping[str, date], today: date
) -> Iterator[TableRow]:
    draft, record = review.draft, review.new_record
    yield (
        RecordVersionRow,
        {
            "record_kind": draft.record_kind,
            "record_id": draft.record_id,
            "version": draft.base_version + 1,
            "payload": review.new_payload_json,
            "author": draft.author,
            "reason": draft.reason,
        },
    )
    if isinstance(record, ComplexInput):
        yield ComplexRow, record.model_dump(exclude={"aliases"})
    elif record is not None:
        changes = review.list_changes()
        # Without dated news, a new dataset edition is activity only if it reports progress.
        has_progress = any(change.kind is not ChangeKind.LOCATION for change in changes)
        last_activity_at = (
            find_last_news_date(record)
            or (None if has_progress else activity_dates.get(record.id))
            or get_latest_source_date(record)
        )
        project = build_project_summary(record, last_activity_at)
        yield from generate_project_rows(record, project)
        for change in changes:
            yield build_change_event_row(project, change, review.get_change_date(today))


def write_record_rows(session: Session, reviews: Sequence[DraftReview]) -> None:
    """Replace the editable form of each record."""
    for kind in RecordKind:
        is_reviewed = match_any(RecordRow.id, list_record_ids(reviews, kind))
        session.exec(delete(RecordRow).where(col(RecordRow.kind) == kind, is_reviewed))
    copy_rows(session, RecordRow, [build_record_values(review) for review in reviews])


def build_record_values(review: DraftReview) -> dict[str, Any]:
    draft = review.draft
    # A withdrawn record keeps its last payload, so that it can be restored.
    payload = review.new_payload_json or (review.published and review.published.payload)
    return {
        "kind": draft.record_kind,
        "id": draft.record_id,
        "version": draft.base_version if review.is_unchanged else draft.base_version + 1,
        "payload": payload,
        "is_withdrawn": review.new_record is None,
        "import_state": review.import_state,
    }


def list_record_ids(reviews: Sequence[DraftReview], *kinds: RecordKind) -> list[str]:
    return [review.draft.record_id for review in reviews if review.draft.record_kind in kinds]
