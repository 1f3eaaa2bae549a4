"""One record: its versions, its drafts and its change events."""

from collections.abc import Sequence

from fastapi import HTTPException, status
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from app.changes.models import ChangeEventRow
from app.changes.queries import NEWEST_FIRST
from app.core.enums import RecordKind
from app.publishing.inputs import INPUT_CLASS_BY_KIND, RecordInput
from app.publishing.models import DraftRow, RecordRow, RecordVersionRow


def get_record_row(session: Session, kind: RecordKind, record_id: str) -> RecordRow:
    record_row = session.get(RecordRow, (kind, record_id))
    if record_row is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND)
    return record_row


def list_versions(session: Session, record_row: RecordRow) -> Sequence[RecordVersionRow]:
    return session.exec(select_versions(record_row.kind, record_row.id)).all()


def find_record_at(
    session: Session, kind: RecordKind, record_id: str, version: int
) -> RecordInput | None:
    """Return the content as of `version`. A withdrawal leaves the content unchanged."""
    statement = select_versions(kind, record_id).where(
        RecordVersionRow.version <= version, col(RecordVersionRow.payload).is_not(None)
    )
    version_row = session.exec(statement.limit(1)).first()
    return INPUT_CLASS_BY_KIND[kind].model_validate(version_row.payload) if version_row else None


def select_versions(kind: RecordKind, record_id: str) -> SelectOfScalar[RecordVersionRow]:
    return (
        select(RecordVersionRow)
        .where(RecordVersionRow.record_kind == kind, RecordVersionRow.record_id == record_id)
        .order_by(col(RecordVersionRow.version).desc())
    )


def list_record_drafts(session: Session, kind: RecordKind, record_id: str) -> Sequence[DraftRow]:
    statement = select(DraftRow).filter_by(record_kind=kind, record_id=record_id)
    return session.exec(statement.order_by(col(DraftRow.id))).all()


def list_change_events(session: Session, project_id: str) -> Sequence[ChangeEventRow]:
    statement = (
        select(ChangeEventRow)
        .where(ChangeEventRow.project_id == project_id)
        .order_by(*NEWEST_FIRST)
    )
    return session.exec(statement).all()
