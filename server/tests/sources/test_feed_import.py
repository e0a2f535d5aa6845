import gzip
from datetime import timedelta

import pytest
from sqlalchemy import delete, func, select

from lokdhara.articles.models import Article
from lokdhara.sources import downloads
from tests.http_server import Reply
from tests.sources.api import fetch_only_article, fetch_source_status, list_articles, list_titles
from tests.sources.feed_documents import build_item, build_rss
from tests.sources.sources_files import build_source_table

FIRST_POLL_TIME = "2026-03-14T09:30:00Z"
FAILURES = {
    "an HTML page": {"body": "<!DOCTYPE html><html><title>Database error</title></html>"},
    "an empty document": {"body": ""},
    "HTTP status 429": {"status": 429},
    "ReadError": {"resets_connection": True},
    "exceeds 20971520 bytes": {
        "body": gzip.compress(b" " * (downloads.MAX_RESPONSE_BYTES + 1)),
        "headers": {"Content-Encoding": "gzip"},
    },
}


@pytest.fixture(autouse=True)
def feed_url(http_server, configure_sources):
    url = http_server.get_url("/feed")
    configure_sources(build_source_table(url=url))
    return url


@pytest.fixture
def import_items(http_server, poll_sources):
    async def serve_and_poll(*items):
        http_server.set_reply("/feed", body=build_rss(*items))
        await poll_sources()

    return serve_and_poll


def serve_with_etag(http_server, *items):
    def answer_request(request):
        if request.headers["If-None-Match"] == '"v1"':
            return Reply(status=304)
        return Reply(body=build_rss(*items), headers={"ETag": '"v1"'})

    http_server.set_handler("/feed", answer_request)


async def correct_title(publish_client, title):
    article = await fetch_only_article(publish_client)
    field_names = ["lang", "categoryId", "bodyHtml", "publishedAt", "shareUrl"]
    body = {name: article[name] for name in field_names} | {"title": title}
    (await publish_client.put(f"/publish/articles/{article['id']}", json=body)).raise_for_status()


async def test_imports_article(import_items, client):
    await import_items(build_item(content="<p>Water reached five villages.</p>"))

    article = await fetch_only_article(client)
    assert article["title"] == "Canal opens"
    assert article["categoryName"] == "National"
    assert article["bodyHtml"] == "<p>Water reached five villages.</p>"
    assert article["publishedAt"] == "2026-03-14T04:30:00Z"


async def test_imports_video(configure_sources, feed_url, import_items, client):
    configure_sources(build_source_table(url=feed_url, kind="video", default_category="bulletins"))

    await import_items(build_item('<media:content url="/canal.m3u8" duration="95"/>'))

    [video] = (await client.get("/videos")).json()["items"]
    assert (video["categoryName"], video["durationSec"]) == ("Bulletins", 95)


async def test_imports_social_post(configure_sources, feed_url, import_items, client):
    configure_sources(
        build_source_table(url=feed_url, kind="social", lang="hi", default_category=None)
    )

    await import_items(build_item(title=None, description="नहर खुल गई"))

    [post] = (await client.get("/social?account=hi")).json()
    assert post["text"] == "नहर खुल गई"


@pytest.mark.parametrize("content_type", ["text/xml", "text/html", "text/xml; charset=ISO-8859-1"])
async def test_reads_hindi_under_inaccurate_content_type(
    http_server, poll_sources, client, content_type
):
    document = build_rss(build_item(title="नहर खुली, पहला पाठ"))
    http_server.set_reply("/feed", body=document, headers={"Content-Type": content_type})

    await poll_sources()

    assert await list_titles(client) == ["नहर खुली, पहला पाठ"]


async def test_creates_categories_in_file_order(import_items, client):
    await import_items()

    categories = (await client.get("/categories?section=read&lang=en")).json()
    assert [category["name"] for category in categories] == ["National", "Sports", "Business"]


async def test_first_category_map_key_wins(configure_sources, feed_url, import_items, client):
    category_map = {"trade & industry": "business", "cricket": "sports"}
    configure_sources(build_source_table(url=feed_url, category_map=category_map))

    await import_items(
        build_item("<category>Cricket</category><category>Trade &amp; Industry</category>")
    )

    assert (await fetch_only_article(client))["categoryId"] == "business"


async def test_updates_changed_item_without_guid(import_items, client):
    await import_items(build_item(title="Canal opens"))

    await import_items(build_item(title="Canal opens early"))

    assert await list_titles(client) == ["Canal opens early"]


async def test_keeps_item_that_left_feed(import_items, client):
    await import_items(build_item())

    await import_items()

    assert await list_titles(client) == ["Canal opens"]


async def test_unchanged_item_keeps_newsroom_correction(import_items, client, publish_client):
    await import_items(build_item())
    await correct_title(publish_client, "Corrected")

    await import_items(build_item())

    assert await list_titles(client) == ["Corrected"]


async def test_new_image_host_keeps_newsroom_correction(
    import_items, client, publish_client, settings
):
    item = build_item('<media:content url="https://cdn.example/a.jpg"/>')
    await import_items(item)
    await correct_title(publish_client, "Corrected")
    settings.image_hosts = frozenset({"cdn.example"})

    await import_items(item)

    assert await list_titles(client) == ["Corrected"]


async def test_new_category_map_keeps_newsroom_correction(
    configure_sources, feed_url, import_items, client, publish_client
):
    await import_items(build_item(category="Cricket"))
    await correct_title(publish_client, "Corrected")
    configure_sources(build_source_table(url=feed_url, category_map={"Cricket": "sports"}))

    await import_items(build_item(category="Cricket"))

    assert await list_titles(client) == ["Corrected"]


async def test_edit_at_source_replaces_newsroom_correction(import_items, client, publish_client):
    await import_items(build_item())
    await correct_title(publish_client, "Corrected")

    await import_items(build_item(title="Canal opens early"))

    assert await list_titles(client) == ["Canal opens early"]


async def test_changed_item_stays_withdrawn(import_items, client, publish_client):
    await import_items(build_item())
    [article] = await list_articles(client)
    await publish_client.delete(f"/publish/articles/{article['id']}")

    await import_items(build_item(title="Canal opens early"))

    assert (await client.get(f"/articles/{article['id']}")).status_code == 410


@pytest.mark.parametrize("date", [None, "Sat, 14 Mar 2026 15:00:00 GMT", "yesterday evening"])
async def test_missing_future_or_unreadable_date_stays_at_first_seen_time(
    import_items, client, clock, date
):
    await import_items(build_item(pubDate=date))
    clock.now += timedelta(days=1)

    await import_items(build_item(pubDate=date, title="Canal opens early"))

    assert (await fetch_only_article(client))["publishedAt"] == FIRST_POLL_TIME


async def test_undated_item_does_not_return_after_purge(import_items, client, clock, session):
    await import_items(build_item(pubDate=None))
    clock.now += timedelta(days=16)
    await session.execute(delete(Article))
    await session.commit()

    await import_items(build_item(pubDate=None, title="Canal opens early"))

    assert await list_titles(client) == []


async def test_expired_item_returns_with_new_date(import_items, client, clock):
    await import_items(build_item())
    clock.now += timedelta(days=31)

    await import_items(build_item(pubDate="2026-04-14T04:30:00Z"))

    assert (await fetch_only_article(client))["publishedAt"] == "2026-04-14T04:30:00Z"


async def test_does_not_store_item_older_than_retention(import_items, session):
    await import_items(build_item(pubDate="2026-02-01T04:30:00Z"))

    assert await session.scalar(select(func.count(Article.id))) == 0


async def test_paging_reaches_25_items_with_one_timestamp(import_items, client):
    await import_items(*(build_item(guid=f"story-{index}") for index in range(25)))

    first_page = (await client.get("/articles")).json()
    articles = first_page["items"] + await list_articles(client, before=first_page["nextCursor"])

    assert len(articles) == len({article["id"] for article in articles}) == 25


async def test_status_lists_skipped_item_with_reason(import_items, publish_client):
    await import_items(build_item(guid="broken", link=None), build_item())

    status = await fetch_source_status(publish_client)
    assert status["itemCount"] == 1
    assert status["skippedItems"] == [{"reference": "broken", "reason": "no http or https link"}]


async def test_status_lists_source_before_first_poll(publish_client):
    status = await fetch_source_status(publish_client)

    assert (status["id"], status["lastAttemptAt"]) == ("website", None)


@pytest.mark.parametrize("cause", FAILURES)
async def test_status_names_cause_of_failure(http_server, poll_sources, publish_client, cause):
    http_server.set_reply("/feed", **FAILURES[cause])

    await poll_sources()

    assert cause in (await fetch_source_status(publish_client))["lastError"]


async def test_slow_response_times_out(http_server, poll_sources, publish_client, monkeypatch):
    monkeypatch.setattr(downloads, "TIMEOUT_SECONDS", 0.2)
    http_server.set_reply("/feed", body=build_rss(), byte_delay_seconds=0.05)

    await poll_sources()

    assert (await fetch_source_status(publish_client))["lastError"] == "timeout after 0.2 seconds"


@pytest.mark.parametrize("cause", FAILURES)
async def test_failure_keeps_stored_items(http_server, import_items, poll_sources, client, cause):
    await import_items(build_item())
    http_server.set_reply("/feed", **FAILURES[cause])

    await poll_sources()

    assert await list_titles(client) == ["Canal opens"]


async def test_success_clears_last_error(http_server, import_items, poll_sources, publish_client):
    http_server.set_reply("/feed", status=503)
    await poll_sources()

    await import_items(build_item())

    assert (await fetch_source_status(publish_client))["lastError"] is None


async def test_sends_validators_of_previous_response(http_server, poll_sources):
    validators = {"ETag": '"v1"', "Last-Modified": "Sat, 14 Mar 2026 04:30:00 GMT"}
    http_server.set_reply("/feed", body=build_rss(), headers=validators)
    await poll_sources()

    await poll_sources()

    headers = http_server.requests[-1].headers
    assert [headers["If-None-Match"], headers["If-Modified-Since"]] == list(validators.values())


async def test_304_is_success_that_keeps_item_count(
    http_server, poll_sources, publish_client, clock
):
    serve_with_etag(http_server, build_item())
    await poll_sources()
    clock.now += timedelta(minutes=1)

    await poll_sources()

    status = await fetch_source_status(publish_client)
    assert (status["lastSuccessAt"], status["itemCount"]) == ("2026-03-14T09:31:00Z", 1)


async def test_new_category_map_applies_to_unmodified_feed(
    http_server, configure_sources, feed_url, poll_sources, client
):
    serve_with_etag(http_server, build_item(category="Cricket"))
    await poll_sources()
    configure_sources(build_source_table(url=feed_url, category_map={"Cricket": "sports"}))

    await poll_sources()

    assert (await fetch_only_article(client))["categoryId"] == "sports"


async def test_new_image_host_applies_to_unmodified_feed(
    http_server, poll_sources, client, settings
):
    serve_with_etag(http_server, build_item('<media:content url="https://cdn.example/a.jpg"/>'))
    await poll_sources()
    assert (await fetch_only_article(client))["imageUrl"] is None
    settings.image_hosts = frozenset({"cdn.example"})

    await poll_sources()

    assert (await fetch_only_article(client))["imageUrl"].startswith("/images/")
