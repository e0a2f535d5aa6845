"""Reads of articles and videos.

Building a statement costs more than running it, so the `select_*` functions are cached and leave
the request's values as bound parameters.
"""

from datetime import datetime, timedelta
from functools import cache
from typing import Any, TypeVar

from sqlalchemy import DateTime, Select, bindparam, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lokdhara.categories.models import Category
from lokdhara.content.cursors import Cursor, format_cursor
from lokdhara.content.models import ContentItem, ItemCount
from lokdhara.content.schemas import ListItem
from lokdhara.database import NOW_PARAMETER
from lokdhara.images import IMAGE_PATH_PREFIX
from lokdhara.schemas import Language, Page

PAGE_SIZE = 20
RANKING_SIZE = 10

SchemaT = TypeVar("SchemaT", bound=ListItem)
ItemSelect = Select[*tuple[Any, ...]]


@cache
def select_page(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    """Return the statement for `fetch_page`, which callers may narrow with `where`."""
    before_time = bindparam("before_time", type_=DateTime(timezone=True))
    return (
        _select_public_items(model, schema)
        .where(
            model.lang == bindparam("lang"),
            tuple_(model.published_at, model.id) < tuple_(before_time, bindparam("before_id")),
            # Redundant, but it makes the index scan start at the cursor instead of at `now`.
            model.published_at <= before_time,
        )
        .order_by(model.published_at.desc(), model.id.desc())
        .limit(PAGE_SIZE + 1)
    )


async def fetch_page(
    session: AsyncSession,
    statement: ItemSelect,
    *,
    schema: type[SchemaT],
    lang: Language,
    before: Cursor | None,
    now: datetime,
    **parameters: object,
) -> Page[SchemaT]:
    """Run a `select_page` statement. `parameters` are the values of its additional conditions."""
    cursor = before or Cursor(now + timedelta.resolution)
    items = await _fetch_items(
        session,
        statement,
        schema=schema,
        lang=lang,
        now=now,
        before_time=cursor.published_at,
        before_id=cursor.item_id,
        **parameters,
    )
    if len(items) <= PAGE_SIZE:
        return Page(items=items, next_cursor=None)
    last_item = items[PAGE_SIZE - 1]
    next_cursor = format_cursor(Cursor(last_item.published_at, last_item.id))
    return Page(items=items[:PAGE_SIZE], next_cursor=next_cursor)


async def fetch_category_page(
    session: AsyncSession,
    *,
    model: type[ContentItem],
    schema: type[SchemaT],
    lang: Language,
    category_id: str | None,
    before: Cursor | None,
    now: datetime,
) -> Page[SchemaT]:
    """Return a page of one category, or of all categories if `category_id` is None."""
    select_items = select_page if category_id is None else _select_category_page
    return await fetch_page(
        session,
        select_items(model, schema),
        schema=schema,
        lang=lang,
        before=before,
        now=now,
        category_id=category_id,
    )


async def fetch_ranking(
    session: AsyncSession,
    *,
    model: type[ContentItem],
    schema: type[SchemaT],
    lang: Language,
    now: datetime,
) -> list[SchemaT]:
    """Return the public items with the most reads or views in the last 24 hours."""
    statement = _select_ranking(model, schema)
    return await _fetch_items(session, statement, schema=schema, lang=lang, now=now)


async def find_public_item(
    session: AsyncSession,
    *,
    model: type[ContentItem],
    schema: type[SchemaT],
    item_id: str,
    now: datetime,
) -> SchemaT | None:
    statement = _select_item(model, schema)
    items = await _fetch_items(session, statement, schema=schema, item_id=item_id, now=now)
    return items[0] if items else None


@cache
def _select_category_page(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    return select_page(model, schema).where(model.category_id == bindparam("category_id"))


@cache
def _select_ranking(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    count = aliased(ItemCount)
    # LATERAL with LIMIT makes the plan walk the counts' index from the top. A plain join's
    # generic plan reads and sorts every item instead.
    item = (
        _select_public_items(model, schema)
        .where(model.id == count.item_id, model.lang == bindparam("lang"))
        .limit(1)
        .lateral()
    )
    return (
        select(item)
        .join_from(count, item, true())
        .where(count.kind == model.kind, count.recent_count > 0)
        .order_by(count.recent_count.desc(), item.c.published_at.desc(), item.c.id.desc())
        .limit(RANKING_SIZE)
    )


@cache
def _select_item(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    return _select_public_items(model, schema).where(model.id == bindparam("item_id"))


def _select_public_items(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    """Select one column for each field of `schema`, from the items that are public at `now`."""
    category_name = select(Category.name).where(Category.id == model.category_id)
    count = select(ItemCount.total_count).filter_by(kind=model.kind, item_id=model.id)
    total_count = func.coalesce(count.scalar_subquery(), 0)
    image_path = IMAGE_PATH_PREFIX + model.image_id
    columns = {
        **model.__table__.columns,
        "category_name": category_name.scalar_subquery(),
        "image_url": image_path,
        "thumb_url": image_path,
        "read_count": total_count,
        "view_count": total_count,
    }
    fields = [columns[name].label(name) for name in schema.model_fields]
    return select(*fields).select_from(model).where(model.is_public(NOW_PARAMETER))


async def _fetch_items(
    session: AsyncSession, statement: ItemSelect, *, schema: type[SchemaT], **parameters: object
) -> list[SchemaT]:
    # The connection returns plain rows, without the ORM's result processing.
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    names = list(result.keys())
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in result.all()]
