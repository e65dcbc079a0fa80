"""The job that pushes the daily quote.

Every worker runs it. A worker locks a batch of due rows with SKIP LOCKED and holds the locks until
it has recorded the results, so no other worker sends them. If it crashes in between, the batch is
sent again and the collapse id merges the two notifications on the phone.
"""

import asyncio
import logging
import random
from collections import Counter
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from lowtide.clock import Clock
from lowtide.database import DATABASE_ERRORS, SessionFactory
from lowtide.push.models import PushDevice
from lowtide.push.schedule import DailySchedule
from lowtide.push.sender import PushMessage, PushSenders, SendResult, SendStatus
from lowtide.quotes.service import get_quote_text

logger = logging.getLogger(__name__)

BATCH_SIZE = 100
# Bounds how long a batch holds its row locks; a sender's own timeout applies to each read.
MAX_SEND_DURATION_SEC = 60
# After this delay a quote is dropped, both here and in the push service's queue.
MAX_LATENESS = timedelta(hours=4)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_COUNT = 8
# Wrong credentials make the service reject valid tokens, so the operator gets time to fix them.
REJECTED_TOKEN_RETENTION = timedelta(days=30)


class QuoteDeliveryJob:
    def __init__(self, session_factory: SessionFactory, senders: PushSenders, clock: Clock) -> None:
        self._session_factory = session_factory
        self._senders = senders
        self._clock = clock
        self._run_lock = asyncio.Lock()
        self._is_stopping = False

    async def send_due_quotes(self) -> None:
        """Send batches until no device is due. A call during another run returns at once."""
        if self._run_lock.locked():
            return
        async with self._run_lock:
            device_count = BATCH_SIZE
            try:
                while device_count == BATCH_SIZE and not self._is_stopping:
                    device_count = await self._send_batch()
            except DATABASE_ERRORS as error:
                logger.warning("Quote push postponed, database error: %s", type(error).__name__)

    async def stop(self) -> None:
        """Wait until the current batch is recorded, so that a restart repeats no push."""
        self._is_stopping = True
        async with self._run_lock:
            pass

    async def _send_batch(self) -> int:
        """Process up to BATCH_SIZE due devices and return their number."""
        now = self._clock()
        async with self._session_factory.begin() as session:
            due_devices = await session.scalars(
                select(PushDevice)
                .where(PushDevice.next_attempt_at <= now, PushDevice.platform.in_(self._senders))
                .order_by(PushDevice.next_attempt_at)
                .limit(BATCH_SIZE)
                .with_for_update(skip_locked=True)
            )
            devices = due_devices.all()
            results = await asyncio.gather(
                *(self._deliver_quote(device, now) for device in devices)
            )
            for device, result in zip(devices, results, strict=True):
                if result and _is_token_invalid(device, result, now):
                    await session.delete(device)
        _log_failures(results)
        return len(devices)

    async def _deliver_quote(self, device: PushDevice, now: datetime) -> SendResult | None:
        """Send the quote that is due, if any, and schedule the device's next attempt."""
        schedule = DailySchedule(device.delivery_time, ZoneInfo(device.time_zone))
        occurrence = schedule.get_latest_occurrence(now)
        time_to_live = occurrence.instant + MAX_LATENESS - now
        is_already_sent = occurrence.local_date <= (device.last_sent_date or date.min)

        result = None
        if time_to_live > timedelta(0) and not is_already_sent:
            message = _build_message(device, occurrence.local_date, time_to_live)
            result = await self._send_message(device, message)
            if result.status is SendStatus.SENT:
                device.last_sent_date = occurrence.local_date

        retry_delay = _get_retry_delay(result, device.retry_count) if result else None
        if retry_delay is not None and retry_delay < time_to_live:
            device.retry_count += 1
            device.next_attempt_at = self._clock() + retry_delay
        else:
            device.retry_count = 0
            device.next_attempt_at = schedule.get_next_occurrence(now).instant
        return result

    async def _send_message(self, device: PushDevice, message: PushMessage) -> SendResult:
        try:
            async with asyncio.timeout(MAX_SEND_DURATION_SEC):
                return await self._senders[device.platform].send_message(message)
        except Exception as error:
            # An exception would roll the batch back and repeat its other pushes on every run.
            return SendResult(SendStatus.TEMPORARY_FAILURE, f"unexpected {type(error).__name__}")


def _build_message(device: PushDevice, quote_date: date, time_to_live: timedelta) -> PushMessage:
    return PushMessage(
        token=device.token,
        apns_environment=device.apns_environment,
        title="Today's quote",
        body=get_quote_text(quote_date),
        data={"kind": "quote", "date": quote_date.isoformat()},
        android_channel_id="quote_v1",
        collapse_id=f"quote-{quote_date.isoformat()}",
        time_to_live=time_to_live,
    )


def _get_retry_delay(result: SendResult, retry_count: int) -> timedelta | None:
    """Return an exponential backoff with jitter, or None if the send must not be repeated."""
    if result.status is not SendStatus.TEMPORARY_FAILURE or retry_count >= MAX_RETRY_COUNT:
        return None
    return max(result.retry_after, FIRST_RETRY_DELAY * 2.0**retry_count * random.uniform(1, 1.25))


def _is_token_invalid(device: PushDevice, result: SendResult, now: datetime) -> bool:
    if result.status is SendStatus.UNREGISTERED:
        return result.unregistered_at is None or device.registered_at <= result.unregistered_at
    if result.status is SendStatus.TOKEN_REJECTED:
        last_valid_date = max(device.registered_at.date(), device.last_sent_date or date.min)
        return now.date() - last_valid_date > REJECTED_TOKEN_RETENTION
    return False


def _log_failures(results: list[SendResult | None]) -> None:
    reasons = Counter(item.reason for item in results if item and item.status != SendStatus.SENT)
    for reason, device_count in reasons.items():
        logger.warning("Quote push failed for %d devices: %s", device_count, reason)
