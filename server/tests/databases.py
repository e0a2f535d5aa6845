"""Temporary databases, for tests and benchmarks."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from alembic import command
from sqlalchemy import make_url

from lokdhara.migrations import create_alembic_config

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres")


@asynccontextmanager
async def create_temporary_database(*, template_url: str | None = None) -> AsyncIterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards.

    It is empty, or a copy of the database at `template_url`.
    """
    template_name = make_url(template_url).database if template_url else "template0"
    database_name = f"lokdhara_test_{secrets.token_hex(6)}"
    await _execute_on_server(
        f"CREATE DATABASE {database_name} TEMPLATE {template_name} ENCODING 'UTF8'"
    )
    try:
        yield _get_database_url(database_name)
    finally:
        await _execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


@asynccontextmanager
async def create_migrated_database() -> AsyncIterator[str]:
    async with create_temporary_database() as url:
        await asyncio.to_thread(command.upgrade, create_alembic_config(url), "head")
        yield url


async def terminate_connections(database_url: str) -> None:
    """End every connection to one temporary database, as a restart of PostgreSQL would."""
    await _execute_on_server(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        f"WHERE datname = '{make_url(database_url).database}' AND backend_type = 'client backend'"
    )


@asynccontextmanager
async def refuse_connections(database_url: str) -> AsyncIterator[None]:
    statement = f"ALTER DATABASE {make_url(database_url).database} ALLOW_CONNECTIONS"
    await _execute_on_server(f"{statement} false")
    try:
        await terminate_connections(database_url)
        yield
    finally:
        await _execute_on_server(f"{statement} true")


def _get_database_url(database_name: str) -> str:
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


async def _execute_on_server(statement: str) -> None:
    connection = await asyncpg.connect(_get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()
