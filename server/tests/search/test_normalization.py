import json
import unicodedata
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lokdhara.search.normalization import MAX_WORD_LENGTH, normalize_text

VECTORS = json.loads(Path(__file__).with_name("normalization_vectors.json").read_text("utf-8"))

devanagari_texts = st.text(st.characters(min_codepoint=0x900, max_codepoint=0x97F) | st.just(" "))
syllables = st.builds(
    str.__add__,
    st.sampled_from(["क", "ज़", "ड", "द", "न", "ण", "ब", "म", "य", "स"]),
    st.sampled_from(["", "्", "ा", "ी", "े", "ॉ", "ाँ", "ं"]),
)
hindi_words = st.lists(syllables, min_size=1, max_size=6).map("".join)


@pytest.mark.parametrize("vector", VECTORS, ids=[vector["name"] for vector in VECTORS])
def test_matches_the_vector_shared_with_the_app(vector):
    assert normalize_text(vector["text"]) == vector["expected"]


def test_truncates_a_word_to_the_maximum_length():
    assert normalize_text("a" * 5000) == ["a" * MAX_WORD_LENGTH]


@given(hindi_words)
def test_is_idempotent(word):
    words = normalize_text(word)

    assert normalize_text(" ".join(words)) == words


@given(devanagari_texts, st.sampled_from("\u200c\u200d"))
def test_ignores_joiners_at_any_index(text, joiner):
    text = unicodedata.normalize("NFD", text)

    assert normalize_text(joiner.join(text)) == normalize_text(text)


@given(st.text() | devanagari_texts, st.sampled_from(["NFC", "NFD", "NFKC"]))
def test_ignores_the_unicode_normalization_form(text, form):
    assert normalize_text(unicodedata.normalize(form, text)) == normalize_text(text)


@given(st.text(st.characters()))
def test_returns_no_ascii_character_besides_letters_and_digits(text):
    characters = "".join(normalize_text(text))

    assert all(character.isalnum() for character in characters if character.isascii())
