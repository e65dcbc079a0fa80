"""The API with stand-in gateways, routes under /dev, and CORS for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import router as clock_router
from dev.gateways import open_dev_gateways
from dev.mail import router as mail_router
from dev.push import router as push_router
from dev.settings import DevSettings
from lowtide.app import create_app

DEV_ROUTERS = (mail_router, clock_router, push_router)


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    app = create_app(settings, open_dev_gateways(settings))
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Date", "Retry-After", "Content-Range"],
    )
    return app
