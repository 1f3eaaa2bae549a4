"""The stages, facts and sources that projects and lines share."""

from collections.abc import Callable
from datetime import date
from typing import Any

from wtforms import BooleanField, Field, FieldList, Form, FormField

from app.backoffice.formatting import format_actual_date
from app.backoffice.forms.base import RecordForm
from app.backoffice.forms.fields import (
    ChoiceField,
    ParsedField,
    create_date_field,
    create_number_field,
    parse_actual_date,
)
from app.core import labels
from app.core.enums import STAGE_NAMES, Grade, LifecycleStatus, SizeMetric, StageName
from app.core.partial_date import format_partial_date
from app.imports.table.dates import parse_partial_date
from app.imports.table.numbers import parse_area_m2, parse_count, parse_length_km
from app.imports.table.texts import parse_web_url
from app.publishing.stage_dates import fill_missing_actual_dates, select_future_targets


def create_stage_fields(create_field: Callable[[str], Field]) -> "FormField[Any]":
    """Return a group of one field per stage. `create_field` receives the stage's event label."""
    fields = {stage.value: create_field(labels.STAGE_EVENT_LABELS[stage]) for stage in STAGE_NAMES}
    return FormField(type("StageFields", (Form,), fields))


def read_stage_values(stage_fields: "FormField[Any]") -> dict[StageName, Any]:
    return {StageName(name): value for name, value in stage_fields.data.items() if value}


def create_metric_field(metric: SizeMetric, parse: Callable[[str], float | None]) -> ParsedField:
    label = labels.SIZE_METRIC_LABELS[metric]
    unit_suffix = "" if parse is parse_count else f" ({labels.SIZE_METRIC_UNITS[metric]})"
    return create_number_field(label + unit_suffix, parse)


class NoticeForm(Form):
    title = ParsedField("출처 제목")
    issuer = ParsedField("발행 기관")
    published_at = create_date_field("발행일")
    url = ParsedField("URL", parse_web_url, placeholder="https://")


class SourceForm(NoticeForm):
    is_dataset = BooleanField("고시가 아닌 데이터셋")


class FactsForm(Form):
    official_kind = ParsedField("공식 분류", description="예: 초등학교, 근린공원")
    length_km = create_metric_field(SizeMetric.LENGTH_KM, parse_length_km)
    class_count = create_metric_field(SizeMetric.CLASS_COUNT, parse_count)
    bed_count = create_metric_field(SizeMetric.BED_COUNT, parse_count)
    household_count = create_metric_field(SizeMetric.HOUSEHOLD_COUNT, parse_count)
    site_area_m2 = create_metric_field(SizeMetric.SITE_AREA_M2, parse_area_m2)
    floor_area_m2 = create_metric_field(SizeMetric.FLOOR_AREA_M2, parse_area_m2)


class StagedForm(RecordForm):
    title = ParsedField("사업명")
    is_provisional_name = BooleanField("아직 가칭이에요")
    work_kind = ChoiceField("공사 종류", labels.WORK_KIND_LABELS, blank_label="해당 없음")
    lifecycle_status = ChoiceField(
        "상태",
        labels.LIFECYCLE_STATUS_LABELS,
        default=LifecycleStatus.ACTIVE,
        description="중단과 취소는 출처가 밝혔을 때만 골라요.",
    )
    current_stage = ChoiceField("현재 단계", labels.STAGE_LABELS, default=StageName.PLANNED)
    actual_dates = create_stage_fields(
        lambda event: ParsedField(
            f"{event}일", parse_actual_date, format_actual_date, placeholder="날짜 미공개"
        )
    )
    target_dates = create_stage_fields(
        lambda event: ParsedField(
            f"{event} 목표", parse_partial_date, format_partial_date, placeholder="목표 미공개"
        )
    )
    target_texts = create_stage_fields(
        lambda event: ParsedField(f"{event} 목표 문구", placeholder="날짜가 아닐 때만")
    )
    other_news_at = create_date_field("그 밖의 소식일", "변경인가처럼 단계가 바뀌지 않은 소식")
    facts = FormField(FactsForm)
    grade_override = ChoiceField(
        "규모 등급", {grade: f"규모 {grade}로 지정" for grade in Grade}, blank_label="제안대로"
    )
    sources = FieldList(FormField(SourceForm), min_entries=1)

    def collect_values(self, today: date) -> dict[str, Any]:
        stage = StageName(self.current_stage.data)
        known_dates = read_stage_values(self.actual_dates)
        # A reached stage without a date began by the latest date that the form states.
        stated_dates = [source["published_at"] for source in self.sources.data]
        stated_dates += [value.earliest_date for value in known_dates.values()]
        latest_date = min(today, max(filter(None, stated_dates), default=today))
        return super().collect_values(today) | {
            "actual_dates": fill_missing_actual_dates(stage, known_dates, latest_date),
            "target_dates": select_future_targets(read_stage_values(self.target_dates), stage),
            "target_texts": select_future_targets(read_stage_values(self.target_texts), stage),
        }
