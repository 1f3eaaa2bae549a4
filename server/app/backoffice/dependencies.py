"""The signed-in editor, the database session and the submitted form of a request."""

import hashlib
import secrets
from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, HTTPException, Request, status
from fastapi.datastructures import FormData
from pydantic import Field
from sqlmodel import Session

from app.backoffice.settings import BackOfficeSettings
from app.core.database import get_engine

# A line with the most sections, nodes and sources has about 1,800 fields.
MAX_FORM_FIELD_COUNT = 2_500


class SignInRequiredError(Exception):
    """The request has no valid editor session."""


def get_settings(request: Request) -> BackOfficeSettings:
    settings: BackOfficeSettings = request.state.settings
    return settings


Settings = Annotated[BackOfficeSettings, Depends(get_settings)]


def build_session_identity(name: str, password_hash: str) -> dict[str, str]:
    """The digest ties a session to the password, so changing the password ends the session."""
    return {"editor": name, "password_digest": hashlib.sha256(password_hash.encode()).hexdigest()}


def get_editor_name(request: Request, settings: Settings) -> str:
    name: str = request.session.get("editor", "")
    if name not in settings.editors:
        raise SignInRequiredError
    identity = build_session_identity(name, settings.editors[name])
    if request.session["password_digest"] != identity["password_digest"]:
        raise SignInRequiredError
    # Writing to the session renews its cookie, so it expires only after inactivity.
    request.session.update(identity)
    return name


def get_csrf_token(request: Request) -> str:
    token: str = request.session.setdefault("csrf_token", secrets.token_urlsafe())
    return token


async def read_form(request: Request) -> AsyncIterator[FormData]:
    async with request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT) as form_data:
        yield form_data


SubmittedForm = Annotated[FormData, Depends(read_form)]


def verify_csrf_token(request: Request, form_data: SubmittedForm) -> None:
    if request.method == "GET":
        return
    submitted_token = str(form_data.get("csrf_token", ""))
    if not secrets.compare_digest(submitted_token.encode(), get_csrf_token(request).encode()):
        raise HTTPException(status.HTTP_403_FORBIDDEN)


def open_session() -> Iterator[Session]:
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session


EditorName = Annotated[str, Depends(get_editor_name)]
DatabaseSession = Annotated[Session, Depends(open_session)]
# A path or query parameter that fits a PostgreSQL integer.
SerialNumber = Annotated[int, Field(ge=1, lt=2**31)]
SearchText = Annotated[str, Field(max_length=200, pattern=r"^[^\x00]*$")]
