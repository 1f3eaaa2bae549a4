"""Compares the records that a file lists with those of its earlier editions."""

from sqlmodel import Session

from app.imports.adapter import Adapter, ImportFormat
from app.imports.field_values import get_payload_title
from app.imports.queries import load_recent_record_ids
from app.publishing.records import load_published_records


def find_missing_titles(
    session: Session, import_format: type[ImportFormat], run_id: int
) -> dict[str, str]:
    """Return the titles, by ID, of the published records that only an earlier edition lists."""
    if not issubclass(import_format, Adapter) or not import_format.has_editions:
        return {}
    ids_by_run = load_recent_record_ids(session, import_format.name)
    listed_ids = ids_by_run.pop(run_id, set())
    missing_ids = set()
    for earlier_ids in ids_by_run.values():
        # Unrelated files share the product's own formats, so an edition must repeat half the IDs.
        if import_format.requires_source or 2 * len(earlier_ids & listed_ids) >= len(earlier_ids):
            missing_ids |= earlier_ids - listed_ids
    records = load_published_records(session, import_format.record_kind, missing_ids)
    return {
        record_id: get_payload_title(record.payload)
        for record_id, record in records.items()
        if not record.is_withdrawn
    }
