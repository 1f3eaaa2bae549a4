"""Fixtures for tests of the public API. conftest.py registers this module as a plugin."""

import pytest
from fastapi.testclient import TestClient

from app.core.clock import get_today
from app.main import app
from tests.factories import TODAY

INSTALL_ID = "7b0f6f0e-4a53-4c0b-9d1e-2f6a8c3d5e71"
INSTALL_ID_HEADERS = {"X-Install-Id": INSTALL_ID}


@pytest.fixture
def client(session, monkeypatch):
    """A client that sends an InstallId, for an API whose date is TODAY."""
    monkeypatch.setitem(app.dependency_overrides, get_today, lambda: TODAY)
    with TestClient(app, headers=INSTALL_ID_HEADERS) as client:
        yield client
