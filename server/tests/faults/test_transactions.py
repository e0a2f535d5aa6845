from sqlalchemy import insert

from lokdhara.categories.models import Category


async def test_write_session_rolls_back_on_a_connection_that_served_a_read(client, resources):
    await client.get("/categories")

    async with resources.session_factory() as session:
        await session.execute(
            insert(Category).values(id="sport", section="read", lang="en", name="Sport", order=1)
        )
        await session.rollback()

    assert (await client.get("/categories")).json() == []
