"""Assigns each row the ID that its record has in every edition of the file."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from app.imports.adapter import Adapter
from app.imports.errors import RowError
from app.imports.models import ImportKeyRow
from app.imports.table.rows import Row


def group_rows_by_record_id(adapter: Adapter, rows: Sequence[Row]) -> dict[str, list[Row]]:
    """Group `rows` by record. A row without a key gets its `error` set instead."""
    rows_by_key = defaultdict(list)
    for row in rows:
        if row.error is None:
            try:
                rows_by_key[adapter.get_record_key(row)].append(row)
            except RowError as error:
                row.error = error

    known_ids = load_record_ids(adapter.context.session, adapter.name)
    used_ids = {known_ids.get(key) or adapter.build_record_id(key) for key in rows_by_key}
    new_ids = {}
    rows_by_id = defaultdict(list)
    for key, key_rows in rows_by_key.items():
        record_id = known_ids.get(key) or adapter.build_record_id(key)
        if fallback_key := adapter.get_fallback_key(key_rows[0]):
            # A new code takes the ID of its fallback key, unless another code has that ID.
            fallback_id = known_ids.get(fallback_key) or adapter.build_record_id(fallback_key)
            if key not in known_ids and fallback_id not in used_ids:
                record_id = fallback_id
                used_ids.add(record_id)
            new_ids[key] = record_id
            new_ids.setdefault(fallback_key, record_id)
        rows_by_id[record_id].extend(key_rows)
    save_record_ids(adapter, new_ids)
    return rows_by_id


def load_record_ids(session: Session, format_name: str) -> dict[str, str]:
    statement = select(ImportKeyRow.key, ImportKeyRow.record_id)
    return dict(session.exec(statement.where(ImportKeyRow.format_name == format_name)).all())


def save_record_ids(adapter: Adapter, ids_by_key: dict[str, str]) -> None:
    session, run_id = adapter.context.session, adapter.context.run_id
    key_rows = [
        {"format_name": adapter.name, "key": key, "record_id": record_id, "run_id": run_id}
        for key, record_id in ids_by_key.items()
    ]
    if key_rows:
        session.connection().execute(insert(ImportKeyRow).on_conflict_do_nothing(), key_rows)
