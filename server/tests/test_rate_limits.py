import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import delete, select

from lowtide.database import create_database_engine, create_session_factory, open_autocommit_session
from lowtide.errors import ApiError
from lowtide.rate_limits import RateLimitCounter, delete_expired_counters, enforce_rate_limit
from tests.accounts import verify_held_purchases

WINDOW = timedelta(minutes=1)


async def is_allowed(session_factory, *, scope="scope", key="key", limit=1):
    async with open_autocommit_session(session_factory) as session:
        try:
            await enforce_rate_limit(session, scope=scope, key=key, limit=limit, window=WINDOW)
        except ApiError:
            return False
    return True


async def test_concurrent_requests_are_counted_exactly(session_factory):
    results = await asyncio.gather(*(is_allowed(session_factory, limit=7) for _ in range(30)))

    assert results.count(True) == 7


@pytest.mark.parametrize("other", [{"key": "other"}, {"scope": "other"}], ids=str)
async def test_counters_are_independent(session_factory, other):
    await is_allowed(session_factory)

    assert await is_allowed(session_factory, **other)


async def test_refused_request_does_not_extend_the_window(session_factory, time_machine):
    await is_allowed(session_factory)
    time_machine.move_to(datetime.now(UTC) + WINDOW / 2)
    await is_allowed(session_factory)

    time_machine.shift(WINDOW / 2)

    assert await is_allowed(session_factory)


async def test_cleanup_deletes_only_expired_counters(session_factory, time_machine):
    await is_allowed(session_factory, scope="earlier")
    time_machine.move_to(datetime.now(UTC) + WINDOW)
    await is_allowed(session_factory, scope="later")

    await delete_expired_counters(session_factory)

    async with session_factory() as session:
        assert list(await session.scalars(select(RateLimitCounter.scope))) == ["later"]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
    ],
)
async def test_client_is_an_ipv4_address_or_an_ipv6_network(
    create_client, settings, first_address, second_address, expected_status
):
    settings.entitlement_requests_per_client_per_minute = 1
    await verify_held_purchases(create_client(client_address=first_address))

    response = await verify_held_purchases(create_client(client_address=second_address))

    assert response.status_code == expected_status


async def test_connection_is_transactional_again_after_autocommit(database_url):
    engine = create_database_engine(database_url, pool_size=1)
    session_factory = create_session_factory(engine)
    await is_allowed(session_factory)

    async with session_factory() as session:
        await session.execute(delete(RateLimitCounter))
        await session.rollback()
        scopes = list(await session.scalars(select(RateLimitCounter.scope)))
    await engine.dispose()

    assert scopes == ["scope"]
