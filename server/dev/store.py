"""A store that accepts the tokens "dev:monthly:ID" and "dev:lifetime:ID"."""

import re
from datetime import UTC, datetime, timedelta

from lowtide.entitlements.schemas import Plan
from lowtide.entitlements.store import (
    PLAN_BY_PRODUCT_ID,
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
)

SUBSCRIPTION_PERIOD = timedelta(days=30)


class DevStore:
    """Its subscriptions renew forever."""

    async def fetch_purchase(self, *, product_id: str, token: str) -> StorePurchase:
        plan = PLAN_BY_PRODUCT_ID[product_id]
        if not re.fullmatch(rf"dev:{plan}:.{{1,200}}", token):
            raise InvalidReceiptError(f"the token must have the form dev:{plan}:ID")
        expires_at = datetime.now(UTC) + SUBSCRIPTION_PERIOD if plan is Plan.MONTHLY else None
        return StorePurchase(token, PurchaseState.ACTIVE, expires_at)

    async def acknowledge_purchase(self, *, product_id: str, token: str) -> None:
        """No purchase of this store needs an acknowledgement."""
