"""The daily schedule, in Asia/Seoul time."""

from datetime import time
from functools import partial

from apscheduler.schedulers.background import BackgroundScheduler  # type: ignore[import-untyped]

from app.core.clock import SEOUL_TIME_ZONE, get_today
from app.jobs import tasks
from app.jobs.mail import Mailer, MailSettings
from app.jobs.models import JobName
from app.jobs.runner import Task, run_job

MAX_START_DELAY_SECONDS = 60 * 60


def create_scheduler(mail_settings: MailSettings, backoffice_url: str) -> BackgroundScheduler:
    mailer = Mailer(mail_settings, backoffice_url)
    schedule: list[tuple[time, JobName, Task]] = [
        (time(3, 0), JobName.REGION_COUNTS, tasks.recount_regions),
        (time(3, 10), JobName.CHANGE_FEED, tasks.rebuild_change_feed),
        (time(3, 20), JobName.ANALYTICS_RETENTION, tasks.delete_expired_analytics),
        (time(8, 0), JobName.DAILY_DIGEST, partial(tasks.send_daily_digest, mailer)),
    ]
    scheduler = BackgroundScheduler(timezone=SEOUL_TIME_ZONE)
    for start_time, name, task in schedule:
        scheduler.add_job(
            run_job_today,
            "cron",
            args=(name, task, mailer),
            id=name,
            hour=start_time.hour,
            minute=start_time.minute,
            misfire_grace_time=MAX_START_DELAY_SECONDS,
        )
    return scheduler


def run_job_today(name: JobName, task: Task, mailer: Mailer) -> None:
    run_job(name, task, mailer, get_today())
