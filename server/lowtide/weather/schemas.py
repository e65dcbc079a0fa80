from lowtide.schemas import ApiModel


class CurrentWeather(ApiModel):
    temperature_c: float
    weather_code: int
    humidity: float
    wind_ms: float
    is_day: bool


class City(ApiModel):
    id: int
    name: str
    region: str | None
    country: str | None
    lat: float
    lon: float


class CityList(ApiModel):
    cities: list[City]
