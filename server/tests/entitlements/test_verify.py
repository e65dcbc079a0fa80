import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from lowtide.entitlements import refresh_job, service
from lowtide.entitlements.refresh_job import refresh_due_purchases
from lowtide.entitlements.store import (
    InvalidReceiptError,
    PurchaseState,
    StorePurchase,
    StoreUnavailableError,
)
from tests.accounts import (
    FREE_ENTITLEMENT,
    INVALID_RECEIPT,
    LIFETIME,
    LIFETIME_ENTITLEMENT,
    MONTHLY,
    STORE_UNAVAILABLE,
    fetch_entitlement,
    submit_receipt,
    verify_held_purchases,
)
from tests.responses import get_error


class ScriptedStore:
    def __init__(self):
        self.state = PurchaseState.ACTIVE
        self.expires_at = datetime.now(UTC) + timedelta(days=30)
        self.error = None
        self.delay_sec = 0
        self.request_count = 0

    async def fetch_purchase(self, *, product_id, token):
        self.request_count += 1
        await asyncio.sleep(self.delay_sec)
        if self.error:
            raise self.error
        return StorePurchase(token, self.state, self.expires_at)


@pytest.fixture
async def store(client, gateways):
    """A store at which `client` has subscribed for 30 days."""
    gateways.stores["ios"] = store = ScriptedStore()
    (await submit_receipt(client, MONTHLY, "token")).raise_for_status()
    store.request_count = 0
    return store


async def can_play_premium_audio(client):
    return (await client.get("/media/audio/cave.ogg")).is_success


async def test_new_install_is_free(client):
    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_purchase_is_remembered(client):
    await submit_receipt(client, LIFETIME, "dev:lifetime:1")

    assert await fetch_entitlement(client) == LIFETIME_ENTITLEMENT


async def test_purchase_does_not_reach_another_install(client, premium_client):
    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_restore_on_another_install_keeps_the_first_premium(client, create_client):
    await submit_receipt(client, LIFETIME, "dev:lifetime:1")

    await submit_receipt(create_client(), LIFETIME, "dev:lifetime:1")

    assert await fetch_entitlement(client) == LIFETIME_ENTITLEMENT


async def test_concurrent_submissions_of_a_receipt_all_succeed(client):
    responses = await asyncio.gather(
        *(submit_receipt(client, LIFETIME, "dev:lifetime:1") for _ in range(10))
    )

    assert [response.json() for response in responses] == [LIFETIME_ENTITLEMENT] * 10


async def test_lifetime_outranks_monthly(client):
    await submit_receipt(client, LIFETIME, "dev:lifetime:1")

    assert (await submit_receipt(client, MONTHLY, "dev:monthly:1")).json() == LIFETIME_ENTITLEMENT


async def test_unknown_product_is_invalid(client):
    response = await submit_receipt(client, "other.product", "dev:lifetime:1")

    assert get_error(response) == INVALID_RECEIPT


async def test_invalid_receipt_keeps_an_earlier_purchase(premium_client):
    await submit_receipt(premium_client, LIFETIME, "nonsense")

    assert await fetch_entitlement(premium_client) == LIFETIME_ENTITLEMENT


async def test_unconfigured_store_is_unavailable(client, gateways):
    gateways.stores = {}

    assert get_error(await submit_receipt(client, LIFETIME, "dev:lifetime:1")) == STORE_UNAVAILABLE


async def test_stalled_store_is_unavailable(client, store, monkeypatch):
    monkeypatch.setattr(service, "STORE_TIMEOUT_SEC", 0.01)
    store.delay_sec = 60

    assert get_error(await submit_receipt(client, MONTHLY, "token")) == STORE_UNAVAILABLE


async def test_unreachable_store_returns_the_paid_entitlement(client, store):
    store.error = StoreUnavailableError()

    assert (await fetch_entitlement(client))["premium"] is True


async def test_unreachable_store_after_the_paid_period_answers_503(client, store, time_machine):
    store.error = StoreUnavailableError()

    time_machine.move_to(store.expires_at + timedelta(days=20))

    assert get_error(await verify_held_purchases(client)) == STORE_UNAVAILABLE


@pytest.mark.parametrize(("days_after_expiry", "expected_access"), [(6, True), (8, False)])
async def test_unconfirmed_renewal_keeps_media_for_seven_days(
    client, store, gateways, session_factory, time_machine, days_after_expiry, expected_access
):
    store.error = StoreUnavailableError()
    time_machine.move_to(store.expires_at + timedelta(days=days_after_expiry))

    await refresh_due_purchases(session_factory, gateways.stores)

    assert await can_play_premium_audio(client) is expected_access


async def test_purchase_that_the_store_now_rejects_ends_premium(client, store):
    store.error = InvalidReceiptError()

    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_resubscribing_in_the_store_restores_premium(client, store):
    store.state = PurchaseState.ENDED
    await fetch_entitlement(client)

    store.state = PurchaseState.ACTIVE

    assert (await fetch_entitlement(client))["premium"] is True


async def test_job_ends_an_expired_subscription(
    client, store, gateways, session_factory, time_machine
):
    time_machine.move_to(store.expires_at - timedelta(hours=1))
    await refresh_due_purchases(session_factory, gateways.stores)
    store.state = PurchaseState.ENDED
    time_machine.move_to(store.expires_at + timedelta(minutes=1))

    await refresh_due_purchases(session_factory, gateways.stores)

    assert await can_play_premium_audio(client) is False


async def test_job_picks_up_a_renewal(client, store, gateways, session_factory, time_machine):
    time_machine.move_to(store.expires_at + timedelta(days=10))
    store.expires_at += timedelta(days=30)

    await refresh_due_purchases(session_factory, gateways.stores)

    assert await can_play_premium_audio(client) is True


async def test_job_skips_a_purchase_that_is_not_due(store, gateways, session_factory):
    await refresh_due_purchases(session_factory, gateways.stores)

    assert store.request_count == 0


async def test_job_continues_past_a_purchase_of_an_unavailable_store(
    client, store, gateways, session_factory, time_machine, monkeypatch
):
    monkeypatch.setattr(refresh_job, "BATCH_SIZE", 2)
    await submit_receipt(client, LIFETIME, "dev:lifetime:1", "android")
    await submit_receipt(client, MONTHLY, "second token")
    del gateways.stores["android"]
    store.request_count = 0
    time_machine.move_to(datetime.now(UTC) + timedelta(days=2))

    await refresh_due_purchases(session_factory, gateways.stores)

    assert store.request_count == 2


async def test_three_workers_check_a_purchase_once(store, gateways, session_factory, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(days=2))

    await asyncio.gather(
        *(refresh_due_purchases(session_factory, gateways.stores) for _ in range(3))
    )

    assert store.request_count == 1


async def test_requests_are_limited_per_client(create_client, settings):
    settings.entitlement_requests_per_client_per_minute = 2

    statuses = [(await verify_held_purchases(create_client())).status_code for _ in range(3)]

    assert statuses == [200, 200, 429]
