from datetime import date

from pydantic import Field

from app.core.enums import DatePrecision, Grade, RegionLevel, StageName
from app.core.schemas import ApiModel, Coordinate
from app.projects.schemas import Project


class Bounds(ApiModel):
    west: float
    south: float
    east: float
    north: float


class Region(ApiModel):
    code: str
    name: str = Field(examples=["장안구"])
    label: str = Field(examples=["경기 수원시 장안구"])
    level: RegionLevel
    parent_code: str | None
    center: Coordinate
    bbox: Bounds


class RegionCount(ApiModel):
    grade: Grade
    stage: StageName
    n: int


class UpcomingTarget(ApiModel):
    project: Project
    stage: StageName
    target_date: date
    date_precision: DatePrecision


class RegionDetail(Region):
    parent_name: str | None = Field(examples=["경기도 수원시"])
    counts: list[RegionCount] = Field(description="All 16 grade and stage pairs.")
    upcoming_targets: list[UpcomingTarget] = Field(description="The next 10, soonest first.")
