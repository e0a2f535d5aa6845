from datetime import datetime
from functools import partial
from typing import Any, ClassVar, Literal

import asyncpg
from sqlalchemy import DateTime, MetaData, Text, bindparam
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
QUERY_TIMEOUT_SECONDS = 30

# Ids sort bytewise, so that page order does not depend on the database's locale.
ID_TYPE = Text(collation="C")
# The current time in a statement that is built once and executed with {"now": ...}.
NOW_PARAMETER = bindparam("now", type_=DateTime(timezone=True))


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        Literal: Text,
        datetime: DateTime(timezone=True),
    }


class DatabaseConnectionError(ConnectionError):
    """PostgreSQL is unreachable or refused the connection."""


async def connect_to_database(
    database_url: str, *, query_timeout_seconds: float | None = QUERY_TIMEOUT_SECONDS
) -> asyncpg.Connection:
    try:
        return await asyncpg.connect(
            database_url, timeout=CONNECT_TIMEOUT_SECONDS, command_timeout=query_timeout_seconds
        )
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseConnectionError(f"Cannot connect to DATABASE_URL: {error!r}") from error


def create_database_engine(
    database_url: str,
    *,
    query_timeout_seconds: float | None = QUERY_TIMEOUT_SECONDS,
    isolation_level: str = "READ COMMITTED",
) -> AsyncEngine:
    """Create a connection pool for a postgresql:// URL. It connects on first use."""
    # asyncpg parses the URL itself because SQLAlchemy does not translate options such as sslmode.
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(
            connect_to_database, database_url, query_timeout_seconds=query_timeout_seconds
        ),
        isolation_level=isolation_level,
        pool_size=POOL_SIZE,
        # Under load, overflow connections would be opened and closed continually.
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
