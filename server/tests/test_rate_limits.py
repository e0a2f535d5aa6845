from datetime import timedelta

import pytest
from fastapi import HTTPException

from lokdhara.rate_limits import RateLimit, RateLimiter
from tests.clock import NOW

LIMIT = RateLimit(name="Feedback", max_count=2, period=timedelta(hours=1))


@pytest.fixture
def exhausted_limiter():
    limiter = RateLimiter()
    for _ in range(LIMIT.max_count):
        limiter.enforce_limit(LIMIT, key="first", now=NOW)
    return limiter


def test_error_has_the_limit_and_the_rest_of_the_window(exhausted_limiter):
    with pytest.raises(HTTPException, match="429: Feedback is limited to 2 requests") as error_info:
        exhausted_limiter.enforce_limit(LIMIT, key="first", now=NOW + timedelta(minutes=59))

    assert error_info.value.headers == {"Retry-After": "60"}


def test_keys_are_counted_separately(exhausted_limiter):
    assert exhausted_limiter.try_acquire(LIMIT, key="second", now=NOW)


def test_count_resets_after_the_period(exhausted_limiter):
    assert exhausted_limiter.try_acquire(LIMIT, key="first", now=NOW + LIMIT.period)
