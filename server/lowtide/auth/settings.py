"""Settings of sign-in and mail."""

import re
from typing import Literal, Self

from pydantic import (
    NameEmail,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile(
    r"change.?(me|this)|replace|placeholder|example|secret|password|development|lowtide",
    re.IGNORECASE,
)


class AuthSettings(BaseSettings):
    secret_key: SecretStr

    smtp_host: str | None = None
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: NameEmail | None = None

    auth_resend_interval_sec: NonNegativeInt = 30
    auth_codes_per_address_per_hour: PositiveInt = 5
    auth_codes_per_client_per_hour: PositiveInt = 20
    auth_requests_per_client_per_minute: PositiveInt = 30

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or PLACEHOLDER_PATTERN.search(value)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters, not a "
                "placeholder; generate it with `openssl rand -hex 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def require_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_HOST needs SMTP_SENDER")
        return self
