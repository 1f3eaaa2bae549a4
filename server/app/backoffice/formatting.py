"""Values as editors read and type them."""

from datetime import datetime

from app.core.clock import SEOUL_TIME_ZONE
from app.core.enums import DatePrecision
from app.core.partial_date import PartialDate, format_date, format_partial_date
from app.regions.directory import get_region_directory

UPPER_BOUND_SUFFIX = "이전"


def format_number(value: float) -> str:
    return f"{value:,}".removesuffix(".0")


def format_time(value: datetime) -> str:
    return f"{value.astimezone(SEOUL_TIME_ZONE):%Y.%m.%d %H:%M}"


def format_actual_date(value: PartialDate) -> str:
    """Residents see an upper bound as unpublished. Editors see the bound itself."""
    if value.precision is DatePrecision.UPPER_BOUND:
        return f"{format_date(value.date)} {UPPER_BOUND_SUFFIX}"
    return format_partial_date(value)


def get_region_labels() -> dict[str, str]:
    """Return the labels by code. In code order, each region precedes the regions inside it."""
    return dict(sorted((region.code, region.label) for region in get_region_directory().regions))
