from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from firmday import health
from firmday.accounts.router import router as accounts_router
from firmday.billing.router import router as billing_router
from firmday.coaching.router import router as coaching_router
from firmday.database import (
    create_autocommit_engine,
    create_database_engine,
    create_session_factory,
)
from firmday.diagnostics.router import router as diagnostics_router
from firmday.errors import ErrorBody, add_error_handlers
from firmday.integrations.container import Integrations
from firmday.pages.router import router as pages_router
from firmday.settings import Settings
from firmday.sync.router import router as sync_router

# The routes that take a batch of mutations or a clip have limits of their own.
MAX_BODY_BYTES = 128 * 1024


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    # Pulls have their own pool, so they do not queue behind writes that wait for a row lock.
    pull_engine = create_autocommit_engine(settings.database_url)

    @asynccontextmanager
    async def manage_engines(_: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()
        await pull_engine.dispose()

    app = FastAPI(
        title="Firmday API",
        version="1.0.0",
        lifespan=manage_engines,
        max_body_size=MAX_BODY_BYTES,
        responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}},
        generate_unique_id_function=lambda route: route.name,
        # Spans and logs would carry decision ids and unredacted exceptions.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.integrations = integrations
    app.state.pull_engine = pull_engine
    app.state.session_factory = create_session_factory(engine)
    add_error_handlers(app)
    for router in (
        sync_router,
        coaching_router,
        accounts_router,
        billing_router,
        diagnostics_router,
        pages_router,
        health.router,
    ):
        app.include_router(router)
    return app
