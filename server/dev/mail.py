"""A mailer that prints messages instead of sending them."""

from fastapi import APIRouter, Request
from fastapi.responses import PlainTextResponse

from lowtide.errors import ApiError

router = APIRouter()


class PrintingMailer:
    def __init__(self) -> None:
        self.last_text_by_recipient: dict[str, str] = {}

    async def send_mail(self, *, recipient: str, subject: str, text: str) -> None:
        self.last_text_by_recipient[recipient] = text
        print(f"--- Mail to {recipient} (not sent): {subject}\n{text}---", flush=True)


@router.get("/mail")
async def get_last_mail(to: str, request: Request) -> PlainTextResponse:
    """Returns the text of the last message to an address, for the end-to-end tests."""
    mailer: PrintingMailer = request.app.state.gateways.mailer
    text = mailer.last_text_by_recipient.get(to.strip().lower())
    if text is None:
        raise ApiError(404, "not_found", "No mail was sent to this address.")
    return PlainTextResponse(text)
