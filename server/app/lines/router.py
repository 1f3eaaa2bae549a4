from typing import Annotated

from fastapi import APIRouter, Query

from app.core.api_database import ApiDatabase, ApiSession
from app.core.errors import RecordNotFoundError, describe_errors
from app.core.field_types import RecordId
from app.core.parameters import BboxListParameters
from app.core.raw_json import RawJsonResponse
from app.core.schemas import Page
from app.lines.queries import fetch_line_page_json, find_line_detail
from app.lines.schemas import Line, LineDetail

router = APIRouter(tags=["lines"])


@router.get("/lines", response_model=Page[Line])
async def list_lines(
    database: ApiDatabase, parameters: Annotated[BboxListParameters, Query()]
) -> RawJsonResponse:
    """List the lines that are not cancelled. `bbox` matches a line whose route crosses it."""
    return RawJsonResponse(await fetch_line_page_json(database, parameters))


@router.get("/lines/{id}", responses=describe_errors(404))
async def get_line(session: ApiSession, id: RecordId) -> LineDetail:
    line = await find_line_detail(session, id)
    if line is None:
        raise RecordNotFoundError("line", id)
    return line
