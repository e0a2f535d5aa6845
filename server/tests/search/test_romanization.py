import pytest
from hypothesis import given
from hypothesis import strategies as st

from lokdhara.search.normalization import fold_spelling
from lokdhara.search.romanization import iterate_readings
from lokdhara.search.skeleton import MAX_SKELETON_COUNT, build_hindi_skeleton, list_latin_skeletons
from lokdhara.search.spelling_rules import PLACE_NAME_ALIASES

CONSONANTS = {"क": "k", "घ": "gh", "च": "ch", "ज": "j", "ट": "t", "न": "n", "व": "v", "श": "sh"}
VOWEL_SIGNS = {"ा": "aa", "ि": "i", "ू": "oo", "े": "e", "ौ": "au"}

syllables = st.tuples(st.sampled_from(list(CONSONANTS)), st.sampled_from(list(VOWEL_SIGNS)))


def list_readings(latin_word, vocabulary):
    skeletons = list_latin_skeletons(latin_word)
    candidates = [
        word for word in vocabulary if build_hindi_skeleton(fold_spelling(word)) in skeletons
    ]
    word_sets = iterate_readings(latin_word, candidates)
    return [word for words in word_sets for word in sorted(words) if word in vocabulary]


@pytest.mark.parametrize(
    ("hindi_word", "latin_word"),
    [
        (hindi_word, latin_word)
        for hindi_word, latin_words in {
            "चुनाव": ["chunav", "chunaav", "chunaw", "chunao"],
            "योजना": ["yojana", "yojna"],
            "ज़िला": ["jila", "zila", "zilla"],
            "लक्ष्मी": ["lakshmi", "laxmi"],
            "विज्ञान": ["vigyan", "vijnan", "vidnyan"],
            "छत्तीसगढ़": ["chhattisgarh", "chattisgadh"],
            "मुम्बई": ["mumbai"],
            "गाँव": ["gaon", "gaanv"],
            "सिंह": ["singh", "sinh"],
            "नहीं": ["nahi", "nahin"],
            "कृषि": ["krishi", "krushi"],
        }.items()
        for latin_word in latin_words
    ],
)
def test_reads_an_ordinary_romanization(hindi_word, latin_word):
    assert list_readings(latin_word, [hindi_word]) == [hindi_word]


@pytest.mark.parametrize(
    ("latin_word", "hindi_word"),
    [
        ("police", "पुलिस"),
        ("budget", "बजट"),
        ("school", "स्कूल"),
        ("mission", "मिशन"),
        ("hockey", "हॉकी"),
        ("mobile", "मोबाइल"),
        ("airport", "एयरपोर्ट"),
        ("tax", "टैक्स"),
    ],
)
def test_reads_the_english_spelling_of_a_loanword(latin_word, hindi_word):
    assert list_readings(latin_word, [hindi_word]) == [hindi_word]


def test_reads_an_abbreviation_as_its_letter_names():
    assert list_readings("gst", ["जीएसटी"]) == ["जीएसटी"]


def test_ranks_a_word_before_an_abbreviation():
    assert list_readings("is", ["आईएस", "इस"]) == ["इस", "आईएस"]


@pytest.mark.parametrize(("latin_word", "hindi_word"), PLACE_NAME_ALIASES.items())
def test_reads_the_english_name_of_a_place(latin_word, hindi_word):
    assert list_readings(latin_word, [hindi_word]) == [hindi_word]


@pytest.mark.parametrize(
    ("latin_word", "expected"),
    [("khel", "खेल"), ("kal", "कल"), ("kaal", "काल"), ("kela", "केला"), ("khula", "खुला")],
)
def test_ranks_words_of_one_skeleton_by_vowels_and_aspiration(latin_word, expected):
    assert list_readings(latin_word, ["खेल", "कल", "काल", "केला", "खुला"])[0] == expected


def test_limits_the_skeletons_of_a_word_of_ambiguous_letters():
    assert len(list_latin_skeletons("xce" * 10)) <= MAX_SKELETON_COUNT


@given(st.lists(syllables, min_size=1, max_size=4))
def test_reads_any_letter_by_letter_romanization(word_syllables):
    hindi_word = "".join(consonant + sign for consonant, sign in word_syllables)
    latin_word = "".join(
        CONSONANTS[consonant] + VOWEL_SIGNS[sign] for consonant, sign in word_syllables
    )

    assert list_readings(latin_word, [hindi_word]) == [hindi_word]
