"""Consonant skeletons: the key under which a Latin word finds its Hindi candidates.

A skeleton omits what romanisations disagree on: vowels, h, y, v, the anusvara, aspiration and
doubling. चुनाव and "chunaav" both have the skeleton "cn". Unrelated words share skeletons, so a
skeleton only selects candidates and never decides a match.
"""

import re
from itertools import islice, product

MAX_SKELETON_COUNT = 64

_CLASS_BY_CONSONANT = {
    consonant: consonant_class
    for consonant_class, consonants in {
        "k": "कख",
        "g": "गघ",
        "c": "चछ",
        "j": "जझ",
        "t": "टठतथ",
        "d": "डढदध",
        "n": "ङञणन",
        "p": "पफ",
        "b": "बभ",
        "m": "म",
        "r": "रऋृ",
        "l": "लळ",
        "s": "शषस",
    }.items()
    for consonant in consonants
}

# The classes that a Latin spelling can stand for, likeliest first. The first matching pattern
# applies.
_LATIN_RULES = (
    (r"t?c+h", ("c", "k", "s")),
    (r"c(?=[eiy])", ("s", "c", "k")),
    (r"c", ("k", "c")),
    (r"k(?=n)", ("k", "")),
    (r"[kq]", ("k",)),
    (r"x", ("ks", "gj", "kj", "j")),
    (r"dg", ("j", "dg")),
    (r"g(?=[eiy])", ("g", "j")),
    (r"g(?=[hn])|(?<=n)g", ("g", "")),
    (r"g", ("g",)),
    (r"jn", ("jn", "g")),
    (r"dn(?=y)", ("dn", "g")),
    (r"j", ("j",)),
    (r"z", ("j", "s")),
    (r"t(?=i[aeo])", ("t", "s", "c")),
    (r"t(?=u[ar])", ("t", "c")),
    (r"th", ("t", "d")),
    (r"t", ("t",)),
    (r"d(?=u)", ("d", "j")),
    (r"d", ("d",)),
    (r"n+(?![aeiou])", ("n", "")),
    (r"n", ("n",)),
    (r"[pf]", ("p",)),
    (r"b", ("b", "")),
    (r"[vw]", ("", "b")),
    (r"m+(?![aeiou])", ("m", "")),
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


def list_latin_skeletons(latin_word: str) -> set[str]:
    """Return the skeletons that latin_word can stand for, at most MAX_SKELETON_COUNT."""
    class_options = [
        _LATIN_RULES[match.lastindex - 1][1]
        for match in _LATIN_CONSONANT.finditer(latin_word)
        if match.lastindex
    ]
    combinations = islice(product(*class_options), MAX_SKELETON_COUNT)
    return {_collapse_repeats("".join(classes)) for classes in combinations}


def _collapse_repeats(classes: str) -> str:
    return _REPEATED_CLASS.sub(r"\1", classes)
