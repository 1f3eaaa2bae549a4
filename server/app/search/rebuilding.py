"""Rebuilds the search entries after a release has changed how they are derived."""

from hashlib import sha256
from pathlib import Path

from sqlalchemy import text
from sqlmodel import Session, col, not_, select

from app.addresses import parser
from app.complexes import schemas as complex_schemas
from app.core import labels
from app.core.bulk import BATCH_SIZE, split_into_batches
from app.publishing.inputs import INPUT_CLASS_BY_KIND
from app.publishing.models import RecordRow
from app.publishing.publish import acquire_publish_lock
from app.regions import former_names
from app.regions.bundled_files import BUNDLED_DATA_DIRECTORY, BundledFile
from app.search.indexing import update_search_entries

# The code and data from which entries are derived.
SOURCE_PATHS = [
    *sorted(Path(__file__).parent.glob("*.py")),
    Path(parser.__file__),
    Path(complex_schemas.__file__),
    Path(labels.__file__),
    Path(former_names.__file__),
    *(BUNDLED_DATA_DIRECTORY / name for name in BundledFile),
]
# The comment of this index holds the hash of the SOURCE_PATHS with which it was last rebuilt.
INDEX_NAME = "search_entry_size"


def hash_sources() -> str:
    return sha256(b"".join(path.read_bytes() for path in SOURCE_PATHS)).hexdigest()


def rebuild_stale_search_entries(session: Session) -> None:
    """Rebuild every entry, unless SOURCE_PATHS are as at the last rebuild. The caller commits."""
    source_hash = hash_sources()
    select_hash = text(f"SELECT obj_description('{INDEX_NAME}'::regclass, 'pg_class')")
    if session.scalar(select_hash) == source_hash:
        return
    acquire_publish_lock(session)
    statement = select(RecordRow).where(not_(col(RecordRow.is_withdrawn)))
    rows = session.exec(statement.execution_options(yield_per=BATCH_SIZE))
    records = (INPUT_CLASS_BY_KIND[row.kind].model_validate(row.payload) for row in rows)
    for batch in split_into_batches(records):
        update_search_entries(session, batch)
    session.connection().execute(text(f"COMMENT ON INDEX {INDEX_NAME} IS '{source_hash}'"))
