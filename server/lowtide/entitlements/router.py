"""`POST /entitlement/verify`."""

from datetime import timedelta

from fastapi import APIRouter, Request

from lowtide.auth.service import extend_auth_session
from lowtide.database import DatabaseSession
from lowtide.dependencies import ClientAddress, InstallId
from lowtide.entitlements.schemas import Entitlement, EntitlementRequest
from lowtide.entitlements.service import verify_held_purchases, verify_receipt
from lowtide.entitlements.settings import EntitlementSettings
from lowtide.entitlements.store import InvalidReceiptError, Stores, StoreUnavailableError
from lowtide.errors import ApiError
from lowtide.rate_limits import enforce_rate_limit

router = APIRouter()


@router.post("/entitlement/verify")
async def verify_entitlement(
    body: EntitlementRequest,
    request: Request,
    install_id: InstallId,
    client_address: ClientAddress,
    session: DatabaseSession,
) -> Entitlement:
    """Returns the best entitlement of the install and of the account that it is signed in to."""
    settings: EntitlementSettings = request.app.state.settings
    stores: Stores = request.app.state.gateways.stores
    await enforce_rate_limit(
        session,
        scope="entitlement",
        key=client_address,
        limit=settings.entitlement_requests_per_client_per_minute,
        window=timedelta(minutes=1),
    )
    try:
        if body.receipt:
            return await verify_receipt(
                session, stores=stores, install_id=install_id, receipt=body.receipt
            )
        # The app sends this request at every launch, which keeps a used install signed in.
        await extend_auth_session(session, install_id=install_id)
        return await verify_held_purchases(session, stores=stores, install_id=install_id)
    except InvalidReceiptError as error:
        raise ApiError(400, "invalid_receipt", f"The receipt is invalid: {error}.") from error
    except StoreUnavailableError as error:
        raise ApiError(503, "store_unavailable", f"Retry later: {error}.") from error
