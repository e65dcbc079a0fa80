"""WeatherSource for Open-Meteo's forecast and geocoding APIs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import TypeVar

import httpx
from pydantic import AnyHttpUrl, BaseModel, FiniteFloat, ValidationError

from lowtide.weather.schemas import City, CurrentWeather
from lowtide.weather.settings import WeatherSettings
from lowtide.weather.source import WeatherSource, WeatherSourceError

MAX_CITY_COUNT = 10

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)


class _CurrentVariables(BaseModel):
    temperature_2m: FiniteFloat
    relative_humidity_2m: FiniteFloat
    weather_code: int
    wind_speed_10m: FiniteFloat
    is_day: bool


class _ForecastResponse(BaseModel):
    current: _CurrentVariables


class _SearchResult(BaseModel):
    """The geocoding API omits every empty field, including a coordinate of exactly 0."""

    id: int
    name: str
    admin1: str | None = None
    country: str | None = None
    latitude: FiniteFloat = 0
    longitude: FiniteFloat = 0


class _SearchResponse(BaseModel):
    results: list[_SearchResult] = []


class OpenMeteoSource:
    def __init__(self, http_client: httpx.AsyncClient, settings: WeatherSettings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def get_current_weather(self, *, latitude: float, longitude: float) -> CurrentWeather:
        parameters = {
            "latitude": str(latitude),
            "longitude": str(longitude),
            "current": ",".join(_CurrentVariables.model_fields),
            "wind_speed_unit": "ms",
        }
        forecast = await self._fetch_json(
            self._settings.weather_forecast_url, "/v1/forecast", parameters, _ForecastResponse
        )
        return CurrentWeather(
            temperature_c=forecast.current.temperature_2m,
            weather_code=forecast.current.weather_code,
            humidity=forecast.current.relative_humidity_2m,
            wind_ms=forecast.current.wind_speed_10m,
            is_day=forecast.current.is_day,
        )

    async def search_cities(self, query: str) -> list[City]:
        parameters = {"name": query, "count": str(MAX_CITY_COUNT), "language": "en"}
        search = await self._fetch_json(
            self._settings.weather_geocoding_url, "/v1/search", parameters, _SearchResponse
        )
        return [
            City(
                id=result.id,
                name=result.name,
                region=result.admin1,
                country=result.country,
                lat=result.latitude,
                lon=result.longitude,
            )
            for result in search.results
        ]

    async def _fetch_json(
        self,
        base_url: AnyHttpUrl | None,
        path: str,
        parameters: dict[str, str],
        response_model: type[ResponseModel],
    ) -> ResponseModel:
        if base_url is None:
            raise WeatherSourceError(f"no base URL is set for {path}")
        if api_key := self._settings.weather_api_key:
            parameters = {**parameters, "apikey": api_key.get_secret_value()}
        try:
            async with asyncio.timeout(self._settings.weather_timeout_sec):
                response = await self._http_client.get(
                    str(base_url).rstrip("/") + path, params=parameters
                )
            if not response.is_success:
                raise WeatherSourceError(f"{path} answered status {response.status_code}")
            return response_model.model_validate_json(response.content)
        except (TimeoutError, httpx.HTTPError, ValidationError) as error:
            # The exception text can quote the URL or the body, which both hold coordinates.
            raise WeatherSourceError(f"{path} failed: {type(error).__name__}") from None


@asynccontextmanager
async def open_weather_source(settings: WeatherSettings) -> AsyncIterator[WeatherSource | None]:
    """Yield the configured source, or None if neither base URL is set."""
    if settings.weather_forecast_url is None and settings.weather_geocoding_url is None:
        yield None
        return
    # httpx applies its timeout to each read; _fetch_json enforces the total.
    async with httpx.AsyncClient(timeout=None) as http_client:
        yield OpenMeteoSource(http_client, settings)
