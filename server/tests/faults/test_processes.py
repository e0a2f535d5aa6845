import asyncio
import json
import signal

import httpx
import pytest
from sqlalchemy import text

from lokdhara.clock import get_system_time
from tests.databases import create_temporary_database, refuse_connections
from tests.factories import insert_article
from tests.processes import start_api, start_process
from tests.waiting import wait_until


@pytest.mark.parametrize(
    "command",
    [("lokdhara", "worker"), ("uvicorn", "lokdhara.main:create_app", "--factory", "--port", "0")],
)
async def test_invalid_setting_ends_start_up_with_one_line(process_options, log_path, command):
    process_options["environment"]["PUBLISH_TOKEN"] = "short"

    async with start_process(*command, **process_options) as process:
        assert await process.wait() == 1

    [line] = log_path.read_text().splitlines()
    assert line.startswith("Invalid setting: PUBLISH_TOKEN: ")


async def test_migrate_reports_a_refused_connection_in_one_line(
    database_url, process_options, log_path
):
    async with (
        refuse_connections(database_url),
        start_process("lokdhara", "migrate", **process_options) as process,
    ):
        assert await process.wait() == 1

    [line] = log_path.read_text().splitlines()
    assert line.startswith("Cannot connect to DATABASE_URL: ")


async def test_concurrent_migrations_both_succeed(process_options):
    async with create_temporary_database() as empty_database_url:
        process_options["environment"]["DATABASE_URL"] = empty_database_url
        async with (
            start_process("lokdhara", "migrate", **process_options) as first,
            start_process("lokdhara", "migrate", **process_options) as second,
        ):
            assert (await first.wait(), await second.wait()) == (0, 0)


async def test_worker_exits_with_status_0_on_sigterm(process_options, log_path):
    async with start_process("lokdhara", "worker", **process_options) as process:
        await wait_until(lambda: "worker_started" in log_path.read_text())

        process.send_signal(signal.SIGTERM)

        assert await process.wait() == 0


async def test_api_finishes_a_request_in_flight_on_sigterm(session, process_options, log_path):
    waiter_query = text(
        "SELECT count(*) FROM pg_locks WHERE relation = 'articles'::regclass AND NOT granted"
    )
    async with start_api(**process_options) as api, httpx.AsyncClient(timeout=60) as client:
        await session.execute(text("LOCK TABLE articles"))
        request = asyncio.create_task(client.get(f"{api.url}/articles"))
        await wait_until(lambda: session.scalar(waiter_query))

        api.process.send_signal(signal.SIGTERM)
        await wait_until(lambda: "Shutting down" in log_path.read_text())
        await session.rollback()

        assert (await request).status_code == 200


async def test_api_logs_json_without_request_data(database_url, process_options, log_path):
    secret = "secret" * 6
    process_options["environment"]["PUBLISH_TOKEN"] = secret
    feedback = {
        "id": "0b9f6f0e-4c1d-4f6a-9d55-3f1f2a7c8e11",
        "type": "bug",
        "message": secret,
        "appVersion": "1.0.0",
        "device": "Pixel 8",
    }

    async with (
        start_api(**process_options) as api,
        httpx.AsyncClient(base_url=api.url) as client,
        refuse_connections(database_url),
    ):
        await client.post("/feedback", json=feedback)
        await client.delete(f"/devices/{secret}")
        await client.get("/publish/status", headers={"Authorization": f"Bearer {secret}"})

    events = [json.loads(line)["event"] for line in log_path.read_text().splitlines()]
    assert events.count("database_unavailable") == 3
    assert secret not in log_path.read_text()


async def test_cached_article_is_withdrawn_within_5_seconds(
    session, publish_client, clock, process_options
):
    clock.now = get_system_time()
    article = await insert_article(session, published_at=clock.now)

    async with start_api(**process_options) as other_api, httpx.AsyncClient(timeout=60) as client:
        url = f"{other_api.url}/articles/{article.id}"
        first_response = await client.get(url)
        await publish_client.delete(f"/publish/articles/{article.id}")
        cdn_seconds = int(first_response.headers["Cache-Control"].rpartition("s-maxage=")[2])
        await asyncio.sleep(5 - cdn_seconds)

        assert (first_response.status_code, (await client.get(url)).status_code) == (200, 410)
