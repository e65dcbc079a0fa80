import os
import re
import signal
import subprocess
import sys
from pathlib import Path
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.databases import run_database_command
from tests.accounts import EMAIL, submit_code

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture
async def app(monkeypatch, database_url, media_directory):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(media_directory))
    app = create_dev_app()
    async with app.router.lifespan_context(app):
        yield app


def start_dev_server(database_url, module="dev"):
    return subprocess.Popen(
        [sys.executable, "-m", module],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url, "HOST": "127.0.0.1", "PORT": "0"},
        stderr=subprocess.PIPE,
        text=True,
    )


def read_base_url(process):
    matches = (re.search(r"running on (\S+)", line) for line in process.stderr)
    return next(match[1] for match in matches if match)


@pytest.fixture
def dev_server(temporary_database_url):
    """The process of `python -m dev` on a database that does not exist yet, and its base URL."""
    url = make_url(temporary_database_url)
    database_url = url.set(database=f"{url.database}_new").render_as_string(hide_password=False)
    with start_dev_server(database_url) as process:
        try:
            yield process, read_base_url(process)
        finally:
            process.kill()
            run_database_command(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def test_creates_and_migrates_a_missing_database(dev_server):
    _, base_url = dev_server

    response = httpx.post(f"{base_url}/auth/code", json={"email": EMAIL}, timeout=60)

    assert response.status_code == 200


def test_stops_on_sigint(dev_server):
    process, _ = dev_server

    process.send_signal(signal.SIGINT)

    assert process.wait(timeout=60) == 0


def test_temporary_database_is_dropped_on_sigterm(
    temporary_database_url, cleanup_connection, monkeypatch
):
    application_name = f"test-{uuid4()}"
    monkeypatch.setenv("PGAPPNAME", application_name)
    with start_dev_server(temporary_database_url, "dev.temporary") as process:
        try:
            httpx.post(f"{read_base_url(process)}/auth/code", json={"email": EMAIL}, timeout=60)
            [database_name] = cleanup_connection.execute(
                "SELECT datname FROM pg_stat_activity WHERE application_name = %s",
                [application_name],
            ).fetchone()
        finally:
            process.terminate()
            process.wait(timeout=60)

    databases = cleanup_connection.execute("SELECT datname FROM pg_database").fetchall()
    assert (database_name,) not in databases


def test_missing_postgresql_is_reported_in_one_line(tmp_path):
    with start_dev_server(f"postgresql:///lowtide?host={tmp_path}") as process:
        [line] = process.stderr.readlines()

    assert process.returncode == 1
    assert line.startswith("Start PostgreSQL")


async def test_mail_route_returns_a_working_code(client):
    await client.post("/auth/code", json={"email": EMAIL})

    mail = await client.get("/dev/mail", params={"to": EMAIL})

    assert (await submit_code(client, re.search(r"\d{6}", mail.text)[0])).status_code == 200


async def test_browser_preview_can_read_etag_and_date(client):
    response = await client.get("/catalog", headers={"Origin": "http://localhost:8081"})

    assert {"ETag", "Date"} <= set(response.headers["Access-Control-Expose-Headers"].split(", "))
