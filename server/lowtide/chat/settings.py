from typing import Self

from pydantic import AnyHttpUrl, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings


class ChatSettings(BaseSettings):
    chat_base_url: AnyHttpUrl | None = None
    chat_model: str | None = None
    chat_api_key: SecretStr | None = None
    chat_max_tokens: PositiveInt = 400
    # A self-hosted server may load the model on the first request.
    chat_first_token_timeout_sec: PositiveFloat = 60
    chat_next_token_timeout_sec: PositiveFloat = 30
    # This bounds what invented install ids can cost.
    chat_free_requests_per_client_per_hour: PositiveInt = 300
    chat_premium_requests_per_install_per_hour: PositiveInt = 300
    chat_usage_requests_per_client_per_minute: PositiveInt = 240

    @model_validator(mode="after")
    def validate_chat_model(self) -> Self:
        if self.chat_base_url and not self.chat_model:
            raise ValueError("CHAT_MODEL is required when CHAT_BASE_URL is set")
        return self
