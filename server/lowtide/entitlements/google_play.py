"""The Google Play Developer API."""

import re
from datetime import UTC, datetime
from typing import Any

import httpx
from pydantic import AwareDatetime, ValidationError

from lowtide.entitlements.schemas import Plan
from lowtide.entitlements.settings import APPLICATION_ID, EntitlementSettings
from lowtide.entitlements.store import (
    PLAN_BY_PRODUCT_ID,
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
)
from lowtide.entitlements.store_http import (
    StoreModel,
    parse_store_response,
    require_success,
    send_store_request,
)
from lowtide.google_oauth import GoogleOAuthError, GoogleTokenProvider

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# The token becomes a path segment, so it can hold no separator and cannot be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]{0,1999}")
# Other reasons, such as applicationNotFound, concern this server's configuration.
REJECTION_REASONS = {
    "invalid",
    "purchaseTokenDoesNotMatchPackageName",
    "purchaseTokenDoesNotMatchProductId",
    "purchaseTokenNotFound",
}
TEST_PURCHASE_TYPE = 0

STATE_BY_PRODUCT_STATE = {0: PurchaseState.ACTIVE, 1: PurchaseState.ENDED, 2: PurchaseState.PENDING}
STATE_BY_SUBSCRIPTION_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": PurchaseState.ACTIVE,
    # Renewal is off, but the current period is paid.
    "SUBSCRIPTION_STATE_CANCELED": PurchaseState.ACTIVE,
    "SUBSCRIPTION_STATE_PENDING": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_ON_HOLD": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_PAUSED": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_UNSPECIFIED": PurchaseState.PENDING,
    "SUBSCRIPTION_STATE_EXPIRED": PurchaseState.ENDED,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": PurchaseState.ENDED,
}


class ProductPurchase(StoreModel):
    purchase_state: int
    acknowledgement_state: int = 0
    purchase_type: int | None = None
    product_id: str | None = None


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: list[LineItem]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None
    test_purchase: dict[str, Any] | None = None


class ErrorDetail(StoreModel):
    reason: str


class ErrorStatus(StoreModel):
    errors: list[ErrorDetail]


class ErrorResponse(StoreModel):
    error: ErrorStatus


class GooglePlay:
    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        token_provider: GoogleTokenProvider,
        settings: EntitlementSettings,
    ) -> None:
        self._http_client = http_client
        self._token_provider = token_provider
        self._accept_test_purchases = settings.accept_test_purchases
        self._purchases_url = (
            f"{str(settings.google_play_base_url).rstrip('/')}"
            f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        )

    async def fetch_purchase(self, *, product_id: str, token: str) -> StorePurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(token):
            raise InvalidReceiptError("the token is not a purchase token")
        if PLAN_BY_PRODUCT_ID[product_id] is Plan.LIFETIME:
            return await self._fetch_product(product_id, token)
        return await self._fetch_subscription(product_id, token)

    async def acknowledge_purchase(self, *, product_id: str, token: str) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        is_product = PLAN_BY_PRODUCT_ID[product_id] is Plan.LIFETIME
        resource = "products" if is_product else "subscriptions"
        path = f"{resource}/{product_id}/tokens/{token}:acknowledge"
        require_success(await self._send_request("POST", path))

    async def _fetch_product(self, product_id: str, token: str) -> StorePurchase:
        response = await self._send_request("GET", f"products/{product_id}/tokens/{token}")
        product = parse_store_response(ProductPurchase, response)
        if product.product_id not in (None, product_id):
            raise InvalidReceiptError("the purchase is for another product")
        self._check_test_purchase(is_test=product.purchase_type == TEST_PURCHASE_TYPE)
        state = STATE_BY_PRODUCT_STATE.get(product.purchase_state)
        if state is None:
            raise StoreUnavailableError(f"unknown purchaseState {product.purchase_state}")
        return StorePurchase(
            token,
            state,
            needs_acknowledgement=state is PurchaseState.ACTIVE
            and not product.acknowledgement_state,
        )

    async def _fetch_subscription(self, product_id: str, token: str) -> StorePurchase:
        response = await self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        subscription = parse_store_response(SubscriptionPurchase, response)
        items = [item for item in subscription.line_items if item.product_id == product_id]
        if not items:
            raise InvalidReceiptError("the purchase is for another product")
        self._check_test_purchase(is_test=subscription.test_purchase is not None)
        state = STATE_BY_SUBSCRIPTION_STATE.get(subscription.subscription_state)
        if state is None:
            raise StoreUnavailableError(f"unknown state {subscription.subscription_state}")
        expires_at = items[0].expiry_time
        if state is not PurchaseState.ACTIVE:
            return StorePurchase(token, state, expires_at)
        if expires_at is None:
            raise StoreUnavailableError("the subscription has no expiryTime")
        if expires_at <= datetime.now(UTC):
            return StorePurchase(token, PurchaseState.PENDING, expires_at)
        return StorePurchase(
            token,
            state,
            expires_at,
            needs_acknowledgement=subscription.acknowledgement_state
            == "ACKNOWLEDGEMENT_STATE_PENDING",
            replaced_store_key=subscription.linked_purchase_token,
        )

    def _check_test_purchase(self, *, is_test: bool) -> None:
        if is_test and not self._accept_test_purchases:
            raise InvalidReceiptError("test purchases are not accepted")

    async def _send_request(self, method: str, path: str) -> httpx.Response:
        try:
            access_token = await self._token_provider.get_access_token()
        except GoogleOAuthError as error:
            raise StoreUnavailableError(f"no access token: {error}") from error
        url = f"{self._purchases_url}/{path}"
        response = await send_store_request(self._http_client, method, url, access_token)
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self._token_provider.invalidate_access_token(access_token)
        if is_token_rejected(response):
            raise InvalidReceiptError("Google Play rejected the purchase token")
        return response


def is_token_rejected(response: httpx.Response) -> bool:
    if response.status_code not in (httpx.codes.BAD_REQUEST, httpx.codes.NOT_FOUND):
        return response.status_code == httpx.codes.GONE
    try:
        details = ErrorResponse.model_validate_json(response.content).error.errors
    except ValidationError:
        return False
    return any(detail.reason in REJECTION_REASONS for detail in details)
