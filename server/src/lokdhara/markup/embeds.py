"""Recognition of third-party embeds, which the app draws as cards."""

import textwrap

import httpx
from lxml.html import HtmlElement

from lokdhara.markup.nodes import Block
from lokdhara.markup.parsing import get_class_names, has_icon_size
from lokdhara.markup.text import collapse_whitespace, get_element_text
from lokdhara.markup.urls import resolve_http_url

MAX_EMBED_TITLE_LENGTH = 200

_PLAYER_TAGS = frozenset({"audio", "iframe", "video"})
_POST_CLASS_NAMES = frozenset(
    {"bluesky-embed", "fb-post", "fb-video", "instagram-media", "mastodon-embed"}
    | {"text-post-media", "tiktok-embed", "twitter-tweet", "twitter-video", "wp-embedded-content"}
)
_PERMALINK_ATTRIBUTES = ("data-instgrm-permalink", "data-text-post-permalink", "data-href", "cite")


def convert_embed(element: HtmlElement, *, base_url: str) -> Block | None:
    """Return an `iframe` block if `element` is a player, a quoted post or an oEmbed URL."""
    for reference in _list_references(element):
        if url := resolve_http_url(reference, base_url=base_url):
            # Web views on Android and iOS refuse cleartext HTTP.
            source = httpx.URL(url).copy_with(scheme="https")
            title = _get_title(element) or source.host
            return Block("iframe", attributes={"src": str(source), "title": title})
    return None


def is_invisible_frame(element: HtmlElement) -> bool:
    """Return whether `element` is a tracking frame, or WordPress's frame for a quoted post."""
    return element.tag == "iframe" and (
        has_icon_size(element) or "wp-embedded-content" in get_class_names(element)
    )


def _list_references(element: HtmlElement) -> list[str]:
    """Return the candidates for the embed's URL, best first. Other elements have none."""
    if element.tag in _PLAYER_TAGS:
        source_references = element.xpath("descendant::source[@src][1]/@src")
        return [element.get("data-src", ""), element.get("src", ""), *source_references]
    if _is_quoted_post(element):
        # A quoted post ends with its permalink.
        link_references = element.xpath("descendant::a[last()]/@href")
        return [*(element.get(name, "") for name in _PERMALINK_ATTRIBUTES), *link_references]
    if "wp-block-embed__wrapper" in get_class_names(element) and len(element) == 0:
        # WordPress leaves the bare URL when it cannot reach the oEmbed provider.
        text = get_element_text(element)
        return [text] if text.startswith("http") else []
    return []


def _is_quoted_post(element: HtmlElement) -> bool:
    return not _POST_CLASS_NAMES.isdisjoint(get_class_names(element))


def _get_title(element: HtmlElement) -> str:
    text = get_element_text(element) if _is_quoted_post(element) else element.get("title", "")
    return textwrap.shorten(collapse_whitespace(text), MAX_EMBED_TITLE_LENGTH, placeholder="…")
