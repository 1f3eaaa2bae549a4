"""The grade × stage counts of each region."""

from sqlmodel import Session, col, delete, func, insert, select

from app.projects.models import IS_NOT_CANCELLED, ProjectRegionRow, ProjectRow
from app.regions.models import RegionCountRow


def rebuild_region_counts(session: Session) -> None:
    """Recount every region. A grade and stage pair without a project has no row."""
    region_code = col(ProjectRegionRow.region_code)
    grade, stage = col(ProjectRow.grade), col(ProjectRow.current_stage)
    counts = (
        select(region_code, grade, stage, func.count())
        .join_from(ProjectRegionRow, ProjectRow)
        .where(IS_NOT_CANCELLED)
        .group_by(region_code, grade, stage)
    )
    column_names = ["region_code", "grade", "stage", "project_count"]
    session.exec(delete(RegionCountRow))
    session.exec(insert(RegionCountRow).from_select(column_names, counts))
