from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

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
