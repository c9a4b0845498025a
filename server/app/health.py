from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.database import DbSession
from app.fields import ApiModel
from app.http.responses import declare_error

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=declare_error(503, "The database does not answer"))
def check_health(db_session: DbSession) -> HealthResponse:
    with db_session.begin():
        db_session.execute(select(1))
    return HealthResponse(status="ok")
