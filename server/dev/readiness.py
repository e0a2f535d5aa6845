"""Waits for the worker's first results during start-up."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from datetime import datetime

import httpx

from dev.errors import StartupError
from lokdhara.weather.cities import CITIES
from lokdhara.weather.schemas import CityWeather

POLL_INTERVAL_SECONDS = 0.2
# Longer than the import interval, so that one failed import is retried.
POLL_TIMEOUT_SECONDS = 90


async def wait_for_weather(client: httpx.AsyncClient, *, start_time: datetime) -> None:
    """Return once the API serves a report from `start_time` or later for every city."""

    async def is_weather_current() -> bool:
        response = await client.get("/weather")
        if not response.is_success:
            return False
        times = [CityWeather.model_validate(item).fetched_at for item in response.json()]
        return len(times) == len(CITIES) and min(times) >= start_time.replace(microsecond=0)

    await wait_until(is_weather_current, operation="Polling the weather")


async def wait_until(is_done: Callable[[], Awaitable[bool]], *, operation: str) -> None:
    deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
    while not await is_done():
        if time.monotonic() > deadline:
            raise StartupError(
                f"{operation} took more than {POLL_TIMEOUT_SECONDS} s. "
                "See the warnings above, or run with --reset."
            )
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
