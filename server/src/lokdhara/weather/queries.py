from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.weather.cities import City, get_india_date
from lokdhara.weather.conditions import classify_condition
from lokdhara.weather.models import WeatherRecord
from lokdhara.weather.report import WeatherReport
from lokdhara.weather.schemas import CityWeather, ForecastDay

FORECAST_DAY_COUNT = 5


async def upsert_report(
    session: AsyncSession, *, city_id: str, report: WeatherReport, fetched_at: datetime
) -> None:
    """Store `report` unless the city's stored report is newer."""
    statement = insert(WeatherRecord).values(
        city_id=city_id, report=report.model_dump(mode="json"), fetched_at=fetched_at
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[WeatherRecord.city_id],
            set_={"report": statement.excluded.report, "fetched_at": fetched_at},
            where=WeatherRecord.fetched_at <= fetched_at,
        )
    )


async def list_city_weather(
    session: AsyncSession, *, cities: Sequence[City], now: datetime
) -> list[CityWeather]:
    """Return the weather of those `cities` that have a stored report, in the same order."""
    records = await session.scalars(
        select(WeatherRecord).where(WeatherRecord.city_id.in_([city.id for city in cities]))
    )
    records_by_city_id = {record.city_id: record for record in records}
    return [
        _build_city_weather(city, records_by_city_id[city.id], now=now)
        for city in cities
        if city.id in records_by_city_id
    ]


def _build_city_weather(city: City, record: WeatherRecord, *, now: datetime) -> CityWeather:
    report = WeatherReport.model_validate(record.report)
    today = get_india_date(now)
    remaining_days = [day for day in report.forecast if day.date >= today]
    return CityWeather(
        city_id=city.id,
        name=city.name,
        name_hi=city.name_hi,
        lat=city.lat,
        lon=city.lon,
        temp_c=report.temp_c,
        condition=report.condition,
        condition_code=classify_condition(report.condition),
        high_c=report.high_c,
        low_c=report.low_c,
        forecast=[
            ForecastDay(**day.model_dump(), condition_code=classify_condition(day.condition))
            for day in remaining_days[:FORECAST_DAY_COUNT]
        ],
        fetched_at=record.fetched_at,
    )
