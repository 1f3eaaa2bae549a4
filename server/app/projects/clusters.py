"""Project counts per grid cell, which the map shows when it is zoomed out."""

from pydantic_core import to_json
from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.enums import Precision, ProjectType
from app.core.pagination import AnyRow, fetch_page_json
from app.lines.models import LineRow
from app.projects.models import ProjectRow
from app.projects.parameters import ClusterListParameters
from app.projects.queries import build_project_conditions

CENTROID_DECIMAL_COUNT = 5


def serialize_cluster(row: AnyRow) -> str:
    _, lat, lng, *counts = row
    cluster = {
        "lat": round(lat, CENTROID_DECIMAL_COUNT),
        "lng": round(lng, CENTROID_DECIMAL_COUNT),
        "counts": dict(zip(ProjectType, counts, strict=True)),
    }
    return to_json(cluster).decode()


async def fetch_cluster_page_json(session: AsyncSession, parameters: ClusterListParameters) -> str:
    cell = col(ProjectRow.cluster_cell)
    columns = [
        cell,
        func.avg(ProjectRow.lat),
        func.avg(ProjectRow.lng),
        *(func.count().filter(col(ProjectRow.type) == member) for member in ProjectType),
    ]
    statement = select(*columns).where(
        *build_project_conditions(parameters),
        ProjectRow.precision != Precision.UNKNOWN,
        col(ProjectRow.id).not_in(select(LineRow.id)),
    )
    if parameters.cursor is not None:
        statement = statement.where(cell > int(parameters.cursor))
    statement = statement.group_by(cell).order_by(cell)
    return await fetch_page_json(
        session, statement, serialize_cluster, lambda row: str(row.cluster_cell)
    )
