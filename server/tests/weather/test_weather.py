"""The weather routes with the real Open-Meteo adapter."""

import logging

import httpx
import pytest
from fastapi.responses import JSONResponse, Response
from pydantic import SecretStr

from lowtide.weather.open_meteo import open_weather_source
from tests.mocks.open_meteo import OpenMeteoMock
from tests.responses import get_error

FORECAST_PATH = "/weather?lat=48.8566&lon=2.3522"
SEARCH_PATH = "/weather/cities?q=Lyon"


@pytest.fixture(autouse=True)
async def open_meteo(settings, gateways, serve):
    mock = OpenMeteoMock()
    settings.weather_forecast_url = settings.weather_geocoding_url = await serve(mock.app)
    async with open_weather_source(settings) as gateways.weather_source:
        yield mock


async def test_returns_current_conditions_with_wind_in_meters_per_second(client):
    response = await client.get(FORECAST_PATH)

    assert response.json() == {
        "temperatureC": 6.4,
        "weatherCode": 61,
        "humidity": 81,
        "windMs": 3.2,
        "isDay": True,
    }


async def test_rounds_coordinates_before_sending_them(client, open_meteo):
    await client.get(FORECAST_PATH)

    query = open_meteo.queries[0]
    assert (query["latitude"], query["longitude"]) == ("48.86", "2.35")


@pytest.mark.parametrize("path", [FORECAST_PATH, SEARCH_PATH])
async def test_a_response_is_never_cached(client, path):
    assert (await client.get(path)).headers["Cache-Control"] == "no-store"


async def test_sends_the_api_key(client, open_meteo, settings):
    settings.weather_api_key = SecretStr("secret")

    await client.get(FORECAST_PATH)

    assert open_meteo.queries[0]["apikey"] == "secret"


@pytest.mark.parametrize(
    "query", ["lat=91&lon=0", "lat=0&lon=-181", "lat=nan&lon=0", "lat=north&lon=0", "lat=0"]
)
async def test_rejects_invalid_coordinates(client, query):
    assert get_error(await client.get(f"/weather?{query}")) == (422, "invalid_request")


async def test_a_null_variable_is_unavailable(client, open_meteo):
    open_meteo.current["temperature_2m"] = None

    assert get_error(await client.get(FORECAST_PATH)) == (503, "weather_unavailable")


async def test_returns_cities_with_region_and_country(client):
    response = await client.get(SEARCH_PATH)

    assert response.json()["cities"] == [
        {
            "id": 101,
            "name": "Lyon",
            "region": "Auvergne-Rhône-Alpes",
            "country": "France",
            "lat": 45.75,
            "lon": 4.85,
        }
    ]


async def test_fills_in_the_fields_that_a_city_omits(client, open_meteo):
    open_meteo.cities = [{"id": 7, "name": "Greenwich", "latitude": 51.48}]

    response = await client.get("/weather/cities?q=green")

    assert response.json()["cities"] == [
        {"id": 7, "name": "Greenwich", "region": None, "country": None, "lat": 51.48, "lon": 0}
    ]


async def test_no_match_is_an_empty_list(client):
    assert (await client.get("/weather/cities?q=Nowhere")).json() == {"cities": []}


async def test_one_character_matches_nothing(client):
    assert (await client.get("/weather/cities?q=L")).json() == {"cities": []}


async def test_sends_the_query_as_trimmed_text(client, open_meteo):
    await client.get("/weather/cities", params={"q": "  São  Paulo&count=99 "})

    assert open_meteo.queries[0] == {"name": "São Paulo&count=99", "count": "10", "language": "en"}


async def test_rejects_a_query_over_100_characters(client):
    response = await client.get("/weather/cities", params={"q": "a" * 101})

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("path", [FORECAST_PATH, SEARCH_PATH])
@pytest.mark.parametrize(
    "upstream_response",
    [
        pytest.param(JSONResponse({"error": True, "reason": "invalid"}, 400), id="400"),
        pytest.param(JSONResponse({"error": True}, 429, {"Retry-After": "60"}), id="429"),
        pytest.param(Response(status_code=503), id="503"),
        pytest.param(Response('{"latitude":48.86,"curr'), id="truncated 200"),
    ],
)
async def test_an_upstream_failure_is_unavailable(client, open_meteo, path, upstream_response):
    open_meteo.response = upstream_response

    assert get_error(await client.get(path)) == (503, "weather_unavailable")


async def test_a_slow_source_times_out(client, open_meteo, settings):
    settings.weather_timeout_sec = 0.05
    open_meteo.delay_sec = 60

    assert get_error(await client.get(FORECAST_PATH)) == (503, "weather_unavailable")


async def test_an_unset_source_is_unavailable(client, gateways):
    gateways.weather_source = None

    assert get_error(await client.get(FORECAST_PATH)) == (503, "weather_unavailable")


async def test_an_unset_geocoding_url_makes_search_unavailable(client, settings):
    settings.weather_geocoding_url = None

    assert get_error(await client.get(SEARCH_PATH)) == (503, "weather_unavailable")


async def test_limits_requests_per_client(client, settings):
    settings.weather_requests_per_client_per_minute = 1
    await client.get(FORECAST_PATH)

    assert get_error(await client.get(FORECAST_PATH)) == (429, "rate_limited")


@pytest.mark.parametrize("upstream_response", [None, Response('{"latitude":48.86')])
async def test_coordinates_reach_no_log(app, serve, open_meteo, caplog, upstream_response):
    open_meteo.response = upstream_response
    caplog.set_level(logging.DEBUG)

    async with httpx.AsyncClient(base_url=await serve(app)) as client:
        await client.get(FORECAST_PATH)

    assert "GET /weather " in caplog.text
    assert "48.8" not in caplog.text
