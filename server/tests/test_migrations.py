import asyncio

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import inspect

from lokdhara.database import Base, create_database_engine
from lokdhara.migrations import create_alembic_config
from tests.databases import create_migrated_database


@pytest.fixture
async def downgraded_database_url():
    async with create_migrated_database() as url:
        await asyncio.to_thread(command.downgrade, create_alembic_config(url), "base")
        yield url


async def get_table_names(database_url):
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        names = await connection.run_sync(lambda bind: inspect(bind).get_table_names())
    await engine.dispose()
    return set(names) - {"alembic_version"}


def test_migrations_have_a_single_head(database_url):
    scripts = ScriptDirectory.from_config(create_alembic_config(database_url))

    assert len(scripts.get_heads()) == 1


async def test_migrated_schema_matches_the_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(
            lambda bind: compare_metadata(MigrationContext.configure(bind), Base.metadata)
        )

    assert differences == []


async def test_downgrade_to_base_drops_every_table(downgraded_database_url):
    assert await get_table_names(downgraded_database_url) == set()


async def test_upgrade_after_a_downgrade_creates_every_table(downgraded_database_url):
    await asyncio.to_thread(command.upgrade, create_alembic_config(downgraded_database_url), "head")

    assert await get_table_names(downgraded_database_url) == set(Base.metadata.tables)
