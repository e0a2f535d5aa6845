"""Reads the Latin words of a query as words of the public Hindi content."""

from collections.abc import Iterable
from datetime import datetime
from itertools import islice

from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import ContentItem
from lokdhara.search.queries import count_public_items, fetch_vocabulary
from lokdhara.search.romanization import is_latin_word, list_candidate_skeletons, measure_readings

# Checking that a reading is public costs one index scan.
MAX_CHECKED_READINGS = 8


async def find_hindi_readings(
    session: AsyncSession, *, model: type[ContentItem], words: Iterable[str], now: datetime
) -> dict[str, str]:
    """Return the closest Hindi word of the public items for each Latin word that has one.

    Of equally close words, the one in more items wins.
    """
    distances_by_word = await _measure_vocabulary(session, filter(is_latin_word, words))
    spellings = set[str]().union(*distances_by_word.values())
    if not spellings:
        return {}
    item_counts = await count_public_items(session, model=model, spellings=spellings, now=now)
    readings = {}
    for word, distances in distances_by_word.items():
        public_readings = [
            (distance, -item_counts[spelling], spelling)
            for spelling, distance in distances.items()
            if item_counts[spelling] > 0
        ]
        if public_readings:
            _, _, readings[word] = min(public_readings)
    return readings


async def _measure_vocabulary(
    session: AsyncSession, latin_words: Iterable[str]
) -> dict[str, dict[str, int]]:
    """Return the closest spellings of each Latin word with their distances, public or not."""
    skeletons_by_word = {word: list_candidate_skeletons(word) for word in latin_words}
    if not skeletons_by_word:
        return {}
    all_skeletons = set[str]().union(*skeletons_by_word.values())
    vocabulary = await fetch_vocabulary(session, skeletons=all_skeletons)
    distances_by_word = {}
    for word, skeletons in skeletons_by_word.items():
        candidates = {
            spelling for skeleton in skeletons for spelling in vocabulary.get(skeleton, ())
        }
        distances = measure_readings(word, candidates)
        distances_by_word[word] = dict(islice(distances.items(), MAX_CHECKED_READINGS))
    return distances_by_word
