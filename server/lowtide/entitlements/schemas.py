"""Bodies of `POST /entitlement/verify`."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from lowtide.schemas import ApiModel, SafeText


class StorePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Plan(StrEnum):
    NONE = "none"
    MONTHLY = "monthly"
    LIFETIME = "lifetime"


class Receipt(ApiModel):
    platform: StorePlatform
    product_id: Annotated[SafeText, Field(max_length=200, examples=["lowtide.premium.monthly"])]
    token: Annotated[
        SafeText,
        Field(
            min_length=1,
            max_length=16_384,
            description="The signed transaction (JWS) on iOS, the purchase token on Android",
        ),
    ]


class EntitlementRequest(ApiModel):
    receipt: Receipt | None = Field(
        default=None, description="Null verifies the purchases of the install and its account"
    )


class Entitlement(ApiModel):
    premium: bool
    plan: Plan
    expires_at: datetime | None
