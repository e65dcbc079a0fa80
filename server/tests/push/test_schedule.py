from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from lowtide.push.schedule import DailySchedule

ZONE_NAMES = ["America/New_York", "America/Nuuk", "America/Santiago", "Australia/Lord_Howe"]
schedules = st.builds(DailySchedule, st.times(), st.sampled_from(ZONE_NAMES).map(ZoneInfo))


@settings(derandomize=True, deadline=None, max_examples=30)
@given(schedules)
def test_occurs_once_on_every_date_of_a_year(schedule):
    occurrence = schedule.get_next_occurrence(datetime(2027, 1, 1, tzinfo=UTC))

    for _ in range(366):
        following = schedule.get_next_occurrence(occurrence.instant)
        assert following.local_date == occurrence.local_date + timedelta(days=1)
        assert (
            schedule.get_latest_occurrence(following.instant - timedelta.resolution) == occurrence
        )
        occurrence = following
