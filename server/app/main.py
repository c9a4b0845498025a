import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI

from app.api import create_api
from app.database import create_database_engine
from app.http.error_handlers import add_error_handlers
from app.http.middleware import BodyLimitMiddleware, NoStoreMiddleware, RedactedErrorMiddleware
from app.images.router import upload_image
from app.images.schemas import MAX_IMAGE_BYTES
from app.jobs import run_scheduler
from app.live.notifications import run_listener
from app.settings import Settings

MAX_JSON_BYTES = 2 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def create_app(settings: Settings | None = None) -> FastAPI:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")

    @asynccontextmanager
    async def manage_resources(api: FastAPI) -> AsyncIterator[dict[str, object]]:
        # Uvicorn exits if start-up fails, but restarts a worker forever if `create_app` raises.
        app_settings = settings or Settings()
        app_settings.media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        engine = create_database_engine(app_settings.database_url)
        async with AsyncExitStack() as stack:
            stack.callback(engine.dispose)
            stack.enter_context(run_scheduler(engine, app_settings.media_directory))
            listener = await stack.enter_async_context(run_listener(app_settings.database_url))
            yield {"settings": app_settings, "engine": engine, "listener": listener}

    app = create_api(lifespan=manage_resources)
    add_error_handlers(app)
    # The middleware that is added last runs first.
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_JSON_BYTES,
        max_bytes_by_endpoint={upload_image: MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    app.add_middleware(RedactedErrorMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app
