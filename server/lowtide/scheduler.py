"""Background jobs. Every worker runs all of them; PostgreSQL prevents duplicate work."""

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from lowtide.auth.service import delete_expired_credentials
from lowtide.database import SessionFactory
from lowtide.entitlements.service import refresh_due_purchases
from lowtide.gateways import Gateways
from lowtide.rate_limits import delete_expired_counters


def create_scheduler(session_factory: SessionFactory, gateways: Gateways) -> AsyncIOScheduler:
    # The default grace time of 1 s skips a run whenever the event loop is busy.
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_counters, "interval", [session_factory], minutes=10)
    scheduler.add_job(delete_expired_credentials, "interval", [session_factory], minutes=10)
    scheduler.add_job(
        refresh_due_purchases, "interval", [session_factory, gateways.stores], minutes=1
    )
    return scheduler
