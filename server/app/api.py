from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan

from app.account.router import router as account_router
from app.auth.router import router as auth_router
from app.export.router import router as export_router
from app.health import router as health_router
from app.images.router import router as images_router
from app.live.router import router as live_router
from app.password_reset.router import router as password_reset_router
from app.records.router import router as records_router
from app.sync.router import router as sync_router

ROUTERS = [
    auth_router,
    password_reset_router,
    account_router,
    export_router,
    sync_router,
    live_router,
    records_router,
    images_router,
    health_router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Assemble the routes. This needs neither settings nor a database."""
    api = FastAPI(
        title="Aplomb API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # OpenTelemetry log records would hold exception messages, which can quote patient text.
        telemetry={"logs": False},
    )
    for router in ROUTERS:
        api.include_router(router)
    return api
