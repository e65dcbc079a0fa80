from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from lowtide.schemas import ApiModel

MAX_USER_TEXT_LENGTH = 2000
MAX_ASSISTANT_TEXT_LENGTH = 8000


class ChatMessage(ApiModel):
    role: Literal["user", "assistant"]
    text: str = Field(
        max_length=MAX_ASSISTANT_TEXT_LENGTH,
        description=f"From the user: not blank, and at most {MAX_USER_TEXT_LENGTH} characters.",
    )

    @model_validator(mode="after")
    def validate_user_text(self) -> Self:
        if self.role == "user" and (not self.text.strip() or len(self.text) > MAX_USER_TEXT_LENGTH):
            raise ValueError(f"text of role user must have 1 to {MAX_USER_TEXT_LENGTH} characters")
        return self


class ChatRequest(ApiModel):
    messages: list[ChatMessage] = Field(
        min_length=1,
        max_length=100,
        description="Oldest first, ending with the user's message. The model sees the last 20.",
    )
    message_id: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")] | None = Field(
        default=None,
        description="A random id. Up to two retries with the same id and messages are not counted.",
    )
    # An unknown zone is accepted, because rejecting it would also block the crisis reply.
    time_zone: str | None = Field(
        default=None,
        max_length=64,
        description="The IANA zone whose midnight resets the limit; UTC if absent or unknown.",
    )

    @model_validator(mode="after")
    def validate_last_role(self) -> Self:
        if self.messages[-1].role != "user":
            raise ValueError("the last item of messages must have role user")
        return self


class ChatUsage(ApiModel):
    remaining_messages: int | None = Field(description="Null for premium.")
    daily_limit: int


class ChatDelta(ApiModel):
    """Data of a `delta` event."""

    text: str


class ChatDone(ApiModel):
    """Data of the `done` event."""

    remaining_messages: int | None = Field(
        description="Null for premium, and after a crisis reply if the count is unavailable."
    )
    crisis: bool = Field(description="The reply suggests crisis help.")
