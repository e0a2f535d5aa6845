from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import Origin
from lokdhara.images.registry import ImageCollector
from lokdhara.publishing.categories import check_category
from lokdhara.publishing.rows import save_item
from lokdhara.publishing.schemas import UpsertResult, VideoInput
from lokdhara.search.indexing import index_text
from lokdhara.videos.models import Video


async def upsert_video(
    session: AsyncSession,
    *,
    video_id: str,
    video: VideoInput,
    image_hosts: frozenset[str],
    origin: Origin,
    now: datetime,
) -> UpsertResult:
    """Store `video`, without a thumbnail outside `image_hosts`. Raises InvalidFieldError."""
    await check_category(
        session, category_id=video.category_id, section=Video.section, lang=video.lang
    )
    images = ImageCollector(image_hosts)
    search_vector = await index_text(
        session,
        lang=video.lang,
        published_at=video.published_at,
        text=f"{video.title}\n{video.description}",
    )
    return await save_item(
        session,
        Video,
        item_id=video_id,
        published_at=video.published_at,
        columns={
            "lang": video.lang,
            "category_id": video.category_id,
            "title": video.title,
            "description": video.description,
            "stream_url": video.stream_url,
            "duration_sec": video.duration_sec,
            "share_url": video.share_url,
            "image_id": images.add_url_if_allowed(video.thumb_url),
        },
        search_vector=search_vector,
        images=images,
        origin=origin,
        now=now,
    )
