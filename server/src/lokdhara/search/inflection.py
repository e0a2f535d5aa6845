"""Relates the grammatical forms of a word.

English words are stemmed. Hindi query words are expanded to their number and case forms instead,
because a Hindi stemmer merges unrelated words: थाना with था, कला with कल.
"""

import re

import Stemmer

_ENGLISH_STEMMER = Stemmer.Stemmer("english")

_HINDI_WORD = re.compile(r"[\u0900-\u0963]+")
# The endings of each noun class, folded: किसान, लड़का, योजना, नदी, नीति, दवाई, वस्तु, हिंदू.
_HINDI_PARADIGMS = (
    ("", "ों", "ें"),
    ("ा", "े", "ों"),
    ("ा", "ाएं", "ाओं"),
    ("ी", "ियां", "ियों"),
    ("ि", "ियां", "ियों"),
    ("ई", "इयां", "इयों"),
    ("ु", "ुएं", "ुओं"),
    ("ू", "ुएं", "ुओं"),
)
# Shorter stems belong to postpositions and auxiliaries, such as का, में and था.
_MIN_HINDI_STEM_LENGTH = 2


def is_hindi_word(word: str) -> bool:
    return _HINDI_WORD.fullmatch(word) is not None


def stem_english_word(word: str) -> str:
    """Return the Snowball stem of word. A word in another script is returned unchanged."""
    stem: str = _ENGLISH_STEMMER.stemWord(word)
    return stem


def list_word_forms(word: str) -> set[str]:
    """Return the index terms that count as an occurrence of a folded query word."""
    if not is_hindi_word(word):
        return {stem_english_word(word)}
    forms = {word}
    for endings in _HINDI_PARADIGMS:
        stems = (word.removesuffix(ending) for ending in endings if word.endswith(ending))
        for stem in stems:
            if len(stem) >= _MIN_HINDI_STEM_LENGTH:
                forms.update(stem + ending for ending in endings)
    return forms
