from typing import Any

from geoalchemy2 import Geometry
from sqlalchemy import Column
from sqlmodel import Field, SQLModel

from app.core.spatial import SRID


class LineRow(SQLModel, table=True):
    __tablename__ = "line"

    id: str = Field(foreign_key="project.id", ondelete="CASCADE", primary_key=True)
    route: Any = Field(sa_column=Column(Geometry("MULTILINESTRING", srid=SRID), nullable=False))
    # The serialized `Line` schema.
    summary_json: str
