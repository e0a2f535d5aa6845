"""The statements of a search. Like those of content.queries, they are built once."""

from collections.abc import Collection, Sequence
from datetime import datetime
from functools import cache

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lokdhara.content.cursors import Cursor
from lokdhara.content.models import ContentItem
from lokdhara.content.queries import PAGE_SIZE, ItemSelect, SchemaT, fetch_page, select_page
from lokdhara.content.schemas import ListItem
from lokdhara.database import NOW_PARAMETER
from lokdhara.schemas import Language, Page
from lokdhara.search.models import VocabularyWord
from lokdhara.search.terms import build_exact_query

# The GIN index is unordered, so a common word would make it read and sort most of the table.
# Such a word fills a page from this many of the newest items.
PROBED_ITEM_COUNT = 150
# Enough to tell भारत from भरत, without reading every item that has a common word.
MAX_COUNTED_ITEMS = 100

_BEFORE_TIME = bindparam("before_time", type_=DateTime(timezone=True))

_SELECT_VOCABULARY = (
    select(VocabularyWord.skeleton, func.array_agg(VocabularyWord.spelling))
    .where(VocabularyWord.skeleton == any_(bindparam("skeletons", type_=ARRAY(Text))))
    .group_by(VocabularyWord.skeleton)
)


async def fetch_matching_page(
    session: AsyncSession,
    *,
    model: type[ContentItem],
    schema: type[SchemaT],
    tsquery: str,
    lang: Language,
    before: Cursor | None,
    now: datetime,
) -> Page[SchemaT]:
    """Return a page of the public items that match tsquery, which must require lang's term."""
    statement = _select_matching_page(model, schema)
    return await fetch_page(
        session, statement, schema=schema, lang=lang, before=before, now=now, tsquery=tsquery
    )


async def fetch_vocabulary(
    session: AsyncSession, *, skeletons: Collection[str]
) -> dict[str, Sequence[str]]:
    """Return the spellings of each skeleton, including those of items that are not public."""
    rows = await session.execute(_SELECT_VOCABULARY, {"skeletons": list(skeletons)})
    return dict(rows.all())


async def count_public_items(
    session: AsyncSession, *, model: type[ContentItem], spellings: Collection[str], now: datetime
) -> dict[str, int]:
    """Return how many public Hindi items have each exact word, up to MAX_COUNTED_ITEMS."""
    tsqueries = {spelling: build_exact_query(spelling, lang="hi") for spelling in spellings}
    parameters = {"tsqueries": list(set(tsqueries.values())), "now": now}
    rows = await session.execute(_select_item_counts(model), parameters)
    item_counts: dict[str, int] = dict(rows.all())
    return {spelling: item_counts[tsquery] for spelling, tsquery in tsqueries.items()}


@cache
def _select_matching_page(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    """Fill the page from the newest items if they suffice, and otherwise from the GIN index."""
    tsquery = bindparam("tsquery", type_=Text)
    page = select_page(model, schema)
    newest_items = aliased(
        model, page.with_only_columns(*model.__table__.c).limit(PROBED_ITEM_COUNT).subquery()
    )
    probed_ids = _select_page_ids(newest_items).where(_has_match(newest_items, tsquery)).cte()
    is_page_short = select(func.count()).select_from(probed_ids).scalar_subquery() <= PAGE_SIZE
    match = _alias_matches(model, tsquery)
    indexed_ids = _select_page_ids(match).where(
        is_page_short,
        match.is_public(NOW_PARAMETER),
        tuple_(match.published_at, match.id) < tuple_(_BEFORE_TIME, bindparam("before_id")),
    )
    return (
        _select_page_ids(model)
        .with_only_columns(*page.selected_columns)
        .where(model.id.in_(union_all(select(probed_ids), indexed_ids)))
    )


@cache
def _select_item_counts(model: type[ContentItem]) -> ItemSelect:
    tsquery = func.unnest(bindparam("tsqueries", type_=ARRAY(Text))).column_valued()
    match = _alias_matches(model, tsquery)
    items = (
        select(match.id).where(match.is_public(NOW_PARAMETER)).limit(MAX_COUNTED_ITEMS).subquery()
    )
    return select(tsquery, select(func.count()).select_from(items).scalar_subquery())


def _select_page_ids(model: type[ContentItem]) -> ItemSelect:
    newest_first = (model.published_at.desc(), model.id.desc())
    return select(model.id).order_by(*newest_first).limit(PAGE_SIZE + 1)


def _alias_matches(model: type[ContentItem], tsquery: ColumnElement[str]) -> type[ContentItem]:
    """Return an alias of model for the rows that match tsquery, read through the GIN index.

    The planner does not count the cost of reading search_vector from TOAST storage. Given the
    caller's conditions or LIMIT, it would often test every row instead.
    """
    matches = (
        select(model.id, model.published_at, model.withdrawn_at)
        .where(_has_match(model, tsquery))
        .correlate(None)
        .cte(nesting=True)
        .prefix_with("MATERIALIZED")
    )
    return aliased(model, matches)


def _has_match(model: type[ContentItem], tsquery: ColumnElement[str]) -> ColumnElement[bool]:
    # As a subquery, tsquery is parsed once and the plan does not depend on its words.
    parsed_tsquery = select(cast(tsquery, TSQUERY)).correlate_except(None).scalar_subquery()
    return model.search_vector.bool_op("@@")(parsed_tsquery)
