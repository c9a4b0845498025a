import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from app.auth.models import User
from app.auth.tokens import authenticate_token
from app.database import create_db_session
from app.errors import UnauthorizedError
from app.fields import ApiModel, Timestamp
from app.live.notifications import NotificationListener, Subscription

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408

router = APIRouter()


class AuthenticationMessage(ApiModel):
    token: str


class LiveUpdate(ApiModel):
    last_write_at: Timestamp | None


@router.websocket("/sync/live")
async def stream_live_updates(websocket: WebSocket) -> None:
    """After `{token}`, send `{lastWriteAt}` at once, after each write and for each heartbeat."""
    listener: NotificationListener = websocket.state.listener
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        user = await authenticate_connection(websocket, token)
        with listener.subscribe_to_account(user.id) as subscription:
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(send_updates(websocket, token, subscription))
                task_group.create_task(receive_heartbeats(websocket, subscription))
    except* WebSocketDisconnect:
        pass  # A disconnection is the normal end of the stream.
    except* UnauthorizedError:
        await close_if_connected(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* TimeoutError:
        # A slow network must not look like a revoked token, which signs the app out.
        await close_if_connected(websocket, TIMEOUT_CLOSE_CODE)


async def close_if_connected(websocket: WebSocket, code: int) -> None:
    if websocket.client_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(code)


async def receive_message(websocket: WebSocket) -> str:
    """Like `receive_text`, but a binary frame gives an empty string instead of a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        text = await receive_message(websocket)
    try:
        return AuthenticationMessage.model_validate_json(text).token
    except ValidationError as error:
        raise UnauthorizedError("The first message must be {token}") from error


async def authenticate_connection(websocket: WebSocket, token: str) -> User:
    return await run_in_threadpool(
        authenticate_token,
        db_session=create_db_session(websocket.state.engine),
        settings=websocket.state.settings,
        token=token,
    )


async def send_updates(websocket: WebSocket, token: str, subscription: Subscription) -> None:
    while True:
        # The token can expire or be revoked while the connection is open.
        user = await authenticate_connection(websocket, token)
        await websocket.send_text(LiveUpdate(last_write_at=user.last_write_at).model_dump_json())
        await subscription.get()


async def receive_heartbeats(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        await receive_message(websocket)
        await subscription.put(None)
