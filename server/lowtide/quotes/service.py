from datetime import date
from importlib.resources import files

QUOTE_TEXTS = files("lowtide.quotes").joinpath("lines.txt").read_text("utf-8").splitlines()


def get_quote_text(quote_date: date) -> str:
    """Return the text for quote_date. The endpoint and the push job both read it here."""
    return QUOTE_TEXTS[quote_date.toordinal() % len(QUOTE_TEXTS)]
