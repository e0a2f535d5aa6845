import asyncio
from collections import Counter

from sqlalchemy import func, select

from lokdhara.content.models import CountEvent
from tests.databases import refuse_connections, terminate_connections
from tests.factories import insert_article
from tests.waiting import wait_until


async def test_health_is_200_and_uncacheable_while_the_database_answers(client):
    response = await client.get("/health")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_routes_give_503_while_the_database_refuses_connections(client, database_url):
    await client.get("/health")

    async with refuse_connections(database_url):
        responses = [await client.get(path) for path in ("/articles", "/health")]

    for response in responses:
        assert (response.status_code, response.headers["Retry-After"]) == (503, "1")


async def test_first_request_after_an_outage_succeeds(client, database_url):
    await client.get("/articles")
    async with refuse_connections(database_url):
        await client.get("/articles")

    assert (await client.get("/articles")).status_code == 200


async def test_connections_dropped_under_load_lose_no_acknowledged_write(
    client, session, database_url
):
    article = await insert_article(session)
    status_counts = Counter()
    stop_event = asyncio.Event()

    async def post_reads():
        while not stop_event.is_set():
            response = await client.post(f"/articles/{article.id}/reads")
            status_counts[response.status_code] += 1

    async def wait_for_successes():
        expected_count = status_counts[204] + 30
        await wait_until(lambda: status_counts[204] >= expected_count)

    async with asyncio.TaskGroup() as task_group:
        for _ in range(8):
            task_group.create_task(post_reads())
        for _ in range(3):
            await wait_for_successes()
            await terminate_connections(database_url)
        await wait_for_successes()
        stop_event.set()

    event_count = await session.scalar(select(func.count()).select_from(CountEvent))
    assert set(status_counts) == {204, 503}
    # A connection can drop between a commit and its acknowledgement.
    assert status_counts[204] <= event_count <= status_counts.total()
