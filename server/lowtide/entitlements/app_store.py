"""The App Store Server API."""

import time
from dataclasses import dataclass
from enum import IntEnum
from typing import TypeVar

import httpx
import jwt
from cryptography import x509
from pydantic import AwareDatetime, Field, ValidationError

from lowtide.entitlements.app_store_signatures import SignatureError, decode_signed_payload
from lowtide.entitlements.schemas import Plan
from lowtide.entitlements.settings import APPLICATION_ID, EntitlementSettings
from lowtide.entitlements.store import (
    PLAN_BY_PRODUCT_ID,
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
    UntrustedReceiptError,
)
from lowtide.entitlements.store_http import StoreModel, parse_store_response, send_store_request

API_TOKEN_LIFETIME_SEC = 300
# Invalid transaction id, original transaction not found, transaction not found. The other 4xx
# codes are retryable or concern this server's configuration.
UNKNOWN_TRANSACTION_ERROR_CODES = {4000006, 4040005, 4040010}

Model = TypeVar("Model", bound=StoreModel)


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    GRACE_PERIOD = 4
    REVOKED = 5


class Transaction(StoreModel):
    """Apple sends dates as epoch milliseconds, which pydantic reads as UTC."""

    transaction_id: str = Field(pattern=r"^[0-9]+$")
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalInfo(StoreModel):
    grace_period_expires_date: AwareDatetime | None = None


class TransactionResponse(StoreModel):
    signed_transaction_info: str


class LastTransaction(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[LastTransaction]


class SubscriptionResponse(StoreModel):
    data: list[SubscriptionGroup]


class ErrorResponse(StoreModel):
    error_code: int


@dataclass(frozen=True)
class AppStoreCredentials:
    issuer_id: str
    key_id: str
    private_key: bytes
    root_certificate: x509.Certificate


class AppStore:
    """Takes a signed transaction as the receipt, because a transaction id alone is guessable."""

    def __init__(
        self,
        *,
        http_client: httpx.AsyncClient,
        credentials: AppStoreCredentials,
        settings: EntitlementSettings,
    ) -> None:
        self._http_client = http_client
        self._credentials = credentials
        self._base_urls = {"Production": settings.app_store_base_url}
        if settings.accept_test_purchases:
            self._base_urls["Sandbox"] = settings.app_store_sandbox_base_url
        self._create_api_token()  # An unusable private key fails at startup, not at a purchase.

    async def fetch_purchase(self, *, product_id: str, token: str) -> StorePurchase:
        receipt = self._decode_receipt(product_id, token)
        try:
            if PLAN_BY_PRODUCT_ID[product_id] is Plan.LIFETIME:
                return await self._fetch_non_consumable(receipt)
            return await self._fetch_subscription(receipt)
        except (SignatureError, ValidationError) as error:
            # The receipt is genuine, so an unverifiable answer says nothing about the purchase.
            raise StoreUnavailableError(f"unverifiable answer: {type(error).__name__}") from None

    async def acknowledge_purchase(self, *, product_id: str, token: str) -> None:
        """The App Store has no acknowledgement; the app finishes the transaction."""

    def _decode_receipt(self, product_id: str, token: str) -> Transaction:
        try:
            receipt = self._decode_payload(Transaction, token)
        except SignatureError as error:
            raise UntrustedReceiptError(str(error)) from error
        except ValidationError:
            raise InvalidReceiptError("the token is not a transaction") from None
        if receipt.bundle_id != APPLICATION_ID:
            raise InvalidReceiptError("the transaction belongs to another app")
        if receipt.product_id != product_id:
            raise InvalidReceiptError("the transaction is for another product")
        if receipt.environment not in self._base_urls:
            raise InvalidReceiptError(f"{receipt.environment} transactions are not accepted")
        return receipt

    async def _fetch_non_consumable(self, receipt: Transaction) -> StorePurchase:
        response = await self._fetch_resource(TransactionResponse, "transactions", receipt)
        transaction = self._decode_payload(Transaction, response.signed_transaction_info)
        state = PurchaseState.ENDED if transaction.revocation_date else PurchaseState.ACTIVE
        return StorePurchase(get_store_key(receipt), state)

    async def _fetch_subscription(self, receipt: Transaction) -> StorePurchase:
        response = await self._fetch_resource(SubscriptionResponse, "subscriptions", receipt)
        for group in response.data:
            for latest in group.last_transactions:
                if latest.original_transaction_id == receipt.original_transaction_id:
                    return self._convert_subscription(get_store_key(receipt), latest)
        raise StoreUnavailableError("the answer does not list the subscription")

    def _convert_subscription(self, store_key: str, latest: LastTransaction) -> StorePurchase:
        expires_at = self._decode_payload(Transaction, latest.signed_transaction_info).expires_date
        match latest.status:
            case SubscriptionStatus.ACTIVE:
                state = PurchaseState.ACTIVE
            case SubscriptionStatus.GRACE_PERIOD:
                state = PurchaseState.ACTIVE
                renewal = self._decode_payload(RenewalInfo, latest.signed_renewal_info)
                expires_at = renewal.grace_period_expires_date
            case SubscriptionStatus.BILLING_RETRY:
                state = PurchaseState.PENDING
            case SubscriptionStatus.EXPIRED | SubscriptionStatus.REVOKED:
                state = PurchaseState.ENDED
            case _:
                raise StoreUnavailableError(f"unknown subscription status {latest.status}")
        if expires_at is None:
            raise StoreUnavailableError("the subscription has no expiry date")
        return StorePurchase(store_key, state, expires_at)

    async def _fetch_resource(
        self, model: type[Model], resource: str, receipt: Transaction
    ) -> Model:
        base_url = str(self._base_urls[receipt.environment]).rstrip("/")
        url = f"{base_url}/inApps/v1/{resource}/{receipt.transaction_id}"
        response = await send_store_request(self._http_client, "GET", url, self._create_api_token())
        if (
            response.is_client_error
            and read_error_code(response) in UNKNOWN_TRANSACTION_ERROR_CODES
        ):
            raise InvalidReceiptError("the App Store does not know the transaction")
        return parse_store_response(model, response)

    def _decode_payload(self, model: type[Model], jws: str) -> Model:
        return model.model_validate(decode_signed_payload(jws, self._credentials.root_certificate))

    def _create_api_token(self) -> str:
        now = int(time.time())
        claims = {
            "iss": self._credentials.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME_SEC,
            "aud": "appstoreconnect-v1",
            "bid": APPLICATION_ID,
        }
        headers = {"kid": self._credentials.key_id}
        return jwt.encode(claims, self._credentials.private_key, "ES256", headers)


def get_store_key(receipt: Transaction) -> str:
    return f"{receipt.environment}:{receipt.original_transaction_id}"


def read_error_code(response: httpx.Response) -> int | None:
    try:
        return ErrorResponse.model_validate_json(response.content).error_code
    except ValidationError:
        return None
