"""Saves editors' drafts without letting one editor overwrite another."""

import hashlib
import json
from contextlib import suppress

from pydantic import ValidationError
from sqlmodel import Session, func, select

from app.backoffice.record_queries import find_record_at, get_record_row, list_record_drafts
from app.imports.field_values import (
    FieldValues,
    flatten_payload,
    list_changed_paths,
    unflatten_values,
)
from app.imports.merging import remove_inapplicable_dates
from app.publishing.drafts import build_draft
from app.publishing.inputs import INPUT_CLASS_BY_KIND, RecordInput
from app.publishing.models import DraftRow
from app.publishing.publish import acquire_publish_lock


def calculate_draft_digest(draft: DraftRow) -> str:
    content = json.dumps([draft.base_version, draft.payload], sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()


def lock_unchanged_draft(session: Session, draft_id: int, digest: str | None) -> DraftRow | None:
    """Return the draft if it still has the content that the editor saw, and keep it so."""
    # Imports replace drafts under this lock too.
    acquire_publish_lock(session)
    draft = session.get(DraftRow, draft_id, with_for_update=True)
    return draft if draft and calculate_draft_digest(draft) == digest else None


def save_draft(
    session: Session,
    record: RecordInput,
    base_version: int,
    author: str,
    replaced_draft: DraftRow | None = None,
) -> DraftRow:
    """Commit a new draft, or update `replaced_draft` so that it stays linked to its import."""
    if replaced_draft is None:
        return add_draft(session, build_draft(record, base_version, author))
    replaced_draft.payload = record.model_dump(mode="json")
    replaced_draft.author = author
    session.commit()
    return replaced_draft


def add_draft(session: Session, draft: DraftRow) -> DraftRow:
    """Commit `draft`, unless an equal one exists, as after a form that was submitted twice."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtext(f"draft {draft.record_id}"))))
    for saved_draft in list_record_drafts(session, draft.record_kind, draft.record_id):
        if calculate_draft_digest(saved_draft) == calculate_draft_digest(draft):
            draft = saved_draft
    session.add(draft)
    session.commit()
    return draft


def rebase_draft(session: Session, draft: DraftRow) -> None:
    """Apply the edits of a stale draft to the current version, and commit the draft.

    If the two cannot form a valid record, the draft keeps its own content. Either way, its preview
    then shows every value that it would replace.
    """
    record_row = get_record_row(session, draft.record_kind, draft.record_id)
    if draft.payload is not None:
        base = find_record_at(session, draft.record_kind, draft.record_id, draft.base_version)
        merged_values = merge_edits(
            flatten_payload(base.model_dump(mode="json") if base else {}),
            flatten_payload(draft.payload),
            flatten_payload(record_row.payload),
        )
        input_class = INPUT_CLASS_BY_KIND[draft.record_kind]
        with suppress(ValidationError):
            merged_record = input_class.model_validate(unflatten_values(merged_values))
            draft.payload = merged_record.model_dump(mode="json")
    draft.base_version = record_row.version
    session.commit()


def merge_edits(base: FieldValues, edited: FieldValues, current: FieldValues) -> FieldValues:
    edited_paths = list_changed_paths(base, edited)
    merged = {path: value for path, value in current.items() if path not in edited_paths}
    merged |= {path: value for path, value in edited.items() if path in edited_paths}
    if "sources" in edited_paths:
        known_sources = base.get("sources", []) + edited["sources"]
        added_sources = [source for source in current["sources"] if source not in known_sources]
        merged["sources"] = edited["sources"] + added_sources
    remove_inapplicable_dates(merged)
    return merged
