from concurrent.futures import ThreadPoolExecutor
from datetime import date
from unittest.mock import Mock

from sqlmodel import select

from app.jobs.models import JobName, JobRunRow
from app.jobs.runner import run_job
from app.jobs.scheduler import create_scheduler
from app.publishing.models import DraftRow
from tests.factories import TODAY, build_project, create_drafts


def write_then_fail(session, today):
    create_drafts(session, [build_project()], "job")
    raise RuntimeError("disk is full")


def test_job_runs_once_when_several_connections_start_it(session, mailer):
    task = Mock()

    with ThreadPoolExecutor() as executor:
        for _ in range(4):
            executor.submit(run_job, JobName.REGION_COUNTS, task, mailer, TODAY)

    assert task.call_count == 1


def test_job_runs_again_on_the_next_day(session, mailer):
    task = Mock()
    run_job(JobName.REGION_COUNTS, task, mailer, date(2027, 1, 9))

    run_job(JobName.REGION_COUNTS, task, mailer, date(2027, 1, 10))

    assert task.call_count == 2


def test_failed_job_sends_one_alert_with_its_error(session, mailer, mail_server):
    for _ in range(2):
        run_job(JobName.REGION_COUNTS, write_then_fail, mailer, TODAY)

    [alert] = mail_server.messages
    assert alert["Subject"] == "[동네예정] 예약 작업 실패: 지역별 사업 수 집계"
    assert "disk is full" in alert.get_body().get_content()


def test_failed_job_leaves_no_writes(session, mailer):
    run_job(JobName.REGION_COUNTS, write_then_fail, mailer, TODAY)

    assert session.exec(select(DraftRow)).all() == []


def test_failure_is_recorded_even_if_the_alert_is_refused(session, mailer, mail_server):
    mail_server.reply = "451 Try again later"

    run_job(JobName.REGION_COUNTS, write_then_fail, mailer, TODAY)

    assert session.exec(select(JobRunRow.error)).one() == "RuntimeError: disk is full"


def test_every_scheduled_job_completes(session, mail_server):
    scheduler = create_scheduler(mail_server.settings, "https://editors.example.org/")

    for job in scheduler.get_jobs():
        job.func(*job.args)

    assert dict(session.exec(select(JobRunRow.name, JobRunRow.error)).all()) == {
        "region_counts": None,
        "change_feed": None,
        "analytics_retention": None,
        "daily_digest": None,
    }
