"""Configuration of the back office. No setting has a default."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from app.backoffice.passwords import password_hasher

VARIABLE_PREFIX = "BACKOFFICE_"
LOOPBACK_HOSTS = ("127.0.0.1", "localhost", "[::1]")


def validate_password_hash(value: str) -> str:
    if not password_hasher.current_hasher.identify(value):
        raise ValueError("value must be an Argon2 hash printed by `dongne hash-password`")
    return value


def validate_secure_url(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError(f"url must use https unless its host is a loopback address, got {url}")
    return url


PasswordHash = Annotated[str, AfterValidator(validate_password_hash)]


class BackOfficeSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=VARIABLE_PREFIX,
        # The aliases make an error name the environment variable instead of the field.
        alias_generator=lambda name: VARIABLE_PREFIX + name.upper(),
        validate_by_name=True,
        hide_input_in_errors=True,
    )

    # Password hashes by editor name.
    editors: Annotated[dict[str, PasswordHash], Field(min_length=1)]
    # Signs the session cookie.
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    # The address that editors open.
    url: Annotated[HttpUrl, AfterValidator(validate_secure_url)]
    # Holds the original of each imported file.
    upload_directory: Path
