import logging
from datetime import UTC, datetime, timedelta

import pytest
from fastapi import Response

from lowtide.entitlements.refresh_job import refresh_due_purchases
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
from tests.mocks.google_play import GooglePlayMock, build_error_response
from tests.responses import get_error

TOKEN = "abcdefgh.AO-J1Ow_token"


@pytest.fixture
async def google_play(connect_store):
    return await connect_store(GooglePlayMock())


def build_subscription(state="ACTIVE", *, days_left=30, product_id=MONTHLY, **fields):
    expiry = datetime.now(UTC) + timedelta(days=days_left)
    return {
        "kind": "androidpublisher#subscriptionPurchaseV2",
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "lineItems": [{"productId": product_id, "expiryTime": f"{expiry:%Y-%m-%dT%H:%M:%SZ}"}],
    } | fields


async def subscribe(client, google_play, subscription, token=TOKEN):
    google_play.subscriptions[token] = subscription
    return await submit_receipt(client, MONTHLY, token, "android")


async def buy_lifetime(client, google_play, **fields):
    google_play.products[TOKEN] = {"purchaseState": 0, "acknowledgementState": 0} | fields
    return await submit_receipt(client, LIFETIME, TOKEN, "android")


async def test_lifetime_grants_premium(client, google_play):
    assert (await buy_lifetime(client, google_play)).json() == LIFETIME_ENTITLEMENT


async def test_refunded_lifetime_ends_premium(client, google_play):
    await buy_lifetime(client, google_play)

    google_play.products[TOKEN]["purchaseState"] = 1

    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_pending_payment_is_neither_premium_nor_acknowledged(client, google_play):
    response = await buy_lifetime(client, google_play, purchaseState=2)

    assert (response.json(), google_play.acknowledged_tokens) == (FREE_ENTITLEMENT, [])


@pytest.mark.parametrize(
    ("state", "days_left", "expected_premium"),
    [
        ("ACTIVE", 30, True),
        ("IN_GRACE_PERIOD", 3, True),
        ("CANCELED", 3, True),
        ("CANCELED", -1, False),
        ("PENDING", 30, False),
        ("ON_HOLD", -1, False),
        ("PAUSED", -1, False),
        ("EXPIRED", -1, False),
        ("EXPIRED", 20, False),
        ("PENDING_PURCHASE_CANCELED", 30, False),
    ],
)
async def test_subscription_state(client, google_play, state, days_left, expected_premium):
    response = await subscribe(client, google_play, build_subscription(state, days_left=days_left))

    assert response.json()["premium"] is expected_premium


async def test_renewal_moves_the_expiry(client, google_play):
    await subscribe(client, google_play, build_subscription())

    google_play.subscriptions[TOKEN] = renewal = build_subscription(days_left=60)

    assert (await fetch_entitlement(client))["expiresAt"] == renewal["lineItems"][0]["expiryTime"]


async def test_lifetime_is_acknowledged_once(client, google_play):
    await buy_lifetime(client, google_play)

    await fetch_entitlement(client)

    assert google_play.acknowledged_tokens == [TOKEN]


async def test_subscription_is_acknowledged_once(client, google_play):
    await subscribe(client, google_play, build_subscription())

    await fetch_entitlement(client)

    assert google_play.acknowledged_tokens == [TOKEN]


async def test_failed_acknowledgement_still_grants_premium(client, google_play):
    google_play.accepts_acknowledgements = False

    assert (await buy_lifetime(client, google_play)).json() == LIFETIME_ENTITLEMENT


async def test_job_retries_a_failed_acknowledgement(
    client, google_play, gateways, session_factory, time_machine
):
    google_play.accepts_acknowledgements = False
    await buy_lifetime(client, google_play)
    google_play.accepts_acknowledgements = True
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=16))

    await refresh_due_purchases(session_factory, gateways.stores)

    assert google_play.acknowledged_tokens == [TOKEN]


async def test_job_acknowledges_a_payment_that_completes_later(
    client, google_play, gateways, session_factory, time_machine
):
    await buy_lifetime(client, google_play, purchaseState=2)
    google_play.products[TOKEN]["purchaseState"] = 0
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=25))

    await refresh_due_purchases(session_factory, gateways.stores)

    assert google_play.acknowledged_tokens == [TOKEN]


async def test_linked_purchase_stays_revoked(client, create_client, google_play):
    await subscribe(client, google_play, build_subscription())

    replacement = build_subscription(linkedPurchaseToken=TOKEN)
    await subscribe(create_client(), google_play, replacement, token="replacement")

    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_subscription_to_another_product_is_invalid(client, google_play):
    response = await subscribe(client, google_play, build_subscription(product_id="other"))

    assert get_error(response) == INVALID_RECEIPT


async def test_purchase_of_another_product_is_invalid(client, google_play):
    assert get_error(await buy_lifetime(client, google_play, productId="other")) == INVALID_RECEIPT


@pytest.mark.parametrize(("accept_test_purchases", "expected_status"), [(False, 400), (True, 200)])
async def test_test_subscription_needs_the_setting(client, google_play, expected_status):
    response = await subscribe(client, google_play, build_subscription(testPurchase={}))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("accept_test_purchases", "expected_status"), [(False, 400), (True, 200)])
async def test_test_product_needs_the_setting(client, google_play, expected_status):
    assert (await buy_lifetime(client, google_play, purchaseType=0)).status_code == expected_status


@pytest.mark.parametrize("token", ["dev:lifetime:1", "..", f"other/../{TOKEN}", f"{TOKEN}?a=b"])
async def test_malformed_token_is_invalid(client, google_play, token):
    await buy_lifetime(client, google_play)

    assert get_error(await submit_receipt(client, LIFETIME, token, "android")) == INVALID_RECEIPT


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_error"),
    [
        (400, "invalid", INVALID_RECEIPT),
        (400, "purchaseTokenDoesNotMatchPackageName", INVALID_RECEIPT),
        (404, "purchaseTokenNotFound", INVALID_RECEIPT),
        (410, "purchaseTokenNoLongerValid", INVALID_RECEIPT),
        (404, "applicationNotFound", STORE_UNAVAILABLE),
        (401, "permissionDenied", STORE_UNAVAILABLE),
        (403, "forbidden", STORE_UNAVAILABLE),
        (429, "rateLimitExceeded", STORE_UNAVAILABLE),
        (503, "backendError", STORE_UNAVAILABLE),
    ],
)
async def test_store_error(client, google_play, status_code, reason, expected_error):
    google_play.scripted_response = build_error_response(status_code, reason)

    assert get_error(await buy_lifetime(client, google_play)) == expected_error


@pytest.mark.parametrize("status_code", [200, 404])
async def test_answer_that_is_not_json_is_unavailable(client, google_play, status_code):
    google_play.scripted_response = Response("<html>", status_code)

    assert get_error(await buy_lifetime(client, google_play)) == STORE_UNAVAILABLE


async def test_revoked_access_token_is_replaced(client, google_play):
    await buy_lifetime(client, google_play)
    google_play.oauth.revoke_tokens()

    statuses = [(await buy_lifetime(client, google_play)).status_code for _ in range(2)]

    assert statuses == [503, 200]


async def test_purchase_token_is_not_logged(client, google_play, caplog):
    caplog.set_level(logging.DEBUG)
    google_play.scripted_response = build_error_response(503, "backendError")

    await buy_lifetime(client, google_play)

    # The access log here is the mock's.
    messages = [record.message for record in caplog.records if record.name != "uvicorn.access"]
    assert any("store is unavailable" in message for message in messages)
    assert not any(TOKEN in message for message in messages)


async def test_job_picks_up_a_late_renewal_within_15_minutes(
    client, google_play, gateways, session_factory, time_machine
):
    await subscribe(client, google_play, build_subscription(days_left=1))
    time_machine.move_to(datetime.now(UTC) + timedelta(days=1, minutes=1))
    await refresh_due_purchases(session_factory, gateways.stores)

    google_play.subscriptions[TOKEN] = build_subscription()
    time_machine.shift(timedelta(minutes=15))
    await refresh_due_purchases(session_factory, gateways.stores)

    assert (await client.get("/media/audio/cave.ogg")).status_code == 200
