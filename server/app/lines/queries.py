import json

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.pagination import fetch_page_json_by_id
from app.core.parameters import BboxListParameters
from app.core.spatial import build_envelope
from app.lines.models import LineRow
from app.lines.schemas import LineDetail
from app.projects.models import ProjectRow
from app.projects.queries import IS_NOT_CANCELLED, find_project_detail


async def fetch_line_page_json(session: AsyncSession, parameters: BboxListParameters) -> str:
    statement = select(LineRow.id, LineRow.summary_json).join(ProjectRow).where(IS_NOT_CANCELLED)
    if parameters.bbox is not None:
        statement = statement.where(
            func.ST_Intersects(LineRow.route, build_envelope(parameters.bbox))
        )
    return await fetch_page_json_by_id(
        session, statement, parameters.cursor, lambda row: row.summary_json
    )


async def find_line_detail(session: AsyncSession, line_id: str) -> LineDetail | None:
    summary_json = await session.scalar(select(LineRow.summary_json).where(LineRow.id == line_id))
    if summary_json is None:
        return None
    project = await find_project_detail(session, line_id)
    return LineDetail(**json.loads(summary_json), project=project)
