"""Recovery from pooled connections that PostgreSQL has closed, as it does when it restarts."""

import logging
from time import monotonic

from fastapi import status
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.types import ASGIApp, Receive, Scope, Send

logger = logging.getLogger(__name__)

# A later retry could not answer before the app's request timeout.
RETRY_WINDOW_S = 4


class ReconnectMiddleware:
    """Repeats a GET once if its connection was closed, and answers 503 without a database."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            await self._call_with_retry(scope, receive, send)
        except (exc.OperationalError, exc.TimeoutError) as error:
            logger.warning("Database unavailable: %s", type(error.__cause__ or error).__name__)
            response = JSONResponse(
                {"detail": "the database is unavailable"},
                status.HTTP_503_SERVICE_UNAVAILABLE,
                headers={"Retry-After": "5"},
            )
            await response(scope, receive, send)

    async def _call_with_retry(self, scope: Scope, receive: Receive, send: Send) -> None:
        retry_deadline = monotonic() + RETRY_WINDOW_S
        try:
            await self.app(scope, receive, send)
        except exc.OperationalError as error:
            is_retryable = error.connection_invalidated and scope.get("method") == "GET"
            if not is_retryable or monotonic() > retry_deadline:
                raise
            # SQLAlchemy has invalidated the whole pool, so this call opens a new connection.
            await self.app(scope, receive, send)
