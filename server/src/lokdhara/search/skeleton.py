"""Consonant skeletons: the key under which a Latin word finds its Hindi candidates.

A skeleton omits what romanisations disagree on: vowels, y, the anusvara, aspiration and
doubling. चुनाव and "chunaav" both have the skeleton "cnb". Unrelated words share skeletons, so a
skeleton only selects candidates and never decides a match.
"""

import re

MAX_SKELETON_COUNT = 64

# In a shorter word or skeleton, another consonant makes another word.
_MIN_MISTYPED_WORD_LENGTH = 8
_MIN_MISTYPED_SKELETON_LENGTH = 4
_MISTYPED_BASE_COUNT = 8

_CONSONANTS_BY_CLASS = {
    "k": "कख",
    "g": "गघ",
    "c": "चछ",
    "j": "जझ",
    "t": "टठतथ",
    "d": "डढदध",
    "n": "ङञणन",
    "p": "पफ",
    "b": "बभव",
    "h": "ह",
    "m": "म",
    "r": "रऋृ",
    "l": "लळ",
    "s": "शषस",
}
_CLASS_BY_CONSONANT = {
    consonant: consonant_class
    for consonant_class, consonants in _CONSONANTS_BY_CLASS.items()
    for consonant in consonants
}

# The classes that a Latin spelling can stand for, likeliest first. The first matching pattern
# applies.
_LATIN_RULES = (
    (r"t?c+(?=h)", ("c", "k", "s")),
    (r"c(?=[eiy])", ("s", "c", "k")),
    (r"c", ("k", "c")),
    (r"k(?=n)", ("k", "")),
    (r"[kq]", ("k",)),
    (r"x", ("ks", "gj", "kj", "j")),
    (r"dg", ("j", "dg")),
    (r"g(?=[eiy])", ("g", "j")),
    (r"g(?=[hn])|(?<=n)g", ("g", "")),
    (r"g", ("g",)),
    (r"jn", ("jn", "j", "g")),
    (r"dn(?=y)", ("dn", "g")),
    (r"j", ("j",)),
    (r"z", ("j", "s")),
    (r"t(?=i[aeo])", ("t", "s", "c")),
    (r"t(?=u[ar])", ("t", "c")),
    (r"t(?=h)", ("t", "d")),
    (r"t", ("t",)),
    (r"d(?=u)", ("d", "j")),
    (r"d", ("d",)),
    (r"n+(?![aeiou])", ("n", "")),
    (r"n", ("n",)),
    (r"[pf]", ("p",)),
    (r"b", ("b",)),
    (r"v(?=[aeiou])|(?<![eo])w(?=[aeiou])", ("b",)),
    (r"[vw]", ("b", "")),
    (r"(?<=[ae])[ou]|[ou](?=[aei])", ("", "b")),
    (r"(?<![b-df-hj-np-tv-z])h(?=[aeiou])", ("h",)),
    (r"h", ("", "h")),
    (r"m(?![aeioudlnrt])", ("m", "")),
    (r"m", ("m",)),
    (r"(?<=[aeiou])r", ("r", "d")),
    (r"r", ("r",)),
    (r"(?<=a)l(?=[fkm])", ("l", "")),
    (r"l", ("l",)),
    (r"(?<=.)s(?![hkpt])", ("s", "j")),
    (r"s", ("s",)),
)
_LATIN_CONSONANT = re.compile("|".join(f"({pattern})" for pattern, _ in _LATIN_RULES))
_REPEATED_CLASS = re.compile(r"(.)\1+")


def build_hindi_skeleton(folded_word: str) -> str:
    consonants = folded_word.replace("ज्ञ", "ग")
    return _collapse_repeats("".join(_CLASS_BY_CONSONANT.get(letter, "") for letter in consonants))


def list_latin_skeletons(latin_word: str) -> list[str]:
    """Return up to MAX_SKELETON_COUNT skeletons that latin_word can stand for, likeliest first."""
    # Each prefix is paired with the number of less likely classes in it.
    prefixes = [(0, "")]
    for match in _LATIN_CONSONANT.finditer(latin_word):
        _, options = _LATIN_RULES[match.groups().index(match[0])]
        prefixes = sorted(
            (unlikely_count + (option != options[0]), prefix + option)
            for unlikely_count, prefix in prefixes
            for option in options
        )[:MAX_SKELETON_COUNT]
    return list(dict.fromkeys(_collapse_repeats(prefix) for _, prefix in prefixes))


def list_mistyped_skeletons(latin_word: str) -> list[str]:
    """Return the skeletons that a long latin_word has with one consonant more or less."""
    if len(latin_word) < _MIN_MISTYPED_WORD_LENGTH:
        return []
    variants = set()
    for skeleton in list_latin_skeletons(latin_word)[:_MISTYPED_BASE_COUNT]:
        for index in range(1, len(skeleton) + 1):
            head, tail = skeleton[:index], skeleton[index:]
            variants.add(head + tail[1:])
            variants.update(head + inserted + tail for inserted in _CONSONANTS_BY_CLASS)
    return [variant for variant in variants if len(variant) >= _MIN_MISTYPED_SKELETON_LENGTH]


def _collapse_repeats(classes: str) -> str:
    return _REPEATED_CLASS.sub(r"\1", classes)
