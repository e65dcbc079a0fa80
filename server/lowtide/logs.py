"""Logging that keeps coordinates, search text and tokens out of the logs."""

import logging

# These log URLs or headers at INFO and DEBUG. Upstream URLs hold coordinates and tokens.
QUIET_LOGGERS = ("httpx", "httpcore", "hpack", "apscheduler")


def remove_query_string(record: logging.LogRecord) -> bool:
    """Cut every argument of a uvicorn access record at "?"."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def configure_logging() -> None:
    logging.basicConfig(level=logging.INFO, format="%(levelname)s: %(name)s: %(message)s")
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
