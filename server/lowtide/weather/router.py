from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from lowtide.errors import ApiError
from lowtide.rate_limits import create_client_rate_limit
from lowtide.weather import service
from lowtide.weather.schemas import CityList, CurrentWeather
from lowtide.weather.source import WeatherSource


async def _get_weather_source(request: Request) -> WeatherSource:
    source: WeatherSource | None = request.app.state.gateways.weather_source
    if source is None:
        raise ApiError(503, "weather_unavailable", "No weather source is configured.")
    return source


async def _forbid_caching(response: Response) -> None:
    """Keep the URL, which holds a location, out of the phone's HTTP cache."""
    response.headers["Cache-Control"] = "no-store"


Source = Annotated[WeatherSource, Depends(_get_weather_source)]
RATE_LIMIT = create_client_rate_limit(
    "weather", lambda settings: settings.weather_requests_per_client_per_minute
)

router = APIRouter(tags=["weather"], dependencies=[RATE_LIMIT, Depends(_forbid_caching)])


@router.get("/weather")
async def get_current_weather(
    lat: Annotated[float, Query(ge=-90, le=90, allow_inf_nan=False)],
    lon: Annotated[float, Query(ge=-180, le=180, allow_inf_nan=False)],
    source: Source,
) -> CurrentWeather:
    """Return current conditions; `weatherCode` is a WMO code. Coordinates are never stored."""
    return await service.get_current_weather(source, latitude=lat, longitude=lon)


@router.get("/weather/cities")
async def search_cities(q: Annotated[str, Query(max_length=100)], source: Source) -> CityList:
    """Return up to 10 cities whose name starts with `q`. One character matches nothing."""
    return CityList(cities=await service.search_cities(source, query=q))
