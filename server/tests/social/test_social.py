from datetime import timedelta

import pytest
from sqlalchemy import select

from lokdhara.content.jobs import purge_expired_items
from lokdhara.social.models import SocialPost
from tests.clock import NOW
from tests.factories import insert_row


async def insert_post(session, **columns):
    defaults = {
        "id": "post",
        "account": "en",
        "text": "Polling has begun.",
        "url": "https://social.example/posts/1",
        "published_at": NOW,
    }
    return await insert_row(session, SocialPost(**defaults | columns))


async def test_returns_posts_of_requested_account(client, session):
    await insert_post(session, id="english")
    await insert_post(session, id="hindi", account="hi", text="मतदान\nशुरू", image_id="booth")

    response = await client.get("/social", params={"account": "hi"})

    assert response.json() == [
        {
            "id": "hindi",
            "account": "hi",
            "text": "मतदान\nशुरू",
            "imageUrl": "/images/booth",
            "postedAt": "2026-03-14T09:30:00Z",
            "url": "https://social.example/posts/1",
        }
    ]


async def test_returns_30_latest_posts_newest_first(client, session):
    for index in range(31):
        await insert_post(session, id=str(index), published_at=NOW - timedelta(minutes=index))

    posts = (await client.get("/social")).json()

    assert [post["id"] for post in posts] == [str(index) for index in range(30)]


@pytest.mark.parametrize(
    "columns",
    [
        pytest.param({"published_at": NOW + timedelta(seconds=1)}, id="embargoed"),
        pytest.param({"published_at": NOW - timedelta(days=30, seconds=1)}, id="expired"),
        pytest.param({"withdrawn_at": NOW}, id="withdrawn"),
    ],
)
async def test_omits_post_that_is_not_public(client, session, columns):
    await insert_post(session, **columns)

    assert (await client.get("/social")).json() == []


async def test_refuses_unknown_account(client):
    assert (await client.get("/social", params={"account": "ta"})).status_code == 422


async def test_purge_deletes_only_expired_posts(resources, session):
    await insert_post(session, id="kept", published_at=NOW - timedelta(days=30))
    await insert_post(session, id="expired", published_at=NOW - timedelta(days=30, seconds=1))

    await purge_expired_items(resources)

    assert (await session.scalars(select(SocialPost.id))).all() == ["kept"]
