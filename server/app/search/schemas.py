from pydantic import Field

from app.complexes.schemas import Complex
from app.core.enums import Precision
from app.core.schemas import ApiModel
from app.projects.schemas import Project
from app.regions.schemas import Region


class AddressResult(ApiModel):
    """A building, lot, road or dong."""

    label: str = Field(examples=["올림픽로 99", "잠실동"])
    region_code: str
    region_label: str = Field(examples=["서울 송파구"])
    lat: float
    lng: float
    precision: Precision = Field(description="Exact or approximate.")
    radius_m: int | None


class ProjectMatch(ApiModel):
    name: str | None = Field(
        description="The station, interchange or alias that matched. Null when the title matched."
    )
    region_label: str = Field(
        description="The district of the matched station or interchange, if it has a location."
        " Otherwise the project's region, which for a line is its first district.",
        examples=["서울 송파구"],
    )
    other_district_count: int = Field(
        description="The number of other districts in which a line has a location."
        " 0 for a site, and when `regionLabel` is that of a station or interchange."
    )


class ProjectResult(ApiModel):
    project: Project
    match: ProjectMatch


class SearchResults(ApiModel):
    """Each group is ordered from the best match."""

    addresses: list[AddressResult]
    regions: list[Region]
    projects: list[ProjectResult]
    complexes: list[Complex]
    is_similar: bool = Field(
        description="True if nothing matched the text, and the results are those of a similar one."
    )
