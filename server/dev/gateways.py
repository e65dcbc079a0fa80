"""The gateways of the development entry."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from dev.mail import PrintingMailer
from dev.store import DevStore
from lowtide.entitlements.schemas import StorePlatform
from lowtide.gateways import Gateways
from lowtide.settings import Settings


def create_stand_in_gateways() -> Gateways:
    return Gateways(
        mailer=PrintingMailer(),
        stores=dict.fromkeys(StorePlatform, DevStore()),
    )


@asynccontextmanager
async def open_dev_gateways(settings: Settings) -> AsyncIterator[Gateways]:
    yield create_stand_in_gateways()
