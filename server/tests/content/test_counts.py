import asyncio
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import select, update

from lokdhara.articles.models import Article
from lokdhara.content.counts import insert_count_event
from lokdhara.content.jobs import update_counts
from lokdhara.content.models import ItemCount
from tests.clock import NOW
from tests.factories import insert_article, insert_video


@pytest.fixture
def record_events(client, resources, kind):
    async def record_events(item, event_count):
        for _ in range(event_count):
            response = await client.post(f"{kind.path}/{item.id}/{kind.count_segment}")
            assert response.status_code == 204
        await update_counts(resources)

    return record_events


async def get_count(client, kind, item):
    return (await client.get(f"{kind.path}/{item.id}")).json()[kind.count_field]


async def get_ranked_ids(client, kind, lang="en"):
    response = await client.get(kind.ranking_path, params={"lang": lang})
    return [item["id"] for item in response.json()]


async def get_aggregated_read_count(client, resources, article):
    await update_counts(resources)
    return (await client.get(f"/articles/{article.id}")).json()["readCount"]


async def test_count_accumulates_across_aggregations(client, kind, insert_item, record_events):
    item = await insert_item()

    await record_events(item, 2)
    await record_events(item, 3)

    assert await get_count(client, kind, item) == 5


async def test_count_keeps_events_older_than_24_hours(
    client, clock, kind, insert_item, record_events
):
    item = await insert_item()
    await record_events(item, 2)
    clock.now += timedelta(days=2)

    await record_events(item, 1)

    assert await get_count(client, kind, item) == 3


async def test_event_under_embargo_is_ignored(client, clock, kind, insert_item, record_events):
    item = await insert_item(published_at=NOW + timedelta(minutes=1))

    await record_events(item, 1)

    clock.now = item.published_at
    assert await get_count(client, kind, item) == 0


async def test_ranking_has_the_ten_highest_counts(client, kind, insert_item, record_events):
    for event_count in range(1, 12):
        await record_events(await insert_item(id=str(event_count)), event_count)

    assert await get_ranked_ids(client, kind) == [str(count) for count in range(11, 1, -1)]


async def test_ranking_is_per_language(client, kind, insert_item, record_events):
    await record_events(await insert_item(id="english", lang="en"), 2)
    await record_events(await insert_item(id="hindi", lang="hi"), 1)

    assert await get_ranked_ids(client, kind, "hi") == ["hindi"]


@pytest.mark.parametrize(
    ("elapsed", "expected_ids"),
    [(timedelta(hours=24), ["earlier", "later"]), (timedelta(hours=24, seconds=1), ["later"])],
)
async def test_ranking_counts_only_the_last_24_hours(
    client, clock, kind, insert_item, record_events, elapsed, expected_ids
):
    earlier_item = await insert_item(id="earlier")
    await record_events(earlier_item, 2)
    await record_events(earlier_item, 1)
    clock.now += elapsed

    await record_events(await insert_item(id="later"), 1)

    assert await get_ranked_ids(client, kind) == expected_ids


async def test_ranking_omits_a_withdrawn_item(client, session, kind, insert_item, record_events):
    await record_events(await insert_item(), 1)

    await session.execute(update(kind.model).values(withdrawn_at=NOW))

    assert await get_ranked_ids(client, kind) == []


async def test_view_does_not_count_for_an_article_with_the_same_id(client, session, resources):
    article = await insert_article(session, id="launch")
    await insert_video(session, id="launch")

    await client.post("/videos/launch/views")

    assert await get_aggregated_read_count(client, resources, article) == 0


async def test_counts_1000_reads_an_hour_per_client_address(app, client, session, resources):
    article = await insert_article(session)
    url = f"http://api.test/articles/{article.id}/reads"
    other_transport = httpx.ASGITransport(app, client=("192.0.2.7", 1))

    statuses = {(await client.post(url)).status_code for _ in range(1005)}
    async with httpx.AsyncClient(transport=other_transport) as other_client:
        await other_client.post(url)

    assert statuses == {204}
    assert await get_aggregated_read_count(client, resources, article) == 1001


async def test_backlog_is_aggregated_in_batches(client, session, resources, monkeypatch):
    monkeypatch.setattr("lokdhara.content.counts.MAX_BATCH_SIZE", 2)
    article = await insert_article(session)
    for _ in range(3):
        await client.post(f"/articles/{article.id}/reads")

    counts = [await get_aggregated_read_count(client, resources, article) for _ in range(2)]

    assert counts == [2, 3]


@pytest.mark.commits
async def test_read_waits_for_no_row_lock(client, session, resources):
    article = await insert_article(session)
    await client.post(f"/articles/{article.id}/reads")
    await update_counts(resources)
    await insert_count_event(session, model=Article, item_id=article.id, now=NOW)
    await session.execute(select(Article).with_for_update())
    await session.execute(select(ItemCount).with_for_update())

    async with asyncio.timeout(10):
        response = await client.post(f"/articles/{article.id}/reads")

    assert response.status_code == 204


@pytest.mark.commits
async def test_aggregation_loses_no_concurrent_read(client, session, resources):
    article = await insert_article(session)

    reads = asyncio.gather(*(client.post(f"/articles/{article.id}/reads") for _ in range(100)))
    while not reads.done():
        await update_counts(resources)
    await reads

    assert await get_aggregated_read_count(client, resources, article) == 100
