from collections.abc import Callable, Coroutine
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from app.auth import tokens
from app.database import DbSession
from app.settings import AppSettings


def get_owner_id(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    db_session: DbSession,
    settings: AppSettings,
) -> UUID:
    return tokens.authenticate_token(
        db_session=db_session, settings=settings, token=credentials.credentials
    ).id


OwnerId = Annotated[UUID, Depends(get_owner_id)]


class EarlyTokenCheckRoute(APIRoute):
    """Refuses a missing, forged or expired token before the body is read.

    FastAPI parses the body before it resolves `OwnerId`, and spools an uploaded file to disk.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def check_token_then_handle_request(request: Request) -> Response:
            _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
            tokens.decode_token(settings=request.state.settings, token=token)
            return await handle_request(request)

        return check_token_then_handle_request
