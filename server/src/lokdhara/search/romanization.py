"""Chooses the Hindi words that a word typed in Latin letters can stand for."""

import re
from collections.abc import Collection, Iterator

from lokdhara.search.spelling_distance import iterate_words_by_distance
from lokdhara.search.spelling_rules import LETTER_NAMES, PLACE_NAME_ALIASES

# A word of up to seven letters cannot afford a missing or an extra consonant.
_DISTANCE_PER_LETTER = 2
_MAX_DISTANCE = 20
# Farther than a word in its usual spelling: "is" is इस before it is आईएस.
_ABBREVIATION_DISTANCE = 1
_MAX_ABBREVIATION_LENGTH = 6

_LATIN_WORD = re.compile(r"[a-z]{2,30}")


def is_latin_word(word: str) -> bool:
    """Return whether a normalised word could be romanised Hindi."""
    return _LATIN_WORD.fullmatch(word) is not None


def iterate_readings(latin_word: str, candidates: Collection[str]) -> Iterator[set[str]]:
    """Yield sets of equally close Hindi words that latin_word may stand for, closest first.

    Besides the close candidates, these are its place name alias and the names of its letters.
    """
    fixed_readings = {}
    if latin_word in PLACE_NAME_ALIASES:
        fixed_readings[0] = PLACE_NAME_ALIASES[latin_word]
    if len(latin_word) <= _MAX_ABBREVIATION_LENGTH:
        abbreviation = "".join(LETTER_NAMES[letter] for letter in latin_word)
        fixed_readings[_ABBREVIATION_DISTANCE] = abbreviation
    max_distance = min(_DISTANCE_PER_LETTER * (len(latin_word) - 1), _MAX_DISTANCE)
    word_sets = iterate_words_by_distance(latin_word, candidates, max_distance=max_distance)
    for distance, words in enumerate(word_sets):
        if distance in fixed_readings:
            words.add(fixed_readings[distance])
        if words:
            yield words
