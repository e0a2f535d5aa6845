"""Read and view counts. Requests append events, and one job adds them to the totals."""

from datetime import UTC, datetime, timedelta
from functools import cache

from sqlalchemy import Insert, bindparam, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import ContentItem, CountBucket, CountEvent, ItemCount
from lokdhara.database import NOW_PARAMETER

RECENT_PERIOD = timedelta(hours=24)
# An event leaves the recent count up to this long before it is RECENT_PERIOD old.
BUCKET_DURATION = timedelta(minutes=10)
# Keeps the backlog after a worker outage from exceeding the query timeout.
MAX_BATCH_SIZE = 200_000
_BUCKET_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


async def insert_count_event(
    session: AsyncSession, *, model: type[ContentItem], item_id: str, now: datetime
) -> None:
    """Record one read or view, unless the item is unknown or not public."""
    connection = await session.connection()
    await connection.execute(_build_event_insert(model), {"event_item_id": item_id, "now": now})


async def aggregate_count_events(session: AsyncSession) -> None:
    """Move the oldest events into their buckets and their items' counts, in one statement."""
    batch = select(CountEvent.id).order_by(CountEvent.id).limit(MAX_BATCH_SIZE).subquery()
    starts_at = func.date_bin(BUCKET_DURATION, CountEvent.occurred_at, _BUCKET_ORIGIN)
    events = (
        delete(CountEvent)
        .where(CountEvent.id <= select(func.max(batch.c.id)).scalar_subquery())
        .returning(starts_at.label("starts_at"), CountEvent.kind, CountEvent.item_id)
        .cte("events")
    )
    bucket_key = (events.c.starts_at, events.c.kind, events.c.item_id)
    bucket_insert = insert(CountBucket).from_select(
        ["starts_at", "kind", "item_id", "event_count"],
        select(*bucket_key, func.count()).group_by(*bucket_key),
    )
    bucket_upsert = bucket_insert.on_conflict_do_update(
        index_elements=["starts_at", "kind", "item_id"],
        set_={"event_count": CountBucket.event_count + bucket_insert.excluded.event_count},
    )
    item_key = (events.c.kind, events.c.item_id)
    count_insert = insert(ItemCount).from_select(
        ["kind", "item_id", "total_count", "recent_count"],
        select(*item_key, func.count(), func.count()).group_by(*item_key),
    )
    count_upsert = count_insert.on_conflict_do_update(
        index_elements=["kind", "item_id"],
        set_={
            "total_count": ItemCount.total_count + count_insert.excluded.total_count,
            "recent_count": ItemCount.recent_count + count_insert.excluded.recent_count,
        },
    )
    await session.execute(count_upsert.add_cte(bucket_upsert.cte("buckets")))


async def expire_count_buckets(session: AsyncSession, *, now: datetime) -> None:
    """Delete the buckets older than RECENT_PERIOD and subtract them from the recent counts."""
    buckets = (
        delete(CountBucket)
        .where(CountBucket.starts_at < now - RECENT_PERIOD)
        .returning(CountBucket.kind, CountBucket.item_id, CountBucket.event_count)
        .cte("buckets")
    )
    expired = (
        select(
            buckets.c.kind, buckets.c.item_id, func.sum(buckets.c.event_count).label("event_count")
        )
        .group_by(buckets.c.kind, buckets.c.item_id)
        .subquery()
    )
    await session.execute(
        update(ItemCount)
        .where(ItemCount.kind == expired.c.kind, ItemCount.item_id == expired.c.item_id)
        .values(recent_count=ItemCount.recent_count - expired.c.event_count)
    )


@cache
def _build_event_insert(model: type[ContentItem]) -> Insert:
    event = select(literal(model.kind), model.id, NOW_PARAMETER).where(
        model.id == bindparam("event_item_id"), model.is_public(NOW_PARAMETER)
    )
    return insert(CountEvent).from_select(["kind", "item_id", "occurred_at"], event)
