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


class ProjectResult(ApiModel):
    project: Project
    matched_name: str | None = Field(
        description="The station, interchange or alias that matched. Null when the title matched."
    )


class SearchResults(ApiModel):
    """Each group is ordered from the best match."""

    addresses: list[AddressResult] = Field(default_factory=list)
    regions: list[Region] = Field(default_factory=list)
    projects: list[ProjectResult] = Field(default_factory=list)
    complexes: list[Complex] = Field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not (self.addresses or self.regions or self.projects or self.complexes)
