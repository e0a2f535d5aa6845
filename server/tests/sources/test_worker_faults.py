"""`lokdhara worker` as a child process, importing from loopback feeds."""

import asyncio

import pytest
from sqlalchemy import func, select

from lokdhara.articles.models import Article
from lokdhara.clock import get_system_time
from lokdhara.sources.items import derive_item_id
from lokdhara.sources.models import ImportRecord, SourceState
from tests.http_server import Reply
from tests.processes import start_process
from tests.sources.feed_documents import build_item, build_rss
from tests.sources.sources_files import build_source_table
from tests.waiting import wait_until

pytestmark = pytest.mark.commits

GUIDS = [f"story-{index:02}" for index in range(20)]
FEED_DOCUMENT = build_rss(*(build_item(guid=guid, title=guid, pubDate=None) for guid in GUIDS))
# More than the connections in the worker's database pool.
HANGING_SOURCE_COUNT = 25


@pytest.fixture(autouse=True)
def feed_url(http_server, configure_sources):
    def answer_request(request):
        if request.headers["If-None-Match"]:
            return Reply(status=304)
        return Reply(body=FEED_DOCUMENT, headers={"ETag": '"v1"'})

    url = http_server.set_handler("/feed", answer_request)
    configure_sources(build_source_table(url=url))
    return url


def start_worker(settings):
    environment = {
        "DATABASE_URL": settings.database_url.get_secret_value(),
        "SOURCES_FILE": str(settings.sources_file),
    }
    return start_process("lokdhara", "worker", environment=environment)


async def list_stored_titles(session):
    return list(await session.scalars(select(Article.title).order_by(Article.title)))


async def wait_for_successful_poll(session):
    statement = select(SourceState.last_success_at).filter_by(id="website")
    await wait_until(lambda: session.scalar(statement))


async def test_next_worker_completes_import_of_killed_worker(settings, session, session_factory):
    # An uncommitted record for the eleventh item blocks the first worker in mid-import.
    async with session_factory() as blocking_session:
        item_id = derive_item_id(source_id="website", guid=GUIDS[10])
        blocking_session.add(
            ImportRecord(item_id=item_id, source_id="", guid="", published_at=get_system_time())
        )
        await blocking_session.flush()
        async with start_worker(settings) as worker:
            await wait_until(lambda: session.scalar(select(func.count(Article.id) == 10)))
            worker.kill()

    async with start_worker(settings):
        await wait_for_successful_poll(session)

    assert await list_stored_titles(session) == GUIDS


async def test_two_workers_store_each_item_once(settings, session):
    async with start_worker(settings), start_worker(settings):
        await wait_for_successful_poll(session)

    assert await list_stored_titles(session) == GUIDS


async def test_concurrent_polls_without_job_lock_store_each_item_once(poll_sources, session):
    await asyncio.gather(poll_sources(), poll_sources(), poll_sources())

    assert await list_stored_titles(session) == GUIDS


async def test_hanging_sources_do_not_delay_another(
    settings, session, http_server, configure_sources, feed_url
):
    hanging_url = http_server.set_reply("/hanging", delay_seconds=600)
    hanging_tables = [
        build_source_table(id=f"hanging-{index}", url=hanging_url)
        for index in range(HANGING_SOURCE_COUNT)
    ]
    configure_sources(*hanging_tables, build_source_table(url=feed_url))

    async with start_worker(settings):
        await wait_for_successful_poll(session)

    assert list(await session.scalars(select(SourceState.id))) == ["website"]
