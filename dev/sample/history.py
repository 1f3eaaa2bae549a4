"""The successive versions of one record. Publishing them in order creates its change events."""

from datetime import date
from typing import Any, Self

from sample_context import SampleContext

from app.core.enums import TYPE_BY_SUBTYPE, LifecycleStatus, ProjectType, StageName, Subtype
from app.core.labels import LIFECYCLE_STATUS_LABELS
from app.core.partial_date import PartialDate
from app.publishing.inputs import LineInput, ProjectInput, StagedRecord
from app.publishing.procedure_templates import build_procedure_steps
from app.publishing.stage_dates import build_stage_change

ISSUERS = {
    ProjectType.TRANSPORT: "예시 광역교통본부",
    ProjectType.JOBS: "예시 산업입지과",
    ProjectType.INFRA: "예시 공공시설과",
    ProjectType.HOUSING: "예시 주거정비과",
}
# One title per stage, in stage order.
STAGE_NOTICE_TITLES = {
    ProjectType.TRANSPORT: (
        "타당성 조사 결과",
        "기본계획 고시",
        "공사 착수 공고",
        "사용 개시 공고",
    ),
    ProjectType.JOBS: ("사업계획 열람 공고", "지정·승인 고시", "착공 신고 수리", "준공인가 공고"),
    ProjectType.INFRA: ("기본계획 수립 공고", "투자심사 결과", "착공 안내", "운영 개시 안내"),
    ProjectType.HOUSING: (
        "정비계획 공람 공고",
        "사업시행계획인가 고시",
        "착공 신고",
        "준공인가 고시",
    ),
}
STAGE_BY_STEP_NAME = {
    "사업시행계획인가": StageName.CONFIRMED,
    "리모델링 허가": StageName.CONFIRMED,
    "착공": StageName.CONSTRUCTION,
    "준공인가": StageName.COMPLETED,
    "사용검사": StageName.COMPLETED,
}


class History:
    """Each method adds a version with the notice that reports it, and can be chained."""

    def __init__(self, context: SampleContext, planned_on: date, **fields: Any) -> None:
        """`fields` are those of LineInput if they include `mode`, else those of ProjectInput."""
        self.context = context
        self.project_type = TYPE_BY_SUBTYPE[Subtype(fields.get("mode") or fields["subtype"])]
        notice_title = STAGE_NOTICE_TITLES[self.project_type][StageName.PLANNED.order]
        input_class = LineInput if "mode" in fields else ProjectInput
        first_version = input_class(
            current_stage=StageName.PLANNED,
            actual_dates={StageName.PLANNED: PartialDate(date=planned_on)},
            sources=[context.build_notice(notice_title, ISSUERS[self.project_type], planned_on)],
            **fields,
        )
        self.versions: list[StagedRecord] = [first_version]

    @property
    def latest(self) -> StagedRecord:
        return self.versions[-1]

    def add_notice(self, title: str, day: date, **changed_fields: Any) -> Self:
        notice = self.context.build_notice(title, ISSUERS[self.project_type], day)
        fields = dict(self.latest) | changed_fields | {"sources": [notice, *self.latest.sources]}
        self.versions.append(type(self.latest).model_validate(fields))
        return self

    def reach_stage(self, stage: StageName, day: date, **changed_fields: Any) -> Self:
        title = STAGE_NOTICE_TITLES[self.project_type][stage.order]
        return self.add_notice(title, day, **self.build_stage_fields(stage, day), **changed_fields)

    def start_step(self, name: str, day: date) -> Self:
        steps = self.latest.procedure_steps if isinstance(self.latest, ProjectInput) else []
        start_dates = {step.name: step.started_at for step in steps if step.started_at}
        new_steps = build_procedure_steps(
            [step.name for step in steps], start_dates | {name: day}, name
        )
        stage = STAGE_BY_STEP_NAME.get(name)
        stage_fields = self.build_stage_fields(stage, day) if stage else {}
        return self.add_notice(f"{name} 고시", day, procedure_steps=new_steps, **stage_fields)

    def move_target(self, stage: StageName, target: PartialDate, day: date) -> Self:
        target_dates = self.latest.target_dates | {stage: target}
        return self.add_notice("사업기간 변경 고시", day, target_dates=target_dates)

    def set_status(self, status: LifecycleStatus, day: date) -> Self:
        title = f"사업 {LIFECYCLE_STATUS_LABELS[status]} 공고"
        return self.add_notice(title, day, lifecycle_status=status)

    def build_stage_fields(self, stage: StageName, day: date) -> dict[str, Any]:
        return build_stage_change(self.latest, stage, PartialDate(date=day), day)
