"""`python -m dev.temporary` serves the development API on a database that is dropped at exit."""

import os
import signal
import sys

from dev.__main__ import main as serve_dev_api
from dev.databases import DatabaseSetupError, open_temporary_database
from dev.settings import DevSettings


def main() -> None:
    # uvicorn raises the signal again after its shutdown. SIGTERM's default action skips the drop.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with open_temporary_database(DevSettings().database_url) as database_url:
            os.environ["DATABASE_URL"] = database_url
            serve_dev_api()
    except DatabaseSetupError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
