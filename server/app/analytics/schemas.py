from enum import StrEnum, auto
from typing import Self

from pydantic import ConfigDict, Field, model_validator

from app.core.schemas import ApiModel

MAX_BATCH_SIZE = 50


class AnalyticsEventName(StrEnum):
    SCREEN_VIEWED = auto()
    FILTER_CHANGED = auto()
    SEARCH_SUBMITTED = auto()
    FAVORITE_ADDED = auto()
    SOURCE_OPENED = auto()
    LOAD_FAILED = auto()


class AnalyticsEvent(ApiModel):
    """No field can hold a coordinate, an address or a region finer than a district."""

    model_config = ConfigDict(extra="forbid")

    name: AnalyticsEventName
    screen: str | None = Field(
        default=None,
        pattern=r"^[A-Za-z]{1,40}$",
        description="The route name of the screen. Required for screen_viewed.",
        examples=["RegionDetail"],
    )
    region_code: str | None = Field(
        default=None,
        pattern=r"^[0-9]{5}00000$",
        description="The province, city or district that Region Detail shows.",
    )

    @model_validator(mode="after")
    def validate_screen(self) -> Self:
        if self.name is AnalyticsEventName.SCREEN_VIEWED and self.screen is None:
            raise ValueError("screen is required when name is 'screen_viewed'")
        if self.region_code is not None and self.screen != "RegionDetail":
            raise ValueError("regionCode is allowed only when screen is 'RegionDetail'")
        return self


class AnalyticsBatch(ApiModel):
    model_config = ConfigDict(extra="forbid")

    events: list[AnalyticsEvent] = Field(min_length=1, max_length=MAX_BATCH_SIZE)
