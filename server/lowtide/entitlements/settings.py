"""Settings of purchase verification."""

from typing import Self

from pydantic import AnyHttpUrl, FilePath, PositiveInt, model_validator
from pydantic_settings import BaseSettings

# The iOS bundle id and the Android package name.
APPLICATION_ID = "app.lowtide"


class EntitlementSettings(BaseSettings):
    app_store_base_url: AnyHttpUrl = AnyHttpUrl("https://api.storekit.apple.com")
    app_store_sandbox_base_url: AnyHttpUrl = AnyHttpUrl("https://api.storekit-sandbox.apple.com")
    app_store_issuer_id: str | None = None
    app_store_key_id: str | None = None
    app_store_private_key_file: FilePath | None = None
    app_store_root_certificate_file: FilePath | None = None

    google_play_base_url: AnyHttpUrl = AnyHttpUrl("https://androidpublisher.googleapis.com")
    google_play_service_account_file: FilePath | None = None

    accept_test_purchases: bool = False
    entitlement_requests_per_client_per_minute: PositiveInt = 60

    @model_validator(mode="after")
    def require_complete_app_store_credentials(self) -> Self:
        credentials = {
            "APP_STORE_ISSUER_ID": self.app_store_issuer_id,
            "APP_STORE_KEY_ID": self.app_store_key_id,
            "APP_STORE_PRIVATE_KEY_FILE": self.app_store_private_key_file,
            "APP_STORE_ROOT_CERTIFICATE_FILE": self.app_store_root_certificate_file,
        }
        missing_names = [name for name, value in credentials.items() if not value]
        if 0 < len(missing_names) < len(credentials):
            raise ValueError(f"the App Store settings lack {', '.join(missing_names)}")
        return self
