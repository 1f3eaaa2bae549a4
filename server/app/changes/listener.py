"""Follows the dataset revision through LISTEN/NOTIFY, on one connection per API worker."""

import asyncio
import logging
from collections.abc import AsyncIterator

import psycopg
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from app.changes.models import REVISION_CHANNEL
from app.changes.queries import SELECT_REVISION

logger = logging.getLogger(__name__)

RECONNECT_DELAY_S = 1
# A query at this interval detects a connection that was dropped without notice.
HEARTBEAT_INTERVAL_S = 15


class RevisionListener:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._revision: int | None = None
        self._changed = asyncio.Condition()

    async def watch_revisions(self) -> AsyncIterator[int]:
        """Yield the current revision, then each new one. A slow consumer skips to the latest."""
        revision = None
        while True:
            async with self._changed:
                while self._revision is None or self._revision == revision:
                    await self._changed.wait()
                revision = self._revision
            yield revision

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except (SQLAlchemyError, psycopg.Error) as error:
                logger.warning("Revision listener disconnected: %s", type(error).__name__)
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def _listen_until_disconnected(self) -> None:
        async with self._engine.connect() as connection:
            driver_connection = (await connection.get_raw_connection()).driver_connection
            assert isinstance(driver_connection, psycopg.AsyncConnection)
            try:
                await connection.exec_driver_sql(f"LISTEN {REVISION_CHANNEL}")
                while True:
                    # Reading the table also finds a publish that happened while disconnected.
                    await self._set_revision((await connection.scalars(SELECT_REVISION)).one())
                    async for _ in driver_connection.notifies(
                        timeout=HEARTBEAT_INTERVAL_S, stop_after=1
                    ):
                        pass
            finally:
                # Closing normally would attempt a rollback, which fails on a lost connection.
                await connection.invalidate()

    async def _set_revision(self, revision: int) -> None:
        if revision != self._revision:
            async with self._changed:
                self._revision = revision
                self._changed.notify_all()
