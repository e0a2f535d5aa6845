from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.categories.models import Category
from lokdhara.schemas import Language, Section


async def fetch_categories(
    session: AsyncSession, *, section: Section, lang: Language
) -> Sequence[Category]:
    statement = (
        select(Category).filter_by(section=section, lang=lang).order_by(Category.order, Category.id)
    )
    return (await session.scalars(statement)).all()
