"""The image part of GET /publish/status."""

from datetime import datetime

from pydantic import Field
from sqlalchemy import func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.images.models import Image, RefusedImageHost
from lokdhara.schemas import ApiModel

MAX_LISTED_FAILURES = 20


class ImageFailure(ApiModel):
    source_url: str
    last_error: str
    attempt_count: int
    next_attempt_at: datetime


class ImageQueueStatus(ApiModel):
    pending_count: int = Field(description="Images whose first attempt has not ended.")
    failed_count: int = Field(description="Images whose last attempt failed.")
    failures: list[ImageFailure] = Field(description="The 20 newest failed images.")


async def fetch_image_queue_status(session: AsyncSession) -> ImageQueueStatus:
    is_queued = Image.next_attempt_at.is_not(None)
    count_statement = select(func.count(), func.count(Image.last_error)).where(is_queued)
    queued_count, failed_count = (await session.execute(count_statement)).one()
    failed_images = await session.scalars(
        select(Image)
        .where(is_queued, Image.last_error.is_not(None))
        .order_by(Image.published_at.desc())
        .limit(MAX_LISTED_FAILURES)
    )
    return ImageQueueStatus(
        pending_count=queued_count - failed_count,
        failed_count=failed_count,
        failures=[ImageFailure.model_validate(image) for image in failed_images],
    )


async def fetch_refused_hosts(session: AsyncSession, *, allowed_hosts: frozenset[str]) -> list[str]:
    """Return the hosts that cost a stored item an image and are still not allowed."""
    hosts = await session.scalars(union(select(RefusedImageHost.host), select(Image.refused_host)))
    return sorted(host for host in hosts if host is not None and host not in allowed_hosts)
