"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from lowtide.database import CONNECT_TIMEOUT_SEC

ALEMBIC_INI = Path(__file__).parent.parent / "alembic.ini"


class DatabaseSetupError(Exception):
    """The message is one line that says what to do."""


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_INI, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SEC).close()
    except psycopg.OperationalError:
        run_database_command(database_url, "CREATE DATABASE {}")
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def open_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the PostgreSQL server of `server_url`."""
    with open_empty_database(server_url) as database_url:
        prepare_database(database_url)
        yield database_url


@contextmanager
def open_empty_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new database without tables, and drop it afterwards."""
    url = make_url(server_url).set(database=f"lowtide_temporary_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    run_database_command(database_url, "CREATE DATABASE {}")
    try:
        yield database_url
    finally:
        run_database_command(database_url, "DROP DATABASE {} WITH (FORCE)")


def run_database_command(database_url: str, template: str) -> None:
    """Run `template` in the maintenance database, with the name in `database_url` for "{}"."""
    name = make_url(database_url).database or ""
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC
        ) as connection:
            connection.execute(sql.SQL(template).format(sql.Identifier(name)))
    except psycopg.Error as error:
        raise DatabaseSetupError(
            "Start PostgreSQL, or set DATABASE_URL to a postgresql:// address whose role may "
            f"create databases ({str(error).splitlines()[0]})."
        ) from error
