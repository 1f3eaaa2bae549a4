"""Loads and saves what a re-import compares a file with: published records and pending drafts."""

from collections.abc import Collection, Iterable, Iterator, Sequence
from typing import Any

from sqlmodel import Session, col, delete, func, select, update

from app.core.bulk import copy_rows, match_any, split_into_batches
from app.imports.models import ImportStateChangeRow
from app.publishing.models import DraftRow, ImportedDraft, RecordRow


def load_pending_drafts(
    session: Session, namespace: str, record_ids: Collection[str]
) -> dict[str, DraftRow]:
    """Return the drafts that earlier imports of `namespace` left unpublished, by record ID."""
    statement = select(DraftRow).where(
        match_any(DraftRow.record_id, record_ids),
        col(DraftRow.import_state)["namespace"].astext == namespace,
    )
    return {draft.record_id: draft for draft in session.exec(statement)}


def load_evidence(session: Session, id_prefix: str) -> dict[str, dict[str, Any]]:
    """Return each record's `ImportedRecord.evidence`, from its pending draft if it has one."""
    evidence_by_id = {}
    for record_id, state in (
        (col(RecordRow.id), col(RecordRow.import_state)),
        (col(DraftRow.record_id), col(DraftRow.import_state)),
    ):
        statement = select(record_id, state["evidence"]).where(
            record_id.startswith(f"{id_prefix}-"), func.jsonb_typeof(state["evidence"]) == "object"
        )
        evidence_by_id.update(dict(session.exec(statement).all()))
    return evidence_by_id


def save_import_states(session: Session, changes: Sequence[ImportStateChangeRow]) -> None:
    """Record what a file stated about records that it leaves unchanged."""
    parameters = [
        {"kind": change.record_kind, "id": change.record_id, "import_state": change.new_state}
        for change in changes
    ]
    if parameters:
        copy_rows(session, ImportStateChangeRow, [change.model_dump() for change in changes])
        session.exec(update(RecordRow), params=parameters)


def insert_drafts(session: Session, drafts: Sequence[ImportedDraft]) -> None:
    """Insert `drafts` with COPY and set their IDs."""
    if not drafts:
        return
    next_id = func.nextval(func.pg_get_serial_sequence(DraftRow.__tablename__, "id"))
    draft_ids = session.exec(select(next_id).select_from(func.generate_series(1, len(drafts))))
    for draft, draft_id in zip(drafts, draft_ids, strict=True):
        draft.id = draft_id
    copy_rows(session, DraftRow, [vars(draft) for draft in drafts])


def generate_drafts(session: Session, draft_ids: Iterable[int]) -> Iterator[DraftRow]:
    for batch in split_into_batches(draft_ids):
        statement = select(DraftRow).where(match_any(DraftRow.id, batch))
        yield from session.exec(statement.order_by(col(DraftRow.id)))


def delete_drafts(session: Session, drafts: Sequence[DraftRow]) -> None:
    session.exec(delete(DraftRow).where(match_any(DraftRow.id, [draft.id for draft in drafts])))
