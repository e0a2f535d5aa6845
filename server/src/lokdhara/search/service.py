from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.cursors import Cursor
from lokdhara.content.models import ContentItem
from lokdhara.content.queries import SchemaT
from lokdhara.schemas import Language
from lokdhara.search.interpretation import find_hindi_readings
from lokdhara.search.normalization import normalize_text, split_words
from lokdhara.search.queries import fetch_matching_page
from lokdhara.search.schemas import SearchPage
from lokdhara.search.terms import build_search_query


async def search_items(
    session: AsyncSession,
    *,
    model: type[ContentItem],
    schema: type[SchemaT],
    query: str,
    lang: Language,
    before: Cursor | None,
    now: datetime,
) -> SearchPage[SchemaT]:
    """Return a page of the public items that have every word of query, newest first."""
    words = normalize_text(query)
    if not words:
        return SearchPage(items=[], next_cursor=None, interpreted_query=None)
    readings = {}
    if lang == "hi":
        readings = await find_hindi_readings(session, model=model, words=words, now=now)
    page = await fetch_matching_page(
        session,
        model=model,
        schema=schema,
        tsquery=build_search_query(words, lang=lang, hindi_readings=readings),
        lang=lang,
        before=before,
        now=now,
    )
    interpreted_query = " ".join(readings.get(word, word) for word in split_words(query))
    return SearchPage(
        items=page.items,
        next_cursor=page.next_cursor,
        interpreted_query=interpreted_query if readings else None,
    )
