from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lokdhara.search.queries import PROBED_ITEM_COUNT
from tests.clock import NOW
from tests.search.factories import insert_indexed_article, insert_indexed_video
from tests.search.requests import fetch_search_page, search_titles

SPELLING_VARIANTS = [
    ("हिंदी", "हिन्दी"),
    ("नरेंद्र", "नरेन्द्र"),
    ("जिला", "ज\u093cिला"),
    ("जिला", "\u095bिला"),
    ("पांच", "पाँच"),
    ("2027", "२०२७"),
    ("स्वास्थ्य", "स्\u200cवास्थ्य"),
    ("स्वास्थ्य", "स्वास्\u200dथ्य"),
    ("रुपए", "रुपये"),
    ("किसान", "किसान।"),
]
HINDI_NOUN_FORMS = [
    ("किसान", "किसानों"),
    ("सड़क", "सड़कें"),
    ("बच्चा", "बच्चों"),
    ("योजना", "योजनाएँ"),
    ("नदी", "नदियों"),
    ("नीति", "नीतियां"),
    ("दवाई", "दवाइयाँ"),
    ("वस्तु", "वस्तुओं"),
]


def add_reversed_pairs(pairs):
    return pairs + [(second, first) for first, second in pairs]


@pytest.mark.parametrize("template", ["{} समाचार", "समाचार {}"], ids=["first", "last"])
@pytest.mark.parametrize(("word", "form"), add_reversed_pairs(SPELLING_VARIANTS + HINDI_NOUN_FORMS))
async def test_finds_another_form_of_a_hindi_word(client, session, template, word, form):
    article = await insert_indexed_article(session, f"{form} समाचार", lang="hi")

    assert await search_titles(client, template.format(word), lang="hi") == [article.title]


@pytest.mark.parametrize(("query", "title"), [("थाना", "था"), ("कला", "कल"), ("पटना", "पट")])
async def test_does_not_merge_unrelated_hindi_words(client, session, query, title):
    await insert_indexed_article(session, title, lang="hi")

    assert await search_titles(client, query, lang="hi") == []


async def test_completes_a_prefix_that_ends_in_a_half_nasal(client, session):
    await insert_indexed_article(session, "हिन्दी", lang="hi")

    assert await search_titles(client, "हिन्", lang="hi") == ["हिन्दी"]


@pytest.mark.parametrize(
    ("query", "title"),
    [
        ("CRICKET", "cricket"),
        ("crick", "cricket"),
        ("farmer", "farmers"),
        ("farmers", "farmer"),
        ("farmer protest", "Farmers protested"),
        ("electi", "election"),
        ("India's", "India"),
        ("the who", "The WHO meets"),
    ],
)
async def test_finds_english_text(client, session, query, title):
    await insert_indexed_article(session, title)
    await insert_indexed_article(session, "Monsoon reaches Kerala")

    assert await search_titles(client, query) == [title]


async def test_requires_every_word_in_any_order(client, session):
    await insert_indexed_article(session, "Solar park opens")
    await insert_indexed_article(session, "Solar eclipse tonight")

    assert await search_titles(client, "park solar") == ["Solar park opens"]


async def test_matches_only_the_last_word_as_a_prefix(client, session):
    await insert_indexed_article(session, "Cricket final")

    assert await search_titles(client, "crick final") == []


@pytest.mark.parametrize("lang", ["en", "hi"])
@pytest.mark.parametrize("query", ["%%", "__", "''", "&&", ":*", "\\\\", "!(", "🏏🏏", "of the"])
async def test_returns_no_items_for_symbols_or_absent_stop_words(client, session, query, lang):
    await insert_indexed_article(session, "Cricket final", lang=lang)

    assert await search_titles(client, query, lang=lang) == []


@pytest.mark.parametrize("symbol", ["%", "_", "'", "&", ":*", "|", "!", "\\", "🏏", "\0"])
async def test_ignores_a_symbol_beside_a_word(client, session, symbol):
    await insert_indexed_article(session, "Cricket final")
    await insert_indexed_article(session, "Hockey final")

    assert await search_titles(client, f"{symbol}cricket{symbol} final") == ["Cricket final"]


async def test_accepts_a_percent_encoded_lone_surrogate(client, session):
    article = await insert_indexed_article(session, "Cricket final")

    response = await client.get("/search/articles?q=cricket%ED%A0%80")

    assert [item["id"] for item in response.json()["items"]] == [article.id]


# The examples only read, so they can share the fixtures.
@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(query=st.text(st.characters(codec="utf-8") | st.sampled_from("ka '\\:़्ंक"), max_size=90))
async def test_answers_200_for_any_text(client, query):
    response = await client.get("/search/articles", params={"q": f"-{query}-", "lang": "hi"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("query", "expected_limit"), [("a", "2"), (" a ", "2"), ("\0\0", "2"), ("a" * 101, "100")]
)
async def test_names_the_limit_of_a_query_of_the_wrong_length(client, query, expected_limit):
    response = await client.get("/search/articles", params={"q": query})

    assert response.status_code == 422
    [error] = response.json()["detail"]
    assert error["loc"] == ["query", "q"]
    assert f"{expected_limit} characters" in error["msg"]


@pytest.mark.parametrize(
    "columns",
    [
        pytest.param({"published_at": NOW - timedelta(days=15, seconds=1)}, id="expired"),
        pytest.param({"published_at": NOW + timedelta(seconds=1)}, id="embargoed"),
        pytest.param({"withdrawn_at": NOW}, id="withdrawn"),
        pytest.param({"lang": "hi"}, id="other language"),
    ],
)
async def test_omits_an_article_that_the_list_omits(client, session, columns):
    await insert_indexed_article(session, "Cricket final", **columns)

    assert await search_titles(client, "cricket") == []


async def test_finds_only_matching_videos_of_the_last_30_days(client, session):
    await insert_indexed_video(session, "Cricket final", published_at=NOW - timedelta(days=30))
    await insert_indexed_video(session, "Cricket trials", published_at=NOW - timedelta(days=31))
    await insert_indexed_video(session, "Hockey final")
    await insert_indexed_article(session, "Cricket report")

    assert await search_titles(client, "cricket", path="/search/videos") == ["Cricket final"]


async def test_orders_results_newest_first(client, session):
    for hours in (2, 1, 3):
        published_at = NOW - timedelta(hours=hours)
        await insert_indexed_article(session, f"Cricket {hours}", published_at=published_at)

    assert await search_titles(client, "cricket") == ["Cricket 1", "Cricket 2", "Cricket 3"]


async def test_pages_reach_each_of_25_results_with_one_timestamp_once(client, session):
    articles = [await insert_indexed_article(session, "Cricket") for _ in range(25)]

    first_page = await fetch_search_page(client, "cricket")
    second_page = await fetch_search_page(client, "cricket", before=first_page["nextCursor"])

    item_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert item_ids == sorted((article.id for article in articles), reverse=True)
    assert second_page["nextCursor"] is None


async def test_finds_an_item_older_than_those_probed_first(client, session):
    await insert_indexed_article(session, "Cricket trials", published_at=NOW - timedelta(days=1))
    for _ in range(PROBED_ITEM_COUNT):
        await insert_indexed_article(session, "Hockey")
    await insert_indexed_article(session, "Cricket final", published_at=NOW)

    assert await search_titles(client, "cricket") == ["Cricket final", "Cricket trials"]


async def test_indexes_the_start_of_a_text_too_large_for_a_tsvector(client, session):
    text = " ".join(f"word{number}" for number in range(150_000))
    article = await insert_indexed_article(session, text)

    page = await fetch_search_page(client, "word0")

    assert [item["id"] for item in page["items"]] == [article.id]
