"""Reverts what an import saves besides drafts: import states, record keys and address points."""

from collections.abc import Iterable

from sqlmodel import Session, col, delete, func, select, update

from app.addresses.models import AddressPointChangeRow
from app.addresses.points import revert_address_points
from app.core.bulk import match_any
from app.imports.models import ImportKeyRow, ImportStateChangeRow
from app.publishing.models import RecordRow


def apply_undo_log(session: Session, run_id: int) -> None:
    """Restore the logged values, except those that a later import has changed again."""
    session.connection().execute(
        update(RecordRow)
        .values(import_state=ImportStateChangeRow.old_state)
        .where(
            col(ImportStateChangeRow.run_id) == run_id,
            col(RecordRow.kind) == ImportStateChangeRow.record_kind,
            col(RecordRow.id) == ImportStateChangeRow.record_id,
            col(RecordRow.import_state) == ImportStateChangeRow.new_state,
        )
    )
    revert_address_points(session, run_id)
    delete_undo_log(session, run_id)


def delete_undo_log(session: Session, run_id: int) -> None:
    session.exec(delete(ImportStateChangeRow).filter_by(run_id=run_id))
    session.exec(delete(AddressPointChangeRow).filter_by(import_run_id=run_id))


def delete_record_keys(session: Session, run_id: int, record_ids: Iterable[str]) -> None:
    is_listed = match_any(ImportKeyRow.record_id, record_ids)
    session.exec(delete(ImportKeyRow).filter_by(run_id=run_id).where(is_listed))


def count_revertible_points(session: Session, run_id: int) -> int:
    statement = select(func.count()).where(AddressPointChangeRow.import_run_id == run_id)
    return session.exec(statement).one()
