"""The withdrawals that public routes announce, so that phones delete their copies."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content import schemas
from lokdhara.content.kinds import MODELS_BY_KIND
from lokdhara.content.models import Withdrawal
from lokdhara.database import NOW_PARAMETER
from lokdhara.schemas import ItemKind

WITHDRAWAL_LIST_PERIOD = timedelta(days=30)

_IS_ITEM_EMBARGOED = or_(
    *(
        exists().where(
            Withdrawal.kind == kind,
            Withdrawal.item_id == model.id,
            model.published_at > NOW_PARAMETER,
        )
        for kind, model in MODELS_BY_KIND.items()
    )
)
_SELECT_ANNOUNCED = select(Withdrawal.kind, Withdrawal.item_id).where(
    Withdrawal.was_public, or_(~Withdrawal.is_lifted, _IS_ITEM_EMBARGOED)
)
_SELECT_ONE = _SELECT_ANNOUNCED.filter_by(kind=bindparam("kind"), item_id=bindparam("item_id"))
_SELECT_RECENT = _SELECT_ANNOUNCED.where(
    Withdrawal.withdrawn_at >= NOW_PARAMETER - WITHDRAWAL_LIST_PERIOD
).order_by(Withdrawal.withdrawn_at.desc(), Withdrawal.item_id)


async def is_publicly_withdrawn(
    session: AsyncSession, *, kind: ItemKind, item_id: str, now: datetime
) -> bool:
    parameters = {"kind": kind, "item_id": item_id, "now": now}
    return await session.scalar(_SELECT_ONE, parameters) is not None


async def fetch_recent_withdrawals(
    session: AsyncSession, *, now: datetime
) -> list[schemas.Withdrawal]:
    rows = await session.execute(_SELECT_RECENT, {"now": now})
    return [schemas.Withdrawal(kind=kind, id=item_id) for kind, item_id in rows]
