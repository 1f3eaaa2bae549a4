"""Compares the records that a file lists with those of its earlier editions."""

from collections.abc import Set

from sqlmodel import Session

from app.imports.adapter import Adapter
from app.imports.queries import list_recent_record_ids
from app.publishing.records import PublishedRecord, load_published_records


def load_missing_records(
    session: Session, adapter_class: type[Adapter], listed_ids: Set[str | None]
) -> dict[str, PublishedRecord]:
    """Return the published records that an earlier edition lists and `listed_ids` does not."""
    missing_ids = set()
    for earlier_ids in list_recent_record_ids(session, adapter_class.name):
        # Unrelated files share the product's own formats, so an edition must repeat half the IDs.
        if adapter_class.requires_source or 2 * len(earlier_ids & listed_ids) >= len(earlier_ids):
            missing_ids |= earlier_ids - listed_ids
    records = load_published_records(session, adapter_class.record_kind, missing_ids)
    return {record_id: record for record_id, record in records.items() if not record.is_withdrawn}
