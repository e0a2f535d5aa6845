"""A weighted edit distance between a Latin word and the sounds of Hindi words."""

import re
from bisect import bisect_right
from collections import defaultdict
from collections.abc import Collection, Iterator
from functools import cache

from lokdhara.search.normalization import fold_spelling
from lokdhara.search.spelling_rules import (
    FINAL_ANUSVARA,
    FINAL_SCHWA,
    MEDIAL_SCHWA,
    SILENT,
    SPELLINGS_BY_SOUND,
)

# Of a usual, an occasional and a rare spelling.
_SPELLING_COSTS = (0, 2, 5)
_DOUBLING_COST = 2
_SILENT_E_COST = 4
_VOWEL_EDIT_COST = 7
_VOWEL_SUBSTITUTION_COST = 10
# An extra h costs this much too: "gandhi" is not a spelling of गंदी.
_EDIT_COST = 13

_HINDI_VOWELS = "आइईउऊऋएऐओऔअऑ"
_LATIN_VOWELS = "aeiou"
_VOWEL_BY_SIGN = str.maketrans("ािीुूृेैोौ", "आइईउऊऋएऐओऔ", "\N{DEVANAGARI SIGN VIRAMA}")
_INHERENT_VOWEL = re.compile(r"(?<=[क-ह])(?![ा-्])")
_FIRST_SYLLABLE_SCHWA = re.compile(f"{MEDIAL_SCHWA}(?:(?<= [क-ह].)|(?<= [क-ह][क-ह].))")
_LAST_CODE_POINT = "\U0010ffff"


def iterate_words_by_distance(
    latin_word: str, hindi_words: Collection[str], *, max_distance: int
) -> Iterator[set[str]]:
    """Yield the hindi_words at each distance from latin_word, from 0 to max_distance.

    This is Dijkstra's algorithm over pairs of a prefix of latin_word and a prefix of the sounds
    of any Hindi word, so a caller that stops early never pays for the distant words.
    """
    words_by_sounds = defaultdict(list)
    for word, sounds in zip(hindi_words, _convert_to_sounds(hindi_words), strict=True):
        words_by_sounds[sounds].append(word)
    sorted_sounds = sorted(words_by_sounds)

    @cache
    def list_next_sounds(prefix: str) -> set[str]:
        start = bisect_right(sorted_sounds, prefix)
        end = bisect_right(sorted_sounds, prefix + _LAST_CODE_POINT, start)
        return {sounds[len(prefix)] for sounds in sorted_sounds[start:end]}

    steps_by_index = [_list_steps(latin_word, index) for index in range(len(latin_word) + 1)]
    queues_by_distance = defaultdict(list, {0: [(0, "")]})
    visited = set()
    for distance in range(max_distance + 1):
        words: set[str] = set()
        while queues_by_distance[distance]:
            index, prefix = state = queues_by_distance[distance].pop()
            if state in visited:
                continue
            visited.add(state)
            if index < len(latin_word):
                skip_cost = _get_skip_cost(latin_word, index)
                queues_by_distance[distance + skip_cost].append((index + 1, prefix))
            else:
                words.update(words_by_sounds.get(prefix, ()))
            for next_sound in list_next_sounds(prefix):
                omission = (next_sound, 0, _get_omission_cost(next_sound, prefix=prefix))
                for sounds, letter_count, cost in (omission, *steps_by_index[index][next_sound]):
                    next_state = (index + letter_count, prefix + sounds)
                    queues_by_distance[distance + cost].append(next_state)
        yield words


def _convert_to_sounds(hindi_words: Collection[str]) -> list[str]:
    """Return each word with one character a sound, in the notation of SPELLINGS_BY_SOUND."""
    # One pass over the joined words is several times faster than one pass for each.
    text = "".join(f" {word}\n" for word in hindi_words)
    # fold_spelling would merge ऑ, the English "o", with आ.
    text = "ऑ".join(map(fold_spelling, text.replace("ॉ", "्ऑ").split("ऑ")))
    text = _INHERENT_VOWEL.sub(MEDIAL_SCHWA, text).translate(_VOWEL_BY_SIGN)
    text = _FIRST_SYLLABLE_SCHWA.sub("अ", text)
    text = text.replace(f"{MEDIAL_SCHWA}\n", f"{FINAL_SCHWA}\n")
    text = text.replace("\N{DEVANAGARI SIGN ANUSVARA}\n", f"{FINAL_ANUSVARA}\n")
    return text.replace(" ", "").splitlines()


def _list_steps(latin_word: str, index: int) -> dict[str, list[tuple[str, int, int]]]:
    """Return (sounds, letter_count, cost) for the letters at index, keyed by the first sound."""
    steps = defaultdict(list)
    for end_index in range(index, len(latin_word) + 1):
        for sounds, cost in _get_costs_by_spelling().get(latin_word[index:end_index], {}).items():
            steps[sounds[0]].append((sounds, end_index - index, cost))
    return steps


@cache
def _get_costs_by_spelling() -> dict[str, dict[str, int]]:
    """Return, for each Latin spelling, the cost of each sound that it can stand for."""
    costs = {
        vowel: dict.fromkeys(_HINDI_VOWELS, _VOWEL_SUBSTITUTION_COST) for vowel in _LATIN_VOWELS
    }
    for sounds, tiers in SPELLINGS_BY_SOUND.items():
        for spellings, cost in zip(tiers, _SPELLING_COSTS, strict=True):
            for spelling in spellings.split():
                costs.setdefault(spelling.replace(SILENT, ""), {})[sounds] = cost
    return costs


def _get_omission_cost(sound: str, *, prefix: str) -> int:
    """Return the cost of no Latin letter standing for the sound that follows prefix."""
    if prefix.endswith(sound):
        return _DOUBLING_COST
    return _VOWEL_EDIT_COST if sound in _HINDI_VOWELS else _EDIT_COST


def _get_skip_cost(latin_word: str, index: int) -> int:
    """Return the cost of the letter at index standing for no Hindi sound."""
    letter = latin_word[index]
    if index == 0:
        return _EDIT_COST
    if letter == "e":
        return _SILENT_E_COST
    if letter in f"{_LATIN_VOWELS}yw":
        return _VOWEL_EDIT_COST if index < len(latin_word) - 1 else _EDIT_COST
    return _DOUBLING_COST if letter == latin_word[index - 1] else _EDIT_COST
