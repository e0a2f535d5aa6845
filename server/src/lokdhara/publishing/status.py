from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.alerts.devices import count_devices
from lokdhara.feedback.queries import count_unsent_feedback
from lokdhara.images.hosts import load_image_hosts
from lokdhara.images.status import ImageQueueStatus, fetch_image_queue_status, fetch_refused_hosts
from lokdhara.schemas import ApiModel
from lokdhara.settings import Settings
from lokdhara.sources.status import SourceStatus, list_source_statuses


class PublishStatus(ApiModel):
    sources: list[SourceStatus]
    refused_image_hosts: list[str] = Field(description="Hosts to consider for IMAGE_HOSTS.")
    images: ImageQueueStatus
    unsent_mail_count: int
    registered_device_count: int


async def fetch_publish_status(session: AsyncSession, *, settings: Settings) -> PublishStatus:
    image_hosts = load_image_hosts(settings)
    return PublishStatus(
        sources=await list_source_statuses(session, settings),
        refused_image_hosts=await fetch_refused_hosts(session, allowed_hosts=image_hosts),
        images=await fetch_image_queue_status(session),
        unsent_mail_count=await count_unsent_feedback(session),
        registered_device_count=await count_devices(session),
    )
