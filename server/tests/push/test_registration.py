import asyncio

import pytest
from sqlalchemy import select

from lowtide.push.models import PushDevice
from tests.push.helpers import register_token


async def list_tokens(session_factory):
    async with session_factory() as session:
        return (await session.scalars(select(PushDevice.token))).all()


async def test_a_new_token_replaces_the_old_one(client, session_factory):
    await register_token(client, token="old")

    await register_token(client, token="new:APA91b-_x")

    assert await list_tokens(session_factory) == ["new:APA91b-_x"]


async def test_a_token_belongs_to_one_install_under_concurrent_requests(
    create_client, session_factory
):
    responses = await asyncio.gather(*(register_token(create_client()) for _ in range(8)))

    assert {response.status_code for response in responses} == {204}
    assert await list_tokens(session_factory) == ["abc123"]


async def test_deletes_only_the_callers_token(client, create_client, session_factory):
    await register_token(client, token="own")
    await register_token(create_client(), token="other")

    await client.delete("/push/token")

    assert await list_tokens(session_factory) == ["other"]


async def test_deleting_without_a_token_succeeds(client):
    assert (await client.delete("/push/token")).status_code == 204


@pytest.mark.parametrize(
    "fields",
    [
        {"token": ""},
        {"token": ".."},
        {"token": "a/b"},
        {"token": "a\x00"},
        {"token": "a\n"},
        {"token": "a" * 1025},
        {"platform": "web"},
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "Europe"},
        {"time": "24:00"},
        {"time": "8:00"},
        {"apnsEnvironment": "staging"},
    ],
)
async def test_rejects_an_invalid_registration(client, fields):
    assert (await register_token(client, **fields)).status_code == 422


async def test_limits_requests_per_client(client, settings):
    settings.push_requests_per_client_per_minute = 1
    await register_token(client)

    assert (await register_token(client)).status_code == 429
