from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.content.models import Origin
from lokdhara.images.registry import ImageCollector
from lokdhara.publishing.errors import InvalidFieldError
from lokdhara.publishing.rows import save_item
from lokdhara.publishing.schemas import SocialPostInput, UpsertResult
from lokdhara.social.models import SocialPost


async def upsert_social_post(
    session: AsyncSession,
    *,
    post_id: str,
    post: SocialPostInput,
    image_hosts: frozenset[str],
    origin: Origin,
    now: datetime,
) -> UpsertResult:
    """Store `post`, without an image outside `image_hosts`. Raises InvalidFieldError."""
    images = ImageCollector(image_hosts)
    image_id = images.add_url_if_allowed(post.image_url)
    if not post.text and image_id is None:
        raise InvalidFieldError("text", "must not be empty without an imageUrl on an allowed host")
    return await save_item(
        session,
        SocialPost,
        item_id=post_id,
        published_at=post.posted_at,
        columns={"account": post.account, "text": post.text, "url": post.url, "image_id": image_id},
        images=images,
        origin=origin,
        now=now,
    )
