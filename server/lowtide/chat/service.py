import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import aclosing
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import anyio

from lowtide.chat import quota
from lowtide.chat.language_model import LanguageModel, LanguageModelError
from lowtide.chat.prompts import (
    CRISIS_REPLY,
    HELPLINE_DIRECTORY,
    REPEATED_CRISIS_REPLY,
    SYSTEM_PROMPT,
)
from lowtide.chat.schemas import (
    MAX_ASSISTANT_TEXT_LENGTH,
    ChatDelta,
    ChatDone,
    ChatMessage,
    ChatRequest,
)
from lowtide.chat.self_harm import mentions_self_harm
from lowtide.chat.settings import ChatSettings
from lowtide.database import DATABASE_ERRORS, SessionFactory, open_autocommit_session
from lowtide.entitlements.access import has_premium
from lowtide.errors import ApiError, ErrorBody
from lowtide.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

CONTEXT_MESSAGE_COUNT = 20

ChatEvent = ChatDelta | ChatDone | ErrorBody


@dataclass(frozen=True)
class ChatService:
    """Chat for one caller. It opens short sessions, so a stream holds no database connection."""

    settings: ChatSettings
    session_factory: SessionFactory
    model: LanguageModel | None
    install_id: UUID
    client_address: str

    async def get_remaining_messages(self) -> int | None:
        """Return the number of messages left today, or None for premium."""
        async with open_autocommit_session(self.session_factory) as session:
            await enforce_rate_limit(
                session,
                scope="chat_usage",
                key=self.client_address,
                limit=self.settings.chat_usage_requests_per_client_per_minute,
                window=timedelta(minutes=1),
            )
            if await has_premium(session, install_id=self.install_id):
                return None
            return await quota.get_remaining_messages(
                session, install_id=self.install_id, now=datetime.now(UTC)
            )

    async def start_reply(self, chat_request: ChatRequest) -> AsyncIterator[ChatEvent]:
        """Return the events of the reply, or raise ApiError if the request is refused."""
        messages = chat_request.messages[-CONTEXT_MESSAGE_COUNT:]
        # This comes first because no limit and no outage may block the crisis reply.
        if mentions_self_harm(messages[-1].text):
            return self._stream_crisis_reply(messages)
        if self.model is None:
            raise ApiError(503, "chat_unavailable", "No chat model is configured.")
        reservation = await self._enforce_limits(chat_request)
        return self._stream_model_reply(self.model, messages, reservation)

    async def _enforce_limits(self, chat_request: ChatRequest) -> quota.Reservation | None:
        """Return the reserved reply of a free install, or None for premium."""
        async with open_autocommit_session(self.session_factory) as session:
            if await has_premium(session, install_id=self.install_id):
                await enforce_rate_limit(
                    session,
                    scope="chat_premium",
                    key=str(self.install_id),
                    limit=self.settings.chat_premium_requests_per_install_per_hour,
                    window=timedelta(hours=1),
                )
                return None
            await enforce_rate_limit(
                session,
                scope="chat_free",
                key=self.client_address,
                limit=self.settings.chat_free_requests_per_client_per_hour,
                window=timedelta(hours=1),
            )
            return await quota.reserve_reply(
                session,
                install_id=self.install_id,
                chat_request=chat_request,
                now=datetime.now(UTC),
            )

    async def _stream_crisis_reply(
        self, messages: Sequence[ChatMessage]
    ) -> AsyncIterator[ChatEvent]:
        is_repeated = len(messages) > 1 and messages[-2].text == CRISIS_REPLY
        yield ChatDelta(text=REPEATED_CRISIS_REPLY if is_repeated else CRISIS_REPLY)
        try:
            remaining_messages = await self.get_remaining_messages()
        except (ApiError, *DATABASE_ERRORS):
            remaining_messages = None
        yield ChatDone(remaining_messages=remaining_messages, crisis=True)

    async def _stream_model_reply(
        self,
        model: LanguageModel,
        messages: Sequence[ChatMessage],
        reservation: quota.Reservation | None,
    ) -> AsyncIterator[ChatEvent]:
        # A client that disconnects after receiving text keeps the charge; its retry is free.
        is_chargeable = False
        final_event: ChatEvent
        try:
            reply = ""
            fragments = model.stream_reply(system_prompt=SYSTEM_PROMPT, messages=messages)
            async with aclosing(fragments):
                async for fragment in fragments:
                    reply += fragment
                    # The app sends the reply back as context, where a longer one is invalid.
                    if len(reply) > MAX_ASSISTANT_TEXT_LENGTH:
                        break
                    is_chargeable = True
                    yield ChatDelta(text=fragment)
            if not is_chargeable or reply.isspace():
                raise LanguageModelError("reply contained no text")
            final_event = ChatDone(
                remaining_messages=reservation.remaining_messages if reservation else None,
                # The system prompt names the helpline for mentions that the recognizer misses.
                crisis=HELPLINE_DIRECTORY in reply.lower(),
            )
        except LanguageModelError as error:
            logger.warning("Chat reply failed: %s", error)
            is_chargeable = False
            final_event = ErrorBody(code="chat_unavailable", message="The chat model failed.")
        finally:
            if reservation and not is_chargeable:
                await self._release_reply(reservation)
        yield final_event

    async def _release_reply(self, reservation: quota.Reservation) -> None:
        # The shield lets this finish when a client disconnect has cancelled the response.
        with anyio.CancelScope(shield=True):
            try:
                async with self.session_factory.begin() as session:
                    await quota.release_reply(session, reservation)
            except DATABASE_ERRORS as error:
                logger.warning("Failed reply was not refunded: %s", type(error).__name__)
