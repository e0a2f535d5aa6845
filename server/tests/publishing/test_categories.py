import pytest

from tests.factories import insert_article, insert_video
from tests.publishing.bodies import build_category, get_field_errors


async def test_new_name_reaches_existing_articles(publish_client, client, session):
    article = await insert_article(session, category_id="national")

    await publish_client.put("/publish/categories/national", json=build_category(name="India"))

    assert (await client.get(f"/articles/{article.id}")).json()["categoryName"] == "India"


@pytest.mark.parametrize("fields", [{"lang": "hi"}, {"section": "play"}])
async def test_refuses_to_move_category_that_has_items(publish_client, session, fields):
    await insert_article(session, category_id="national")

    response = await publish_client.put(
        "/publish/categories/national", json=build_category(**fields)
    )

    assert list(get_field_errors(response)) == list(fields)


async def test_moves_empty_category_to_another_language(publish_client):
    body = build_category(lang="hi")

    response = await publish_client.put("/publish/categories/national", json=body)

    assert response.json()["outcome"] == "updated"


async def test_deletes_empty_category(publish_client):
    responses = [await publish_client.delete("/publish/categories/national") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 404]


async def test_refuses_to_delete_category_that_has_items(publish_client, session):
    await insert_video(session, category_id="bulletins")

    response = await publish_client.delete("/publish/categories/bulletins")

    assert response.status_code == 409
