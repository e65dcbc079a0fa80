from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from lowtide.chat.quota import DAILY_LIMIT
from lowtide.chat.schemas import ChatDelta, ChatDone, ChatRequest, ChatUsage
from lowtide.chat.service import ChatEvent, ChatService
from lowtide.dependencies import ClientAddress, InstallId
from lowtide.errors import ErrorBody

EVENT_NAMES: dict[type[ChatEvent], str] = {ChatDelta: "delta", ChatDone: "done", ErrorBody: "error"}
EVENT_DATA_SCHEMA = {"anyOf": [model.model_json_schema() for model in EVENT_NAMES]}
EVENT_STREAM_RESPONSE = {
    "description": "Server-sent events. The schema describes the JSON data of one event.",
    "content": {"text/event-stream": {"schema": EVENT_DATA_SCHEMA}},
}
PING_INTERVAL_SEC = 10
SHUTDOWN_GRACE_SEC = 10

router = APIRouter(tags=["chat"])


async def _create_chat_service(
    request: Request, install_id: InstallId, client_address: ClientAddress
) -> ChatService:
    return ChatService(
        settings=request.app.state.settings,
        session_factory=request.app.state.session_factory,
        model=request.app.state.gateways.chat_model,
        install_id=install_id,
        client_address=client_address,
    )


Service = Annotated[ChatService, Depends(_create_chat_service)]


@router.post("/chat", response_class=EventSourceResponse, responses={200: EVENT_STREAM_RESPONSE})
async def send_chat_message(chat_request: ChatRequest, service: Service) -> EventSourceResponse:
    """Stream the reply as `delta` events, followed by one `done` or `error` event."""
    events = await service.start_reply(chat_request)
    return EventSourceResponse(
        _encode_events(events),
        ping=PING_INTERVAL_SEC,
        shutdown_grace_period=SHUTDOWN_GRACE_SEC,
    )


@router.get("/chat/usage")
async def get_chat_usage(service: Service) -> ChatUsage:
    """Return the messages left until the reset time, which the day's first message has fixed."""
    return ChatUsage(
        remaining_messages=await service.get_remaining_messages(), daily_limit=DAILY_LIMIT
    )


async def _encode_events(events: AsyncIterator[ChatEvent]) -> AsyncIterator[ServerSentEvent]:
    # Never set retry: it makes react-native-sse send the POST again.
    async for event in events:
        yield ServerSentEvent(event.model_dump_json(), event=EVENT_NAMES[type(event)])
