"""Assembles the back office: its pages, its session cookie and the job scheduler."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Any

from fastapi import APIRouter, Depends, FastAPI, Request, Response
from fastapi.middleware import Middleware
from fastapi.staticfiles import StaticFiles
from limits.storage import MemoryStorage
from limits.strategies import MovingWindowRateLimiter
from starlette.middleware.sessions import SessionMiddleware

from app.backoffice.dependencies import get_editor_name, verify_csrf_token
from app.backoffice.error_pages import EXCEPTION_HANDLERS
from app.backoffice.routes import (
    auth,
    dashboard,
    drafts,
    editing,
    imports,
    lists,
    records,
    uploads,
    widgets,
)
from app.backoffice.settings import BackOfficeSettings
from app.jobs.mail import MailSettings
from app.jobs.scheduler import create_scheduler
from app.regions.boundaries import get_boundary_index
from app.regions.bundled_files import preload_bundled_files

STATIC_DIRECTORY = Path(__file__).with_name("static")
SESSION_IDLE_TIMEOUT_SECONDS = 12 * 60 * 60
MAX_FORM_BYTES = 8 * 1024 * 1024
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}
# Without it, every page would revalidate about 19 assets before it is drawn.
STATIC_CACHE_CONTROL = "private, max-age=300"
PAGE_CACHE_CONTROL = "private, no-cache"


async def add_response_headers(
    request: Request, call_next: Callable[[Request], Awaitable[Response]]
) -> Response:
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    is_static = request.url.path.startswith("/static/")
    response.headers["Cache-Control"] = STATIC_CACHE_CONTROL if is_static else PAGE_CACHE_CONTROL
    return response


def create_app(settings: BackOfficeSettings, mail_settings: MailSettings) -> FastAPI:
    @asynccontextmanager
    async def open_resources(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
        settings.upload_directory.mkdir(parents=True, exist_ok=True)
        await preload_bundled_files()
        # Decoding the boundaries takes about a second, which the first map would wait for.
        get_boundary_index()
        scheduler = create_scheduler(mail_settings, str(settings.url))
        scheduler.start()
        yield {"settings": settings, "rate_limiter": MovingWindowRateLimiter(MemoryStorage())}
        scheduler.shutdown()

    session_middleware = Middleware(
        SessionMiddleware,
        secret_key=settings.secret_key.get_secret_value(),
        session_cookie="backoffice_session",
        max_age=SESSION_IDLE_TIMEOUT_SECONDS,
        https_only=settings.url.scheme == "https",
    )
    app = FastAPI(
        openapi_url=None,
        lifespan=open_resources,
        middleware=[session_middleware],
        exception_handlers=EXCEPTION_HANDLERS,
        max_body_size=MAX_FORM_BYTES,
    )
    app.middleware("http")(add_response_headers)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    app.include_router(auth.sign_in_router, dependencies=[Depends(verify_csrf_token)])

    # The editor is checked first, so the body of an anonymous request is never read.
    editor_router = APIRouter(dependencies=[Depends(get_editor_name), Depends(verify_csrf_token)])
    for module in (auth, dashboard, lists, records, editing, drafts, uploads, imports, widgets):
        editor_router.include_router(module.router)
    app.include_router(editor_router)
    return app
