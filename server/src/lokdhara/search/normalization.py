"""Folds the ordinary spellings of a word into one form, for documents and queries alike.

The app's offline search has the same rules in src/features/search/normalize-text.ts. Both are
tested against tests/search/normalization_vectors.json.
"""

import re
import unicodedata

MAX_WORD_LENGTH = 64

# Soft hyphen, Latin accents, zero-width and direction marks, variation selectors, byte order mark.
_IGNORED_CHARACTERS = re.compile(r"[\u00ad\u0300-\u036f\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff]")
_POSSESSIVE_SUFFIX = re.compile(r"(?<=[a-z])['’]s(?![a-z])")
_DIGIT_GROUP_SEPARATOR = re.compile(r"(?<=[0-9०-९]),(?=[0-9०-९]{2})")
# \w excludes vowel signs, so the Indic blocks are listed, without the dandas and the
# abbreviation sign.
_WORD = re.compile(r"(?:[\u0900-\u0963\u0971-\u0dff]|[^\W_])+")

_CHARACTER_FOLDS = str.maketrans(
    {
        "\N{DEVANAGARI SIGN NUKTA}": "",
        "\N{DEVANAGARI SIGN CANDRABINDU}": "\N{DEVANAGARI SIGN ANUSVARA}",
        "\N{DEVANAGARI VOWEL SIGN CANDRA E}": "",
        "\N{DEVANAGARI VOWEL SIGN CANDRA O}": "\N{DEVANAGARI VOWEL SIGN AA}",
        "ऑ": "आ",
        **{digit: str(value) for value, digit in enumerate("०१२३४५६७८९")},
    }
)
# Only where an anusvara is an accepted spelling: not in अन्य, अन्न or तुम्हें.
_HALF_NASAL = re.compile(r"[ङञणन]्(?=[क-घच-झट-ढत-धशषस])|म्(?=[प-भ])")
# गयी and गई, रुपये and रुपए. A य that starts the word or ends a conjunct is not optional.
_OPTIONAL_GLIDE = re.compile(r"(?<=[^् ])य[ीे]")
_VOWEL_BY_GLIDE = {"यी": "ई", "ये": "ए"}


def split_words(text: str) -> list[str]:
    """Return the lower-case words of text in their original Devanagari spelling."""
    text = unicodedata.normalize("NFKD", text).lower()
    for pattern in (_IGNORED_CHARACTERS, _POSSESSIVE_SUFFIX, _DIGIT_GROUP_SEPARATOR):
        text = pattern.sub("", text)
    return [word[:MAX_WORD_LENGTH] for word in _WORD.findall(text)]


def fold_spelling(word: str) -> str:
    """Return the form shared by the spelling variants of a word from split_words."""
    word = word.translate(_CHARACTER_FOLDS)
    word = _HALF_NASAL.sub("\N{DEVANAGARI SIGN ANUSVARA}", word)
    return _OPTIONAL_GLIDE.sub(lambda match: _VOWEL_BY_GLIDE[match[0]], word)


def normalize_text(text: str) -> list[str]:
    """Return the folded words of text, in order."""
    return [folded_word for word in split_words(text) if (folded_word := fold_spelling(word))]
