from app.backoffice.work_items import count_coverage
from app.jobs.models import JobName, JobRunRow
from tests.backoffice.browser import read_text
from tests.factories import TODAY, build_line, build_project, publish


def test_coverage_counts_listed_projects_by_province_and_type(session):
    cancelled = build_project(id="P-2", lifecycle_status="cancelled")
    publish(session, build_project(), build_line(), cancelled)

    assert count_coverage(session) == {("1100000000", "infra"): 1, ("1100000000", "transport"): 1}


def test_dashboard_warns_about_a_failed_job(client, session):
    session.add(JobRunRow(name=JobName.DAILY_DIGEST, run_date=TODAY, error="refused"))
    session.commit()

    assert "예약 작업이 실패했어요: 할 일 메일 발송" in read_text(client.get("/"))
