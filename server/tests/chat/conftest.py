import pytest

from lowtide.chat.openai_compatible import open_language_model
from tests.mocks.chat_completions import ChatCompletionsMock


@pytest.fixture
async def upstream(settings, gateways, serve):
    """Connects the real adapter to a mock endpoint, and returns the mock."""
    mock = ChatCompletionsMock()
    settings.chat_base_url = f"{await serve(mock.app)}/v1"
    settings.chat_model = "test-model"
    async with open_language_model(settings) as gateways.chat_model:
        yield mock
