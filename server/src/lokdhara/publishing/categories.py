from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.articles.models import Article
from lokdhara.categories.models import Category
from lokdhara.publishing.errors import CategoryInUseError, InvalidFieldError
from lokdhara.publishing.rows import get_upsert_outcome
from lokdhara.publishing.schemas import CategoryInput, UpsertResult
from lokdhara.schemas import Language, Section
from lokdhara.videos.models import Video


async def upsert_category(
    session: AsyncSession, *, category_id: str, category: CategoryInput
) -> UpsertResult:
    """Raise InvalidFieldError for a change of `lang` or `section` while the category has items."""
    columns = category.model_dump(by_alias=False)
    stored_category = await _lock_category(session, category_id)
    for field_name in ("lang", "section"):
        is_changed = stored_category and getattr(stored_category, field_name) != columns[field_name]
        if is_changed and (item_count := await _count_items(session, category_id)):
            reason = f"cannot change while category {category_id!r} has {item_count} item(s)"
            raise InvalidFieldError(field_name, reason)

    outcome = get_upsert_outcome(stored_category, columns)
    if outcome != "unchanged":
        await session.execute(
            insert(Category)
            .values(id=category_id, **columns)
            .on_conflict_do_update(index_elements=[Category.id], set_=columns)
        )
    return UpsertResult(id=category_id, outcome=outcome)


async def delete_empty_category(session: AsyncSession, *, category_id: str) -> bool:
    """Return whether the category existed. Raise CategoryInUseError if it has items."""
    if await _lock_category(session, category_id) is None:
        return False
    if item_count := await _count_items(session, category_id):
        raise CategoryInUseError(f"category {category_id!r} still has {item_count} item(s)")
    await session.execute(delete(Category).where(Category.id == category_id))
    return True


async def check_category(
    session: AsyncSession, *, category_id: str, section: Section, lang: Language
) -> None:
    """Raise InvalidFieldError unless the category exists in `section` and `lang`."""
    category = await session.get(
        Category,
        category_id,
        with_for_update={"read": True, "key_share": True},
        populate_existing=True,
    )
    if category is None:
        problem = f"does not exist; create it with PUT /publish/categories/{category_id}"
    elif category.section != section:
        problem = f"has section {category.section!r}, expected {section!r}"
    elif category.lang != lang:
        problem = f"has lang {category.lang!r}, expected {lang!r}"
    else:
        return
    raise InvalidFieldError("categoryId", f"category {category_id!r} {problem}")


async def _lock_category(session: AsyncSession, category_id: str) -> Category | None:
    """Lock FOR UPDATE, which waits for every transaction that has passed `check_category`."""
    return await session.get(Category, category_id, with_for_update=True, populate_existing=True)


async def _count_items(session: AsyncSession, category_id: str) -> int:
    item_count = 0
    for model in (Article, Video):
        statement = select(func.count()).where(model.category_id == category_id)
        item_count += (await session.execute(statement)).scalar_one()
    return item_count
