"""Column definitions that several table models share."""

from enum import StrEnum
from typing import Any

from geoalchemy2 import Geometry
from pydantic.alias_generators import to_snake
from sqlalchemy import Column, Computed, DateTime, Enum, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from app.core.spatial import SRID


def define_enum_field(enum_class: type[StrEnum], *, nullable: bool = False) -> Any:
    """Define a column of a PostgreSQL enum type that holds the values of `enum_class`."""
    column_type = Enum(
        enum_class,
        name=f"{to_snake(enum_class.__name__)}_enum",
        values_callable=lambda members: [member.value for member in members],
    )
    return Field(sa_column=Column(column_type, nullable=nullable))


def define_json_field(*, nullable: bool = False) -> Any:
    return Field(sa_column=Column(JSONB(none_as_null=True), nullable=nullable))


def define_point_field() -> Any:
    """Define an indexed PostGIS point that PostgreSQL computes from the `lng` and `lat` columns."""
    return Field(
        default=None,
        sa_column=Column(
            Geometry("POINT", srid=SRID),
            Computed(f"ST_SetSRID(ST_MakePoint(lng, lat), {SRID})", persisted=True),
        ),
    )


def define_creation_time_field() -> Any:
    return Field(
        default=None,
        sa_column=Column(DateTime(timezone=True), nullable=False, server_default=func.now()),
    )
