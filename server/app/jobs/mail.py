"""Mail to the editors. Only jobs send mail, so a mail failure cannot affect a publish."""

import asyncio
from pathlib import Path
from typing import Annotated, Any

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import Field, NameEmail
from pydantic_settings import SettingsConfigDict


class MailSettings(ConnectionConfig):
    """The connection settings of fastapi-mail, and the addresses that receive every message."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    MAIL_RECIPIENTS: Annotated[list[NameEmail], Field(min_length=1)]
    MAIL_FROM_NAME: str | None = "동네예정"
    TEMPLATE_FOLDER: Path | None = Path(__file__).with_name("templates")


class Mailer:
    def __init__(self, settings: MailSettings, backoffice_url: str) -> None:
        self.settings = settings
        self.backoffice_url = backoffice_url.removesuffix("/")

    def send_mail(self, subject: str, template_name: str, context: dict[str, Any]) -> None:
        """Blocks until the server accepts the message. Call it outside an event loop."""
        message = MessageSchema(
            recipients=self.settings.MAIL_RECIPIENTS,
            subject=f"[동네예정] {subject}",
            subtype=MessageType.html,
            template_body={"subject": subject, "backoffice_url": self.backoffice_url, **context},
        )
        asyncio.run(FastMail(self.settings).send_message(message, template_name=template_name))
