from fastapi import APIRouter

from lokdhara.articles.models import Article
from lokdhara.articles.schemas import ArticleListItem
from lokdhara.content.cursors import CursorDependency
from lokdhara.dependencies import NowDependency, ReadSessionDependency
from lokdhara.schemas import Language
from lokdhara.search.schemas import QueryText, SearchPage
from lokdhara.search.service import search_items
from lokdhara.videos.models import Video
from lokdhara.videos.schemas import VideoListItem

router = APIRouter(prefix="/search", tags=["search"])


@router.get("/articles")
async def search_articles(
    session: ReadSessionDependency,
    now: NowDependency,
    q: QueryText,
    lang: Language = "en",
    before: CursorDependency = None,
) -> SearchPage[ArticleListItem]:
    """Articles of the last 15 days with every word of `q`, the last as a prefix, newest first."""
    return await search_items(
        session, model=Article, schema=ArticleListItem, query=q, lang=lang, before=before, now=now
    )


@router.get("/videos")
async def search_videos(
    session: ReadSessionDependency,
    now: NowDependency,
    q: QueryText,
    lang: Language = "en",
    before: CursorDependency = None,
) -> SearchPage[VideoListItem]:
    """Videos of the last 30 days with every word of `q`, the last as a prefix, newest first."""
    return await search_items(
        session, model=Video, schema=VideoListItem, query=q, lang=lang, before=before, now=now
    )
