"""Size classes. A grade classifies size and is not a score."""

from app.core.enums import Grade, SizeMetric, Subtype
from app.projects.schemas import ProjectSize
from app.publishing.inputs import FactsInput

# The smallest sizes of grades S, A and B.
Thresholds = tuple[int, int, int]

LINE_THRESHOLDS = {SizeMetric.LENGTH_KM: (40, 10, 4)}
INDUSTRIAL_SITE_THRESHOLDS = {SizeMetric.SITE_AREA_M2: (3_000_000, 1_000_000, 300_000)}
BUILDING_THRESHOLDS = {SizeMetric.FLOOR_AREA_M2: (100_000, 30_000, 5_000)}
HOUSING_THRESHOLDS = {SizeMetric.HOUSEHOLD_COUNT: (2_000, 1_000, 300)}

# A subtype is graded by the first of its metrics that a source states.
SIZE_THRESHOLDS: dict[Subtype, dict[SizeMetric, Thresholds]] = {
    Subtype.RAIL: LINE_THRESHOLDS,
    Subtype.ROAD: LINE_THRESHOLDS,
    Subtype.STATION: {},
    Subtype.INTERCHANGE: {},
    Subtype.INDUSTRIAL_COMPLEX: INDUSTRIAL_SITE_THRESHOLDS,
    Subtype.LOGISTICS_COMPLEX: INDUSTRIAL_SITE_THRESHOLDS,
    Subtype.FACTORY: {SizeMetric.FLOOR_AREA_M2: (300_000, 100_000, 30_000)},
    Subtype.SCHOOL: {SizeMetric.CLASS_COUNT: (60, 36, 18), **BUILDING_THRESHOLDS},
    Subtype.PARK: {SizeMetric.SITE_AREA_M2: (1_000_000, 100_000, 30_000)},
    Subtype.HOSPITAL: {SizeMetric.BED_COUNT: (800, 301, 100), **BUILDING_THRESHOLDS},
    Subtype.CULTURAL_FACILITY: BUILDING_THRESHOLDS,
    Subtype.PUBLIC_OFFICE: BUILDING_THRESHOLDS,
    Subtype.REDEVELOPMENT: HOUSING_THRESHOLDS,
    Subtype.RECONSTRUCTION: HOUSING_THRESHOLDS,
    Subtype.SMALL_BLOCK: HOUSING_THRESHOLDS,
    Subtype.REMODELING: HOUSING_THRESHOLDS,
}


def find_size(subtype: Subtype, facts: FactsInput) -> ProjectSize | None:
    for metric in SIZE_THRESHOLDS[subtype]:
        if (value := getattr(facts, metric)) is not None:
            return ProjectSize(metric=metric, value=value)
    return None


def calculate_grade(subtype: Subtype, facts: FactsInput) -> Grade:
    """Return the grade that the size implies. An unpublished size is grade C."""
    if size := find_size(subtype, facts):
        thresholds = SIZE_THRESHOLDS[subtype][size.metric]
        for grade, minimum in zip((Grade.S, Grade.A, Grade.B), thresholds, strict=True):
            if size.value >= minimum:
                return grade
    return Grade.C
