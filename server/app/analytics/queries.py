from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from app.analytics.models import AnalyticsEventRow
from app.analytics.schemas import AnalyticsEvent

RETENTION_PERIOD = timedelta(days=90)


async def insert_events(
    session: AsyncSession, install_id: UUID, events: list[AnalyticsEvent]
) -> None:
    rows = [event.model_dump(by_alias=False) | {"install_id": install_id} for event in events]
    await session.exec(insert(AnalyticsEventRow).values(rows))


def delete_expired_events(session: Session, now: datetime) -> int:
    """Delete the events older than RETENTION_PERIOD and return their count. Does not commit."""
    is_expired = col(AnalyticsEventRow.received_at) < now - RETENTION_PERIOD
    return session.exec(delete(AnalyticsEventRow).where(is_expired)).rowcount
