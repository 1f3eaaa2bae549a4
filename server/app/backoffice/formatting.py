"""Values as editors read and type them."""

from datetime import datetime

from app.core.clock import SEOUL_TIME_ZONE
from app.core.enums import STAGE_NAMES, DatePrecision
from app.core.labels import STAGE_EVENT_LABELS
from app.core.partial_date import PartialDate, format_date, format_partial_date
from app.projects.models import ProjectRow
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


def format_next_target(project: ProjectRow) -> str:
    """Describe the first dated target of the stages ahead, or return "" if there is none."""
    for stage in STAGE_NAMES[project.current_stage.order + 1 :]:
        if target_date := getattr(project, f"{stage}_date"):
            precision = getattr(project, f"{stage}_date_precision")
            target = PartialDate(date=target_date, precision=precision)
            return f"{format_partial_date(target)} {STAGE_EVENT_LABELS[stage]} 목표"
    return ""


def get_region_labels() -> dict[str, str]:
    """Return the labels by code. In code order, each region precedes the regions inside it."""
    return dict(sorted((region.code, region.label) for region in get_region_directory().regions))
