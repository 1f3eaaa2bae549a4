from datetime import date

from sqlmodel import select

from app.changes.models import ChangeEventRow
from app.projects.models import ProjectRow
from app.publishing.drafts import build_draft
from app.publishing.publish import publish_drafts
from tests.factories import TODAY, build_project, build_source, build_stage_fields, publish


def build_dataset_project(dataset_date, **overrides):
    defaults = {
        "sources": [build_source(published_at=dataset_date, is_dataset=True)],
        "actual_dates": {"planned": {"date": dataset_date, "precision": "upper_bound"}},
    }
    return build_project(**defaults | overrides)


def get_last_activity_date(session):
    return session.exec(select(ProjectRow.last_activity_at)).one()


def get_change_event(session, kind):
    return session.exec(select(ChangeEventRow).where(ChangeEventRow.kind == kind)).one()


def test_last_activity_is_the_latest_notice_or_event(session):
    publish(session, build_project(sources=[build_source(published_at="2026-07-01")]))

    assert get_last_activity_date(session) == date(2026, 7, 1)


def test_upper_bound_is_not_activity_when_a_real_date_exists(session):
    publish(session, build_dataset_project("2026-12-31", other_news_at="2019-04-02"))

    assert get_last_activity_date(session) == date(2019, 4, 2)


def test_procedure_step_is_activity(session):
    steps = [{"name": "건축심의", "started_at": "2021-06-01", "is_current": True}]
    project = build_dataset_project("2026-12-31", subtype="small_block", procedure_steps=steps)

    publish(session, project)

    assert get_last_activity_date(session) == date(2021, 6, 1)


def test_event_known_only_by_its_year_is_no_later_than_its_source(session):
    actual_dates = {"planned": {"date": "2026-12-31", "precision": "year"}}

    publish(session, build_dataset_project("2026-03-25", actual_dates=actual_dates))

    assert get_last_activity_date(session) == date(2026, 3, 25)


def test_dataset_date_is_the_activity_when_there_is_no_other_date(session):
    publish(session, build_dataset_project("2026-03-25"))

    assert get_last_activity_date(session) == date(2026, 3, 25)


def test_new_dataset_edition_does_not_reset_the_activity(session):
    publish(session, build_dataset_project("2026-03-25"))

    publish(session, build_dataset_project("2026-12-31"))

    assert get_last_activity_date(session) == date(2026, 3, 25)


def test_project_from_a_recent_dataset_is_created_at_its_own_last_news(session):
    publish(session, build_dataset_project("2026-12-31", other_news_at="2019-04-02"))

    assert get_change_event(session, "created").at == date(2019, 4, 2)


def test_undated_dataset_row_adds_no_change_event(session):
    result = publish(session, build_dataset_project("2026-12-31"))

    assert result.change_event_count == 0


def test_change_takes_the_date_of_the_source_that_reports_it(session):
    publish(session, build_project())
    sources = [build_source(), build_source(published_at="2026-05-14")]

    publish(session, build_project(**build_stage_fields("confirmed"), sources=sources))

    assert get_change_event(session, "stage").at == date(2026, 5, 14)


def test_edit_without_a_new_source_takes_the_publish_date(session):
    publish(session, build_project())

    publish(session, build_project(lat=37.51))

    assert get_change_event(session, "location").at == date(2027, 1, 9)


def test_reimport_of_an_old_file_takes_the_date_of_that_file(session):
    publish(session, build_dataset_project("2026-03-25"))
    project = build_dataset_project("2026-03-25", lat=37.51)
    draft = build_draft(project, 1, "import")
    draft.import_state = {}

    publish_drafts(session, [draft], TODAY)

    assert get_change_event(session, "location").at == date(2026, 3, 25)


def test_change_event_holds_its_old_and_new_values(session):
    publish(session, build_project())

    publish(session, build_project(**build_stage_fields("confirmed")))

    event = get_change_event(session, "stage")
    assert (event.old_value["stage"], event.new_value["stage"]) == ("planned", "confirmed")
