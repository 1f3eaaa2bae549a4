from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query
from pydantic import BeforeValidator

from app.core.api_database import ApiDatabase
from app.core.field_types import normalize_text
from app.core.raw_json import RawJsonResponse
from app.regions.boundaries import get_boundary_index
from app.regions.bundled_files import preload_bundled_files
from app.search.regions import get_dong_name_index, get_region_name_index
from app.search.schemas import SearchResults
from app.search.service import fetch_results_json

MAX_QUERY_LENGTH = 60

# The length is checked after NFC, because decomposed Hangul has up to 3 code points a syllable.
SearchText = Annotated[
    str,
    Query(min_length=1, max_length=MAX_QUERY_LENGTH, examples=["송파 래미안"]),
    BeforeValidator(normalize_text),
]


@asynccontextmanager
async def build_bundled_indexes(app: FastAPI) -> AsyncIterator[None]:
    """Build the in-memory indexes at startup, so that no request waits for them."""
    await preload_bundled_files()
    get_boundary_index()
    get_region_name_index()
    get_dong_name_index()
    yield


router = APIRouter(tags=["search"], lifespan=build_bundled_indexes)


@router.get("/search", response_model=SearchResults)
async def get_search_results(database: ApiDatabase, q: SearchText) -> RawJsonResponse:
    """Search addresses, regions, projects and complexes. A line is found as its project."""
    async with database.open_search_session() as session:
        content = await session.run_sync(lambda _: fetch_results_json(session.sync_session, q))
    # The URL holds the search text, which the phone's HTTP cache would otherwise keep.
    return RawJsonResponse(content, headers={"Cache-Control": "no-store"})
