import asyncio
import signal
from contextlib import aclosing, suppress

import structlog

from lokdhara.alerts.jobs import JOBS as ALERT_JOBS
from lokdhara.content.jobs import JOBS as CONTENT_JOBS
from lokdhara.feedback.jobs import JOBS as FEEDBACK_JOBS
from lokdhara.images.jobs import JOBS as IMAGE_JOBS
from lokdhara.jobs import Job, run_jobs_forever
from lokdhara.resources import create_resources
from lokdhara.search.jobs import JOBS as SEARCH_JOBS
from lokdhara.settings import Settings
from lokdhara.sources.jobs import create_jobs as create_source_jobs
from lokdhara.weather.jobs import JOBS as WEATHER_JOBS

logger = structlog.get_logger()


def create_jobs(settings: Settings) -> list[Job]:
    return [
        *ALERT_JOBS,
        *CONTENT_JOBS,
        *FEEDBACK_JOBS,
        *IMAGE_JOBS,
        *SEARCH_JOBS,
        *WEATHER_JOBS,
        *create_source_jobs(settings),
    ]


async def run_worker(settings: Settings) -> None:
    """Run every job until SIGINT or SIGTERM, which rolls back the open transactions."""
    jobs = create_jobs(settings)
    async with aclosing(create_resources(settings)) as resources:
        jobs_task = asyncio.create_task(run_jobs_forever(jobs, resources))
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, jobs_task.cancel)
        logger.info("worker_started", jobs=[job.name for job in jobs])
        with suppress(asyncio.CancelledError):
            await jobs_task
    logger.info("worker_stopped")
