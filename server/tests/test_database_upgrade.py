"""The data of a released revision still works after all later migrations."""

from datetime import datetime, timedelta
from pathlib import Path

import psycopg
import pytest

from dev.databases import open_empty_database, prepare_database
from lowtide.push.delivery import QuoteDeliveryJob
from tests.accounts import LIFETIME_ENTITLEMENT, fetch_entitlement, submit_code
from tests.chat.helpers import get_remaining_messages

DUMP_PATH = Path(__file__).parent / "fixtures" / "database-0002.sql"
DUMP_TIME = datetime.fromisoformat("2027-01-10T07:00Z")

LIFETIME_BUYER_INSTALL_ID = "00000000-0000-4000-8000-000000000001"
SAME_ACCOUNT_INSTALL_ID = "00000000-0000-4000-8000-000000000002"
SUBSCRIBER_INSTALL_ID = "00000000-0000-4000-8000-000000000003"
FREE_INSTALL_ID = "00000000-0000-4000-8000-000000000004"


@pytest.fixture(scope="module")
def database_url(temporary_database_url):
    with open_empty_database(temporary_database_url) as url:
        with psycopg.connect(url) as connection:
            connection.execute(DUMP_PATH.read_text(encoding="utf-8"))
        prepare_database(url)
        yield url


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(DUMP_TIME, tick=False)


@pytest.mark.parametrize("install_id", [LIFETIME_BUYER_INSTALL_ID, SAME_ACCOUNT_INSTALL_ID])
async def test_lifetime_purchase_is_kept(client):
    assert await fetch_entitlement(client) == LIFETIME_ENTITLEMENT


@pytest.mark.parametrize("install_id", [SUBSCRIBER_INSTALL_ID])
async def test_subscription_is_kept(client):
    assert (await fetch_entitlement(client))["plan"] == "monthly"


@pytest.mark.parametrize("install_id", [FREE_INSTALL_ID])
async def test_chat_count_is_kept(client):
    assert await get_remaining_messages(client) == 7


async def test_unused_sign_in_code_is_kept(client):
    response = await submit_code(client, "422268", "pending@example.com")

    assert response.status_code == 200


async def test_push_registration_is_kept(app, gateways):
    gateways.clock.set_time(DUMP_TIME + timedelta(hours=1))
    job = QuoteDeliveryJob(app.state.session_factory, gateways.push_senders, gateways.clock)

    await job.send_due_quotes()

    assert [message.token for message in gateways.push_senders["ios"].messages] == ["abc123"]
