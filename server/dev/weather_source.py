"""Stand-in for the weather source: generated reports that follow the season and the hour."""

import math
from datetime import date, datetime, timedelta
from random import Random

from fastapi import APIRouter, HTTPException, status

from dev.weather_climates import CLIMATES_BY_CITY_ID
from lokdhara.clock import Clock
from lokdhara.weather.cities import CITIES, CITIES_BY_ID, INDIA_TIME_ZONE, City
from lokdhara.weather.report import ReportDay, WeatherReport

REPORT_PATH = "/weather/{city_id}"
REPORT_DAY_COUNT = 7
WARMEST_HOUR = 15
MAX_DEVIATION_C = 2


def create_weather_router(clock: Clock) -> APIRouter:
    router = APIRouter()

    @router.get(REPORT_PATH)
    async def get_report(city_id: str) -> WeatherReport:
        if city_id not in CITIES_BY_ID:
            raise HTTPException(status.HTTP_404_NOT_FOUND, f"city_id '{city_id}' is unknown")
        return generate_report(CITIES_BY_ID[city_id], now=clock())

    return router


def generate_report(city: City, *, now: datetime) -> WeatherReport:
    india_time = now.astimezone(INDIA_TIME_ZONE)
    forecast = [
        _generate_day(city, india_time.date() + timedelta(days=offset))
        for offset in range(REPORT_DAY_COUNT)
    ]
    today = forecast[0]
    range_fraction = (1 + math.cos((india_time.hour - WARMEST_HOUR) / 24 * math.tau)) / 2
    return WeatherReport(
        city_id=city.id,
        temp_c=round(today.low_c + (today.high_c - today.low_c) * range_fraction, 1),
        condition=today.condition,
        high_c=today.high_c,
        low_c=today.low_c,
        forecast=forecast,
        fetched_at=now.replace(microsecond=0),
    )


def _generate_day(city: City, day: date) -> ReportDay:
    """Return the same values for the same `city` and `day`, so that forecasts are stable."""
    climate = CLIMATES_BY_CITY_ID[city.id]
    month_index = day.month - 1
    conditions = climate.conditions[month_index]
    random = Random(f"{city.id}:{day}")
    return ReportDay(
        date=day,
        high_c=climate.highs_c[month_index] + random.randint(-1, MAX_DEVIATION_C),
        low_c=climate.lows_c[month_index] - random.randint(-1, MAX_DEVIATION_C),
        condition=conditions[(day.toordinal() + CITIES.index(city)) % len(conditions)],
    )
