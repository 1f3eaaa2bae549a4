from datetime import datetime
from uuid import uuid4

from markupsafe import Markup
from sqlmodel import delete, select

from app.analytics.models import AnalyticsEventRow
from app.changes.models import ChangeEventRow
from app.core.clock import SEOUL_TIME_ZONE
from app.jobs import tasks
from app.regions.models import RegionCountRow
from tests.factories import TODAY, build_project, create_drafts, publish


def test_recount_restores_lost_region_counts(session):
    publish(session, build_project())
    session.exec(delete(RegionCountRow))

    tasks.recount_regions(session, TODAY)

    assert set(session.exec(select(RegionCountRow.region_code))) == {"1100000000", "1171000000"}


def test_feed_rebuild_moves_earlier_events_to_the_current_region(session):
    publish(session, build_project())
    publish(session, build_project(region_code="1168000000", lat=37.5, lng=127.04))

    tasks.rebuild_change_feed(session, TODAY)

    assert session.exec(select(ChangeEventRow.region_code)).all() == ["1168000000"] * 2


def test_analytics_events_are_deleted_on_their_90th_day(session):
    for day in (11, 12):
        received_at = datetime(2026, 10, day, 12, tzinfo=SEOUL_TIME_ZONE)
        session.add(
            AnalyticsEventRow(install_id=uuid4(), name="load_failed", received_at=received_at)
        )

    tasks.delete_expired_analytics(session, TODAY)

    remaining = session.exec(select(AnalyticsEventRow.received_at)).all()
    assert remaining == [datetime(2026, 10, 12, 12, tzinfo=SEOUL_TIME_ZONE)]


def test_digest_reports_the_counts_of_the_dashboard(session, mailer, mail_server):
    publish(session, build_project(precision="unknown", lat=None, lng=None))
    create_drafts(session, [build_project(id="P-2"), build_project(id="P-3")], "editor")

    tasks.send_daily_digest(mailer, session, TODAY)

    text = Markup(mail_server.messages[0].get_body().get_content()).striptags()
    assert "게시 전 초안 2건" in text
    assert "위치 미확인 1건" in text
