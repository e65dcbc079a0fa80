import datetime

from fastapi import APIRouter

from lowtide.quotes.schemas import Quote
from lowtide.quotes.service import get_quote_text

router = APIRouter(tags=["quotes"])


@router.get("/quote")
async def get_quote(date: datetime.date) -> Quote:
    """Return the quote for `date`, the caller's local date."""
    return Quote(date=date, text=get_quote_text(date), author=None)
