from typing import Protocol

from lowtide.weather.schemas import City, CurrentWeather


class WeatherSourceError(Exception):
    """The source gave no usable answer. The message never holds coordinates or a query."""


class WeatherSource(Protocol):
    async def get_current_weather(self, *, latitude: float, longitude: float) -> CurrentWeather: ...

    async def search_cities(self, query: str) -> list[City]: ...
