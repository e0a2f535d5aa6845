"""No public route reveals an embargoed or withdrawn item."""

from datetime import datetime
from itertools import product

import httpx
import pytest

from lokdhara.content.jobs import update_counts
from lokdhara.ids import derive_id
from tests.contract.operations import OPERATIONS, PUBLIC_ROUTES
from tests.factories import insert_category
from tests.publishing.bodies import (
    FUTURE_TIME,
    PAST_TIME,
    build_article,
    build_social_post,
    build_video,
)

ITEM_ID = "scoop"
MARKER = "confidential"
TEXT = f"चुनाव {MARKER}"
IMAGE_URL = f"https://news.example/{MARKER}.jpg"
PARAMETER_VALUES = {
    "id": [ITEM_ID, derive_id(IMAGE_URL)],
    "lang": ["hi"],
    "account": ["hi"],
    "q": [MARKER, "चुनाव", "chunav"],
    "before": ["2099-01-01T00:00:00Z"],
}


def list_public_urls():
    """Combine every public GET route with the PARAMETER_VALUES that it accepts."""
    for method, path in PUBLIC_ROUTES:
        if method != "GET":
            continue
        parameters = OPERATIONS[method, path].get("parameters", [])
        names = [
            parameter["name"] for parameter in parameters if parameter["name"] in PARAMETER_VALUES
        ]
        for values in product(*(PARAMETER_VALUES[name] for name in names)):
            query = dict(zip(names, values, strict=True))
            yield httpx.URL(path.replace("{id}", query.pop("id", "")), params=query)


async def fetch_public_responses(client):
    responses = {}
    for url in list_public_urls():
        response = await client.get(url)
        responses[url] = f"{response.status_code} {response.headers} {response.text}"
    return responses


async def find_revealing_paths(client):
    responses = await fetch_public_responses(client)
    return {
        url.path for url, text in responses.items() if any(word in text for word in TEXT.split())
    }


async def withdraw_items(publish_client):
    for collection in ("articles", "videos", "social"):
        response = await publish_client.delete(f"/publish/{collection}/{ITEM_ID}")
        response.raise_for_status()


@pytest.fixture
async def publish_items(client, publish_client, session, resources):
    resources.settings.image_hosts = frozenset({"news.example"})
    await insert_category(session, id="national", section="read", lang="hi")
    await insert_category(session, id="bulletins", section="play", lang="hi")

    async def publish_items(time):
        bodies = {
            "articles": build_article(lang="hi", title=TEXT, imageUrl=IMAGE_URL, publishedAt=time),
            "videos": build_video(lang="hi", title=TEXT, thumbUrl=IMAGE_URL, publishedAt=time),
            "social": build_social_post(account="hi", text=TEXT, imageUrl=IMAGE_URL, postedAt=time),
            "alerts": {"articleId": ITEM_ID},
        }
        for collection, body in bodies.items():
            response = await publish_client.put(f"/publish/{collection}/{ITEM_ID}", json=body)
            response.raise_for_status()
        await client.post(f"/articles/{ITEM_ID}/reads")
        await client.post(f"/videos/{ITEM_ID}/views")
        await update_counts(resources)

    return publish_items


async def test_public_items_appear_on_every_content_route(client, publish_items):
    await publish_items(PAST_TIME)

    assert await find_revealing_paths(client) == {
        "/articles",
        f"/articles/{ITEM_ID}",
        "/most-read",
        "/search/articles",
        "/videos",
        f"/videos/{ITEM_ID}",
        "/most-watched",
        "/search/videos",
        "/social",
        "/alerts",
        f"/images/{derive_id(IMAGE_URL)}",
    }


async def test_embargoed_items_change_no_public_response(client, publish_items):
    expected_responses = await fetch_public_responses(client)

    await publish_items(FUTURE_TIME)

    assert await fetch_public_responses(client) == expected_responses


async def test_withdrawal_under_embargo_changes_no_public_response(
    client, publish_client, clock, publish_items
):
    expected_responses = await fetch_public_responses(client)
    await publish_items(FUTURE_TIME)

    await withdraw_items(publish_client)

    clock.now = datetime.fromisoformat(FUTURE_TIME)
    assert await fetch_public_responses(client) == expected_responses


async def test_no_public_route_shows_withdrawn_items(client, publish_client, publish_items):
    await publish_items(PAST_TIME)

    await withdraw_items(publish_client)

    assert await find_revealing_paths(client) == set()
