"""Engines and sessions. The public API is async; publishing and its callers are synchronous."""

from collections.abc import AsyncIterator
from functools import cache
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import URL, Engine, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import create_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.settings import get_settings


def get_database_url() -> URL:
    """Return DATABASE_URL with psycopg as its driver."""
    return make_url(str(get_settings().database_url)).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(get_database_url(), pool_pre_ping=True)


def create_api_engine() -> AsyncEngine:
    return create_async_engine(get_database_url())


async def open_api_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(request.state.engine) as session:
        yield session


ApiSession = Annotated[AsyncSession, Depends(open_api_session)]
