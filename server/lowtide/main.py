"""The production entry: `uvicorn --factory lowtide.main:create_production_app`."""

import sys

from fastapi import FastAPI
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from lowtide.app import create_app
from lowtide.gateways import open_gateways
from lowtide.settings import Settings


def create_production_app() -> FastAPI:
    try:
        settings = Settings()
    except ValidationError as error:
        print(error, file=sys.stderr)
        # With --workers, uvicorn endlessly restarts a worker that exits with any other code.
        sys.exit(STARTUP_FAILURE)
    return create_app(settings, open_gateways(settings))
