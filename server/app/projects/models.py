from datetime import date
from typing import Any

from sqlalchemy import CheckConstraint, Column, Computed, Index, Integer, text
from sqlmodel import Field, SQLModel, col

from app.core.columns import define_enum_field, define_json_field, define_point_field
from app.core.enums import (
    STAGE_NAMES,
    DatePrecision,
    Grade,
    LifecycleStatus,
    LocationKind,
    Precision,
    ProjectType,
    StageName,
    Subtype,
)

PRECISION_RULE = """CASE "precision"
WHEN 'exact' THEN num_nulls(lat, lng) = 0 AND radius_m IS NULL
WHEN 'approximate' THEN num_nulls(lat, lng, radius_m) = 0 AND radius_m > 0
ELSE num_nonnulls(lat, lng, radius_m) = 0 END"""


def define_stage_constraint(stage: StageName) -> CheckConstraint:
    """Require an actual date once `stage` is reached, and allow only a target before that."""
    return CheckConstraint(
        f"""({stage}_date IS NULL) = ({stage}_date_precision IS NULL) AND CASE
WHEN current_stage >= '{stage}' THEN {stage}_date IS NOT NULL AND {stage}_target_text IS NULL
ELSE {stage}_date_precision IS DISTINCT FROM 'upper_bound' END""",
        name=f"project_{stage}_stage",
    )


class ProjectRow(SQLModel, table=True):
    """Each `<stage>_date` is an actual date up to `current_stage`, and a target after it."""

    __tablename__ = "project"
    __table_args__ = (
        CheckConstraint(PRECISION_RULE, name="project_precision"),
        *(define_stage_constraint(stage) for stage in STAGE_NAMES),
        *(Index(f"project_{stage}_date", f"{stage}_date", "id") for stage in STAGE_NAMES[1:]),
        Index(
            "project_unknown_location",
            "region_code",
            postgresql_where=text("precision = 'unknown'"),
        ),
        # Holds every column that /clusters reads, so that it needs no table scan and no sort.
        Index(
            "project_cluster",
            "cluster_cell",
            postgresql_include=[
                "id",
                "lat",
                "lng",
                "type",
                "subtype",
                "grade",
                "precision",
                "current_stage",
                "lifecycle_status",
            ],
        ),
    )

    id: str = Field(primary_key=True)
    type: ProjectType = define_enum_field(ProjectType)
    subtype: Subtype = define_enum_field(Subtype)
    title: str
    region_code: str = Field(foreign_key="region.code", index=True)
    address: str | None
    grade: Grade = define_enum_field(Grade)
    size: dict[str, Any] | None = define_json_field(nullable=True)
    facts: dict[str, Any] = define_json_field()
    precision: Precision = define_enum_field(Precision)
    lat: float | None
    lng: float | None
    radius_m: int | None
    # The row-major index of the project's cell, on a grid of 16 cells per degree.
    cluster_cell: int | None = Field(
        default=None,
        sa_column=Column(
            Integer, Computed("floor(lat * 16) * 360 * 16 + floor(lng * 16)", persisted=True)
        ),
    )
    current_stage: StageName = define_enum_field(StageName)
    planned_date: date | None
    planned_date_precision: DatePrecision | None = define_enum_field(DatePrecision, nullable=True)
    planned_target_text: str | None
    confirmed_date: date | None
    confirmed_date_precision: DatePrecision | None = define_enum_field(DatePrecision, nullable=True)
    confirmed_target_text: str | None
    construction_date: date | None
    construction_date_precision: DatePrecision | None = define_enum_field(
        DatePrecision, nullable=True
    )
    construction_target_text: str | None
    completed_date: date | None
    completed_date_precision: DatePrecision | None = define_enum_field(DatePrecision, nullable=True)
    completed_target_text: str | None
    lifecycle_status: LifecycleStatus = define_enum_field(LifecycleStatus)
    last_activity_at: date
    # The serialized `Project` schema, sources included. List queries concatenate this column
    # instead of building an object per row.
    summary_json: str


# A cancelled project is excluded from the map, distance lists, counts and schedules.
IS_NOT_CANCELLED = col(ProjectRow.lifecycle_status) != LifecycleStatus.CANCELLED


class ProjectLocationRow(SQLModel, table=True):
    """`position` is the location's index in `Project.locations`."""

    __tablename__ = "project_location"
    __table_args__ = (CheckConstraint(PRECISION_RULE, name="project_location_precision"),)

    project_id: str = Field(foreign_key="project.id", ondelete="CASCADE", primary_key=True)
    position: int = Field(primary_key=True)
    kind: LocationKind = define_enum_field(LocationKind)
    name: str | None
    lat: float
    lng: float
    precision: Precision = define_enum_field(Precision)
    radius_m: int | None
    stage: StageName | None = define_enum_field(StageName, nullable=True)
    point: Any = define_point_field()


class ProjectRegionRow(SQLModel, table=True):
    """Links a project to each region that counts it: its districts and all their ancestors."""

    __tablename__ = "project_region"

    region_code: str = Field(foreign_key="region.code", primary_key=True)
    project_id: str = Field(
        foreign_key="project.id", ondelete="CASCADE", primary_key=True, index=True
    )


class ProcedureStepRow(SQLModel, table=True):
    __tablename__ = "procedure_step"
    __table_args__ = (
        Index(
            "procedure_step_one_current",
            "project_id",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    project_id: str = Field(foreign_key="project.id", ondelete="CASCADE", primary_key=True)
    order: int = Field(primary_key=True)
    name: str
    started_at: date | None
    ended_at: date | None
    is_current: bool
