from typing import Literal

from pydantic import Field

from lowtide.schemas import ApiModel
from lowtide.time_zones import TimeZoneName

Platform = Literal["ios", "android"]
ApnsEnvironment = Literal["production", "sandbox"]


class PushRegistration(ApiModel):
    # The pattern admits APNs and FCM tokens, and only text that is safe as a URL path segment.
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_:.-]*$")
    platform: Platform
    time_zone: TimeZoneName
    time: str = Field(
        pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$",
        description="Local time, HH:mm.",
        examples=["08:00"],
    )
    apns_environment: ApnsEnvironment | None = Field(
        default=None, description="iOS only; production if absent."
    )
