from datetime import UTC, datetime, timedelta
from email.utils import format_datetime

import pytest
from fastapi import Response

from lowtide.push.gateway import open_push_senders
from lowtide.push.sender import SendStatus
from lowtide.push.settings import PushSettings
from tests.mocks.fcm import FcmMock, create_fcm_error
from tests.push.helpers import MESSAGE


@pytest.fixture
def fcm():
    return FcmMock()


@pytest.fixture
async def push_settings(fcm, serve, tmp_path):
    base_url = await serve(fcm.app)
    key_file = fcm.oauth.write_service_account(tmp_path / "key.json", base_url)
    return PushSettings(fcm_service_account_file=key_file, fcm_url=base_url)


@pytest.fixture
async def sender(push_settings):
    async with open_push_senders(push_settings) as senders:
        yield senders["android"]


async def test_sends_the_payload_that_expo_notifications_reads(sender, fcm):
    await sender.send_message(MESSAGE)

    assert fcm.messages == [
        {
            "token": "abc123",
            "notification": {"title": "Today's quote", "body": "Let the day be finished."},
            "data": {"body": '{"kind":"quote","date":"2027-01-10"}'},
            "android": {
                "priority": "HIGH",
                "ttl": "14400s",
                "notification": {"channel_id": "quote_v1", "tag": "quote-2027-01-10"},
            },
        }
    ]


async def test_renews_a_revoked_access_token(sender, fcm):
    await sender.send_message(MESSAGE)
    fcm.oauth.revoke_tokens()

    assert (await sender.send_message(MESSAGE)).status is SendStatus.SENT


async def test_a_refused_grant_is_a_temporary_failure(sender, fcm):
    fcm.oauth.scope = "another-scope"

    assert (await sender.send_message(MESSAGE)).status is SendStatus.TEMPORARY_FAILURE


@pytest.mark.parametrize(
    ("response", "expected_status"),
    [
        (create_fcm_error(404, "UNREGISTERED"), SendStatus.UNREGISTERED),
        (create_fcm_error(404), SendStatus.PERMANENT_FAILURE),
        (create_fcm_error(400, "INVALID_ARGUMENT"), SendStatus.TOKEN_REJECTED),
        (create_fcm_error(403, "SENDER_ID_MISMATCH"), SendStatus.TOKEN_REJECTED),
        (create_fcm_error(401, "THIRD_PARTY_AUTH_ERROR"), SendStatus.PERMANENT_FAILURE),
        (create_fcm_error(429, "QUOTA_EXCEEDED"), SendStatus.TEMPORARY_FAILURE),
        (create_fcm_error(500, "INTERNAL"), SendStatus.TEMPORARY_FAILURE),
        (Response("<html>Bad gateway</html>", 502), SendStatus.TEMPORARY_FAILURE),
    ],
)
async def test_classifies_each_error(sender, fcm, response, expected_status):
    fcm.responses = [response]

    assert (await sender.send_message(MESSAGE)).status is expected_status


@pytest.mark.parametrize(
    ("headers", "expected_sec"),
    [({"Retry-After": "120"}, 120), ({}, 60), ({"Retry-After": "x"}, 60)],
)
async def test_reads_retry_after_in_seconds(sender, fcm, headers, expected_sec):
    fcm.responses = [create_fcm_error(429, "QUOTA_EXCEEDED", headers)]

    assert (await sender.send_message(MESSAGE)).retry_after == timedelta(seconds=expected_sec)


async def test_reads_retry_after_as_a_date(sender, fcm):
    retry_at = format_datetime(datetime.now(UTC) + timedelta(hours=1), usegmt=True)
    fcm.responses = [create_fcm_error(503, "UNAVAILABLE", {"Retry-After": retry_at})]

    result = await sender.send_message(MESSAGE)

    assert result.retry_after.total_seconds() == pytest.approx(3600, abs=60)


async def test_a_timeout_is_a_temporary_failure(push_settings, fcm):
    push_settings.push_timeout_sec = 0.05
    fcm.delay_sec = 60

    async with open_push_senders(push_settings) as senders:
        result = await senders["android"].send_message(MESSAGE)

    assert result.status is SendStatus.TEMPORARY_FAILURE
