"""Stand-in for the chat model. "/fail" in a message fails the reply, and "/slow" delays it."""

import asyncio
from collections.abc import AsyncGenerator, Sequence

from lowtide.chat.language_model import LanguageModelError
from lowtide.chat.schemas import ChatMessage

REPLY = (
    "No chat model is configured, so this reply comes from the development stand-in. "
    "Set CHAT_BASE_URL and CHAT_MODEL on the server to talk to a real one."
)
WORD_DELAY_SEC = 0.005
SLOW_WORD_DELAY_SEC = 0.3
WORD_COUNT_BEFORE_FAILURE = 3


class StandInLanguageModel:
    async def stream_reply(
        self, *, system_prompt: str, messages: Sequence[ChatMessage]
    ) -> AsyncGenerator[str, None]:
        text = messages[-1].text
        for index, word in enumerate(REPLY.split()):
            if "/fail" in text and index == WORD_COUNT_BEFORE_FAILURE:
                raise LanguageModelError("the message contains /fail")
            await asyncio.sleep(SLOW_WORD_DELAY_SEC if "/slow" in text else WORD_DELAY_SEC)
            yield f" {word}" if index else word
