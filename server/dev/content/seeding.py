"""Completes the sample content through the API, as a newsroom and its readers would."""

import asyncio
import time
from collections.abc import Awaitable, Callable, Sequence

import httpx

from dev.content.catalog import Catalog, get_item_id, is_in_feed
from dev.content.samples import LANGUAGES, CategorizedSample, SampleArticle
from dev.errors import StartupError
from lokdhara.content.queries import RANKING_SIZE
from lokdhara.publishing.schemas import ArticleInput
from lokdhara.publishing.status import PublishStatus

POLL_INTERVAL_SECONDS = 0.2
# Longer than the import interval, so that one failed import is retried.
POLL_TIMEOUT_SECONDS = 90


async def seed_content(client: httpx.AsyncClient, catalog: Catalog) -> None:
    """Return once the API serves the samples, their image renditions and the rankings.

    `client` must send the publish token.
    """
    # The import comes first because it creates the categories.
    await _wait_until(lambda: _are_feeds_imported(client, catalog), operation="Importing the feeds")
    for article in catalog.articles:
        if not is_in_feed(article):
            await _publish_article(client, catalog, article)
    ranking_coroutines = []
    for lang in LANGUAGES:
        articles = [article for article in catalog.articles if article.lang == lang]
        videos = [video for video in catalog.videos if video.lang == lang]
        ranking_coroutines += [
            _fill_ranking(client, f"/most-read?lang={lang}", articles, event_name="reads"),
            _fill_ranking(client, f"/most-watched?lang={lang}", videos, event_name="views"),
        ]
    await asyncio.gather(*ranking_coroutines)
    await _wait_until(lambda: _are_images_rendered(client), operation="Rendering the images")


async def _are_feeds_imported(client: httpx.AsyncClient, catalog: Catalog) -> bool:
    status = await _fetch_publish_status(client)
    return all(
        source.last_success_at is not None and source.last_success_at >= catalog.start_time
        for source in status.sources
    )


async def _are_images_rendered(client: httpx.AsyncClient) -> bool:
    status = await _fetch_publish_status(client)
    return status.images.pending_count == 0


async def _fetch_publish_status(client: httpx.AsyncClient) -> PublishStatus:
    response = await client.get("/publish/status")
    return PublishStatus.model_validate(response.raise_for_status().json())


async def _publish_article(
    client: httpx.AsyncClient, catalog: Catalog, article: SampleArticle
) -> None:
    article_input = ArticleInput(
        lang=article.lang,
        category_id=article.category.id,
        title=article.title,
        summary=article.summary,
        body_html=catalog.get_body_html(article),
        image_url=catalog.get_image_url(article),
        image_alt=article.image_alt,
        correction_note=article.correction_note,
        published_at=catalog.get_publication_time(article),
        share_url=catalog.get_page_url(article),
    )
    response = await client.put(
        f"/publish/articles/{get_item_id(article)}",
        json=article_input.model_dump(mode="json"),
    )
    response.raise_for_status()


async def _fill_ranking(
    client: httpx.AsyncClient,
    ranking_url: str,
    samples: Sequence[CategorizedSample],
    *,
    event_name: str,
) -> None:
    """Report the events of the samples that the ranking lacks, so that a restart adds none."""
    ranked_ids = await _fetch_ranked_ids(client, ranking_url)
    if len(ranked_ids) >= RANKING_SIZE:
        return

    for sample in samples:
        item_id = get_item_id(sample)
        item_path = f"/{sample.collection}/{item_id}"
        is_missing = sample.event_count > 0 and item_id not in ranked_ids
        # A sample that was withdrawn in an earlier run stays withdrawn.
        if is_missing and (await client.get(item_path)).is_success:
            for _ in range(sample.event_count):
                (await client.post(f"{item_path}/{event_name}")).raise_for_status()
            ranked_ids.add(item_id)

    async def is_ranking_complete() -> bool:
        served_ids = await _fetch_ranked_ids(client, ranking_url)
        return len(served_ids) >= min(len(ranked_ids), RANKING_SIZE)

    await _wait_until(is_ranking_complete, operation=f"Counting the {event_name}")


async def _fetch_ranked_ids(client: httpx.AsyncClient, ranking_url: str) -> set[str]:
    response = await client.get(ranking_url)
    return {item["id"] for item in response.raise_for_status().json()}


async def _wait_until(is_done: Callable[[], Awaitable[bool]], *, operation: str) -> None:
    deadline = time.monotonic() + POLL_TIMEOUT_SECONDS
    while not await is_done():
        if time.monotonic() > deadline:
            raise StartupError(
                f"{operation} took more than {POLL_TIMEOUT_SECONDS} s. "
                "See the warnings above, or run with --reset."
            )
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
