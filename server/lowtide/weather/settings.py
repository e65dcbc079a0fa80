from pydantic import AnyHttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings


class WeatherSettings(BaseSettings):
    weather_forecast_url: AnyHttpUrl | None = None
    weather_geocoding_url: AnyHttpUrl | None = None
    weather_api_key: SecretStr | None = None
    weather_timeout_sec: PositiveFloat = 10
    weather_requests_per_client_per_minute: PositiveInt = 120
