"""Background jobs. Every worker runs all of them; PostgreSQL prevents duplicate work."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lowtide.auth.service import delete_expired_credentials
from lowtide.chat.quota import delete_expired_quotas
from lowtide.database import SessionFactory
from lowtide.entitlements.refresh_job import refresh_due_purchases
from lowtide.gateways import Gateways
from lowtide.push.delivery import QuoteDeliveryJob
from lowtide.rate_limits import delete_expired_counters
from lowtide.settings import Settings


@asynccontextmanager
async def run_scheduler(
    settings: Settings, session_factory: SessionFactory, gateways: Gateways
) -> AsyncIterator[None]:
    # The default grace time of 1 s skips a run whenever the event loop is busy.
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_counters, "interval", [session_factory], minutes=10)
    scheduler.add_job(delete_expired_credentials, "interval", [session_factory], minutes=10)
    scheduler.add_job(
        refresh_due_purchases, "interval", [session_factory, gateways.stores], minutes=1
    )
    scheduler.add_job(delete_expired_quotas, "interval", [session_factory], minutes=10)
    quote_job = QuoteDeliveryJob(session_factory, gateways.push_senders, gateways.clock)
    scheduler.add_job(
        quote_job.send_due_quotes,
        "interval",
        seconds=settings.push_poll_interval_sec,
        # A long run is normal. The job skips overlapping calls without APScheduler's warning.
        max_instances=2,
    )
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels running jobs, which would lose the record of pushes already sent.
        await quote_job.stop()
        scheduler.shutdown(wait=False)
