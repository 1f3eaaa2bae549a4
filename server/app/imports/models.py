"""The history of imports, which editors review row by row."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlmodel import Field, SQLModel

from app.core.columns import define_creation_time_field, define_enum_field, define_json_field
from app.core.enums import RecordKind


class Outcome(StrEnum):
    CREATED = auto()
    UPDATED = auto()
    UNCHANGED = auto()
    MERGED = auto()
    SKIPPED = auto()
    REJECTED = auto()


OUTCOME_LABELS = {
    Outcome.CREATED: "신규",
    Outcome.UPDATED: "변경",
    Outcome.UNCHANGED: "변경 없음",
    Outcome.MERGED: "병합",
    Outcome.SKIPPED: "제외",
    Outcome.REJECTED: "오류",
}


class ImportRunRow(SQLModel, table=True):
    """One import of one file."""

    __tablename__ = "import_run"

    id: int = Field(default=None, primary_key=True)
    format_name: str
    file_name: str
    author: str
    source: dict[str, Any] | None = define_json_field(nullable=True)
    # The number of rows of each `Outcome`.
    outcome_counts: dict[str, int] = define_json_field()
    # The titles, by record ID, of the published records that only an earlier edition lists.
    missing_titles: dict[str, str] = define_json_field()
    # The optional columns of the format that the header lacks, or names in another way.
    absent_columns: list[str] = define_json_field()
    created_at: datetime = define_creation_time_field()


class ImportResultRow(SQLModel, table=True):
    """The outcome of one row of an imported file."""

    __tablename__ = "import_result"

    run_id: int = Field(foreign_key="import_run.id", ondelete="CASCADE", primary_key=True)
    row_number: int = Field(primary_key=True)
    outcome: Outcome = define_enum_field(Outcome)
    record_id: str | None
    title: str | None
    column_name: str | None
    reason: str | None
    warnings: list[str] = define_json_field()
    # The cells of a rejected row by column name, so that an editor can download and correct it.
    cells: dict[str, str] | None = define_json_field(nullable=True)
    # None once the draft is published, discarded or replaced by a later import.
    draft_id: int | None = Field(foreign_key="draft.id", ondelete="SET NULL", index=True)


class ImportKeyRow(SQLModel, table=True):
    """Maps both keys of a record to its ID, for formats whose ID column is optional."""

    __tablename__ = "import_key"

    format_name: str = Field(primary_key=True)
    key: str = Field(primary_key=True)
    record_id: str
    # The import that first stated the key.
    run_id: int = Field(foreign_key="import_run.id")


class ImportStateChangeRow(SQLModel, table=True):
    """The undo log of the import states that an unpublished import saved without a draft."""

    __tablename__ = "import_state_change"

    run_id: int = Field(foreign_key="import_run.id", ondelete="CASCADE", primary_key=True)
    record_id: str = Field(primary_key=True)
    record_kind: RecordKind = define_enum_field(RecordKind)
    old_state: dict[str, Any] | None = define_json_field(nullable=True)
    new_state: dict[str, Any] = define_json_field()
