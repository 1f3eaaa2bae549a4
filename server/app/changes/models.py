from datetime import date
from typing import Any

from sqlmodel import Field, SQLModel

from app.core.columns import define_enum_field, define_json_field
from app.core.enums import ChangeKind

# The NOTIFY channel on which each publish sends its dataset revision number.
REVISION_CHANNEL = "dataset_revision"


class ChangeEventRow(SQLModel, table=True):
    """`project_id` is not a foreign key, so a withdrawn project keeps its history."""

    __tablename__ = "change_event"

    id: int | None = Field(default=None, primary_key=True)
    project_id: str = Field(index=True)
    region_code: str = Field(foreign_key="region.code")
    kind: ChangeKind = define_enum_field(ChangeKind)
    text: str
    at: date = Field(index=True)
    # Both values are the serialized `ChangeValue` schema.
    old_value: dict[str, Any] | None = define_json_field(nullable=True)
    new_value: dict[str, Any] = define_json_field()


class DatasetRevisionRow(SQLModel, table=True):
    """One row per publish that changed a record. The current revision is the highest number."""

    __tablename__ = "dataset_revision"

    number: int | None = Field(default=None, primary_key=True)
    record_count: int
