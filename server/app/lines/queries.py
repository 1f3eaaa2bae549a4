import json
from functools import cache
from operator import attrgetter

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.api_database import Database
from app.core.pagination import AnySelect, fetch_page_json, paginate_by_id
from app.core.parameters import BboxListParameters
from app.core.spatial import BBOX, build_envelope
from app.lines.models import LineRow
from app.lines.schemas import LineDetail
from app.projects.models import IS_NOT_CANCELLED, ProjectRow
from app.projects.queries import find_project_detail


@cache
def select_line_page(*, has_bbox: bool) -> AnySelect:
    statement = select(LineRow.id, LineRow.summary_json).join(ProjectRow).where(IS_NOT_CANCELLED)
    if has_bbox:
        statement = statement.where(func.ST_Intersects(LineRow.route, build_envelope(BBOX)))
    return paginate_by_id(statement)


async def fetch_line_page_json(database: Database, parameters: BboxListParameters) -> str:
    statement = select_line_page(has_bbox=parameters.bbox is not None)
    return await fetch_page_json(
        database, statement, parameters.get_bind_values(), attrgetter("summary_json")
    )


async def find_line_detail(session: AsyncSession, line_id: str) -> LineDetail | None:
    summary_json = await session.scalar(select(LineRow.summary_json).where(LineRow.id == line_id))
    if summary_json is None:
        return None
    project = await find_project_detail(session, line_id)
    return LineDetail(**json.loads(summary_json), project=project)
