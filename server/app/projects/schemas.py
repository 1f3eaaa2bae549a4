from datetime import date

from pydantic import Field

from app.changes.schemas import ChangeEvent
from app.core.enums import (
    DatePrecision,
    Grade,
    LifecycleStatus,
    LocationKind,
    Precision,
    ProjectType,
    SizeMetric,
    StageName,
    StageStatus,
    Subtype,
    WorkKind,
)
from app.core.schemas import ApiModel


class Stage(ApiModel):
    name: StageName
    status: StageStatus
    actual_date: date | None
    target_date: date | None
    target_text: str | None
    date_precision: DatePrecision | None = Field(description="Of actualDate or targetDate.")


class Source(ApiModel):
    issuer: str
    title: str
    published_at: date
    is_dataset: bool = Field(description="True for a dataset page, false for a notice.")
    url: str


class ProjectLocation(ApiModel):
    kind: LocationKind
    name: str | None = Field(description="Set for a station or an interchange.")
    stage: StageName | None = Field(description="On a line, the stage of the location's section.")
    precision: Precision
    radius_m: int | None
    lat: float
    lng: float


# The field order reduces the gzipped size of a list: fields that rarely vary are adjacent, and a
# site's location repeats the four fields before it.
class Project(ApiModel):
    id: str
    title: str
    type: ProjectType
    subtype: Subtype
    grade: Grade
    lifecycle_status: LifecycleStatus
    work_kind: WorkKind | None
    is_provisional_name: bool
    line_id: str | None
    precision: Precision
    radius_m: int | None
    lat: float | None
    lng: float | None
    locations: list[ProjectLocation]
    current_stage: StageName
    stages: list[Stage]
    last_activity_at: date
    region_code: str
    region_label: str = Field(examples=["서울 송파구"])
    sources: list[Source]


class ProjectFacts(ApiModel):
    official_kind: str | None = Field(examples=["초등학교", "근린공원", "도시정비형 재개발"])
    length_km: float | None
    site_area_m2: float | None
    floor_area_m2: float | None
    class_count: int | None
    bed_count: int | None
    household_count: int | None


class ProjectSize(ApiModel):
    metric: SizeMetric
    value: float


class ProcedureStep(ApiModel):
    project_id: str
    order: int
    name: str
    started_at: date | None
    ended_at: date | None
    is_current: bool


class ProjectDetail(Project):
    address: str | None
    size: ProjectSize | None
    facts: ProjectFacts
    procedure_steps: list[ProcedureStep]
    changes: list[ChangeEvent] = Field(description="Newest first.")


class ProjectChange(ChangeEvent):
    """An entry of the changes feed."""

    project: Project
    region_codes: list[str] = Field(description="Every region that counts the project.")


class TypeCounts(ApiModel):
    transport: int
    jobs: int
    infra: int
    housing: int


class Cluster(ApiModel):
    """The pinned projects of one 0.0625° cell. `lat` and `lng` are their centroid."""

    lat: float
    lng: float
    counts: TypeCounts
