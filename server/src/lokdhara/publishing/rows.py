"""The steps that every upsert shares."""

from collections.abc import Mapping
from datetime import datetime
from typing import TypeVar

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import Origin, PublishedItem, Withdrawal
from lokdhara.content.past_publications import record_past_publications
from lokdhara.database import Base
from lokdhara.images.registry import ImageCollector, register_images
from lokdhara.publishing.schemas import UpsertOutcome, UpsertResult

ItemT = TypeVar("ItemT", bound=PublishedItem)


async def lock_item(session: AsyncSession, model: type[ItemT], item_id: str) -> ItemT | None:
    """Return the item's current values, and block its other writers until the transaction ends."""
    # The advisory lock also covers an id that has no row. The row lock blocks the purge.
    lock_key = func.hashtextextended(f"{model.kind}:{item_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return await session.get(
        model, item_id, with_for_update={"key_share": True}, populate_existing=True
    )


def get_upsert_outcome(stored_row: Base | None, columns: Mapping[str, object]) -> UpsertOutcome:
    if stored_row is None:
        return "created"
    return "updated" if has_changes(stored_row, columns) else "unchanged"


def has_changes(stored_row: Base, columns: Mapping[str, object]) -> bool:
    return any(getattr(stored_row, name) != value for name, value in columns.items())


async def save_item(
    session: AsyncSession,
    model: type[PublishedItem],
    *,
    item_id: str,
    published_at: datetime,
    columns: Mapping[str, object],
    search_vector: str | None = None,
    images: ImageCollector,
    origin: Origin,
    now: datetime,
) -> UpsertResult:
    """Insert or update the item unless it already has these values, and register its images."""
    values = {**columns, "published_at": published_at}
    stored_item = await lock_item(session, model, item_id)
    if stored_item is not None and stored_item.has_been_public(now) and published_at > now:
        await record_past_publications(session, kind=model.kind, item_ids=[item_id])
    outcome = get_upsert_outcome(stored_item, values)
    if outcome != "unchanged":
        values["origin"] = origin
        if search_vector is not None:
            values["search_vector"] = search_vector
        # A withdrawal outlives the purge, so a new row can be withdrawn already.
        withdrawn_at = select(Withdrawal.withdrawn_at).filter_by(
            kind=model.kind, item_id=item_id, is_lifted=False
        )
        await session.execute(
            insert(model)
            .values(id=item_id, withdrawn_at=withdrawn_at.scalar_subquery(), **values)
            .on_conflict_do_update(index_elements=[model.id], set_=values)
        )
    await register_images(
        session, kind=model.kind, item_id=item_id, images=images, published_at=published_at, now=now
    )
    return UpsertResult(
        id=item_id, outcome=outcome, refused_image_hosts=sorted(images.refused_hosts)
    )
