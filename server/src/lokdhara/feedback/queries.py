from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.feedback.models import Feedback
from lokdhara.feedback.schemas import FeedbackInput

# Also the period in which a repeated draft id is recognised.
MAILED_FEEDBACK_RETENTION = timedelta(days=90)


async def store_feedback(session: AsyncSession, *, feedback: FeedbackInput, now: datetime) -> None:
    """Queue `feedback` for mailing, unless its id is already stored."""
    await session.execute(
        insert(Feedback)
        .values(**feedback.model_dump(by_alias=False), received_at=now, next_attempt_at=now)
        .on_conflict_do_nothing()
    )


async def lock_next_due_feedback(session: AsyncSession, *, now: datetime) -> Feedback | None:
    """Return the unsent row that has been due longest, locked until the transaction ends."""
    statement = (
        select(Feedback)
        .where(Feedback.mailed_at.is_(None), Feedback.next_attempt_at <= now)
        .order_by(Feedback.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return (await session.scalars(statement)).one_or_none()


async def count_unsent_feedback(session: AsyncSession) -> int:
    statement = select(func.count()).where(Feedback.mailed_at.is_(None))
    return (await session.execute(statement)).scalar_one()


async def delete_expired_feedback(session: AsyncSession, *, now: datetime) -> None:
    """Delete rows mailed more than MAILED_FEEDBACK_RETENTION ago. Unsent rows never expire."""
    await session.execute(
        delete(Feedback).where(Feedback.mailed_at < now - MAILED_FEEDBACK_RETENTION)
    )
