"""Configuration that every server process needs, read from the environment."""

from functools import cache

from pydantic import PostgresDsn
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: PostgresDsn


@cache
def get_settings() -> Settings:
    return Settings()
