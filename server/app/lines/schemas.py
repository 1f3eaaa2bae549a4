from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from app.core.enums import Grade, LifecycleStatus, LineMode, NodeKind, Precision, StageName
from app.core.schemas import ApiModel
from app.projects.schemas import ProjectDetail

# The app loads every line at launch. Five decimals are about 1 m, and digits compress poorly.
Degrees = Annotated[float, AfterValidator(lambda value: round(value, 5))]


class LineGeometry(ApiModel):
    """GeoJSON with one part per section, in section order. A position is [lng, lat]."""

    type: Literal["MultiLineString"] = "MultiLineString"
    coordinates: list[list[list[Degrees]]]


class LineSection(ApiModel):
    name: str
    stage: StageName
    from_name: str = Field(alias="from")
    to_name: str = Field(alias="to")


class LineNode(ApiModel):
    name: str
    kind: NodeKind
    lat: Degrees | None
    lng: Degrees | None
    precision: Precision
    section_index: int = Field(description="Index of the node's section in `sections`.")


class Line(ApiModel):
    """A line has the same ID as its project."""

    id: str
    mode: LineMode
    name: str
    precision: Precision = Field(description="Of the route: exact or approximate.")
    grade: Grade
    current_stage: StageName
    lifecycle_status: LifecycleStatus
    geometry: LineGeometry
    sections: list[LineSection]
    nodes: list[LineNode]


class LineDetail(Line):
    project: ProjectDetail
