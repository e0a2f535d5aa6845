"""A typed view of feedparser's entry dictionaries."""

import html
import re
from dataclasses import dataclass
from typing import Any

from lokdhara.markup import resolve_http_url
from lokdhara.sources.feeds.footers import remove_content_footer, remove_summary_footer
from lokdhara.sources.feeds.media import Attachment

ESCAPED_AMPERSAND_PATTERN = re.compile(r"&(?:amp|#0*38|#x0*26);")
# Feeds put HTML in fields that are plain text by specification.
MARKUP_PATTERN = re.compile(r"</(?:a|div|em|p|span|strong)>|<(?:br|img|p)[\s/>]", re.IGNORECASE)
DURATION_PATTERN = re.compile(r"(?:(?:(\d{1,3}):)?(\d{1,4}):)?(\d{1,6})(?:\.\d+)?")
PIXEL_COUNT_PATTERN = re.compile(r"\d{1,6}")


@dataclass(frozen=True, kw_only=True)
class FeedEntry:
    """An RSS item or Atom entry. Absent text is empty, and URLs are absolute."""

    guid: str
    link: str
    title_html: str
    summary_html: str
    content_html: str
    media_description_html: str
    media_credit_html: str
    time_text: str
    category_labels: list[str]
    attachments: list[Attachment]


def read_site_url(feed: dict[str, Any], *, feed_url: str) -> str:
    return _resolve_url(_read_text(feed, "link"), base_url=feed_url) or feed_url


def read_entry(entry: dict[str, Any], *, site_url: str) -> FeedEntry:
    link = _read_link(entry, site_url=site_url)
    contents = entry.get("content", [])
    # feedparser also lists itunes:summary as content, with type text/plain.
    content = max(contents, key=lambda item: "html" in item["type"], default=None)
    return FeedEntry(
        guid=_unescape_ampersands(_read_text(entry, "id")),
        link=link,
        title_html=_read_html(entry.get("title_detail")),
        summary_html=remove_summary_footer(_read_html(entry.get("summary_detail"))),
        content_html=remove_content_footer(_read_html(content)),
        media_description_html=_read_text(entry, "media_caption"),
        media_credit_html=_read_text(entry, "credit"),
        time_text=_read_text(entry, "published") or _read_text(entry, "updated"),
        category_labels=[
            label for tag in entry.get("tags", []) for label in (tag["term"], tag["label"]) if label
        ],
        attachments=_read_attachments(entry, base_url=link or site_url),
    )


def _read_text(element: dict[str, Any], key: str) -> str:
    # For an unknown element that has attributes, feedparser stores those instead of the text.
    return element[key] if key in element and isinstance(element[key], str) else ""


def _read_link(entry: dict[str, Any], *, site_url: str) -> str:
    link = _read_text(entry, "feedburner_origlink") or _read_text(entry, "link")
    # Without a link element feedparser substitutes the guid, which may be an opaque id.
    if not link or link == entry.get("id"):
        link = _read_text(entry, "id")
        if not link.startswith(("http://", "https://", "/")):
            return ""
    return _resolve_url(link, base_url=site_url)


def _resolve_url(reference: str, *, base_url: str) -> str:
    return resolve_http_url(_unescape_ampersands(reference), base_url=base_url) or ""


def _unescape_ampersands(text: str) -> str:
    """Decode what feedparser leaves escaped in the guids and URLs of a malformed document."""
    return ESCAPED_AMPERSAND_PATTERN.sub("&", text)


def _read_html(detail: dict[str, str] | None) -> str:
    if not detail:
        return ""
    # Content systems escape twice, which leaves entities in plain text or in place of every tag.
    value, unescaped_value = detail["value"], html.unescape(detail["value"])
    if "<" not in value and MARKUP_PATTERN.search(unescaped_value):
        return unescaped_value
    if "html" in detail["type"] or MARKUP_PATTERN.search(value):
        return value
    return html.escape(unescaped_value, quote=False)


def _read_attachments(entry: dict[str, Any], *, base_url: str) -> list[Attachment]:
    # A non-standard <links> element replaces the list that feedparser takes enclosures from.
    enclosures = entry["enclosures"] if isinstance(entry.get("links"), list) else []
    # The enclosure is the publisher's default rendition, so it comes first and wins a tie.
    elements = [
        *((element, False) for element in enclosures),
        *((element, False) for element in entry.get("media_content", [])),
        ({"url": _read_text(entry, "fullimage"), "medium": "image"}, False),
        *((element, True) for element in entry.get("media_thumbnail", [])),
    ]
    return [
        Attachment(
            url=url,
            declared_mime_type=element.get("type", "").partition(";")[0].strip(),
            medium=element.get("medium", "").lower(),
            width=_parse_pixel_count(element.get("width", "")),
            height=_parse_pixel_count(element.get("height", "")),
            duration_seconds=_parse_duration(
                element.get("duration") or _read_text(entry, "itunes_duration")
            ),
            is_thumbnail=is_thumbnail,
        )
        for element, is_thumbnail in elements
        if (url := _resolve_url(_read_text(element, "url"), base_url=base_url))
    ]


def _parse_pixel_count(text: str) -> int:
    match = PIXEL_COUNT_PATTERN.match(text.strip())
    return int(match[0]) if match else 0


def _parse_duration(text: str) -> int:
    """Return the seconds in `754`, `754.2`, `12:34` or `00:12:34`, and 0 for other text."""
    match = DURATION_PATTERN.fullmatch(text.strip())
    if match is None:
        return 0
    hours, minutes, seconds = map(int, match.groups(default="0"))
    return hours * 3600 + minutes * 60 + seconds
