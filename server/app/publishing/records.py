"""Reads the latest published version of records."""

from collections.abc import Iterable
from typing import Any, NamedTuple

from sqlalchemy import select
from sqlmodel import Session, col

from app.core.bulk import match_any
from app.core.enums import RecordKind
from app.publishing.models import RecordRow

RecordKey = tuple[RecordKind, str]

# A line and a site project both own a row of the project table, so they share one ID space.
CONFLICTING_KINDS = {RecordKind.PROJECT: RecordKind.LINE, RecordKind.LINE: RecordKind.PROJECT}
CONFLICTING_ID_MESSAGE = "다른 사업이나 노선이 쓰는 코드예요: {}"


class PublishedRecord(NamedTuple):
    version: int
    payload: dict[str, Any]
    is_withdrawn: bool
    import_state: dict[str, Any] | None


def load_published_records(
    session: Session, kind: RecordKind, record_ids: Iterable[str]
) -> dict[str, PublishedRecord]:
    """Return the records by ID. An ID that was never published is absent from the result."""
    rows = session.connection().execute(
        select(
            col(RecordRow.id),
            col(RecordRow.version),
            col(RecordRow.payload),
            col(RecordRow.is_withdrawn),
            col(RecordRow.import_state),
        ).where(col(RecordRow.kind) == kind, match_any(RecordRow.id, record_ids))
    )
    return {row.id: PublishedRecord._make(row[1:]) for row in rows}


def load_records_of_every_kind(
    session: Session, record_ids: list[str]
) -> dict[RecordKey, PublishedRecord]:
    return {
        (kind, record_id): record
        for kind in RecordKind
        for record_id, record in load_published_records(session, kind, record_ids).items()
    }


def find_conflicting_ids(session: Session, kind: RecordKind, record_ids: Iterable[str]) -> set[str]:
    """Return those of `record_ids` that a record of `kind` cannot have."""
    other_kind = CONFLICTING_KINDS.get(kind)
    return set(load_published_records(session, other_kind, record_ids)) if other_kind else set()
