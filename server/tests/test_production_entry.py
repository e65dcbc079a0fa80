import ast
import secrets
from pathlib import Path

import pytest
from uvicorn.config import STARTUP_FAILURE

from dev.settings import DevSettings
from lowtide.main import create_production_app
from lowtide.openapi import render_openapi_document
from lowtide.settings import Settings
from tests.accounts import LIFETIME, submit_receipt
from tests.responses import get_error

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url, media_directory):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(media_directory))
    monkeypatch.setenv("SECRET_KEY", secrets.token_hex(32))


@pytest.fixture
async def app(production_environment):
    app = create_production_app()
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def get_startup_error(capsys):
    def get_startup_error():
        with pytest.raises(SystemExit) as exit_info:
            create_production_app()
        assert exit_info.value.code == STARTUP_FAILURE
        return capsys.readouterr().err

    return get_startup_error


@pytest.mark.parametrize(
    "secret_key",
    [
        "",
        "0123456789abcdef",
        "x" * 64,
        "change-me-before-going-to-production",
        DevSettings.model_fields["secret_key"].default.get_secret_value(),
    ],
)
def test_refuses_a_placeholder_secret(get_startup_error, monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    assert "secret_key" in get_startup_error()


def test_refuses_to_start_without_a_database_url(get_startup_error, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert "database_url" in get_startup_error()


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [("SMTP_HOST", "needs SMTP_SENDER"), ("APP_STORE_KEY_ID", "lack APP_STORE_ISSUER_ID")],
)
def test_refuses_incomplete_settings(get_startup_error, monkeypatch, name, expected_text):
    monkeypatch.setenv(name, "value")

    assert expected_text in get_startup_error()


@pytest.mark.parametrize("name", ["APP_STORE_BASE_URL", "GOOGLE_PLAY_BASE_URL"])
def test_refuses_a_store_address_without_a_scheme(get_startup_error, monkeypatch, name):
    monkeypatch.setenv(name, "store.example.com")

    assert name.lower() in get_startup_error()


def test_settings_error_does_not_print_secrets(get_startup_error, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-but-real")

    assert "short-but-real" not in get_startup_error()


async def test_accepts_no_dev_receipt(client):
    response = await submit_receipt(client, LIFETIME, "dev:lifetime:1")

    assert get_error(response) == (503, "store_unavailable")


async def test_has_no_dev_route(client):
    assert (await client.get("/dev/mail")).status_code == 404


async def test_sends_no_cors_header(client):
    response = await client.get("/catalog", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_imports_no_development_code():
    imported_modules = set()
    for path in (SERVER_DIRECTORY / "lowtide").rglob("*.py"):
        for node in ast.walk(ast.parse(path.read_bytes())):
            if isinstance(node, ast.ImportFrom):
                imported_modules.add(node.module)
            elif isinstance(node, ast.Import):
                imported_modules.update(alias.name for alias in node.names)

    packages = {module.partition(".")[0] for module in imported_modules}
    assert packages & {"dev", "tests", "benchmarks", "fastapi"} == {"fastapi"}


def test_committed_openapi_document_is_current():
    committed = (SERVER_DIRECTORY / "openapi.json").read_text()

    assert committed.strip() == render_openapi_document()


def test_every_setting_is_documented():
    manual = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text(encoding="utf-8")

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in manual] == []
