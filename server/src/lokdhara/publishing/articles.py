import asyncio
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from datetime import datetime
from html import escape

from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.articles.models import Article
from lokdhara.content.models import Origin
from lokdhara.images import IMAGE_PATH_PREFIX
from lokdhara.images.registry import ImageCollector
from lokdhara.markup import HtmlLimitError, html_to_text, normalize_article_html
from lokdhara.publishing.categories import check_category
from lokdhara.publishing.errors import InvalidFieldError
from lokdhara.publishing.rows import has_changes, lock_item, save_item
from lokdhara.publishing.schemas import ArticleInput, UpsertResult
from lokdhara.search.indexing import index_text


def normalize_article(
    article: ArticleInput,
    *,
    check_image_url: Callable[[str], bool] = lambda url: True,
    rewrite_image_url: Callable[[str], str] = lambda url: url,
) -> ArticleInput:
    """Return `article` with its body sanitised and its lead image selected.

    The body starts with the lead image's caption, which often holds the photo credit.
    An article without other content becomes an excerpt whose text is the summary.
    `normalize_article_html` describes the two callbacks.
    """
    with _convert_limit_errors():
        body = normalize_article_html(
            article.body_html,
            base_url=article.share_url,
            lead_image_url=article.image_url,
            check_image_url=check_image_url,
            rewrite_image_url=rewrite_image_url,
        )

    summary = article.summary or ""
    text_html = (
        body.html or normalize_article_html(escape(summary), base_url=article.share_url).html
    )
    changes: dict[str, object] = {
        "summary": summary,
        "body_html": body.lead_caption_html + text_html,
        "is_excerpt": article.is_excerpt or not body.html,
    }
    if body.lead_image is None:
        changes |= {"image_url": None, "image_alt": None}
    elif body.lead_image.url != article.image_url or article.image_alt is None:
        changes |= {"image_url": body.lead_image.url, "image_alt": body.lead_image.alt}
    return article.model_copy(update=changes)


async def upsert_article(
    session: AsyncSession,
    *,
    article_id: str,
    article: ArticleInput,
    image_hosts: frozenset[str],
    origin: Origin,
    now: datetime,
) -> UpsertResult:
    """Store `article`, without its images outside `image_hosts`. Raises InvalidFieldError."""
    images = ImageCollector(image_hosts)
    # Before the first query, so that a PUT holds no pooled connection meanwhile.
    article, body_text = await asyncio.to_thread(_prepare_article, article, images)
    await check_category(
        session, category_id=article.category_id, section=Article.section, lang=article.lang
    )
    text_columns = {
        "title": article.title,
        "summary": article.summary,
        "body_html": article.body_html,
        "correction_note": article.correction_note,
    }
    stored_article = await lock_item(session, Article, article_id)
    search_vector = await index_text(
        session,
        lang=article.lang,
        published_at=article.published_at,
        text=f"{article.title}\n{article.summary}\n{body_text}",
    )
    return await save_item(
        session,
        Article,
        item_id=article_id,
        published_at=article.published_at,
        columns={
            **text_columns,
            "lang": article.lang,
            "category_id": article.category_id,
            "share_url": article.share_url,
            "image_id": images.add_url_if_allowed(article.image_url),
            "image_alt": article.image_alt,
            "is_excerpt": article.is_excerpt,
            "updated_at": _compute_updated_at(
                stored_article, text_columns, published_at=article.published_at, now=now
            ),
        },
        search_vector=search_vector,
        images=images,
        origin=origin,
        now=now,
    )


def _prepare_article(article: ArticleInput, images: ImageCollector) -> tuple[ArticleInput, str]:
    """Return the article as it is stored, and its body as text. This is CPU-bound."""
    normalized_article = normalize_article(
        article,
        check_image_url=images.check_url,
        rewrite_image_url=lambda url: IMAGE_PATH_PREFIX + images.add_url(url),
    )
    # Normalising adds elements, such as the `p` around bare text, and can thus exceed a limit.
    with _convert_limit_errors():
        return normalized_article, html_to_text(normalized_article.body_html)


@contextmanager
def _convert_limit_errors() -> Iterator[None]:
    try:
        yield
    except HtmlLimitError as error:
        raise InvalidFieldError("bodyHtml", str(error)) from error


def _compute_updated_at(
    stored_article: Article | None,
    text_columns: Mapping[str, object],
    *,
    published_at: datetime,
    now: datetime,
) -> datetime | None:
    """Return when the text last changed after publication, or None if it never did."""
    if stored_article is None or stored_article.published_at > now:
        return None
    updated_at = now if has_changes(stored_article, text_columns) else stored_article.updated_at
    return updated_at if updated_at is not None and updated_at >= published_at else None
