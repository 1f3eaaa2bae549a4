from sqlalchemy import PrimaryKeyConstraint
from sqlmodel import Field, SQLModel

from app.core.columns import define_enum_field
from app.core.enums import Grade, RegionLevel, StageName


class RegionRow(SQLModel, table=True):
    __tablename__ = "region"

    code: str = Field(primary_key=True, max_length=10)
    name: str  # 장안구
    label: str  # 경기 수원시 장안구
    parent_name: str | None  # 경기도 수원시
    level: RegionLevel = define_enum_field(RegionLevel)
    parent_code: str | None = Field(foreign_key="region.code")
    lat: float
    lng: float
    west: float
    south: float
    east: float
    north: float


class RegionCountRow(SQLModel, table=True):
    __tablename__ = "region_count"
    __table_args__ = (PrimaryKeyConstraint("region_code", "grade", "stage"),)

    region_code: str = Field(foreign_key="region.code")
    grade: Grade = define_enum_field(Grade)
    stage: StageName = define_enum_field(StageName)
    project_count: int
