import asyncio
import json
import time
from dataclasses import replace
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from pydantic import ValidationError

from dev.apns_server import ApnsResponse, serve_apns
from lowtide.push.gateway import open_push_senders
from lowtide.push.sender import SendStatus
from lowtide.push.settings import PushSettings
from tests.mocks.apns import KEY_ID, SIGNING_KEY, TEAM_ID, TOPIC, ApnsMock
from tests.push.helpers import MESSAGE


@pytest.fixture
def apns():
    return ApnsMock()


@pytest.fixture
async def push_settings(apns, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_text(SIGNING_KEY)
    async with serve_apns(apns.handle_request) as base_url:
        yield PushSettings(
            apns_key_file=key_file,
            apns_key_id=KEY_ID,
            apns_team_id=TEAM_ID,
            apns_topic=TOPIC,
            apns_production_url=base_url,
            apns_sandbox_url=f"{base_url}/sandbox",
        )


@pytest.fixture
async def sender(push_settings):
    async with open_push_senders(push_settings) as senders:
        yield senders["ios"]


def count_provider_tokens(apns):
    return len({request.headers["authorization"] for request in apns.requests})


async def test_sends_the_payload_that_expo_notifications_reads(sender, apns):
    await sender.send_message(MESSAGE)

    assert json.loads(apns.requests[0].body) == {
        "aps": {
            "alert": {"title": "Today's quote", "body": "Let the day be finished."},
            "sound": "default",
        },
        "body": {"kind": "quote", "date": "2027-01-10"},
    }


async def test_sends_the_headers_of_an_alert(sender, apns):
    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/abc123",
        "apns-push-type": "alert",
        "apns-priority": "10",
        "apns-collapse-id": "quote-2027-01-10",
    }

    await sender.send_message(MESSAGE)

    assert expected_headers.items() <= apns.requests[0].headers.items()


async def test_expires_the_notification_after_its_time_to_live(sender, apns):
    await sender.send_message(MESSAGE)

    expiration = int(apns.requests[0].headers["apns-expiration"])
    assert expiration == pytest.approx(time.time() + 4 * 3600, abs=60)


async def test_sends_a_sandbox_token_to_the_sandbox_url(sender, apns):
    await sender.send_message(replace(MESSAGE, apns_environment="sandbox"))

    assert apns.requests[0].headers[":path"] == "/sandbox/3/device/abc123"


async def test_sends_concurrent_messages(sender):
    results = await asyncio.gather(*(sender.send_message(MESSAGE) for _ in range(150)))

    assert {result.status for result in results} == {SendStatus.SENT}


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(19, 1), (55, 2)])
async def test_renews_the_provider_token_between_20_and_60_minutes(
    sender, apns, elapsed_minutes, expected_count
):
    await sender.send_message(MESSAGE)

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=elapsed_minutes)):
        await sender.send_message(MESSAGE)

    assert count_provider_tokens(apns) == expected_count


async def test_retries_with_a_new_provider_token_when_it_has_expired(sender, apns):
    apns.responses = [ApnsResponse(403, {"reason": "ExpiredProviderToken"})]

    result = await sender.send_message(MESSAGE)

    assert (result.status, count_provider_tokens(apns)) == (SendStatus.SENT, 2)


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_status"),
    [
        (410, "Unregistered", SendStatus.UNREGISTERED),
        (410, "ExpiredToken", SendStatus.UNREGISTERED),
        (400, "BadDeviceToken", SendStatus.TOKEN_REJECTED),
        (400, "DeviceTokenNotForTopic", SendStatus.TOKEN_REJECTED),
        (403, "InvalidProviderToken", SendStatus.PERMANENT_FAILURE),
        (400, "BadTopic", SendStatus.PERMANENT_FAILURE),
        (413, "PayloadTooLarge", SendStatus.PERMANENT_FAILURE),
        (429, "TooManyRequests", SendStatus.TEMPORARY_FAILURE),
        (500, "InternalServerError", SendStatus.TEMPORARY_FAILURE),
    ],
)
async def test_classifies_each_error(sender, apns, status_code, reason, expected_status):
    apns.responses = [ApnsResponse(status_code, {"reason": reason})]

    assert (await sender.send_message(MESSAGE)).status is expected_status


async def test_reports_when_the_token_became_invalid(sender, apns):
    apns.responses = [ApnsResponse(410, {"reason": "Unregistered", "timestamp": 1799599500000})]

    result = await sender.send_message(MESSAGE)

    assert result.unregistered_at == datetime(2027, 1, 10, 16, 45, tzinfo=UTC)


async def test_a_server_error_without_a_body_is_retried_after_15_minutes(sender, apns):
    apns.responses = [ApnsResponse(503)]

    assert (await sender.send_message(MESSAGE)).retry_after == timedelta(minutes=15)


async def test_a_timeout_is_a_temporary_failure(apns, push_settings):
    push_settings.push_timeout_sec = 0.05
    apns.responses = [None]

    async with open_push_senders(push_settings) as senders:
        result = await senders["ios"].send_message(MESSAGE)

    assert result.status is SendStatus.TEMPORARY_FAILURE


async def test_reconnects_after_every_stream_has_timed_out(apns, push_settings):
    push_settings.push_timeout_sec = 3  # The last send has the same timeout, and must succeed.
    apns.responses = [None] * 100
    async with open_push_senders(push_settings) as senders:
        await asyncio.gather(*(senders["ios"].send_message(MESSAGE) for _ in range(100)))
        apns.responses = []

        result = await senders["ios"].send_message(MESSAGE)

    assert result.status is SendStatus.SENT


def test_a_key_file_requires_its_ids_and_topic(push_settings):
    with pytest.raises(ValidationError, match="APNS_TOPIC"):
        PushSettings(**push_settings.model_dump() | {"apns_topic": ""})
