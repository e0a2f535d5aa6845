from datetime import datetime
from typing import Literal

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.kinds import MODELS_BY_KIND
from lokdhara.content.models import Origin, Withdrawal
from lokdhara.content.past_publications import has_past_publication
from lokdhara.publishing.rows import lock_item
from lokdhara.schemas import ItemKind

WithdrawalOutcome = Literal["withdrawn", "already_withdrawn", "unknown"]


async def withdraw_item(
    session: AsyncSession, *, kind: ItemKind, item_id: str, origin: Origin, now: datetime
) -> WithdrawalOutcome:
    """Hide the item from every public route until `restore_item` lifts the withdrawal."""
    item = await lock_item(session, MODELS_BY_KIND[kind], item_id)
    withdrawal = await session.get(Withdrawal, (kind, item_id), populate_existing=True)
    if withdrawal is not None and not withdrawal.is_lifted:
        if origin == "newsroom":
            withdrawal.is_from_source = False
            await session.flush()
        return "already_withdrawn"

    was_public = await has_past_publication(session, kind=kind, item_id=item_id)
    if item is not None:
        was_public = was_public or item.has_been_public(now)
        item.withdrawn_at = now
    elif not was_public:
        return "unknown"
    await session.merge(
        Withdrawal(
            kind=kind,
            item_id=item_id,
            withdrawn_at=now,
            was_public=was_public,
            is_from_source=origin == "source",
            is_lifted=False,
        )
    )
    await session.flush()
    return "withdrawn"


async def restore_item(
    session: AsyncSession, *, kind: ItemKind, item_id: str, origin: Origin
) -> bool:
    """Return whether a withdrawal was lifted. A source lifts only what a source withdrew."""
    model = MODELS_BY_KIND[kind]
    # The item is locked first, as in `withdraw_item`, so that the two cannot deadlock.
    await lock_item(session, model, item_id)
    statement = (
        update(Withdrawal)
        .filter_by(kind=kind, item_id=item_id, is_lifted=False)
        .values(is_lifted=True)
    )
    if origin == "source":
        statement = statement.where(Withdrawal.is_from_source)
    if await session.scalar(statement.returning(Withdrawal.item_id)) is None:
        return False
    await session.execute(update(model).where(model.id == item_id).values(withdrawn_at=None))
    return True
