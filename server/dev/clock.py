"""A settable clock for push registration and delivery, and the route that sets it."""

from datetime import datetime, timedelta

from fastapi import APIRouter, Request
from pydantic import AwareDatetime

from lowtide.clock import get_system_time
from lowtide.schemas import ApiModel


class AdjustableClock:
    """Runs at normal speed from the time that it was set to."""

    def __init__(self) -> None:
        self._offset = timedelta(0)

    def __call__(self) -> datetime:
        return get_system_time() + self._offset

    def set_time(self, now: datetime | None) -> None:
        """Move the clock to now, or back to the system time if now is None."""
        self._offset = now - get_system_time() if now else timedelta(0)


class ClockUpdate(ApiModel):
    now: AwareDatetime | None


router = APIRouter()


@router.post("/clock", status_code=204)
async def set_clock(update: ClockUpdate, request: Request) -> None:
    clock: AdjustableClock = request.app.state.gateways.clock
    clock.set_time(update.now)
