"""Decides who is premium, from stored purchases alone."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from lowtide.auth.models import AuthSession
from lowtide.entitlements.models import InstallPurchase, Purchase
from lowtide.entitlements.schemas import Entitlement, Plan
from lowtide.entitlements.store import PLAN_BY_PRODUCT_ID, PurchaseState

# A job asks the store as soon as a subscription's period ends. Until the store answers, the
# subscription has probably renewed, so it stays premium for as long as the app itself trusts it.
UNCONFIRMED_RENEWAL_TOLERANCE = timedelta(days=7)

# The purchases of an install and of the account of a session. Built once, because premium media
# and chat run this on every request.
HELD_PURCHASES = select(Purchase).where(
    Purchase.id.in_(
        union_all(
            select(InstallPurchase.purchase_id).where(
                InstallPurchase.install_id == bindparam("install_id")
            ),
            select(Purchase.id)
            .join(AuthSession, AuthSession.account_id == Purchase.account_id)
            .where(
                or_(
                    AuthSession.install_id == bindparam("install_id"),
                    AuthSession.id == bindparam("auth_session_id"),
                ),
                AuthSession.expires_at > bindparam("now"),
            ),
        )
    )
)


async def list_held_purchases(
    session: AsyncSession, *, install_id: UUID | None, auth_session_id: UUID | None = None
) -> list[Purchase]:
    parameters = {
        "install_id": install_id,
        "auth_session_id": auth_session_id,
        "now": datetime.now(UTC),
    }
    purchases = await session.scalars(
        HELD_PURCHASES, parameters, execution_options={"populate_existing": True}
    )
    return list(purchases)


def grants_premium(purchase: Purchase) -> bool:
    return purchase.state == PurchaseState.ACTIVE and (
        purchase.expires_at is None
        or purchase.expires_at + UNCONFIRMED_RENEWAL_TOLERANCE > datetime.now(UTC)
    )


async def has_premium(
    session: AsyncSession, *, install_id: UUID | None, auth_session_id: UUID | None = None
) -> bool:
    """Return whether the install, its account or the account of `auth_session_id` is premium."""
    purchases = await list_held_purchases(
        session, install_id=install_id, auth_session_id=auth_session_id
    )
    return any(grants_premium(purchase) for purchase in purchases)


async def get_entitlement(session: AsyncSession, *, install_id: UUID) -> Entitlement:
    """Return the entitlement of the longest-lasting purchase of the install or its account."""
    purchases = await list_held_purchases(session, install_id=install_id)
    purchase = max(
        filter(grants_premium, purchases),
        key=lambda purchase: purchase.expires_at or datetime.max.replace(tzinfo=UTC),
        default=None,
    )
    if purchase is None:
        return Entitlement(premium=False, plan=Plan.NONE, expires_at=None)
    return Entitlement(
        premium=True,
        plan=PLAN_BY_PRODUCT_ID[purchase.product_id],
        expires_at=purchase.expires_at and purchase.expires_at.astimezone(UTC),
    )
