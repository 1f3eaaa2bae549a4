"""Project counts per grid cell, which the map shows when it is zoomed out."""

from functools import cache

from sqlalchemy import bindparam, func
from sqlmodel import col, select

from app.core.api_database import Database
from app.core.enums import ProjectType
from app.core.pagination import ROW_LIMIT, AnyRow, AnySelect, fetch_page_json
from app.core.raw_json import join_json_object
from app.lines.models import LineRow
from app.projects.models import IS_NOT_CANCELLED, ProjectRow
from app.projects.parameters import ClusterListParameters
from app.projects.queries import build_filter_conditions, list_given_names

COUNTS_TEMPLATE = join_json_object(dict.fromkeys(ProjectType, "%d"))
# Four decimals are about 10 m, which is under a pixel at the zoom levels that show clusters.
CLUSTER_TEMPLATE = join_json_object({"lat": "%.4f", "lng": "%.4f", "counts": COUNTS_TEMPLATE})


def serialize_cluster(row: AnyRow) -> str:
    return CLUSTER_TEMPLATE % row[1:]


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
        # An unknown location has no cell, so this condition excludes it too.
        cell > bindparam("cursor"),
        col(ProjectRow.id).not_in(select(LineRow.id)),
    )
    return statement.group_by(cell).order_by(cell).limit(ROW_LIMIT)


async def fetch_cluster_page_json(database: Database, parameters: ClusterListParameters) -> str:
    statement = select_cluster_page(list_given_names(parameters))
    bind_values = dict(parameters) | {"cursor": int(parameters.cursor or 0)}
    return await fetch_page_json(
        database, statement, bind_values, serialize_cluster, lambda row: str(row.cluster_cell)
    )
