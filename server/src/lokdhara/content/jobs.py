from datetime import timedelta

import structlog
from sqlalchemy import delete, exists

from lokdhara.content.counts import aggregate_count_events, expire_count_buckets
from lokdhara.content.kinds import MODELS_BY_KIND
from lokdhara.content.models import ItemCount
from lokdhara.content.past_publications import record_past_publications
from lokdhara.jobs import Job
from lokdhara.resources import Resources

logger = structlog.get_logger()


async def update_counts(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await aggregate_count_events(session)
        await expire_count_buckets(session, now=resources.clock())


async def purge_expired_items(resources: Resources) -> None:
    """Delete the items that are past their retention. Their ids and withdrawals stay."""
    now = resources.clock()
    for model in MODELS_BY_KIND.values():
        async with resources.session_factory.begin() as session:
            statement = delete(model).where(model.published_at < now - model.retention)
            rows = (await session.execute(statement.returning(model.id, model.withdrawn_at))).all()
            public_ids = [row.id for row in rows if row.withdrawn_at is None]
            await record_past_publications(session, kind=model.kind, item_ids=public_ids)
            # A count that still has buckets is left to a later run, as `update_counts` writes it.
            await session.execute(
                delete(ItemCount).where(
                    ItemCount.kind == model.kind,
                    ItemCount.recent_count == 0,
                    ~exists().where(model.id == ItemCount.item_id),
                )
            )
        if rows:
            logger.info("items_purged", kind=model.kind, item_count=len(rows))


JOBS = [
    Job(name="update_counts", interval=timedelta(seconds=2), run=update_counts),
    Job(name="purge_expired_items", interval=timedelta(minutes=10), run=purge_expired_items),
]
