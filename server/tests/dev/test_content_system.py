import re
from datetime import timedelta

import feedparser
import httpx
import pytest
from fastapi import FastAPI

from dev.content.catalog import Catalog
from dev.content.system import create_content_router
from tests.clock import NOW

BASE_URL = "http://content.test"


def create_client(*, start_time=NOW):
    app = FastAPI()
    app.include_router(create_content_router(Catalog(base_url=BASE_URL, start_time=start_time)))
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL)


@pytest.fixture(scope="module")
async def client():
    async with create_client() as client:
        yield client


@pytest.mark.parametrize(
    ("source_id", "expected_version"),
    [
        ("en-articles", "rss20"),
        ("hi-articles", "atom10"),
        ("en-videos", "rss20"),
        ("hi-social", "rss20"),
    ],
)
async def test_feed_is_well_formed(client, source_id, expected_version):
    feed = feedparser.parse((await client.get(f"/feeds/{source_id}.xml")).content)

    assert (feed.version, bool(feed.bozo)) == (expected_version, False)


async def test_unchanged_feed_returns_304(client):
    etag = (await client.get("/feeds/en-articles.xml")).headers["ETag"]

    response = await client.get("/feeds/en-articles.xml", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_etag_of_an_earlier_start_returns_the_feed(client):
    etag = (await client.get("/feeds/en-articles.xml")).headers["ETag"]

    async with create_client(start_time=NOW + timedelta(days=1)) as later_client:
        response = await later_client.get("/feeds/en-articles.xml", headers={"If-None-Match": etag})

    assert response.status_code == 200


@pytest.mark.parametrize("lang", ["en", "hi"])
@pytest.mark.parametrize("collection", ["articles", "videos", "social"])
async def test_every_link_in_a_feed_has_a_page(client, lang, collection):
    feed_text = (await client.get(f"/feeds/{lang}-{collection}.xml")).text

    page_urls = set(re.findall(rf"{BASE_URL}/pages/[\w/-]+", feed_text))

    assert {(await client.get(url)).status_code for url in page_urls} == {200}


async def test_article_page_shows_the_body(client):
    response = await client.get("/pages/hi/articles/valley-line")

    assert "<h2>यात्रियों के लिए ज़रूरी बातें</h2>" in response.text


@pytest.mark.parametrize(
    "path", ["/feeds/unknown.xml", "/pages/en/articles/unknown", "/images/unknown.webp"]
)
async def test_unknown_resource_returns_404(client, path):
    assert (await client.get(path)).status_code == 404
