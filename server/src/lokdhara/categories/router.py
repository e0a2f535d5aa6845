from fastapi import APIRouter

from lokdhara.categories.queries import fetch_categories
from lokdhara.categories.schemas import Category
from lokdhara.dependencies import ReadSessionDependency
from lokdhara.schemas import Language, Section

router = APIRouter(tags=["categories"])


@router.get("/categories")
async def list_categories(
    session: ReadSessionDependency, section: Section = "read", lang: Language = "en"
) -> list[Category]:
    """The section's categories, in `order`."""
    categories = await fetch_categories(session, section=section, lang=lang)
    return [Category.model_validate(category) for category in categories]
