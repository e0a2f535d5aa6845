from datetime import timedelta

import pytest

from dev.weather_source import generate_report
from lokdhara.weather.cities import CITIES, CITIES_BY_ID
from lokdhara.weather.conditions import ConditionCode, classify_condition
from tests.clock import NOW

DELHI = CITIES_BY_ID["del"]
# A step of 25 hours covers every month and every hour of the day.
SAMPLE_TIMES = [NOW + timedelta(hours=25 * step) for step in range(351)]


def get_condition_codes(now):
    return {classify_condition(generate_report(city, now=now).condition) for city in CITIES}


@pytest.mark.parametrize("city", CITIES, ids=CITIES_BY_ID)
def test_temperature_is_between_low_and_high_all_year(city):
    for now in SAMPLE_TIMES:
        report = generate_report(city, now=now)

        assert report.low_c <= report.temp_c <= report.high_c


def test_every_condition_has_a_code():
    assert all(ConditionCode.UNKNOWN not in get_condition_codes(now) for now in SAMPLE_TIMES)


def test_cities_have_at_least_three_conditions_on_any_day():
    assert min(len(get_condition_codes(now)) for now in SAMPLE_TIMES) >= 3


def test_delhi_is_colder_in_january_than_in_may():
    january_report = generate_report(DELHI, now=NOW.replace(month=1))
    may_report = generate_report(DELHI, now=NOW.replace(month=5))

    assert january_report.high_c < may_report.low_c


def test_a_date_keeps_its_forecast_on_the_next_day():
    report = generate_report(DELHI, now=NOW)
    next_report = generate_report(DELHI, now=NOW + timedelta(days=1))

    assert next_report.forecast[:-1] == report.forecast[1:]
