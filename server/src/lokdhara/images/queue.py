"""The queue of images that have no renditions yet."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime, timedelta

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.images.hosts import RefusedHostError
from lokdhara.images.models import Image, ImageRendition
from lokdhara.images.renditions import Rendition

# The delay after each attempt; the last repeats. The first is longer than any attempt takes.
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (2, 5, 15, 60, 180, 720)]


async def claim_next_image(session: AsyncSession, *, now: datetime) -> Image | None:
    """Return the newest due image, with its next attempt already scheduled.

    The caller commits before downloading. No lock is then held during the download, and an
    attempt that ends with the worker's process counts as a failed one.
    """
    statement = (
        select(Image)
        .where(Image.next_attempt_at <= now)
        .order_by(Image.published_at.desc())
        .limit(1)
        .with_for_update(key_share=True, skip_locked=True)
    )
    image = await session.scalar(statement)
    if image is not None:
        image.next_attempt_at = now + RETRY_DELAYS[min(image.attempt_count, len(RETRY_DELAYS) - 1)]
        image.attempt_count += 1
    return image


async def save_renditions(
    session: AsyncSession, *, image_id: str, renditions: Sequence[Rendition]
) -> None:
    """Store `renditions` and dequeue the image, unless it was purged after it was claimed."""
    statement = (
        update(Image)
        .filter_by(id=image_id)
        .values(next_attempt_at=None, last_error=None, refused_host=None)
    )
    if await session.scalar(statement.returning(Image.id)) is not None:
        rows = [{"image_id": image_id, **asdict(rendition)} for rendition in renditions]
        await session.execute(insert(ImageRendition).on_conflict_do_nothing(), rows)


async def record_failure(session: AsyncSession, *, image_id: str, error: Exception) -> None:
    refused_host = error.host if isinstance(error, RefusedHostError) else None
    statement = update(Image).filter_by(id=image_id)
    await session.execute(statement.values(last_error=str(error), refused_host=refused_host))
