"""Reads the Latin words of a query as words of the public Hindi content."""

from collections.abc import Iterable, Iterator, Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import ContentItem
from lokdhara.search.queries import count_public_items, fetch_vocabulary
from lokdhara.search.romanization import is_latin_word, iterate_readings
from lokdhara.search.skeleton import list_latin_skeletons, list_mistyped_skeletons


async def find_hindi_readings(
    session: AsyncSession, *, model: type[ContentItem], words: Iterable[str], now: datetime
) -> dict[str, str]:
    """Return the closest Hindi word of the public items for each Latin word that has one."""
    latin_words = set(filter(is_latin_word, words))
    readings: dict[str, str] = {}
    for list_skeletons in (list_latin_skeletons, list_mistyped_skeletons):
        skeletons_by_word = {word: list_skeletons(word) for word in latin_words - readings.keys()}
        if any(skeletons_by_word.values()):
            rankings = await _rank_vocabulary(session, skeletons_by_word)
            readings |= await _choose_public_readings(session, rankings, model=model, now=now)
    return readings


async def _rank_vocabulary(
    session: AsyncSession, skeletons_by_word: Mapping[str, list[str]]
) -> dict[str, Iterator[set[str]]]:
    """Return each Latin word's iterate_readings over the vocabulary, public or not."""
    all_skeletons = set[str]().union(*skeletons_by_word.values())
    vocabulary = await fetch_vocabulary(session, skeletons=all_skeletons)
    return {
        word: iterate_readings(
            word, {spelling for skeleton in skeletons for spelling in vocabulary.get(skeleton, ())}
        )
        for word, skeletons in skeletons_by_word.items()
    }


async def _choose_public_readings(
    session: AsyncSession,
    rankings: Mapping[str, Iterator[set[str]]],
    *,
    model: type[ContentItem],
    now: datetime,
) -> dict[str, str]:
    """Return each word's closest public spelling, or of equally close ones the commonest."""
    readings: dict[str, str] = {}
    while spellings_by_word := {
        word: spellings
        for word, ranking in rankings.items()
        if word not in readings and (spellings := next(ranking, None))
    }:
        all_spellings = set[str]().union(*spellings_by_word.values())
        counts = await count_public_items(session, model=model, spellings=all_spellings, now=now)
        for word, spellings in spellings_by_word.items():
            commonest_spelling = max(sorted(spellings), key=counts.__getitem__)
            if counts[commonest_spelling] > 0:
                readings[word] = commonest_spelling
    return readings
