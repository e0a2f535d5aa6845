from datetime import timedelta

import pytest

from tests.clock import NOW
from tests.search.factories import insert_indexed_article, insert_indexed_video
from tests.search.requests import fetch_search_page, search_titles


async def insert_hindi_articles(session, titles):
    for title in titles:
        await insert_indexed_article(session, title, lang="hi")


async def fetch_interpreted_query(client, query, lang="hi"):
    return (await fetch_search_page(client, query, lang=lang))["interpretedQuery"]


@pytest.mark.parametrize(
    ("query", "expected", "similar_words"),
    [
        ("chunav", "चुनाव", ["चुना", "चीन", "छावनी"]),
        ("kisan", "किसान", ["किसने", "किशन", "एक्शन"]),
        ("cricket", "क्रिकेट", ["सर्किट", "क्रैक"]),
        ("delhi", "दिल्ली", ["दाल", "दूल्हा", "डेली"]),
        ("shiksha", "शिक्षा", ["शिक्षक", "शख्स", "साक्षी"]),
        ("gandhi", "गांधी", ["गंदी", "गंध", "गाड़ी"]),
    ],
)
async def test_finds_only_the_closest_hindi_word(client, session, query, expected, similar_words):
    await insert_hindi_articles(session, [expected, *similar_words])

    page = await fetch_search_page(client, query, lang="hi")

    assert [item["title"] for item in page["items"]] == [expected]
    assert page["interpretedQuery"] == expected


@pytest.mark.parametrize("query", ["shiksha", "gandhi", "xqzzy"])
async def test_does_not_interpret_a_word_with_no_close_hindi_word(client, session, query):
    await insert_hindi_articles(session, ["शिक्षक शख्स सेक्स", "गंदी गंदा गंध गाड़ी गेंद गुंडा"])

    page = await fetch_search_page(client, query, lang="hi")

    assert page == {"items": [], "nextCursor": None, "interpretedQuery": None}


@pytest.mark.parametrize("query", ["pradhanmanti", "pradhanmantkri"])
async def test_reads_a_long_word_with_a_missing_or_an_extra_consonant(client, session, query):
    await insert_hindi_articles(session, ["प्रधानमंत्री"])

    assert await fetch_interpreted_query(client, query) == "प्रधानमंत्री"


async def test_finds_the_other_forms_of_the_interpreted_word(client, session):
    await insert_hindi_articles(session, ["हिंदी", "हिन्दी"])

    assert sorted(await search_titles(client, "hindi", lang="hi")) == ["हिंदी", "हिन्दी"]


async def test_also_finds_the_latin_word_itself(client, session):
    await insert_hindi_articles(session, ["ISRO", "इसरो"])

    assert sorted(await search_titles(client, "isro", lang="hi")) == ["ISRO", "इसरो"]


async def test_prefers_the_more_frequent_of_two_equally_close_words(client, session):
    await insert_hindi_articles(session, ["भरत", "भारत", "भारत"])

    assert await fetch_interpreted_query(client, "bharat") == "भारत"


async def test_keeps_the_other_words_in_the_interpreted_query(client, session):
    await insert_hindi_articles(session, ["सड़क योजना"])

    assert await fetch_interpreted_query(client, "पाँच Sadak yojna G20") == "पाँच सड़क योजना g20"


async def test_does_not_interpret_an_english_search(client, session):
    await insert_hindi_articles(session, ["चुनाव"])

    assert await fetch_interpreted_query(client, "chunav", lang="en") is None


@pytest.mark.parametrize(
    "columns",
    [
        pytest.param({"published_at": NOW + timedelta(seconds=1)}, id="embargoed"),
        pytest.param({"published_at": NOW - timedelta(days=15, seconds=1)}, id="expired"),
        pytest.param({"withdrawn_at": NOW}, id="withdrawn"),
    ],
)
async def test_does_not_reveal_a_word_of_an_item_that_is_not_public(client, session, columns):
    await insert_indexed_article(session, "नोटबंदी", lang="hi", **columns)

    assert await fetch_interpreted_query(client, "notbandi") is None


@pytest.mark.parametrize(("public", "withdrawn"), [("राज", "राज़"), ("राज़", "राज")])
async def test_does_not_reveal_a_word_that_folds_like_a_public_one(
    client, session, public, withdrawn
):
    await insert_indexed_article(session, withdrawn, lang="hi", withdrawn_at=NOW)
    await insert_hindi_articles(session, [public])

    assert await fetch_interpreted_query(client, "raaz") == public


async def test_chooses_a_public_word_over_a_closer_embargoed_one(client, session):
    await insert_indexed_article(session, "केरला", lang="hi", published_at=NOW + timedelta(hours=1))
    await insert_hindi_articles(session, ["केरल"])

    assert await fetch_interpreted_query(client, "kerala") == "केरल"


async def test_interprets_a_word_when_its_embargo_ends(client, session):
    await insert_indexed_article(session, "नोटबंदी", lang="hi", published_at=NOW)

    assert await fetch_interpreted_query(client, "notbandi") == "नोटबंदी"


async def test_does_not_read_an_article_query_as_a_word_of_a_video(client, session):
    await insert_indexed_video(session, "चुनाव", lang="hi")

    assert await fetch_interpreted_query(client, "chunav") is None
