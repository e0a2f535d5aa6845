"""Removes the links back to the story that content systems append to feed text.

The app has its own link to the full story.
"""

import re

# Only the end of the text is searched, which bounds the time that a long body takes.
MAX_FOOTER_LENGTH = 3000

READ_MORE_PATTERN = re.compile(
    r"<a\s[^<>]*>\W*(?:continue reading|read more|read (?:the )?full|(?:और|आगे|पूरी खबर) पढ)"
    r"(?:(?!</a>).)*</a>(?:\s|</p>|</div>)*$",
    re.IGNORECASE | re.DOTALL,
)
# Yoast SEO's default for WordPress feeds.
ATTRIBUTION_PATTERN = re.compile(
    r"<p>The post <a\s(?:(?!</p>).)*(?:appeared first|first appeared) on <a\s(?:(?!</p>).)*</p>\s*$"
)


def remove_content_footer(html: str) -> str:
    """Keep a final "Read more" link: after a full text, it leads to another page."""
    return _remove_footer(html, ATTRIBUTION_PATTERN)


def remove_summary_footer(html: str) -> str:
    return _remove_footer(remove_content_footer(html), READ_MORE_PATTERN)


def _remove_footer(html: str, pattern: re.Pattern[str]) -> str:
    footer = pattern.search(html, max(0, len(html) - MAX_FOOTER_LENGTH))
    return html[: footer.start()] if footer else html
