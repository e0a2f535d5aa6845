import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete

from lokdhara.articles.models import Article
from lokdhara.content.jobs import purge_expired_items
from lokdhara.publishing import ArticleInput, restore_item, upsert_article, withdraw_item
from tests.clock import NOW
from tests.publishing.bodies import FUTURE_TIME, build_article, build_social_post, build_video

PATH = "/publish/articles/one"
SOURCE_ARGUMENTS = {"kind": "article", "item_id": "one", "origin": "source"}

for_each_kind = pytest.mark.parametrize(
    ("collection", "body"),
    [("articles", build_article()), ("videos", build_video()), ("social", build_social_post())],
)


@pytest.fixture
def purge_items(resources, clock):
    async def advance_clock_and_purge():
        clock.now += timedelta(days=31)
        await purge_expired_items(resources)

    return advance_clock_and_purge


async def import_article(session, **fields):
    article = ArticleInput.model_validate(build_article(**fields))
    await upsert_article(
        session,
        article_id="one",
        article=article,
        image_hosts=frozenset(),
        origin="source",
        now=NOW,
    )
    await session.commit()


async def list_public_ids(client, collection):
    body = (await client.get(f"/{collection}")).json()
    return [item["id"] for item in (body if collection == "social" else body["items"])]


async def get_article_status(client):
    return (await client.get("/articles/one")).status_code


@for_each_kind
async def test_delete_removes_item_from_its_list(publish_client, client, collection, body):
    await publish_client.put(f"/publish/{collection}/one", json=body)

    response = await publish_client.delete(f"/publish/{collection}/one")

    assert response.status_code == 204
    assert await list_public_ids(client, collection) == []


@for_each_kind
async def test_identical_put_restores_item(publish_client, client, collection, body):
    await publish_client.put(f"/publish/{collection}/one", json=body)
    await publish_client.delete(f"/publish/{collection}/one")

    response = await publish_client.put(f"/publish/{collection}/one", json=body)

    assert response.json()["outcome"] == "restored"
    assert await list_public_ids(client, collection) == ["one"]
    assert (await client.get("/withdrawals")).json() == []


async def test_withdrawal_of_public_item_is_announced(publish_client, client):
    await publish_client.put(PATH, json=build_article())

    await publish_client.delete(PATH)

    assert (await client.get("/withdrawals")).json() == [{"kind": "article", "id": "one"}]


async def test_withdrawal_under_embargo_reveals_nothing(publish_client, client):
    await publish_client.put(PATH, json=build_article(publishedAt=FUTURE_TIME))

    await publish_client.delete(PATH)

    assert (await client.get("/withdrawals")).json() == []
    assert await get_article_status(client) == 404


@for_each_kind
async def test_withdrawal_of_purged_item_is_announced(
    publish_client, client, purge_items, collection, body
):
    await publish_client.put(f"/publish/{collection}/one", json=body)
    await purge_items()

    await publish_client.delete(f"/publish/{collection}/one")

    assert [item["id"] for item in (await client.get("/withdrawals")).json()] == ["one"]


async def test_withdrawal_of_purged_article_gives_410(publish_client, client, purge_items):
    await publish_client.put(PATH, json=build_article())
    await purge_items()

    await publish_client.delete(PATH)

    assert await get_article_status(client) == 410


async def test_withdrawal_under_second_embargo_is_announced(publish_client, client):
    await publish_client.put(PATH, json=build_article())
    await publish_client.put(PATH, json=build_article(publishedAt=FUTURE_TIME))

    await publish_client.delete(PATH)

    assert (await client.get("/withdrawals")).json() == [{"kind": "article", "id": "one"}]


@pytest.fixture
async def restore_under_embargo(publish_client):
    await publish_client.put(PATH, json=build_article())
    await publish_client.delete(PATH)
    await publish_client.put(PATH, json=build_article(publishedAt=FUTURE_TIME))


@pytest.mark.usefixtures("restore_under_embargo")
async def test_withdrawal_stays_announced_while_restored_item_is_embargoed(client):
    assert (await client.get("/withdrawals")).json() == [{"kind": "article", "id": "one"}]


@pytest.mark.usefixtures("restore_under_embargo")
async def test_announcement_ends_with_embargo_of_restored_item(client, clock):
    clock.now = datetime.fromisoformat(FUTURE_TIME)

    assert (await client.get("/withdrawals")).json() == []


async def test_restored_item_can_be_withdrawn_again(publish_client, client):
    for _ in range(2):
        await publish_client.put(PATH, json=build_article())
        await publish_client.delete(PATH)

    assert await get_article_status(client) == 410


@pytest.mark.commits
async def test_concurrent_deletes_of_purged_article_all_succeed(publish_client, purge_items):
    await publish_client.put(PATH, json=build_article())
    await purge_items()

    responses = await asyncio.gather(*(publish_client.delete(PATH) for _ in range(8)))

    assert [response.status_code for response in responses] == [204] * 8


async def test_repeated_delete_succeeds(publish_client):
    await publish_client.put(PATH, json=build_article())
    await publish_client.delete(PATH)

    assert (await publish_client.delete(PATH)).status_code == 204


async def test_delete_of_unknown_id_returns_404(publish_client):
    assert (await publish_client.delete(PATH)).status_code == 404


async def test_refused_put_does_not_restore(publish_client, client):
    await publish_client.put(PATH, json=build_article())
    await publish_client.delete(PATH)

    await publish_client.put(PATH, json=build_article(categoryId="missing"))

    assert await get_article_status(client) == 410


async def test_import_does_not_restore(publish_client, client, session):
    await import_article(session)
    await publish_client.delete(PATH)

    await import_article(session, title="Edited at the source")

    assert await get_article_status(client) == 410


async def test_import_after_purge_does_not_restore(publish_client, client, session):
    await import_article(session)
    await publish_client.delete(PATH)
    await session.execute(delete(Article))

    await import_article(session)

    assert await list_public_ids(client, "articles") == []


async def test_source_restores_what_it_withdrew(client, session):
    await import_article(session)
    await withdraw_item(session, **SOURCE_ARGUMENTS, now=NOW)
    assert await get_article_status(client) == 410

    await restore_item(session, **SOURCE_ARGUMENTS)

    assert await get_article_status(client) == 200


async def test_source_cannot_restore_what_newsroom_withdrew_first(publish_client, client, session):
    await import_article(session)
    await publish_client.delete(PATH)
    await withdraw_item(session, **SOURCE_ARGUMENTS, now=NOW)

    await restore_item(session, **SOURCE_ARGUMENTS)

    assert await get_article_status(client) == 410


async def test_source_cannot_restore_what_newsroom_withdrew_later(publish_client, client, session):
    await import_article(session)
    await withdraw_item(session, **SOURCE_ARGUMENTS, now=NOW)
    await publish_client.delete(PATH)

    await restore_item(session, **SOURCE_ARGUMENTS)

    assert await get_article_status(client) == 410
