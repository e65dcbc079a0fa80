"""PushSender for Firebase Cloud Messaging (HTTP v1)."""

import json
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime

import httpx
from pydantic import BaseModel, Field, ValidationError

from lowtide.google_oauth import GoogleOAuthError, GoogleTokenProvider, ServiceAccount
from lowtide.push.sender import PushMessage, SendResult, SendStatus
from lowtide.push.settings import PushSettings

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
THROTTLING_RETRY_DELAY = timedelta(minutes=1)


class _ErrorDetail(BaseModel):
    error_code: str = Field(default="", validation_alias="errorCode")


class _Error(BaseModel):
    details: list[_ErrorDetail] = []


class _ErrorResponse(BaseModel):
    error: _Error


class FcmSender:
    def __init__(
        self,
        http_client: httpx.AsyncClient,
        settings: PushSettings,
        *,
        service_account: ServiceAccount,
    ) -> None:
        self._http_client = http_client
        self._token_provider = GoogleTokenProvider(
            http_client=http_client, service_account=service_account, scope=OAUTH_SCOPE
        )
        base_url = str(settings.fcm_url).rstrip("/")
        self._send_url = f"{base_url}/v1/projects/{service_account.project_id}/messages:send"

    async def send_message(self, message: PushMessage) -> SendResult:
        try:
            response = await self._post_message(message)
            if _is_access_token_rejected(response):
                response = await self._post_message(message)
        except GoogleOAuthError as error:
            return SendResult(SendStatus.TEMPORARY_FAILURE, f"FCM {error}")
        except httpx.HTTPError as error:
            return SendResult(SendStatus.TEMPORARY_FAILURE, f"FCM {type(error).__name__}")
        return _classify_response(response)

    async def _post_message(self, message: PushMessage) -> httpx.Response:
        access_token = await self._token_provider.get_access_token()
        response = await self._http_client.post(
            self._send_url,
            headers={"Authorization": f"Bearer {access_token}"},
            json={"message": _build_payload(message)},
        )
        if _is_access_token_rejected(response):
            self._token_provider.invalidate_access_token(access_token)
        return response


def _build_payload(message: PushMessage) -> dict[str, object]:
    return {
        "token": message.token,
        "notification": {"title": message.title, "body": message.body},
        # expo-notifications parses this JSON string into content.data.
        "data": {"body": json.dumps(message.data, separators=(",", ":"))},
        "android": {
            "priority": "HIGH",
            "ttl": f"{int(message.time_to_live.total_seconds())}s",
            "notification": {"channel_id": message.android_channel_id, "tag": message.collapse_id},
        },
    }


def _is_access_token_rejected(response: httpx.Response) -> bool:
    return response.status_code == httpx.codes.UNAUTHORIZED and not _parse_error_code(response)


def _classify_response(response: httpx.Response) -> SendResult:
    if response.is_success:
        return SendResult(SendStatus.SENT)
    error_code = _parse_error_code(response)
    reason = f"FCM {response.status_code} {error_code}"
    if error_code == "UNREGISTERED":
        return SendResult(SendStatus.UNREGISTERED, reason)
    if error_code in ("INVALID_ARGUMENT", "SENDER_ID_MISMATCH"):
        return SendResult(SendStatus.TOKEN_REJECTED, reason)
    if response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        retry_after = _parse_retry_after(response) or THROTTLING_RETRY_DELAY
        return SendResult(SendStatus.TEMPORARY_FAILURE, reason, retry_after)
    if response.is_server_error:
        return SendResult(SendStatus.TEMPORARY_FAILURE, reason, _parse_retry_after(response))
    return SendResult(SendStatus.PERMANENT_FAILURE, reason)


def _parse_error_code(response: httpx.Response) -> str:
    try:
        details = _ErrorResponse.model_validate_json(response.content).error.details
    except ValidationError:
        return ""
    return next((detail.error_code for detail in details if detail.error_code), "")


def _parse_retry_after(response: httpx.Response) -> timedelta:
    """Return the delay in Retry-After (seconds or an HTTP date), or zero if there is none."""
    value = response.headers.get("Retry-After", "")
    try:
        if value.isdecimal():
            return timedelta(seconds=int(value))
        return parsedate_to_datetime(value).replace(tzinfo=UTC) - datetime.now(UTC)
    except (ValueError, OverflowError):
        return timedelta(0)
