"""Converts a feed to the bodies of the publish API."""

import re
from dataclasses import dataclass
from datetime import datetime

import structlog

from lokdhara.markup import find_lead_image, html_to_multiline_text, html_to_text
from lokdhara.publishing import ArticleInput, SocialPostInput, VideoInput
from lokdhara.schemas import clean_text
from lokdhara.sources.errors import InvalidItemError
from lokdhara.sources.feeds.entries import FeedEntry
from lokdhara.sources.feeds.media import select_image, select_stream
from lokdhara.sources.feeds.parser import MalformedEntry, parse_feed
from lokdhara.sources.feeds.times import parse_feed_time
from lokdhara.sources.items import (
    ItemContent,
    SourceItem,
    build_lead_figure,
    html_to_short_text,
    select_publication_time,
)
from lokdhara.sources.source import Source
from lokdhara.sources.status import SkippedItem, create_skipped_item

WORDPRESS_PASSWORD_FORM_PATTERN = re.compile(r"<form[^<>]*post-password-form")

logger = structlog.get_logger()


@dataclass(frozen=True, kw_only=True)
class ConvertedFeed:
    items: list[SourceItem]
    skipped_items: list[SkippedItem]


def convert_feed(document: bytes, *, feed_url: str, source: Source, now: datetime) -> ConvertedFeed:
    items: dict[str, SourceItem] = {}
    skipped_items = []
    for position, entry in enumerate(parse_feed(document, feed_url=feed_url), start=1):
        if isinstance(entry, MalformedEntry):
            skipped_items.append(SkippedItem(reference=f"item {position}", reason=entry.reason))
            continue
        try:
            item = _convert_entry(entry, source=source, now=now)
            if item.guid in items:
                raise InvalidItemError("an earlier item has the same guid or link")
            items[item.guid] = item
        except ValueError as error:
            reference = entry.guid or entry.link or entry.title_html or f"item {position}"
            skipped_items.append(create_skipped_item(reference, error))
    return ConvertedFeed(items=list(items.values()), skipped_items=skipped_items)


def _convert_entry(entry: FeedEntry, *, source: Source, now: datetime) -> SourceItem:
    if not entry.link:
        raise InvalidItemError("no http or https link")
    source_time = _read_source_time(entry, source=source)
    content = _build_content(
        entry, source=source, published_at=select_publication_time(source_time, now=now)
    )
    guid = clean_text(entry.guid) or entry.link
    return SourceItem(guid=guid, content=content, source_time=source_time)


def _read_source_time(entry: FeedEntry, *, source: Source) -> datetime | None:
    if not entry.time_text:
        return None
    try:
        return parse_feed_time(
            entry.time_text, time_zone=source.config.time_zone, day_first=source.config.day_first
        )
    except ValueError:
        logger.warning(
            "source_time_unreadable", source=source.id, item=entry.link, value=entry.time_text
        )
        return None


def _build_content(entry: FeedEntry, *, source: Source, published_at: datetime) -> ItemContent:
    match source.config.kind:
        case "article":
            return _build_article(entry, source=source, published_at=published_at)
        case "video":
            return _build_video(entry, source=source, published_at=published_at)
        case "social":
            return _build_social_post(entry, source=source, published_at=published_at)


def _build_article(entry: FeedEntry, *, source: Source, published_at: datetime) -> ArticleInput:
    if WORDPRESS_PASSWORD_FORM_PATTERN.search(entry.content_html):
        raise InvalidItemError("the post is password-protected")
    category = source.select_category(entry.category_labels)
    summary = html_to_short_text(entry.summary_html)
    content_text = html_to_text(entry.content_html)
    # Some feeds put only a photo, a player or an ellipsis in content:encoded.
    has_content = any(character.isalnum() for character in content_text)
    if has_content:
        body_html = entry.content_html
    elif content_text:
        body_html = entry.summary_html
    else:
        body_html = entry.content_html + entry.summary_html
    image_url = _find_image_url(entry, fallback_html=entry.content_html + entry.summary_html)
    body_html += build_lead_figure(image_url=image_url, caption_html=entry.media_credit_html)
    return ArticleInput(
        lang=category.lang,
        category_id=category.id,
        title=html_to_text(entry.title_html),
        summary=summary,
        body_html=body_html,
        is_excerpt=not has_content or content_text == summary,
        image_url=image_url,
        image_alt=html_to_short_text(entry.media_description_html),
        share_url=entry.link,
        published_at=published_at,
    )


def _build_video(entry: FeedEntry, *, source: Source, published_at: datetime) -> VideoInput:
    stream = select_stream(entry.attachments)
    if stream is None:
        raise InvalidItemError("no playable stream: expected an HLS playlist or an MP4 file")
    category = source.select_category(entry.category_labels)
    description_html = entry.summary_html or entry.content_html or entry.media_description_html
    return VideoInput(
        lang=category.lang,
        category_id=category.id,
        title=html_to_text(entry.title_html),
        description=html_to_multiline_text(description_html),
        stream_url=stream.url,
        duration_sec=max(attachment.duration_seconds for attachment in entry.attachments),
        thumb_url=_find_image_url(entry, fallback_html=description_html),
        share_url=entry.link,
        published_at=published_at,
    )


def _build_social_post(
    entry: FeedEntry, *, source: Source, published_at: datetime
) -> SocialPostInput:
    text_html = entry.content_html or entry.summary_html
    return SocialPostInput(
        account=source.config.lang,
        text=html_to_multiline_text(text_html) or html_to_multiline_text(entry.title_html),
        image_url=_find_image_url(entry, fallback_html=text_html),
        url=entry.link,
        posted_at=published_at,
    )


def _find_image_url(entry: FeedEntry, *, fallback_html: str) -> str | None:
    image = select_image(entry.attachments) or find_lead_image(fallback_html, base_url=entry.link)
    return image.url if image else None
