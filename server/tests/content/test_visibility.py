from datetime import timedelta

from tests.clock import NOW
from tests.factories import insert_withdrawal

SECOND = timedelta(seconds=1)


async def test_item_is_public_at_the_retention_limit(client, kind, insert_item):
    item = await insert_item(published_at=NOW - kind.retention)

    assert (await client.get(f"{kind.path}/{item.id}")).status_code == 200


async def test_item_past_the_retention_limit_gives_404(client, kind, insert_item):
    item = await insert_item(published_at=NOW - kind.retention - SECOND)

    assert (await client.get(f"{kind.path}/{item.id}")).status_code == 404


async def test_embargoed_item_is_indistinguishable_from_an_unknown_id(client, kind, insert_item):
    item = await insert_item(published_at=NOW + SECOND)

    response = await client.get(f"{kind.path}/{item.id}")
    unknown_response = await client.get(f"{kind.path}/unknown")

    assert (response.status_code, response.text) == (404, unknown_response.text)


async def test_item_becomes_public_when_its_embargo_ends(client, clock, kind, insert_item):
    item = await insert_item(published_at=NOW + SECOND)
    clock.now += SECOND

    assert (await client.get(f"{kind.path}/{item.id}")).status_code == 200


async def test_withdrawn_item_gives_410(client, kind, insert_item):
    item = await insert_item(withdrawn_at=NOW)

    assert (await client.get(f"{kind.path}/{item.id}")).status_code == 410


async def test_item_withdrawn_under_embargo_gives_404(client, clock, kind, insert_item):
    item = await insert_item(published_at=NOW + SECOND, withdrawn_at=NOW)
    clock.now += 2 * SECOND

    assert (await client.get(f"{kind.path}/{item.id}")).status_code == 404


async def test_list_omits_non_public_items_even_with_a_future_cursor(client, kind, insert_item):
    await insert_item(published_at=NOW + SECOND)
    await insert_item(published_at=NOW - kind.retention - SECOND)
    await insert_item(withdrawn_at=NOW)

    response = await client.get(kind.path, params={"before": "2099-01-01T00:00:00Z"})

    assert response.json() == {"items": [], "nextCursor": None}


async def test_withdrawals_cover_the_last_30_days(client, session):
    limit = NOW - timedelta(days=30)
    await insert_withdrawal(session, kind="video", item_id="recent", withdrawn_at=limit)
    await insert_withdrawal(session, item_id="old", withdrawn_at=limit - SECOND)

    assert (await client.get("/withdrawals")).json() == [{"kind": "video", "id": "recent"}]


async def test_withdrawals_omit_an_item_that_was_never_public(client, session):
    await insert_withdrawal(session, was_public=False)

    assert (await client.get("/withdrawals")).json() == []
