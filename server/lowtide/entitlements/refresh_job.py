"""The job that checks stored purchases with the stores. Every worker runs it."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lowtide.database import SessionFactory
from lowtide.entitlements.models import Purchase
from lowtide.entitlements.service import RETRY_INTERVAL, refresh_purchases
from lowtide.entitlements.store import Stores

BATCH_SIZE = 20


async def refresh_due_purchases(session_factory: SessionFactory, stores: Stores) -> None:
    """Pick up renewals, expiries and refunds, and retry failed acknowledgements."""
    async with session_factory() as session:
        while purchases := await claim_due_purchases(session):
            # A batch without any answer means an outage; the next run tries again.
            if await refresh_purchases(session, stores, purchases) == 0:
                return


async def claim_due_purchases(session: AsyncSession) -> list[Purchase]:
    """Return a batch of due purchases, hidden from other workers for RETRY_INTERVAL."""
    now = datetime.now(UTC)
    purchases = list(
        await session.scalars(
            select(Purchase)
            .where(Purchase.next_check_at <= now)
            .order_by(Purchase.next_check_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
    )
    for purchase in purchases:
        purchase.next_check_at = now + RETRY_INTERVAL
    await session.commit()
    return purchases
