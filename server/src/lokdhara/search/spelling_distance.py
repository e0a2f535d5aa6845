"""A weighted edit distance between a Latin word and a Hindi word."""

import re
from collections.abc import Iterable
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
# An extra h costs this much too: "gandhi" is not a spelling of गंदी.
_EDIT_COST = 13

_COST_BY_SPELLING_BY_SOUND = {
    sound: {
        spelling.replace(SILENT, ""): cost
        for cost, spellings in zip(_SPELLING_COSTS, tiers, strict=True)
        for spelling in spellings.split()
    }
    for sound, tiers in SPELLINGS_BY_SOUND.items()
}

_CONSONANT_WITHOUT_VOWEL_SIGN = re.compile(r"[क-ह](?![ा-्])")
_FIRST_SYLLABLE_SCHWA = re.compile(f"^([क-ह]+){MEDIAL_SCHWA}")
_VOWELS = frozenset("आइईउऊएऐऑओऔ")
_VOWEL_BY_SIGN = str.maketrans("ािीुूृेैोौ", "आइईउऊऋएऐओऔ", "्")


def measure_spelling_distances(
    latin_word: str, hindi_words: Iterable[str], *, max_distance: int
) -> dict[str, int]:
    """Return the distance from latin_word to each of hindi_words that is within max_distance."""
    skip_costs = [_get_skip_cost(latin_word, index) for index in range(len(latin_word))]

    # Words with one skeleton share most of their prefixes.
    @cache
    def align_prefix(sounds: str) -> dict[int, int]:
        """Return the lowest cost of writing sounds as latin_word[:length], by length."""
        costs: dict[int, int] = {}

        def lower_cost(length: int, cost: int) -> None:
            if cost <= costs.get(length, max_distance):
                costs[length] = cost

        if sounds:
            for length, head_cost in align_prefix(sounds[:-1]).items():
                lower_cost(length, head_cost + _get_omission_cost(sounds))
        else:
            lower_cost(0, 0)
        for tail in {sounds[-1:], sounds[-2:], sounds[-3:]} & _COST_BY_SPELLING_BY_SOUND.keys():
            for length, head_cost in align_prefix(sounds.removesuffix(tail)).items():
                for spelling, cost in _COST_BY_SPELLING_BY_SOUND[tail].items():
                    if latin_word.startswith(spelling, length):
                        lower_cost(length + len(spelling), head_cost + cost)
        for length, skip_cost in enumerate(skip_costs):
            if length in costs:
                lower_cost(length + 1, costs[length] + skip_cost)
        return costs

    return {
        word: distance
        for word in hindi_words
        if (distance := align_prefix(_convert_to_sounds(word)).get(len(latin_word))) is not None
    }


def _convert_to_sounds(hindi_word: str) -> str:
    """Return one character for each sound, in the notation of SPELLINGS_BY_SOUND."""
    # fold_spelling would merge ऑ, the English "o", with आ.
    word = "ऑ".join(map(fold_spelling, hindi_word.replace("ॉ", "्ऑ").split("ऑ")))
    sounds = _CONSONANT_WITHOUT_VOWEL_SIGN.sub(rf"\g<0>{MEDIAL_SCHWA}", word)
    sounds = _FIRST_SYLLABLE_SCHWA.sub(r"\1अ", sounds.translate(_VOWEL_BY_SIGN))
    final_sound = {MEDIAL_SCHWA: FINAL_SCHWA, "ं": FINAL_ANUSVARA}.get(sounds[-1:], sounds[-1:])
    return sounds[:-1] + final_sound


def _get_omission_cost(sounds: str) -> int:
    """Return the cost of no Latin letter standing for the last of sounds."""
    if sounds[-1] == sounds[-2:-1]:
        return _DOUBLING_COST
    return _VOWEL_EDIT_COST if sounds[-1] in _VOWELS else _EDIT_COST


def _get_skip_cost(latin_word: str, index: int) -> int:
    """Return the cost of the letter at index standing for no Hindi sound."""
    letter = latin_word[index]
    if index == 0:
        return _EDIT_COST
    if letter == "e":
        return _SILENT_E_COST
    if letter in "aiouyw":
        return _VOWEL_EDIT_COST if index < len(latin_word) - 1 else _EDIT_COST
    return _DOUBLING_COST if letter == latin_word[index - 1] else _EDIT_COST
