"""The import history, joined with the drafts that still wait for an editor."""

from collections.abc import Iterable
from enum import StrEnum, auto

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select, true
from sqlmodel.sql.expression import Select

from app.core.bulk import match_any
from app.core.enums import RecordKind
from app.imports.models import ImportResultRow, ImportRunRow, Outcome
from app.publishing.models import DraftRow, RecordRow


class RowView(StrEnum):
    """The tabs of an import's review page, besides one per outcome."""

    ALL = auto()
    PENDING = auto()
    HELD = auto()
    WARNED = auto()


VIEW_FILTERS: dict[str, ColumnElement[bool]] = {
    RowView.ALL: true(),
    RowView.PENDING: col(ImportResultRow.draft_id).is_not(None),
    RowView.HELD: col(DraftRow.review_note).is_not(None),
    RowView.WARNED: func.jsonb_array_length(ImportResultRow.warnings) > 0,
    **{outcome: col(ImportResultRow.outcome) == outcome for outcome in Outcome},
}


def select_runs() -> Select[ImportRunRow, int]:
    """Select each import with the number of its unpublished drafts."""
    draft_count = (
        select(func.count())
        .where(ImportResultRow.run_id == ImportRunRow.id, VIEW_FILTERS[RowView.PENDING])
        .scalar_subquery()
    )
    return select(ImportRunRow, draft_count).order_by(col(ImportRunRow.id).desc())


def select_results(run: ImportRunRow, view: str) -> Select[ImportResultRow, str | None, RecordKind]:
    """Select each row with its draft's review note, and its record's kind if it is published."""
    # The condition on `kind` lets PostgreSQL use the primary key, whose first column it is.
    published_kind = (
        select(col(RecordRow.kind))
        .where(col(RecordRow.kind).in_(RecordKind), RecordRow.id == ImportResultRow.record_id)
        .limit(1)
        .scalar_subquery()
    )
    return (
        select(ImportResultRow, col(DraftRow.review_note), published_kind)
        .outerjoin(DraftRow)
        .where(ImportResultRow.run_id == run.id, VIEW_FILTERS[view])
        .order_by(col(ImportResultRow.row_number))
    )


def select_refused_results(
    run: ImportRunRow, record_ids: Iterable[str]
) -> Select[ImportResultRow, str | None, RecordKind]:
    is_refused = match_any(ImportResultRow.record_id, record_ids)
    return select_results(run, RowView.PENDING).where(is_refused)


def find_run_id(session: Session, draft: DraftRow) -> int | None:
    """Return the ID of the latest import that lists `draft`."""
    statement = select(func.max(col(ImportResultRow.run_id)))
    return session.exec(statement.where(ImportResultRow.draft_id == draft.id)).one()


def count_rows_by_view(session: Session, run: ImportRunRow) -> dict[str, int]:
    statement = (
        select(func.count())
        .outerjoin_from(ImportResultRow, DraftRow)
        .where(ImportResultRow.run_id == run.id)
    )
    return run.outcome_counts | {
        view.value: session.exec(statement.where(VIEW_FILTERS[view])).one() for view in RowView
    }
