"""Decides what an imported record changes, given its published version and its pending draft."""

from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError

from app.core.enums import StageName
from app.core.partial_date import format_date
from app.imports.adapter import Adapter, ImportedRecord
from app.imports.errors import RowRejectedError, RowSkippedError
from app.imports.field_values import (
    Payload,
    flatten_payload,
    get_field_label,
    join_field_labels,
    list_changed_paths,
    unflatten_values,
)
from app.imports.merging import MergeResult, merge_statement
from app.imports.models import Outcome
from app.imports.statements import ImportState, build_statement, get_known_date, is_order_unknown
from app.imports.table.rows import Row
from app.publishing.inputs import RecordInput, StagedInput
from app.publishing.models import Draft, DraftRow, ImportedDraft
from app.publishing.records import PublishedRecord
from app.publishing.validation import find_record_problems

COMPLETED_RETENTION_YEARS = 3
STAGE_REGRESSION_NOTE = "가져온 파일의 단계가 게시된 단계보다 앞 단계예요."
REVERSION_NOTE = "예전에 가져왔던 내용으로 되돌리는 행이에요. 옛 파일이 아닌지 확인해 주세요."
UNKNOWN_ORDER_NOTE = (
    "출처 일자 없이 가져온 파일이 있어 어느 값이 최신인지 알 수 없어요. 확인하고 게시해 주세요."
)
CORRECTED_STAGE_NOTE = (
    "편집자가 고친 단계나 절차가 파일에서도 바뀌었어요. 서로 맞는지 확인해 주세요."
)


@dataclass(frozen=True)
class Decision:
    outcome: Outcome
    reason: str | None = None
    # A new draft, or the pending one if it stays. Any other pending draft is obsolete.
    draft: Draft | None = None
    # The new `import_state` of a published record whose payload does not change.
    import_state: Payload | None = None
    is_outdated: bool = False


def reconcile_record(
    adapter: Adapter,
    row: Row,
    imported: ImportedRecord,
    published: PublishedRecord | None,
    pending: DraftRow | None,
    author: str,
) -> Decision:
    """Raises RowError if the record is out of scope or invalid."""
    validate_scope(imported.record, published, adapter.context.today)
    version = published.version if published else 0
    if pending and (pending.base_version != version or pending.payload is None):
        pending = None
    # An editor can correct a draft before publishing it, so a pending draft is the merge base.
    base = pending or published
    state = read_import_state(base)
    current_values = flatten_payload((base and base.payload) or {})

    statement = build_statement(adapter, row, imported, state, current_values)
    known_at = get_known_date(state, adapter.namespace, current_values)
    if imported.evidence is None and statement.stated_at < known_at:
        reason = f"더 새로운 자료({format_date(known_at)})가 이미 반영되어 있어요."
        return Decision(Outcome.UNCHANGED, reason, is_outdated=True)
    is_repeated = state.statements.get(adapter.namespace) == statement
    if is_repeated and not pending and imported.evidence == state.evidence:
        return Decision(Outcome.UNCHANGED)

    record, review_note = imported.record, imported.review_note
    if base:
        merge_result = merge_statement(current_values, state, adapter.namespace, statement)
        record = build_merged_record(row, type(record), merge_result)
        if {"current_stage", "procedure_steps"}.intersection(merge_result.corrected_paths):
            review_note = review_note or CORRECTED_STAGE_NOTE

    # A pending draft supersedes nothing until it is published.
    published_state = read_import_state(published) if pending else state
    if published and statement.hash_values() in published_state.superseded_hashes:
        review_note = review_note or REVERSION_NOTE
    if published and is_order_unknown(statement, adapter.namespace, state, published_state):
        review_note = review_note or describe_replaced_values(record, published)
    new_state = ImportState(
        namespace=adapter.namespace,
        statements=state.statements | {adapter.namespace: statement},
        evidence=imported.evidence or state.evidence,
        superseded_hashes=published_state.list_superseded_hashes(adapter.namespace, statement),
    )
    regression_note = STAGE_REGRESSION_NOTE if is_stage_regression(record, published) else None
    draft = ImportedDraft(
        record_kind=record.record_kind,
        record_id=record.id,
        payload=record.model_dump(mode="json"),
        base_version=version,
        author=author,
        reason=regression_note,
        review_note=review_note or regression_note,
        import_state=new_state.model_dump(mode="json"),
    )
    decision = compare_draft(draft, published, pending)
    if decision.draft:
        validate_record(record, adapter.context.today)
    return decision


def read_import_state(record: DraftRow | PublishedRecord | None) -> ImportState:
    return ImportState.model_validate((record and record.import_state) or {})


def validate_scope(record: RecordInput, published: PublishedRecord | None, today: date) -> None:
    if published and published.is_withdrawn:
        raise RowSkippedError(None, "편집자가 게시를 철회한 항목이에요.")
    if published or not isinstance(record, StagedInput):
        return
    if completion := record.actual_dates.get(StageName.COMPLETED):
        end = completion.date
        retention_end = (end.year + COMPLETED_RETENTION_YEARS, end.month, end.day)
        if retention_end < (today.year, today.month, today.day):
            raise RowSkippedError("완료일", f"완료일 ‘{end.year}년’: 완료된 지 3년이 넘었어요.")


def validate_record(record: RecordInput, today: date) -> None:
    if problems := find_record_problems(record, today):
        label = get_field_label(problems[0].field)
        raise RowRejectedError(label, f"{label}: {problems[0].message}")


def build_merged_record(
    row: Row, record_class: type[RecordInput], result: MergeResult
) -> RecordInput:
    if labels := join_field_labels(result.corrected_paths):
        row.warnings.append(f"{labels}: 파일의 값이 바뀌었지만 편집자가 고친 값을 그대로 뒀어요.")
    if labels := join_field_labels(result.outdated_paths):
        row.warnings.append(f"{labels}: 더 새로운 자료의 값을 그대로 뒀어요.")
    try:
        return record_class.model_validate(unflatten_values(result.values))
    except ValidationError as error:
        reason = "파일의 단계나 날짜가 편집자가 고친 값과 맞지 않아요. 직접 고쳐 주세요."
        raise RowRejectedError(get_field_label("current_stage"), reason) from error


def describe_replaced_values(record: RecordInput, published: PublishedRecord) -> str | None:
    """Return a review note, or None if `record` at most fills empty values."""
    published_values = flatten_payload(published.payload)
    changed_paths = list_changed_paths(
        published_values, flatten_payload(record.model_dump(mode="json"))
    )
    labels = join_field_labels(path for path in changed_paths if path in published_values)
    return f"{labels}: {UNKNOWN_ORDER_NOTE}" if labels else None


def is_stage_regression(record: RecordInput, published: PublishedRecord | None) -> bool:
    return (
        isinstance(record, StagedInput)
        and published is not None
        and record.current_stage.order < StageName(published.payload["current_stage"]).order
    )


def compare_draft(
    draft: Draft, published: PublishedRecord | None, pending: DraftRow | None
) -> Decision:
    if pending and (pending.payload, pending.import_state) == (draft.payload, draft.import_state):
        if pending.review_note:
            return Decision(Outcome.UNCHANGED, pending.review_note, pending)
        draft = pending
    if published is None:
        return Decision(Outcome.CREATED, draft.review_note, draft)

    changed_paths = list_changed_paths(
        flatten_payload(published.payload), flatten_payload(draft.payload or {})
    )
    if changed_paths:
        reason = draft.review_note or f"바뀐 항목: {join_field_labels(changed_paths)}"
        return Decision(Outcome.UPDATED, reason, draft)
    if draft.import_state == published.import_state:
        return Decision(Outcome.UNCHANGED)
    held_draft = draft if draft.review_note else None
    return Decision(Outcome.UNCHANGED, draft.review_note, held_draft, draft.import_state)
