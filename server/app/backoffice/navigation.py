"""Links between pages. Each carries the filtered list that the editor is working through."""

import re
from urllib.parse import quote, urlencode

from fastapi import Request

from app.core.enums import RecordKind

LIST_URL_PATTERN = re.compile(r"/(drafts|withdrawn|records/\w+|imports/\d+)(\?.*)?")


def get_relative_url(request: Request) -> str:
    return f"{request.url.path}?{request.url.query}".removesuffix("?")


def get_list_url(request: Request) -> str | None:
    """Return the URL of the list that the page was opened from, or its own if it is a list."""
    url = request.query_params.get("list", get_relative_url(request))
    return url if LIST_URL_PATTERN.fullmatch(url) else None


def build_url(request: Request, path: str, **parameters: str | int | None) -> str:
    """Add the request's list URL and the `parameters` that have a value to `path`."""
    parameters["list"] = get_list_url(request)
    query = urlencode({name: value for name, value in parameters.items() if value})
    return f"{path}?{query}".removesuffix("?")


def build_record_path(kind: RecordKind, record_id: str) -> str:
    return f"/records/{kind}/{quote(record_id)}"


def build_record_url(request: Request, kind: RecordKind, record_id: str, subpath: str = "") -> str:
    return build_url(request, build_record_path(kind, record_id) + subpath)


def build_draft_url(request: Request, draft_id: int | None, subpath: str = "") -> str:
    return build_url(request, f"/drafts/{draft_id}{subpath}")


def build_edit_url(
    request: Request, kind: RecordKind, record_id: str, **parameters: str | int | None
) -> str:
    return build_url(request, f"/edit/{kind}/{quote(record_id)}", **parameters)


def build_location_url(request: Request, project_id: str, draft_id: int | None = None) -> str:
    """Return the URL of the project's form with its location section first."""
    return build_edit_url(
        request, RecordKind.PROJECT, project_id, draft_id=draft_id, focus="location"
    )
