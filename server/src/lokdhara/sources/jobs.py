"""One job for each source, so that a slow or failing source delays no other."""

from datetime import timedelta
from functools import partial

import structlog

from lokdhara.downloads import DownloadError
from lokdhara.images.hosts import load_image_hosts
from lokdhara.jobs import Job
from lokdhara.resources import Resources
from lokdhara.settings import Settings
from lokdhara.sources.categories import sync_categories
from lokdhara.sources.config import load_sources_config
from lokdhara.sources.errors import SourceError
from lokdhara.sources.feeds.importer import import_feed
from lokdhara.sources.source import Source
from lokdhara.sources.status import record_poll_failure, record_poll_success
from lokdhara.sources.wordpress.importer import import_wordpress_site

POLL_INTERVAL = timedelta(minutes=1)

logger = structlog.get_logger()


def create_jobs(settings: Settings) -> list[Job]:
    config = load_sources_config(settings.sources_file)
    image_hosts = load_image_hosts(settings)
    jobs = [Job(name="sync_categories", interval=POLL_INTERVAL, run=sync_categories)]
    for source_config in config.sources:
        source = Source(config=source_config, categories=config.categories, image_hosts=image_hosts)
        run = partial(poll_source, source=source)
        jobs.append(Job(name=f"poll_source:{source.id}", interval=POLL_INTERVAL, run=run))
    return jobs


async def poll_source(resources: Resources, *, source: Source) -> None:
    """Import `source` once and record the outcome in its status."""
    import_source = import_feed if source.config.format == "feed" else import_wordpress_site
    try:
        # The sync_categories job starts at the same time, and may not have finished.
        await sync_categories(resources)
        result = await import_source(resources, source=source)
    except (DownloadError, SourceError) as error:
        logger.warning("source_failed", source=source.id, reason=str(error))
        await _record_failure(resources, source=source, message=str(error))
        return
    except Exception as error:
        message = f"internal error ({type(error).__name__}); see the worker's log"
        await _record_failure(resources, source=source, message=message)
        raise

    for item in result.skipped_items if result else ():
        logger.warning("item_skipped", source=source.id, item=item.reference, reason=item.reason)
    async with resources.session_factory.begin() as session:
        await record_poll_success(
            session,
            source_id=source.id,
            config_digest=source.config_digest,
            result=result,
            now=resources.clock(),
        )


async def _record_failure(resources: Resources, *, source: Source, message: str) -> None:
    async with resources.session_factory.begin() as session:
        await record_poll_failure(
            session, source_id=source.id, message=message, now=resources.clock()
        )
