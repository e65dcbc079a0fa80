"""The interface of an app store."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol

from lowtide.entitlements.schemas import Plan, StorePlatform

PLAN_BY_PRODUCT_ID = {
    "lowtide.premium.monthly": Plan.MONTHLY,
    "lowtide.premium.lifetime": Plan.LIFETIME,
}


class PurchaseState(StrEnum):
    ACTIVE = "active"
    # Unpaid, paused or on hold: it can become active while the app is closed.
    PENDING = "pending"
    # Expired or refunded.
    ENDED = "ended"
    # Superseded by another purchase. Final, whatever the store reports later.
    REPLACED = "replaced"


@dataclass(frozen=True)
class StorePurchase:
    """The current state of a purchase. `store_key` identifies it across renewals and restores."""

    store_key: str
    state: PurchaseState
    expires_at: datetime | None = None
    needs_acknowledgement: bool = False
    replaced_store_key: str | None = None


class InvalidReceiptError(Exception):
    """The receipt is definitely not a purchase of this app. The text holds no token."""


class UntrustedReceiptError(InvalidReceiptError):
    """The receipt's signature does not lead to the configured root certificate."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer, so the purchase's state is unknown."""


class Store(Protocol):
    """`product_id` is a key of PLAN_BY_PRODUCT_ID. Methods raise the errors above."""

    async def fetch_purchase(self, *, product_id: str, token: str) -> StorePurchase: ...

    async def acknowledge_purchase(self, *, product_id: str, token: str) -> None: ...


Stores = Mapping[StorePlatform, Store]
