import logging
import traceback
from collections.abc import Mapping
from dataclasses import dataclass

from fastapi import HTTPException
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


@dataclass
class NoStoreMiddleware:
    """Keeps health records out of HTTP caches."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


@dataclass
class BodyLimitMiddleware:
    """Refuses a large body by its Content-Length, or as soon as its chunks pass the limit.

    FastAPI's `max_body_size` answers in plain text, but every error of this API is JSON.
    """

    app: ASGIApp
    default_max_bytes: int
    max_bytes_by_endpoint: Mapping[object, int]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            max_bytes = self.max_bytes_by_endpoint.get(scope["endpoint"], self.default_max_bytes)
            if byte_count > max_bytes:
                raise HTTPException(413, f"The body must be at most {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(Headers(scope=scope).get("Content-Length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


@dataclass
class RedactedErrorMiddleware:
    """Logs an unhandled exception's type and stack, but not its message.

    PostgreSQL quotes the failing row in its messages, and the server would log them as they are.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception as error:
            if scope["type"] == "lifespan":
                raise
            logger.error("Request to %r failed\n%s", scope["path"], format_redacted_error(error))
            if scope["type"] == "http" and not has_response_started:
                await create_error_response(error)(scope, receive, send)


def format_redacted_error(error: BaseException) -> str:
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    cause_text = "".join(format_redacted_error(cause) for cause in causes if cause is not None)
    stack_text = "".join(traceback.format_tb(error.__traceback__))
    return f"{cause_text}{stack_text}{type(error).__name__}\n"


def create_error_response(error: Exception) -> JSONResponse:
    if isinstance(error, database_errors.OperationalError | database_errors.TimeoutError):
        return JSONResponse({"detail": "The database is unavailable"}, status_code=503)
    return JSONResponse({"detail": "Internal server error"}, status_code=500)
