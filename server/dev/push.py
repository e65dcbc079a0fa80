"""Stand-in for APNs and FCM, and the route that shows what it was asked to send."""

from collections import deque

from fastapi import APIRouter, Request

from lowtide.push.schemas import Platform
from lowtide.push.sender import PushMessage, PushSenders, SendResult, SendStatus
from lowtide.schemas import ApiModel

MAX_RECORDED_PUSHES = 1000


class RecordedPush(ApiModel):
    token: str
    platform: Platform
    title: str
    body: str
    data: dict[str, str]


class RecordedPushList(ApiModel):
    pushes: list[RecordedPush]


class RecordingPushSender:
    def __init__(self) -> None:
        self.messages: deque[PushMessage] = deque(maxlen=MAX_RECORDED_PUSHES)

    async def send_message(self, message: PushMessage) -> SendResult:
        self.messages.append(message)
        return SendResult(SendStatus.SENT)


router = APIRouter()


@router.get("/push")
async def list_recorded_pushes(token: str, request: Request) -> RecordedPushList:
    senders: PushSenders = request.app.state.gateways.push_senders
    return RecordedPushList(
        pushes=[
            RecordedPush(
                token=token,
                platform=platform,
                title=message.title,
                body=message.body,
                data=dict(message.data),
            )
            for platform, sender in senders.items()
            if isinstance(sender, RecordingPushSender)
            for message in sender.messages
            if message.token == token
        ]
    )
