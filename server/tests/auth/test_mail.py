import re

import pytest
from pydantic import NameEmail, SecretStr

from lowtide.auth.mail import create_mailer
from tests.accounts import EMAIL, submit_code
from tests.mocks.smtp import HOST, SmtpMock
from tests.responses import get_error


@pytest.fixture
def smtp(tmp_path, monkeypatch):
    smtp = SmtpMock(tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(smtp.certificate_path))
    return smtp


@pytest.fixture
def request_code_by_smtp(smtp, client, settings, gateways):
    async def request_code_by_smtp(security="starttls"):
        async with smtp.listen(implicit_tls=security == "tls") as port:
            settings.smtp_host = HOST
            settings.smtp_port = port
            settings.smtp_security = security
            settings.smtp_username = "lowtide"
            settings.smtp_password = SecretStr("smtp-password")
            settings.smtp_sender = NameEmail("Lowtide", "hello@example.com")
            gateways.mailer = create_mailer(settings)
            return await client.post("/auth/code", json={"email": EMAIL})

    return request_code_by_smtp


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_code_sent_by_smtp_signs_in(request_code_by_smtp, smtp, client, security):
    await request_code_by_smtp(security)

    code = re.search(r"\d{6}", smtp.messages[0].get_content())[0]
    assert (await submit_code(client, code)).status_code == 200


async def test_message_names_sender_and_recipient(request_code_by_smtp, smtp):
    await request_code_by_smtp()

    [message] = smtp.messages
    assert (message["From"], message["To"]) == ("Lowtide <hello@example.com>", EMAIL)


async def test_authenticates_with_the_configured_credentials(request_code_by_smtp, smtp):
    await request_code_by_smtp()

    assert smtp.credentials == ("lowtide", "smtp-password")


async def test_sends_nothing_to_a_server_without_tls(request_code_by_smtp, smtp):
    smtp.offers_starttls = False

    response = await request_code_by_smtp()

    assert get_error(response) == (503, "mail_unavailable")
    assert (smtp.credentials, smtp.messages) == (None, [])


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_sends_nothing_to_an_untrusted_certificate(
    request_code_by_smtp, smtp, monkeypatch, security
):
    monkeypatch.delenv("SSL_CERT_FILE")

    response = await request_code_by_smtp(security)

    assert get_error(response) == (503, "mail_unavailable")
    assert (smtp.credentials, smtp.messages) == (None, [])


async def test_stalled_server_answers_503(request_code_by_smtp, smtp, monkeypatch):
    monkeypatch.setattr("lowtide.auth.mail.SMTP_TIMEOUT_SEC", 0.05)
    smtp.sends_greeting = False

    assert get_error(await request_code_by_smtp()) == (503, "mail_unavailable")


async def test_refused_recipient_is_not_logged(request_code_by_smtp, smtp, caplog):
    smtp.accepts_recipients = False

    await request_code_by_smtp()

    assert "refused the recipient" in caplog.text
    assert EMAIL not in caplog.text
