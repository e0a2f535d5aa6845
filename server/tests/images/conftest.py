import pytest

from tests.factories import insert_category
from tests.publishing.bodies import build_article


@pytest.fixture
async def publish_image(publish_client, client, session, settings):
    """PUT an article whose lead image is `source_url`, and return the image's path."""
    settings.image_hosts = frozenset({"127.0.0.1"})
    await insert_category(session, id="national")

    async def publish_image(source_url, *, article_id="one", **fields):
        body = build_article(imageUrl=source_url, **fields)
        await publish_client.put(f"/publish/articles/{article_id}", json=body)
        return (await client.get(f"/articles/{article_id}")).json()["imageUrl"]

    return publish_image
