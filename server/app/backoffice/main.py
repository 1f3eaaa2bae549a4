"""The ASGI entry point of the back office. Importing it fails without complete settings."""

from app.backoffice.application import create_app
from app.backoffice.settings import BackOfficeSettings
from app.jobs.mail import MailSettings

app = create_app(BackOfficeSettings(), MailSettings())
