"""The gateways of the development entry."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from dev.chat import StandInLanguageModel
from dev.clock import AdjustableClock
from dev.mail import PrintingMailer
from dev.push import RecordingPushSender
from dev.store import DevStore
from dev.weather import StandInWeatherSource
from lowtide.chat.openai_compatible import open_language_model
from lowtide.entitlements.schemas import StorePlatform
from lowtide.gateways import Gateways
from lowtide.push.gateway import open_push_senders
from lowtide.settings import Settings
from lowtide.weather.open_meteo import open_weather_source


def create_stand_in_gateways() -> Gateways:
    return Gateways(
        mailer=PrintingMailer(),
        stores=dict.fromkeys(StorePlatform, DevStore()),
        chat_model=StandInLanguageModel(),
        weather_source=StandInWeatherSource(),
        push_senders={"ios": RecordingPushSender(), "android": RecordingPushSender()},
        clock=AdjustableClock(),
    )


@asynccontextmanager
async def open_dev_gateways(settings: Settings) -> AsyncIterator[Gateways]:
    """Yield the stand-ins, with the real chat, weather and push services where they are set."""
    gateways = create_stand_in_gateways()
    async with (
        open_language_model(settings) as chat_model,
        open_weather_source(settings) as weather_source,
        open_push_senders(settings) as push_senders,
    ):
        gateways.chat_model = chat_model or gateways.chat_model
        gateways.weather_source = weather_source or gateways.weather_source
        gateways.push_senders = {**gateways.push_senders, **push_senders}
        yield gateways
