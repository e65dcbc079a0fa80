from contextlib import AsyncExitStack

import pytest

from lowtide.entitlements.gateway import open_stores


@pytest.fixture
def accept_test_purchases():
    return False


@pytest.fixture
async def connect_store(serve, settings, gateways, tmp_path, accept_test_purchases):
    """Returns a function that connects the real adapter to a store mock, and returns the mock."""

    async def connect_store(mock):
        mock.configure_settings(settings, tmp_path, await serve(mock.app))
        settings.accept_test_purchases = accept_test_purchases
        gateways.stores = await stack.enter_async_context(open_stores(settings))
        return mock

    async with AsyncExitStack() as stack:
        yield connect_store
