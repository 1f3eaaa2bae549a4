from datetime import timedelta

import pytest

from app.core.enums import RecordKind
from tests.api_helpers import fetch_json, fetch_pages
from tests.factories import TODAY, build_line, build_project, build_source, withdraw


def build_announced_project(project_id, age_days):
    announced_at = TODAY - timedelta(days=age_days)
    return build_project(
        id=project_id,
        actual_dates={"planned": {"date": announced_at}},
        sources=[build_source(published_at=announced_at)],
    )


def list_project_ids(changes):
    return [change["projectId"] for change in changes]


def test_change_has_old_and_new_values_and_its_project(client, publish):
    publish(build_project(target_texts={"completed": "협의 중"}))
    publish(build_project(target_dates={"completed": {"date": "2029-12-31", "precision": "year"}}))

    (change,) = fetch_json(client, "/changes")["items"]

    assert change["oldValue"]["text"] == "협의 중"
    assert change["newValue"]["datePrecision"] == "year"
    assert change["project"]["title"] == "나루도서관 건립"


@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [({}, ["7", "30"]), ({"since": "30d"}, ["7", "30"]), ({"since": "7d"}, ["7"])],
)
def test_since_limits_the_age_of_changes(client, publish, parameters, expected_ids):
    publish(*(build_announced_project(str(age_days), age_days) for age_days in (7, 30, 31)))

    changes = fetch_json(client, "/changes", **parameters)["items"]

    assert list_project_ids(changes) == expected_ids


def test_feed_omits_source_changes(client, publish):
    new_source = build_source(title="변경 고시", published_at=TODAY, url="https://example.org/2")
    publish(build_project())
    publish(build_project(sources=[build_source(), new_source]))

    assert fetch_json(client, "/projects/P-1")["changes"][0]["kind"] == "source"
    assert fetch_json(client, "/changes")["items"] == []


def test_feed_reports_a_cancellation(client, publish):
    publish(build_project())
    publish(build_project(lifecycle_status="cancelled"))

    (change,) = fetch_json(client, "/changes")["items"]

    assert change["project"]["lifecycleStatus"] == "cancelled"


def test_feed_omits_withdrawn_projects(client, publish, session):
    publish(build_announced_project("P-1", age_days=1))
    withdraw(session, RecordKind.PROJECT, "P-1")

    assert fetch_json(client, "/changes")["items"] == []


def test_change_of_a_line_names_every_region_that_counts_it(client, publish):
    publish(build_line())
    publish(build_line(lifecycle_status="suspended"))

    (change,) = fetch_json(client, "/changes")["items"]

    assert change["regionCodes"] == ["1100000000", "1168000000", "1171000000"]


@pytest.mark.usefixtures("page_size_of_two")
def test_cursor_continues_within_one_date(client, publish):
    for project_id, age_days in [("a", 1), ("b", 5), ("c", 2), ("d", 2), ("e", 2)]:
        publish(build_announced_project(project_id, age_days))

    pages = fetch_pages(client, "/changes")

    assert [list_project_ids(page) for page in pages] == [["a", "e"], ["d", "c"], ["b"]]


@pytest.mark.usefixtures("page_size_of_two")
def test_change_ids_are_those_of_the_feed(client, publish):
    publish(*(build_announced_project(str(age_days), age_days) for age_days in (1, 7, 30, 31)))
    feed_pages = fetch_pages(client, "/changes")

    id_pages = fetch_pages(client, "/changes/ids")

    assert [len(page) for page in id_pages] == [2, 1]
    assert id_pages == [[change["id"] for change in page] for page in feed_pages]


def test_health_reports_the_revision(client, publish):
    publish(build_project())

    assert fetch_json(client, "/health") == {"revision": 1}


def test_websocket_sends_the_revision_on_connect(client):
    with client.websocket_connect("/ws/changes") as websocket:
        assert websocket.receive_json() == {"revision": 0}


def test_publish_notifies_every_websocket(client, publish):
    with (
        client.websocket_connect("/ws/changes") as first,
        client.websocket_connect("/ws/changes") as second,
    ):
        first.receive_json()
        second.receive_json()

        publish(build_project())

        assert first.receive_json() == second.receive_json() == {"revision": 1}


def test_websocket_ignores_client_messages(client, publish):
    with client.websocket_connect("/ws/changes") as websocket:
        websocket.receive_json()

        websocket.send_bytes(b"\x00")
        publish(build_project())

        assert websocket.receive_json() == {"revision": 1}
