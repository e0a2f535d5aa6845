import asyncio
from contextlib import asynccontextmanager, suppress
from datetime import timedelta

from sqlalchemy import select
from structlog.testing import capture_logs

from lokdhara.jobs import Job, run_jobs_forever
from tests.databases import refuse_connections
from tests.waiting import wait_until


@asynccontextmanager
async def start_worker(resources, *functions):
    jobs = [
        Job(name=function.__name__, interval=timedelta(milliseconds=5), run=function)
        for function in functions
    ]
    task = asyncio.create_task(run_jobs_forever(jobs, resources))
    try:
        yield task
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


class JobFunctions:
    def __init__(self):
        self.query_count = 0
        self.hang_count = 0

    async def run_query(self, resources):
        async with resources.session_factory() as session:
            await session.execute(select(1))
        self.query_count += 1

    async def hang_forever(self, _resources):
        self.hang_count += 1
        await asyncio.Event().wait()

    async def raise_error(self, _resources):
        raise RuntimeError("defect")

    async def raise_error_on_cancellation(self, resources):
        try:
            await self.hang_forever(resources)
        finally:
            await self.raise_error(resources)


async def test_job_repeats_while_others_hang_or_raise(resources):
    jobs = JobFunctions()

    async with start_worker(resources, jobs.hang_forever, jobs.raise_error, jobs.run_query):
        assert await wait_until(lambda: jobs.query_count >= 3)


async def test_failing_job_is_logged_by_name_and_runs_again(resources):
    with capture_logs() as logs:
        async with start_worker(resources, JobFunctions().raise_error):
            await wait_until(lambda: len(logs) >= 2)

    assert {(log["event"], log["job"]) for log in logs} == {("job_failed", "raise_error")}


async def test_second_worker_skips_a_job_that_the_first_is_running(resources):
    jobs = JobFunctions()

    async with start_worker(resources, jobs.hang_forever):
        await wait_until(lambda: jobs.hang_count)
        async with start_worker(resources, jobs.hang_forever, jobs.run_query):
            await wait_until(lambda: jobs.query_count >= 5)

    assert jobs.hang_count == 1


async def test_second_worker_takes_over_when_the_first_stops(resources):
    jobs = JobFunctions()

    async with start_worker(resources, jobs.hang_forever) as first_worker:
        await wait_until(lambda: jobs.hang_count)
        async with start_worker(resources, jobs.hang_forever):
            first_worker.cancel()

            assert await wait_until(lambda: jobs.hang_count == 2)


async def test_jobs_resume_after_a_database_outage(resources, database_url):
    jobs = JobFunctions()

    async with start_worker(resources, jobs.run_query):
        await wait_until(lambda: jobs.query_count)
        with capture_logs() as logs:
            async with refuse_connections(database_url):
                await wait_until(lambda: len(logs) >= 2)
                jobs.query_count = 0

        assert await wait_until(lambda: jobs.query_count)


async def test_worker_stops_even_if_a_job_raises_on_cancellation(resources):
    jobs = JobFunctions()

    async with start_worker(resources, jobs.raise_error_on_cancellation) as worker:
        await wait_until(lambda: jobs.hang_count)
        worker.cancel()

        assert await wait_until(worker.cancelled)
