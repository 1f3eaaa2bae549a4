"""How the routes of the public API reach the database."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Annotated, Any

from fastapi import Depends
from sqlalchemy import Executable, Row, exc
from sqlmodel.ext.asyncio.session import AsyncSession

from app.core.api_engines import DATABASE_TIMEOUT_S, POOL_SIZE, PlanCacheMode, create_api_engine


class Database:
    """A worker's connection pools. At most POOL_SIZE of their connections are in use at a time."""

    def __init__(self) -> None:
        self._engine = create_api_engine(PlanCacheMode.CUSTOM)
        self._snapshot_engine = self._engine.execution_options(isolation_level="REPEATABLE READ")
        self._search_engine = create_api_engine(PlanCacheMode.GENERIC)
        self._semaphore = asyncio.Semaphore(POOL_SIZE)

    async def fetch_rows(
        self, statement: Executable, bind_values: dict[str, Any]
    ) -> Sequence[Row[*tuple[Any, ...]]]:
        """Run one statement, which reads one snapshot without BEGIN and COMMIT round trips."""
        async with self._reserve_connection(), self._engine.connect() as connection:
            result = await connection.execute(statement, bind_values)
        return result.all()

    @asynccontextmanager
    async def open_snapshot_session(self) -> AsyncIterator[AsyncSession]:
        async with (
            self._reserve_connection(),
            AsyncSession(self._snapshot_engine) as session,
            session.begin(),
        ):
            yield session

    @asynccontextmanager
    async def open_search_session(self) -> AsyncIterator[AsyncSession]:
        """The session runs in autocommit mode, with generic plans."""
        async with self._reserve_connection(), AsyncSession(self._search_engine) as session:
            yield session

    async def close(self) -> None:
        await self._engine.dispose()
        await self._search_engine.dispose()

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        """Admit requests in arrival order.

        A pool's own queue lets a new request overtake a waiting one, which can then time out.
        """
        try:
            async with asyncio.timeout(DATABASE_TIMEOUT_S):
                await self._semaphore.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"no connection was free for {DATABASE_TIMEOUT_S} s") from error
        try:
            yield
        finally:
            self._semaphore.release()


async def open_database() -> AsyncIterator[Database]:
    database = Database()
    yield database
    await database.close()


ApiDatabase = Annotated[Database, Depends(open_database, scope="lifespan")]


async def open_api_session(database: ApiDatabase) -> AsyncIterator[AsyncSession]:
    async with database.open_snapshot_session() as session:
        yield session


# For a route with several statements. They share a snapshot, so no response mixes two publishes.
# The function scope returns the connection to the pool before the response is sent.
ApiSession = Annotated[AsyncSession, Depends(open_api_session, scope="function")]
