"""When a daily local time occurs.

A time that daylight saving skips occurs that much later on the clock (02:30 becomes 03:30), and a
time that it repeats occurs only the first time.
"""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


@dataclass(frozen=True)
class Occurrence:
    local_date: date
    instant: datetime


@dataclass(frozen=True)
class DailySchedule:
    local_time: time
    time_zone: ZoneInfo

    def get_latest_occurrence(self, now: datetime) -> Occurrence:
        """Return the last occurrence at or before now."""
        return [item for item in self._list_occurrences(now) if item.instant <= now][-1]

    def get_next_occurrence(self, now: datetime) -> Occurrence:
        """Return the first occurrence after now."""
        return next(item for item in self._list_occurrences(now) if item.instant > now)

    def _list_occurrences(self, now: datetime) -> list[Occurrence]:
        today = now.astimezone(self.time_zone).date()
        # Two days back, because a skipped 23:30 moves yesterday's occurrence into today.
        dates = (today + timedelta(days=offset) for offset in (-2, -1, 0, 1))
        return [
            Occurrence(day, datetime.combine(day, self.local_time, self.time_zone).astimezone(UTC))
            for day in dates
        ]
