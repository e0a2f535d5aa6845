"""Pure functions that turn a content system's HTML into the app's HTML subset or into text."""

from lokdhara.markup.article import ArticleBody, find_lead_image, normalize_article_html
from lokdhara.markup.images import LeadImage
from lokdhara.markup.parsing import HtmlLimitError
from lokdhara.markup.text import collapse_whitespace, html_to_multiline_text, html_to_text
from lokdhara.markup.urls import resolve_http_url

__all__ = [
    "ArticleBody",
    "HtmlLimitError",
    "LeadImage",
    "collapse_whitespace",
    "find_lead_image",
    "html_to_multiline_text",
    "html_to_text",
    "normalize_article_html",
    "resolve_http_url",
]
