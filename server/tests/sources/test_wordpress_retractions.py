from datetime import timedelta

import pytest

from lokdhara.sources.items import derive_item_id
from tests.sources.wordpress_site import build_error

ARTICLE_PATH = f"/articles/{derive_item_id(source_id='website', guid='101')}"


@pytest.fixture(autouse=True)
async def import_two_posts(site, poll_sources):
    site.publish_post(101)
    site.publish_post(102)
    await poll_sources()


@pytest.mark.parametrize(
    ("status", "code"), [(401, "rest_forbidden"), (404, "rest_post_invalid_id")]
)
async def test_withdraws_trashed_or_deleted_post(site, poll_sources, client, status, code):
    site.remove_post(101, status=status, code=code)

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 410


@pytest.mark.parametrize(
    ("status", "code"), [(401, "rest_not_logged_in"), (404, "rest_no_route"), (503, "maintenance")]
)
async def test_keeps_unlisted_post_after_other_error(site, poll_sources, client, status, code):
    site.remove_post(101, status=status, code=code)

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 200


async def test_keeps_unlisted_post_whose_url_answers(site, http_server, poll_sources, client):
    http_server.set_reply(f"{site.posts_path}/101", json=site.posts.pop(101))

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 200


async def test_site_wide_401_withdraws_nothing(site, http_server, poll_sources, client):
    http_server.set_reply(site.posts_path, status=401, json=build_error(401, "rest_forbidden"))
    site.refuse_post_url(101)
    site.refuse_post_url(102)

    await poll_sources()

    assert (await client.get("/withdrawals")).json() == []


async def test_site_wide_401_behind_cached_listing_withdraws_nothing(site, poll_sources, client):
    site.remove_post(101)
    site.refuse_post_url(102)

    await poll_sources()

    assert (await client.get("/withdrawals")).json() == []


async def test_post_that_ages_out_is_not_withdrawn(poll_sources, client, clock):
    clock.now += timedelta(days=16)

    await poll_sources()

    assert (await client.get("/withdrawals")).json() == []


async def test_post_backdated_past_retention_expires(site, poll_sources, client):
    site.publish_post(101, date_gmt="2025-03-14T04:30:00")

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 404


async def test_withdraws_post_that_gains_password(site, poll_sources, client):
    site.publish_post(
        101, content={"rendered": "", "protected": True}, modified_gmt="2026-03-14T05:00:00"
    )

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 410


async def test_restores_post_that_returns(site, poll_sources, client):
    site.remove_post(101)
    await poll_sources()
    site.publish_post(101)

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 200


async def test_does_not_restore_post_that_newsroom_withdrew(
    site, poll_sources, client, publish_client
):
    await publish_client.delete(f"/publish{ARTICLE_PATH}")
    site.remove_post(101)
    await poll_sources()
    site.publish_post(101)

    await poll_sources()

    assert (await client.get(ARTICLE_PATH)).status_code == 410
