"""Conditional GET requests."""

from hashlib import sha1

from fastapi import status
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def calculate_etag(body: bytes) -> str:
    # The tag is weak because the gzipped and the plain representation share it.
    return f'W/"{sha1(body, usedforsecurity=False).hexdigest()}"'


def matches_etag(if_none_match: str, etag: str) -> bool:
    candidates = {value.strip().removeprefix("W/") for value in if_none_match.split(",")}
    return not candidates.isdisjoint({"*", etag.removeprefix("W/")})


class ETagMiddleware:
    """Tags each successful GET with a hash of its body, and answers 304 when the client has it.

    Unlike the revision number, a hash stays valid for each cell that a publish does not change.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] != "GET":
            await self.app(scope, receive, send)
            return

        messages: list[Message] = []

        async def buffer_message(message: Message) -> None:
            messages.append(message)

        await self.app(scope, receive, buffer_message)
        start, *body_messages = messages
        body = b"".join(message.get("body", b"") for message in body_messages)

        if start["status"] == status.HTTP_200_OK:
            etag = calculate_etag(body)
            headers = MutableHeaders(scope=start)
            headers["ETag"] = etag
            # The app cannot clear the phone's HTTP cache, and a record ID can identify the home.
            cache_control = "no-store" if scope.get("path_params") else "private, no-cache"
            headers.setdefault("Cache-Control", cache_control)
            if matches_etag(Headers(scope=scope).get("If-None-Match", ""), etag):
                start["status"] = status.HTTP_304_NOT_MODIFIED
                del headers["Content-Length"]
                del headers["Content-Type"]
                body = b""

        await send(start)
        await send({"type": "http.response.body", "body": body})
