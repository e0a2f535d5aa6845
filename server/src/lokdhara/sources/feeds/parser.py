"""Parses RSS and Atom, well-formed or not."""

import io
import re
from dataclasses import dataclass
from typing import Any

import feedparser

from lokdhara.sources.errors import SourceError
from lokdhara.sources.feeds.entries import FeedEntry, read_entry, read_site_url
from lokdhara.sources.feeds.repairs import repair_document

ROOT_START_TAG_PATTERN = re.compile(rb"<(?:\w+:)?(?:rss|feed|RDF)\b[^<>]*>")
ITEM_START_PATTERN = re.compile(rb"(?=<(?:item|entry)[\s>])")
ITEM_END_PATTERN = re.compile(rb"</(?:item|entry|channel|feed)\s*>")
# An item that leaves an element open absorbs this one, which shows in the entry count.
SENTINEL_ITEM = b"<item></item>"
UTF_8_DEVANAGARI_PREFIX = b"\xe0\xa4"
# feedparser raises these on some unexpected nesting.
FEEDPARSER_ERRORS = (AssertionError, AttributeError, LookupError, TypeError, ValueError)


@dataclass(frozen=True, kw_only=True)
class MalformedEntry:
    reason: str


def parse_feed(document: bytes, *, feed_url: str) -> list[FeedEntry | MalformedEntry]:
    """Return the entries in document order. Raise SourceError if `document` is not a feed."""
    document = repair_document(document)
    result = _run_feedparser(document)
    if not result.get("version") and not ROOT_START_TAG_PATTERN.search(document):
        raise SourceError(f"expected RSS or Atom, received {_describe_document(document)}")
    site_url = read_site_url(result["feed"], feed_url=feed_url)

    header, *items = ITEM_START_PATTERN.split(document)
    if result["bozo"] and items:
        # Parsed as a whole, one item's unclosed tag or invalid byte would corrupt the others.
        root_tag = ROOT_START_TAG_PATTERN.search(header)
        prolog = header[: root_tag.end()] if root_tag else b""
        return [_parse_item(item, prolog=prolog, site_url=site_url) for item in items]
    if result["bozo"] and not result["entries"]:
        raise SourceError(f"malformed feed: {result['bozo_exception']}")
    return [read_entry(entry, site_url=site_url) for entry in result["entries"]]


def _parse_item(item: bytes, *, prolog: bytes, site_url: str) -> FeedEntry | MalformedEntry:
    if not ITEM_END_PATTERN.search(item):
        return MalformedEntry(reason="malformed XML: the item has no end tag")
    result = _run_feedparser(prolog + item + SENTINEL_ITEM)
    if len(result["entries"]) < 2:
        return MalformedEntry(reason="malformed XML: an element is misplaced or not closed")
    if UTF_8_DEVANAGARI_PREFIX in item and result["encoding"] != "utf-8":
        return MalformedEntry(reason="invalid UTF-8, as when text is cut inside a character")
    return read_entry(result["entries"][0], site_url=site_url)


def _run_feedparser(document: bytes) -> dict[str, Any]:
    """Return feedparser's result, in which `bozo` is true for a malformed document."""
    try:
        result: dict[str, Any] = feedparser.parse(
            # A stream, because feedparser would try to open bytes as a file name.
            io.BytesIO(document),
            # Publishing does both, and needs the embeds and data-src that feedparser would remove.
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    except FEEDPARSER_ERRORS as error:
        return {"bozo": True, "bozo_exception": error, "feed": {}, "entries": []}
    return result


def _describe_document(document: bytes) -> str:
    if not document:
        return "an empty document"
    return "an HTML page" if b"<html" in document.lower() else "another format"
