"""LanguageModel for the OpenAI chat completions protocol (Ollama, llama.cpp, vLLM and others)."""

import asyncio
from collections.abc import AsyncGenerator, AsyncIterator, Sequence
from contextlib import aclosing, asynccontextmanager

import httpx
from pydantic import BaseModel, JsonValue, ValidationError

from lowtide.chat.language_model import LanguageModel, LanguageModelError
from lowtide.chat.schemas import ChatMessage
from lowtide.chat.settings import ChatSettings

CONNECT_TIMEOUT_SEC = 10


class _Delta(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    delta: _Delta = _Delta()
    finish_reason: str | None = None


class _Chunk(BaseModel):
    choices: list[_Choice] = []
    error: JsonValue = None


class OpenAiCompatibleModel:
    def __init__(self, http_client: httpx.AsyncClient, settings: ChatSettings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def stream_reply(
        self, *, system_prompt: str, messages: Sequence[ChatMessage]
    ) -> AsyncGenerator[str, None]:
        # The timeouts wait for text, so keep-alive comments cannot hold a stalled stream open.
        timeout = self._settings.chat_first_token_timeout_sec
        try:
            async with aclosing(self._request_fragments(system_prompt, messages)) as fragments:
                while True:
                    async with asyncio.timeout(timeout):
                        fragment = await anext(fragments, None)
                    if fragment is None:
                        return
                    yield fragment
                    timeout = self._settings.chat_next_token_timeout_sec
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The exception text can quote the response body, which holds the reply.
            raise LanguageModelError(f"request failed: {type(error).__name__}") from None

    async def _request_fragments(
        self, system_prompt: str, messages: Sequence[ChatMessage]
    ) -> AsyncGenerator[str, None]:
        body = {
            "model": self._settings.chat_model,
            "messages": [
                {"role": "system", "content": system_prompt},
                *({"role": message.role, "content": message.text} for message in messages),
            ],
            "stream": True,
            "max_tokens": self._settings.chat_max_tokens,
        }
        has_finish_reason = False
        async with self._http_client.stream("POST", "chat/completions", json=body) as response:
            if not response.is_success:
                raise LanguageModelError(f"endpoint answered status {response.status_code}")
            async for chunk in _parse_chunks(response):
                if chunk.error is not None:
                    raise LanguageModelError("stream contained an error event")
                for choice in chunk.choices:
                    has_finish_reason |= choice.finish_reason is not None
                    if choice.delta.content:
                        yield choice.delta.content
        # Servers also send [DONE] after a failure; only finish_reason marks a complete reply.
        if not has_finish_reason:
            raise LanguageModelError("stream ended without finish_reason")


async def _parse_chunks(response: httpx.Response) -> AsyncIterator[_Chunk]:
    # aiter_lines() also splits at U+2028 and U+0085, which are valid inside JSON strings.
    incomplete_line = b""
    async for received_bytes in response.aiter_bytes():
        *lines, incomplete_line = (incomplete_line + received_bytes).split(b"\n")
        for line in lines:
            field_name, _, value = line.partition(b":")
            if field_name == b"data" and value.strip() != b"[DONE]":
                yield _Chunk.model_validate_json(value)


@asynccontextmanager
async def open_language_model(settings: ChatSettings) -> AsyncIterator[LanguageModel | None]:
    """Yield the configured model, or None if CHAT_BASE_URL is unset."""
    if settings.chat_base_url is None:
        yield None
        return
    api_key = settings.chat_api_key
    async with httpx.AsyncClient(
        base_url=str(settings.chat_base_url),
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SEC),
        # Each stream holds a connection, so the default of 100 would queue the others.
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
    ) as http_client:
        yield OpenAiCompatibleModel(http_client, settings)
