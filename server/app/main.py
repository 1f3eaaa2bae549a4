"""The public API. It reads published records and has no route that writes one."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import APIRouter, Depends, FastAPI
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
from app.core.api_database import (
    POOL_SIZE,
    PlanCacheMode,
    create_api_engine,
    create_listener_engine,
)
from app.core.errors import describe_errors, handle_validation_error
from app.core.etag import ETagMiddleware
from app.core.install_id import parse_install_id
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
    engine = create_api_engine(PlanCacheMode.CUSTOM)
    search_engine = create_api_engine(PlanCacheMode.GENERIC)
    revision_listener = RevisionListener(create_listener_engine())
    async with asyncio.TaskGroup() as tasks:
        listener_task = tasks.create_task(revision_listener.listen_forever())
        yield {
            "engine": engine,
            "snapshot_engine": engine.execution_options(isolation_level="REPEATABLE READ"),
            "search_engine": search_engine,
            "pool_semaphore": asyncio.Semaphore(POOL_SIZE),
            "revision_listener": revision_listener,
            "rate_limiter": FixedWindowRateLimiter(MemoryStorage()),
        }
        listener_task.cancel()
    await engine.dispose()
    await search_engine.dispose()


data_router = APIRouter(dependencies=[Depends(parse_install_id)], responses=describe_errors(401))
data_router.include_router(projects_router)
data_router.include_router(lines_router)
data_router.include_router(complexes_router)
data_router.include_router(regions_router)
data_router.include_router(search_router)
data_router.include_router(changes_router)
data_router.include_router(analytics_router)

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
    max_body_size=MAX_BODY_SIZE_BYTES,
    generate_unique_id_function=lambda route: route.name,
)
app.include_router(data_router)
app.include_router(revision_router)
