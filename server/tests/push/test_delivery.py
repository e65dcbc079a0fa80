import asyncio
from datetime import datetime, time, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from lowtide.push.delivery import BATCH_SIZE, QuoteDeliveryJob
from lowtide.push.models import PushDevice
from lowtide.push.sender import SendResult, SendStatus
from lowtide.scheduler import run_scheduler
from tests.push.helpers import register_token

BEFORE_DELIVERY = datetime.fromisoformat("2027-01-10T07:00Z")
DELIVERY = datetime.fromisoformat("2027-01-10T08:00Z")
DAY = timedelta(days=1)
TEMPORARY_FAILURE = SendResult(SendStatus.TEMPORARY_FAILURE)


class ScriptedSender:
    """Returns or raises each item of `results`, and succeeds after that."""

    def __init__(self):
        self.messages = []
        self.results = []
        self.delay_sec = 0
        self.has_message = asyncio.Event()

    async def send_message(self, message):
        self.messages.append(message)
        self.has_message.set()
        await asyncio.sleep(self.delay_sec)
        result = self.results.pop(0) if self.results else SendResult(SendStatus.SENT)
        if isinstance(result, Exception):
            raise result
        return result

    def get_dates(self):
        return [message.data["date"] for message in self.messages]


@pytest.fixture(autouse=True)
def sender(gateways):
    gateways.push_senders = {"ios": ScriptedSender()}
    gateways.clock.set_time(BEFORE_DELIVERY)
    return gateways.push_senders["ios"]


@pytest.fixture
def run_job(session_factory, gateways):
    """Returns a function that runs a new job, as after a restart, at each of the given times."""

    async def run_job(*times):
        for now in times:
            gateways.clock.set_time(now)
            job = QuoteDeliveryJob(session_factory, gateways.push_senders, gateways.clock)
            await job.send_due_quotes()

    return run_job


async def count_devices(session_factory):
    async with session_factory() as session:
        return await session.scalar(select(func.count(PushDevice.install_id)))


def list_times(start, step, count):
    return [start + step * index for index in range(count)]


async def test_the_scheduler_pushes_the_text_that_the_screen_shows(
    client, sender, settings, session_factory, gateways
):
    settings.push_poll_interval_sec = 0.05
    await register_token(client)

    async with run_scheduler(settings, session_factory, gateways):
        gateways.clock.set_time(DELIVERY)
        await asyncio.wait_for(sender.has_message.wait(), timeout=60)

    quote = (await client.get("/quote?date=2027-01-10")).json()
    assert [message.body for message in sender.messages] == [quote["text"]]


async def test_a_shutdown_during_a_send_repeats_no_push(
    client, sender, settings, session_factory, gateways, run_job
):
    settings.push_poll_interval_sec = 0.05
    sender.delay_sec = 0.2
    await register_token(client)
    async with run_scheduler(settings, session_factory, gateways):
        gateways.clock.set_time(DELIVERY)
        await asyncio.wait_for(sender.has_message.wait(), timeout=60)

    await run_job(DELIVERY + timedelta(minutes=1))

    assert len(sender.messages) == 1


async def test_sends_nothing_before_the_delivery_time(client, sender, run_job):
    await register_token(client)

    await run_job(DELIVERY - timedelta(minutes=1))

    assert sender.messages == []


async def test_sends_once_on_each_date(client, sender, run_job):
    await register_token(client)

    await run_job(*list_times(DELIVERY, timedelta(hours=2), 18))

    assert sender.get_dates() == ["2027-01-10", "2027-01-11"]


async def test_uses_the_local_time_and_date_of_the_device(client, sender, run_job):
    await register_token(client, timeZone="Pacific/Auckland")

    await run_job(datetime.fromisoformat("2027-01-10T19:00Z"))

    assert sender.get_dates() == ["2027-01-11"]


@pytest.mark.parametrize(
    ("local_time", "start", "expected_date"),
    [
        pytest.param("02:30", "2027-03-14T05:00Z", "2027-03-14", id="skipped hour"),
        pytest.param("01:30", "2027-11-07T04:00Z", "2027-11-07", id="repeated hour"),
    ],
)
async def test_sends_once_across_a_daylight_saving_change(
    client, sender, gateways, run_job, local_time, start, expected_date
):
    start = datetime.fromisoformat(start)
    gateways.clock.set_time(start)
    await register_token(client, timeZone="America/New_York", time=local_time)

    await run_job(*list_times(start, timedelta(minutes=30), 10))

    assert sender.get_dates() == [expected_date]


async def test_three_workers_send_to_each_device_once(sender, session_factory, run_job):
    tokens = [f"token-{index}" for index in range(BATCH_SIZE * 4 + 1)]
    async with session_factory.begin() as session:
        session.add_all(
            PushDevice(
                install_id=uuid4(),
                token=token,
                platform="ios",
                apns_environment="production",
                time_zone="UTC",
                delivery_time=time(8),
                registered_at=BEFORE_DELIVERY,
                next_attempt_at=DELIVERY,
            )
            for token in tokens
        )

    await asyncio.gather(*(run_job(DELIVERY) for _ in range(3)))

    assert sorted(message.token for message in sender.messages) == sorted(tokens)


async def test_sends_late_after_downtime(client, sender, run_job):
    await register_token(client)

    await run_job(DELIVERY + timedelta(hours=3))

    assert sender.get_dates() == ["2027-01-10"]


async def test_drops_a_quote_that_is_over_four_hours_late(client, sender, run_job):
    await register_token(client)

    await run_job(DELIVERY + timedelta(hours=5), DELIVERY + DAY)

    assert sender.get_dates() == ["2027-01-11"]


async def test_sends_only_the_current_quote_after_days_of_downtime(client, sender, run_job):
    await register_token(client)

    await run_job(DELIVERY + 3 * DAY)

    assert sender.get_dates() == ["2027-01-13"]


async def test_a_time_that_has_passed_starts_tomorrow(client, sender, run_job):
    await register_token(client, time="06:00")

    await run_job(BEFORE_DELIVERY, BEFORE_DELIVERY + timedelta(hours=23))

    assert sender.get_dates() == ["2027-01-11"]


async def test_a_time_in_the_current_minute_starts_today(client, sender, run_job):
    await register_token(client, time="07:00")

    await run_job(BEFORE_DELIVERY)

    assert sender.get_dates() == ["2027-01-10"]


async def test_registering_again_keeps_a_due_delivery(client, sender, gateways, run_job):
    await register_token(client, token="old")
    gateways.clock.set_time(DELIVERY + timedelta(minutes=5))
    await register_token(client, token="new")

    await run_job(DELIVERY + timedelta(minutes=5))

    assert [message.token for message in sender.messages] == ["new"]


async def test_a_changed_time_takes_effect_today(client, sender, run_job):
    await register_token(client, time="08:00")
    await register_token(client, time="07:30")

    await run_job(BEFORE_DELIVERY + timedelta(minutes=30))

    assert sender.get_dates() == ["2027-01-10"]


@pytest.mark.parametrize("change", [{"time": "13:00"}, {"timeZone": "America/New_York"}])
async def test_a_schedule_change_does_not_repeat_the_date(client, sender, run_job, change):
    await register_token(client)
    await run_job(DELIVERY)
    await register_token(client, **change)

    await run_job(DELIVERY + timedelta(hours=5))

    assert sender.get_dates() == ["2027-01-10"]


async def test_passes_on_the_apns_environment(client, sender, run_job):
    await register_token(client, apnsEnvironment="sandbox")

    await run_job(DELIVERY)

    assert sender.messages[0].apns_environment == "sandbox"


async def test_skips_a_platform_without_credentials(client, sender, run_job):
    await register_token(client, platform="android")

    await run_job(DELIVERY)

    assert sender.messages == []


@pytest.mark.parametrize("failure", [TEMPORARY_FAILURE, RuntimeError()])
async def test_retries_a_temporary_failure_until_it_succeeds(client, sender, run_job, failure):
    sender.results = [failure, failure]
    await register_token(client)

    await run_job(*list_times(DELIVERY, timedelta(minutes=1), 5))

    assert sender.get_dates() == ["2027-01-10"] * 3


async def test_waits_for_the_delay_that_the_service_asks_for(client, sender, run_job):
    sender.results = [SendResult(SendStatus.TEMPORARY_FAILURE, retry_after=timedelta(minutes=15))]
    await register_token(client)

    await run_job(DELIVERY, DELIVERY + timedelta(minutes=14))

    assert len(sender.messages) == 1


async def test_stops_after_eight_retries(client, sender, run_job):
    sender.results = [TEMPORARY_FAILURE] * 20
    await register_token(client)

    await run_job(*list_times(DELIVERY, timedelta(minutes=10), 20))

    assert len(sender.messages) == 9


@pytest.mark.parametrize("status", [SendStatus.PERMANENT_FAILURE, SendStatus.TOKEN_REJECTED])
async def test_tries_again_only_tomorrow_after_a_rejection(client, sender, run_job, status):
    sender.results = [SendResult(status)]
    await register_token(client)

    await run_job(DELIVERY, DELIVERY + timedelta(hours=1), DELIVERY + DAY)

    assert sender.get_dates() == ["2027-01-10", "2027-01-11"]


async def test_deletes_an_unregistered_token(client, sender, run_job, session_factory):
    sender.results = [SendResult(SendStatus.UNREGISTERED)]
    await register_token(client)

    await run_job(DELIVERY)

    assert await count_devices(session_factory) == 0


async def test_keeps_a_token_that_was_registered_again(client, sender, run_job, session_factory):
    sender.results = [SendResult(SendStatus.UNREGISTERED, unregistered_at=BEFORE_DELIVERY - DAY)]
    await register_token(client)

    await run_job(DELIVERY)

    assert await count_devices(session_factory) == 1


async def test_deletes_a_token_that_is_rejected_after_30_days_without_success(
    client, sender, run_job, session_factory
):
    sender.results = [SendResult(SendStatus.TOKEN_REJECTED)]
    await register_token(client)

    await run_job(DELIVERY + 31 * DAY)

    assert await count_devices(session_factory) == 0
