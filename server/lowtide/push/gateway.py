from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

import httpx

from lowtide.google_oauth import load_service_account
from lowtide.push.apns import ApnsSender
from lowtide.push.fcm import FcmSender
from lowtide.push.schemas import Platform
from lowtide.push.sender import PushSender, PushSenders
from lowtide.push.settings import PushSettings

# Apple asks providers to keep connections open between notifications.
KEEPALIVE_SEC = 300
# Only HTTP/1.1 needs more than one.
MAX_CONNECTIONS = 10


@asynccontextmanager
async def open_push_senders(settings: PushSettings) -> AsyncIterator[PushSenders]:
    """Yield a sender for each platform whose credentials are set."""
    senders: dict[Platform, PushSender] = {}
    async with AsyncExitStack() as stack:
        if settings.apns_key_file:
            # APNs accepts only HTTP/2.
            http_client = await stack.enter_async_context(_create_client(settings, http1=False))
            private_key = settings.apns_key_file.read_text()
            senders["ios"] = ApnsSender(http_client, settings, private_key=private_key)
        if settings.fcm_service_account_file:
            http_client = await stack.enter_async_context(_create_client(settings, http1=True))
            service_account = load_service_account(settings.fcm_service_account_file)
            senders["android"] = FcmSender(http_client, settings, service_account=service_account)
        yield senders


def _create_client(settings: PushSettings, *, http1: bool) -> httpx.AsyncClient:
    return httpx.AsyncClient(
        http1=http1,
        http2=True,
        # httpx discards an HTTP/2 connection after its own timeout. Cancelling a request from
        # outside would leave a dead connection in the pool.
        timeout=settings.push_timeout_sec,
        limits=httpx.Limits(max_connections=MAX_CONNECTIONS, keepalive_expiry=KEEPALIVE_SEC),
    )
