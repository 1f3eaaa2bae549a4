"""Publishes and withdraws a project in 태백시, for the end-to-end tests of live changes."""

import typer
from history import History
from sample_context import SampleContext
from sites import locate_project
from sqlmodel import Session

from app.core.clock import get_today
from app.core.database import get_engine
from app.core.enums import RecordKind, StageName
from app.publishing.drafts import build_withdrawal_draft, publish_records
from app.publishing.publish import publish_drafts
from app.publishing.records import load_published_records

AUTHOR = "자동 테스트"

cli = typer.Typer()


def build_planned_project(project_id: str) -> History:
    context = SampleContext(get_today(), "https://example.org/notices/")
    return History(
        context,
        context.get_past_date(months=6),
        id=project_id,
        title="구름재 수목원 조성",
        subtype="park",
        facts={"site_area_m2": 1_200_000},
        **locate_project(37.17, 128.98),
    )


def publish_latest_version(history: History) -> None:
    with Session(get_engine()) as session:
        publish_records(session, [history.latest], AUTHOR, get_today())


@cli.command("create")
def create_project(project_id: str) -> None:
    publish_latest_version(build_planned_project(project_id))


@cli.command("confirm")
def confirm_project(project_id: str) -> None:
    history = build_planned_project(project_id)
    publish_latest_version(history.reach_stage(StageName.CONFIRMED, get_today()))


@cli.command("withdraw")
def withdraw_project(project_id: str) -> None:
    with Session(get_engine()) as session:
        record = load_published_records(session, RecordKind.PROJECT, [project_id])[project_id]
        draft = build_withdrawal_draft(RecordKind.PROJECT, project_id, record.version, AUTHOR)
        publish_drafts(session, [draft], get_today())


if __name__ == "__main__":
    cli()
