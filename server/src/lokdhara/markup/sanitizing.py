"""The allowlist that all stored HTML passes through as its last step."""

import nh3

from lokdhara.markup.urls import CONTACT_SCHEMES, HTTP_SCHEMES

_CLEANER = nh3.Cleaner(
    tags={"p", "h2", "h3", "h4", "ul", "ol", "li", "blockquote", "pre", "hr"}
    | {"figure", "figcaption", "img", "iframe"}
    | {"table", "caption", "thead", "tbody", "tr", "th", "td"}
    | {"a", "strong", "em", "sub", "sup", "code", "br"},
    attributes={
        "*": set(),
        "a": {"href"},
        "iframe": {"src", "title"},
        "img": {"src", "alt", "width", "height"},
        "ol": {"start"},
        "td": {"colspan", "rowspan"},
        "th": {"colspan", "rowspan"},
    },
    url_schemes={*HTTP_SCHEMES, *CONTACT_SCHEMES},
    link_rel=None,
)


def sanitize_html(html: str) -> str:
    return _CLEANER.clean(html)
