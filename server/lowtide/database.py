"""The PostgreSQL engine, the model base class and the per-request session."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar, NewType

from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, MetaData, Text, exc, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SEC = 3
POOL_TIMEOUT_SEC = 10
# Without it, a query to a host that has vanished waits for TCP's own limit of many minutes.
TCP_TIMEOUT_MS = 5000

# Raised when PostgreSQL is unreachable or overloaded, as opposed to a defect in a query.
DATABASE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

SessionFactory = async_sessionmaker[AsyncSession]
AutocommitSession = NewType("AutocommitSession", AsyncSession)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def build_driver_url(database_url: str) -> URL:
    """Return a plain `postgresql://` URL as the psycopg URL that SQLAlchemy expects."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, pool_size: int = 10) -> AsyncEngine:
    """Return an engine that connects on first use and reconnects after an outage."""
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SEC,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC, "tcp_user_timeout": TCP_TIMEOUT_MS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_autocommit_session(
    session_factory: SessionFactory,
) -> AsyncIterator[AutocommitSession]:
    """Yield a session whose statements commit one by one, without round trips for a transaction."""
    async with session_factory() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield AutocommitSession(session)


async def open_database_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


# scope="function" commits before the response is sent, so a failed commit fails the request.
DatabaseSession = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
