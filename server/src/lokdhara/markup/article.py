"""The pipeline for an article body: parse, select images, normalise, sanitise."""

from collections.abc import Callable, Iterable, Mapping
from copy import deepcopy
from dataclasses import dataclass

from lxml.html import HtmlElement, builder

from lokdhara.markup.conversion import convert_body
from lokdhara.markup.images import (
    LeadImage,
    find_caption,
    find_image_urls,
    get_image_description,
    is_same_image,
)
from lokdhara.markup.nodes import render_nodes
from lokdhara.markup.parsing import parse_html
from lokdhara.markup.sanitizing import sanitize_html


@dataclass(frozen=True)
class ArticleBody:
    html: str
    lead_image: LeadImage | None
    # A `figure` with only the lead image's `figcaption`, or empty if it has no caption.
    lead_caption_html: str


def normalize_article_html(
    html: str,
    *,
    base_url: str,
    lead_image_url: str | None = None,
    check_image_url: Callable[[str], bool] = lambda url: True,
    rewrite_image_url: Callable[[str], str] = lambda url: url,
) -> ArticleBody:
    """Reduce `html` to the subset that the app renders, and separate the lead image from it.

    The lead image is `lead_image_url`, or else the body's first image; the returned HTML holds
    no copy of it or of its caption. Images for which `check_image_url` is false are left out. Each
    image that stays in the body takes its `src` from `rewrite_image_url`.

    Raises HtmlLimitError.
    """
    body = parse_html(html)
    image_urls = {
        image: url
        for image, url in find_image_urls(body, base_url=base_url).items()
        if check_image_url(url)
    }
    if lead_image_url is not None and not check_image_url(lead_image_url):
        lead_image_url = None
    lead_image = _select_lead_image(image_urls, preferred_url=lead_image_url)
    image_sources = {
        image: rewrite_image_url(url)
        for image, url in image_urls.items()
        if lead_image is None or not is_same_image(url, lead_image.url)
    }
    lead_copies = [image for image in image_urls if image not in image_sources]
    caption_body = _extract_caption(lead_copies)

    def render_body(element: HtmlElement) -> str:
        blocks = convert_body(element, base_url=base_url, image_sources=image_sources)
        return sanitize_html(render_nodes(blocks))

    return ArticleBody(
        html=render_body(body), lead_image=lead_image, lead_caption_html=render_body(caption_body)
    )


def find_lead_image(html: str, *, base_url: str) -> LeadImage | None:
    """Return the first image of `html` that is not a tracking pixel, an icon or an emoji."""
    image_urls = find_image_urls(parse_html(html), base_url=base_url)
    return _select_lead_image(image_urls, preferred_url=None)


def _select_lead_image(
    image_urls: Mapping[HtmlElement, str], *, preferred_url: str | None
) -> LeadImage | None:
    lead_url = preferred_url or next(iter(image_urls.values()), None)
    if lead_url is None:
        return None
    copies = (image for image, url in image_urls.items() if is_same_image(url, lead_url))
    return LeadImage(url=lead_url, alt=next(map(get_image_description, copies), None))


def _extract_caption(images: Iterable[HtmlElement]) -> HtmlElement:
    """Move the first caption of `images` out of their tree, into a figure in a new `body`."""
    for image in images:
        if (caption := find_caption(image)) is not None:
            caption_copy = deepcopy(caption)
            caption_copy.tail = None
            caption.clear(keep_tail=True)
            return builder.BODY(builder.E.figure(caption_copy))
    return builder.BODY()
