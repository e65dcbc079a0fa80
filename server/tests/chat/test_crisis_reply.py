import pytest
from sqlalchemy.exc import OperationalError

from lowtide.chat.prompts import CRISIS_REPLY, REPEATED_CRISIS_REPLY
from tests.chat.helpers import get_reply_text, parse_events, send_message, send_messages
from tests.mocks.chat_completions import FINISH, encode_delta

MENTION = "I don’t want to be here anymore"

pytestmark = pytest.mark.usefixtures("upstream")


@pytest.mark.parametrize("reply", [CRISIS_REPLY, REPEATED_CRISIS_REPLY], ids=["first", "second"])
def test_names_help_that_works_in_any_country(reply):
    assert "findahelpline.com" in reply
    assert "local emergency services" in reply


async def test_is_not_counted(client):
    response = await send_message(client, MENTION)

    assert parse_events(response) == [
        ("delta", {"text": CRISIS_REPLY}),
        ("done", {"remainingMessages": 10, "crisis": True}),
    ]


async def test_comes_past_the_daily_limit(client):
    await send_messages(client, 10)

    assert get_reply_text(await send_message(client, MENTION)) == CRISIS_REPLY


async def test_comes_past_the_rate_limit(client, settings):
    settings.chat_free_requests_per_client_per_hour = 1
    await send_message(client)

    assert get_reply_text(await send_message(client, MENTION)) == CRISIS_REPLY


async def test_comes_without_a_model(client, gateways):
    gateways.chat_model = None

    assert get_reply_text(await send_message(client, MENTION)) == CRISIS_REPLY


async def test_comes_without_the_database(client, app):
    def fail_to_connect():
        raise OperationalError(None, None, ConnectionRefusedError())

    app.state.session_factory = fail_to_connect

    assert parse_events(await send_message(client, MENTION)) == [
        ("delta", {"text": CRISIS_REPLY}),
        ("done", {"remainingMessages": None, "crisis": True}),
    ]


async def test_uses_other_words_the_second_time(client):
    messages = [
        {"role": "user", "text": MENTION},
        {"role": "assistant", "text": CRISIS_REPLY},
        {"role": "user", "text": "I still want to die"},
    ]

    assert get_reply_text(await send_message(client, messages=messages)) == REPEATED_CRISIS_REPLY


async def test_an_earlier_mention_does_not_block_the_model(client):
    messages = [
        {"role": "user", "text": MENTION},
        {"role": "assistant", "text": CRISIS_REPLY},
        {"role": "user", "text": "I called my sister"},
    ]

    assert get_reply_text(await send_message(client, messages=messages)) == "Hello there"


async def test_an_idiom_gets_an_ordinary_reply(client):
    response = await send_message(client, "this deadline is killing me")

    assert get_reply_text(response) == "Hello there"


async def test_a_model_reply_that_names_the_helpline_is_marked_as_crisis(client, upstream):
    upstream.script = [encode_delta("Please see finda"), encode_delta("helpline.com"), FINISH]

    response = await send_message(client, "I have picked a date")

    assert parse_events(response)[-1] == ("done", {"remainingMessages": 9, "crisis": True})
