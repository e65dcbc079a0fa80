from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from lowtide.auth.models import Account
from tests.accounts import (
    FREE_ENTITLEMENT,
    LIFETIME,
    LIFETIME_ENTITLEMENT,
    build_bearer_header,
    fetch_entitlement,
    sign_in,
    submit_receipt,
)
from tests.responses import get_error

OTHER_EMAIL = "other@example.com"


@pytest.fixture(autouse=True)
def allow_immediate_resend(settings):
    settings.auth_resend_interval_sec = 0


async def sign_out(client, token):
    return await client.post("/auth/signout", headers=build_bearer_header(token))


async def delete_account(client, token):
    return await client.delete("/account", headers=build_bearer_header(token))


async def test_second_install_gets_a_purchase_made_before_the_account(
    client, premium_client, gateways
):
    await sign_in(premium_client, gateways)

    assert (await sign_in(client, gateways))["entitlement"] == LIFETIME_ENTITLEMENT


async def test_second_install_gets_a_purchase_made_after_signing_in(
    client, create_client, gateways
):
    buyer = create_client()
    await sign_in(buyer, gateways)
    await sign_in(client, gateways)

    await submit_receipt(buyer, LIFETIME, "dev:lifetime:1")

    assert await fetch_entitlement(client) == LIFETIME_ENTITLEMENT


async def test_another_account_does_not_get_the_purchase(client, premium_client, gateways):
    await sign_in(premium_client, gateways)

    assert (await sign_in(client, gateways, OTHER_EMAIL))["entitlement"] == FREE_ENTITLEMENT


async def test_purchase_stays_with_its_first_account(client, premium_client, gateways):
    await sign_in(premium_client, gateways)

    await sign_in(premium_client, gateways, OTHER_EMAIL)

    assert (await sign_in(client, gateways))["entitlement"] == LIFETIME_ENTITLEMENT


async def test_sign_out_revokes_the_token(client, gateways):
    token = (await sign_in(client, gateways))["token"]

    await sign_out(client, token)

    assert get_error(await delete_account(client, token)) == (401, "invalid_session")


async def test_sign_out_can_be_repeated(client, gateways):
    token = (await sign_in(client, gateways))["token"]

    assert [(await sign_out(client, token)).status_code for _ in range(2)] == [204, 204]


async def test_sign_out_ends_premium_that_came_from_the_account(client, premium_client, gateways):
    await sign_in(premium_client, gateways)
    token = (await sign_in(client, gateways))["token"]

    await sign_out(client, token)

    assert await fetch_entitlement(client) == FREE_ENTITLEMENT


async def test_sign_out_leaves_other_installs_signed_in(client, premium_client, gateways):
    token = (await sign_in(premium_client, gateways))["token"]
    await sign_in(client, gateways)

    await sign_out(premium_client, token)

    assert await fetch_entitlement(client) == LIFETIME_ENTITLEMENT


async def test_signing_in_again_revokes_the_previous_token(client, gateways):
    previous_token = (await sign_in(client, gateways))["token"]

    await sign_in(client, gateways)

    assert get_error(await delete_account(client, previous_token)) == (401, "invalid_session")


async def test_idle_session_expires(client, gateways, time_machine):
    token = (await sign_in(client, gateways))["token"]

    time_machine.move_to(datetime.now(UTC) + timedelta(days=366))

    assert get_error(await delete_account(client, token)) == (401, "invalid_session")


async def test_launch_extends_the_session(client, gateways, time_machine):
    token = (await sign_in(client, gateways))["token"]
    time_machine.move_to(datetime.now(UTC) + timedelta(days=300))

    await fetch_entitlement(client)

    time_machine.shift(timedelta(days=300))
    assert (await delete_account(client, token)).status_code == 204


@pytest.mark.parametrize(("key", "algorithm"), [(uuid4().hex, "HS256"), (None, "none")])
async def test_token_that_the_server_did_not_sign_is_refused(client, gateways, key, algorithm):
    token = (await sign_in(client, gateways))["token"]
    claims = jwt.decode(token, options={"verify_signature": False})

    response = await delete_account(client, jwt.encode(claims, key, algorithm))

    assert get_error(response) == (401, "invalid_session")


async def test_missing_token_is_refused(client):
    assert get_error(await client.delete("/account")) == (401, "invalid_session")


async def test_deletion_erases_only_the_callers_address(
    client, create_client, gateways, session_factory
):
    await sign_in(create_client(), gateways, OTHER_EMAIL)
    token = (await sign_in(client, gateways))["token"]

    await delete_account(client, token)

    async with session_factory() as session:
        assert list(await session.scalars(select(Account.email))) == [OTHER_EMAIL]


async def test_deletion_signs_out_every_install(client, create_client, gateways):
    other_token = (await sign_in(create_client(), gateways))["token"]
    token = (await sign_in(client, gateways))["token"]

    await delete_account(client, token)

    assert get_error(await delete_account(client, other_token)) == (401, "invalid_session")


async def test_deletion_keeps_the_purchase_on_the_buying_install(premium_client, gateways):
    token = (await sign_in(premium_client, gateways))["token"]

    await delete_account(premium_client, token)

    assert await fetch_entitlement(premium_client) == LIFETIME_ENTITLEMENT
