import asyncio
import json
import re
from datetime import datetime, timedelta

import pytest

from tests.publishing.bodies import FUTURE_TIME, build_article, get_field_errors

PATH = "/publish/articles/monsoon"
LEAD_FIGURE = '<figure><img src="/a.jpg"><figcaption>Photo: PTI</figcaption></figure>'
LEAD_CAPTION = "<figure><figcaption>Photo: PTI</figcaption></figure>"


@pytest.fixture
def publish_article(publish_client, client):
    """PUT an article and return the body of its public GET."""

    async def publish_article(**fields):
        (await publish_client.put(PATH, json=build_article(**fields))).raise_for_status()
        return (await client.get("/articles/monsoon")).json()

    return publish_article


async def test_reader_gets_published_fields(publish_article):
    fields = {"title": "Rain < 5 mm", "summary": "मौसम", "correctionNote": "Date corrected."}

    article = await publish_article(**fields)

    assert {name: article[name] for name in fields} == fields


async def test_converts_publication_time_to_utc(publish_article):
    article = await publish_article(publishedAt="2026-03-14T10:00:00+05:30")

    assert article["publishedAt"] == "2026-03-14T04:30:00Z"


async def test_sanitizes_body(publish_article):
    article = await publish_article(bodyHtml='<font color="red">Rain</font><script>x()</script>')

    assert article["bodyHtml"] == "<p>Rain</p>"


async def test_collapses_whitespace_in_title(publish_article):
    assert (await publish_article(title=" Heavy\n  rain "))["title"] == "Heavy rain"


@pytest.mark.parametrize("field_name", ["title", "summary", "bodyHtml", "correctionNote"])
async def test_strips_nul_and_lone_surrogate(publish_client, client, field_name):
    content = json.dumps(build_article(**{field_name: "R\x00ai\ud800n"}))

    await publish_client.put(PATH, content=content, headers={"Content-Type": "application/json"})

    assert "Rain" in (await client.get("/articles/monsoon")).json()[field_name]


async def test_article_without_body_becomes_excerpt_of_its_summary(publish_article):
    article = await publish_article(bodyHtml="<p> </p>", summary="Rain <b> today")

    assert (article["isExcerpt"], article["bodyHtml"]) == (True, "<p>Rain &lt;b&gt; today</p>")


async def test_takes_lead_image_from_body(publish_article):
    article = await publish_article(bodyHtml='<img src="/a.jpg" alt="Clouds">Rain', imageUrl="")

    assert article["imageUrl"].startswith("/images/")
    assert (article["imageAlt"], article["bodyHtml"]) == ("Clouds", "<p>Rain</p>")


async def test_body_starts_with_caption_of_lead_image(publish_article):
    article = await publish_article(bodyHtml=f"Rain{LEAD_FIGURE}")

    assert article["bodyHtml"] == f"{LEAD_CAPTION}<p>Rain</p>"


async def test_article_with_only_captioned_image_becomes_excerpt(publish_article):
    article = await publish_article(bodyHtml=LEAD_FIGURE, summary="Rain")

    assert (article["isExcerpt"], article["bodyHtml"]) == (True, f"{LEAD_CAPTION}<p>Rain</p>")


async def test_given_alt_text_outranks_that_of_body_copy(publish_article):
    article = await publish_article(
        imageUrl="https://news.example/जल 1.jpg",
        imageAlt="The dam",
        bodyHtml='<img src="/जल 1.jpg" alt="IMG_1">Rain',
    )

    assert (article["imageAlt"], article["bodyHtml"]) == ("The dam", "<p>Rain</p>")


async def test_rewrites_body_image_to_image_route(publish_article):
    article = await publish_article(
        imageUrl="https://news.example/a.jpg", bodyHtml='<img src="/b.jpg">'
    )

    assert re.fullmatch(r'<img src="/images/[\w-]{11}" alt="">', article["bodyHtml"])


async def test_leaves_out_images_on_other_hosts(publish_article):
    article = await publish_article(
        imageUrl="https://news.example@other.example/a.jpg",
        bodyHtml='Rain<img src="//news.example.other.example/b.jpg">',
    )

    assert (article["imageUrl"], article["bodyHtml"]) == (None, "<p>Rain</p>")


async def test_response_names_refused_image_hosts(publish_client):
    body = build_article(imageUrl="https://b.example/1.jpg", bodyHtml='<img src="//a.example/2">')

    response = await publish_client.put(PATH, json=body)

    assert response.json()["refusedImageHosts"] == ["a.example", "b.example"]


async def test_embargo_ends_at_publication_time(publish_client, client, clock):
    await publish_client.put(PATH, json=build_article(publishedAt=FUTURE_TIME))
    assert (await client.get("/articles/monsoon")).status_code == 404

    clock.now = datetime.fromisoformat(FUTURE_TIME)

    assert (await client.get("/articles/monsoon")).status_code == 200


@pytest.mark.parametrize("field_name", ["title", "summary", "bodyHtml", "correctionNote"])
async def test_text_change_sets_updated_at(publish_article, clock, field_name):
    await publish_article()
    clock.now += timedelta(minutes=5)

    article = await publish_article(**{field_name: "Changed"})

    assert datetime.fromisoformat(article["updatedAt"]) == clock.now


@pytest.mark.parametrize(
    "fields",
    [
        {"bodyHtml": '<div style="color:red">Rain arrived  two days early.</div>'},
        {"shareUrl": "https://news.example/moved"},
    ],
)
async def test_change_outside_text_leaves_updated_at_null(publish_article, fields):
    await publish_article()

    assert (await publish_article(**fields))["updatedAt"] is None


async def test_repeated_put_keeps_updated_at(publish_article, clock):
    await publish_article()
    corrected_article = await publish_article(title="Changed")
    clock.now += timedelta(minutes=5)

    assert await publish_article(title="Changed") == corrected_article


async def test_change_under_embargo_leaves_updated_at_null(publish_article):
    await publish_article(publishedAt=FUTURE_TIME)

    assert (await publish_article(title="Changed"))["updatedAt"] is None


async def test_search_finds_edited_body_text(publish_article, client):
    await publish_article()
    await publish_article(bodyHtml="<p>Reservoirs are full.</p>")

    response = await client.get("/search/articles", params={"q": "reservoirs"})

    assert [item["id"] for item in response.json()["items"]] == ["monsoon"]


@pytest.mark.parametrize(
    ("fields", "field_name", "expected_message"),
    [
        ({"categoryId": "missing"}, "categoryId", "'missing' does not exist"),
        ({"categoryId": "bulletins"}, "categoryId", "has section 'play', expected 'read'"),
        ({"lang": "hi"}, "categoryId", "has lang 'en', expected 'hi'"),
        ({"title": " \n"}, "title", "at least 1"),
        ({"title": "x" * 501}, "title", "at most 500"),
        ({"bodyHtml": "<div>" * 201}, "bodyHtml", "200 levels"),
        ({"bodyHtml": "<blockquote>" * 200 + "Rain"}, "bodyHtml", "200 levels"),
        ({"bodyHtml": "a\n\n" * 100_002}, "bodyHtml", "100000 elements"),
        ({"bodyHtml": "<p>a" * 100_001}, "bodyHtml", "100000 elements"),
        ({"bodyHtml": '<img src="/a.jpg">' * 5001}, "bodyHtml", "5000 links, images and embeds"),
        ({"shareUrl": "javascript:alert(1)"}, "shareUrl", "http or https"),
        ({"imageUrl": "data:image/png;base64,AAAA"}, "imageUrl", "http or https"),
        ({"imageUrl": "https://xn--/a.jpg"}, "imageUrl", "valid host"),
        ({"publishedAt": "2026-03-14T10:00:00"}, "publishedAt", "timezone"),
    ],
)
async def test_422_names_field_and_reason(publish_client, fields, field_name, expected_message):
    response = await publish_client.put(PATH, json=build_article(**fields))

    assert expected_message in get_field_errors(response)[field_name]


async def test_refused_put_leaves_stored_article_unchanged(publish_article, publish_client, client):
    article = await publish_article()

    await publish_client.put(PATH, json=build_article(title="Changed", bodyHtml="<div>" * 201))

    assert (await client.get("/articles/monsoon")).json() == article


@pytest.mark.commits
async def test_concurrent_puts_of_one_new_article_all_succeed(publish_client):
    body = build_article(bodyHtml='<img src="/a.jpg"><img src="/b.jpg">')

    responses = await asyncio.gather(*(publish_client.put(PATH, json=body) for _ in range(8)))

    assert [response.status_code for response in responses] == [200] * 8
