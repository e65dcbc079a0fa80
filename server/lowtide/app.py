"""Composition of the API from settings and gateways."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from starlette.types import Lifespan

from lowtide.auth.router import router as auth_router
from lowtide.body_limit import BodyLimitMiddleware
from lowtide.catalog.router import router as catalog_router
from lowtide.catalog.service import CatalogService
from lowtide.chat.router import router as chat_router
from lowtide.database import create_database_engine, create_session_factory
from lowtide.entitlements.router import router as entitlements_router
from lowtide.errors import ERROR_RESPONSES, register_error_handlers
from lowtide.gateways import Gateways
from lowtide.health import router as health_router
from lowtide.logs import configure_logging
from lowtide.push.router import router as push_router
from lowtide.quotes.router import router as quotes_router
from lowtide.scheduler import run_scheduler
from lowtide.settings import Settings
from lowtide.weather.router import router as weather_router

ROUTERS = (
    catalog_router,
    health_router,
    auth_router,
    entitlements_router,
    chat_router,
    weather_router,
    quotes_router,
    push_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Return the routes and error handling without any state; enough to describe the API."""
    app = FastAPI(
        title="Lowtide API",
        version="1.0.0",
        lifespan=lifespan,
        responses=ERROR_RESPONSES,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
    )
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, gateways: AbstractAsyncContextManager[Gateways]) -> FastAPI:
    """Return the API. `gateways` is entered at startup and exited at shutdown."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            engine = create_database_engine(
                settings.database_url, pool_size=settings.database_pool_size
            )
            stack.push_async_callback(engine.dispose)
            app.state.settings = settings
            app.state.session_factory = create_session_factory(engine)
            app.state.gateways = await stack.enter_async_context(gateways)
            app.state.catalog_service = CatalogService(settings.media_directory)
            await app.state.catalog_service.get_catalog()
            if settings.run_scheduled_jobs:
                await stack.enter_async_context(
                    run_scheduler(settings, app.state.session_factory, app.state.gateways)
                )
            yield

    configure_logging()
    return create_api(run_lifespan)
