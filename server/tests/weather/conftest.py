import pytest


@pytest.fixture(autouse=True)
def configure_weather_source(settings, http_server):
    settings.weather_source_url = http_server.get_url("/{city_id}?lat={lat}&lon={lon}")
