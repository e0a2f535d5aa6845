from datetime import datetime, timedelta

import pytest

from tests.weather.reports import create_day, insert_all_reports, insert_report


async def fetch_forecast_dates(client):
    return [day["date"] for day in (await client.get("/weather/del")).json()["forecast"]]


async def test_returns_the_report_with_the_bundled_city_fields(client, session):
    await insert_report(session, forecast=[create_day(1, condition="Thundershowers")])

    response = await client.get("/weather/del")

    assert response.json() == {
        "cityId": "del",
        "name": "Delhi",
        "nameHi": "दिल्ली",
        "lat": 28.61,
        "lon": 77.21,
        "tempC": 29.5,
        "condition": "Haze",
        "conditionCode": "haze",
        "highC": 32,
        "lowC": 18,
        "forecast": [create_day(1, condition="Thundershowers", conditionCode="thunderstorm")],
        "fetchedAt": "2026-03-14T09:30:00Z",
    }


async def test_lists_the_eight_metros_in_order(client, session):
    await insert_all_reports(session)

    response = await client.get("/weather")

    assert ", ".join(city["name"] for city in response.json()) == (
        "Delhi, Mumbai, Kolkata, Chennai, Bengaluru, Hyderabad, Ahmedabad, Pune"
    )


async def test_list_omits_cities_without_a_report(client, session):
    await insert_report(session, "pnq")

    assert [city["cityId"] for city in (await client.get("/weather")).json()] == ["pnq"]


@pytest.mark.parametrize("path", ["/weather", "/weather/del"])
async def test_returns_503_without_a_report(client, path):
    assert (await client.get(path)).status_code == 503


@pytest.mark.parametrize("path", ["/weather", "/weather/del"])
async def test_returns_503_without_weather_source_url(client, session, settings, path):
    await insert_report(session)
    settings.weather_source_url = None

    assert (await client.get(path)).status_code == 503


@pytest.mark.parametrize("path", ["/weather", "/weather/del"])
async def test_sends_no_request_to_the_source(client, http_server, path):
    await client.get(path)

    assert http_server.requests == []


async def test_returns_404_for_an_unknown_city(client):
    assert (await client.get("/weather/xyz")).status_code == 404


async def test_limits_the_forecast_to_five_days_from_today(client, session):
    await insert_report(session, forecast=[create_day(offset) for offset in range(-2, 8)])

    assert await fetch_forecast_dates(client) == [f"2026-03-{day}" for day in range(14, 19)]


@pytest.mark.parametrize(
    ("now", "expected_date"),
    [("2026-03-14T18:29:59Z", "2026-03-14"), ("2026-03-14T18:30:00Z", "2026-03-15")],
)
async def test_drops_a_day_at_midnight_in_india(client, session, clock, now, expected_date):
    await insert_report(session)
    clock.now = datetime.fromisoformat(now)

    assert (await fetch_forecast_dates(client))[0] == expected_date


async def test_forecast_is_empty_after_its_last_day(client, session, clock):
    await insert_report(session)
    clock.now += timedelta(days=5)

    assert await fetch_forecast_dates(client) == []


async def test_keeps_the_text_of_an_unknown_condition(client, session):
    await insert_report(session, condition="Sultry")

    weather = (await client.get("/weather/del")).json()

    assert (weather["condition"], weather["conditionCode"]) == ("Sultry", "unknown")
