import pytest

from lokdhara.weather.conditions import classify_condition


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Mainly Clear sky", "clear"),
        ("Cloudless", "clear"),
        ("PARTLY_CLOUDY", "partlyCloudy"),
        ("Partly\u00a0 cloudy", "partlyCloudy"),
        ("Generally cloudy sky", "cloudy"),
        ("Haze", "haze"),
        ("Smoke", "haze"),
        ("Very dense fog", "fog"),
        ("Mist", "fog"),
        ("Duststorm", "dust"),
        ("Dust raising winds", "dust"),
        ("Drizzle", "lightRain"),
        ("Light to moderate rain", "rain"),
        ("Heavy to very heavy rainfall", "heavyRain"),
        ("Thundershowers", "thunderstorm"),
        ("Hailstorm", "hail"),
        ("Severe cyclonic storm", "cyclone"),
        ("Heat-wave", "heat"),
        ("Cold day", "cold"),
        ("Strong surface winds", "wind"),
        ("आसमान साफ़ रहेगा", "clear"),
        ("आंशिक रूप से बादल छाए रहेंगे", "partlyCloudy"),
        ("घना कोहरा", "fog"),
        ("तेज़ हवाएँ", "wind"),
    ],
)
def test_classifies_a_single_condition(text, expected_code):
    assert classify_condition(text) == expected_code


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Partly cloudy sky with haze", "haze"),
        ("Generally cloudy sky with light rain", "lightRain"),
        ("Fog in the morning and mainly clear sky later", "fog"),
        ("Rain or thundershowers with strong gusty winds", "thunderstorm"),
        ("गरज के साथ बारिश", "thunderstorm"),
    ],
)
def test_selects_the_most_severe_condition_of_a_sentence(text, expected_code):
    assert classify_condition(text) == expected_code


@pytest.mark.parametrize(
    "text",
    [
        "Cloudy, no rain",
        "Overcast with no chance of rain or thunder",
        "No rain but cloudy",
        "Cloudy, showers unlikely",
    ],
)
def test_ignores_a_negated_condition(text):
    assert classify_condition(text) == "cloudy"


@pytest.mark.parametrize("text", ["Sultry", "NA", "Unclear", "Hazardous terrain"])
def test_returns_unknown_for_other_text(text):
    assert classify_condition(text) == "unknown"
