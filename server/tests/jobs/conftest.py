import pytest

from app.jobs.mail import Mailer
from tests.jobs.mail_server import run_mail_server


@pytest.fixture
def mail_server():
    with run_mail_server() as server:
        yield server


@pytest.fixture
def mailer(mail_server):
    return Mailer(mail_server.settings, "https://editors.example.org/")
