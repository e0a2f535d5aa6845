import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import structlog

from lokdhara.downloads import DownloadError, download_url
from lokdhara.images.hosts import RefusedHostError, load_image_hosts
from lokdhara.images.models import Image
from lokdhara.images.queue import claim_next_image, record_failure, save_renditions
from lokdhara.images.registry import delete_unused_images
from lokdhara.images.renditions import InvalidImageError, create_renditions
from lokdhara.jobs import Job
from lokdhara.resources import Resources

MAX_SOURCE_BYTES = 25 * 1024 * 1024
DOWNLOAD_TIMEOUT_SECONDS = 30
MAX_CONCURRENT_IMAGES = 8
# Pillow releases the GIL. Each thread can hold a decoded image of several hundred megabytes.
RENDER_THREAD_COUNT = 3
POLL_INTERVAL = timedelta(seconds=1)

logger = structlog.get_logger()
_render_executor = ThreadPoolExecutor(RENDER_THREAD_COUNT, thread_name_prefix="render")


async def render_pending_images(resources: Resources) -> None:
    """Render due images, newest first, until none is due or in progress."""
    tasks: set[asyncio.Task[None]] = set()
    async with asyncio.TaskGroup() as task_group:
        while True:
            if len(tasks) < MAX_CONCURRENT_IMAGES and (image := await _claim_image(resources)):
                tasks.add(task_group.create_task(_render_image(resources, image)))
            elif tasks:
                # With the timeout, a new image does not wait for another's slow download.
                _, tasks = await asyncio.wait(
                    tasks,
                    timeout=POLL_INTERVAL.total_seconds(),
                    return_when=asyncio.FIRST_COMPLETED,
                )
            else:
                return


async def purge_unused_images(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        image_count = await delete_unused_images(session)
    if image_count:
        logger.info("images_purged", image_count=image_count)


async def _claim_image(resources: Resources) -> Image | None:
    async with resources.session_factory.begin() as session:
        return await claim_next_image(session, now=resources.clock())


async def _render_image(resources: Resources, image: Image) -> None:
    try:
        source = await _download_image(resources, image.source_url)
        renditions = await asyncio.wrap_future(_render_executor.submit(create_renditions, source))
    except (DownloadError, InvalidImageError) as error:
        logger.warning("image_failed", image_id=image.id, reason=str(error))
        async with resources.session_factory.begin() as session:
            await record_failure(session, image_id=image.id, error=error)
    else:
        async with resources.session_factory.begin() as session:
            await save_renditions(session, image_id=image.id, renditions=renditions)


async def _download_image(resources: Resources, source_url: str) -> bytes:
    allowed_hosts = load_image_hosts(resources.settings)

    def check_host(url: httpx.URL) -> None:
        if url.host not in allowed_hosts:
            raise RefusedHostError(url.host)

    download = await download_url(
        resources.http_client,
        source_url,
        max_bytes=MAX_SOURCE_BYTES,
        timeout_seconds=DOWNLOAD_TIMEOUT_SECONDS,
        check_url=check_host,
    )
    download.raise_for_status()
    return download.content


JOBS = [
    Job(name="render_pending_images", interval=POLL_INTERVAL, run=render_pending_images),
    Job(name="purge_unused_images", interval=timedelta(minutes=10), run=purge_unused_images),
]
