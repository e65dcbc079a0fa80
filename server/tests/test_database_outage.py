"""The outage is real: a database of its own refuses connections and closes the open ones."""

from contextlib import contextmanager

import psycopg
import pytest
from sqlalchemy import make_url

from dev.databases import open_temporary_database, run_database_command
from tests.accounts import EMAIL, verify_held_purchases
from tests.responses import get_error


@pytest.fixture(scope="module")
def database_url(temporary_database_url):
    with open_temporary_database(temporary_database_url) as url:
        yield url


@contextmanager
def stop_database(database_url):
    run_database_command(database_url, "ALTER DATABASE {} ALLOW_CONNECTIONS false")
    with psycopg.connect(database_url, dbname="postgres") as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = %s AND backend_type = 'client backend'",
            [make_url(database_url).database],
        )
    try:
        yield
    finally:
        run_database_command(database_url, "ALTER DATABASE {} ALLOW_CONNECTIONS true")


@pytest.fixture
def outage(database_url):
    with stop_database(database_url):
        yield


@pytest.mark.parametrize(
    "path", ["/health", "/catalog", "/media/audio/rain.ogg", "/quote?date=2027-01-10"]
)
async def test_server_started_during_an_outage_serves(outage, client, path):
    assert (await client.get(path)).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/auth/code", {"email": EMAIL}),
        ("POST", "/entitlement/verify", {"receipt": None}),
        ("GET", "/media/audio/cave.ogg", None),
        ("POST", "/chat", {"messages": [{"role": "user", "text": "Hello"}]}),
        ("GET", "/chat/usage", None),
        ("GET", "/weather?lat=0&lon=0", None),
        ("DELETE", "/push/token", None),
    ],
)
async def test_endpoint_that_needs_the_database_answers_503(outage, client, method, path, body):
    assert get_error(await client.request(method, path, json=body)) == (503, "service_unavailable")


async def test_server_recovers_by_itself(client, database_url):
    before = await verify_held_purchases(client)
    with stop_database(database_url):
        during = await verify_held_purchases(client)
    after = await verify_held_purchases(client)

    assert [before.status_code, during.status_code, after.status_code] == [200, 503, 200]


async def test_outage_between_requests_goes_unnoticed(client, database_url):
    await verify_held_purchases(client)

    with stop_database(database_url):
        pass

    assert (await verify_held_purchases(client)).status_code == 200
