"""A typed view of feedparser's result. No other module handles its untyped dictionaries."""

import html
import io
import re
import sys
from dataclasses import dataclass
from typing import Any
from xml.sax.saxutils import unescape as unescape_xml

import feedparser

from lokdhara.markup import resolve_http_url
from lokdhara.sources.errors import SourceError
from lokdhara.sources.feeds.footers import remove_content_footer, remove_summary_footer
from lokdhara.sources.feeds.media import Attachment

MEDIA_DESCRIPTION_TAG_PATTERN = re.compile(rb"(</?)media:description\b[^<>]*?(/?>)")
CHARACTER_REFERENCE_PATTERN = re.compile(rb"&#(?:[xX]([0-9a-fA-F]{1,16})|([0-9]{1,16}));")
SURROGATE_CODE_POINTS = range(0xD800, 0xE000)
ROOT_END_TAG_PATTERN = re.compile(rb"</(?:\w+:)?(?:rss|feed|RDF)\s*>")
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
    time_text: str
    category_labels: list[str]
    attachments: list[Attachment]
    is_truncated: bool


def parse_feed(document: bytes, *, feed_url: str, content_type: str | None) -> list[FeedEntry]:
    """Parse RSS or Atom, well-formed or not. Raise SourceError if `document` is neither."""
    try:
        result = feedparser.parse(
            # A stream, because feedparser would try to open bytes as a file name.
            io.BytesIO(_prepare_document(document)),
            response_headers={"content-type": content_type} if content_type else None,
            # Publishing does both, and needs the embeds and data-src that feedparser would remove.
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    except (ValueError, LookupError) as error:
        raise SourceError(f"malformed feed: {error!r}") from error

    if not result.get("version") and not result.entries:
        raise SourceError(f"expected RSS or Atom, received {_describe_document(document)}")
    is_truncated = bool(result.bozo) and not ROOT_END_TAG_PATTERN.search(document)
    if is_truncated and not result.entries:
        raise SourceError("the document is truncated before its first item")
    site_url = resolve_http_url(result.feed.get("link") or "", base_url=feed_url) or feed_url
    return [
        _read_entry(
            entry, site_url=site_url, is_truncated=is_truncated and entry is result.entries[-1]
        )
        for entry in result.entries
    ]


def _prepare_document(document: bytes) -> bytes:
    # feedparser lets media:description, often a photo caption, replace the summary or the body.
    # Under a name that it does not know, the element is kept apart as `media_caption`.
    document = MEDIA_DESCRIPTION_TAG_PATTERN.sub(rb"\1media:caption\2", document)
    return CHARACTER_REFERENCE_PATTERN.sub(_remove_invalid_reference, document).lstrip()


def _remove_invalid_reference(match: re.Match[bytes]) -> bytes:
    # One reference to an invalid code point makes feedparser raise for the whole document.
    code_point = int(match[1], 16) if match[1] else int(match[2])
    return b"" if code_point in SURROGATE_CODE_POINTS or code_point > sys.maxunicode else match[0]


def _describe_document(document: bytes) -> str:
    if not document.strip():
        return "an empty document"
    return "an HTML page" if b"<html" in document.lower() else "another format"


def _read_entry(entry: dict[str, Any], *, site_url: str, is_truncated: bool) -> FeedEntry:
    link = _read_link(entry, site_url=site_url)
    contents = entry.get("content", [])
    # feedparser also lists itunes:summary as content, with type text/plain.
    content = max(contents, key=lambda item: "html" in item["type"], default=None)
    return FeedEntry(
        # In a malformed document, feedparser leaves the entities of a guid undecoded.
        guid=unescape_xml(entry.get("id") or ""),
        link=link,
        title_html=_read_html(entry.get("title_detail")),
        summary_html=remove_summary_footer(_read_html(entry.get("summary_detail"))),
        content_html=remove_content_footer(_read_html(content)),
        media_description_html=entry.get("media_caption") or "",
        time_text=entry.get("published") or dict.get(entry, "updated") or "",
        category_labels=[
            label for tag in entry.get("tags", []) for label in (tag["term"], tag["label"]) if label
        ],
        attachments=_read_attachments(entry, base_url=link or site_url),
        is_truncated=is_truncated,
    )


def _read_link(entry: dict[str, Any], *, site_url: str) -> str:
    link = entry.get("feedburner_origlink") or entry.get("link") or ""
    # Without a link element feedparser substitutes the guid, which may be an opaque id.
    if not link or link == entry.get("id"):
        link = entry.get("id") or ""
        if not link.startswith(("http://", "https://", "/")):
            return ""
    return resolve_http_url(unescape_xml(link), base_url=site_url) or ""


def _read_html(detail: dict[str, str] | None) -> str:
    if not detail:
        return ""
    value = detail["value"]
    # An entity that remains in plain text was escaped twice by the content system.
    return value if "html" in detail["type"] else html.escape(html.unescape(value), quote=False)


def _read_attachments(entry: dict[str, Any], *, base_url: str) -> list[Attachment]:
    # The enclosure is the publisher's default rendition, so it comes first and wins a tie.
    elements = [
        *((element, False) for element in entry.get("enclosures", [])),
        *((element, False) for element in entry.get("media_content", [])),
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
                element.get("duration") or entry.get("itunes_duration", "")
            ),
            is_thumbnail=is_thumbnail,
        )
        for element, is_thumbnail in elements
        if (url := resolve_http_url(element.get("url") or "", base_url=base_url))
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
