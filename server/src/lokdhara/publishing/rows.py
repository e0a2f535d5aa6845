"""The steps that every upsert shares."""

from collections.abc import Mapping
from datetime import datetime
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import PublishedItem, Withdrawal
from lokdhara.database import Base
from lokdhara.images.registry import ImageCollector, register_images
from lokdhara.publishing.schemas import UpsertOutcome, UpsertResult

RowT = TypeVar("RowT", bound=Base)


async def lock_row(session: AsyncSession, model: type[RowT], row_id: str) -> RowT | None:
    """Return the row's current values, locked FOR NO KEY UPDATE until the transaction ends."""
    return await session.get(
        model, row_id, with_for_update={"key_share": True}, populate_existing=True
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
    now: datetime,
) -> UpsertResult:
    """Insert or update the item unless it already has these values, and register its images."""
    values = {**columns, "published_at": published_at}
    outcome = get_upsert_outcome(await lock_row(session, model, item_id), values)
    if outcome != "unchanged":
        if search_vector is not None:
            values["search_vector"] = search_vector
        # A withdrawal outlives the purge, so a new row can be withdrawn already.
        withdrawn_at = select(Withdrawal.withdrawn_at).filter_by(kind=model.kind, item_id=item_id)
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
