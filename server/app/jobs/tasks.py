"""What the scheduled jobs do."""

from datetime import date, datetime, time

from sqlmodel import Session, col, update

from app.analytics.queries import delete_expired_events
from app.backoffice.work_items import WORK_ITEM_LABELS, summarize_work
from app.changes.models import ChangeEventRow
from app.core.clock import SEOUL_TIME_ZONE
from app.jobs.mail import Mailer
from app.projects.models import ProjectRow
from app.publishing.publish import acquire_publish_lock
from app.publishing.region_counts import rebuild_region_counts


def recount_regions(session: Session, today: date) -> None:
    acquire_publish_lock(session)
    rebuild_region_counts(session)


def rebuild_change_feed(session: Session, today: date) -> None:
    """File the earlier events of a relocated project under its current region."""
    acquire_publish_lock(session)
    session.exec(
        update(ChangeEventRow)
        .where(
            col(ChangeEventRow.project_id) == ProjectRow.id,
            col(ChangeEventRow.region_code) != ProjectRow.region_code,
        )
        .values(region_code=ProjectRow.region_code)
    )


def delete_expired_analytics(session: Session, today: date) -> None:
    """Delete every event whose retention period ends today or earlier."""
    delete_expired_events(session, datetime.combine(today, time.max, SEOUL_TIME_ZONE))


def send_daily_digest(mailer: Mailer, session: Session, today: date) -> None:
    context = {"summary": summarize_work(session, today), "work_item_labels": WORK_ITEM_LABELS}
    mailer.send_mail(f"{today.month}월 {today.day}일 할 일", "digest.html", context)
