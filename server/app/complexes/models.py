from typing import Any

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from app.core.columns import define_point_field


class ComplexRow(SQLModel, table=True):
    __tablename__ = "complex"
    __table_args__ = (
        CheckConstraint(
            "households > 0 AND floor_area_ratio > 0 AND coverage_ratio > 0",
            name="complex_missing_value_is_null",
        ),
    )

    id: str = Field(primary_key=True)
    name: str
    address: str
    region_code: str = Field(foreign_key="region.code", index=True)
    lat: float
    lng: float
    households: int | None
    floor_area_ratio: float | None
    coverage_ratio: float | None
    completion_year: int | None
    point: Any = define_point_field()
