"""Outgoing mail."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from pydantic import NameEmail

from lowtide.auth.settings import AuthSettings

SMTP_TIMEOUT_SEC = 10
MAX_SMTP_CONNECTIONS = 8


class MailError(Exception):
    """The message was not accepted for delivery. The text holds no address."""


class Mailer(Protocol):
    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text message, or raise MailError."""


class SmtpMailer:
    """Sends over SMTP, always with TLS and a verified certificate."""

    def __init__(self, *, host: str, sender: NameEmail, settings: AuthSettings) -> None:
        self._host = host
        self._sender = sender
        self._settings = settings
        self._tls_context = ssl.create_default_context()
        # In the default executor, a stalled SMTP server would block the catalog's threads too.
        self._executor = ThreadPoolExecutor(MAX_SMTP_CONNECTIONS, thread_name_prefix="smtp")

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = formataddr((self._sender.name, self._sender.email))
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender.email.rpartition("@")[2])
        message.set_content(text)
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SEC):
                await asyncio.wrap_future(
                    self._executor.submit(self._deliver_message, message, recipient)
                )
        except smtplib.SMTPRecipientsRefused as error:
            raise MailError("the SMTP server refused the recipient") from error
        except OSError as error:  # Includes SMTPException, SSLError and TimeoutError.
            raise MailError(repr(error)) from error

    def _deliver_message(self, message: EmailMessage, recipient: str) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message, self._sender.email, [recipient])

    def _open_connection(self) -> smtplib.SMTP:
        port = self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                self._host, port, timeout=SMTP_TIMEOUT_SEC, context=self._tls_context
            )
        return smtplib.SMTP(self._host, port, timeout=SMTP_TIMEOUT_SEC)


def create_mailer(settings: AuthSettings) -> Mailer | None:
    if not (settings.smtp_host and settings.smtp_sender):
        return None
    return SmtpMailer(host=settings.smtp_host, sender=settings.smtp_sender, settings=settings)
