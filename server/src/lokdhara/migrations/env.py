import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection, func, select

import lokdhara
from lokdhara.database import Base, create_database_engine
from lokdhara.settings import load_settings


def import_models() -> None:
    """Register the tables of every feature's models.py on Base.metadata."""
    for models_path in Path(lokdhara.__file__).parent.glob("*/models.py"):
        import_module(f"lokdhara.{models_path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        # Serialises hosts that migrate at the same time.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("migrate", 0))))
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url, query_timeout_seconds=None)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
# `create_alembic_config` passes the URL; the alembic command reads DATABASE_URL.
configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or load_settings().database_url.get_secret_value()))
