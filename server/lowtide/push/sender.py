"""The interface between the delivery job and a platform's push service."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto
from typing import Protocol

from lowtide.push.schemas import ApnsEnvironment, Platform


@dataclass(frozen=True)
class PushMessage:
    token: str
    apns_environment: ApnsEnvironment
    title: str
    body: str
    data: Mapping[str, str]
    android_channel_id: str
    # The phone shows only the latest of the messages that share this id.
    collapse_id: str
    time_to_live: timedelta


class SendStatus(Enum):
    SENT = auto()
    # The app was uninstalled, or the token has expired.
    UNREGISTERED = auto()
    # Either the token is invalid or the server has another app's credentials.
    TOKEN_REJECTED = auto()
    TEMPORARY_FAILURE = auto()
    # The credentials or the request are wrong; the token is not at fault.
    PERMANENT_FAILURE = auto()


@dataclass(frozen=True)
class SendResult:
    status: SendStatus
    # For the log. It never holds the token.
    reason: str = ""
    # With TEMPORARY_FAILURE: the minimum delay that the service asks for.
    retry_after: timedelta = timedelta(0)
    # With UNREGISTERED: when the token stopped being valid, if the service reports it.
    unregistered_at: datetime | None = None


class PushSender(Protocol):
    async def send_message(self, message: PushMessage) -> SendResult:
        """Make one delivery attempt. Network failures are returned as a result, not raised."""
        ...


PushSenders = Mapping[Platform, PushSender]
