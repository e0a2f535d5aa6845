"""One job for each city, so that a slow or failing reply delays no other."""

from datetime import timedelta
from functools import partial

import structlog

from lokdhara.downloads import DownloadError
from lokdhara.jobs import Job
from lokdhara.resources import Resources
from lokdhara.weather.cities import CITIES, City
from lokdhara.weather.queries import upsert_report
from lokdhara.weather.source import InvalidReportError, fetch_report, get_report_time

POLL_INTERVAL = timedelta(minutes=5)

logger = structlog.get_logger()


async def poll_weather(resources: Resources, *, city: City) -> None:
    """Store the current report of `city`. A failure is logged and keeps the stored report."""
    url_template = resources.settings.weather_source_url
    if url_template is None:
        return
    now = resources.clock()
    try:
        report = await fetch_report(
            resources.http_client, url_template=url_template, city=city, now=now
        )
    except (DownloadError, InvalidReportError) as error:
        logger.warning("weather_poll_failed", city=city.id, reason=str(error))
        return
    async with resources.session_factory.begin() as session:
        await upsert_report(
            session, city_id=city.id, report=report, fetched_at=get_report_time(report, now=now)
        )


JOBS = [
    Job(
        name=f"poll_weather:{city.id}", interval=POLL_INTERVAL, run=partial(poll_weather, city=city)
    )
    for city in CITIES
]
