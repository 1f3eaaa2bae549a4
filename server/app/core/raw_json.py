"""Composes responses from JSON that publishing has already serialized, without parsing it."""

from collections.abc import Iterable

from fastapi import Response


class RawJsonResponse(Response):
    media_type = "application/json"


def join_json_array(items: Iterable[str]) -> str:
    return f"[{','.join(items)}]"


def join_json_object(members: dict[str, str]) -> str:
    """Each key of `members` is a field name, and each value is serialized JSON."""
    return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"
