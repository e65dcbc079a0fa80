"""`python -m dev` creates and migrates the database, then serves the development API."""

import sys

import uvicorn
from pydantic import ValidationError

from dev.app import create_dev_app
from dev.databases import DatabaseSetupError, prepare_database
from dev.settings import DevSettings

SHUTDOWN_TIMEOUT_SEC = 1


def main() -> None:
    try:
        settings = DevSettings()
        prepare_database(settings.database_url)
    except (ValidationError, DatabaseSetupError) as error:
        sys.exit(str(error))
    uvicorn.run(
        create_dev_app(),
        host=settings.host,
        port=settings.port,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
    )


if __name__ == "__main__":
    main()
