"""Open-Meteo's forecast and geocoding APIs."""

import asyncio

from fastapi import FastAPI, Request

LYON = {
    "id": 101,
    "name": "Lyon",
    "latitude": 45.75,
    "longitude": 4.85,
    "country": "France",
    "admin1": "Auvergne-Rhône-Alpes",
    "population": 520000,
}


class OpenMeteoMock:
    def __init__(self):
        self.current = {
            "temperature_2m": 6.4,
            "relative_humidity_2m": 81,
            "weather_code": 61,
            "wind_speed_10m": 3.2,
            "is_day": 1,
        }
        self.cities = [LYON]
        self.queries = []
        # Replaces the normal response when it is set.
        self.response = None
        self.delay_sec = 0
        self.app = FastAPI()
        self.app.get("/v1/forecast")(self._get_forecast)
        self.app.get("/v1/search")(self._search_cities)

    async def _get_forecast(self, request: Request, current: str, wind_speed_unit: str = "kmh"):
        values = {name: self.current[name] for name in current.split(",")}
        if wind_speed_unit != "ms":
            values["wind_speed_10m"] *= 3.6
        return await self._send_response(request, {"current": {"interval": 900, **values}})

    async def _search_cities(self, request: Request, name: str):
        results = [city for city in self.cities if city["name"].lower().startswith(name.lower())]
        return await self._send_response(request, {"results": results} if results else {})

    async def _send_response(self, request, body):
        self.queries.append(dict(request.query_params))
        await asyncio.sleep(self.delay_sec)
        return self.response or {"generationtime_ms": 0.2, **body}
