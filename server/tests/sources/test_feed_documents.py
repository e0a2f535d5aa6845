import pytest

from tests.sources.feed_documents import MEDIA_NAMESPACE, build_item, build_rss, read_feed

CLEAN_DOCUMENT = build_rss(
    build_item(
        '<media:content url="https://cdn.example/a.jpg?w=960&amp;q=80&#038;fit=1" medium="image">'
        "<media:description>Tea &amp; coffee</media:description></media:content>",
        guid="https://news.example/?post_type=story&amp;p=7",
        link="https://news.example/?p=7&amp;region=south",
        title="Café &amp; bakery opens in Puducherry",
        description="&lt;p&gt;Tea &amp;amp; coffee&lt;/p&gt;",
        content="<p>First line\nsecond line &amp; more</p>",
    )
)
LATIN_1_DOCUMENT = CLEAN_DOCUMENT.replace("UTF-8", "ISO-8859-1").encode("iso-8859-1")
VARIANTS = {
    "byte order mark": CLEAN_DOCUMENT.encode("utf-8-sig"),
    "blank line before the declaration": "\n\n" + CLEAN_DOCUMENT,
    "ISO-8859-1": LATIN_1_DOCUMENT,
    "CRLF": CLEAN_DOCUMENT.replace("\n", "\r\n"),
    "undeclared namespace prefix": CLEAN_DOCUMENT.replace(MEDIA_NAMESPACE, ""),
    "PHP warning before the declaration": "<br /><b>Warning</b>: deprecated" + CLEAN_DOCUMENT,
    "script after the root element": CLEAN_DOCUMENT + "<script>track()</script>",
    "unescaped ampersand": CLEAN_DOCUMENT.replace("Café &amp;", "Café &"),
    "unescaped ampersand in a link": CLEAN_DOCUMENT.replace("&amp;region", "&region"),
}

ATOM_DOCUMENT = """<feed xmlns="http://www.w3.org/2005/Atom">
<entry>
  <id>tag:news.example,2026:7</id>
  <title>What &lt;b&gt; means</title>
  <link rel="enclosure" type="image/png" href="/tag.png"/>
  <link href="/2026/tag/"/>
  <updated>2026-03-13T10:00:00+05:30</updated>
  <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>Bold text.</p></div></content>
</entry>
</feed>"""


def read_titles(document):
    return [item.content.title for item in read_feed(document).items]


@pytest.mark.parametrize("variant_name", VARIANTS)
def test_variant_gives_items_of_clean_document(variant_name):
    [expected_item] = read_feed(CLEAN_DOCUMENT).items

    assert read_feed(VARIANTS[variant_name]).items == [expected_item]


def test_reads_atom_entry():
    [item] = read_feed(ATOM_DOCUMENT).items

    assert item.content.title == "What <b> means"
    assert item.content.body_html == "<p>Bold text.</p>"
    assert item.content.share_url == "https://news.example/2026/tag/"
    assert item.content.image_url == "https://news.example/tag.png"
    assert item.content.published_at.isoformat() == "2026-03-13T04:30:00+00:00"


@pytest.mark.parametrize(
    "elements",
    [
        {"title": None},
        {"link": None},
        {"description": "<![CDATA[Not closed"},
        {"description": "<!-- Not closed"},
        {"comments": "</media:player>"},
        {"link": "javascript:alert(1)"},
        {"link": "http://[invalid"},
        {"content": "<div>" * 201 + "Text"},
    ],
)
def test_skips_only_malformed_item(elements):
    document = build_rss(
        build_item(guid="1", title="First"),
        build_item(guid="2", **elements),
        build_item(guid="3", title="Third"),
    )

    assert read_titles(document) == ["First", "Third"]


def test_skips_only_item_with_unclosed_element():
    document = build_rss(build_item("<description>Text", guid="1"), build_item(title="Second"))

    assert read_titles(document) == ["Second"]


def test_skips_only_item_cut_inside_hindi_character():
    document = build_rss(build_item(guid="1", description="पानी"), build_item(title="नहर खुली"))
    word = "पानी".encode()

    assert read_titles(document.encode().replace(word, word[:-1])) == ["नहर खुली"]


def test_keeps_first_item_of_duplicate_guid():
    document = build_rss(build_item(guid="1", title="Newer"), build_item(guid="1", title="Older"))

    assert read_titles(document) == ["Newer"]


def test_skips_item_at_which_document_is_truncated():
    document = build_rss(
        build_item(guid="1", title="First"), build_item(guid="2", content="<p>Lost text</p>")
    )

    assert read_titles(document.partition("Lost")[0]) == ["First"]
