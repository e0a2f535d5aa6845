"""Conversion of HTML to plain text."""

import re

from lxml.html import HtmlElement

from lokdhara.markup.parsing import (
    BLOCK_LEVEL_TAGS,
    get_class_names,
    parse_html,
    remove_invalid_characters,
)

_EMOJI_CLASS_NAMES = frozenset({"emoji", "wp-smiley"})
_EMOJI_PATH = re.compile(r"/emoji(?:\.php)?/")
_BLANK_LINES = re.compile(r"\n{3,}")
_NEWLINE_AFTER_BREAK = re.compile(r"(<br\s*/?>)[ \t]*\r?\n", re.IGNORECASE)


def html_to_text(html: str) -> str:
    """Return the text of `html` on one line, with entities decoded."""
    return get_element_text(parse_html(html))


def html_to_multiline_text(html: str) -> str:
    """Return the text of `html` with its line breaks, and a blank line between blocks.

    Newlines outside any element are kept, because feeds put plain text in HTML fields.
    """
    body = parse_html(_NEWLINE_AFTER_BREAK.sub(r"\1", html))
    text = _join_text(body, keep_newlines=True)
    lines = [collapse_whitespace(line) for line in text.splitlines()]
    return _BLANK_LINES.sub("\n\n", "\n".join(lines)).strip()


def get_element_text(element: HtmlElement) -> str:
    return collapse_whitespace(_join_text(element))


def get_emoji_text(image: HtmlElement) -> str | None:
    """Return the character that an `img` replaces, or None if it is an ordinary image."""
    if get_class_names(image) & _EMOJI_CLASS_NAMES or _EMOJI_PATH.search(image.get("src", "")):
        return image.get("alt", "")
    return None


def collapse_whitespace(text: str) -> str:
    return " ".join(remove_invalid_characters(text).split())


def _join_text(element: HtmlElement, *, keep_newlines: bool = False) -> str:
    newline = "\n" if keep_newlines else " "
    parts = [(element.text or "").replace("\n", newline)]
    for child in element:
        if child.tag in ("br", "iframe"):
            parts.append("\n")
        elif child.tag == "img":
            parts.append(get_emoji_text(child) or " ")
        else:
            separator = "\n\n" if child.tag in BLOCK_LEVEL_TAGS else ""
            parts += [separator, _join_text(child), separator]
        parts.append((child.tail or "").replace("\n", newline))
    return "".join(parts)
