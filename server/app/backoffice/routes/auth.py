"""Sign-in and sign-out."""

import re
import secrets
from functools import cache
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, status
from limits import RateLimitItemPerMinute
from limits.strategies import RateLimiter

from app.backoffice.dependencies import Settings, SubmittedForm, build_session_identity
from app.backoffice.passwords import password_hasher
from app.backoffice.rendering import redirect_to, render_page

MAX_SIGN_IN_BYTES = 4 * 1024
THROTTLE_WINDOW_MINUTES = 10
ATTEMPTS_PER_NAME = RateLimitItemPerMinute(5, THROTTLE_WINDOW_MINUTES, namespace="name")
ATTEMPTS_PER_ADDRESS = RateLimitItemPerMinute(30, THROTTLE_WINDOW_MINUTES, namespace="address")
# Browsers read "//host" and "/\host" as addresses of another site.
LOCAL_PATH_PATTERN = re.compile(r"/\w.*")

sign_in_router = APIRouter()
router = APIRouter()


@cache
def get_unmatchable_hash() -> str:
    """Verifying against it makes an unknown name take as long as a wrong password."""
    return password_hasher.hash(secrets.token_hex())


@sign_in_router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in.html", {"name": "", "message": None})


@sign_in_router.post("/sign-in", max_body_size=MAX_SIGN_IN_BYTES)
def sign_in(
    request: Request,
    settings: Settings,
    form_data: SubmittedForm,
    next_path: Annotated[str, Query(alias="next")] = "/",
) -> Response:
    name, password = str(form_data.get("name", "")).strip(), str(form_data.get("password", ""))
    limiter: RateLimiter = request.state.rate_limiter
    address = request.client.host if request.client else ""
    if not (limiter.hit(ATTEMPTS_PER_ADDRESS, address) and limiter.hit(ATTEMPTS_PER_NAME, name)):
        message = f"시도가 너무 많아요. {THROTTLE_WINDOW_MINUTES}분 뒤에 다시 해 주세요."
        context = {"name": name, "message": message}
        return render_page(request, "sign_in.html", context, status.HTTP_429_TOO_MANY_REQUESTS)

    password_hash = settings.editors.get(name, get_unmatchable_hash())
    if not password_hasher.verify(password, password_hash):
        context = {"name": name, "message": "이름이나 비밀번호가 맞지 않아요."}
        return render_page(request, "sign_in.html", context, status.HTTP_401_UNAUTHORIZED)

    limiter.clear(ATTEMPTS_PER_NAME, name)
    request.session.clear()
    request.session.update(build_session_identity(name, password_hash))
    return redirect_to(request, next_path if LOCAL_PATH_PATTERN.fullmatch(next_path) else "/")


@router.post("/sign-out")
def sign_out(request: Request) -> Response:
    request.session.clear()
    return redirect_to(request, "/sign-in")
