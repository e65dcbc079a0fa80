from datetime import UTC, datetime, timedelta

import jwt
import pytest
from fastapi import Response
from fastapi.responses import JSONResponse

from tests.accounts import (
    FREE_ENTITLEMENT,
    INVALID_RECEIPT,
    LIFETIME,
    LIFETIME_ENTITLEMENT,
    MONTHLY,
    STORE_UNAVAILABLE,
    fetch_entitlement,
    submit_receipt,
)
from tests.mocks.app_store import AppStoreMock, SigningChain
from tests.responses import get_error


@pytest.fixture
async def app_store(connect_store):
    return await connect_store(AppStoreMock())


def get_epoch_ms(*, days_from_now):
    return int((datetime.now(UTC) + timedelta(days=days_from_now)).timestamp()) * 1000


def get_expiry_epoch_ms(entitlement):
    return datetime.fromisoformat(entitlement["expiresAt"]).timestamp() * 1000


async def subscribe(client, app_store):
    receipt = app_store.create_purchase(MONTHLY, expiresDate=get_epoch_ms(days_from_now=30))
    return (await submit_receipt(client, MONTHLY, receipt)).raise_for_status().json()


async def test_lifetime_grants_premium(client, app_store):
    response = await submit_receipt(client, LIFETIME, app_store.create_purchase(LIFETIME))

    assert response.json() == LIFETIME_ENTITLEMENT


async def test_refunded_lifetime_ends_premium(client, app_store):
    await submit_receipt(client, LIFETIME, app_store.create_purchase(LIFETIME))

    app_store.transaction |= {
        "revocationDate": get_epoch_ms(days_from_now=0),
        "revocationReason": 0,
    }

    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_subscription_grants_premium_until_its_expiry(client, app_store):
    entitlement = await subscribe(client, app_store)

    assert entitlement["plan"] == "monthly"
    assert get_expiry_epoch_ms(entitlement) == app_store.transaction["expiresDate"]


async def test_renewal_moves_the_expiry(client, app_store):
    await subscribe(client, app_store)
    renewed_expiry = get_epoch_ms(days_from_now=60)

    app_store.transaction |= {"transactionId": "1001", "expiresDate": renewed_expiry}

    assert get_expiry_epoch_ms(await fetch_entitlement(client)) == renewed_expiry


async def test_grace_period_keeps_premium_until_it_ends(client, app_store):
    await subscribe(client, app_store)
    grace_expiry = get_epoch_ms(days_from_now=5)

    app_store.status = 4
    app_store.transaction["expiresDate"] = get_epoch_ms(days_from_now=-10)
    app_store.renewal_info = {"gracePeriodExpiresDate": grace_expiry}

    assert get_expiry_epoch_ms(await fetch_entitlement(client)) == grace_expiry


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing-retry", "revoked"])
async def test_unpaid_subscription_ends_premium(client, app_store, status):
    await subscribe(client, app_store)

    app_store.status = status

    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_unknown_status_keeps_premium(client, app_store):
    expected = await subscribe(client, app_store)

    app_store.status = 9

    assert await fetch_entitlement(client) == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"productId": MONTHLY},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"transactionId": "1000/other"},
    ],
    ids=str,
)
async def test_foreign_transaction_is_invalid(client, app_store, fields):
    receipt = app_store.create_purchase(LIFETIME, **fields)

    assert get_error(await submit_receipt(client, LIFETIME, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("accept_test_purchases", [True])
async def test_sandbox_purchase_is_accepted_when_configured(client, app_store):
    receipt = app_store.create_purchase(LIFETIME, environment="Sandbox")

    assert (await submit_receipt(client, LIFETIME, receipt)).json() == LIFETIME_ENTITLEMENT


async def test_transaction_unknown_to_the_store_is_invalid(client, app_store):
    receipt = app_store.create_purchase(LIFETIME)
    app_store.transaction = None

    assert get_error(await submit_receipt(client, LIFETIME, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "chain_options",
    [
        {"root": None},
        {"leaf_oid": "1.2.3"},
        {"intermediate_oid": "1.2.3"},
        {"is_intermediate_ca": False},
        {"leaf_expires_in_days": -1},
    ],
    ids=str,
)
async def test_untrusted_chain_is_invalid(client, app_store, chain_options):
    app_store.create_purchase(LIFETIME)
    chain = SigningChain(**{"root": app_store.chain.root} | chain_options)

    response = await submit_receipt(client, LIFETIME, chain.sign_payload(app_store.transaction))

    assert get_error(response) == INVALID_RECEIPT


async def test_altered_payload_is_invalid(client, app_store):
    header, _, signature = app_store.create_purchase(MONTHLY).split(".")
    payload = app_store.create_purchase(LIFETIME).split(".")[1]

    response = await submit_receipt(client, LIFETIME, f"{header}.{payload}.{signature}")

    assert get_error(response) == INVALID_RECEIPT


async def test_unsigned_transaction_is_invalid(client, app_store):
    receipt = app_store.create_purchase(LIFETIME)
    payload = jwt.decode(receipt, options={"verify_signature": False})
    x5c = jwt.get_unverified_header(receipt)["x5c"]

    response = await submit_receipt(
        client, LIFETIME, jwt.encode(payload, None, "none", {"x5c": x5c})
    )

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize("x5c", [None, 3, "abc", [], [1, 2, 3], ["é", "", ""]], ids=str)
async def test_malformed_chain_is_invalid(client, app_store, x5c):
    token = jwt.encode({}, app_store.chain.leaf.private_key, "ES256", {"x5c": x5c})

    assert get_error(await submit_receipt(client, LIFETIME, token)) == INVALID_RECEIPT


@pytest.mark.parametrize("token", ["dev:lifetime:1", "1000", "é.é.é"])
async def test_token_that_is_no_jws_is_invalid(client, app_store, token):
    app_store.create_purchase(LIFETIME)

    assert get_error(await submit_receipt(client, LIFETIME, token)) == INVALID_RECEIPT


async def test_receipt_outlives_its_certificate(client, app_store, time_machine):
    receipt = app_store.create_purchase(LIFETIME)

    time_machine.move_to(datetime.now(UTC) + timedelta(days=400))
    app_store.chain = SigningChain(app_store.chain.root)

    assert (await submit_receipt(client, LIFETIME, receipt)).json() == LIFETIME_ENTITLEMENT


@pytest.mark.parametrize(
    "store_response",
    [
        Response(status_code=401),
        Response("<html>Not found</html>", 404),
        JSONResponse({"errorCode": 4040002}, 404),
        JSONResponse({"errorCode": 4290000}, 429),
        JSONResponse({"errorCode": 5000000}, 500),
        Response('{"signedTransactionInfo'),
        JSONResponse({"signedTransactionInfo": "unsigned"}),
    ],
    ids=["401", "proxy-404", "retryable-404", "429", "500", "truncated", "unsigned"],
)
async def test_unusable_answer_is_unavailable(client, app_store, store_response):
    app_store.scripted_response = store_response

    response = await submit_receipt(client, LIFETIME, app_store.create_purchase(LIFETIME))

    assert get_error(response) == STORE_UNAVAILABLE


async def test_wrong_root_certificate_keeps_a_stored_purchase(client, app_store, connect_store):
    await submit_receipt(client, LIFETIME, app_store.create_purchase(LIFETIME))

    await connect_store(AppStoreMock())  # Each mock has its own root certificate.

    assert await fetch_entitlement(client) == LIFETIME_ENTITLEMENT
