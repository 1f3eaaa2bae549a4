"""Project counts per grid cell, which the map shows when it is zoomed out."""

from functools import cache

from pydantic_core import to_json
from sqlalchemy import bindparam, func
from sqlmodel import col, select

from app.core.api_database import Database
from app.core.enums import Precision, ProjectType
from app.core.pagination import ROW_LIMIT, AnyRow, AnySelect, fetch_page_json
from app.lines.models import LineRow
from app.projects.models import IS_NOT_CANCELLED, ProjectRow
from app.projects.parameters import ClusterListParameters
from app.projects.queries import build_filter_conditions, list_given_names

CENTROID_DECIMAL_COUNT = 5


def serialize_cluster(row: AnyRow) -> str:
    _, lat, lng, *counts = row
    cluster = {
        "lat": round(lat, CENTROID_DECIMAL_COUNT),
        "lng": round(lng, CENTROID_DECIMAL_COUNT),
        "counts": dict(zip(ProjectType, counts, strict=True)),
    }
    return to_json(cluster).decode()


@cache
def select_cluster_page(parameter_names: tuple[str, ...]) -> AnySelect:
    cell = col(ProjectRow.cluster_cell)
    columns = [
        cell,
        func.avg(ProjectRow.lat),
        func.avg(ProjectRow.lng),
        *(func.count().filter(col(ProjectRow.type) == member) for member in ProjectType),
    ]
    statement: AnySelect = select(*columns).where(
        IS_NOT_CANCELLED,
        *build_filter_conditions(parameter_names),
        cell > bindparam("cursor"),
        ProjectRow.precision != Precision.UNKNOWN,
        col(ProjectRow.id).not_in(select(LineRow.id)),
    )
    return statement.group_by(cell).order_by(cell).limit(ROW_LIMIT)


async def fetch_cluster_page_json(database: Database, parameters: ClusterListParameters) -> str:
    statement = select_cluster_page(list_given_names(parameters))
    bind_values = dict(parameters) | {"cursor": int(parameters.cursor or 0)}
    return await fetch_page_json(
        database, statement, bind_values, serialize_cluster, lambda row: str(row.cluster_cell)
    )
