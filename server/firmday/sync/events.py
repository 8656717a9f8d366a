"""`WS /sync/events`: tells a connected device its user's latest version, so that it can pull."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from firmday.accounts.errors import InvalidTokenError
from firmday.accounts.models import User
from firmday.accounts.tokens import verify_token
from firmday.database import SessionFactory
from firmday.dependencies import AppSettings
from firmday.schemas import Schema
from firmday.settings import Settings
from firmday.sync.listener import Subscription, VersionListener

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
UNAUTHORIZED_CLOSE_CODE = 4401


class Authentication(Schema):
    token: str


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    listener = app.state.version_listener = VersionListener(app.state.settings.database_url)
    task = asyncio.create_task(listener.listen_forever())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


router = APIRouter(lifespan=run_listener)


@router.websocket("/sync/events")
async def stream_versions(websocket: WebSocket, settings: AppSettings) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        user_id = await authenticate_socket(websocket, settings)
        if user_id is None:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
            return
        # Subscribing precedes the read, so that no change can fall between the two.
        with websocket.app.state.version_listener.subscribe(user_id) as subscription:
            version = await load_version(websocket.app.state.session_factory, user_id)
            if not subscription.updated.is_set():
                subscription.update_version(version)
            async with asyncio.TaskGroup() as tasks:
                sender = tasks.create_task(send_versions(websocket, subscription))
                await wait_for_disconnect(websocket)
                sender.cancel()


async def authenticate_socket(websocket: WebSocket, settings: Settings) -> UUID | None:
    """Return the user id of the first message's token, or None when it is invalid or late."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        token = Authentication.model_validate_json(message.get("text") or "").token
        return verify_token(token, settings.token_secret)
    except (TimeoutError, ValidationError, InvalidTokenError):
        return None


async def load_version(session_factory: SessionFactory, user_id: UUID) -> int | None:
    try:
        async with session_factory.begin() as session:
            return await session.scalar(select(User.last_version).filter_by(id=user_id))
    except (OperationalError, PoolTimeoutError) as error:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from error


async def send_versions(websocket: WebSocket, subscription: Subscription) -> None:
    """Send each update, or the same version as a heartbeat, for as long as the user exists."""
    with suppress(WebSocketDisconnect):
        while subscription.version is not None:
            subscription.updated.clear()
            await websocket.send_json({"version": subscription.version})
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await subscription.updated.wait()
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
