from datetime import date, timedelta

import pytest

from lowtide.quotes.service import QUOTE_TEXTS, get_quote_text


async def test_returns_the_quote_of_the_date_without_an_author(client):
    response = await client.get("/quote", params={"date": "2027-01-10"})

    expected_text = get_quote_text(date(2027, 1, 10))
    assert response.json() == {"date": "2027-01-10", "text": expected_text, "author": None}


@pytest.mark.parametrize("value", ["2027-02-30", "10.01.2027", "today", "", "0000-01-01"])
async def test_rejects_an_invalid_date(client, value):
    response = await client.get("/quote", params={"date": value})

    assert response.status_code == 422


def test_no_text_repeats_within_366_days():
    texts = {get_quote_text(date(2027, 6, 1) + timedelta(days=offset)) for offset in range(366)}

    assert len(texts) == 366


def test_every_text_fits_a_notification():
    assert [text for text in QUOTE_TEXTS if not 0 < len(text) <= 110] == []
