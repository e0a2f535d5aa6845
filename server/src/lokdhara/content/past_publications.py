from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import PastPublication
from lokdhara.schemas import ItemKind


async def record_past_publications(
    session: AsyncSession, *, kind: ItemKind, item_ids: Sequence[str]
) -> None:
    if item_ids:
        rows = [{"kind": kind, "item_id": item_id} for item_id in item_ids]
        await session.execute(insert(PastPublication).on_conflict_do_nothing(), rows)


async def has_past_publication(session: AsyncSession, *, kind: ItemKind, item_id: str) -> bool:
    return await session.get(PastPublication, (kind, item_id)) is not None
