"""The interface between a file format and the import pipeline."""

import re
import unicodedata
from abc import ABC, abstractmethod
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from hashlib import sha256
from typing import Any, ClassVar

from sqlmodel import Session

from app.core.enums import RecordKind
from app.imports.errors import ImportFileError
from app.imports.table.headers import Column
from app.imports.table.reader import read_table
from app.imports.table.rows import Row
from app.publishing.inputs import ProjectInput, RecordInput, SourceInput


@dataclass(frozen=True)
class ImportContext:
    session: Session
    today: date
    # Every data row of the file, for rules that compare rows.
    rows: Sequence[Row]
    # The dataset page that the editor gave for the whole file.
    source: SourceInput | None = None
    # The payloads of the published records of the adapter's `record_kind`, by record ID.
    published_payloads: Mapping[str, dict[str, Any]] = field(default_factory=dict)
    # The last `ImportedRecord.evidence` of each record, from its pending draft if it has one.
    evidence_by_id: Mapping[str, dict[str, Any]] = field(default_factory=dict)

    def require_source(self) -> SourceInput:
        if self.source is None:
            raise ImportFileError("이 형식은 출처(제목, 기관, 일자, URL)가 필요합니다.")
        return self.source

    def get_published_project(self, record_id: str) -> ProjectInput | None:
        payload = self.published_payloads.get(record_id)
        return ProjectInput.model_validate(payload) if payload else None


@dataclass(frozen=True)
class ImportedRecord:
    """What a file states about one record. The pipeline merges it with the published version."""

    record: RecordInput
    # Holds the draft for an editor, who reads this note. `--publish` leaves such a draft alone.
    review_note: str | None = None
    # The date as of which the values hold. By default, the date of the record's newest source.
    stated_at: date | None = None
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

    @classmethod
    def read_rows(cls, content: bytes) -> list[Row]:
        return read_table(content, cls.columns)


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

    def __init__(self, context: ImportContext) -> None:
        self.context = context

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


def join_key_parts(*parts: str) -> str:
    """Build a record key that ignores spaces, case and character width."""
    return re.sub(r"\s", "", unicodedata.normalize("NFKC", "|".join(parts))).casefold()
