"""Error responses of the public API and their OpenAPI descriptions."""

from http import HTTPStatus
from typing import Any

from fastapi import HTTPException, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from app.core.schemas import ErrorMessage


class RecordNotFoundError(HTTPException):
    def __init__(self, kind: str, record_id: str) -> None:
        super().__init__(status.HTTP_404_NOT_FOUND, f"{kind} '{record_id}' does not exist")


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can answer with `status_codes`."""
    return {
        code: {"model": ErrorMessage, "description": HTTPStatus(code).phrase}
        for code in status_codes
    }


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's own handler echoes each input, and fails on one that JSON cannot hold, such as NaN.
    details = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
    return JSONResponse({"detail": details}, status.HTTP_422_UNPROCESSABLE_CONTENT)
