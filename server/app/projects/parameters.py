"""Query parameters of the project routes."""

from pydantic import Field

from app.core.enums import Grade, Precision, ProjectType, StageName, Subtype
from app.core.field_types import RegionCode
from app.core.parameters import CURSOR_DESCRIPTION, BboxListParameters, CommaSeparated
from app.core.schemas import ApiModel


class ProjectFilters(ApiModel):
    types: CommaSeparated[ProjectType] = Field(default_factory=list)
    subtypes: CommaSeparated[Subtype] = Field(default_factory=list)
    stages: CommaSeparated[StageName] = Field(default_factory=list)
    grades: CommaSeparated[Grade] = Field(default_factory=list)
    precisions: CommaSeparated[Precision] = Field(default_factory=list)


class ProjectListParameters(ProjectFilters, BboxListParameters):
    region_code: RegionCode | None = Field(
        default=None, description="Matches the projects that this region's counts cover."
    )


class ClusterListParameters(ProjectFilters):
    cursor: str | None = Field(
        default=None, pattern=r"^[0-9]{1,9}$", description=CURSOR_DESCRIPTION
    )
