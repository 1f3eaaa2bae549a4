"""Input schemas: the payloads that editors and importers write into drafts."""

from datetime import date
from itertools import combinations
from typing import Annotated, ClassVar, Literal, Self

from pydantic import BaseModel, ConfigDict, Field, model_validator

from app.core.enums import (
    STAGE_NAMES,
    TYPE_BY_SUBTYPE,
    DatePrecision,
    Grade,
    LifecycleStatus,
    LineMode,
    NodeKind,
    Precision,
    ProjectType,
    RecordKind,
    StageName,
    Subtype,
    WorkKind,
)
from app.core.field_types import (
    Count,
    Latitude,
    Longitude,
    Quantity,
    RadiusM,
    RecordId,
    RegionCode,
    Text,
    WebUrl,
)
from app.core.partial_date import PartialDate
from app.publishing.problems import RecordProblem, RuleError


class InputModel(BaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False)


def validate_coordinates(precision: Precision, lat: float | None, lng: float | None) -> None:
    if precision is Precision.UNKNOWN:
        if lat is not None or lng is not None:
            raise ValueError(
                f"lat and lng must be None when precision is 'unknown', got {lat}, {lng}"
            )
    elif lat is None or lng is None:
        raise RuleError(
            f"lat and lng are required when precision is '{precision}', got {lat}, {lng}",
            RecordProblem("lat" if lat is None else "lng", "좌표를 넣거나 미확인을 골라 주세요."),
        )


class SourceInput(InputModel):
    title: Text
    issuer: Text
    published_at: date
    url: WebUrl
    is_dataset: bool = False


class FactsInput(InputModel):
    official_kind: Text | None = None
    length_km: Quantity | None = None
    site_area_m2: Quantity | None = None
    floor_area_m2: Quantity | None = None
    class_count: Count | None = None
    bed_count: Count | None = None
    household_count: Count | None = None


class ProcedureStepInput(InputModel):
    """A step ends when the next one starts."""

    name: Text
    started_at: date | None = None
    is_current: bool = False


class StagedInput(InputModel):
    """The fields that a site project and a line share."""

    id: RecordId
    title: Text
    current_stage: StageName
    actual_dates: dict[StageName, PartialDate]
    target_dates: dict[StageName, PartialDate] = {}
    target_texts: dict[StageName, Text] = {}
    lifecycle_status: LifecycleStatus = LifecycleStatus.ACTIVE
    # The date of stated news that is neither a stage, a step nor a notice, such as 변경인가.
    other_news_at: date | None = None
    sources: Annotated[list[SourceInput], Field(min_length=1, max_length=50)]
    facts: FactsInput = FactsInput()
    grade_override: Grade | None = None
    work_kind: WorkKind | None = None
    # The app marks a provisional name, so `title` omits "(가칭)".
    is_provisional_name: bool = False
    aliases: Annotated[list[Text], Field(max_length=20)] = []

    @model_validator(mode="after")
    def validate_stages(self) -> Self:
        for stage in STAGE_NAMES:
            is_reached = stage.order <= self.current_stage.order
            context = f"when current_stage is '{self.current_stage}'"
            if is_reached and stage not in self.actual_dates:
                raise ValueError(f"actual_dates['{stage}'] is required {context}")
            if not is_reached and stage in self.actual_dates:
                raise ValueError(f"actual_dates['{stage}'] is not allowed {context}")
            if is_reached and (stage in self.target_dates or stage in self.target_texts):
                raise ValueError(f"a target for '{stage}' is not allowed {context}")
        for stage, target in self.target_dates.items():
            if target.precision is DatePrecision.UPPER_BOUND:
                raise ValueError(f"target_dates['{stage}'] cannot have precision 'upper_bound'")
        return self

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        for earlier, later in combinations(STAGE_NAMES[: self.current_stage.order + 1], 2):
            if self.actual_dates[earlier].earliest_date > self.actual_dates[later].date:
                raise RuleError(
                    f"actual_dates['{earlier}'] ({self.actual_dates[earlier].date}) is after "
                    f"actual_dates['{later}'] ({self.actual_dates[later].date})",
                    RecordProblem(f"actual_dates.{later}", "앞 단계보다 날짜가 빨라요."),
                )
        return self


class ProjectInput(StagedInput):
    record_kind: ClassVar[RecordKind] = RecordKind.PROJECT

    subtype: Subtype
    region_code: RegionCode
    address: Text | None = None
    precision: Precision
    lat: Latitude | None = None
    lng: Longitude | None = None
    radius_m: RadiusM | None = None
    procedure_steps: Annotated[list[ProcedureStepInput], Field(max_length=30)] = []

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        validate_coordinates(self.precision, self.lat, self.lng)
        if self.precision is Precision.APPROXIMATE and self.radius_m is None:
            raise RuleError(
                "radius_m is required when precision is 'approximate', got None",
                RecordProblem("radius_m", "대략적인 위치에는 반경이 필요해요."),
            )
        if self.precision is not Precision.APPROXIMATE and self.radius_m is not None:
            raise ValueError(
                f"radius_m must be None when precision is '{self.precision}', got {self.radius_m}"
            )
        return self

    @model_validator(mode="after")
    def validate_procedure_steps(self) -> Self:
        if not self.procedure_steps:
            return self
        if TYPE_BY_SUBTYPE[self.subtype] is not ProjectType.HOUSING:
            raise RuleError(
                f"procedure_steps require a housing subtype, got '{self.subtype}'",
                RecordProblem("procedure_steps", "정비 절차는 주거 사업에만 넣을 수 있어요."),
            )
        current_count = sum(step.is_current for step in self.procedure_steps)
        if current_count > 1:
            raise RuleError(
                f"procedure_steps allow one current step, got {current_count}",
                RecordProblem("procedure_steps", "현재 절차는 하나만 골라 주세요."),
            )
        return self


class SectionInput(InputModel):
    name: Text
    from_name: Text
    to_name: Text
    stage: StageName
    coordinates: Annotated[list[tuple[Longitude, Latitude]], Field(min_length=2, max_length=10_000)]


class NodeInput(InputModel):
    name: Text
    kind: NodeKind
    precision: Precision
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def validate_location(self) -> Self:
        validate_coordinates(self.precision, self.lat, self.lng)
        return self


class LineInput(StagedInput):
    """Publishing derives the line's project, its locations and its regions from this payload."""

    record_kind: ClassVar[RecordKind] = RecordKind.LINE

    mode: LineMode
    precision: Literal[Precision.EXACT, Precision.APPROXIMATE]
    sections: Annotated[list[SectionInput], Field(min_length=1, max_length=100)]
    nodes: Annotated[list[NodeInput], Field(max_length=200)] = []

    @property
    def subtype(self) -> Subtype:
        return Subtype(self.mode)


class ComplexInput(InputModel):
    record_kind: ClassVar[RecordKind] = RecordKind.COMPLEX

    id: RecordId
    name: Text
    address: Text
    region_code: RegionCode
    lat: Latitude
    lng: Longitude
    households: Count | None = None
    floor_area_ratio: Quantity | None = None
    coverage_ratio: Annotated[float, Field(gt=0, le=100)] | None = None
    completion_year: Annotated[int, Field(ge=1900, le=2100)] | None = None
    aliases: Annotated[list[Text], Field(max_length=20)] = []


StagedRecord = ProjectInput | LineInput
RecordInput = ProjectInput | LineInput | ComplexInput

INPUT_CLASS_BY_KIND: dict[RecordKind, type[RecordInput]] = {
    RecordKind.PROJECT: ProjectInput,
    RecordKind.LINE: LineInput,
    RecordKind.COMPLEX: ComplexInput,
}
