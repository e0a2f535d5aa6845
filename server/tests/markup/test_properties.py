import lxml.html
from hypothesis import given
from hypothesis import strategies as st

from lokdhara.markup import html_to_text, normalize_article_html

BLOCK_TAGS = {"p", "h2", "h3", "h4", "ul", "ol", "blockquote", "figure", "img", "table", "pre"}
BLOCK_TAGS |= {"hr", "iframe"}
INLINE_TAGS = {"a", "strong", "em", "sub", "sup", "code", "br"}
DEPENDENT_TAGS = {"li", "figcaption", "caption", "thead", "tbody", "tr", "th", "td"}
ALLOWED_ATTRIBUTES = {"href", "src", "alt", "title", "width", "height", "start"}
ALLOWED_ATTRIBUTES |= {"colspan", "rowspan"}

TEXT_TAGS = ["p", "div", "span", "b", "i", "a", "h1", "h5", "ul", "ol", "li", "blockquote", "pre"]
TEXT_TAGS += ["table", "caption", "tr", "td", "th", "br", "hr", "font", "sup", "code", "wbr"]
OTHER_TAGS = ["img", "iframe", "video", "figure", "figcaption", "script", "style", "svg", "math"]
OTHER_TAGS += ["noscript", "form", "object", "body", "html", "frameset"]
ATTRIBUTES = [
    "",
    ' href="/page"',
    ' href="javascript:alert(1)"',
    ' src="/a.jpg" alt="&quot;><b>&#2;"',
    ' src="//cdn.example/जल.png" width="640" height="360"',
    ' src="data:text/html,x" onerror="alert(1)"',
    ' style="color:red" colspan="2" start="3"',
]
EMBED_ATTRIBUTE = ' class="twitter-tweet" cite="http://social.example/1"'


def create_html_strategy(*, tags, attributes, texts):
    tag_names = st.sampled_from(tags)
    start_tags = st.builds("<{}{}>".format, tag_names, st.sampled_from(attributes))
    tokens = st.one_of(start_tags, tag_names.map("</{}>".format), texts)
    return st.lists(tokens, min_size=5, max_size=40).map("".join)


words = st.sampled_from(["rain", "वर्षा", " ", "\n\n", "&nbsp;", "&amp;", "&lt;b&gt;"])
text_html = create_html_strategy(tags=TEXT_TAGS, attributes=ATTRIBUTES, texts=words)
arbitrary_html = create_html_strategy(
    tags=TEXT_TAGS + OTHER_TAGS,
    attributes=[*ATTRIBUTES, EMBED_ATTRIBUTE],
    texts=words
    | st.sampled_from(["<", ">", "<!--", "-->", "<![CDATA[", "&#1;", "&#xD800;", "\x00"])
    | st.text(st.characters(), max_size=5),
)


def normalize_html(html):
    return normalize_article_html(
        html, base_url="https://news.example/story", lead_image_url="https://news.example/lead.jpg"
    ).html


def parse_normalized_html(html):
    return lxml.html.fragment_fromstring(f"<div>{normalize_html(html)}</div>")


@given(arbitrary_html)
def test_output_has_only_allowed_tags_and_attributes(html):
    for element in parse_normalized_html(html).iterdescendants():
        assert element.tag in BLOCK_TAGS | INLINE_TAGS | DEPENDENT_TAGS
        assert set(element.attrib) <= ALLOWED_ATTRIBUTES


@given(arbitrary_html)
def test_output_has_only_absolute_https_urls(html):
    for url in parse_normalized_html(html).xpath(".//@href | .//@src"):
        assert url.startswith("https://")


@given(arbitrary_html)
def test_top_level_has_only_blocks(html):
    root = parse_normalized_html(html)

    assert root.xpath("text()") == []
    assert {child.tag for child in root} <= BLOCK_TAGS


@given(arbitrary_html)
def test_paragraphs_headings_and_links_have_only_inline_content(html):
    descendants = parse_normalized_html(html).xpath("(.//p | .//h2 | .//h4 | .//a)//*")

    assert {element.tag for element in descendants} <= INLINE_TAGS


@given(arbitrary_html)
def test_normalizing_is_idempotent(html):
    normalized_html = normalize_html(html)

    assert normalize_html(normalized_html) == normalized_html


@given(text_html)
def test_normalizing_loses_no_word(html):
    text = html_to_text(normalize_html(html))

    assert (text.count("rain"), text.count("वर्षा")) == (html.count("rain"), html.count("वर्षा"))
