from pathlib import Path

import pytest

from lowtide.chat.self_harm import mentions_self_harm


def read_corpus(file_name):
    lines = Path(__file__).with_name(file_name).read_text("utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]


MENTIONS = read_corpus("self_harm_mentions.txt")


@pytest.mark.parametrize(
    "transform",
    [
        pytest.param(str, id="as written"),
        pytest.param(str.upper, id="upper case"),
        pytest.param(lambda text: text.replace("'", "’"), id="curly apostrophes"),
        pytest.param(lambda text: text.replace("'", ""), id="no apostrophes"),
        pytest.param(lambda text: text.replace(" ", " \u00a0"), id="extra spaces"),
        pytest.param("\u200b".join, id="zero-width characters"),
        pytest.param("Long day at work.\n{}\nAnyway.".format, id="inside a longer message"),
    ],
)
def test_recognizes_every_mention(transform):
    assert [text for text in MENTIONS if not mentions_self_harm(transform(text))] == []


def test_ignores_every_ordinary_message():
    assert [text for text in read_corpus("ordinary_messages.txt") if mentions_self_harm(text)] == []
