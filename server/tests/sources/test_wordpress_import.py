import pytest
from sqlalchemy import func, select

from lokdhara.articles.models import Article
from lokdhara.sources.downloads import MAX_RESPONSE_BYTES
from tests.sources.api import fetch_only_article, fetch_source_status, list_titles
from tests.sources.sources_files import build_source_table
from tests.sources.wordpress_site import WordPressSite, build_error

CATEGORIES = [
    {"id": 2, "name": "Trade &amp; Industry", "slug": "trade", "parent": 0},
    {"id": 3, "name": "Hindi", "slug": "%e0%a4%a6%e0%a5%87%e0%a4%b6", "parent": 0},
    {"id": 4, "name": "Sport", "slug": "sport", "parent": 0},
    {"id": 5, "name": "Cricket", "slug": "cricket", "parent": 4},
]
CATEGORY_MAP = {"देश": "desh", "Trade & Industry": "business", "4": "sports"}


async def test_reads_date_gmt_as_utc(site, poll_sources, client):
    site.publish_post(101, date_gmt="2026-03-13T22:00:00")

    await poll_sources()

    assert (await fetch_only_article(client))["publishedAt"] == "2026-03-13T22:00:00Z"


async def test_title_is_plain_text(site, poll_sources, client):
    site.publish_post(101, title="India&#8217;s <em>R&#038;D</em> cost < 5 crore\x00\ud83d")

    await poll_sources()

    assert await list_titles(client) == ["India’s R&D cost < 5 crore"]


async def test_first_poll_imports_every_page(site, poll_sources, session):
    for post_id in range(1, 106):
        site.publish_post(post_id)

    await poll_sources()

    assert await session.scalar(select(func.count(Article.id))) == 105


async def test_page_past_end_ends_listing(site, poll_sources, publish_client, monkeypatch):
    monkeypatch.setattr("lokdhara.sources.wordpress.client.PAGE_SIZE", 1)
    site.sends_page_count = False
    site.publish_post(101)
    site.publish_post(102)

    await poll_sources()

    status = await fetch_source_status(publish_client)
    assert (status["lastError"], status["itemCount"]) == (None, 2)


async def test_idle_poll_requests_only_listing(site, poll_sources, http_server):
    site.publish_post(101)
    await poll_sources()
    http_server.requests.clear()

    await poll_sources()

    assert [request.query["_fields"] for request in http_server.requests] == ["id,modified_gmt"]


async def test_imports_edit(site, poll_sources, client):
    site.publish_post(101)
    await poll_sources()
    site.publish_post(101, title="Canal opens early", modified_gmt="2026-03-14T05:00:00")

    await poll_sources()

    assert await list_titles(client) == ["Canal opens early"]


async def test_imports_scheduled_post_modified_before_last_poll(site, poll_sources, client):
    site.publish_post(101)
    await poll_sources()
    site.publish_post(
        90, title="Scheduled", date_gmt="2026-03-14T09:00:00", modified_gmt="2026-03-01T09:00:00"
    )

    await poll_sources()

    assert await list_titles(client) == ["Scheduled", "Canal opens"]


@pytest.mark.parametrize(
    "fields",
    [
        {"content": {"rendered": "", "protected": True}},
        {"content": None},
        {"content": {"rendered": "<div>" * 201 + "Text"}},
        {"title": ""},
        {"link": "javascript:alert(1)"},
    ],
)
async def test_skips_only_protected_or_malformed_post(site, poll_sources, client, fields):
    site.publish_post(101, **fields)
    site.publish_post(102, title="Valid")

    await poll_sources()

    assert await list_titles(client) == ["Valid"]


async def test_skips_only_post_that_site_fails_to_render(site, poll_sources, client):
    site.publish_post(101)
    site.publish_post(102, title="Valid")
    site.failing_post_ids = {101}

    await poll_sources()

    assert await list_titles(client) == ["Valid"]


async def test_skips_only_post_that_exceeds_the_response_limit(site, poll_sources, client):
    site.publish_post(101, content={"rendered": "A" * MAX_RESPONSE_BYTES})
    site.publish_post(102, title="Valid")

    await poll_sources()

    assert await list_titles(client) == ["Valid"]


async def test_body_starts_with_caption_of_featured_image(site, poll_sources, client):
    media = {"source_url": f"{site.url}a.jpg", "caption": {"rendered": "<p>Photo: PTI</p>\n"}}
    site.publish_post(101, _embedded={"wp:featuredmedia": [media]})

    await poll_sources()

    article = await fetch_only_article(client)
    assert article["bodyHtml"].startswith("<figure><figcaption>Photo: PTI</figcaption></figure>")


async def test_imports_featured_image_with_alt_text(site, poll_sources, client):
    media = {"source_url": f"{site.url}uploads/नहर.jpg", "alt_text": "The lock gates"}
    site.publish_post(101, _embedded={"wp:featuredmedia": [media]})

    await poll_sources()

    article = await fetch_only_article(client)
    assert article["imageUrl"].startswith("/images/")
    assert article["imageAlt"] == "The lock gates"


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"_embedded": {"wp:featuredmedia": [build_error(401, "rest_forbidden")]}},
        {"_embedded": {"wp:featuredmedia": [{"name": "News", "url": "/", "routes": {}}]}},
        {"_embedded": {"wp:featuredmedia": [{"source_url": False}]}},
    ],
)
async def test_imports_post_without_usable_featured_media(site, poll_sources, client, fields):
    site.publish_post(101, **fields)

    await poll_sources()

    assert (await fetch_only_article(client))["imageUrl"] is None


@pytest.mark.parametrize(
    ("category_ids", "lang", "expected_category_id"),
    [
        pytest.param([2], "en", "business", id="name"),
        pytest.param([3], "hi", "desh", id="Hindi slug"),
        pytest.param([4], "en", "sports", id="id"),
        pytest.param([5], "en", "sports", id="parent"),
        pytest.param([2, 3, 4], "hi", "desh", id="first key"),
        pytest.param([1], "en", "national", id="default"),
    ],
)
async def test_category_map_selects_category_and_language(
    site, configure_sources, poll_sources, client, category_ids, lang, expected_category_id
):
    configure_sources(
        build_source_table(format="wordpress", url=site.url, category_map=CATEGORY_MAP)
    )
    site.categories = CATEGORIES
    site.publish_post(101, categories=category_ids)

    await poll_sources()

    assert (await fetch_only_article(client, lang=lang))["categoryId"] == expected_category_id


async def test_same_post_id_on_two_sites_gives_two_articles(
    site, http_server, configure_sources, poll_sources, client
):
    radio_site = WordPressSite(http_server, path="/radio")
    configure_sources(
        build_source_table(format="wordpress", url=site.url),
        build_source_table(format="wordpress", url=radio_site.url, id="radio"),
    )
    site.publish_post(101, title="Television")
    radio_site.publish_post(101, title="Radio")

    await poll_sources()

    assert sorted(await list_titles(client)) == ["Radio", "Television"]


async def test_accepts_api_url_as_site_url(site, configure_sources, poll_sources, client):
    configure_sources(build_source_table(format="wordpress", url=f"{site.url}wp-json/wp/v2/posts"))
    site.publish_post(101)

    await poll_sources()

    assert await list_titles(client) == ["Canal opens"]


async def test_status_names_html_response(site, http_server, poll_sources, publish_client):
    http_server.set_reply(site.posts_path, body="<html>", headers={"Content-Type": "text/html"})

    await poll_sources()

    assert "invalid JSON (text/html)" in (await fetch_source_status(publish_client))["lastError"]
