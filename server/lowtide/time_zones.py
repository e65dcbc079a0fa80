"""Validation of the IANA time zone names that phones report."""

from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, Field

_TIME_ZONE_NAMES = frozenset(available_timezones())


def get_time_zone_or_utc(name: str | None) -> ZoneInfo:
    return ZoneInfo(name if name is not None and name in _TIME_ZONE_NAMES else "UTC")


def _validate_time_zone_name(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/Lisbon")
    return name


TimeZoneName = Annotated[
    str, Field(max_length=64, examples=["Europe/Lisbon"]), AfterValidator(_validate_time_zone_name)
]
