"""Downloads a city's report from WEATHER_SOURCE_URL."""

from datetime import datetime, timedelta

import httpx
from pydantic import ValidationError

from lokdhara.downloads import download_url
from lokdhara.error_messages import format_error
from lokdhara.weather.cities import CITIES_BY_ID, City, get_india_date
from lokdhara.weather.report import MAX_REPORT_DAY_COUNT, WeatherReport

MAX_REPORT_BYTES = 256 * 1024
REPORT_TIMEOUT_SECONDS = 10


class InvalidReportError(Exception):
    """The source answered with a body that must not replace the stored report."""


async def fetch_report(
    client: httpx.AsyncClient, *, url_template: str, city: City, now: datetime
) -> WeatherReport:
    """Return the validated report of `city`, or raise DownloadError or InvalidReportError."""
    download = await download_url(
        client,
        url_template.format(city_id=city.id, lat=city.lat, lon=city.lon),
        max_bytes=MAX_REPORT_BYTES,
        timeout_seconds=REPORT_TIMEOUT_SECONDS,
    )
    download.raise_for_status()
    try:
        report = WeatherReport.model_validate_json(download.content.decode("utf-8-sig"))
    except (ValidationError, UnicodeDecodeError) as error:
        raise InvalidReportError(format_error(error)) from error

    # A source that is addressed by coordinates may use ids of its own.
    if report.city_id in CITIES_BY_ID and report.city_id != city.id:
        raise InvalidReportError(f"cityId is '{report.city_id}', expected '{city.id}'")
    _check_forecast_dates(report, now=now)
    return report


def get_report_time(report: WeatherReport, *, now: datetime) -> datetime:
    """Prefer the source's own time, so that a source that stopped updating shows its age."""
    return min(report.fetched_at or now, now)


def _check_forecast_dates(report: WeatherReport, *, now: datetime) -> None:
    first_date = get_india_date(get_report_time(report, now=now))
    last_date = first_date + timedelta(days=MAX_REPORT_DAY_COUNT)
    if not any(first_date <= day.date <= last_date for day in report.forecast):
        raise InvalidReportError(f"forecast has no date between {first_date} and {last_date}")
