"""The short form that records a new stage or procedure step, with its date and source."""

from collections.abc import Iterable, Iterator
from datetime import date
from itertools import takewhile
from typing import Any

from fastapi.datastructures import FormData
from wtforms import FormField, SelectMultipleField
from wtforms.fields.choices import SelectChoice

from app.backoffice.forms.base import VersionedForm
from app.backoffice.forms.fields import ChoiceField, ParsedField
from app.backoffice.forms.staged import NoticeForm
from app.core.enums import STAGE_NAMES, DatePrecision, StageName
from app.core.labels import STAGE_LABELS
from app.imports.table.dates import parse_partial_date
from app.publishing.inputs import (
    LineInput,
    ProcedureStepInput,
    ProjectInput,
    RecordInput,
    SectionInput,
    StagedRecord,
)
from app.publishing.problems import RecordProblem
from app.publishing.procedure_templates import build_procedure_steps
from app.publishing.stage_dates import build_stage_change


class StageChangeForm(VersionedForm):
    stage = ChoiceField("단계", STAGE_LABELS)
    actual_date = ParsedField(
        "시작일",
        parse_partial_date,
        placeholder="날짜 미공개",
        description="2026.03.05, 2026년 3월처럼 출처가 밝힌 만큼만 적어요.",
    )
    source = FormField(NoticeForm)
    step_name = ChoiceField("새로 시작한 정비 절차", {})
    section_indexes = SelectMultipleField("이 단계가 된 구간", coerce=int, choices=[])

    def __init__(self, form_data: FormData | None, record: StagedRecord, version: int) -> None:
        sections = record.sections if isinstance(record, LineInput) else []
        steps = record.procedure_steps if isinstance(record, ProjectInput) else []
        next_stage = next(iter(STAGE_NAMES[record.current_stage.order + 1 :]), record.current_stage)
        super().__init__(
            form_data,
            base_version=version,
            # Most procedure steps leave the stage as it is.
            stage=record.current_stage if steps else next_stage,
            section_indexes=[
                index
                for index, section in enumerate(sections)
                if section.stage is record.current_stage
            ],
        )
        self.record = record
        self.step_name.choices = [
            SelectChoice("", "절차는 그대로"),
            *(SelectChoice(step.name) for step in steps if not step.is_current),
        ]
        self.section_indexes.choices = [
            SelectChoice(str(index), section.name) for index, section in enumerate(sections)
        ]

    def build_record(self, today: date) -> RecordInput | None:
        self.add_parse_problems()
        record, stage = self.record, StageName(self.stage.data)
        is_new_stage = stage is not record.current_stage
        if not is_new_stage and not self.has_step_or_section_change(stage):
            self.messages[self.stage.name] = "지금과 같아요. 새로 바뀐 것을 골라 주세요."
        stage_date = self.actual_date.data if is_new_stage else None
        source = self.source.data | {"is_dataset": False}
        other_sources = [known for known in record.sources if known.model_dump() != source]
        source_date = min(self.source.data["published_at"] or today, today)
        values: dict[str, Any] = {
            **dict(record),
            **build_stage_change(record, stage, stage_date, source_date),
            "sources": [source, *other_sources],
        }
        if isinstance(record, LineInput):
            values["sections"] = self.build_sections(record, stage)
        elif self.step_name.data:
            self.add_problems(self.find_step_date_problems(record, is_new_stage))
            values["procedure_steps"] = self.build_steps(record)
        return self.validate_record(type(record), values, today)

    def has_step_or_section_change(self, stage: StageName) -> bool:
        if isinstance(self.record, LineInput):
            return self.build_sections(self.record, stage) != self.record.sections
        return bool(self.step_name.data)

    def find_step_date_problems(
        self, project: ProjectInput, is_new_stage: bool
    ) -> Iterator[RecordProblem]:
        """Refuse a date that `build_steps` would drop, or that would erase an earlier step's."""
        actual_date = self.actual_date.data
        if actual_date is None:
            return
        if actual_date.precision is not DatePrecision.DAY and not is_new_stage:
            yield RecordProblem("actual_date", "절차의 시작일은 일까지 적거나 비워 주세요.")
        for step in takewhile(
            lambda step: step.name != self.step_name.data, project.procedure_steps
        ):
            if step.started_at and step.started_at > actual_date.date:
                yield RecordProblem("actual_date", f"앞 절차({step.name})보다 날짜가 빨라요.")

    def build_sections(self, line: LineInput, stage: StageName) -> list[SectionInput]:
        selected_indexes = self.section_indexes.data or []
        return [
            section.model_copy(update={"stage": stage}) if index in selected_indexes else section
            for index, section in enumerate(line.sections)
        ]

    def build_steps(self, project: ProjectInput) -> list[ProcedureStepInput]:
        steps, actual_date = project.procedure_steps, self.actual_date.data
        start_dates = {step.name: step.started_at for step in steps if step.started_at}
        if actual_date and actual_date.precision is DatePrecision.DAY:
            start_dates[self.step_name.data] = actual_date.date
        return build_procedure_steps(
            [step.name for step in steps], start_dates, self.step_name.data
        )

    def add_problems(self, problems: Iterable[RecordProblem]) -> None:
        super().add_problems(
            RecordProblem(map_payload_path(path), message) for path, message in problems
        )


def map_payload_path(path: str) -> str:
    """Return the path of the form field that supplies the payload value at `path`."""
    return (
        "actual_date" if path.startswith("actual_dates.") else path.replace("sources.0", "source")
    )
