from typing import Annotated

from fastapi import APIRouter, Query

from app.complexes.nearby import fetch_nearby_projects_json
from app.complexes.queries import fetch_complex_page_json, find_complex
from app.complexes.schemas import Complex, ComplexMarker, ComplexProjects
from app.core.api_database import ApiDatabase, ApiSession
from app.core.errors import RecordNotFoundError, describe_errors
from app.core.field_types import RecordId
from app.core.parameters import BboxListParameters
from app.core.raw_json import RawJsonResponse
from app.core.schemas import Page

router = APIRouter(tags=["complexes"])


@router.get("/complexes", response_model=Page[ComplexMarker])
async def list_complexes(
    database: ApiDatabase, parameters: Annotated[BboxListParameters, Query()]
) -> RawJsonResponse:
    return RawJsonResponse(await fetch_complex_page_json(database, parameters))


@router.get("/complexes/{id}", responses=describe_errors(404))
async def get_complex(session: ApiSession, id: RecordId) -> Complex:
    apartment_complex = await find_complex(session, id)
    if apartment_complex is None:
        raise RecordNotFoundError("complex", id)
    return apartment_complex


@router.get(
    "/complexes/{id}/projects", response_model=ComplexProjects, responses=describe_errors(404)
)
async def list_complex_projects(session: ApiSession, id: RecordId) -> RawJsonResponse:
    """List every project within 3 km that is not cancelled, nearest first.

    `unknownLocationProjects` are those of the cities and districts whose bounding box intersects
    the 3 km circle.
    """
    center = await get_complex(session, id)
    return RawJsonResponse(await fetch_nearby_projects_json(session, center.lat, center.lng))
