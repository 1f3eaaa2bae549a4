from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlmodel import select

from app.analytics.models import AnalyticsEventRow
from app.analytics.queries import delete_expired_events

NOW = datetime(2027, 1, 9, tzinfo=UTC)


def test_delete_expired_events_keeps_the_last_90_days(session):
    session.add_all(
        AnalyticsEventRow(
            id=age_days,
            install_id=uuid4(),
            name="load_failed",
            received_at=NOW - timedelta(days=age_days),
        )
        for age_days in (90, 91)
    )

    deleted_count = delete_expired_events(session, NOW)

    assert deleted_count == 1
    assert session.exec(select(AnalyticsEventRow.id)).all() == [90]
