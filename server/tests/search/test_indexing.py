import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from lokdhara.search.indexing import index_text
from lokdhara.search.jobs import purge_vocabulary
from lokdhara.search.models import VocabularyWord
from tests.clock import NOW


async def index_hindi_text(session, text, published_at=NOW):
    await index_text(session, lang="hi", published_at=published_at, text=text)
    await session.commit()


async def list_spellings(session):
    return sorted(await session.scalars(select(VocabularyWord.spelling)))


async def test_records_only_the_hindi_words_in_their_original_spelling(session):
    await index_hindi_text(session, "ISRO: पाँच उपग्रह, २०२७।")

    assert await list_spellings(session) == ["उपग्रह", "पाँच"]


async def test_records_no_word_of_an_english_item(session):
    await index_text(session, lang="en", published_at=NOW, text="The किसान scheme")

    assert await list_spellings(session) == []


async def test_adds_no_row_for_a_word_recorded_the_day_before(session):
    await index_hindi_text(session, "किसान", NOW - timedelta(days=1))

    await index_hindi_text(session, "किसान")

    assert await list_spellings(session) == ["किसान"]


async def test_purge_deletes_the_words_of_long_expired_items(session, resources):
    await index_hindi_text(session, "किसान", NOW - timedelta(days=61))

    await purge_vocabulary(resources)

    assert await list_spellings(session) == []


async def test_purge_keeps_an_old_word_that_a_current_item_uses(session, resources):
    await index_hindi_text(session, "किसान", NOW - timedelta(days=61))
    await index_hindi_text(session, "किसान", NOW - timedelta(days=30))

    await purge_vocabulary(resources)

    assert await list_spellings(session) == ["किसान"]


@pytest.mark.commits
async def test_does_not_wait_for_another_transaction_that_adds_the_same_word(session_factory):
    async with session_factory() as first_session, session_factory() as second_session:
        await index_text(first_session, lang="hi", published_at=NOW, text="किसान")

        await asyncio.wait_for(index_hindi_text(second_session, "किसान"), timeout=30)

        assert await list_spellings(second_session) == ["किसान"]
