"""A record as labelled lines of Korean text, for detail pages and for comparing versions."""

from typing import NamedTuple

from app.backoffice.formatting import format_actual_date, format_number
from app.core import labels
from app.core.distance import calculate_path_length_m
from app.core.enums import STAGE_NAMES, SizeMetric
from app.core.partial_date import format_date, format_partial_date
from app.publishing.grades import calculate_grade
from app.publishing.inputs import (
    ComplexInput,
    LineInput,
    NodeInput,
    ProcedureStepInput,
    ProjectInput,
    RecordInput,
    SectionInput,
    SourceInput,
    StagedRecord,
)
from app.regions.directory import get_region_directory

# A value that is None or an empty list is left out of a description.
LabelledValues = dict[str, str | list[str] | None]


class Difference(NamedTuple):
    label: str
    old_lines: list[str]
    new_lines: list[str]


def list_differences(old: RecordInput | None, new: RecordInput | None) -> list[Difference]:
    old_lines = describe_record(old) if old else {}
    new_lines = describe_record(new) if new else {}
    return [
        Difference(label, old_lines.get(label, []), new_lines.get(label, []))
        for label in new_lines | old_lines
        if old_lines.get(label) != new_lines.get(label)
    ]


def describe_record(record: RecordInput) -> dict[str, list[str]]:
    values = (
        describe_complex(record) if isinstance(record, ComplexInput) else describe_staged(record)
    )
    values["다른 이름"] = record.aliases
    return {
        label: [value] if isinstance(value, str) else value
        for label, value in values.items()
        if value
    }


def describe_complex(record: ComplexInput) -> LabelledValues:
    return {
        "단지명": record.name,
        **describe_site(record),
        "세대수": format_quantity(record.households, "세대"),
        "용적률": format_quantity(record.floor_area_ratio, "%"),
        "건폐율": format_quantity(record.coverage_ratio, "%"),
        "준공 연도": f"{record.completion_year}년" if record.completion_year else None,
    }


def describe_staged(record: StagedRecord) -> LabelledValues:
    return {
        "사업명": f"{record.title} (가칭)" if record.is_provisional_name else record.title,
        "세부유형": labels.SUBTYPE_LABELS[record.subtype],
        "공사 종류": labels.WORK_KIND_LABELS[record.work_kind] if record.work_kind else None,
        "상태": labels.LIFECYCLE_STATUS_LABELS[record.lifecycle_status],
        **describe_stages(record),
        **describe_size(record),
        **(describe_route(record) if isinstance(record, LineInput) else describe_project(record)),
        "출처": [format_source(source) for source in record.sources],
    }


def describe_stages(record: StagedRecord) -> LabelledValues:
    values: LabelledValues = {"현재 단계": labels.STAGE_LABELS[record.current_stage]}
    for stage in STAGE_NAMES:
        label = labels.STAGE_EVENT_LABELS[stage]
        actual, target = record.actual_dates.get(stage), record.target_dates.get(stage)
        values[f"{label}일"] = format_actual_date(actual) if actual else None
        values[f"{label} 목표"] = format_partial_date(target) if target else None
        values[f"{label} 목표 문구"] = record.target_texts.get(stage)
    values["그 밖의 소식일"] = format_date(record.other_news_at) if record.other_news_at else None
    return values


def describe_size(record: StagedRecord) -> LabelledValues:
    values: LabelledValues = {"공식 분류": record.facts.official_kind}
    for metric in SizeMetric:
        quantity = format_quantity(getattr(record.facts, metric), labels.SIZE_METRIC_UNITS[metric])
        values[labels.SIZE_METRIC_LABELS[metric]] = quantity
    values["규모 등급"] = (
        f"{record.grade_override} (직접 지정)"
        if record.grade_override
        else calculate_grade(record.subtype, record.facts)
    )
    return values


def describe_site(record: ProjectInput | ComplexInput) -> LabelledValues:
    return {
        "지역": get_region_directory().get_label(record.region_code),
        "주소": record.address,
        "좌표": format_coordinates(record),
    }


def describe_project(record: ProjectInput) -> LabelledValues:
    return {
        **describe_site(record),
        "위치 정확도": labels.PRECISION_LABELS[record.precision],
        "반경": format_quantity(record.radius_m, "m"),
        "정비 절차": [format_step(step) for step in record.procedure_steps],
    }


def describe_route(record: LineInput) -> LabelledValues:
    return {
        "노선 정확도": labels.PRECISION_LABELS[record.precision],
        "구간": [format_section(section) for section in record.sections],
        "역·나들목": [format_node(node) for node in record.nodes],
    }


def join_parts(*parts: str | None) -> str:
    return " · ".join(part for part in parts if part)


def format_quantity(value: float | None, unit: str) -> str | None:
    return None if value is None else f"{format_number(value)}{unit}"


def format_coordinates(point: ProjectInput | ComplexInput | NodeInput) -> str | None:
    return None if point.lat is None else f"{point.lat}, {point.lng}"


def format_source(source: SourceInput) -> str:
    kind = "데이터셋" if source.is_dataset else None
    return join_parts(
        source.title, source.issuer, format_date(source.published_at), kind, source.url
    )


def format_step(step: ProcedureStepInput) -> str:
    start_date = format_date(step.started_at) if step.started_at else None
    return join_parts(step.name, start_date, "현재 절차" if step.is_current else None)


def format_section(section: SectionInput) -> str:
    return join_parts(
        section.name,
        f"{section.from_name} ~ {section.to_name}",
        labels.STAGE_LABELS[section.stage],
        f"좌표 {len(section.coordinates):,}개",
        f"{calculate_path_length_m(section.coordinates):,.0f}m",
    )


def format_node(node: NodeInput) -> str:
    return join_parts(
        node.name,
        labels.NODE_KIND_LABELS[node.kind],
        labels.PRECISION_LABELS[node.precision],
        format_coordinates(node),
    )
