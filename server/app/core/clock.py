"""The calendar date that all date rules use."""

from datetime import date, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends

SEOUL_TIME_ZONE = ZoneInfo("Asia/Seoul")


def get_today() -> date:
    return datetime.now(SEOUL_TIME_ZONE).date()


Today = Annotated[date, Depends(get_today)]
