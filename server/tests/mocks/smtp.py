"""An SMTP server with STARTTLS or implicit TLS, and AUTH PLAIN."""

import asyncio
import base64
import email
import email.policy
import ssl
from contextlib import asynccontextmanager, closing, suppress
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding

from dev.keys import encode_private_key
from tests.mocks.certificates import create_identity

HOST = "127.0.0.1"


class SmtpMock:
    def __init__(self, directory):
        names = x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))])
        identity = create_identity("SMTP mock", extensions=[names])
        self.certificate_path = directory / "smtp.crt"
        self.certificate_path.write_bytes(identity.certificate.public_bytes(Encoding.PEM))
        (directory / "smtp.key").write_text(encode_private_key(identity.private_key))
        self._tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self._tls_context.load_cert_chain(self.certificate_path, directory / "smtp.key")
        self.sends_greeting = True
        self.offers_starttls = True
        self.accepts_recipients = True
        self.credentials = None
        self.messages = []

    @asynccontextmanager
    async def listen(self, *, implicit_tls=False):
        """Yield the port."""
        tls_context = self._tls_context if implicit_tls else None
        async with await asyncio.start_server(
            self._serve_connection, HOST, 0, ssl=tls_context
        ) as server:
            yield server.sockets[0].getsockname()[1]

    async def _serve_connection(self, reader, writer):
        with closing(writer), suppress(OSError):
            if self.sends_greeting:
                writer.write(b"220 ready\r\n")
            while line := await reader.readline():
                await self._answer_command(line.split(), reader, writer)

    async def _answer_command(self, words, reader, writer):
        match words[0].upper():
            case b"EHLO":
                starttls = b"250-STARTTLS\r\n" if self.offers_starttls else b""
                writer.write(b"250-mock\r\n" + starttls + b"250 AUTH PLAIN\r\n")
            case b"STARTTLS":
                writer.write(b"220 begin\r\n")
                await writer.start_tls(self._tls_context)
            case b"AUTH":
                self.credentials = tuple(base64.b64decode(words[2]).decode().split("\0")[1:])
                writer.write(b"235 authenticated\r\n")
            case b"RCPT" if not self.accepts_recipients:
                writer.write(b"550 no such mailbox\r\n")
            case b"DATA":
                writer.write(b"354 continue\r\n")
                data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(email.message_from_bytes(data, policy=email.policy.default))
                writer.write(b"250 queued\r\n")
            case b"QUIT":
                writer.write(b"221 bye\r\n")
            case _:
                writer.write(b"250 ok\r\n")
