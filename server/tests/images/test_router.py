import re
from datetime import timedelta

import pytest

from lokdhara.images.jobs import render_pending_images
from tests.images.samples import create_jpeg, decode_image

pytestmark = pytest.mark.commits


@pytest.fixture
def source_url(http_server):
    return http_server.set_reply("/a.jpg", body=create_jpeg(size=(1280, 720)))


@pytest.fixture
async def rendered_path(publish_image, source_url, resources):
    path = await publish_image(source_url)
    await render_pending_images(resources)
    return path


async def test_redirects_to_source_without_caching_until_rendered(
    client, publish_image, source_url
):
    response = await client.get(await publish_image(source_url), params={"width": 240})

    assert (response.status_code, response.headers["Location"]) == (302, source_url)
    assert response.headers["Cache-Control"] == "no-store"


async def test_does_not_redirect_to_host_that_is_no_longer_allowed(
    client, publish_image, source_url, settings
):
    path = await publish_image(source_url)

    settings.image_hosts = frozenset()

    assert (await client.get(path)).status_code == 404


@pytest.mark.parametrize("width", [240, 480, 960])
async def test_returns_webp_of_requested_width(client, rendered_path, width):
    response = await client.get(rendered_path, params={"width": width})

    assert response.headers["Content-Type"] == "image/webp"
    assert decode_image(response.content).width == width


async def test_returns_large_jpeg_without_width(client, rendered_path):
    response = await client.get(rendered_path)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert decode_image(response.content).width == 1280


async def test_rendition_is_cacheable_for_a_day(client, rendered_path):
    assert (await client.get(rendered_path)).headers["Cache-Control"] == "public, max-age=86400"


async def test_returns_304_for_matching_etag(client, rendered_path):
    etag = (await client.get(rendered_path)).headers["ETag"]

    assert (await client.get(rendered_path, headers={"If-None-Match": etag})).status_code == 304


async def test_refuses_other_width(client):
    assert (await client.get("/images/any", params={"width": 241})).status_code == 422


async def test_returns_404_for_unknown_id(client):
    assert (await client.get("/images/unknown")).status_code == 404


async def test_serves_body_image(client, publish_image, source_url, http_server):
    await publish_image(http_server.get_url("/lead.jpg"), bodyHtml=f'<img src="{source_url}">')
    [path] = re.findall('src="(.+?)"', (await client.get("/articles/one")).json()["bodyHtml"])

    assert (await client.get(path)).headers["Location"] == source_url


@pytest.mark.parametrize("day_offset", [-1, 15], ids=["embargoed", "expired"])
async def test_returns_404_outside_publication_window(client, rendered_path, clock, day_offset):
    clock.now += timedelta(days=day_offset)

    assert (await client.get(rendered_path)).status_code == 404


async def test_returns_404_after_withdrawal(client, publish_client, rendered_path):
    await publish_client.delete("/publish/articles/one")

    assert (await client.get(rendered_path)).status_code == 404


async def test_returns_404_after_edit_removes_image(client, publish_image, rendered_path):
    await publish_image(None)

    assert (await client.get(rendered_path)).status_code == 404


async def test_serves_image_while_another_public_item_uses_it(
    client, publish_client, publish_image, source_url, rendered_path
):
    await publish_image(source_url, article_id="two")

    await publish_client.delete("/publish/articles/one")

    assert (await client.get(rendered_path)).status_code == 200
