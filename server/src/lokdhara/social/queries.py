from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.images import IMAGE_PATH_PREFIX
from lokdhara.schemas import Language
from lokdhara.social import schemas
from lokdhara.social.models import SocialPost

MAX_POST_COUNT = 30


async def fetch_latest_posts(
    session: AsyncSession, *, account: Language, now: datetime
) -> list[schemas.SocialPost]:
    statement = (
        select(
            SocialPost.id,
            SocialPost.account,
            SocialPost.text,
            (IMAGE_PATH_PREFIX + SocialPost.image_id).label("image_url"),
            SocialPost.published_at.label("posted_at"),
            SocialPost.url,
        )
        .where(SocialPost.account == account, SocialPost.is_public(now))
        .order_by(SocialPost.published_at.desc(), SocialPost.id.desc())
        .limit(MAX_POST_COUNT)
    )
    return [schemas.SocialPost.model_validate(row) for row in await session.execute(statement)]
