import asyncio
import inspect
import time
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02
TIMEOUT_SECONDS = 60


async def wait_until(predicate: Callable[[], object]) -> object:
    """Poll a function or coroutine function until its result is true, and return that result."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        result = predicate()
        if inspect.isawaitable(result):
            result = await result
        if result:
            return result
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise AssertionError(f"predicate was still false after {TIMEOUT_SECONDS} seconds")
