from datetime import date

import pytest
from sqlmodel import select

from app.changes.models import ChangeEventRow
from app.publishing.models import DraftRow
from tests.backoffice.browser import read_field_errors, submit_form
from tests.factories import build_line, build_project, build_stage_fields, publish

VALID_VALUES = {
    "stage": "confirmed",
    "actual_date": "2027.01.04",
    "source-title": "승인 고시",
    "source-issuer": "예시 기관",
    "source-published_at": "2027.01.05",
    "source-url": "https://example.org/notices/2",
}
RENEWAL_PROJECT = build_project(
    subtype="small_block",
    procedure_steps=[
        {"name": "조합설립인가", "started_at": "2026-03-05", "is_current": True},
        {"name": "건축심의"},
    ],
)
STEP_CHANGE = {"stage": "planned", "step_name": "건축심의"}


def submit_stage_change(client, changes=None, record_path="/records/project/P-1"):
    return submit_form(client, client.get(f"{record_path}/stage"), VALID_VALUES | (changes or {}))


def test_published_stage_change_is_an_event_on_the_date_of_its_source(client, session):
    publish(session, build_project())

    submit_form(client, submit_stage_change(client))

    event = session.exec(select(ChangeEventRow).where(ChangeEventRow.kind == "stage")).one()
    assert (event.text, event.at) == ("계획 → 확정", date(2027, 1, 5))


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"stage": "planned"}, id="same stage"),
        pytest.param({"actual_date": "2027.02.01"}, id="future date"),
        pytest.param({"actual_date": "2020"}, id="date before the previous stage"),
        pytest.param({"source-url": ""}, id="missing source"),
    ],
)
def test_invalid_value_is_marked_at_its_field(client, session, changes):
    publish(session, build_project())

    assert list(read_field_errors(submit_stage_change(client, changes))) == list(changes)


def test_selected_procedure_step_starts_with_the_stage(client, session):
    steps = [{"name": "건축심의", "is_current": True}, {"name": "사업시행계획인가"}]
    publish(session, build_project(subtype="small_block", procedure_steps=steps))

    submit_stage_change(client, {"step_name": "사업시행계획인가"})

    assert session.exec(select(DraftRow.payload)).one()["procedure_steps"] == [
        {"name": "건축심의", "started_at": None, "is_current": False},
        {"name": "사업시행계획인가", "started_at": "2027-01-04", "is_current": True},
    ]


def test_procedure_step_can_start_within_the_current_stage(client, session):
    publish(session, RENEWAL_PROJECT)

    submit_stage_change(client, STEP_CHANGE)

    step = session.exec(select(DraftRow.payload)).one()["procedure_steps"][1]
    assert step == {"name": "건축심의", "started_at": "2027-01-04", "is_current": True}


def test_procedure_step_keeps_the_date_of_the_current_stage(client, session):
    publish(session, RENEWAL_PROJECT)

    submit_stage_change(client, STEP_CHANGE)

    actual_dates = session.exec(select(DraftRow.payload)).one()["actual_dates"]
    assert actual_dates["planned"]["date"] == "2026-03-05"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("2026.03.04", "앞 절차(조합설립인가)보다 날짜가 빨라요."),
        ("2026년 12월", "절차의 시작일은 일까지 적거나 비워 주세요."),
    ],
)
def test_unusable_step_date_is_refused(client, session, text, expected_message):
    publish(session, RENEWAL_PROJECT)

    page = submit_stage_change(client, STEP_CHANGE | {"actual_date": text})

    assert read_field_errors(page) == {"actual_date": expected_message}


def test_section_can_reach_the_current_stage_of_its_line(client, session):
    publish(session, build_line(**build_stage_fields("confirmed")))

    submit_stage_change(client, {"section_indexes": "0"}, "/records/line/L-1")

    assert session.exec(select(DraftRow.payload)).one()["sections"][0]["stage"] == "confirmed"


def test_sections_at_the_stage_of_their_line_move_with_it(client, session):
    publish(session, build_line())

    submit_stage_change(client, record_path="/records/line/L-1")

    assert session.exec(select(DraftRow.payload)).one()["sections"][0]["stage"] == "confirmed"
