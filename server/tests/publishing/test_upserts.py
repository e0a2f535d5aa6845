import pytest

from tests.publishing.bodies import (
    build_article,
    build_category,
    build_social_post,
    build_video,
    get_field_errors,
)

IMAGE_URL = "https://news.example/a.jpg"


@pytest.mark.parametrize(
    ("path", "build_body", "text_field"),
    [
        ("/publish/categories/one", build_category, "name"),
        ("/publish/articles/one", build_article, "title"),
        ("/publish/videos/one", build_video, "title"),
        ("/publish/social/one", build_social_post, "text"),
    ],
)
async def test_outcome_says_whether_put_changed_row(publish_client, path, build_body, text_field):
    bodies = [build_body(), build_body(), build_body(**{text_field: "Changed"})]

    outcomes = [(await publish_client.put(path, json=body)).json()["outcome"] for body in bodies]

    assert outcomes == ["created", "unchanged", "updated"]


async def test_refuses_invalid_id(publish_client):
    response = await publish_client.put("/publish/videos/a.b", json=build_video())

    assert list(get_field_errors(response)) == ["id"]


async def test_viewer_gets_published_video(publish_client, client):
    body = build_video(publishedAt="2026-03-14T08:00:00Z")
    await publish_client.put("/publish/videos/one", json={**body, "thumbUrl": IMAGE_URL})

    video = (await client.get("/videos/one")).json()

    assert {name: video[name] for name in body} == body
    assert (await client.get(video["thumbUrl"])).headers["Location"] == IMAGE_URL


async def test_refuses_video_in_article_category(publish_client):
    body = build_video(categoryId="national")

    response = await publish_client.put("/publish/videos/one", json=body)

    assert "expected 'play'" in get_field_errors(response)["categoryId"]


async def test_accepts_social_post_with_only_an_image(publish_client, client):
    body = build_social_post(text="", imageUrl=IMAGE_URL)
    await publish_client.put("/publish/social/one", json=body)

    [post] = (await client.get("/social")).json()

    assert (await client.get(post["imageUrl"])).headers["Location"] == IMAGE_URL


async def test_refuses_social_post_without_text_or_image(publish_client):
    response = await publish_client.put("/publish/social/one", json=build_social_post(text=" "))

    assert list(get_field_errors(response)) == ["text"]
