import asyncpg
import pytest

from dev.database import check_database_server, prepare_database
from dev.errors import StartupError
from tests.databases import create_temporary_database


@pytest.fixture
async def database_url():
    async with create_temporary_database() as url:
        await prepare_database(url, reset=False)
        yield url


async def fetch_value(database_url, statement):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetchval(statement)
    finally:
        await connection.close()


@pytest.mark.parametrize(("reset", "expected_row_count"), [(False, 1), (True, 0)])
async def test_only_reset_deletes_rows(database_url, reset, expected_row_count):
    await fetch_value(
        database_url,
        "INSERT INTO count_events (kind, item_id, occurred_at) VALUES ('article', 'a', now())",
    )

    await prepare_database(database_url, reset=reset)

    row_count = await fetch_value(database_url, "SELECT count(*) FROM count_events")
    assert row_count == expected_row_count


async def test_unknown_revision_raises_error_that_suggests_reset(database_url):
    await fetch_value(database_url, "UPDATE alembic_version SET version_num = 'other_branch'")

    with pytest.raises(StartupError, match="Run with --reset"):
        await prepare_database(database_url, reset=False)


async def test_connection_error_omits_the_password(closed_port):
    with pytest.raises(StartupError) as error_info:
        await check_database_server(f"postgresql://user:s3cret@127.0.0.1:{closed_port}/news")

    assert "s3cret" not in str(error_info.value)
