from datetime import timedelta

from lokdhara.weather.cities import CITIES
from lokdhara.weather.queries import upsert_report
from lokdhara.weather.report import WeatherReport
from tests.clock import NOW


def create_day(day_offset=0, **overrides):
    day = NOW.date() + timedelta(days=day_offset)
    return {"date": day.isoformat(), "highC": 33, "lowC": 19, "condition": "Clear", **overrides}


def create_report(**overrides):
    return {
        "tempC": 29.5,
        "condition": "Haze",
        "highC": 32,
        "lowC": 18,
        "forecast": [create_day(day_offset) for day_offset in range(5)],
        **overrides,
    }


async def insert_report(session, city_id="del", **overrides):
    report = WeatherReport.model_validate(create_report(**overrides))
    await upsert_report(session, city_id=city_id, report=report, fetched_at=NOW)
    await session.commit()


async def insert_all_reports(session):
    for city in CITIES:
        await insert_report(session, city.id)
