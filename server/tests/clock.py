from datetime import UTC, datetime

NOW = datetime(2026, 3, 14, 9, 30, tzinfo=UTC)


class FixedClock:
    """Returns NOW until a test assigns `now`, as in `clock.now += timedelta(days=1)`."""

    def __init__(self):
        self.now = NOW

    def __call__(self):
        return self.now
