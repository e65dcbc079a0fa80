"""A cleartext HTTP/2 server on loopback, for mocks of APNs in tests and benchmarks."""

import asyncio
import json
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

READ_SIZE = 65536


@dataclass
class ApnsRequest:
    headers: dict[str, str]
    body: bytes = b""

    @property
    def device_token(self) -> str:
        return self.headers[":path"].rpartition("/")[2]


@dataclass(frozen=True)
class ApnsResponse:
    status_code: int = 200
    body: dict[str, object] | None = None


# A handler that returns None leaves the request unanswered.
ApnsHandler = Callable[[ApnsRequest], ApnsResponse | None]


@asynccontextmanager
async def serve_apns(handler: ApnsHandler) -> AsyncIterator[str]:
    """Yield the base URL of a server that answers each request with handler."""

    async def serve_connection(reader: asyncio.StreamReader, writer: asyncio.StreamWriter) -> None:
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        requests: dict[int, ApnsRequest] = {}
        with suppress(ConnectionError):
            while data := await reader.read(READ_SIZE):
                for event in connection.receive_data(data):
                    if isinstance(event, RequestReceived):
                        headers = {str(name): str(value) for name, value in event.headers}
                        requests[event.stream_id] = ApnsRequest(headers)
                    elif isinstance(event, DataReceived):
                        requests[event.stream_id].body += event.data
                        connection.acknowledge_received_data(len(event.data), event.stream_id)
                    elif isinstance(event, StreamEnded):
                        response = handler(requests.pop(event.stream_id))
                        if response:
                            _send_response(connection, event.stream_id, response)
                writer.write(connection.data_to_send())
        writer.close()

    async with await asyncio.start_server(serve_connection, "127.0.0.1", 0) as server:
        yield f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"


def _send_response(connection: H2Connection, stream_id: int, response: ApnsResponse) -> None:
    connection.send_headers(stream_id, [(":status", str(response.status_code))])
    body = json.dumps(response.body).encode() if response.body else b""
    connection.send_data(stream_id, body, end_stream=True)
