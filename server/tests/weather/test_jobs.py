import asyncio
import json
from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from lokdhara.jobs import run_jobs_forever
from lokdhara.weather import source
from lokdhara.weather.cities import CITIES, CITIES_BY_ID
from lokdhara.weather.jobs import JOBS, poll_weather
from tests.waiting import wait_until
from tests.weather.reports import create_day, create_report

INVALID_REPORTS = {
    "array": [],
    "missing fields": {"tempC": 30},
    "null temperature": create_report(tempC=None),
    "text temperature": create_report(tempC="NA"),
    "boolean temperature": create_report(tempC=False),
    "NaN temperature": create_report(tempC=float("nan")),
    "Fahrenheit temperature": create_report(tempC=88),
    "sentinel temperature": create_report(lowC=-999),
    "low above high": create_report(lowC=33, highC=32),
    "blank condition": create_report(condition=" "),
    "another city": create_report(cityId="bom"),
    "empty forecast": create_report(forecast=[]),
    "forecast low above high": create_report(forecast=[create_day(lowC=34)]),
    "implausible forecast high": create_report(forecast=[create_day(highC=99.9)]),
    "invalid date": create_report(forecast=[create_day(date="2026-02-30")]),
    "repeated date": create_report(forecast=[create_day(), create_day()]),
    "only past dates": create_report(forecast=[create_day(-1)]),
    "only distant dates": create_report(forecast=[create_day(365)]),
    "time without offset": create_report(fetchedAt="2026-03-14T15:10:00"),
    "older than the stored report": create_report(fetchedAt="2026-03-14T08:00:00Z"),
}
FAILED_REPLIES = {
    "404": {"status": 404},
    "429": {"status": 429},
    "500 with a valid body": {"status": 500, "json": create_report()},
    "connection reset": {"resets_connection": True},
    "slow status line": {"json": create_report(), "delay_seconds": 30},
    "slow body": {"json": create_report(), "byte_delay_seconds": 0.1},
    "oversized body": {"json": create_report(padding="x" * source.MAX_REPORT_BYTES)},
    "empty body": {"body": ""},
    "HTML": {"body": "<h1>Maintenance</h1>"},
    "invalid UTF-8": {"body": b"\xff\xfe{}"},
    "truncated JSON": {"body": json.dumps(create_report())[:-20]},
    **{name: {"json": report} for name, report in INVALID_REPORTS.items()},
}


@pytest.fixture
def poll_delhi(resources, http_server, client):
    async def poll_delhi(**reply_fields):
        """Poll a source that sends this reply, and return the body of GET /weather/del."""
        http_server.set_reply("/del", **reply_fields)
        await poll_weather(resources, city=CITIES_BY_ID["del"])
        return (await client.get("/weather/del")).json()

    return poll_delhi


async def test_fills_the_url_template(poll_delhi, http_server):
    await poll_delhi(json=create_report())

    [request] = http_server.requests
    assert (request.path, request.query) == ("/del", {"lat": "28.61", "lon": "77.21"})


async def test_a_valid_reply_replaces_the_record(poll_delhi, clock):
    await poll_delhi(json=create_report())
    clock.now += timedelta(hours=1)

    weather = await poll_delhi(json=create_report(tempC=21))

    assert (weather["tempC"], weather["fetchedAt"]) == (21, "2026-03-14T10:30:00Z")


@pytest.mark.parametrize("reply_fields", FAILED_REPLIES.values(), ids=FAILED_REPLIES)
async def test_a_failed_reply_keeps_the_record(poll_delhi, clock, monkeypatch, reply_fields):
    await poll_delhi(json=create_report(tempC=20))
    clock.now += timedelta(hours=1)
    monkeypatch.setattr(source, "REPORT_TIMEOUT_SECONDS", 0.5)

    weather = await poll_delhi(**reply_fields)

    assert (weather["tempC"], weather["fetchedAt"]) == (20, "2026-03-14T09:30:00Z")


async def test_logs_the_city_and_the_reason_of_a_failure(poll_delhi):
    with capture_logs() as logs:
        await poll_delhi(json=create_report(lowC=33, highC=32))

    assert logs[0]["city"] == "del"
    assert "lowC 33 is above highC 32" in logs[0]["reason"]


@pytest.mark.parametrize(
    "body",
    [
        "\ufeff" + json.dumps(create_report()),
        json.dumps(create_report(tempC="29.5")),
        json.dumps(create_report(condition=" Haze\x00\n")),
        json.dumps(create_report(forecast=create_report()["forecast"][::-1])),
        json.dumps(create_report(cityId="42182", name="Safdarjung", humidity=40)),
    ],
    ids=["byte order mark", "numeric string", "padded text", "unsorted days", "source's fields"],
)
async def test_an_irregular_reply_gives_the_same_record(poll_delhi, body):
    weather = await poll_delhi(body=body)

    assert weather == await poll_delhi(json=create_report())


async def test_keeps_the_time_that_the_source_reports(poll_delhi):
    weather = await poll_delhi(json=create_report(fetchedAt="2026-03-14T08:30:00+05:30"))

    assert weather["fetchedAt"] == "2026-03-14T03:00:00Z"


async def test_replaces_a_future_time_with_the_time_of_the_poll(poll_delhi):
    weather = await poll_delhi(json=create_report(fetchedAt="2026-03-14T15:00:00Z"))

    assert weather["fetchedAt"] == "2026-03-14T09:30:00Z"


async def test_sends_no_request_without_weather_source_url(poll_delhi, settings, http_server):
    settings.weather_source_url = None

    await poll_delhi(json=create_report())

    assert http_server.requests == []


@pytest.mark.commits
async def test_slow_failed_and_invalid_cities_affect_no_other(
    resources, http_server, client, monkeypatch
):
    monkeypatch.setattr(source, "REPORT_TIMEOUT_SECONDS", 600)
    for city in CITIES:
        http_server.set_reply(f"/{city.id}", json=create_report())
    http_server.set_reply("/del", delay_seconds=600)
    http_server.set_reply("/bom", status=500)
    http_server.set_reply("/ccu", json=create_report(tempC=300))

    async def fetch_city_ids():
        response = await client.get("/weather")
        return [city["cityId"] for city in response.json()] if response.is_success else []

    async def are_five_cities_stored():
        return len(await fetch_city_ids()) == 5

    jobs_task = asyncio.create_task(run_jobs_forever(JOBS, resources))
    try:
        await wait_until(are_five_cities_stored)
    finally:
        jobs_task.cancel()
        await asyncio.wait([jobs_task])

    assert await fetch_city_ids() == ["maa", "blr", "hyd", "amd", "pnq"]
