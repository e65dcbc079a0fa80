import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from lowtide.chat import quota
from lowtide.chat.models import ChatQuota
from lowtide.chat.schemas import ChatRequest
from tests.chat.helpers import (
    build_body,
    get_remaining_messages,
    parse_events,
    send_message,
    send_messages,
)
from tests.mocks.chat_completions import ERROR, encode_delta
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("upstream")

LIMIT_REACHED = (429, "chat_limit_reached")
NOON = datetime.fromisoformat("2027-01-10T12:00Z")


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(NOON, tick=False) as traveller:
        yield traveller


async def test_a_new_install_has_10_messages(client):
    assert (await client.get("/chat/usage")).json() == {"remainingMessages": 10, "dailyLimit": 10}


async def test_refuses_the_eleventh_message(client):
    await send_messages(client, 10)

    assert get_error(await send_message(client)) == LIMIT_REACHED


async def test_counts_exactly_under_concurrent_requests(client):
    responses = await asyncio.gather(*(send_message(client) for _ in range(25)))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 15}


async def test_counts_each_install_separately(client, create_client):
    await send_message(client)

    assert await get_remaining_messages(create_client()) == 10


async def test_premium_has_no_daily_limit(premium_client):
    await send_messages(premium_client, 10)

    response = await send_message(premium_client)

    assert parse_events(response)[-1] == ("done", {"remainingMessages": None, "crisis": False})


async def test_premium_usage_is_null(premium_client):
    assert await get_remaining_messages(premium_client) is None


async def test_a_failed_reply_costs_nothing(client, upstream):
    upstream.script = [encode_delta("Hello"), ERROR]

    await send_message(client)

    assert await get_remaining_messages(client) == 10


async def test_a_retry_is_not_counted_again(client):
    await send_messages(client, 3, messageId="message-1")

    assert await get_remaining_messages(client) == 9


async def test_the_tenth_message_can_be_retried(client):
    await send_messages(client, 9)
    await send_message(client, messageId="tenth")

    assert (await send_message(client, messageId="tenth")).status_code == 200


async def test_a_third_retry_counts_as_a_new_message(client):
    await send_messages(client, 4, messageId="message-1")

    assert await get_remaining_messages(client) == 8


async def test_a_repeated_id_with_other_text_is_counted(client):
    await send_message(client, "First", messageId="message-1")
    await send_message(client, "Second", messageId="message-1")

    assert await get_remaining_messages(client) == 8


async def test_a_failed_retry_does_not_refund_the_original(client, upstream):
    await send_message(client, messageId="message-1")
    upstream.status_code = 503

    await send_message(client, messageId="message-1")

    assert await get_remaining_messages(client) == 9


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-10T23:59+09:00", 9), ("2027-01-11T00:00+09:00", 10)]
)
async def test_resets_at_local_midnight(client, clock, now, expected_count):
    await send_message(client, timeZone="Asia/Tokyo")

    clock.move_to(datetime.fromisoformat(now))

    assert await get_remaining_messages(client) == expected_count


async def test_resets_at_midnight_on_a_23_hour_day(client, clock):
    for now in ("2027-03-27T12:00Z", "2027-03-28T12:00+01:00"):
        clock.move_to(datetime.fromisoformat(now))
        await send_message(client, timeZone="Europe/Lisbon")

    clock.move_to(datetime.fromisoformat("2027-03-29T00:00+01:00"))

    assert await get_remaining_messages(client) == 10


@pytest.mark.parametrize("time_zone", ["GMT+02:00", "../Europe/Lisbon"])
async def test_an_unknown_time_zone_does_not_block_a_message(client, time_zone):
    response = await send_message(client, timeZone=time_zone)

    assert response.status_code == 200


async def test_a_time_zone_in_the_next_day_gives_no_new_messages(client):
    await send_messages(client, 10, timeZone="UTC")

    assert get_error(await send_message(client, timeZone="Pacific/Kiritimati")) == LIMIT_REACHED


async def test_a_time_zone_near_midnight_gives_no_early_reset(client, clock):
    await send_message(client, timeZone="UTC")
    clock.move_to(datetime.fromisoformat("2027-01-11T00:30Z"))
    await send_message(client, timeZone="Atlantic/Azores")

    clock.shift(timedelta(hours=1))

    assert await get_remaining_messages(client) == 9


async def test_a_refund_after_the_reset_leaves_the_new_day_unchanged(session_factory, install_id):
    chat_request = ChatRequest.model_validate(build_body(messageId="message-1"))
    tomorrow = NOON + timedelta(days=1)
    async with session_factory.begin() as session:
        arguments = {"install_id": install_id, "chat_request": chat_request}
        old_reservation = await quota.reserve_reply(session, **arguments, now=NOON)
        await quota.reserve_reply(session, **arguments, now=tomorrow)

        await quota.release_reply(session, old_reservation)

        assert await quota.get_remaining_messages(session, install_id=install_id, now=tomorrow) == 9


async def test_invented_install_ids_share_the_rate_limit(create_client, settings):
    settings.chat_free_requests_per_client_per_hour = 1
    await send_message(create_client())

    assert get_error(await send_message(create_client())) == (429, "rate_limited")


async def test_free_installs_do_not_use_up_the_premium_rate_limit(client, premium_client, settings):
    settings.chat_free_requests_per_client_per_hour = 1
    await send_message(client)

    assert (await send_message(premium_client)).status_code == 200


async def test_premium_has_its_own_rate_limit(premium_client, settings):
    settings.chat_premium_requests_per_install_per_hour = 1
    await send_message(premium_client)

    assert get_error(await send_message(premium_client)) == (429, "rate_limited")


async def test_stores_neither_the_text_nor_the_message_id(client, session_factory):
    await send_message(client, "confidential", messageId="confidential")

    async with session_factory() as session:
        row = (await session.execute(select(ChatQuota.__table__))).one()
    assert "confidential" not in str(row)


@pytest.mark.parametrize(("elapsed_hours", "expected_row_count"), [(34, 1), (36, 0)])
async def test_cleanup_keeps_a_row_for_23_hours_after_its_reset(
    client, clock, session_factory, elapsed_hours, expected_row_count
):
    await send_message(client)
    clock.shift(timedelta(hours=elapsed_hours))

    await quota.delete_expired_quotas(session_factory)

    async with session_factory() as session:
        assert await session.scalar(select(func.count(ChatQuota.install_id))) == expected_row_count
