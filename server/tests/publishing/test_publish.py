from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event
from sqlmodel import Session, select

from app.complexes.models import ComplexRow
from app.core.enums import RecordKind
from app.projects.models import ProjectRow
from app.publishing.drafts import build_draft
from app.publishing.models import DraftRow, RecordRow, RecordVersionRow
from app.publishing.publish import PublishError, PublishResult, publish_drafts
from tests.factories import (
    TODAY,
    build_complex,
    build_line,
    build_project,
    build_stage_fields,
    create_drafts,
    publish,
    withdraw,
)


def list_refused_fields(session, drafts):
    with pytest.raises(PublishError) as raised:
        publish_drafts(session, drafts, TODAY)
    return [problem.field for problems in raised.value.problems.values() for problem in problems]


def test_one_publish_of_every_record_kind_is_one_revision(session):
    result = publish(session, build_project(), build_line(), build_complex())

    assert result == PublishResult(revision=1, record_count=3, change_event_count=2)


def test_edit_replaces_the_published_row(session):
    publish(session, build_complex(households=100))

    publish(session, build_complex(households=250))

    assert session.exec(select(ComplexRow.households)).all() == [250]


def test_each_version_has_an_audit_entry(session):
    publish(session, build_project())
    draft = build_draft(build_project(title="새 이름"), 1, "민지")
    draft.reason = "오타"

    publish_drafts(session, [draft], TODAY)

    entry = session.get(RecordVersionRow, ("project", "P-1", 2))
    assert (entry.author, entry.reason, entry.payload["title"]) == ("민지", "오타", "새 이름")


def test_unchanged_payload_writes_nothing(session):
    publish(session, build_project(), build_line(), build_complex())

    result = publish(session, build_project(), build_line(), build_complex())

    assert result == PublishResult(revision=None, record_count=0, change_event_count=0)
    assert session.exec(select(RecordVersionRow.version)).all() == [1, 1, 1]


def test_unchanged_payload_still_stores_its_import_state(session):
    publish(session, build_project())
    draft = build_draft(build_project(), 1, "import")
    draft.import_state = {"edition": 2}

    publish_drafts(session, [draft], TODAY)

    record = session.exec(select(RecordRow)).one()
    assert (record.version, record.import_state) == (1, {"edition": 2})


def test_editor_draft_keeps_the_import_state(session):
    draft = build_draft(build_project(), 0, "import")
    draft.import_state = {"edition": 1}
    publish_drafts(session, [draft], TODAY)

    publish(session, build_project(title="새 이름"))

    assert session.exec(select(RecordRow.import_state)).one() == {"edition": 1}


def test_only_the_published_drafts_are_deleted(session):
    drafts = create_drafts(session, [build_project(id="P-1"), build_project(id="P-2")], "editor")

    publish_drafts(session, drafts[:1], TODAY)

    assert session.exec(select(DraftRow.record_id)).all() == ["P-2"]


def test_problem_in_a_later_batch_publishes_nothing(session, monkeypatch):
    monkeypatch.setattr("app.core.bulk.BATCH_SIZE", 1)

    with pytest.raises(PublishError):
        publish(session, build_project(id="P-1"), build_project(id="P-2", lat=35.0))

    assert session.exec(select(ProjectRow.id)).all() == []


def test_stale_base_version_is_refused(session):
    publish(session, build_project())
    draft = build_draft(build_project(title="새 이름"), 0, "editor")

    assert list_refused_fields(session, [draft]) == ["base_version"]


def test_two_drafts_of_one_record_are_refused(session):
    drafts = [build_draft(build_project(title=title), 0, "editor") for title in ("가", "나")]

    assert list_refused_fields(session, drafts) == ["id"]


def test_line_with_the_id_of_a_project_is_refused(session):
    publish(session, build_project(id="X-1"))

    assert list_refused_fields(session, [build_draft(build_line(id="X-1"), 0, "editor")]) == ["id"]


def test_payload_that_fails_its_schema_is_refused(session):
    draft = build_draft(build_project(), 0, "editor")
    draft.payload["sources"][0]["url"] = "ftp://example.org/notice"

    assert list_refused_fields(session, [draft]) == ["sources.0.url"]


def test_moving_a_stage_back_without_a_reason_is_refused(session):
    publish(session, build_project(**build_stage_fields("confirmed")))

    assert list_refused_fields(session, [build_draft(build_project(), 1, "editor")]) == ["reason"]


def test_stage_moves_back_with_a_reason(session):
    publish(session, build_project(**build_stage_fields("confirmed")))
    draft = build_draft(build_project(), 1, "editor")
    draft.reason = "고시 철회"

    publish_drafts(session, [draft], TODAY)

    assert session.exec(select(ProjectRow.current_stage)).one() == "planned"


def test_withdrawal_removes_the_published_row(session):
    publish(session, build_project())

    withdraw(session, RecordKind.PROJECT, "P-1")

    assert session.exec(select(ProjectRow.id)).all() == []


def test_publishing_the_last_payload_restores_a_withdrawn_record(session):
    publish(session, build_project())
    withdraw(session, RecordKind.PROJECT, "P-1")

    result = publish(session, build_project())

    assert result == PublishResult(revision=3, record_count=1, change_event_count=0)
    assert session.exec(select(ProjectRow.id)).all() == ["P-1"]


def test_only_one_of_concurrent_edits_is_published(engine, session):
    publish(session, build_project())

    def publish_title(title):
        with Session(engine) as editor_session:
            draft = build_draft(build_project(title=title), 1, "editor")
            publish_drafts(editor_session, [draft], TODAY)

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(publish_title, title) for title in "가나다라"]

    errors = [future.exception() for future in futures if future.exception()]
    assert [type(error) for error in errors] == [PublishError] * 3


def test_publish_notifies_listeners_of_the_revision(engine, session):
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as listener:
        listener.exec_driver_sql("LISTEN dataset_revision")

        publish(session, build_complex())

        notifications = listener.connection.driver_connection.notifies(timeout=10, stop_after=1)
        payloads = [notification.payload for notification in notifications]
        listener.exec_driver_sql("UNLISTEN dataset_revision")

    assert payloads == ["1"]


def test_statement_count_does_not_grow_with_the_draft_count(session):
    def count_statements(record_ids):
        statements = []
        event.listen(session.connection(), "before_execute", lambda *call: statements.append(call))
        publish(session, *(build_project(id=f"P-{record_id}") for record_id in record_ids))
        return len(statements)

    assert count_statements(range(2)) == count_statements(range(2, 200))
