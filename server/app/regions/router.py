from fastapi import APIRouter

from app.core.api_database import ApiSession
from app.core.clock import Today
from app.core.errors import RecordNotFoundError, describe_errors
from app.core.field_types import RegionCode
from app.core.schemas import Page
from app.regions.queries import find_region_detail, list_all_regions
from app.regions.schemas import Region, RegionDetail

router = APIRouter(tags=["regions"])


@router.get("/regions")
async def list_regions() -> Page[Region]:
    """List every province, city and district by code. They fit on one page."""
    return Page[Region](items=list_all_regions(), next_cursor=None)


@router.get("/regions/{code}", responses=describe_errors(404))
async def get_region(session: ApiSession, code: RegionCode, today: Today) -> RegionDetail:
    region = await find_region_detail(session, code, today)
    if region is None:
        raise RecordNotFoundError("region", code)
    return region
