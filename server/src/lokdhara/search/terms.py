"""Builds tsvector and tsquery literals.

The literals bypass PostgreSQL's text search parser, whose word boundaries depend on the database
locale. Normalised words hold only letters, marks and digits, so they need no escaping.
"""

import re
from collections.abc import Iterator, Mapping, Sequence

from lokdhara.schemas import Language
from lokdhara.search.inflection import list_word_forms, stem_english_word
from lokdhara.search.normalization import fold_spelling, split_words

# PostgreSQL refuses a tsvector of 1 MB or more.
MAX_VECTOR_BYTES = 500_000

# Folding can merge distinct words, such as हॉल and हाल. For build_exact_query, an item with only
# हॉल has the terms हाल, +हॉल and -हाल.
_VARIANT_SPELLING_MARK = "+"
_ABSENT_SPELLING_MARK = "-"

_TRAILING_HALF_NASAL = re.compile(r"(?<=.)[ङञणनम]्$")


def build_language_term(lang: Language) -> str:
    """Return the term of every item in lang, with which the index skips the other language."""
    return _quote_term(f"@{lang}")


def build_search_vector(text: str) -> str:
    """Return a tsvector literal of the words of text and their stems, up to MAX_VECTOR_BYTES."""
    terms = dict.fromkeys(_iterate_terms(text))
    vector = " ".join(map(_quote_term, terms)).encode()
    if len(vector) > MAX_VECTOR_BYTES:
        vector = vector[: vector.rindex(b" ", 0, MAX_VECTOR_BYTES)]
    return vector.decode()


def build_search_query(
    words: Sequence[str], *, lang: Language, hindi_readings: Mapping[str, str]
) -> str:
    """Return a tsquery literal that requires every normalised word, the last one as a prefix.

    A word that is a key of hindi_readings is also satisfied by its Hindi reading.
    """
    clauses = [build_language_term(lang)]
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


def build_exact_query(spelling: str, *, lang: Language) -> str:
    """Return a tsquery literal for the items that have a word in exactly this spelling."""
    if spelling == fold_spelling(spelling):
        clause = f"{_quote_term(spelling)} & !{_quote_term(_ABSENT_SPELLING_MARK + spelling)}"
    else:
        clause = _quote_term(_VARIANT_SPELLING_MARK + spelling)
    return f"{build_language_term(lang)} & {clause}"


def _iterate_terms(text: str) -> Iterator[str]:
    spellings = dict.fromkeys(split_words(text))
    for spelling in spellings:
        if word := fold_spelling(spelling):
            yield from (word, stem_english_word(word))
        if word != spelling:
            yield _VARIANT_SPELLING_MARK + spelling
        if word not in spellings:
            yield _ABSENT_SPELLING_MARK + word


def _list_operands(word: str, *, is_prefix: bool) -> list[str]:
    forms = list_word_forms(word)
    if not is_prefix:
        return [_quote_term(form) for form in forms]
    # The unfinished हिन् may continue as हिन्दी, which is indexed as हिंदी.
    prefixes = {word, _TRAILING_HALF_NASAL.sub("\N{DEVANAGARI SIGN ANUSVARA}", word)}
    return [
        *(f"{_quote_term(prefix)}:*" for prefix in prefixes),
        *(_quote_term(form) for form in forms if not form.startswith(word)),
    ]


def _quote_term(term: str) -> str:
    return f"'{term}'"
