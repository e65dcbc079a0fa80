from collections.abc import Callable
from datetime import UTC, datetime

# Returns the current time with a time zone.
Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
