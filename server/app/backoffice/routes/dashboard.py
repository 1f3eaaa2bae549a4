from fastapi import APIRouter, Request, Response

from app.backoffice.dependencies import DatabaseSession
from app.backoffice.list_queries import ListFilters, select_drafts, select_projects
from app.backoffice.rendering import render_page
from app.backoffice.work_items import WORK_ITEM_LABELS, WorkItem, count_coverage, summarize_work
from app.core.clock import Today
from app.jobs.runner import list_latest_runs

PREVIEW_ROW_COUNT = 5

router = APIRouter()


@router.get("/")
def show_dashboard(request: Request, session: DatabaseSession, today: Today) -> Response:
    passed_targets = select_projects(ListFilters(work=WorkItem.PASSED_TARGET), today)
    context = {
        "today": today,
        "summary": summarize_work(session, today),
        "work_item_labels": WORK_ITEM_LABELS,
        "drafts": session.exec(select_drafts(ListFilters()).limit(PREVIEW_ROW_COUNT)).all(),
        "passed_targets": session.exec(passed_targets.limit(PREVIEW_ROW_COUNT)).all(),
        "coverage": count_coverage(session),
        "job_runs": list_latest_runs(session),
    }
    return render_page(request, "dashboard.html", context)
