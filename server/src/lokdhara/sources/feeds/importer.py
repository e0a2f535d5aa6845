"""One poll of a feed. An item that leaves the feed stays published."""

import asyncio
from http import HTTPStatus

from lokdhara.downloads import Download
from lokdhara.resources import Resources
from lokdhara.sources.downloads import download_source_url
from lokdhara.sources.feeds.conversion import convert_feed
from lokdhara.sources.models import SourceState
from lokdhara.sources.source import Source
from lokdhara.sources.status import PollResult
from lokdhara.sources.storage import store_items

CONDITIONAL_HEADER_BY_VALIDATOR = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}


async def import_feed(resources: Resources, *, source: Source) -> PollResult | None:
    """Import the feed's new and changed items. Return None if it answers 304 Not Modified."""
    download = await download_source_url(
        resources.http_client,
        source.config.url,
        headers=await _load_conditional_headers(resources, source=source),
    )
    if download.status_code == HTTPStatus.NOT_MODIFIED:
        return None
    download.raise_for_status()

    # A large feed takes seconds to parse, during which the event loop serves the other jobs.
    feed = await asyncio.to_thread(
        convert_feed, download.content, feed_url=download.url, source=source, now=resources.clock()
    )
    rejected_items = await store_items(resources, source=source, items=feed.items)
    return PollResult(
        item_count=len(feed.items) - len(rejected_items),
        skipped_items=feed.skipped_items + rejected_items,
        conditional_headers=_build_conditional_headers(download),
    )


async def _load_conditional_headers(resources: Resources, *, source: Source) -> dict[str, str]:
    async with resources.session_factory() as session:
        state = await session.get(SourceState, source.id)
    if state is None or state.config_digest != source.config_digest:
        return {}
    return state.conditional_headers


def _build_conditional_headers(download: Download) -> dict[str, str]:
    return {
        header_name: value
        for validator_name, header_name in CONDITIONAL_HEADER_BY_VALIDATOR.items()
        # A server in a Hindi locale can send a Last-Modified that no request header can carry.
        if (value := download.headers.get(validator_name)) and value.isascii()
    }
