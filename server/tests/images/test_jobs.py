import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from lokdhara.content.jobs import purge_expired_items
from lokdhara.images.jobs import MAX_SOURCE_BYTES, purge_unused_images, render_pending_images
from lokdhara.images.models import Image, ImageRendition
from lokdhara.images.queue import claim_next_image
from tests.clock import NOW
from tests.images.samples import create_jpeg

pytestmark = pytest.mark.commits


async def get_status(publish_client):
    return (await publish_client.get("/publish/status")).json()


async def test_claims_image_of_newest_item_first(publish_image, http_server, session):
    for age_days in (2, 0, 1):
        await publish_image(
            http_server.get_url(f"/{age_days}.jpg"),
            article_id=str(age_days),
            publishedAt=(NOW - timedelta(days=age_days)).isoformat(),
        )

    image = await claim_next_image(session, now=NOW)

    assert image.source_url == http_server.get_url("/0.jpg")


async def test_two_workers_download_each_image_once(publish_image, http_server, resources):
    paths = [f"/{index:02}.jpg" for index in range(20)]
    for index, path in enumerate(paths):
        await publish_image(http_server.set_reply(path, body=create_jpeg()), article_id=str(index))

    await asyncio.gather(render_pending_images(resources), render_pending_images(resources))

    assert sorted(request.path for request in http_server.requests) == paths


async def test_hanging_download_does_not_delay_later_image(
    publish_image, http_server, resources, client
):
    await publish_image(http_server.set_reply("/hanging.jpg", delay_seconds=60))
    job_task = asyncio.create_task(render_pending_images(resources))
    source_url = http_server.set_reply("/a.jpg", body=create_jpeg())
    path = await publish_image(source_url, article_id="two")

    while not job_task.done() and (await client.get(path)).status_code != 200:
        await asyncio.wait([job_task], timeout=0.05)

    assert not job_task.done()
    http_server.stop_event.set()
    await job_task


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ({"status": 503}, "HTTP status 503"),
        ({"body": create_jpeg()[:-200]}, "corrupt"),
        ({"body": bytes(MAX_SOURCE_BYTES + 1)}, f"exceeds {MAX_SOURCE_BYTES} bytes"),
    ],
)
async def test_status_names_cause_of_failure(
    publish_image, publish_client, http_server, resources, reply, expected_error
):
    await publish_image(http_server.set_reply("/a.jpg", **reply))

    await render_pending_images(resources)

    [failure] = (await get_status(publish_client))["images"]["failures"]
    assert expected_error in failure["lastError"]


async def test_corrupt_image_does_not_stop_another(publish_image, http_server, resources, client):
    await publish_image(http_server.set_reply("/corrupt.jpg", body=b"?"), article_id="two")
    path = await publish_image(http_server.set_reply("/a.jpg", body=create_jpeg()))

    await render_pending_images(resources)

    assert (await client.get(path)).status_code == 200


async def test_retry_delay_grows(publish_image, http_server, resources, clock):
    await publish_image(http_server.set_reply("/a.jpg", status=503))
    attempt_minutes = []

    for minute in range(25):
        clock.now = NOW + timedelta(minutes=minute)
        await render_pending_images(resources)
        if len(http_server.requests) > len(attempt_minutes):
            attempt_minutes.append(minute)

    assert attempt_minutes == [0, 2, 7, 22]


async def test_successful_retry_clears_failure(
    publish_image, publish_client, http_server, resources, clock
):
    await publish_image(http_server.set_reply("/a.jpg", status=503))
    await render_pending_images(resources)
    http_server.set_reply("/a.jpg", body=create_jpeg())
    clock.now += timedelta(minutes=2)

    await render_pending_images(resources)

    status = await get_status(publish_client)
    assert status["images"] == {"pendingCount": 0, "failedCount": 0, "failures": []}


async def test_renders_image_that_a_killed_worker_had_claimed(
    publish_image, http_server, resources, session, clock, client
):
    path = await publish_image(http_server.set_reply("/a.jpg", body=create_jpeg()))
    await claim_next_image(session, now=NOW)
    await session.commit()
    clock.now += timedelta(minutes=2)

    await render_pending_images(resources)

    assert (await client.get(path)).status_code == 200


async def test_follows_redirect_to_allowed_host(publish_image, http_server, resources, client):
    headers = {"Location": http_server.set_reply("/b.jpg", body=create_jpeg())}
    path = await publish_image(http_server.set_reply("/a.jpg", status=301, headers=headers))

    await render_pending_images(resources)

    assert (await client.get(path)).status_code == 200


async def test_reports_redirect_to_other_host_without_requesting_it(
    publish_image, publish_client, http_server, resources
):
    # The same test server under a name that is not in IMAGE_HOSTS.
    headers = {"Location": f"http://localhost:{http_server.server_port}/b.jpg"}
    await publish_image(http_server.set_reply("/a.jpg", status=302, headers=headers))

    await render_pending_images(resources)

    assert [request.path for request in http_server.requests] == ["/a.jpg"]
    assert (await get_status(publish_client))["refusedImageHosts"] == ["localhost"]


async def test_purge_deletes_only_replaced_image(publish_image, http_server, resources, session):
    await publish_image(http_server.get_url("/old.jpg"))
    await publish_image(http_server.get_url("/new.jpg"))

    await purge_unused_images(resources)

    source_urls = await session.scalars(select(Image.source_url))
    assert source_urls.all() == [http_server.get_url("/new.jpg")]


async def test_purge_deletes_renditions_of_purged_item(
    publish_image, http_server, resources, session, clock
):
    await publish_image(http_server.set_reply("/a.jpg", body=create_jpeg()))
    await render_pending_images(resources)
    clock.now += timedelta(days=16)
    await purge_expired_items(resources)

    await purge_unused_images(resources)

    assert await session.scalar(select(func.count()).select_from(ImageRendition)) == 0
