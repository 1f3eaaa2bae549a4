import socket

import pytest
from fastapi.testclient import TestClient

from app.main import app
from benchmarks.servers import HOST
from tests.api_helpers import INSTALL_ID_HEADERS
from tests.factories import build_project
from tests.tcp_proxy import TcpProxy


def connect_to_postgres(host, port):
    """`host` is a host name, or the directory of a Unix socket."""
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    unix_socket = socket.socket(socket.AF_UNIX)
    unix_socket.connect(f"{host}/.s.PGSQL.{port}")
    return unix_socket


@pytest.fixture
def proxy(engine, monkeypatch):
    """Routes the API's connections, and not those of `publish`, through a proxy."""
    with engine.connect() as connection:
        info = connection.connection.driver_connection.info
        host, port = info.host, info.port
    proxy = TcpProxy(lambda: connect_to_postgres(host, port))
    proxy_url = engine.url.set(host=HOST, port=proxy.port)
    monkeypatch.setattr("app.core.api_engines.get_database_url", lambda: proxy_url)
    proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
def client(proxy, client):
    """The API client, started after the proxy, with a connection in its pool."""
    client.get("/health")
    return client


@pytest.mark.parametrize("path", ["/health", "/projects"])
def test_outage_gets_a_503(client, proxy, path):
    proxy.stop()

    response = client.get(path)

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


@pytest.mark.parametrize("path", ["/health", "/projects", "/search?q=a"])
def test_first_request_after_an_outage_succeeds(client, proxy, path):
    proxy.stop()
    proxy.start()

    assert client.get(path).status_code == 200


@pytest.mark.parametrize("path", ["/health", "/projects"])
def test_unresponsive_database_gets_a_503(client, proxy, monkeypatch, path):
    monkeypatch.setattr("app.core.api_engines.DATABASE_TIMEOUT_S", 0.1)
    monkeypatch.setattr("app.core.reconnect.RETRY_WINDOW_S", 0)
    proxy.is_forwarding = False

    assert client.get(path).status_code == 503


def test_api_that_starts_during_an_outage_recovers(proxy):
    proxy.stop()
    with TestClient(app, headers=INSTALL_ID_HEADERS) as client:
        outage_status = client.get("/health").status_code

        proxy.start()

        assert (outage_status, client.get("/health").status_code) == (503, 200)


def test_websocket_reports_publishes_during_and_after_an_outage(client, proxy, publish):
    with client.websocket_connect("/ws/changes") as websocket:
        websocket.receive_json()

        proxy.stop()
        publish(build_project(id="during"))
        proxy.start()
        missed_message = websocket.receive_json()
        publish(build_project(id="after"))

        assert [missed_message, websocket.receive_json()] == [{"revision": 1}, {"revision": 2}]
