"""The defaults of the development entry. The environment overrides them."""

from pydantic import PositiveFloat, PositiveInt, SecretStr

from lowtide.settings import Settings

# All end-to-end tests and benchmarks share one client address.
PER_CLIENT_LIMIT = 1_000_000


class DevSettings(Settings):
    host: str = "0.0.0.0"
    port: int = 8000

    database_url: str = "postgresql:///lowtide"
    # Fixed, so that a restart keeps sessions. Production refuses this value.
    secret_key: SecretStr = SecretStr("development-only-key-that-production-refuses")

    auth_codes_per_address_per_hour: PositiveInt = 100
    auth_codes_per_client_per_hour: PositiveInt = PER_CLIENT_LIMIT
    auth_requests_per_client_per_minute: PositiveInt = PER_CLIENT_LIMIT
    entitlement_requests_per_client_per_minute: PositiveInt = PER_CLIENT_LIMIT
    chat_free_requests_per_client_per_hour: PositiveInt = PER_CLIENT_LIMIT
    chat_usage_requests_per_client_per_minute: PositiveInt = PER_CLIENT_LIMIT
    weather_requests_per_client_per_minute: PositiveInt = PER_CLIENT_LIMIT
    push_requests_per_client_per_minute: PositiveInt = PER_CLIENT_LIMIT
    push_poll_interval_sec: PositiveFloat = 1

    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        return secret_key
