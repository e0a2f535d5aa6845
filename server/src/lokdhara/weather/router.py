"""Both routes read only the database, so that no request waits on the weather source."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, status
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.dependencies import NowDependency, ReadSessionDependency, SettingsDependency
from lokdhara.errors import describe_errors
from lokdhara.schemas import ItemId
from lokdhara.settings import Settings
from lokdhara.weather.cities import CITIES, CITIES_BY_ID, City
from lokdhara.weather.queries import list_city_weather
from lokdhara.weather.schemas import CityWeather

router = APIRouter(tags=["weather"])


@router.get("/weather")
async def list_weather(
    session: ReadSessionDependency, settings: SettingsDependency, now: NowDependency
) -> list[CityWeather]:
    """List the cities that have a report. 503 if none has."""
    return await _require_weather(session, settings=settings, cities=CITIES, now=now)


@router.get("/weather/{cityId}", responses=describe_errors(404))
async def get_city_weather(
    city_id: Annotated[ItemId, Path(alias="cityId")],
    session: ReadSessionDependency,
    settings: SettingsDependency,
    now: NowDependency,
) -> CityWeather:
    """Return one city. 404 if it is unknown, and 503 if it has no report."""
    city = CITIES_BY_ID.get(city_id)
    if city is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"cityId '{city_id}' is unknown")
    [weather] = await _require_weather(session, settings=settings, cities=[city], now=now)
    return weather


async def _require_weather(
    session: AsyncSession, *, settings: Settings, cities: Sequence[City], now: datetime
) -> list[CityWeather]:
    if settings.weather_source_url is None:
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "WEATHER_SOURCE_URL is not set")
    weather = await list_city_weather(session, cities=cities, now=now)
    if not weather:
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "No weather report is stored")
    return weather
