"""Parsing of untrusted HTML into an lxml tree that holds only readable content."""

import re

import lxml.html
from lxml import etree
from lxml.html import HtmlElement

MAX_NESTING_DEPTH = 200
MAX_ELEMENT_COUNT = 100_000
# Lower, because resolving a URL is slow and each image is also downloaded.
MAX_URL_ELEMENT_COUNT = 5_000
MAX_ICON_PIXELS = 32

# Separates paragraphs in text outside any element.
BLANK_LINE = re.compile(r"\n[^\S\n]*\n")
# Elements that start a new line in a browser.
BLOCK_LEVEL_TAGS = frozenset(
    {"address", "article", "aside", "center", "details", "div", "fieldset", "footer", "header"}
    | {"hgroup", "main", "section", "summary"}
    | {"blockquote", "figcaption", "figure", "h1", "h2", "h3", "h4", "h5", "h6", "hr", "p", "pre"}
    | {"dd", "dl", "dt", "li", "ol", "ul"}
    | {"caption", "table", "td", "th", "tr"}
)

_NON_CONTENT_TAGS = frozenset(
    {"canvas", "noembed", "noframes", "noscript", "script", "style", "svg", "template", "title"}
    | {"button", "dialog", "nav", "select", "textarea"}
    # The app has no strikethrough, and without it retracted text reads as a statement.
    | {"del", "s", "strike"}
)
_HIDDEN_STYLE = re.compile(r"display\s*:\s*none", re.IGNORECASE)
# libxml2 discards whatever follows </body> or </html>, and nests whatever follows <wbr>.
_MISPARSED_TAG = re.compile(r"<(?:/body|/html|wbr)\s*>", re.IGNORECASE)
_INVALID_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f\ud800-\udfff\ufeff\ufffe\uffff]")
_INTEGER_VALUE = re.compile(r"([0-9]{1,5})(?:px)?")
_REMOVED_TAG = "removed-element"


class HtmlLimitError(ValueError):
    """The HTML exceeds MAX_NESTING_DEPTH, MAX_ELEMENT_COUNT or MAX_URL_ELEMENT_COUNT."""


def parse_html(html: str) -> HtmlElement:
    """Return a `body` element with the content of `html`, without scripts and hidden elements.

    Raises HtmlLimitError, which bounds the callers' recursion depth and CPU time.
    """
    content = _MISPARSED_TAG.sub("", remove_invalid_characters(html))
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    body = lxml.html.document_fromstring(f"<html><body>{content}".encode(), parser=parser)[0]
    _check_element_counts(body)
    _check_nesting_depth(body)
    _remove_hidden_elements(body)
    return body


def get_class_names(element: HtmlElement) -> set[str]:
    return set(element.get("class", "").split())


def get_integer_attribute(element: HtmlElement, name: str) -> int | None:
    """Return the attribute's value if it is a whole number, with or without `px`."""
    match = _INTEGER_VALUE.fullmatch(element.get(name, "").strip())
    return int(match[1]) if match else None


def has_icon_size(element: HtmlElement) -> bool:
    sizes = (get_integer_attribute(element, name) for name in ("width", "height"))
    return any(size is not None and size <= MAX_ICON_PIXELS for size in sizes)


def remove_invalid_characters(text: str) -> str:
    """Remove control characters and surrogates. Entities such as `&#1;` add them in parsing."""
    return _INVALID_CHARACTER.sub("", text)


def _check_element_counts(body: HtmlElement) -> None:
    bare_paragraph_count = sum(
        len(BLANK_LINE.findall(text.strip())) for text in body.xpath("text()")
    )
    if body.xpath("count(.//*)") + bare_paragraph_count > MAX_ELEMENT_COUNT:
        raise HtmlLimitError(f"HTML has more than {MAX_ELEMENT_COUNT} elements")
    if sum(1 for _ in body.iter("a", "audio", "iframe", "img", "video")) > MAX_URL_ELEMENT_COUNT:
        raise HtmlLimitError(f"HTML has more than {MAX_URL_ELEMENT_COUNT} links, images and embeds")


def _check_nesting_depth(body: HtmlElement) -> None:
    depth = -1
    for event, _ in etree.iterwalk(body, events=("start", "end")):
        depth += 1 if event == "start" else -1
        if depth > MAX_NESTING_DEPTH:
            raise HtmlLimitError(f"HTML is nested deeper than {MAX_NESTING_DEPTH} levels")


def _remove_hidden_elements(body: HtmlElement) -> None:
    # Renamed and stripped in one pass: HtmlElement.drop_tree is quadratic over many siblings.
    for element in filter(_is_hidden, body.iterdescendants()):
        element.tag = _REMOVED_TAG
    etree.strip_elements(body, _REMOVED_TAG, with_tail=False)


def _is_hidden(element: HtmlElement) -> bool:
    return (
        element.tag in _NON_CONTENT_TAGS
        or element.get("hidden") is not None
        or _HIDDEN_STYLE.search(element.get("style", "")) is not None
    )
