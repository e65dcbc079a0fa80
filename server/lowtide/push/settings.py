from typing import Self

from pydantic import AnyHttpUrl, FilePath, PositiveFloat, PositiveInt, model_validator
from pydantic_settings import BaseSettings


class PushSettings(BaseSettings):
    apns_key_file: FilePath | None = None
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_topic: str = ""
    apns_production_url: AnyHttpUrl = AnyHttpUrl("https://api.push.apple.com")
    apns_sandbox_url: AnyHttpUrl = AnyHttpUrl("https://api.sandbox.push.apple.com")
    fcm_service_account_file: FilePath | None = None
    fcm_url: AnyHttpUrl = AnyHttpUrl("https://fcm.googleapis.com")
    push_poll_interval_sec: PositiveFloat = 5
    push_timeout_sec: PositiveFloat = 10
    push_requests_per_client_per_minute: PositiveInt = 120

    @model_validator(mode="after")
    def validate_apns_credentials(self) -> Self:
        if self.apns_key_file and not (self.apns_key_id and self.apns_team_id and self.apns_topic):
            raise ValueError(
                "APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC are required when APNS_KEY_FILE is set"
            )
        return self
