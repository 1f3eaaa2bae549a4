from typing import Annotated

from fastapi import APIRouter, Query

from app.core.api_database import ApiDatabase, ApiSession
from app.core.errors import RecordNotFoundError, describe_errors
from app.core.field_types import RecordId
from app.core.raw_json import RawJsonResponse
from app.core.schemas import Page
from app.projects.clusters import fetch_cluster_page_json
from app.projects.parameters import ClusterListParameters, ProjectListParameters
from app.projects.queries import fetch_project_page_json, find_project_detail
from app.projects.schemas import Cluster, Project, ProjectDetail

router = APIRouter(tags=["projects"])


@router.get("/projects", response_model=Page[Project])
async def list_projects(
    database: ApiDatabase, parameters: Annotated[ProjectListParameters, Query()]
) -> RawJsonResponse:
    """List the projects that are not cancelled, the projects of lines included.

    `bbox` matches a project with any location inside it, and the unknown-location projects of the
    cities and districts whose bounding box intersects it.
    """
    return RawJsonResponse(await fetch_project_page_json(database, parameters))


@router.get("/projects/{id}", responses=describe_errors(404))
async def get_project(session: ApiSession, id: RecordId) -> ProjectDetail:
    project = await find_project_detail(session, id)
    if project is None:
        raise RecordNotFoundError("project", id)
    return project


@router.get("/clusters", response_model=Page[Cluster])
async def list_clusters(
    database: ApiDatabase, parameters: Annotated[ClusterListParameters, Query()]
) -> RawJsonResponse:
    """Count the projects that have a pin: no line, cancelled or unknown-location project."""
    return RawJsonResponse(await fetch_cluster_page_json(database, parameters))
