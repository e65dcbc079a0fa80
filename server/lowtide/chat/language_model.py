from collections.abc import AsyncGenerator, Sequence
from typing import Protocol

from lowtide.chat.schemas import ChatMessage


class LanguageModelError(Exception):
    """The model gave no complete reply. The message never holds text of the conversation."""


class LanguageModel(Protocol):
    def stream_reply(
        self, *, system_prompt: str, messages: Sequence[ChatMessage]
    ) -> AsyncGenerator[str, None]:
        """Yield the reply in non-empty fragments, or raise LanguageModelError at any point."""
        ...
