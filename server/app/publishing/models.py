"""Each `payload` is the JSON form of the record's input schema."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import PrimaryKeyConstraint
from sqlmodel import Field, SQLModel

from app.core.columns import define_creation_time_field, define_enum_field, define_json_field
from app.core.enums import RecordKind


class DraftRow(SQLModel, table=True):
    __tablename__ = "draft"

    id: int | None = Field(default=None, primary_key=True)
    record_kind: RecordKind = define_enum_field(RecordKind)
    record_id: str = Field(index=True)
    # None withdraws the record.
    payload: dict[str, Any] | None = define_json_field(nullable=True)
    # The version that the payload was derived from, or 0 for a new record.
    base_version: int
    author: str
    # The editor's explanation. Required to move a stage back.
    reason: str | None = None
    # Set when an editor must review the draft before it is published.
    review_note: str | None = None
    # Set by an import, and copied to `RecordRow.import_state` on publish.
    import_state: dict[str, Any] | None = define_json_field(nullable=True)
    created_at: datetime = define_creation_time_field()


@dataclass
class ImportedDraft:
    """The values of a DraftRow. Building that ORM object would take a seventh of an import."""

    record_kind: RecordKind
    record_id: str
    payload: dict[str, Any]
    base_version: int
    author: str
    reason: str | None
    review_note: str | None
    import_state: dict[str, Any]
    id: int | None = None


Draft = DraftRow | ImportedDraft


class RecordRow(SQLModel, table=True):
    """The latest published version of a record, in editable form."""

    __tablename__ = "record"
    __table_args__ = (PrimaryKeyConstraint("kind", "id"),)

    kind: RecordKind = define_enum_field(RecordKind)
    id: str
    version: int
    payload: dict[str, Any] = define_json_field()
    is_withdrawn: bool
    # What imports last stated, which lets a re-import tell editor corrections from file values.
    import_state: dict[str, Any] | None = define_json_field(nullable=True)


class RecordVersionRow(SQLModel, table=True):
    """The audit entry of one published version."""

    __tablename__ = "record_version"
    __table_args__ = (PrimaryKeyConstraint("record_kind", "record_id", "version"),)

    record_kind: RecordKind = define_enum_field(RecordKind)
    record_id: str
    version: int
    # None for a withdrawal.
    payload: dict[str, Any] | None = define_json_field(nullable=True)
    author: str
    reason: str | None
    published_at: datetime = define_creation_time_field()
