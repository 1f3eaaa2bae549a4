from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from app.regions.directory import get_region_directory
from app.regions.models import RegionRow


def load_bundled_regions(session: Session) -> None:
    """Insert or update a row for every bundled region. The caller commits."""
    column_names = set(RegionRow.model_fields)
    rows = [
        region.model_dump(include=column_names, by_alias=False)
        for region in get_region_directory().regions
    ]
    statement = insert(RegionRow).values(rows)
    session.exec(
        statement.on_conflict_do_update(
            index_elements=["code"],
            set_={name: statement.excluded[name] for name in column_names - {"code"}},
        )
    )
