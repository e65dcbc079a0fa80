from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import case, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lowtide.push.models import PushDevice
from lowtide.push.schedule import DailySchedule
from lowtide.push.schemas import PushRegistration


async def register_device(
    session: AsyncSession, *, install_id: UUID, registration: PushRegistration, now: datetime
) -> None:
    await _delete_previous_install(session, install_id=install_id, token=registration.token)

    schedule = DailySchedule(
        time.fromisoformat(registration.time), ZoneInfo(registration.time_zone)
    )
    # A delivery time in the current minute still counts for today.
    first_delivery = schedule.get_next_occurrence(now - timedelta(minutes=1)).instant
    values = {
        "token": registration.token,
        "platform": registration.platform,
        "apns_environment": registration.apns_environment or "production",
        "time_zone": registration.time_zone,
        "delivery_time": schedule.local_time,
        "registered_at": now,
    }
    # Registering again with the same schedule must not drop a delivery that is due or in retry.
    has_same_schedule = (PushDevice.time_zone == registration.time_zone) & (
        PushDevice.delivery_time == schedule.local_time
    )
    next_attempt_at = case((has_same_schedule, PushDevice.next_attempt_at), else_=first_delivery)
    await session.execute(
        insert(PushDevice)
        .values(install_id=install_id, next_attempt_at=first_delivery, **values)
        .on_conflict_do_update(
            index_elements=["install_id"],
            set_={**values, "next_attempt_at": next_attempt_at, "retry_count": 0},
        )
    )


async def unregister_device(session: AsyncSession, *, install_id: UUID) -> None:
    await session.execute(delete(PushDevice).where(PushDevice.install_id == install_id))


async def _delete_previous_install(session: AsyncSession, *, install_id: UUID, token: str) -> None:
    """A reinstalled app can keep its token; two rows would send that phone each quote twice."""
    # The lock serializes registrations of one token, which would otherwise violate its uniqueness.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(token))))
    await session.execute(
        delete(PushDevice).where(PushDevice.token == token, PushDevice.install_id != install_id)
    )
