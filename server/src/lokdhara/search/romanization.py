"""Chooses the Hindi words that a word typed in Latin letters can stand for."""

import re
from collections.abc import Collection

from lokdhara.search.normalization import fold_spelling
from lokdhara.search.skeleton import build_hindi_skeleton, list_latin_skeletons
from lokdhara.search.spelling_distance import measure_spelling_distances
from lokdhara.search.spelling_rules import LETTER_NAMES, PLACE_NAME_ALIASES

# A word of up to seven letters cannot afford a missing or an extra consonant.
_DISTANCE_PER_LETTER = 2
_MAX_DISTANCE = 20
# Farther than a word in its usual spelling: "is" is इस before it is आईएस.
_ABBREVIATION_DISTANCE = 1

_LATIN_WORD = re.compile(r"[a-z]{2,30}")


def is_latin_word(word: str) -> bool:
    """Return whether a normalised word could be romanised Hindi."""
    return _LATIN_WORD.fullmatch(word) is not None


def list_candidate_skeletons(latin_word: str) -> set[str]:
    """Return the skeletons of the Hindi words to pass to measure_readings."""
    fixed_skeletons = map(build_hindi_skeleton, _get_fixed_readings(latin_word))
    return list_latin_skeletons(latin_word).union(fixed_skeletons)


def measure_readings(latin_word: str, candidates: Collection[str]) -> dict[str, int]:
    """Return the distance of each candidate that is close to latin_word, closest first."""
    max_distance = min(_DISTANCE_PER_LETTER * (len(latin_word) - 1), _MAX_DISTANCE)
    distances = measure_spelling_distances(latin_word, candidates, max_distance=max_distance)
    fixed_readings = _get_fixed_readings(latin_word)
    for candidate in candidates:
        if (distance := fixed_readings.get(fold_spelling(candidate))) is not None:
            distances[candidate] = distance
    return dict(sorted(distances.items(), key=lambda reading: (reading[1], reading[0])))


def _get_fixed_readings(latin_word: str) -> dict[str, int]:
    abbreviation = "".join(LETTER_NAMES[letter] for letter in latin_word)
    readings = {abbreviation: _ABBREVIATION_DISTANCE}
    if latin_word in PLACE_NAME_ALIASES:
        readings[PLACE_NAME_ALIASES[latin_word]] = 0
    return readings
