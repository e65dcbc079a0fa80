"""Verifies purchases with the stores and records the answers.

No function here holds a database connection while it waits for a store.
"""

import asyncio
import logging
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lowtide.auth.models import AuthSession
from lowtide.entitlements.access import get_entitlement, list_held_purchases
from lowtide.entitlements.models import InstallPurchase, Purchase
from lowtide.entitlements.schemas import Entitlement, Receipt, StorePlatform
from lowtide.entitlements.store import (
    PLAN_BY_PRODUCT_ID,
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    Stores,
    StoreUnavailableError,
    UntrustedReceiptError,
)

logger = logging.getLogger(__name__)

STORE_TIMEOUT_SEC = 8
CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=15)


async def verify_receipt(
    session: AsyncSession, *, stores: Stores, install_id: UUID, receipt: Receipt
) -> Entitlement:
    """Give `install_id` the purchase of `receipt`. Raises the errors of `Store`."""
    store_purchase = await fetch_store_purchase(stores, receipt)
    purchase_id = await save_purchase(session, receipt, store_purchase)
    await session.execute(
        insert(InstallPurchase)
        .values(install_id=install_id, purchase_id=purchase_id)
        .on_conflict_do_nothing()
    )
    await assign_purchases_to_account(session, install_id=install_id)
    await session.commit()
    if store_purchase.needs_acknowledgement:
        await acknowledge_purchase(stores, receipt)
    return await get_entitlement(session, install_id=install_id)


async def verify_held_purchases(
    session: AsyncSession, *, stores: Stores, install_id: UUID
) -> Entitlement:
    """Ask the stores again about the purchases of `install_id` and its account.

    Raises StoreUnavailableError if a store does not answer, unless a purchase is still within its
    paid period: only then is the stored entitlement known to be no worse than the true one.
    """
    purchases = await list_held_purchases(session, install_id=install_id)
    is_confirmed = await refresh_purchases(session, stores, purchases) == len(purchases)
    entitlement = await get_entitlement(session, install_id=install_id)
    is_paid = entitlement.premium and (
        entitlement.expires_at is None or entitlement.expires_at > datetime.now(UTC)
    )
    if not (is_confirmed or is_paid):
        raise StoreUnavailableError("a held purchase could not be verified")
    return entitlement


async def assign_purchases_to_account(session: AsyncSession, *, install_id: UUID) -> None:
    """Give the account of `install_id`, if any, the install's purchases that no account has."""
    await session.execute(
        update(Purchase)
        .where(
            Purchase.account_id.is_(None),
            InstallPurchase.purchase_id == Purchase.id,
            InstallPurchase.install_id == install_id,
            AuthSession.install_id == InstallPurchase.install_id,
            AuthSession.expires_at > datetime.now(UTC),
        )
        .values(account_id=AuthSession.account_id),
        execution_options={"synchronize_session": False},
    )


async def refresh_purchases(
    session: AsyncSession, stores: Stores, purchases: Sequence[Purchase]
) -> int:
    """Record the stores' current answers, and return the number of purchases that got one."""
    await session.commit()  # Returns the connection to the pool.
    answers = await asyncio.gather(*(refetch_purchase(stores, purchase) for purchase in purchases))
    unacknowledged_receipts = []
    for purchase, answer in zip(purchases, answers, strict=True):
        if answer is not None:
            receipt = build_receipt(purchase)
            await save_purchase(session, receipt, answer)
            # One row lock at a time cannot deadlock with another refresh.
            await session.commit()
            if answer.needs_acknowledgement:
                unacknowledged_receipts.append(receipt)
    await asyncio.gather(
        *(acknowledge_purchase(stores, receipt) for receipt in unacknowledged_receipts)
    )
    return sum(answer is not None for answer in answers)


async def refetch_purchase(stores: Stores, purchase: Purchase) -> StorePurchase | None:
    """Return the current state of a stored purchase, or None if its store is unavailable."""
    try:
        return await fetch_store_purchase(stores, build_receipt(purchase))
    except UntrustedReceiptError:
        # The signature was valid when the receipt was stored, so the setting is at fault.
        logger.error("A stored receipt does not match APP_STORE_ROOT_CERTIFICATE_FILE.")
        return None
    except InvalidReceiptError:
        return StorePurchase(purchase.store_key, PurchaseState.ENDED, purchase.expires_at)
    except StoreUnavailableError:
        return None


def build_receipt(purchase: Purchase) -> Receipt:
    platform = StorePlatform(purchase.platform)
    return Receipt(platform=platform, product_id=purchase.product_id, token=purchase.token)


async def fetch_store_purchase(stores: Stores, receipt: Receipt) -> StorePurchase:
    if receipt.product_id not in PLAN_BY_PRODUCT_ID:
        raise InvalidReceiptError("productId is not a product of this app")
    if receipt.platform not in stores:
        raise StoreUnavailableError(f"the {receipt.platform} store is not configured")
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SEC):
            return await stores[receipt.platform].fetch_purchase(
                product_id=receipt.product_id, token=receipt.token
            )
    except (StoreUnavailableError, TimeoutError) as error:
        logger.warning("The %s store is unavailable: %r", receipt.platform, error)
        raise StoreUnavailableError(f"the {receipt.platform} store did not answer") from error


async def acknowledge_purchase(stores: Stores, receipt: Receipt) -> None:
    """Try once. The next check, due within RETRY_INTERVAL, repeats a failed attempt."""
    with suppress(InvalidReceiptError, StoreUnavailableError, TimeoutError):
        async with asyncio.timeout(STORE_TIMEOUT_SEC):
            await stores[receipt.platform].acknowledge_purchase(
                product_id=receipt.product_id, token=receipt.token
            )
        return
    logger.warning("The %s store did not accept an acknowledgement.", receipt.platform)


async def save_purchase(
    session: AsyncSession, receipt: Receipt, store_purchase: StorePurchase
) -> UUID:
    """Insert or update the purchase and return its id. A replaced purchase stays replaced."""
    values = {
        "product_id": receipt.product_id,
        "token": receipt.token,
        "state": store_purchase.state,
        "expires_at": store_purchase.expires_at,
        "next_check_at": get_next_check_time(store_purchase),
    }
    await session.execute(
        insert(Purchase)
        .values(id=uuid4(), platform=receipt.platform, store_key=store_purchase.store_key, **values)
        .on_conflict_do_update(
            index_elements=[Purchase.platform, Purchase.store_key],
            set_=values,
            where=Purchase.state != PurchaseState.REPLACED,
        )
    )
    is_same_platform = Purchase.platform == receipt.platform
    if store_purchase.replaced_store_key:
        await session.execute(
            update(Purchase)
            .where(is_same_platform, Purchase.store_key == store_purchase.replaced_store_key)
            .values(state=PurchaseState.REPLACED, next_check_at=None)
        )
    result = await session.scalars(
        select(Purchase.id).where(is_same_platform, Purchase.store_key == store_purchase.store_key)
    )
    return result.one()


def get_next_check_time(purchase: StorePurchase) -> datetime | None:
    now = datetime.now(UTC)
    if purchase.state is PurchaseState.ENDED:
        return None
    if purchase.needs_acknowledgement:
        return now + RETRY_INTERVAL
    if purchase.expires_at is None:
        return now + CHECK_INTERVAL
    if purchase.expires_at > now:
        return min(purchase.expires_at, now + CHECK_INTERVAL)
    # A store can confirm a renewal hours after the previous period has ended.
    is_renewal_likely = now - purchase.expires_at < CHECK_INTERVAL
    return now + (RETRY_INTERVAL if is_renewal_likely else CHECK_INTERVAL)
