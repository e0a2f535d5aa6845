"""Alembic migrations. They are inside the package so that the wheel can apply them."""

from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "lokdhara:migrations")
    return config
