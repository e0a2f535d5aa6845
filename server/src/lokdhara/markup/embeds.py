"""Recognition of third-party embeds, which the app draws as cards."""

import textwrap

import httpx
from lxml.html import HtmlElement

from lokdhara.markup.nodes import Block
from lokdhara.markup.parsing import get_class_names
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
    class_names = get_class_names(element)
    if element.tag in _PLAYER_TAGS:
        title = collapse_whitespace(element.get("title", ""))
        references = [element.get("data-src", ""), element.get("src", "")]
        references += [source.get("src", "") for source in element.iter("source")]
    elif class_names & _POST_CLASS_NAMES:
        title = get_element_text(element)
        references = [element.get(name, "") for name in _PERMALINK_ATTRIBUTES]
        # A quoted post ends with its permalink.
        references += reversed([link.get("href", "") for link in element.iter("a")])
    elif "wp-block-embed__wrapper" in class_names and len(element) == 0:
        # WordPress leaves the bare URL when it cannot reach the oEmbed provider.
        title = ""
        references = [text for text in [get_element_text(element)] if text.startswith("http")]
    else:
        return None

    for reference in references:
        if url := resolve_http_url(reference, base_url=base_url):
            return _build_embed(httpx.URL(url), title=title)
    return None


def is_duplicate_embed(element: HtmlElement) -> bool:
    """Return whether `element` is the iframe that WordPress adds after a quote of the same post."""
    return element.tag == "iframe" and "wp-embedded-content" in get_class_names(element)


def _build_embed(url: httpx.URL, *, title: str) -> Block:
    # Web views on Android and iOS refuse cleartext HTTP.
    source = str(url.copy_with(scheme="https"))
    short_title = textwrap.shorten(title, MAX_EMBED_TITLE_LENGTH, placeholder="…")
    return Block("iframe", attributes={"src": source, "title": short_title or url.host})
