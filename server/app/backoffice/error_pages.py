"""Turns failed requests into pages that say what to do next."""

import logging
from typing import Any
from urllib.parse import urlencode

from fastapi import Request, Response, status
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.backoffice.dependencies import SignInRequiredError
from app.backoffice.navigation import get_relative_url
from app.backoffice.rendering import redirect_to, render_page

logger = logging.getLogger(__name__)


def render_error_page(request: Request, status_code: int) -> Response:
    return render_page(request, "error.html", {"status_code": status_code}, status_code)


def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
    if request.method != "GET":
        return redirect_to(request, "/sign-in")
    return redirect_to(request, f"/sign-in?{urlencode({'next': get_relative_url(request)})}")


def handle_http_error(request: Request, error: HTTPException) -> Response:
    return render_error_page(request, error.status_code)


def handle_invalid_parameter(request: Request, error: RequestValidationError) -> Response:
    """Only the URL has validated parameters, so an invalid one is an address of no page."""
    return render_error_page(request, status.HTTP_404_NOT_FOUND)


def handle_database_error(request: Request, error: OperationalError) -> Response:
    logger.warning("Database unavailable: %s", error.orig)
    return render_error_page(request, status.HTTP_503_SERVICE_UNAVAILABLE)


def handle_unexpected_error(request: Request, error: Exception) -> Response:
    return render_error_page(request, status.HTTP_500_INTERNAL_SERVER_ERROR)


EXCEPTION_HANDLERS: dict[Any, Any] = {
    SignInRequiredError: redirect_to_sign_in,
    HTTPException: handle_http_error,
    RequestValidationError: handle_invalid_parameter,
    OperationalError: handle_database_error,
    Exception: handle_unexpected_error,
}
