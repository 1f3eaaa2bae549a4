"""The public API. It reads published records and has no route that writes one."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import Depends, FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware import Middleware
from fastapi.middleware.gzip import GZipMiddleware
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from app.analytics.router import router as analytics_router
from app.changes.listener import RevisionListener
from app.changes.router import revision_router
from app.changes.router import router as changes_router
from app.complexes.router import router as complexes_router
from app.core.api_engines import create_listener_engine
from app.core.errors import describe_errors, handle_validation_error
from app.core.etag import ETagMiddleware
from app.core.install_id import install_id_scheme
from app.core.reconnect import ReconnectMiddleware
from app.core.request_logging import RequestLoggingMiddleware, configure_logging
from app.lines.router import router as lines_router
from app.projects.router import router as projects_router
from app.regions.router import router as regions_router
from app.search.router import router as search_router

MAX_BODY_SIZE_BYTES = 16 * 1024
# Level 9, the default, takes twice the CPU time to save 4% of the size.
GZIP_LEVEL = 6


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    """Create a worker's resources, which routes read from `request.state`."""
    configure_logging()
    revision_listener = RevisionListener(create_listener_engine())
    async with asyncio.TaskGroup() as tasks:
        listener_task = tasks.create_task(revision_listener.listen_forever())
        yield {
            "revision_listener": revision_listener,
            "rate_limiter": FixedWindowRateLimiter(MemoryStorage()),
        }
        listener_task.cancel()


app = FastAPI(
    title="Dongne Yejeong API",
    version="1.0.0",
    lifespan=open_resources,
    middleware=[
        Middleware(RequestLoggingMiddleware),
        Middleware(GZipMiddleware, compresslevel=GZIP_LEVEL),
        Middleware(ETagMiddleware),
        Middleware(ReconnectMiddleware),
    ],
    exception_handlers={RequestValidationError: handle_validation_error},
    responses=describe_errors(503),
    generate_unique_id_function=lambda route: route.name,
)
REQUIRES_INSTALL_ID: dict[str, Any] = {
    "dependencies": [Depends(install_id_scheme)],
    "responses": describe_errors(401),
}
app.include_router(projects_router, **REQUIRES_INSTALL_ID)
app.include_router(lines_router, **REQUIRES_INSTALL_ID)
app.include_router(complexes_router, **REQUIRES_INSTALL_ID)
app.include_router(regions_router, **REQUIRES_INSTALL_ID)
app.include_router(search_router, **REQUIRES_INSTALL_ID)
app.include_router(changes_router, **REQUIRES_INSTALL_ID)
# No other route reads a request body.
app.include_router(analytics_router, max_body_size=MAX_BODY_SIZE_BYTES, **REQUIRES_INSTALL_ID)
app.include_router(revision_router)
