"""The external services of the API, which an entry point hands to `create_app`."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

from lowtide.auth.mail import Mailer, create_mailer
from lowtide.entitlements.gateway import open_stores
from lowtide.entitlements.store import Stores
from lowtide.settings import Settings


@dataclass
class Gateways:
    """A service that is not configured is None, or absent from its mapping."""

    mailer: Mailer | None
    stores: Stores


@asynccontextmanager
async def open_gateways(settings: Settings) -> AsyncIterator[Gateways]:
    """Open the real services at the addresses in `settings`."""
    async with AsyncExitStack() as stack:
        yield Gateways(
            mailer=create_mailer(settings),
            stores=await stack.enter_async_context(open_stores(settings)),
        )
