"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

import hashlib
import math
from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from fastapi import Request, params
from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from lowtide.database import AutocommitSession, Base, SessionFactory, open_autocommit_session
from lowtide.dependencies import ClientAddress
from lowtide.errors import ApiError
from lowtide.settings import Settings


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # A commit then holds the row lock without waiting for the disk. A crash resets the counters.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    scope: Mapped[str] = mapped_column(primary_key=True)
    key_digest: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    resets_at: Mapped[datetime]


WINDOW_END = bindparam("window_end", type_=RateLimitCounter.resets_at.type)
HAS_WINDOW_ENDED = RateLimitCounter.resets_at <= bindparam("now")
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(
        scope=bindparam("counter_scope"),
        key_digest=bindparam("counter_key_digest"),
        request_count=1,
        resets_at=WINDOW_END,
    )
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.scope, RateLimitCounter.key_digest],
        set_={
            "request_count": case((HAS_WINDOW_ENDED, 1), else_=RateLimitCounter.request_count + 1),
            "resets_at": case((HAS_WINDOW_ENDED, WINDOW_END), else_=RateLimitCounter.resets_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.resets_at)
)


async def enforce_rate_limit(
    session: AutocommitSession, *, scope: str, key: str, limit: int, window: timedelta
) -> None:
    """Count one request of `key` in `scope`, and raise 429 if it exceeds `limit` in `window`.

    `session` autocommits, so the request counts even if it fails later.
    """
    now = datetime.now(UTC)
    connection = await session.connection()
    result = await connection.execute(
        INCREMENT_COUNTER,
        {
            "counter_scope": scope,
            "counter_key_digest": hashlib.sha256(key.encode()).digest(),
            "now": now,
            "window_end": now + window,
        },
    )
    request_count, resets_at = result.one()
    if request_count > limit:
        retry_after_sec = math.ceil((resets_at - now).total_seconds())
        raise ApiError(
            429,
            "rate_limited",
            f"Too many requests. Retry in {retry_after_sec} s.",
            {"Retry-After": str(retry_after_sec)},
        )


def create_client_rate_limit(scope: str, get_limit: Callable[[Settings], int]) -> params.Depends:
    """Return a route dependency that allows each client `get_limit(settings)` requests a minute."""

    async def limit_client_requests(request: Request, client_address: ClientAddress) -> None:
        async with open_autocommit_session(request.app.state.session_factory) as session:
            await enforce_rate_limit(
                session,
                scope=scope,
                key=client_address,
                limit=get_limit(request.app.state.settings),
                window=timedelta(minutes=1),
            )

    return params.Depends(limit_client_requests)


async def delete_expired_counters(session_factory: SessionFactory) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.resets_at <= datetime.now(UTC))
        )
