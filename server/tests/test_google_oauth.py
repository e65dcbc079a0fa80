import asyncio
import json
from datetime import timedelta

import httpx
import jwt
import pytest
import time_machine
from fastapi import FastAPI
from pydantic import SecretStr, ValidationError

from lowtide.clock import get_system_time
from lowtide.google_oauth import GoogleOAuthError, GoogleTokenProvider, load_service_account
from tests.mocks.google_oauth import GoogleOAuthMock

SCOPE = "https://www.googleapis.com/auth/firebase.messaging"


@pytest.fixture
def oauth():
    return GoogleOAuthMock(SCOPE)


@pytest.fixture
async def provider(oauth, serve, tmp_path):
    app = FastAPI()
    app.include_router(oauth.router)
    key_path = oauth.write_service_account(tmp_path / "key.json", await serve(app))
    async with httpx.AsyncClient() as http_client:
        yield GoogleTokenProvider(
            http_client=http_client, service_account=load_service_account(key_path), scope=SCOPE
        )


async def test_concurrent_callers_share_one_token(provider, oauth):
    await asyncio.gather(*(provider.get_access_token() for _ in range(10)))

    assert oauth.issued_token_count == 1


async def test_renews_the_token_before_it_expires(provider):
    first_token = await provider.get_access_token()

    with time_machine.travel(get_system_time() + timedelta(minutes=57)):
        assert await provider.get_access_token() != first_token


async def test_invalidating_an_old_token_keeps_the_new_one(provider):
    old_token = await provider.get_access_token()
    provider.invalidate_access_token(old_token)
    new_token = await provider.get_access_token()

    provider.invalidate_access_token(old_token)

    assert await provider.get_access_token() == new_token != old_token


async def test_raises_when_the_grant_is_refused(provider, oauth):
    oauth.scope = "another-scope"

    with pytest.raises(GoogleOAuthError, match="400"):
        await provider.get_access_token()


async def test_unusable_private_key_fails_at_construction(oauth, tmp_path):
    key_path = oauth.write_service_account(tmp_path / "key.json", "http://127.0.0.1")
    service_account = load_service_account(key_path)
    service_account.private_key = SecretStr("truncated")

    async with httpx.AsyncClient() as http_client:
        with pytest.raises(jwt.InvalidKeyError):
            GoogleTokenProvider(
                http_client=http_client, service_account=service_account, scope=SCOPE
            )


def test_error_of_an_incomplete_key_file_omits_the_private_key(tmp_path):
    key_path = tmp_path / "key.json"
    key_path.write_text(json.dumps({"private_key": "confidential"}))

    with pytest.raises(ValidationError) as error_info:
        load_service_account(key_path)

    assert "confidential" not in str(error_info.value)
