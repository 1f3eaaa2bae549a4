"""The differences between two versions of a project, as residents read them."""

from collections.abc import Iterator
from typing import NamedTuple

from app.changes.schemas import ChangeValue
from app.core.distance import calculate_distance_m
from app.core.enums import STAGE_NAMES, ChangeKind, LifecycleStatus, Precision, StageName
from app.core.labels import STAGE_EVENT_LABELS, STAGE_LABELS
from app.core.partial_date import format_partial_date
from app.publishing.activity import find_last_news_date
from app.publishing.inputs import LineInput, ProjectInput, SourceInput, StagedRecord
from app.publishing.locations import list_locations

# A shorter move corrects a pin within its site and is not reported.
MIN_REPORTED_MOVE_M = 50

STATUS_TEXTS = {
    LifecycleStatus.ACTIVE: "사업이 다시 진행돼요",
    LifecycleStatus.SUSPENDED: "사업이 중단됐어요",
    LifecycleStatus.CANCELLED: "사업이 취소됐어요",
}
PRECISION_TEXTS = {
    Precision.EXACT: "위치가 확인됐어요",
    Precision.APPROXIMATE: "대략적인 위치로 표시해요",
    Precision.UNKNOWN: "위치가 미확인으로 바뀌었어요",
}


class Change(NamedTuple):
    kind: ChangeKind
    text: str
    old_value: ChangeValue | None
    new_value: ChangeValue


def detect_changes(old: StagedRecord | None, new: StagedRecord) -> list[Change]:
    if old is None:
        return [*detect_creation(new)]
    return [
        *detect_stage_change(old, new),
        *detect_status_change(old, new),
        *detect_step_change(old, new),
        *detect_section_changes(old, new),
        *detect_target_changes(old, new),
        *detect_location_change(old, new),
        *detect_new_notices(old, new),
    ]


def list_new_sources(old: StagedRecord, new: StagedRecord) -> list[SourceInput]:
    """A source that keeps its date and its title or URL was corrected, and is not new."""
    return [
        source
        for source in new.sources
        if not any(
            known.published_at == source.published_at
            and (known.title == source.title or known.url == source.url)
            for known in old.sources
        )
    ]


def detect_creation(new: StagedRecord) -> Iterator[Change]:
    # An undated dataset row can be years old, so the dataset's date would make it false news.
    if find_last_news_date(new) is not None:
        text = f"{STAGE_LABELS[new.current_stage]} 단계로 등록됐어요"
        yield Change(ChangeKind.CREATED, text, None, ChangeValue(stage=new.current_stage))


def detect_stage_change(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    if old.current_stage is not new.current_stage:
        yield Change(
            ChangeKind.STAGE,
            f"{STAGE_LABELS[old.current_stage]} → {STAGE_LABELS[new.current_stage]}",
            ChangeValue(stage=old.current_stage),
            ChangeValue(stage=new.current_stage),
        )


def detect_status_change(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    if old.lifecycle_status is not new.lifecycle_status:
        yield Change(
            ChangeKind.STATUS,
            STATUS_TEXTS[new.lifecycle_status],
            ChangeValue(lifecycle_status=old.lifecycle_status),
            ChangeValue(lifecycle_status=new.lifecycle_status),
        )


def detect_step_change(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    old_name, new_name = find_current_step_name(old), find_current_step_name(new)
    if new_name is not None and new_name != old_name:
        yield Change(
            ChangeKind.PROCEDURE,
            f"{old_name} → {new_name}" if old_name else f"{new_name} 절차에 들어갔어요",
            ChangeValue(text=old_name) if old_name else None,
            ChangeValue(text=new_name),
        )


def find_current_step_name(record: StagedRecord) -> str | None:
    steps = record.procedure_steps if isinstance(record, ProjectInput) else []
    return next((step.name for step in steps if step.is_current), None)


def detect_section_changes(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    """Report a section as a procedure change, since a stage change describes the whole line."""
    if not isinstance(old, LineInput) or not isinstance(new, LineInput):
        return
    old_stages = {section.name: section.stage for section in old.sections}
    for section in new.sections:
        old_stage = old_stages.get(section.name, section.stage)
        has_moved_with_line = (old_stage, section.stage) == (old.current_stage, new.current_stage)
        if old_stage is not section.stage and not has_moved_with_line:
            old_label, new_label = STAGE_LABELS[old_stage], STAGE_LABELS[section.stage]
            yield Change(
                ChangeKind.PROCEDURE,
                f"{section.name} {old_label} → {new_label}",
                ChangeValue(text=f"{section.name} {old_label}"),
                ChangeValue(text=f"{section.name} {new_label}"),
            )


def detect_target_changes(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    last_reached_order = max(old.current_stage.order, new.current_stage.order)
    for stage in STAGE_NAMES[last_reached_order + 1 :]:
        old_text, new_text = format_target(old, stage), format_target(new, stage)
        if old_text != new_text:
            yield Change(
                ChangeKind.TARGET,
                f"{STAGE_EVENT_LABELS[stage]} 목표 {old_text} → {new_text}",
                build_target_value(old, stage),
                build_target_value(new, stage),
            )


def format_target(record: StagedRecord, stage: StageName) -> str:
    if target := record.target_dates.get(stage):
        return format_partial_date(target)
    return record.target_texts.get(stage, "미공개")


def build_target_value(record: StagedRecord, stage: StageName) -> ChangeValue:
    if target := record.target_dates.get(stage):
        return ChangeValue(stage=stage, date=target.date, date_precision=target.precision)
    return ChangeValue(stage=stage, text=record.target_texts.get(stage))


def detect_location_change(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    has_new_precision = old.precision is not new.precision
    if has_new_precision or have_locations_changed(old, new):
        yield Change(
            ChangeKind.LOCATION,
            PRECISION_TEXTS[new.precision] if has_new_precision else "위치가 바뀌었어요",
            ChangeValue(precision=old.precision),
            ChangeValue(precision=new.precision),
        )


def have_locations_changed(old: StagedRecord, new: StagedRecord) -> bool:
    old_locations, new_locations = list_locations(old), list_locations(new)
    return len(old_locations) != len(new_locations) or any(
        before.precision is not after.precision
        or calculate_distance_m(before.lat, before.lng, after.lat, after.lng) >= MIN_REPORTED_MOVE_M
        for before, after in zip(old_locations, new_locations, strict=True)
    )


def detect_new_notices(old: StagedRecord, new: StagedRecord) -> Iterator[Change]:
    for source in list_new_sources(old, new):
        if not source.is_dataset:
            text = f"새 출처: {source.title}"
            yield Change(ChangeKind.SOURCE, text, None, ChangeValue(text=source.title))
