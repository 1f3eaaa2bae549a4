"""Runs a job at most once a day across all processes, and reports its failure."""

import logging
from collections.abc import Callable, Sequence
from datetime import date

from sqlalchemy.dialects.postgresql import distinct_on, insert
from sqlmodel import Session, col, select

from app.core.database import get_engine
from app.jobs.mail import Mailer
from app.jobs.models import JOB_LABELS, JobName, JobRunRow

# A task does not commit.
Task = Callable[[Session, date], object]

logger = logging.getLogger(__name__)


def run_job(name: JobName, task: Task, mailer: Mailer, today: date) -> None:
    try:
        with Session(get_engine()) as session:
            run_task_once(session, name, task, today)
    except Exception as error:
        logger.exception("Job %s failed", name)
        send_alert(mailer, name, error)


def run_task_once(session: Session, name: JobName, task: Task, today: date) -> None:
    # A second process waits on this insert until the first commits, then inserts nothing. If the
    # first is killed, its row is rolled back and the second runs the task.
    claim = insert(JobRunRow).values(name=name, run_date=today).on_conflict_do_nothing()
    run = session.scalar(claim.returning(JobRunRow))
    if run is None:
        return
    try:
        with session.begin_nested():
            task(session, today)
    except Exception as error:
        run.error = describe_error(error)
        raise
    finally:
        session.commit()


def describe_error(error: Exception) -> str:
    return f"{type(error).__name__}: {error}"


def send_alert(mailer: Mailer, name: JobName, error: Exception) -> None:
    try:
        subject = f"예약 작업 실패: {JOB_LABELS[name]}"
        mailer.send_mail(subject, "alert.html", {"error": describe_error(error)})
    except Exception:
        logger.exception("The alert about job %s could not be sent", name)


def list_latest_runs(session: Session) -> Sequence[JobRunRow]:
    name = col(JobRunRow.name)
    statement = select(JobRunRow).ext(distinct_on(name))
    return session.exec(statement.order_by(name, col(JobRunRow.run_date).desc())).all()
