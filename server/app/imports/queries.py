"""Reads the history of imports."""

from collections.abc import Collection, Sequence

from sqlmodel import Session, col, func, or_, select

from app.core.bulk import match_any
from app.imports.models import ImportResultRow, ImportRunRow, Outcome
from app.publishing.models import DraftRow

COMPARED_RUN_COUNT = 10


def list_results(
    session: Session,
    run_id: int,
    *,
    outcomes: Collection[Outcome] = tuple(Outcome),
) -> Sequence[ImportResultRow]:
    statement = (
        select(ImportResultRow)
        .where(ImportResultRow.run_id == run_id, col(ImportResultRow.outcome).in_(outcomes))
        .order_by(col(ImportResultRow.row_number))
    )
    return session.exec(statement).all()


def list_problem_results(session: Session, run_id: int) -> Sequence[ImportResultRow]:
    """Return the rejected rows, then the other rows that have a warning."""
    is_rejected = col(ImportResultRow.outcome) == Outcome.REJECTED
    has_warnings = func.jsonb_array_length(ImportResultRow.warnings) > 0
    statement = (
        select(ImportResultRow)
        .where(ImportResultRow.run_id == run_id, or_(is_rejected, has_warnings))
        .order_by(is_rejected.desc(), col(ImportResultRow.row_number))
    )
    return session.exec(statement).all()


def list_run_draft_ids(
    session: Session, run_id: int, row_numbers: Collection[int] | None
) -> list[int]:
    """Return the IDs of the unpublished drafts of an import, or only those of `row_numbers`.

    As a subquery, this becomes a quadratic nested loop while the table statistics are stale.
    """
    statement = select(ImportResultRow.draft_id).where(ImportResultRow.run_id == run_id)
    if row_numbers is not None:
        statement = statement.where(match_any(ImportResultRow.row_number, row_numbers))
    return sorted(filter(None, session.exec(statement)))


def count_outcomes(session: Session, run_id: int) -> dict[str, int]:
    statement = select(ImportResultRow.outcome, func.count()).filter_by(run_id=run_id)
    counts = dict(session.exec(statement.group_by(ImportResultRow.outcome)).all())
    return {outcome: counts.get(outcome, 0) for outcome in Outcome}


def count_run_drafts(session: Session, run_id: int) -> int:
    statement = select(func.count(col(ImportResultRow.draft_id)))
    return session.exec(statement.where(ImportResultRow.run_id == run_id)).one()


def count_held_drafts(session: Session, run_id: int) -> int:
    statement = select(func.count(col(DraftRow.review_note))).join(ImportResultRow)
    return session.exec(statement.where(ImportResultRow.run_id == run_id)).one()


def load_recent_record_ids(session: Session, format_name: str) -> dict[int, set[str]]:
    """Return, by run ID, the IDs of the records that each recent import of a format listed."""
    recent_run_ids = (
        select(ImportRunRow.id)
        .where(ImportRunRow.format_name == format_name)
        .order_by(col(ImportRunRow.id).desc())
        .limit(COMPARED_RUN_COUNT)
    )
    statement = (
        select(ImportResultRow.run_id, func.array_agg(ImportResultRow.record_id))
        .where(col(ImportResultRow.run_id).in_(recent_run_ids))
        .group_by(col(ImportResultRow.run_id))
    )
    return {run_id: set(filter(None, ids)) for run_id, ids in session.exec(statement)}
