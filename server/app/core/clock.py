"""The calendar date that all date rules use."""

from datetime import date, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends

SEOUL_TIME_ZONE = ZoneInfo("Asia/Seoul")


def get_today() -> date:
    return datetime.now(SEOUL_TIME_ZONE).date()


async def provide_today() -> date:
    """FastAPI would run the synchronous `get_today` in its thread pool."""
    return get_today()


Today = Annotated[date, Depends(provide_today)]
