"""The production entry: `uvicorn --factory lowtide.main:create_production_app`."""

from fastapi import FastAPI

from lowtide.app import create_app
from lowtide.gateways import open_gateways
from lowtide.settings import Settings


def create_production_app() -> FastAPI:
    settings = Settings()
    return create_app(settings, open_gateways(settings))
