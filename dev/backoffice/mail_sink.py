"""A local SMTP server that saves each message as a file instead of delivering it."""

import email
import email.policy
from pathlib import Path
from threading import Event
from time import time_ns

import typer
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session


class FileHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        path = self.output_directory / f"{time_ns()}.eml"
        path.write_bytes(content)
        subject = email.message_from_bytes(content, policy=email.policy.default)["Subject"]
        print(f"Saved {subject!r} to {path}", flush=True)
        return "250 OK"


def run_mail_sink(port: int, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    Controller(FileHandler(output_directory.resolve()), hostname="127.0.0.1", port=port).start()
    Event().wait()


if __name__ == "__main__":
    typer.run(run_mail_sink)
