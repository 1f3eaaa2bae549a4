"""Enumerations shared by the tables, the input schemas and the API."""

from enum import StrEnum, auto


class ProjectType(StrEnum):
    TRANSPORT = auto()
    JOBS = auto()
    INFRA = auto()
    HOUSING = auto()


class Subtype(StrEnum):
    RAIL = auto()
    ROAD = auto()
    STATION = auto()
    INTERCHANGE = auto()
    INDUSTRIAL_COMPLEX = auto()
    LOGISTICS_COMPLEX = auto()
    FACTORY = auto()
    SCHOOL = auto()
    PARK = auto()
    HOSPITAL = auto()
    CULTURAL_FACILITY = auto()
    PUBLIC_OFFICE = auto()
    REDEVELOPMENT = auto()
    RECONSTRUCTION = auto()
    SMALL_BLOCK = auto()
    REMODELING = auto()


SUBTYPES_BY_TYPE = {
    ProjectType.TRANSPORT: (Subtype.RAIL, Subtype.ROAD, Subtype.STATION, Subtype.INTERCHANGE),
    ProjectType.JOBS: (Subtype.INDUSTRIAL_COMPLEX, Subtype.LOGISTICS_COMPLEX, Subtype.FACTORY),
    ProjectType.INFRA: (
        Subtype.SCHOOL,
        Subtype.PARK,
        Subtype.HOSPITAL,
        Subtype.CULTURAL_FACILITY,
        Subtype.PUBLIC_OFFICE,
    ),
    ProjectType.HOUSING: (
        Subtype.REDEVELOPMENT,
        Subtype.RECONSTRUCTION,
        Subtype.SMALL_BLOCK,
        Subtype.REMODELING,
    ),
}
TYPE_BY_SUBTYPE = {
    subtype: project_type
    for project_type, subtypes in SUBTYPES_BY_TYPE.items()
    for subtype in subtypes
}


class Grade(StrEnum):
    S = "S"
    A = "A"
    B = "B"
    C = "C"


class Precision(StrEnum):
    EXACT = auto()
    APPROXIMATE = auto()
    UNKNOWN = auto()


class StageName(StrEnum):
    PLANNED = auto()
    CONFIRMED = auto()
    CONSTRUCTION = auto()
    COMPLETED = auto()

    @property
    def order(self) -> int:
        return STAGE_NAMES.index(self)


STAGE_NAMES = tuple(StageName)


class StageStatus(StrEnum):
    DONE = auto()
    CURRENT = auto()
    FUTURE = auto()


class DatePrecision(StrEnum):
    DAY = auto()
    MONTH = auto()
    QUARTER = auto()
    HALF = auto()
    YEAR = auto()
    UPPER_BOUND = auto()


class LifecycleStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    CANCELLED = auto()


class WorkKind(StrEnum):
    NEW = auto()
    EXTENSION = auto()
    RELOCATION = auto()
    REMODELING = auto()


class SizeMetric(StrEnum):
    """The fact that a grade is derived from. Each value is a field name of ProjectFacts."""

    LENGTH_KM = auto()
    SITE_AREA_M2 = auto()
    FLOOR_AREA_M2 = auto()
    CLASS_COUNT = auto()
    BED_COUNT = auto()
    HOUSEHOLD_COUNT = auto()


class LineMode(StrEnum):
    RAIL = auto()
    ROAD = auto()


class NodeKind(StrEnum):
    STATION = auto()
    INTERCHANGE = auto()


class LocationKind(StrEnum):
    SITE = auto()
    STATION = auto()
    INTERCHANGE = auto()
    ROUTE = auto()


class ChangeKind(StrEnum):
    CREATED = auto()
    STAGE = auto()
    TARGET = auto()
    LOCATION = auto()
    SOURCE = auto()
    PROCEDURE = auto()
    STATUS = auto()


class RegionLevel(StrEnum):
    """A city contains districts (수원시). A district is a leaf: a 시, 군 or 구."""

    PROVINCE = auto()
    CITY = auto()
    DISTRICT = auto()


class RecordKind(StrEnum):
    PROJECT = auto()
    LINE = auto()
    COMPLEX = auto()
