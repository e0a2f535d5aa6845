from datetime import datetime, timedelta

from sqlalchemy import ARRAY, Text, exists, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.articles.models import Article
from lokdhara.schemas import Language
from lokdhara.search.inflection import is_hindi_word
from lokdhara.search.models import VocabularyWord
from lokdhara.search.normalization import fold_spelling, split_words
from lokdhara.search.skeleton import build_hindi_skeleton
from lokdhara.search.terms import build_language_term, build_search_vector
from lokdhara.videos.models import Video

_LONGEST_RETENTION = max(Article.retention, Video.retention)
# A word in daily use gets one new row in this interval, not one for each item.
_RENEWAL_INTERVAL = timedelta(days=30)


async def index_text(
    session: AsyncSession, *, lang: Language, published_at: datetime, text: str
) -> str:
    """Return the search_vector of an item's plain text, and record a Hindi item's words."""
    if lang == "hi":
        await add_vocabulary(session, text=text, published_at=published_at)
    return f"{build_language_term(lang)} {build_search_vector(text)}"


async def add_vocabulary(session: AsyncSession, *, text: str, published_at: datetime) -> None:
    """Give each Hindi word of text a row that outlives an item published at published_at."""
    spellings = [word for word in set(split_words(text)) if is_hindi_word(word)]
    skeletons = [build_hindi_skeleton(fold_spelling(spelling)) for spelling in spellings]
    words = (
        func.unnest(literal(skeletons, ARRAY(Text)), literal(spellings, ARRAY(Text)))
        .table_valued("skeleton", "spelling")
        .render_derived()
    )
    required_until = published_at + _LONGEST_RETENTION
    is_recorded = exists().where(
        VocabularyWord.skeleton == words.c.skeleton,
        VocabularyWord.spelling == words.c.spelling,
        VocabularyWord.expires_at >= required_until,
    )
    # Not INSERT ... SELECT: on a small table its plan rescans the inserted rows for every word.
    new_words = (await session.execute(select(words).where(~is_recorded))).mappings().all()
    if new_words:
        statement = insert(VocabularyWord).values(expires_at=required_until + _RENEWAL_INTERVAL)
        await session.execute(statement, [dict(word) for word in new_words])
