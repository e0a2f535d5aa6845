from datetime import timedelta

from sqlalchemy import select

from lokdhara.content.jobs import purge_expired_items
from lokdhara.content.models import ItemCount
from tests.clock import NOW
from tests.factories import insert_row


async def test_deletes_only_items_past_their_retention(session, resources, kind, insert_item):
    await insert_item(id="expired", published_at=NOW - kind.retention - timedelta(seconds=1))
    await insert_item(id="oldest", published_at=NOW - kind.retention)
    await insert_item(id="embargoed", published_at=NOW + timedelta(days=1))

    await purge_expired_items(resources)

    assert set(await session.scalars(select(kind.model.id))) == {"oldest", "embargoed"}


async def test_deletes_only_the_counts_of_purged_items(session, resources, kind, insert_item):
    await insert_item(id="expired", published_at=NOW - 2 * kind.retention)
    await insert_item(id="current")
    for item_id in ("expired", "current"):
        count = ItemCount(kind=kind.model.kind, item_id=item_id, total_count=5, recent_count=0)
        await insert_row(session, count)

    await purge_expired_items(resources)

    assert list(await session.scalars(select(ItemCount.item_id))) == ["current"]


async def test_withdrawn_item_still_gives_410_after_the_purge(client, resources, kind, insert_item):
    item = await insert_item(published_at=NOW - 2 * kind.retention, withdrawn_at=NOW)

    await purge_expired_items(resources)

    assert (await client.get(f"{kind.path}/{item.id}")).status_code == 410
