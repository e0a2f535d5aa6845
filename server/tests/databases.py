import asyncio
import os
import secrets
from contextlib import asynccontextmanager

import asyncpg
from alembic import command
from sqlalchemy import make_url

from lokdhara.migrations import create_alembic_config

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres")


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    database_name = f"lokdhara_test_{secrets.token_hex(6)}"
    await execute_on_server(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield _get_database_url(database_name)
    finally:
        await execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


def _get_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


async def execute_on_server(statement):
    connection = await asyncpg.connect(_get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


@asynccontextmanager
async def create_migrated_database():
    async with create_temporary_database() as url:
        await asyncio.to_thread(command.upgrade, create_alembic_config(url), "head")
        yield url


async def terminate_connections(database_url):
    """End every connection to one temporary database, as a restart of PostgreSQL would."""
    await execute_on_server(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        f"WHERE datname = '{make_url(database_url).database}' AND backend_type = 'client backend'"
    )


@asynccontextmanager
async def refuse_connections(database_url):
    statement = f"ALTER DATABASE {make_url(database_url).database} ALLOW_CONNECTIONS"
    await execute_on_server(f"{statement} false")
    try:
        await terminate_connections(database_url)
        yield
    finally:
        await execute_on_server(f"{statement} true")
