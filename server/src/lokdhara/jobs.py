"""Periodic jobs. Any number of workers may run, and a job runs in one of them at a time."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from contextlib import aclosing
from dataclasses import dataclass
from datetime import timedelta

import asyncpg
import structlog

from lokdhara.database import connect_to_database
from lokdhara.resources import Resources

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class Job:
    """`run` opens its own transactions, and may be cancelled at any await."""

    name: str
    interval: timedelta
    run: Callable[[Resources], Awaitable[object]]


class _AdvisoryLocks:
    """A worker's PostgreSQL advisory locks, held on one connection outside the pool.

    PostgreSQL releases them when that connection ends, so a killed worker blocks no other.
    """

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._connection: asyncpg.Connection | None = None
        self._connection_mutex = asyncio.Lock()

    async def try_acquire(self, name: str) -> bool:
        return await self._execute("SELECT pg_try_advisory_lock(hashtextextended($1, 0))", name)

    async def release(self, name: str) -> None:
        await self._execute("SELECT pg_advisory_unlock(hashtextextended($1, 0))", name)

    async def aclose(self) -> None:
        if self._connection is not None:
            await self._connection.close()

    async def _execute(self, statement: str, name: str) -> bool:
        async with self._connection_mutex:
            if self._connection is None or self._connection.is_closed():
                self._connection = await connect_to_database(self._database_url)
            return bool(await self._connection.fetchval(statement, name))


async def run_jobs_forever(jobs: Iterable[Job], resources: Resources) -> None:
    """Run each job now and again `interval` after each run ends or fails, until cancelled."""
    locks = _AdvisoryLocks(resources.settings.database_url.get_secret_value())
    async with aclosing(locks), asyncio.TaskGroup() as task_group:
        for job in jobs:
            task_group.create_task(_repeat_job(job, resources=resources, locks=locks))


async def _repeat_job(job: Job, *, resources: Resources, locks: _AdvisoryLocks) -> None:
    task = asyncio.current_task()
    # An error raised while a cancelled run cleans up replaces the CancelledError.
    while task is not None and not task.cancelling():
        try:
            if await locks.try_acquire(job.name):
                try:
                    await job.run(resources)
                finally:
                    await locks.release(job.name)
        except Exception:
            logger.exception("job_failed", job=job.name)
        if not task.cancelling():
            await asyncio.sleep(job.interval.total_seconds())
