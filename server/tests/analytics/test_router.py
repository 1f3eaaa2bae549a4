from uuid import UUID, uuid4

import pytest
from limits import RateLimitItemPerMinute
from sqlmodel import select

from app.analytics.models import AnalyticsEventRow
from tests.api_helpers import INSTALL_ID, REGION_EVENT

EVENT = {"name": "filter_changed"}


def post_events(client, *events, install_id=INSTALL_ID):
    return client.post(
        "/events", json={"events": events}, headers={"X-Install-Id": str(install_id)}
    )


def test_batch_is_stored_with_the_install_id(client, session):
    response = post_events(client, REGION_EVENT, EVENT)

    rows = session.exec(select(AnalyticsEventRow).order_by(AnalyticsEventRow.id))
    assert response.status_code == 204
    assert [(row.install_id, row.name, row.screen, row.region_code) for row in rows] == [
        (UUID(INSTALL_ID), "screen_viewed", "RegionDetail", "1171000000"),
        (UUID(INSTALL_ID), "filter_changed", None, None),
    ]


@pytest.mark.parametrize(
    "event",
    [
        pytest.param(EVENT | {"lat": 37.5}, id="unknown field"),
        pytest.param({"name": "home_set"}, id="unknown name"),
        pytest.param(REGION_EVENT | {"regionCode": "1171010100"}, id="dong code"),
        pytest.param(REGION_EVENT | {"screen": "Nearby"}, id="region of another screen"),
        pytest.param(EVENT | {"screen": "Complex/A13822004"}, id="record ID in screen"),
        pytest.param({"name": "screen_viewed"}, id="missing screen"),
    ],
)
def test_invalid_event_rejects_the_whole_batch(client, session, event):
    response = post_events(client, EVENT, event)

    assert response.status_code == 422
    assert session.exec(select(AnalyticsEventRow)).all() == []


@pytest.mark.parametrize(("event_count", "expected_status"), [(0, 422), (50, 204), (51, 422)])
def test_batch_holds_1_to_50_events(client, event_count, expected_status):
    longest_event = {"name": "search_submitted", "screen": "S" * 40}

    assert post_events(client, *[longest_event] * event_count).status_code == expected_status


@pytest.mark.parametrize("content", [b" " * 20_000, [b" " * 1_000] * 20], ids=["sized", "chunked"])
def test_oversized_body_is_413(client, content):
    assert client.post("/events", content=content).status_code == 413


@pytest.mark.parametrize(
    "content",
    [
        b'{"events": NaN}',
        b'{"events": [{"name": "load_failed", "screen": "\\u0000"}]}',
        b'{"events": [{"name": "load_failed", "screen": "\\ud800"}]}',
        b'{"events": [{"name": "load_failed", "\\ud800": 1}]}',
        b'{"events": [',
    ],
)
def test_malformed_body_is_422(client, content):
    response = client.post("/events", content=content, headers={"Content-Type": "application/json"})

    assert response.status_code == 422


def test_install_over_its_rate_limit_does_not_block_another(client, monkeypatch):
    monkeypatch.setattr("app.analytics.router.INSTALL_RATE_LIMIT", RateLimitItemPerMinute(1))
    post_events(client, EVENT)

    assert post_events(client, EVENT).status_code == 429
    assert post_events(client, EVENT, install_id=uuid4()).status_code == 204


def test_new_install_id_does_not_reset_the_address_rate_limit(client, monkeypatch):
    monkeypatch.setattr("app.analytics.router.ADDRESS_RATE_LIMIT", RateLimitItemPerMinute(1))
    post_events(client, EVENT)

    assert post_events(client, EVENT, install_id=uuid4()).status_code == 429
