"""Shared fixtures. The tests run on a temporary database of the PostgreSQL at DATABASE_URL."""

import asyncio
import secrets
import shutil
import socket
from contextlib import AsyncExitStack, ExitStack, nullcontext
from uuid import uuid4

import httpx
import psycopg
import pytest
import uvicorn

from dev.databases import DatabaseSetupError, open_temporary_database
from dev.gateways import create_stand_in_gateways
from dev.settings import DevSettings
from lowtide.app import create_app
from lowtide.database import Base, create_database_engine, create_session_factory
from lowtide.settings import Settings
from tests.accounts import LIFETIME, submit_receipt
from tests.media import write_media_directory


@pytest.fixture(scope="session", autouse=True)
def empty_trust_store(tmp_path_factory):
    """No test calls a public host, and loading the public CAs costs 60 ms per HTTP client."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.delenv("SSL_CERT_FILE", raising=False)
        monkeypatch.setenv("SSL_CERT_DIR", str(tmp_path_factory.mktemp("certificates")))
        yield


@pytest.fixture(scope="session")
def temporary_database_url():
    with ExitStack() as stack:
        try:
            url = stack.enter_context(open_temporary_database(DevSettings().database_url))
        except DatabaseSetupError as error:
            pytest.exit(str(error), returncode=1)
        yield url


@pytest.fixture(scope="session")
def cleanup_connection(temporary_database_url):
    with psycopg.connect(temporary_database_url, autocommit=True) as connection:
        # Nothing here has to survive a crash, and waiting for the disk dominates the run time.
        connection.execute(f"ALTER DATABASE {connection.info.dbname} SET synchronous_commit = off")
        connection.execute("SET synchronous_commit = off")
        yield connection


@pytest.fixture
def database_url(temporary_database_url, cleanup_connection):
    """The URL of the test database, with every table empty."""
    tables = reversed(Base.metadata.sorted_tables)
    cleanup_connection.execute("; ".join(f"DELETE FROM {table.name}" for table in tables))
    return temporary_database_url


@pytest.fixture(scope="session")
async def engine(temporary_database_url, cleanup_connection):
    engine = create_database_engine(temporary_database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
def session_factory(engine, database_url):
    return create_session_factory(engine)


@pytest.fixture(scope="session")
def media_template(tmp_path_factory):
    directory = tmp_path_factory.mktemp("media-template")
    write_media_directory(directory)
    return directory


@pytest.fixture
def media_directory(media_template, tmp_path):
    return shutil.copytree(media_template, tmp_path / "media")


@pytest.fixture
def settings(database_url, media_directory):
    """The production defaults, whatever the environment holds. A test may change attributes."""
    defaults = {
        name: field.get_default(call_default_factory=True)
        for name, field in Settings.model_fields.items()
    }
    return Settings(
        **defaults
        | {
            "database_url": database_url,
            "media_directory": media_directory,
            "secret_key": secrets.token_hex(32),
            "run_scheduled_jobs": False,
        }
    )


@pytest.fixture
def gateways():
    """The stand-ins of the development entry. A test may replace attributes."""
    return create_stand_in_gateways()


@pytest.fixture
async def app(settings, gateways):
    app = create_app(settings, nullcontext(gateways))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def create_client(app):
    """Returns a function that creates the client of another install."""

    def create_client(install_id=None, client_address="127.0.0.1"):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(app, client=(client_address, 50000)),
            base_url="http://testserver",
            headers={"X-Install-Id": str(install_id or uuid4())},
        )

    return create_client


@pytest.fixture
def install_id():
    return uuid4()


@pytest.fixture
def client(create_client, install_id):
    return create_client(install_id)


@pytest.fixture
async def premium_client(create_client):
    """The client of another install, which has bought Lifetime."""
    client = create_client()
    (await submit_receipt(client, LIFETIME, f"dev:lifetime:{uuid4()}")).raise_for_status()
    return client


@pytest.fixture
async def serve():
    """Returns a function that serves an ASGI app on loopback and returns its base URL.

    The app's lifespan is not run; the `app` fixture has already entered its own.
    """

    async def stop_server(server):
        for listener in server.servers:
            listener.close()
        for connection in list(server.server_state.connections):
            connection.transport.abort()
        tasks = list(server.server_state.tasks)
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)

    async def serve(asgi_app):
        config = uvicorn.Config(asgi_app, lifespan="off", log_config=None, ws="none")
        config.load()
        server = uvicorn.Server(config)
        server.lifespan = config.lifespan_class(config)
        listener = socket.create_server(("127.0.0.1", 0))
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        await server.startup([listener])
        stack.push_async_callback(stop_server, server)
        return f"http://127.0.0.1:{listener.getsockname()[1]}"

    async with AsyncExitStack() as stack:
        yield serve
