"""Converts WordPress posts to the body of the publish API. No I/O."""

from collections.abc import Iterator, Mapping
from datetime import datetime

from lokdhara.markup import html_to_text, resolve_http_url
from lokdhara.publishing import ArticleInput
from lokdhara.sources.items import (
    SourceItem,
    build_lead_figure,
    html_to_short_text,
    select_publication_time,
)
from lokdhara.sources.source import Source
from lokdhara.sources.wordpress.schemas import FeaturedMedia, ListedPost, Post, Term


def get_revision(post: ListedPost, *, source: Source) -> str:
    return f"{post.modified_gmt} {source.config_digest}"


def convert_post(
    post: Post, *, source: Source, terms: Mapping[int, Term], now: datetime
) -> SourceItem:
    category = source.select_category(_iterate_category_labels(post, terms=terms))
    image = next(iter(post.featured_media), FeaturedMedia(source_url=""))
    image_url = resolve_http_url(image.source_url, base_url=post.link)
    figure_html = build_lead_figure(image_url=image_url, caption_html=image.caption_html)
    article = ArticleInput(
        lang=category.lang,
        category_id=category.id,
        title=html_to_text(post.title_html),
        summary=html_to_short_text(post.excerpt_html),
        body_html=post.content_html + figure_html,
        image_url=image_url,
        image_alt=html_to_short_text(image.alt_text),
        share_url=post.link,
        published_at=select_publication_time(post.date_gmt, now=now),
    )
    return SourceItem(
        guid=str(post.id),
        content=article,
        source_time=post.date_gmt,
        revision=get_revision(post, source=source),
    )


def _iterate_category_labels(post: Post, *, terms: Mapping[int, Term]) -> Iterator[str]:
    """Yield the id, name and slug of the post's categories and of their ancestors."""
    pending_ids = set(post.category_ids)
    visited_ids = set()
    while pending_ids:
        term_id = pending_ids.pop()
        visited_ids.add(term_id)
        yield str(term_id)
        if term := terms.get(term_id):
            yield from (term.name, term.slug)
            if term.parent and term.parent not in visited_ids:
                pending_ids.add(term.parent)
