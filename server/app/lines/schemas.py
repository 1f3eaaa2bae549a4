from typing import Literal

from pydantic import Field

from app.core.enums import Grade, LifecycleStatus, LineMode, NodeKind, Precision, StageName
from app.core.schemas import ApiModel
from app.projects.schemas import ProjectDetail


class LineGeometry(ApiModel):
    """GeoJSON with one part per section, in section order. A position is [lng, lat]."""

    type: Literal["MultiLineString"] = "MultiLineString"
    coordinates: list[list[list[float]]]


class LineSection(ApiModel):
    name: str
    stage: StageName
    from_name: str = Field(alias="from")
    to_name: str = Field(alias="to")


class LineNode(ApiModel):
    name: str
    kind: NodeKind
    lat: float | None
    lng: float | None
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
