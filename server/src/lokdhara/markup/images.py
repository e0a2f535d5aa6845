"""Rules for `img` elements: the real source, tracking pixels, the lead image and its variants."""

import re
from dataclasses import dataclass
from urllib.parse import parse_qsl, unquote, urlsplit

from lxml.html import HtmlElement

from lokdhara.markup.parsing import get_class_names, get_integer_attribute, has_icon_size
from lokdhara.markup.text import collapse_whitespace, get_element_text, get_emoji_text
from lokdhara.markup.urls import resolve_http_url

# Lazy loaders keep a placeholder in `src`, so their attributes come first.
_SOURCE_ATTRIBUTES = ("data-src", "data-lazy-src", "data-original", "src")
_SOURCE_SET_ATTRIBUTES = ("data-srcset", "data-lazy-srcset", "srcset")
_SOURCE_SET_SEPARATOR = re.compile(r",\s+|(?<=[0-9][wx]),")
_SOURCE_SET_CANDIDATE = re.compile(r"(\S+)(?:\s+([0-9]{1,5}(?:\.[0-9]+)?)[wx])?")
_FILE_EXTENSION = re.compile(r"(?:\.(?:avif|gif|jpe?g|png|webp)){1,2}$", re.IGNORECASE)
# WordPress appends these to the name of an upload that it has resized, rotated or edited.
_VARIANT_SUFFIX = re.compile(r"(?:-(?:[0-9]+x[0-9]+|scaled|rotated|e[0-9]{13})){1,4}$")
_RESIZE_PARAMETERS = frozenset({"fit", "h", "height", "q", "quality", "resize", "w", "width"})


@dataclass(frozen=True)
class LeadImage:
    url: str
    alt: str | None


def find_image_urls(body: HtmlElement, *, base_url: str) -> dict[HtmlElement, str]:
    """Map each `img` of `body` that is editorial content to its URL, in document order."""
    return {
        image: url
        for image in body.iter("img")
        if not _is_decoration(image) and (url := _resolve_image_url(image, base_url=base_url))
    }


def get_image_attributes(image: HtmlElement, *, source: str) -> dict[str, str]:
    attributes = {"src": source, "alt": collapse_whitespace(image.get("alt", ""))}
    width = get_integer_attribute(image, "width")
    height = get_integer_attribute(image, "height")
    if width and height:
        attributes |= {"width": str(width), "height": str(height)}
    return attributes


def get_image_description(image: HtmlElement) -> str | None:
    """Return the `alt` text of `image`, or else the caption of its figure."""
    if alt := collapse_whitespace(image.get("alt", "")):
        return alt
    caption = find_caption(image)
    return None if caption is None else get_element_text(caption) or None


def find_caption(image: HtmlElement) -> HtmlElement | None:
    """Return the caption of the figure around `image`, unless another image shares it."""
    figure = next(filter(is_figure, image.iterancestors()), None)
    if figure is None:
        return None
    if any(other is not image and not _is_decoration(other) for other in figure.iter("img")):
        return None
    return next(filter(is_figure_caption, figure.iterdescendants()), None)


def is_figure(element: HtmlElement) -> bool:
    return element.tag == "figure" or "wp-caption" in get_class_names(element)


def is_figure_caption(element: HtmlElement) -> bool:
    return element.tag == "figcaption" or "wp-caption-text" in get_class_names(element)


def is_same_image(first_url: str, second_url: str) -> bool:
    """Return whether both URLs name one picture, in any size or format and on any CDN host."""
    return _get_image_key(first_url) == _get_image_key(second_url)


def _get_image_key(url: str) -> tuple[str, list[tuple[str, str]]]:
    parts = urlsplit(url)
    path, extension_count = _FILE_EXTENSION.subn("", unquote(parts.path))
    if extension_count:
        return _VARIANT_SUFFIX.sub("", path), []
    # Without a file name, the query identifies the picture.
    parameters = parse_qsl(parts.query, keep_blank_values=True)
    return path, sorted(pair for pair in parameters if pair[0] not in _RESIZE_PARAMETERS)


def _is_decoration(image: HtmlElement) -> bool:
    """The app draws every image at full width, which suits no tracking pixel, icon or emoji."""
    return has_icon_size(image) or get_emoji_text(image) is not None


def _resolve_image_url(image: HtmlElement, *, base_url: str) -> str | None:
    references = [_select_largest_candidate(image.get(name, "")) for name in _SOURCE_SET_ATTRIBUTES]
    references += [image.get(name, "") for name in _SOURCE_ATTRIBUTES]
    urls = (resolve_http_url(reference, base_url=base_url) for reference in references)
    return next(filter(None, urls), None)


def _select_largest_candidate(source_set: str) -> str:
    candidates = _SOURCE_SET_SEPARATOR.split(source_set)
    matches = filter(None, (_SOURCE_SET_CANDIDATE.fullmatch(text.strip()) for text in candidates))
    largest = max(matches, key=lambda match: float(match[2] or 1), default=None)
    return largest[1] if largest else ""
