"""Keeps the categories table equal to the declarations of SOURCES_FILE."""

import structlog
from sqlalchemy import select

from lokdhara.categories.models import Category
from lokdhara.publishing import CategoryInput, InvalidFieldError, upsert_category
from lokdhara.resources import Resources
from lokdhara.sources.config import load_sources_config

logger = structlog.get_logger()


async def sync_categories(resources: Resources) -> None:
    """Create or update the declared categories. Other categories are left as they are."""
    async with resources.session_factory() as session:
        rows = await session.scalars(select(Category))
        stored_categories = {row.id: CategoryInput.model_validate(row) for row in rows}

    config = load_sources_config(resources.settings.sources_file)
    for index, entry in enumerate(config.categories):
        category = CategoryInput(
            section=entry.section,
            lang=entry.lang,
            name=entry.name,
            order=index if entry.order is None else entry.order,
        )
        if category == stored_categories.get(entry.id):
            continue
        try:
            async with resources.session_factory.begin() as session:
                await upsert_category(session, category_id=entry.id, category=category)
        except InvalidFieldError as error:
            logger.error("category_not_updated", category=entry.id, reason=str(error))
