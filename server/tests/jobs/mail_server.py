"""An SMTP server on a free loopback port, which records the messages that it receives."""

import email
import email.policy
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from app.jobs.mail import MailSettings


class RecordingHandler:
    def __init__(self, port):
        self.messages = []
        self.reply = "250 OK"
        self.settings = MailSettings(
            MAIL_SERVER="127.0.0.1",
            MAIL_PORT=port,
            MAIL_STARTTLS=False,
            MAIL_SSL_TLS=False,
            USE_CREDENTIALS=False,
            MAIL_USERNAME="",
            MAIL_PASSWORD="",
            MAIL_FROM="backoffice@example.org",
            MAIL_RECIPIENTS=["editor@example.org"],
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return self.reply


@contextmanager
def run_mail_server():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(RecordingHandler(port), hostname="127.0.0.1", port=port)
    controller.start()
    try:
        yield controller.handler
    finally:
        controller.stop()
