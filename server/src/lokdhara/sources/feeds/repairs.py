"""Rewrites the constructs that feedparser misreads or raises on."""

import re
import sys

MEDIA_DESCRIPTION_TAG_PATTERN = re.compile(rb"(</?)media:description\b[^<>]*?(/?>)")
IMAGE_ELEMENT_PATTERN = re.compile(rb"<image>(.{0,5000}?)</image>", re.DOTALL)
URL_ELEMENT_PATTERN = re.compile(rb"<url>(.*?)</url>", re.DOTALL)
SCRIPT_CDATA_PATTERN = re.compile(rb"/[/*] ?<!\[CDATA\[.*?\]\]>", re.DOTALL)
CDATA_OR_BARE_AMPERSAND_PATTERN = re.compile(
    rb"(?P<cdata><!\[CDATA\[.*?(?:\]\]>|\Z))|&(?=[A-Za-z])(?![A-Za-z0-9]+;)", re.DOTALL
)
CHARACTER_REFERENCE_PATTERN = re.compile(rb"&#(?:[xX]([0-9a-fA-F]{1,16})|([0-9]{1,16}));")
SURROGATE_CODE_POINTS = range(0xD800, 0xE000)


def repair_document(document: bytes) -> bytes:
    # feedparser lets media:description, often a photo caption, replace the summary or the body.
    # Under a name that it does not know, the element is kept apart as `media_caption`.
    document = MEDIA_DESCRIPTION_TAG_PATTERN.sub(rb"\1media:caption\2", document)
    # A CDATA section in an inline script would end the one that holds the article.
    document = SCRIPT_CDATA_PATTERN.sub(b"", document)
    # feedparser reads an unescaped "J&K" as an entity, and returns "J&K;".
    document = CDATA_OR_BARE_AMPERSAND_PATTERN.sub(
        lambda match: match["cdata"] or b"&amp;", document
    )
    document = IMAGE_ELEMENT_PATTERN.sub(_rename_image_element, document)
    return CHARACTER_REFERENCE_PATTERN.sub(_remove_invalid_reference, document).lstrip()


def _rename_image_element(match: re.Match[bytes]) -> bytes:
    # In an item, feedparser drops the URL of this non-standard element and takes its title as
    # the item's title. Other feeds give the same URL as `fullimage`.
    url_match = URL_ELEMENT_PATTERN.search(match[1]) or match
    return b"<fullimage>" + url_match[1] + b"</fullimage>"


def _remove_invalid_reference(match: re.Match[bytes]) -> bytes:
    # One reference to an invalid code point makes feedparser raise for the whole document.
    code_point = int(match[1], 16) if match[1] else int(match[2])
    return b"" if code_point in SURROGATE_CODE_POINTS or code_point > sys.maxunicode else match[0]
