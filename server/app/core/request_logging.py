"""Logging of the public API. No line holds a query string, record ID, IP address or InstallId."""

import logging
import traceback
from time import perf_counter
from typing import Any

from fastapi import status
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("app.requests")


class RedactingFormatter(logging.Formatter):
    """Formats a traceback without exception messages, which can quote the values of a request."""

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        sections: list[str] = []
        error = exc_info[1]
        while error is not None:
            frames = "".join(traceback.format_tb(error.__traceback__))
            name = f"{type(error).__module__}.{type(error).__qualname__}"
            sections.append(f"Traceback (most recent call last):\n{frames}{name}")
            error = error.__context__
        return "\n".join(reversed(sections))


def omit_websocket_handshake(record: logging.LogRecord) -> bool:
    """Reject the line in which uvicorn logs the client address and query string of a handshake."""
    return '"WebSocket %s"' not in str(record.msg)


def configure_logging() -> None:
    """Replace uvicorn's logging setup, so that privacy does not depend on command-line options."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(message)s"))
    logging.basicConfig(handlers=[handler])
    logging.getLogger("app").setLevel(logging.INFO)

    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn.error").addFilter(omit_websocket_handshake)
    logging.getLogger("uvicorn.access").disabled = True


class RequestLoggingMiddleware:
    """Logs the route template, status and duration of each HTTP request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = perf_counter()
        status_code = status.HTTP_500_INTERNAL_SERVER_ERROR

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, record_status)
        finally:
            template = scope["route"].path if "route" in scope else "(unmatched)"
            duration_ms = (perf_counter() - started_at) * 1000
            logger.info("%s %d %.1f ms", template, status_code, duration_ms)
