"""POST /chat with the real OpenAI-compatible adapter."""

import asyncio
import json
import logging
from unittest.mock import AsyncMock

import httpx
import pytest
from pydantic import SecretStr, ValidationError

from lowtide.chat.openai_compatible import open_language_model
from lowtide.chat.prompts import SYSTEM_PROMPT
from lowtide.chat.settings import ChatSettings
from tests.chat.helpers import (
    build_body,
    get_remaining_messages,
    get_reply_text,
    parse_events,
    send_message,
)
from tests.mocks.chat_completions import DONE, ERROR, FINISH, STALL_SEC, encode_delta, encode_event
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("upstream")

ERROR_EVENT = ("error", {"code": "chat_unavailable", "message": "The chat model failed."})
HELLO = encode_delta("Hello")


@pytest.fixture
async def socket_client(app, serve, client):
    """The same install over a socket; the ASGI transport buffers a whole response."""
    async with httpx.AsyncClient(
        base_url=await serve(app), headers=client.headers, timeout=30
    ) as http_client:
        yield http_client


async def read_first_delta(response):
    return await anext(line async for line in response.aiter_lines() if line.startswith("data:"))


async def test_streams_deltas_then_done(client):
    assert parse_events(await send_message(client)) == [
        ("delta", {"text": "Hello"}),
        ("delta", {"text": " there"}),
        ("done", {"remainingMessages": 9, "crisis": False}),
    ]


async def test_never_asks_the_client_to_reconnect(client):
    assert "retry:" not in (await send_message(client)).text


async def test_sends_the_system_prompt_and_the_last_20_messages(client, upstream):
    messages = [{"role": "user", "text": f"Message {index}"} for index in range(25)]

    await send_message(client, messages=messages)

    assert upstream.request_body == {
        "model": "test-model",
        "stream": True,
        "max_tokens": 400,
        "messages": [
            {"role": "system", "content": SYSTEM_PROMPT},
            *({"role": "user", "content": f"Message {index}"} for index in range(5, 25)),
        ],
    }


async def test_sends_no_authorization_without_an_api_key(client, upstream):
    await send_message(client)

    assert "authorization" not in upstream.request_headers


async def test_sends_the_api_key(client, upstream, settings, gateways):
    settings.chat_api_key = SecretStr("secret")

    async with open_language_model(settings) as gateways.chat_model:
        await send_message(client)

    assert upstream.request_headers["authorization"] == "Bearer secret"


@pytest.mark.parametrize(
    "script",
    [
        pytest.param([encode_delta("Hello", role="assistant"), FINISH, DONE], id="Ollama"),
        pytest.param([encode_delta(None, role="assistant"), HELLO, FINISH, DONE], id="llama.cpp"),
        pytest.param([encode_delta("", role="assistant"), HELLO, FINISH, DONE], id="vLLM"),
        pytest.param([HELLO, FINISH, encode_event({"choices": []}), DONE], id="usage chunk"),
        pytest.param([b": keep-alive\n\n", HELLO, FINISH], id="comment"),
        pytest.param([encode_delta("", reasoning="Hmm"), HELLO, FINISH], id="reasoning"),
        pytest.param([(HELLO + FINISH + DONE).replace(b"\n", b"\r\n")], id="CRLF"),
    ],
)
async def test_reads_each_stream_variant(client, upstream, script):
    upstream.script = script

    assert parse_events(await send_message(client)) == [
        ("delta", {"text": "Hello"}),
        ("done", {"remainingMessages": 9, "crisis": False}),
    ]


async def test_joins_a_character_split_across_writes(client, upstream):
    event = encode_delta("🌙")
    split_index = event.index("🌙".encode()) + 2
    upstream.script = [event[:split_index], 0.02, event[split_index:], FINISH]

    assert get_reply_text(await send_message(client)) == "🌙"


async def test_keeps_line_separators_inside_the_text(client, upstream):
    upstream.script = [encode_delta("a\u2028b\u0085c\nd"), FINISH]

    assert get_reply_text(await send_message(client)) == "a\u2028b\u0085c\nd"


async def test_ends_a_reply_at_the_length_that_the_app_can_send_back(client, upstream):
    upstream.script = [*[encode_delta("a" * 1000)] * 9, FINISH]

    assert len(get_reply_text(await send_message(client))) == 8000


@pytest.mark.parametrize(
    "script",
    [
        pytest.param([HELLO, ERROR, DONE], id="error event with DONE"),
        pytest.param([HELLO, ERROR], id="error event without DONE"),
        pytest.param([HELLO, DONE], id="no finish reason"),
        pytest.param([HELLO], id="early end"),
        pytest.param([HELLO, b"data: {broken\n\n"], id="invalid JSON"),
        pytest.param([encode_delta("", reasoning="Hmm"), FINISH, DONE], id="no text"),
        pytest.param([encode_delta("\n\n"), FINISH, DONE], id="only whitespace"),
    ],
)
async def test_an_incomplete_stream_ends_with_an_error_event(client, upstream, script):
    upstream.script = script

    assert parse_events(await send_message(client))[-1] == ERROR_EVENT


@pytest.mark.parametrize("status_code", [400, 404, 503])
async def test_a_refused_request_ends_with_an_error_event(client, upstream, status_code):
    upstream.status_code = status_code

    assert parse_events(await send_message(client)) == [ERROR_EVENT]


async def test_keep_alive_comments_do_not_extend_the_first_token_timeout(
    client, upstream, settings
):
    settings.chat_first_token_timeout_sec = 0.1
    upstream.script = [*[b":\n\n", 0.02] * 100, HELLO, FINISH]

    assert parse_events(await send_message(client)) == [ERROR_EVENT]


async def test_a_stall_after_the_first_token_times_out(client, upstream, settings):
    settings.chat_next_token_timeout_sec = 0.05
    upstream.script = [HELLO, STALL_SEC]

    assert parse_events(await send_message(client)) == [("delta", {"text": "Hello"}), ERROR_EVENT]


async def test_is_unavailable_without_a_model(client, gateways):
    gateways.chat_model = None

    assert get_error(await send_message(client)) == (503, "chat_unavailable")


async def test_a_disconnect_closes_the_upstream_stream(socket_client, upstream):
    upstream.script = [HELLO, STALL_SEC]

    async with socket_client.stream("POST", "/chat", json=build_body()) as response:
        await read_first_delta(response)

    assert await asyncio.wait_for(upstream.stream_closed.wait(), timeout=30)


async def test_a_disconnect_after_the_first_token_is_counted(socket_client, upstream):
    upstream.script = [HELLO, STALL_SEC]

    async with socket_client.stream("POST", "/chat", json=build_body()) as response:
        await read_first_delta(response)
    await upstream.stream_closed.wait()

    assert await get_remaining_messages(socket_client) == 9


async def test_a_disconnect_before_the_first_token_is_refunded(socket_client, upstream):
    upstream.script = [STALL_SEC]

    async with socket_client.stream("POST", "/chat", json=build_body()):
        await upstream.stream_started.wait()
    await upstream.stream_closed.wait()

    # The refund follows the upstream close, and nothing signals it.
    counts = (await get_remaining_messages(socket_client) for _ in range(100))
    assert await anext((count async for count in counts if count == 10), None) == 10


async def test_a_disconnect_before_the_response_starts_is_refunded(
    app, client, upstream, install_id
):
    upstream.script = [STALL_SEC]
    request_messages = [{"type": "http.request", "body": json.dumps(build_body()).encode()}]
    scope = {
        "type": "http",
        "method": "POST",
        "path": "/chat",
        "query_string": b"",
        "headers": [
            (b"content-type", b"application/json"),
            (b"x-install-id", str(install_id).encode()),
        ],
    }

    async def receive():
        return request_messages.pop() if request_messages else {"type": "http.disconnect"}

    send = AsyncMock()
    await app(scope, receive, send)

    assert send.call_args_list[0].args[0]["status"] == 200
    assert await get_remaining_messages(client) == 10


async def test_a_stream_holds_no_database_connection(socket_client, upstream, app):
    upstream.script = [HELLO, STALL_SEC]

    async with socket_client.stream("POST", "/chat", json=build_body()) as response:
        await read_first_delta(response)

        assert app.state.session_factory().bind.pool.checkedout() == 0


async def test_logs_no_message_text(client, upstream, caplog):
    upstream.script = [encode_delta("confidential"), b'data: {"confidential\n\n']
    caplog.set_level(logging.INFO)

    await send_message(client, "confidential")

    assert "Chat reply failed" in caplog.text
    assert "confidential" not in caplog.text


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"messages": []}, id="no messages"),
        pytest.param({"messages": [{"role": "user", "text": "Hi"}] * 101}, id="101 messages"),
        pytest.param(
            {"messages": [{"role": "system", "text": "Hi"}, {"role": "user", "text": "Hi"}]},
            id="system message",
        ),
        pytest.param({"messages": [{"role": "assistant", "text": "Hi"}]}, id="assistant is last"),
        pytest.param(build_body(" \n"), id="blank text"),
        pytest.param(build_body("a" * 2001), id="long text"),
        pytest.param(build_body("\ud800"), id="lone surrogate"),
        pytest.param(build_body(messageId="a" * 65), id="long message id"),
        pytest.param(build_body(timeZone="x" * 65), id="oversized time zone"),
    ],
)
async def test_rejects_an_invalid_request(client, body):
    response = await client.post(
        "/chat", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_request")


def test_a_base_url_requires_a_model_name():
    with pytest.raises(ValidationError, match="CHAT_MODEL"):
        ChatSettings(chat_base_url="http://127.0.0.1/v1", chat_model=None)
