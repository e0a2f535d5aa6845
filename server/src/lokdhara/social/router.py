from fastapi import APIRouter

from lokdhara.dependencies import NowDependency, ReadSessionDependency
from lokdhara.schemas import Language
from lokdhara.social.queries import fetch_latest_posts
from lokdhara.social.schemas import SocialPost

router = APIRouter(tags=["social"])


@router.get("/social")
async def list_social_posts(
    session: ReadSessionDependency, now: NowDependency, account: Language = "en"
) -> list[SocialPost]:
    """The account's 30 latest posts of the last 30 days, newest first."""
    return await fetch_latest_posts(session, account=account, now=now)
