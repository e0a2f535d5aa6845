"""Builds tsvector and tsquery literals.

The literals bypass PostgreSQL's text search parser, whose word boundaries depend on the database
locale. Normalised words hold only letters, marks and digits, so they need no escaping.
"""

import re
from collections.abc import Mapping, Sequence

from lokdhara.schemas import Language
from lokdhara.search.inflection import list_word_forms, stem_english_word
from lokdhara.search.normalization import fold_spelling, normalize_text

# PostgreSQL refuses a tsvector of 1 MB or more. A long novel has about 200 KB of distinct words.
MAX_VECTOR_BYTES = 500_000

_TRAILING_HALF_NASAL = re.compile(r"(?<=.)[ङञणनम]्$")


def quote_term(term: str) -> str:
    return f"'{term}'"


def build_language_term(lang: Language) -> str:
    """Return the term of every item in lang, with which the index skips the other language."""
    return quote_term(f"@{lang}")


def build_search_vector(text: str) -> str:
    """Return a tsvector literal of the words of text and their stems, up to MAX_VECTOR_BYTES."""
    words = dict.fromkeys(normalize_text(text))
    terms = dict.fromkeys(term for word in words for term in (word, stem_english_word(word)))
    vector = " ".join(map(quote_term, terms)).encode()
    if len(vector) > MAX_VECTOR_BYTES:
        vector = vector[: vector.rindex(b" ", 0, MAX_VECTOR_BYTES)]
    return vector.decode()


def build_search_query(words: Sequence[str], *, hindi_readings: Mapping[str, str]) -> str:
    """Return a tsquery literal that requires every normalised word, the last one as a prefix.

    A word that is a key of hindi_readings is also satisfied by its Hindi reading.
    """
    clauses = []
    for index, word in enumerate(words):
        alternatives = {word, fold_spelling(hindi_readings.get(word, word))}
        is_prefix = index == len(words) - 1
        operands = [
            operand
            for alternative in alternatives
            for operand in _list_operands(alternative, is_prefix=is_prefix)
        ]
        clauses.append(f"({' | '.join(sorted(operands))})")
    return " & ".join(dict.fromkeys(clauses))


def _list_operands(word: str, *, is_prefix: bool) -> list[str]:
    forms = list_word_forms(word)
    if not is_prefix:
        return [quote_term(form) for form in forms]
    # The unfinished हिन् may continue as हिन्दी, which is indexed as हिंदी.
    prefixes = {word, _TRAILING_HALF_NASAL.sub("\N{DEVANAGARI SIGN ANUSVARA}", word)}
    return [
        *(f"{quote_term(prefix)}:*" for prefix in prefixes),
        *(quote_term(form) for form in forms if not form.startswith(word)),
    ]
