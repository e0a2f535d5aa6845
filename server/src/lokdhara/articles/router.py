from fastapi import APIRouter, status

from lokdhara.articles import models
from lokdhara.articles.schemas import Article, ArticleListItem
from lokdhara.content.cursors import CursorDependency
from lokdhara.content.handlers import record_count_event, require_public_item
from lokdhara.content.queries import fetch_category_page, fetch_ranking
from lokdhara.dependencies import (
    ClientAddressDependency,
    ItemIdPath,
    NowDependency,
    ReadSessionDependency,
    ResourcesDependency,
)
from lokdhara.errors import describe_errors
from lokdhara.schemas import ItemId, Language, Page

router = APIRouter(tags=["articles"])


@router.get("/articles")
async def list_articles(
    session: ReadSessionDependency,
    now: NowDependency,
    lang: Language = "en",
    category: ItemId | None = None,
    before: CursorDependency = None,
) -> Page[ArticleListItem]:
    """Articles of the last 15 days, newest first. Without `category`, of every category."""
    return await fetch_category_page(
        session,
        model=models.Article,
        schema=ArticleListItem,
        lang=lang,
        category_id=category,
        before=before,
        now=now,
    )


@router.get("/most-read")
async def list_most_read(
    session: ReadSessionDependency, now: NowDependency, lang: Language = "en"
) -> list[ArticleListItem]:
    """The ten articles with the most reads in the last 24 hours."""
    return await fetch_ranking(
        session, model=models.Article, schema=ArticleListItem, lang=lang, now=now
    )


@router.get("/articles/{id}", responses=describe_errors(404, 410))
async def get_article(
    article_id: ItemIdPath, session: ReadSessionDependency, now: NowDependency
) -> Article:
    """404 if the article is unknown, embargoed or expired; 410 if it was withdrawn."""
    return await require_public_item(
        session, model=models.Article, schema=Article, item_id=article_id, now=now
    )


@router.post("/articles/{id}/reads", status_code=status.HTTP_204_NO_CONTENT)
async def record_read(
    article_id: ItemIdPath, resources: ResourcesDependency, client_address: ClientAddressDependency
) -> None:
    """The status is 204 whether or not the read was counted."""
    await record_count_event(
        resources, model=models.Article, item_id=article_id, client_address=client_address
    )
