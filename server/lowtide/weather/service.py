import logging
from collections.abc import Iterator
from contextlib import contextmanager

from lowtide.errors import ApiError
from lowtide.weather.schemas import City, CurrentWeather
from lowtide.weather.source import WeatherSource, WeatherSourceError

logger = logging.getLogger(__name__)

# About 1 km. A hosted source logs the coordinates that it receives.
COORDINATE_DECIMALS = 2
MIN_QUERY_LENGTH = 2


async def get_current_weather(
    source: WeatherSource, *, latitude: float, longitude: float
) -> CurrentWeather:
    with _convert_source_error():
        return await source.get_current_weather(
            latitude=round(latitude, COORDINATE_DECIMALS),
            longitude=round(longitude, COORDINATE_DECIMALS),
        )


async def search_cities(source: WeatherSource, *, query: str) -> list[City]:
    query = " ".join(query.split())
    if len(query) < MIN_QUERY_LENGTH:
        return []
    with _convert_source_error():
        return await source.search_cities(query)


@contextmanager
def _convert_source_error() -> Iterator[None]:
    try:
        yield
    except WeatherSourceError as error:
        logger.warning("Weather source unavailable: %s", error)
        raise ApiError(503, "weather_unavailable", "The weather source is unavailable.") from None
