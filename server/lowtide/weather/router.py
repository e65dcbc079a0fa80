from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from lowtide.database import DatabaseSession
from lowtide.dependencies import ClientAddress
from lowtide.errors import ApiError
from lowtide.rate_limits import enforce_rate_limit
from lowtide.weather import service
from lowtide.weather.schemas import CityList, CurrentWeather
from lowtide.weather.settings import WeatherSettings
from lowtide.weather.source import WeatherSource


async def _get_weather_source(request: Request) -> WeatherSource:
    source: WeatherSource | None = request.app.state.gateways.weather_source
    if source is None:
        raise ApiError(503, "weather_unavailable", "No weather source is configured.")
    return source


async def _limit_request_rate(
    request: Request, session: DatabaseSession, client_address: ClientAddress
) -> None:
    settings: WeatherSettings = request.app.state.settings
    await enforce_rate_limit(
        session,
        scope="weather",
        key=client_address,
        limit=settings.weather_requests_per_client_per_minute,
        window=timedelta(minutes=1),
    )


async def _forbid_caching(response: Response) -> None:
    """Keep the URL, which holds a location, out of the phone's HTTP cache."""
    response.headers["Cache-Control"] = "no-store"


Source = Annotated[WeatherSource, Depends(_get_weather_source)]

router = APIRouter(
    tags=["weather"], dependencies=[Depends(_limit_request_rate), Depends(_forbid_caching)]
)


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
