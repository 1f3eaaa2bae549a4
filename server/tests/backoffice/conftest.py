import pytest
from fastapi.testclient import TestClient
from pwdlib.hashers.argon2 import Argon2Hasher

from app.backoffice.application import create_app
from app.backoffice.settings import BackOfficeSettings
from app.core.clock import provide_today
from tests.backoffice.browser import PASSWORD, sign_in
from tests.factories import TODAY
from tests.jobs.mail_server import run_mail_server


@pytest.fixture
def settings(tmp_path):
    fast_hash = Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1).hash(PASSWORD)
    return BackOfficeSettings(
        editors={"민지": fast_hash},
        secret_key="k" * 32,
        url="https://testserver",
        upload_directory=tmp_path,
    )


@pytest.fixture
def anonymous_client(session, settings):
    with run_mail_server() as mail_server:
        app = create_app(settings, mail_server.settings)
        app.dependency_overrides[provide_today] = lambda: TODAY
        with TestClient(app, base_url=str(settings.url)) as client:
            yield client


@pytest.fixture
def client(anonymous_client):
    """A client of the back office, signed in as 민지."""
    sign_in(anonymous_client)
    return anonymous_client
