import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from lowtide.auth.mail import MailError
from lowtide.auth.models import SignInCode
from lowtide.auth.service import delete_expired_credentials
from tests.accounts import EMAIL, FREE_ENTITLEMENT, request_code, sign_in, submit_code
from tests.responses import get_error


class FailingMailer:
    async def send_mail(self, *, recipient, subject, text):
        raise MailError("connection refused")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def post_email(client, email=EMAIL):
    return await client.post("/auth/code", json={"email": email})


async def test_mailed_code_signs_in(client, gateways):
    body = await sign_in(client, gateways)

    assert (body["email"], body["entitlement"]) == (EMAIL, FREE_ENTITLEMENT)


async def test_code_response_does_not_reveal_an_account(client, gateways, settings):
    settings.auth_resend_interval_sec = 0
    await sign_in(client, gateways)

    known = await post_email(client)
    unknown = await post_email(client, "stranger@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_stored_hashed(client, gateways, session_factory):
    code = await request_code(client, gateways)

    async with session_factory() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


async def test_address_matches_whatever_its_case_and_spaces(client, gateways):
    code = await request_code(client, gateways)

    response = await submit_code(client, code, email="  Listener@Example.COM\u00a0")

    assert response.json()["email"] == EMAIL


async def test_international_domain_is_mailed_in_ascii(client, gateways):
    await post_email(client, "listener@Bücher.example.com")

    assert list(gateways.mailer.last_text_by_recipient) == ["listener@xn--bcher-kva.example.com"]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "listener",
        "a@example.com, b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "=?utf-8?q?a=0D=0Ab?=@example.com",
        "a" * 300 + "@example.com",
    ],
)
async def test_malformed_address_is_refused(client, email):
    assert get_error(await post_email(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "retype",
    [
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: f"{code[:3]}-{code[3:]}",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
    ],
    ids=["spaces", "hyphen", "arabic-digits"],
)
async def test_code_is_accepted_as_people_enter_it(client, gateways, retype):
    code = await request_code(client, gateways)

    assert (await submit_code(client, retype(code))).status_code == 200


async def test_wrong_code_is_refused(client, gateways):
    code = await request_code(client, gateways)

    assert get_error(await submit_code(client, get_wrong_code(code))) == (400, "invalid_code")


async def test_code_is_refused_for_another_address(client, gateways):
    code = await request_code(client, gateways)

    response = await submit_code(client, code, email="stranger@example.com")

    assert get_error(response) == (400, "code_expired")


async def test_code_is_single_use(client, gateways):
    code = await request_code(client, gateways)
    await submit_code(client, code)

    assert get_error(await submit_code(client, code)) == (400, "code_expired")


async def test_concurrent_uses_of_a_code_sign_in_once(client, create_client, gateways):
    code = await request_code(client, gateways)

    responses = await asyncio.gather(*(submit_code(create_client(), code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (601, 400)])
async def test_code_lasts_ten_minutes(client, gateways, time_machine, age_sec, expected_status):
    time_machine.move_to(datetime.now(UTC), tick=False)
    code = await request_code(client, gateways)

    time_machine.shift(timedelta(seconds=age_sec))

    assert (await submit_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(client, gateways, wrong_attempt_count, expected_status):
    code = await request_code(client, gateways)
    for _ in range(wrong_attempt_count):
        await submit_code(client, get_wrong_code(code))

    assert (await submit_code(client, code)).status_code == expected_status


async def test_concurrent_guesses_share_five_attempts(client, gateways):
    wrong_code = get_wrong_code(await request_code(client, gateways))

    responses = await asyncio.gather(*(submit_code(client, wrong_code) for _ in range(25)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"invalid_code": 5, "code_expired": 20}


async def test_new_code_replaces_the_previous_one(client, gateways, settings, monkeypatch):
    settings.auth_resend_interval_sec = 0
    numbers = iter([111_111, 222_222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    first_code = await request_code(client, gateways)

    await request_code(client, gateways)

    assert get_error(await submit_code(client, first_code)) == (400, "invalid_code")


async def test_resend_is_refused_within_the_interval(client, create_client):
    resend_after_sec = (await post_email(client)).json()["resendAfterSec"]

    response = await post_email(create_client(client_address="192.0.2.1"), EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= resend_after_sec


async def test_resend_is_allowed_after_the_interval(client, time_machine):
    resend_after_sec = (await post_email(client)).json()["resendAfterSec"]

    time_machine.move_to(datetime.now(UTC) + timedelta(seconds=resend_after_sec))

    assert (await post_email(client)).status_code == 200


async def test_codes_are_limited_per_address(create_client, settings):
    settings.auth_resend_interval_sec = 0

    clients = [create_client(client_address=f"192.0.2.{index}") for index in range(6)]
    statuses = [(await post_email(client)).status_code for client in clients]

    assert statuses == [200] * 5 + [429]


async def test_codes_are_limited_per_client(client, settings):
    settings.auth_codes_per_client_per_hour = 2

    emails = [f"listener{index}@example.com" for index in range(3)]
    statuses = [(await post_email(client, email)).status_code for email in emails]

    assert statuses == [200, 200, 429]


async def test_guesses_are_limited_per_client(client, settings):
    settings.auth_requests_per_client_per_minute = 2

    statuses = [(await submit_code(client, "123456")).status_code for _ in range(3)]

    assert statuses == [400, 400, 429]


@pytest.mark.parametrize("mailer", [None, FailingMailer()], ids=["unconfigured", "failing"])
async def test_unavailable_mail_answers_503(client, gateways, mailer):
    gateways.mailer = mailer

    assert get_error(await post_email(client)) == (503, "mail_unavailable")


async def test_failed_resend_keeps_the_previous_code(client, gateways, settings):
    settings.auth_resend_interval_sec = 0
    code = await request_code(client, gateways)
    gateways.mailer = FailingMailer()

    await post_email(client)

    assert (await submit_code(client, code)).status_code == 200


async def test_cleanup_deletes_only_expired_codes(client, session_factory, time_machine):
    await post_email(client, "earlier@example.com")
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=11))
    await post_email(client, "later@example.com")

    await delete_expired_credentials(session_factory)

    async with session_factory() as session:
        assert list(await session.scalars(select(SignInCode.email))) == ["later@example.com"]
