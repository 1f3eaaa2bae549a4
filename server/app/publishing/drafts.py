"""Creates drafts from input records."""

from collections.abc import Sequence
from datetime import date

from sqlmodel import Session

from app.core.enums import RecordKind
from app.publishing.inputs import RecordInput
from app.publishing.models import DraftRow
from app.publishing.publish import PublishResult, publish_drafts
from app.publishing.records import load_records_of_every_kind


def build_draft(record: RecordInput, base_version: int, author: str) -> DraftRow:
    """Return an unsaved draft. `base_version` is 0 for a record that was never published."""
    return DraftRow(
        record_kind=record.record_kind,
        record_id=record.id,
        payload=record.model_dump(mode="json"),
        base_version=base_version,
        author=author,
    )


def build_withdrawal_draft(
    kind: RecordKind, record_id: str, base_version: int, author: str
) -> DraftRow:
    return DraftRow(
        record_kind=kind,
        record_id=record_id,
        payload=None,
        base_version=base_version,
        author=author,
    )


def build_drafts(session: Session, records: Sequence[RecordInput], author: str) -> list[DraftRow]:
    """Return one unsaved draft per record, based on the record's current version."""
    published_records = load_records_of_every_kind(session, [record.id for record in records])
    versions = {key: published.version for key, published in published_records.items()}
    return [
        build_draft(record, versions.get((record.record_kind, record.id), 0), author)
        for record in records
    ]


def publish_records(
    session: Session, records: Sequence[RecordInput], author: str, today: date
) -> PublishResult:
    """Publish `records` over their current versions."""
    return publish_drafts(session, build_drafts(session, records, author), today)
