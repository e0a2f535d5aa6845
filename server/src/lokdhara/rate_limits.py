"""Fixed-window rate limits, counted in the memory of each API process."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta

from cachetools import LRUCache
from fastapi import HTTPException, status

# Bounds memory. Past it, the least recently seen key starts a new window.
MAX_KEYS_PER_LIMIT = 50_000


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_count: int
    period: timedelta


@dataclass(slots=True)
class _Window:
    ends_at: datetime
    request_count: int = 0


class RateLimiter:
    def __init__(self) -> None:
        self._windows: defaultdict[RateLimit, LRUCache[str, _Window]] = defaultdict(
            lambda: LRUCache(MAX_KEYS_PER_LIMIT)
        )

    def try_acquire(self, limit: RateLimit, *, key: str, now: datetime) -> bool:
        """Count one request for `key` and return whether it is within `limit`."""
        window = self._windows[limit].get(key)
        if window is None or window.ends_at <= now:
            window = self._windows[limit][key] = _Window(ends_at=now + limit.period)
        window.request_count += 1
        return window.request_count <= limit.max_count

    def enforce_limit(self, limit: RateLimit, *, key: str, now: datetime) -> None:
        """Count one request for `key` and raise 429 with Retry-After if it exceeds `limit`."""
        if self.try_acquire(limit, key=key, now=now):
            return
        retry_after = self._windows[limit][key].ends_at - now
        raise HTTPException(
            status.HTTP_429_TOO_MANY_REQUESTS,
            f"{limit.name} is limited to {limit.max_count} requests "
            f"in {limit.period.total_seconds():.0f} seconds",
            headers={"Retry-After": str(math.ceil(retry_after.total_seconds()))},
        )
