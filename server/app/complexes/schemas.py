from app.core.schemas import ApiModel
from app.projects.schemas import Project, ProjectLocation


class ComplexMarker(ApiModel):
    id: str
    name: str
    lat: float
    lng: float
    households: int | None


class Complex(ComplexMarker):
    address: str
    floor_area_ratio: float | None
    coverage_ratio: float | None
    completion_year: int | None
    region_code: str
    region_label: str


class NearbyProject(ApiModel):
    project: Project
    distance_m: float
    location: ProjectLocation


class ComplexProjects(ApiModel):
    items: list[NearbyProject]
    unknown_location_projects: list[Project]
