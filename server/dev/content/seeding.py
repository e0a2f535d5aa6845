"""Completes the sample content through the API, as a newsroom and its readers would."""

import httpx

from dev.content.catalog import Catalog, get_item_id, is_in_feed
from dev.content.rankings import fill_rankings
from dev.content.samples import SampleArticle
from dev.readiness import wait_until
from lokdhara.publishing.schemas import ArticleInput
from lokdhara.publishing.status import PublishStatus


async def seed_content(client: httpx.AsyncClient, catalog: Catalog) -> None:
    """Return once the API serves the samples, their image renditions and the rankings.

    `client` must send the publish token.
    """
    # The import comes first because it creates the categories.
    await wait_until(lambda: _are_feeds_imported(client, catalog), operation="Importing the feeds")
    for article in catalog.articles:
        if not is_in_feed(article):
            await _publish_corrected_article(client, catalog, article)
    await fill_rankings(client, catalog)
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


async def _publish_corrected_article(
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
    body = article_input.model_dump(mode="json")
    # Only a change after publication sets updatedAt.
    for version in (body | {"correctionNote": None}, body):
        response = await client.put(f"/publish/articles/{get_item_id(article)}", json=version)
        response.raise_for_status()
