"""Stand-in for the weather source: real cities with fixed, invented conditions."""

import math
import unicodedata
from typing import NamedTuple

from lowtide.weather.schemas import City, CurrentWeather


class _SampleCity(NamedTuple):
    name: str
    region: str | None
    country: str
    latitude: float
    longitude: float
    temperature_c: float
    weather_code: int
    humidity: int
    wind_ms: float
    is_day: bool


SAMPLE_CITIES = (
    _SampleCity("Lisbon", "Lisbon", "Portugal", 38.73, -9.15, 19.4, 0, 58, 3.2, True),
    _SampleCity("London", "England", "United Kingdom", 51.51, -0.13, 9.1, 3, 79, 4.4, True),
    _SampleCity("Bergen", "Vestland", "Norway", 60.39, 5.32, 6.4, 63, 93, 6.1, True),
    _SampleCity("Reykjavik", "Capital Region", "Iceland", 64.14, -21.9, -4.2, 73, 86, 9.3, False),
    _SampleCity("Kyoto", "Kyoto", "Japan", 35.02, 135.75, 12.8, 53, 88, 1.4, False),
    _SampleCity("Singapore", None, "Singapore", 1.29, 103.85, 27.6, 95, 91, 5.0, True),
    _SampleCity(
        "San Francisco", "California", "United States", 37.77, -122.42, 13, 45, 97, 2, True
    ),
    _SampleCity("Marrakesh", "Marrakesh-Safi", "Morocco", 31.63, -8.0, 16.2, 0, 31, 0.8, False),
    _SampleCity("Wellington", "Wellington", "New Zealand", -41.29, 174.78, 15.5, 2, 67, 14.6, True),
    _SampleCity("Nairobi", "Nairobi County", "Kenya", -1.28, 36.82, 21.3, 80, 72, 3.7, True),
    _SampleCity("Portland", "Oregon", "United States", 45.52, -122.68, 8.3, 61, 90, 2.6, False),
    _SampleCity("Portland", "Maine", "United States", 43.66, -70.26, -8.9, 75, 82, 12.2, True),
    _SampleCity("São Paulo", "São Paulo", "Brazil", -23.55, -46.64, 24.7, 1, 64, 2.9, True),
)


class StandInWeatherSource:
    async def get_current_weather(self, *, latitude: float, longitude: float) -> CurrentWeather:
        nearest_city = min(
            SAMPLE_CITIES,
            key=lambda city: math.dist((city.latitude, city.longitude), (latitude, longitude)),
        )
        return CurrentWeather.model_validate(nearest_city._asdict())

    async def search_cities(self, query: str) -> list[City]:
        prefix = _fold_text(query.partition(",")[0])
        return [
            City(
                id=city_id,
                name=city.name,
                region=city.region,
                country=city.country,
                lat=city.latitude,
                lon=city.longitude,
            )
            for city_id, city in enumerate(SAMPLE_CITIES, start=1)
            if _fold_text(city.name).startswith(prefix)
        ]


def _fold_text(text: str) -> str:
    """Remove case and diacritics."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    return "".join(item for item in decomposed_text if not unicodedata.combining(item))
