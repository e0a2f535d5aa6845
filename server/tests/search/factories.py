from datetime import timedelta

from lokdhara.search.indexing import index_text
from tests.clock import NOW
from tests.factories import insert_article, insert_video


async def insert_indexed_article(session, title, **columns):
    return await insert_article(session, **await _add_search_vector(session, title, columns))


async def insert_indexed_video(session, title, **columns):
    return await insert_video(session, **await _add_search_vector(session, title, columns))


async def _add_search_vector(session, title, columns):
    columns = {"title": title, "lang": "en", "published_at": NOW - timedelta(hours=1)} | columns
    search_vector = await index_text(
        session, lang=columns["lang"], published_at=columns["published_at"], text=title
    )
    return columns | {"search_vector": search_vector}
