"""PushSender for the Apple Push Notification service."""

import time
from datetime import timedelta

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ValidationError

from lowtide.push.sender import PushMessage, SendResult, SendStatus
from lowtide.push.settings import PushSettings

# APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME_SEC = 50 * 60
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)
THROTTLING_RETRY_DELAY = timedelta(minutes=1)


class _ErrorResponse(BaseModel):
    reason: str = ""
    # Epoch milliseconds, which pydantic tells from seconds by magnitude.
    timestamp: AwareDatetime | None = None


class ApnsSender:
    def __init__(
        self, http_client: httpx.AsyncClient, settings: PushSettings, *, private_key: str
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._private_key = private_key
        self._base_urls = {
            "production": str(settings.apns_production_url).rstrip("/"),
            "sandbox": str(settings.apns_sandbox_url).rstrip("/"),
        }
        # Signing now makes an unusable key fail at startup.
        self._renew_provider_token()

    async def send_message(self, message: PushMessage) -> SendResult:
        if time.time() >= self._renew_at:
            self._renew_provider_token()
        provider_token = self._provider_token
        try:
            response = await self._post_message(message)
            if response.is_error and _parse_error(response).reason == "ExpiredProviderToken":
                # Concurrent sends all get this answer; only the first one renews.
                if self._provider_token == provider_token:
                    self._renew_provider_token()
                response = await self._post_message(message)
        except httpx.HTTPError as error:
            return SendResult(SendStatus.TEMPORARY_FAILURE, f"APNs {type(error).__name__}")
        return _classify_response(response)

    def _renew_provider_token(self) -> None:
        issued_at = int(time.time())
        self._provider_token = jwt.encode(
            {"iss": self._settings.apns_team_id, "iat": issued_at},
            self._private_key,
            algorithm="ES256",
            headers={"kid": self._settings.apns_key_id},
        )
        self._renew_at = issued_at + PROVIDER_TOKEN_LIFETIME_SEC

    async def _post_message(self, message: PushMessage) -> httpx.Response:
        headers = {
            "authorization": f"bearer {self._provider_token}",
            "apns-topic": self._settings.apns_topic,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(time.time() + message.time_to_live.total_seconds())),
            "apns-collapse-id": message.collapse_id,
        }
        payload = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications reads content.data from this key.
            "body": message.data,
        }
        url = f"{self._base_urls[message.apns_environment]}/3/device/{message.token}"
        return await self._http_client.post(url, headers=headers, json=payload)


def _classify_response(response: httpx.Response) -> SendResult:
    if response.is_success:
        return SendResult(SendStatus.SENT)
    error = _parse_error(response)
    reason = f"APNs {response.status_code} {error.reason}"
    if response.status_code == httpx.codes.GONE:
        return SendResult(SendStatus.UNREGISTERED, reason, unregistered_at=error.timestamp)
    if error.reason in ("BadDeviceToken", "DeviceTokenNotForTopic"):
        return SendResult(SendStatus.TOKEN_REJECTED, reason)
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        return SendResult(SendStatus.TEMPORARY_FAILURE, reason, THROTTLING_RETRY_DELAY)
    if response.is_server_error:
        return SendResult(SendStatus.TEMPORARY_FAILURE, reason, SERVER_ERROR_RETRY_DELAY)
    return SendResult(SendStatus.PERMANENT_FAILURE, reason)


def _parse_error(response: httpx.Response) -> _ErrorResponse:
    try:
        return _ErrorResponse.model_validate_json(response.content)
    except ValidationError:
        return _ErrorResponse()
