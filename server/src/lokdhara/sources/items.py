"""An item as any source supplies it."""

import textwrap
from dataclasses import dataclass
from datetime import datetime
from html import escape

from lokdhara.ids import derive_id
from lokdhara.markup import html_to_text
from lokdhara.publishing.schemas import MAX_NOTE_LENGTH, ArticleInput, SocialPostInput, VideoInput

ItemContent = ArticleInput | VideoInput | SocialPostInput


@dataclass(frozen=True, kw_only=True)
class SourceItem:
    # Unique within the source.
    guid: str
    content: ItemContent
    source_time: datetime | None
    revision: str | None = None


def derive_item_id(*, source_id: str, guid: str) -> str:
    return derive_id(source_id, guid)


def html_to_short_text(html: str) -> str:
    """Return text for a summary or an image description, whose length must not reject the item."""
    return textwrap.shorten(html_to_text(html), MAX_NOTE_LENGTH, placeholder="…")


def build_lead_figure(*, image_url: str | None, caption_html: str) -> str:
    """Return body HTML from which publishing takes the lead image's caption, or an empty string."""
    caption = html_to_short_text(caption_html)
    if image_url is None or not caption:
        return ""
    image_html = f'<img src="{escape(image_url)}">'
    return f"<figure>{image_html}<figcaption>{escape(caption)}</figcaption></figure>"


def select_publication_time(source_time: datetime | None, *, now: datetime) -> datetime:
    """Return `source_time`, or `now` if it is absent or in the future.

    A source lists only what is already public, so a future time is an error, not an embargo.
    """
    return min(source_time or now, now)


def replace_publication_time(content: ItemContent, time: datetime) -> ItemContent:
    field_name = "posted_at" if isinstance(content, SocialPostInput) else "published_at"
    return content.model_copy(update={field_name: time})
