import pytest

from tests.clock import NOW
from tests.factories import insert_article, insert_category

LIST_ITEM = {
    "id": "monsoon",
    "lang": "hi",
    "categoryId": "desh",
    "categoryName": "देश",
    "title": "मानसून केरल पहुँचा",
    "imageUrl": "/images/rain",
    "publishedAt": "2026-03-14T09:30:00Z",
    "readCount": 0,
}


@pytest.fixture(autouse=True)
async def article(session):
    await insert_category(session, id="desh", lang="hi", name="देश")
    return await insert_article(
        session,
        id="monsoon",
        lang="hi",
        category_id="desh",
        title="मानसून केरल पहुँचा",
        summary="दो दिन पहले।",
        body_html="<p>बारिश शुरू हुई।</p>",
        image_id="rain",
        image_alt="बारिश",
        published_at=NOW,
    )


async def test_list_item_omits_the_body_summary_and_share_url(client):
    response = await client.get("/articles?lang=hi")

    assert response.json()["items"] == [LIST_ITEM]


async def test_article_has_every_field_with_null_for_absent_values(client):
    response = await client.get("/articles/monsoon")

    assert response.json() == LIST_ITEM | {
        "summary": "दो दिन पहले।",
        "bodyHtml": "<p>बारिश शुरू हुई।</p>",
        "shareUrl": "https://news.example/monsoon",
        "imageAlt": "बारिश",
        "correctionNote": None,
        "isExcerpt": False,
        "updatedAt": None,
    }


async def test_image_url_is_null_without_an_image(client, session):
    article = await insert_article(session, image_id=None)

    assert (await client.get(f"/articles/{article.id}")).json()["imageUrl"] is None


async def test_hindi_is_sent_as_unescaped_utf8(client):
    response = await client.get("/articles/monsoon")

    assert "मानसून".encode() in response.content
