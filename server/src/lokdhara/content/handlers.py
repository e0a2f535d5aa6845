"""Request handling that the article and video routes share."""

from datetime import datetime, timedelta

from fastapi import HTTPException, status
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.counts import insert_count_event
from lokdhara.content.models import ContentItem
from lokdhara.content.queries import SchemaT, find_public_item
from lokdhara.content.withdrawals import is_publicly_withdrawn
from lokdhara.rate_limits import RateLimit
from lokdhara.resources import Resources

# Per client address and item. It is high because carriers put many readers behind one address.
COUNT_LIMIT = RateLimit(name="Counting", max_count=1000, period=timedelta(hours=1))


async def require_public_item(
    session: AsyncSession,
    *,
    model: type[ContentItem],
    schema: type[SchemaT],
    item_id: str,
    now: datetime,
) -> SchemaT:
    """Return the item, or raise 410 if it was withdrawn after being public, and 404 otherwise."""
    item = await find_public_item(session, model=model, schema=schema, item_id=item_id, now=now)
    if item is not None:
        return item
    if await is_publicly_withdrawn(session, kind=model.kind, item_id=item_id, now=now):
        raise HTTPException(status.HTTP_410_GONE, f"This {model.kind} was withdrawn")
    raise HTTPException(status.HTTP_404_NOT_FOUND, f"No {model.kind} has this id")


async def record_count_event(
    resources: Resources, *, model: type[ContentItem], item_id: str, client_address: str
) -> None:
    """Count a read or view. One past COUNT_LIMIT is ignored without a database query."""
    now = resources.clock()
    key = f"{client_address} {model.kind} {item_id}"
    if resources.rate_limiter.try_acquire(COUNT_LIMIT, key=key, now=now):
        async with resources.autocommit_session_factory.begin() as session:
            await insert_count_event(session, model=model, item_id=item_id, now=now)
