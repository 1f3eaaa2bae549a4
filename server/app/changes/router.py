import asyncio
from contextlib import suppress
from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, WebSocket, WebSocketDisconnect

from app.changes.listener import RevisionListener
from app.changes.queries import (
    CHANGE_CURSOR_PATTERN,
    CHANGE_ID_JSON,
    PROJECT_CHANGE_JSON,
    SELECT_REVISION,
    fetch_feed_page_json,
)
from app.changes.schemas import DatasetRevision
from app.core.api_database import ApiDatabase, ApiSession
from app.core.clock import Today
from app.core.parameters import CURSOR_DESCRIPTION
from app.core.raw_json import RawJsonResponse
from app.core.schemas import Page
from app.projects.schemas import ProjectChange

router = APIRouter(tags=["changes"])
# These routes reveal only the revision number, so they need no InstallId.
revision_router = APIRouter(tags=["changes"])


async def get_first_date(
    today: Today,
    since: Annotated[
        str, Query(pattern=r"^[1-9][0-9]{0,2}d$", description="A day count from 1d to 999d.")
    ] = "30d",
) -> date:
    return today - timedelta(days=int(since.removesuffix("d")))


FirstDate = Annotated[date, Depends(get_first_date)]
ChangeCursor = Annotated[
    str | None, Query(pattern=CHANGE_CURSOR_PATTERN, description=CURSOR_DESCRIPTION)
]


@router.get("/changes", response_model=Page[ProjectChange])
async def list_changes(
    database: ApiDatabase, first_date: FirstDate, cursor: ChangeCursor = None
) -> RawJsonResponse:
    """List recent changes of every kind except `source`, newest first."""
    page_json = await fetch_feed_page_json(database, PROJECT_CHANGE_JSON, first_date, cursor)
    return RawJsonResponse(page_json)


@router.get("/changes/ids", response_model=Page[str])
async def list_change_ids(
    database: ApiDatabase, first_date: FirstDate, cursor: ChangeCursor = None
) -> RawJsonResponse:
    """List only the IDs of `/changes`, which tell a client whether it has unseen changes."""
    return RawJsonResponse(await fetch_feed_page_json(database, CHANGE_ID_JSON, first_date, cursor))


@revision_router.get("/health")
async def check_health(session: ApiSession) -> DatasetRevision:
    """Answer 200 when the database can serve requests."""
    return DatasetRevision(revision=await session.scalar(SELECT_REVISION))


async def send_revisions(websocket: WebSocket, listener: RevisionListener) -> None:
    with suppress(WebSocketDisconnect):
        async for revision in listener.watch_revisions():
            await websocket.send_text(DatasetRevision(revision=revision).model_dump_json())


@revision_router.websocket("/ws/changes")
async def stream_revisions(websocket: WebSocket) -> None:
    """Send the revision on connect and after each publish. Client messages are ignored."""
    await websocket.accept()
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(send_revisions(websocket, websocket.state.revision_listener))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()
