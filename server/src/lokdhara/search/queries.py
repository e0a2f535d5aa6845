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
    literal_column,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from lokdhara.content.cursors import Cursor
from lokdhara.content.models import ContentItem
from lokdhara.content.queries import PAGE_SIZE, ItemSelect, SchemaT, fetch_page, select_page
from lokdhara.content.schemas import ListItem
from lokdhara.schemas import Language, Page
from lokdhara.search.models import VocabularyWord
from lokdhara.search.normalization import fold_spelling
from lokdhara.search.terms import quote_term

# Enough to tell भारत from भरत, without reading every item that has a common word.
MAX_COUNTED_ITEMS = 100

_NOW = bindparam("now", type_=DateTime(timezone=True))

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
    tsqueries = {spelling: quote_term(fold_spelling(spelling)) for spelling in spellings}
    parameters = {"tsqueries": list(set(tsqueries.values())), "now": now}
    rows = await session.execute(_select_item_counts(model), parameters)
    item_counts: dict[str, int] = dict(rows.all())
    return {spelling: item_counts[tsquery] for spelling, tsquery in tsqueries.items()}


@cache
def _select_matching_page(model: type[ContentItem], schema: type[ListItem]) -> ItemSelect:
    match = _alias_matches(model, bindparam("tsquery", type_=Text))
    before_time = bindparam("before_time", type_=DateTime(timezone=True))
    page_ids = (
        select(match.id)
        .where(
            match.is_public(_NOW),
            match.lang == bindparam("lang"),
            tuple_(match.published_at, match.id) < tuple_(before_time, bindparam("before_id")),
        )
        .order_by(match.published_at.desc(), match.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    return select_page(model, schema).where(model.id.in_(page_ids))


@cache
def _select_item_counts(model: type[ContentItem]) -> ItemSelect:
    tsquery = func.unnest(bindparam("tsqueries", type_=ARRAY(Text))).column_valued()
    match = _alias_matches(model, tsquery)
    items = (
        select(match.id)
        .where(match.is_public(_NOW), match.lang == "hi")
        .limit(MAX_COUNTED_ITEMS)
        .subquery()
    )
    return select(tsquery, select(func.count()).select_from(items).scalar_subquery())


def _alias_matches(model: type[ContentItem], tsquery: ColumnElement[str]) -> type[ContentItem]:
    """Return an alias of model for the rows that match tsquery, read through the GIN index.

    The planner does not count the cost of reading search_vector from TOAST storage, so it would
    often test every row of the date index instead. OFFSET 0 keeps the caller's conditions out of
    this scan, and the scalar subquery hides how common the words are.
    """
    hidden_tsquery = select(cast(tsquery, TSQUERY)).correlate_except(None).scalar_subquery()
    matches = (
        select(model)
        .where(model.search_vector.bool_op("@@")(hidden_tsquery))
        .correlate(None)
        .offset(literal_column("0"))
    )
    return aliased(model, matches.subquery())
