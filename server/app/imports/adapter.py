"""The interface between a file format and the import pipeline."""

import re
import unicodedata
from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from hashlib import sha256
from typing import Any, ClassVar

from sqlmodel import Session

from app.core.enums import RecordKind
from app.imports.errors import ImportFileError, MissingSourceError
from app.imports.table.dates import parse_date
from app.imports.table.headers import Column
from app.imports.table.reader import read_table
from app.imports.table.rows import Row
from app.publishing.inputs import ProjectInput, RecordInput, SourceInput
from app.publishing.models import RecordRow


@dataclass(frozen=True)
class ImportContext:
    session: Session
    run_id: int
    today: date
    # Every data row of the file, for rules that compare rows.
    rows: Sequence[Row]
    # The dataset page that the editor gave for the whole file.
    source: SourceInput | None = None

    def require_source(self) -> SourceInput:
        if self.source is None:
            raise MissingSourceError
        return self.source

    def find_edition_date(self, column: str) -> date:
        """Return the date of the source or, without one, the newest past date in `column`."""
        if self.source:
            return self.source.published_at
        dates = (row.get_value(column, parse_date) for row in self.rows)
        past_dates = [value for value in dates if value and value <= self.today]
        if self.rows and not past_dates:
            raise ImportFileError(
                f"{column} 열에서 지난 날짜를 읽지 못해 파일의 기준일을 알 수 없어요. "
                "2026-03-05처럼 적거나 출처를 넣어 주세요."
            )
        return max(past_dates, default=self.today)

    def get_published_project(self, record_id: str) -> ProjectInput | None:
        record = self.session.get(RecordRow, (RecordKind.PROJECT, record_id))
        return ProjectInput.model_validate(record.payload) if record else None


@dataclass(frozen=True)
class ImportedRecord:
    """What a file states about one record. The pipeline merges it with the published version."""

    record: RecordInput
    # Holds the draft for an editor, who reads this note. `--publish` skips such a draft.
    review_note: str | None = None
    # The date as of which the values hold. By default, the date of the record's newest source.
    stated_at: date | None = None
    # True if the location is inexact only because the row has no usable coordinates.
    is_location_estimated: bool = False
    # JSON that an adapter accumulates over several files. A record that has it was rebuilt from
    # all those files, so it applies even when the current file is older than they are.
    evidence: dict[str, Any] | None = None


class ImportFormat:
    """The layout of a file."""

    name: ClassVar[str]
    # The name that editors see.
    label: ClassVar[str]
    columns: ClassVar[Sequence[Column]]
    requires_source: ClassVar[bool] = False
    # True for a format whose files have a date only if they are given a source.
    has_optional_source: ClassVar[bool] = False
    # False for a format that cannot be filled in as a CSV file.
    has_template: ClassVar[bool] = True

    @classmethod
    def read_rows(cls, content: bytes) -> list[Row]:
        return read_table(content, cls.columns)

    @classmethod
    def list_absent_columns(cls, row: Row) -> list[str]:
        return [column.name for column in cls.columns if column.name not in row.cells]


class Adapter(ImportFormat, ABC):
    """Converts the rows of one file to input schemas.

    The pipeline calls `get_record_key` for each row, then `build_record` once for the rows that
    share a key. Either can raise `row.build_skip(...)` or `row.build_rejection(...)`.
    """

    record_kind: ClassVar[RecordKind] = RecordKind.PROJECT
    # Starts the ID of each record. None means that the record key is the ID.
    id_prefix: ClassVar[str | None] = None
    # False if each file lists different records, so that an absent record is not reported.
    has_editions: ClassVar[bool] = True
    # For a format that only supplements published records, the fields that it states.
    stated_fields: ClassVar[frozenset[str] | None] = None

    def __init__(self, context: ImportContext) -> None:
        self.context = context

    @property
    def namespace(self) -> str:
        """Formats that share an `id_prefix` describe the same records, and count as one."""
        return self.id_prefix or self.name

    @abstractmethod
    def get_record_key(self, row: Row) -> str:
        """Return the text that identifies the row's record in every edition of the file."""

    def get_fallback_key(self, row: Row) -> str | None:
        """Return the key that the row would have in an edition without the ID column."""
        return None

    @abstractmethod
    def build_record(self, record_id: str, rows: Sequence[Row]) -> ImportedRecord:
        """Build one record. `rows[0]` gets its outcome, and the other rows count as merged."""

    def build_record_id(self, key: str) -> str:
        if self.id_prefix is None:
            return key
        return f"{self.id_prefix}-{sha256(key.encode()).hexdigest()[:12]}"


def reject_conflicting_rows(rows: Sequence[Row], key_column: str) -> None:
    """Reject each row that has the key of `rows[0]` but other values."""
    for row in rows[1:]:
        if row.cells != rows[0].cells:
            message = f"{rows[0].number}행과 겹치는데 내용이 달라요."
            row.error = row.build_rejection(key_column, message)


def build_record_key(*parts: str) -> str:
    """Build a record key that ignores spaces, case and character width."""
    return re.sub(r"\s", "", unicodedata.normalize("NFKC", "|".join(parts))).casefold()
