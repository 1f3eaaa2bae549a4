"""Fixtures for tests of the public API. conftest.py registers this module as a plugin."""

import pytest
from fastapi.testclient import TestClient

from app.core.clock import provide_today
from app.main import app
from app.publishing.drafts import publish_records
from tests.api_helpers import INSTALL_ID_HEADERS
from tests.factories import TODAY


@pytest.fixture
def client(session, monkeypatch):
    """A client that sends an InstallId, for an API whose date is TODAY."""
    monkeypatch.setitem(app.dependency_overrides, provide_today, lambda: TODAY)
    with TestClient(app, headers=INSTALL_ID_HEADERS) as client:
        yield client


@pytest.fixture
def publish(session):
    """A function that publishes its arguments, which are input records, in one transaction."""
    return lambda *records: publish_records(session, records, "editor", TODAY)


@pytest.fixture
def page_size_of_two(monkeypatch):
    monkeypatch.setattr("app.core.pagination.PAGE_SIZE", 2)
