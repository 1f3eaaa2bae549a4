"""The searchable lists."""

from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from app.backoffice import list_queries
from app.backoffice.dependencies import DatabaseSession
from app.backoffice.pagination import fetch_page
from app.backoffice.rendering import render_page
from app.backoffice.work_items import WORK_ITEM_LABELS
from app.core.clock import Today
from app.core.enums import RecordKind

Filters = Annotated[list_queries.ListFilters, Query()]

router = APIRouter()


@router.get("/records/{kind}")
def list_records(
    request: Request, session: DatabaseSession, today: Today, kind: RecordKind, filters: Filters
) -> Response:
    if kind is RecordKind.COMPLEX:
        page = fetch_page(session, list_queries.select_complexes(filters), filters.page)
        return render_page(request, "lists/complexes.html", {"filters": filters, "page": page})
    select_rows = (
        list_queries.select_lines if kind is RecordKind.LINE else list_queries.select_projects
    )
    context = {
        "kind": kind,
        "filters": filters,
        "page": fetch_page(session, select_rows(filters, today), filters.page),
        "work_item_labels": WORK_ITEM_LABELS,
    }
    return render_page(request, "lists/projects.html", context)


@router.get("/drafts")
def list_drafts(request: Request, session: DatabaseSession, filters: Filters) -> Response:
    page = fetch_page(session, list_queries.select_drafts(filters), filters.page)
    return render_page(request, "lists/drafts.html", {"filters": filters, "page": page})


@router.get("/withdrawn")
def list_withdrawn_records(
    request: Request, session: DatabaseSession, filters: Filters
) -> Response:
    page = fetch_page(session, list_queries.select_withdrawn_records(), filters.page)
    return render_page(request, "lists/withdrawn.html", {"page": page})
