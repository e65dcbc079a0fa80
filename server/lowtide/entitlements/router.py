"""`POST /entitlement/verify`."""

from fastapi import APIRouter, Request

from lowtide.auth.service import extend_auth_session
from lowtide.database import DatabaseSession
from lowtide.dependencies import InstallId
from lowtide.entitlements.schemas import Entitlement, EntitlementRequest
from lowtide.entitlements.service import verify_held_purchases, verify_receipt
from lowtide.entitlements.store import InvalidReceiptError, Stores, StoreUnavailableError
from lowtide.errors import ApiError
from lowtide.rate_limits import create_client_rate_limit

RATE_LIMIT = create_client_rate_limit(
    "entitlement", lambda settings: settings.entitlement_requests_per_client_per_minute
)

router = APIRouter(dependencies=[RATE_LIMIT])


@router.post("/entitlement/verify")
async def verify_entitlement(
    body: EntitlementRequest,
    request: Request,
    install_id: InstallId,
    session: DatabaseSession,
) -> Entitlement:
    """Returns the best entitlement of the install and of the account that it is signed in to."""
    stores: Stores = request.app.state.gateways.stores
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
