"""The next item of the two lists that editors work through: drafts and unknown locations."""

from datetime import date
from urllib.parse import parse_qsl

from fastapi import Request
from pydantic import ValidationError
from sqlmodel import Session, col

from app.backoffice.list_queries import ListFilters, select_drafts, select_projects_after
from app.backoffice.navigation import build_draft_url, build_location_url, get_list_url
from app.backoffice.work_items import WorkItem
from app.projects.models import ProjectRow
from app.publishing.models import DraftRow


def find_next_url(request: Request, session: Session, draft: DraftRow, today: date) -> str | None:
    """Return None if `draft` is the last item of its queue, or was not opened from one."""
    if filters := read_list_filters(request, "/drafts"):
        statement = select_drafts(filters).where(col(DraftRow.id) < draft.id)
        next_draft = session.scalar(statement.limit(1))
        return build_draft_url(request, next_draft.id) if next_draft else None
    return find_next_location_url(request, session, draft.record_id, today)


def find_next_location_url(
    request: Request, session: Session, project_id: str, today: date
) -> str | None:
    filters = read_list_filters(request, "/records/project")
    if filters is None or filters.work is not WorkItem.UNKNOWN_LOCATION:
        return None
    project = session.get(ProjectRow, project_id)
    if project is None:
        return None
    next_project = session.scalar(select_projects_after(project, filters, today).limit(1))
    return build_location_url(request, next_project.id) if next_project else None


def read_list_filters(request: Request, list_path: str) -> ListFilters | None:
    """Return the filters of the request's list, or None if that is not the list at `list_path`."""
    path, _, query = (get_list_url(request) or "").partition("?")
    try:
        return ListFilters.model_validate(dict(parse_qsl(query))) if path == list_path else None
    except ValidationError:
        return None
