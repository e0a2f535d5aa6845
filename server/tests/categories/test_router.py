from tests.factories import insert_category


async def test_sorts_by_order(client, session):
    await insert_category(session, id="business", order=2)
    await insert_category(session, id="national", order=1)

    response = await client.get("/categories")

    assert [category["id"] for category in response.json()] == ["national", "business"]


async def test_filters_by_section_and_language(client, session):
    await insert_category(session, section="read", lang="hi")
    await insert_category(session, section="play", lang="en")
    await insert_category(session, id="khel", section="play", lang="hi", name="खेल", order=3)

    response = await client.get("/categories?section=play&lang=hi")

    assert response.json() == [
        {"id": "khel", "section": "play", "lang": "hi", "name": "खेल", "order": 3}
    ]
