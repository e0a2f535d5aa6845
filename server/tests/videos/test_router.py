import pytest

from tests.clock import NOW
from tests.factories import insert_category, insert_video

LIST_ITEM = {
    "id": "final",
    "lang": "en",
    "categoryId": "sports",
    "categoryName": "Sports",
    "title": "Hockey final",
    "thumbUrl": "/images/goal",
    "durationSec": 125,
    "publishedAt": "2026-03-14T09:30:00Z",
    "viewCount": 0,
}


@pytest.fixture(autouse=True)
async def video(session):
    await insert_category(session, id="sports", section="play", name="Sports")
    return await insert_video(
        session,
        id="final",
        category_id="sports",
        title="Hockey final",
        description="Every goal.",
        stream_url="https://media.example/final.m3u8",
        duration_sec=125,
        image_id="goal",
        published_at=NOW,
    )


async def test_list_item_omits_the_description_and_urls(client):
    response = await client.get("/videos")

    assert response.json()["items"] == [LIST_ITEM]


async def test_video_has_every_field(client):
    response = await client.get("/videos/final")

    assert response.json() == LIST_ITEM | {
        "description": "Every goal.",
        "streamUrl": "https://media.example/final.m3u8",
        "shareUrl": "https://news.example/final",
    }
