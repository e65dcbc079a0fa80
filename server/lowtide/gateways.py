"""The external services of the API, which an entry point hands to `create_app`."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

from lowtide.auth.mail import Mailer, create_mailer
from lowtide.chat.language_model import LanguageModel
from lowtide.chat.openai_compatible import open_language_model
from lowtide.clock import Clock, get_system_time
from lowtide.entitlements.gateway import open_stores
from lowtide.entitlements.store import Stores
from lowtide.push.gateway import open_push_senders
from lowtide.push.sender import PushSenders
from lowtide.settings import Settings
from lowtide.weather.open_meteo import open_weather_source
from lowtide.weather.source import WeatherSource


@dataclass
class Gateways:
    """A service that is not configured is None, or absent from its mapping."""

    mailer: Mailer | None
    stores: Stores
    chat_model: LanguageModel | None
    weather_source: WeatherSource | None
    push_senders: PushSenders
    # The time of push registration and delivery.
    clock: Clock


@asynccontextmanager
async def open_gateways(settings: Settings) -> AsyncIterator[Gateways]:
    """Open the real services at the addresses in `settings`."""
    async with AsyncExitStack() as stack:
        yield Gateways(
            mailer=create_mailer(settings),
            stores=await stack.enter_async_context(open_stores(settings)),
            chat_model=await stack.enter_async_context(open_language_model(settings)),
            weather_source=await stack.enter_async_context(open_weather_source(settings)),
            push_senders=await stack.enter_async_context(open_push_senders(settings)),
            clock=get_system_time,
        )
