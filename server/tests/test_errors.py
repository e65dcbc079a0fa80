import logging

import httpx
import pytest

from lowtide.body_limit import MAX_BODY_BYTES
from tests.accounts import EMAIL, verify_held_purchases
from tests.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_the_error_body(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_wrong_method_has_the_error_body(client):
    assert get_error(await client.post("/catalog")) == (405, "method_not_allowed")


async def test_validation_error_names_the_field(client):
    response = await client.post("/auth/verify", json={"email": EMAIL, "code": "12"})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.code: Value error, must have 6 digits",
    }


async def test_missing_install_id_is_refused(client):
    del client.headers["X-Install-Id"]

    assert get_error(await verify_held_purchases(client)) == (422, "invalid_request")


@pytest.mark.parametrize("token", [r"dev:lifetime:\u0000", r"dev:lifetime:\ud800"])
async def test_text_that_cannot_be_stored_is_refused(client, token):
    receipt = f'{{"platform": "ios", "productId": "lowtide.premium.lifetime", "token": "{token}"}}'

    response = await client.post(
        "/entitlement/verify", content=f'{{"receipt": {receipt}}}', headers=JSON_HEADERS
    )

    assert get_error(response) == (422, "invalid_request")


async def test_endless_body_is_refused_at_the_limit(client):
    async def generate_chunks():
        while True:
            yield b" " * (MAX_BODY_BYTES // 4)

    response = await client.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "body_too_large")


async def test_unexpected_error_has_the_error_body(app, gateways):
    gateways.mailer = object()
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (500, "internal_error")


async def test_access_log_omits_the_query_string(app, serve, caplog):
    caplog.set_level(logging.INFO)

    async with httpx.AsyncClient(base_url=await serve(app)) as client:
        await client.get("/health", params={"lat": "48.85"})

    assert "GET /health HTTP/1.1" in caplog.text
    assert "48.85" not in caplog.text
