"""These tests end connections and processes, so each has a database and a pool of its own."""

from contextlib import aclosing
from dataclasses import replace

import pytest

from lokdhara.resources import create_resources
from tests.databases import create_migrated_database


@pytest.fixture
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture
async def resources(settings, clock):
    async with aclosing(replace(create_resources(settings), clock=clock)) as resources:
        yield resources


@pytest.fixture
def session_factory(resources):
    return resources.session_factory


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "process.log"


@pytest.fixture
def process_options(database_url, log_path):
    with log_path.open("wb") as log_file:
        yield {"environment": {"DATABASE_URL": database_url}, "log_file": log_file}
