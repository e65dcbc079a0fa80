"""OAuth 2.0 access tokens for a Google service account, used by FCM and Google Play."""

import asyncio
import time
from pathlib import Path

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, SecretStr, ValidationError

# Google expects this audience even when the key file names another token_uri.
ASSERTION_AUDIENCE = "https://oauth2.googleapis.com/token"
ASSERTION_LIFETIME_SEC = 3600
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
RENEWAL_MARGIN_SEC = 240
REQUEST_TIMEOUT_SEC = 10


class GoogleOAuthError(Exception):
    """The token endpoint was unreachable, or it rejected the service account."""


class ServiceAccount(BaseModel):
    """The fields used from a service account's JSON key file."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    private_key_id: str
    project_id: str
    token_uri: str


class _TokenResponse(BaseModel):
    access_token: str
    expires_in: int


def load_service_account(key_path: Path) -> ServiceAccount:
    return ServiceAccount.model_validate_json(key_path.read_bytes())


class GoogleTokenProvider:
    """Caches the access token of one scope. Concurrent callers share one renewal."""

    def __init__(
        self, *, http_client: httpx.AsyncClient, service_account: ServiceAccount, scope: str
    ) -> None:
        self._http_client = http_client
        self._service_account = service_account
        self._scope = scope
        self._renewal_lock = asyncio.Lock()
        self._access_token: str | None = None
        self._renew_at = 0.0
        self._sign_assertion()  # An unusable private key fails at startup, not at a request.

    async def get_access_token(self) -> str:
        """Return a valid token, or raise GoogleOAuthError within REQUEST_TIMEOUT_SEC."""
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SEC), self._renewal_lock:
                if self._access_token is None or time.time() >= self._renew_at:
                    token = await self._request_token()
                    self._access_token = token.access_token
                    self._renew_at = time.time() + token.expires_in - RENEWAL_MARGIN_SEC
                return self._access_token
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The exception text can quote the response body, which holds the token.
            raise GoogleOAuthError(f"token request failed: {type(error).__name__}") from None

    def invalidate_access_token(self, access_token: str) -> None:
        """Discard access_token after an API answered 401. A newer cached token is kept."""
        if self._access_token == access_token:
            self._access_token = None

    async def _request_token(self) -> _TokenResponse:
        response = await self._http_client.post(
            self._service_account.token_uri,
            data={"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": self._sign_assertion()},
            timeout=REQUEST_TIMEOUT_SEC,
        )
        if not response.is_success:
            raise GoogleOAuthError(f"token endpoint answered status {response.status_code}")
        return _TokenResponse.model_validate_json(response.content)

    def _sign_assertion(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._service_account.client_email,
            "scope": self._scope,
            "aud": ASSERTION_AUDIENCE,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SEC,
        }
        return jwt.encode(
            claims,
            self._service_account.private_key.get_secret_value(),
            algorithm="RS256",
            headers={"kid": self._service_account.private_key_id},
        )
