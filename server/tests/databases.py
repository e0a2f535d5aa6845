import os
import secrets
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL") or "postgresql:///postgres")


@asynccontextmanager
async def create_temporary_database():
    """Yield the URL of an empty database on the server of DATABASE_URL, and drop it afterwards."""
    database_name = f"lokdhara_test_{secrets.token_hex(6)}"
    await _execute_on_server(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        yield _get_database_url(database_name)
    finally:
        await _execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


def _get_database_url(database_name):
    return SERVER_URL.set(database=database_name).render_as_string(hide_password=False)


async def _execute_on_server(statement):
    connection = await asyncpg.connect(_get_database_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()
