from lokdhara.sources.config import CategoryConfig, SourceConfig
from lokdhara.sources.feeds.conversion import convert_feed
from lokdhara.sources.source import Source
from tests.clock import NOW

FEED_URL = "https://news.example/feed"
MEDIA_NAMESPACE = 'xmlns:media="http://search.yahoo.com/mrss/"'


def build_item(extra_xml="", *, content=None, **elements):
    """Return an RSS item. `elements` override its children, and None removes one."""
    defaults = {
        "title": "Canal opens",
        "link": "https://news.example/2026/canal/",
        "pubDate": "Sat, 14 Mar 2026 10:00:00 +0530",
        "content:encoded": content and f"<![CDATA[{content}]]>",
    }
    children = [
        f"<{name}>{text}</{name}>"
        for name, text in (defaults | elements).items()
        if text is not None
    ]
    return "\n".join(["<item>", *children, extra_xml, "</item>"])


def build_rss(*items):
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/" {MEDIA_NAMESPACE}>
<channel>
<title>News</title>
<link>https://news.example/</link>
<language>en-US</language>
{"".join(items)}
</channel>
</rss>"""


def read_feed(document, *, kind="article", lang="en", **source_fields):
    config = SourceConfig(
        id="website",
        format="feed",
        kind=kind,
        url=FEED_URL,
        lang=lang,
        default_category="news",
        **source_fields,
    )
    category = CategoryConfig(id="news", section="read", lang=lang, name="News")
    content = document.encode() if isinstance(document, str) else document
    source = Source(config=config, categories=[category])
    return convert_feed(content, feed_url=FEED_URL, source=source, now=NOW)


def read_item(item_xml, **source_fields):
    [item] = read_feed(build_rss(item_xml), **source_fields).items
    return item.content


def read_skip_reason(item_xml, **source_fields):
    [skipped_item] = read_feed(build_rss(item_xml), **source_fields).skipped_items
    return skipped_item.reason
