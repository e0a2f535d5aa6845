"""Completes the sample content through the API, as a newsroom and its readers would."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass

import httpx

from dev.content.catalog import Catalog, get_item_id, is_in_feed
from dev.content.samples import LANGUAGES, CategorizedSample, SampleArticle
from dev.readiness import wait_until
from lokdhara.content.queries import RANKING_SIZE
from lokdhara.publishing.schemas import ArticleInput
from lokdhara.publishing.status import PublishStatus
from lokdhara.schemas import Language


@dataclass(frozen=True, kw_only=True)
class Ranking:
    path: str
    event_name: str
    count_field: str


MOST_READ = Ranking(path="/most-read", event_name="reads", count_field="readCount")
MOST_WATCHED = Ranking(path="/most-watched", event_name="views", count_field="viewCount")


async def seed_content(client: httpx.AsyncClient, catalog: Catalog) -> None:
    """Return once the API serves the samples, their image renditions and the rankings.

    `client` must send the publish token.
    """
    # The import comes first because it creates the categories.
    await wait_until(lambda: _are_feeds_imported(client, catalog), operation="Importing the feeds")
    for article in catalog.articles:
        if not is_in_feed(article):
            await _publish_article(client, catalog, article)
    await asyncio.gather(
        *(_fill_ranking(client, MOST_READ, catalog.articles, lang=lang) for lang in LANGUAGES),
        *(_fill_ranking(client, MOST_WATCHED, catalog.videos, lang=lang) for lang in LANGUAGES),
    )
    await wait_until(lambda: _are_images_rendered(client), operation="Rendering the images")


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
    ranking: Ranking,
    samples: Sequence[CategorizedSample],
    *,
    lang: Language,
) -> None:
    """Report the events of the samples that the ranking lacks, so that a restart adds none."""
    expected_counts = await _fetch_ranked_counts(client, ranking, lang=lang)
    for sample in sorted(samples, key=lambda sample: sample.event_count, reverse=True):
        if len(expected_counts) == RANKING_SIZE or sample.event_count == 0:
            break
        item_id = get_item_id(sample)
        item_path = f"/{sample.collection}/{item_id}"
        is_missing = sample.lang == lang and item_id not in expected_counts
        # A sample that was withdrawn in an earlier run answers 410.
        if is_missing and (await client.get(item_path)).is_success:
            for _ in range(sample.event_count):
                (await client.post(f"{item_path}/{ranking.event_name}")).raise_for_status()
            expected_counts[item_id] = sample.event_count

    # The worker aggregates events periodically, and a running app may add its own meanwhile.
    async def are_events_counted() -> bool:
        counts = await _fetch_ranked_counts(client, ranking, lang=lang)
        return len(counts) >= len(expected_counts) and all(
            count >= expected_counts.get(item_id, 0) for item_id, count in counts.items()
        )

    await wait_until(are_events_counted, operation=f"Counting the {ranking.event_name}")


async def _fetch_ranked_counts(
    client: httpx.AsyncClient, ranking: Ranking, *, lang: Language
) -> dict[str, int]:
    response = await client.get(ranking.path, params={"lang": lang})
    return {item["id"]: item[ranking.count_field] for item in response.raise_for_status().json()}
