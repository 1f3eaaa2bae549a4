"""The synchronous engine, which publishing and its callers use."""

from functools import cache

from pydantic_core import from_json
from sqlalchemy import URL, Engine, make_url
from sqlmodel import create_engine

from app.core.settings import get_settings


def get_database_url() -> URL:
    """Return DATABASE_URL with psycopg as its driver."""
    return make_url(str(get_settings().database_url)).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(get_database_url(), pool_pre_ping=True, json_deserializer=from_json)
