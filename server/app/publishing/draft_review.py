"""Compares drafts with the published records, without writing anything."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from typing import Any

from pydantic import ValidationError
from sqlmodel import Session

from app.publishing.activity import find_last_news_date, get_latest_source_date
from app.publishing.change_detection import Change, detect_changes, list_new_sources
from app.publishing.inputs import INPUT_CLASS_BY_KIND, ComplexInput, RecordInput, StagedInput
from app.publishing.models import Draft
from app.publishing.problems import RecordProblem, list_schema_problems
from app.publishing.records import (
    CONFLICTING_ID_MESSAGE,
    CONFLICTING_KINDS,
    PublishedRecord,
    RecordKey,
    load_records_of_every_kind,
)
from app.publishing.validation import find_record_problems


@dataclass(frozen=True)
class DraftReview:
    draft: Draft
    published: PublishedRecord | None
    old_record: RecordInput | None
    # None for a withdrawal, and for a payload that fails its input schema.
    new_record: RecordInput | None
    problems: list[RecordProblem]

    @cached_property
    def is_unchanged(self) -> bool:
        if self.published is not None and self.published.is_withdrawn:
            return self.new_record is None
        return self.old_record == self.new_record

    @cached_property
    def new_payload_json(self) -> str | None:
        return self.new_record.model_dump_json() if self.new_record else None

    @property
    def import_state(self) -> dict[str, Any] | None:
        """An editor's draft has no import state, and keeps that of the record."""
        if self.draft.import_state is None and self.published is not None:
            return self.published.import_state
        return self.draft.import_state

    @property
    def changes_only_import_state(self) -> bool:
        return (
            self.is_unchanged
            and self.published is not None
            and self.published.import_state != self.import_state
        )

    def list_changes(self) -> list[Change]:
        old, new = self.old_record, self.new_record
        if new is None or isinstance(new, ComplexInput) or isinstance(old, ComplexInput):
            return []
        return detect_changes(old, new)

    def get_change_date(self, today: date) -> date:
        """Return the date of the source that reports the changes, or `today` for a plain edit."""
        old, new = self.old_record, self.new_record
        if not isinstance(new, StagedInput):
            return today
        if not isinstance(old, StagedInput):
            return find_last_news_date(new) or get_latest_source_date(new)
        if new_sources := list_new_sources(old, new):
            return max(source.published_at for source in new_sources)
        is_imported = self.draft.import_state is not None
        return get_latest_source_date(new) if is_imported else today


def review_drafts(session: Session, drafts: Sequence[Draft], today: date) -> list[DraftReview]:
    published_records = load_records_of_every_kind(session, [draft.record_id for draft in drafts])
    return [review_draft(draft, published_records, today) for draft in drafts]


def review_draft(
    draft: Draft, published_records: Mapping[RecordKey, PublishedRecord], today: date
) -> DraftReview:
    input_class = INPUT_CLASS_BY_KIND[draft.record_kind]
    published = published_records.get((draft.record_kind, draft.record_id))
    old_record = input_class.model_validate(published.payload) if published else None
    problems = [*find_conflicts(draft, published_records)]
    try:
        new_record = None if draft.payload is None else input_class.model_validate(draft.payload)
    except ValidationError as error:
        new_record = None
        problems += list_schema_problems(error)
    if new_record is not None:
        problems += find_record_problems(new_record, today)
        problems += find_transition_problems(draft, old_record, new_record)
    return DraftReview(draft, published, old_record, new_record, problems)


def find_conflicts(
    draft: Draft, published_records: Mapping[RecordKey, PublishedRecord]
) -> Iterator[RecordProblem]:
    published = published_records.get((draft.record_kind, draft.record_id))
    current_version = published.version if published else 0
    if draft.base_version != current_version:
        yield RecordProblem(
            "base_version", f"다른 수정이 먼저 게시됐어요 (현재 버전 {current_version})."
        )
    if (CONFLICTING_KINDS.get(draft.record_kind), draft.record_id) in published_records:
        yield RecordProblem("id", CONFLICTING_ID_MESSAGE.format(draft.record_id))


def find_transition_problems(
    draft: Draft, old_record: RecordInput | None, new_record: RecordInput
) -> Iterator[RecordProblem]:
    if new_record.id != draft.record_id:
        yield RecordProblem("id", f"코드는 바꿀 수 없어요: {draft.record_id} → {new_record.id}")
    if (
        isinstance(old_record, StagedInput)
        and isinstance(new_record, StagedInput)
        and new_record.current_stage.order < old_record.current_stage.order
        and not (draft.reason or "").strip()
    ):
        yield RecordProblem("reason", "단계를 되돌리려면 사유를 적어 주세요.")
