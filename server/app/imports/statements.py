"""What a file states about a record, as stored in the record's `import_state`."""

import json
from datetime import date
from hashlib import sha256
from typing import Any

from pydantic import BaseModel

from app.core.enums import DatePrecision, Precision
from app.imports.adapter import Adapter, ImportedRecord
from app.imports.field_values import FieldValues, flatten_payload, list_changed_paths
from app.imports.table.rows import Row


class Statement(BaseModel):
    stated_at: date
    # True if the file has no date. `stated_at` is then the day of the import, an upper bound.
    is_undated: bool = False
    values: FieldValues
    # The optional columns that no edition has had so far.
    unused_columns: list[str] = []

    def hash_values(self) -> str:
        return sha256(json.dumps(self.values, sort_keys=True).encode()).hexdigest()[:16]


class ImportState(BaseModel):
    # The `Adapter.namespace` of the import that wrote this state.
    namespace: str | None = None
    statements: dict[str, Statement] = {}
    evidence: dict[str, Any] | None = None
    # The hashes of the published statements that later ones replaced.
    superseded_hashes: list[str] = []

    def list_superseded_hashes(self, namespace: str, statement: Statement) -> list[str]:
        """Return the value that `superseded_hashes` has once `statement` is published."""
        previous = self.statements.get(namespace)
        if previous is None or previous.values == statement.values:
            return self.superseded_hashes
        return sorted({*self.superseded_hashes, previous.hash_values()} - {statement.hash_values()})


def build_statement(
    adapter: Adapter,
    row: Row,
    imported: ImportedRecord,
    state: ImportState,
    current_values: FieldValues,
) -> Statement:
    """A file without any date counts as of the day on which it first states its values."""
    previous = state.statements.get(adapter.namespace)
    fields = adapter.stated_fields or imported.record.model_fields_set
    values = flatten_payload(imported.record.model_dump(mode="json"), fields)
    values = retain_known_dates(values, previous.values if previous else current_values)
    stated_at = imported.stated_at or get_source_date(values)
    if stated_at is None and adapter.context.source:
        stated_at = adapter.context.source.published_at
    is_undated = stated_at is None
    absent_columns = adapter.list_absent_columns(row)
    unused_columns = [
        name for name in absent_columns if not previous or name in previous.unused_columns
    ]

    if previous and imported.evidence is None:
        # An emptied cell retracts a value. A dropped column or an unreadable cell does not.
        if row.warnings or absent_columns != unused_columns:
            values = retain_omitted_values(values, previous.values)
            if imported.is_location_estimated:
                values = retain_exact_location(values, previous.values)
        if is_repeated_by_new_edition(previous.values, values):
            values = previous.values
        if is_undated and values == previous.values:
            stated_at, is_undated = previous.stated_at, previous.is_undated
    return Statement(
        stated_at=stated_at or adapter.context.today,
        is_undated=is_undated,
        values=values,
        unused_columns=unused_columns,
    )


def get_source_date(values: FieldValues) -> date | None:
    sources = values.get("sources", [])
    return max((date.fromisoformat(source["published_at"]) for source in sources), default=None)


def get_known_date(state: ImportState, namespace: str, current_values: FieldValues) -> date:
    """Return the date of the newest edition that the record reflects, or `date.min`."""
    if previous := state.statements.get(namespace):
        return date.min if previous.is_undated else previous.stated_at
    return get_source_date(current_values) or date.min


def is_order_unknown(
    statement: Statement, namespace: str, state: ImportState, published_state: ImportState
) -> bool:
    """Return whether an undated edition leaves open if `statement` predates the published ones."""
    if statement.is_undated:
        return True
    editions = (state.statements.get(namespace), published_state.statements.get(namespace))
    return any(edition and edition.is_undated for edition in editions) and any(
        published.stated_at > statement.stated_at
        for published in published_state.statements.values()
    )


def retain_omitted_values(stated_values: FieldValues, previous_values: FieldValues) -> FieldValues:
    """Add the omitted `previous_values`, except a target date that has become a target text."""
    return {
        path: value
        for path, value in previous_values.items()
        if path.replace("target_dates.", "target_texts.") not in stated_values
    } | stated_values


def retain_exact_location(stated_values: FieldValues, previous_values: FieldValues) -> FieldValues:
    location = previous_values["location"]
    is_same_address = stated_values["address"] == previous_values["address"]
    if is_same_address and location["precision"] == Precision.EXACT:
        return stated_values | {"location": location}
    return stated_values


def retain_known_dates(stated_values: FieldValues, known_values: FieldValues) -> FieldValues:
    """Return `stated_values` with each upper bound replaced by a known date within that bound."""
    return stated_values | {
        path: known_values[path]
        for path, value in stated_values.items()
        if path.startswith("actual_dates.")
        and value["precision"] == DatePrecision.UPPER_BOUND
        and path in known_values
        and known_values[path]["date"] <= value["date"]
    }


def is_repeated_by_new_edition(previous_values: FieldValues, stated_values: FieldValues) -> bool:
    """Return whether the edition of the dataset is the only difference."""
    is_dataset = all(source["is_dataset"] for source in stated_values.get("sources", []))
    return is_dataset and list_changed_paths(previous_values, stated_values) == ["sources"]
