"""Creates and migrates the development database."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from alembic import command
from alembic.util import CommandError
from sqlalchemy import make_url

from dev.errors import StartupError
from lokdhara.database import CONNECT_TIMEOUT_SECONDS
from lokdhara.migrations import create_alembic_config

MAINTENANCE_DATABASE_NAME = "postgres"


async def check_database_server(database_url: str) -> None:
    """Raise StartupError unless the server of `database_url` accepts a connection."""
    async with _connect_to_server(database_url) as connection:
        await connection.execute("SELECT 1")


async def prepare_database(database_url: str, *, reset: bool) -> None:
    """Create the database if it is missing, and migrate it. `reset` drops it first."""
    await _create_database(database_url, reset=reset)
    try:
        # The migration environment starts an event loop of its own.
        await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")
    except CommandError as error:
        raise StartupError(
            f"Cannot migrate the database ({error}). Run with --reset to recreate it."
        ) from error


async def _create_database(database_url: str, *, reset: bool) -> None:
    name = make_url(database_url).database
    if not name:
        raise StartupError("DATABASE_URL names no database. Append one, such as /lokdhara_dev.")
    identifier = '"' + name.replace('"', '""') + '"'

    async with _connect_to_server(database_url) as connection:
        try:
            if reset:
                await connection.execute(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")
            if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", name):
                await connection.execute(
                    f"CREATE DATABASE {identifier} TEMPLATE template0 ENCODING 'UTF8'"
                )
        except asyncpg.PostgresError as error:
            raise StartupError(
                f"Cannot create database {identifier} ({error}). "
                "Grant the role CREATEDB or set DATABASE_URL."
            ) from error


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    url = make_url(database_url)
    maintenance_url = url.set(database=MAINTENANCE_DATABASE_NAME)
    try:
        connection = await asyncpg.connect(
            maintenance_url.render_as_string(hide_password=False), timeout=CONNECT_TIMEOUT_SECONDS
        )
    except (OSError, asyncpg.PostgresError) as error:
        raise StartupError(
            f"Cannot connect to PostgreSQL at {url.render_as_string(hide_password=True)} "
            f"({str(error) or type(error).__name__}). Start it or set DATABASE_URL."
        ) from error
    try:
        yield connection
    finally:
        await connection.close()
