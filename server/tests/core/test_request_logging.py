"""Runs the default uvicorn command, whose own logging setup TestClient does not have."""

import re

import httpx2
import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from benchmarks.servers import run_uvicorn
from tests.api_helpers import INSTALL_ID, INSTALL_ID_HEADERS, REGION_EVENT

# PostgreSQL quotes the failing row, InstallId included, in the message of this violation.
ADD_CONSTRAINT = "ALTER TABLE analytics_event ADD CONSTRAINT always_fails CHECK (false)"
DROP_CONSTRAINT = "ALTER TABLE analytics_event DROP CONSTRAINT always_fails"


def post_failing_event(client, engine):
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(ADD_CONSTRAINT))
        try:
            client.post("/events", json={"events": [REGION_EVENT]})
        finally:
            connection.execute(text(DROP_CONSTRAINT))


@pytest.fixture(scope="module")
def log(engine, tmp_path_factory):
    """Everything that the server prints after the line with its own address."""
    log_path = tmp_path_factory.mktemp("logs") / "api.log"
    with (
        run_uvicorn(log_path) as server,
        httpx2.Client(base_url=server.url, headers=INSTALL_ID_HEADERS, trust_env=False) as client,
    ):
        client.get("/projects?bbox=127.1234,37.5,127.2,37.6")
        client.get("/complexes/A13572468/projects")
        client.get("/search?q=A13572468")
        client.get("/unknown/A13572468")
        with connect(
            f"{server.url.replace('http', 'ws')}/ws/changes?id=A13572468", proxy=None
        ) as websocket:
            websocket.recv()
        post_failing_event(client, engine)
    return log_path.read_text().partition(server.url)[2]


def test_request_is_logged_by_route_template_status_and_duration(log):
    assert re.search(r"INFO /complexes/\{id\}/projects 404 [0-9.]+ ms\n", log)


def test_unhandled_error_is_logged_with_its_type_and_frames(log):
    assert "/events 500" in log
    assert "in insert_events" in log
    assert "psycopg.errors.CheckViolation" in log


@pytest.mark.parametrize("value", ["127.1234", "A13572468", "127.0.0.1", "1171000000", INSTALL_ID])
def test_log_holds_no_value_of_a_request(log, value):
    assert value not in log
