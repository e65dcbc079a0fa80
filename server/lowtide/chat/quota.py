"""The daily message limit of a free install."""

import hashlib
import math
from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lowtide.chat.models import ChatQuota
from lowtide.chat.schemas import ChatRequest
from lowtide.database import SessionFactory
from lowtide.errors import ApiError
from lowtide.time_zones import get_time_zone_or_utc

DAILY_LIMIT = 10
# The first reply and two retries after a lost connection count as one message.
REPLIES_PER_MESSAGE = 3
# The length of the day on which daylight saving starts.
MIN_RESET_INTERVAL = timedelta(hours=23)

_SELECT_QUOTA = select(ChatQuota.resets_at, ChatQuota.reply_counts).where(
    ChatQuota.install_id == bindparam("install_id")
)
_INSERT_QUOTA = insert(ChatQuota)
# Returns no row if another request has written the quota since it was read.
_COMPARE_AND_SWAP_QUOTA = _INSERT_QUOTA.on_conflict_do_update(
    index_elements=[ChatQuota.install_id],
    set_={
        "resets_at": _INSERT_QUOTA.excluded.resets_at,
        "reply_counts": _INSERT_QUOTA.excluded.reply_counts,
    },
    where=(ChatQuota.resets_at == bindparam("expected_resets_at"))
    & (ChatQuota.reply_counts == bindparam("expected_reply_counts")),
).returning(ChatQuota.install_id)


@dataclass(frozen=True)
class Reservation:
    install_id: UUID
    message_key: str
    resets_at: datetime
    remaining_messages: int


async def get_remaining_messages(session: AsyncSession, *, install_id: UUID, now: datetime) -> int:
    reply_counts = await session.scalar(
        select(ChatQuota.reply_counts).where(
            ChatQuota.install_id == install_id, ChatQuota.resets_at > now
        )
    )
    return _count_remaining_messages(reply_counts or {})


async def reserve_reply(
    session: AsyncSession, *, install_id: UUID, chat_request: ChatRequest, now: datetime
) -> Reservation:
    """Count one reply, or raise chat_limit_reached. It needs no transaction."""
    message_key = _compute_message_key(chat_request)
    next_midnight = _get_next_midnight(now, get_time_zone_or_utc(chat_request.time_zone))
    connection = await session.connection()
    while True:
        stored = (await connection.execute(_SELECT_QUOTA, {"install_id": install_id})).first()
        reply_counts = Counter([message_key])
        if stored is None:
            resets_at = next_midnight
        elif now >= stored.resets_at:
            # The lower bound keeps a client from gaining resets by naming other time zones.
            resets_at = max(next_midnight, stored.resets_at.astimezone(UTC) + MIN_RESET_INTERVAL)
        else:
            resets_at = stored.resets_at
            reply_counts.update(stored.reply_counts)

        remaining_messages = _count_remaining_messages(reply_counts)
        if remaining_messages < 0:
            raise ApiError(
                429,
                "chat_limit_reached",
                f"The limit of {DAILY_LIMIT} messages per day is reached.",
            )
        parameters = {
            "install_id": install_id,
            "resets_at": resets_at,
            "reply_counts": reply_counts,
            "expected_resets_at": stored.resets_at if stored else None,
            "expected_reply_counts": stored.reply_counts if stored else None,
        }
        if await connection.scalar(_COMPARE_AND_SWAP_QUOTA, parameters):
            return Reservation(install_id, message_key, resets_at, remaining_messages)


async def release_reply(session: AsyncSession, reservation: Reservation) -> None:
    """Undo reserve_reply, unless the quota was reset in between."""
    quota = await session.get(ChatQuota, reservation.install_id, with_for_update=True)
    if quota is not None and quota.resets_at == reservation.resets_at:
        quota.reply_counts = Counter(quota.reply_counts) - Counter([reservation.message_key])


async def delete_expired_quotas(session_factory: SessionFactory) -> None:
    """Delete the rows that no longer affect a count or the next reset time."""
    cutoff = datetime.now(UTC) - MIN_RESET_INTERVAL
    async with session_factory.begin() as session:
        await session.execute(delete(ChatQuota).where(ChatQuota.resets_at < cutoff))


def _count_remaining_messages(reply_counts: Mapping[str, int]) -> int:
    return DAILY_LIMIT - sum(
        math.ceil(reply_count / REPLIES_PER_MESSAGE) for reply_count in reply_counts.values()
    )


def _compute_message_key(chat_request: ChatRequest) -> str:
    """Return a key that only a retry shares: the same message_id with the same messages.

    message_id is random and never stored, so it salts the digest against guessing the text.
    """
    if chat_request.message_id is None:
        return uuid4().hex
    content = chat_request.model_dump_json(include={"message_id", "messages"})
    return hashlib.sha256(content.encode()).hexdigest()


def _get_next_midnight(now: datetime, time_zone: ZoneInfo) -> datetime:
    tomorrow = now.astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, time_zone).astimezone(UTC)
