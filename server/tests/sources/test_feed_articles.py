import pytest

from lokdhara.publishing import normalize_article
from tests.sources.feed_documents import build_item, read_item, read_skip_reason

IMAGE_URL = "https://cdn.example/a.jpg"
CAPTION_XML = '<media:description type="plain">The lock gates</media:description>'


def read_article(extra_xml="", **elements):
    return normalize_article(read_item(build_item(extra_xml, **elements)))


@pytest.mark.parametrize(
    ("title_xml", "expected_title"),
    [
        ("India&#8217;s <em>R&amp;D</em>", "India’s R&D"),
        ("<![CDATA[India&#8217;s <em>R&amp;D</em>]]>", "India’s R&D"),
        ("India&amp;apos;s R&amp;amp;D", "India's R&D"),
        ("J&K gets snow", "J&K gets snow"),
        ("Snow in J&K; M&M-led rally", "Snow in J&K; M&M-led rally"),
        ("<![CDATA[J&K gets snow]]>", "J&K gets snow"),
        ("Rain &lt; 5 mm", "Rain < 5 mm"),
        ("Rain < 5 mm", "Rain < 5 mm"),
        ("<![CDATA[Rain < 5 mm]]>", "Rain < 5 mm"),
        ("<![CDATA[Canal<br>opens]]>", "Canal opens"),
        ("Canal\x00 opens&#0;", "Canal opens"),
        ("Canal opens&#xD83D;&#56832;", "Canal opens"),
    ],
)
def test_title_is_plain_text(title_xml, expected_title):
    assert read_article(title=title_xml).title == expected_title


def test_image_title_does_not_replace_item_title():
    article = read_article(f"<image><url>{IMAGE_URL}</url><title>Photo</title></image>")

    assert article.title == "Canal opens"


def test_source_language_overrides_declared_language():
    assert read_item(build_item(title="नहर खुली"), lang="hi").lang == "hi"


def test_permalink_guid_replaces_missing_link():
    article = read_article(link=None, guid="https://news.example/7")

    assert article.share_url == "https://news.example/7"


@pytest.mark.parametrize(
    "image_xml",
    [
        f'<media:content url="{IMAGE_URL}"/>',
        f'<media:thumbnail url="{IMAGE_URL}"/>',
        f'<enclosure url="{IMAGE_URL}" type="image/jpeg"/>',
        f"<image>{IMAGE_URL}</image>",
        f"<image><url>{IMAGE_URL}</url><title>Photo</title></image>",
        f"<fullimage><![CDATA[{IMAGE_URL}]]></fullimage>",
        f'<description><![CDATA[<img src="{IMAGE_URL}">Summary]]></description>',
    ],
)
def test_finds_lead_image_outside_body(image_xml):
    assert read_article(image_xml, content="<p>Text</p>").image_url == IMAGE_URL


@pytest.mark.parametrize("image_xml", [f'<media:content url="{IMAGE_URL}"/>', ""])
def test_lead_image_is_not_repeated_in_body(image_xml):
    article = read_article(image_xml, content=f'<img src="{IMAGE_URL}"><p>Text</p>')

    assert (article.image_url, article.body_html) == (IMAGE_URL, "<p>Text</p>")


def test_prefers_body_image_to_summary_thumbnail():
    article = read_article(
        description='<![CDATA[<img src="/a-150x150.jpg">Summary]]>',
        content=f'<img src="{IMAGE_URL}"><p>Text</p>',
    )

    assert article.image_url == IMAGE_URL


def test_selects_widest_image():
    article = read_article(
        '<enclosure url="/bulletin.mp3" type="audio/mpeg"/><media:thumbnail url="/thumbnail.jpg"/>'
        f'<media:content url="/b.jpg" width="140"/><media:content url="{IMAGE_URL}" width="960"/>'
    )

    assert article.image_url == IMAGE_URL


@pytest.mark.parametrize(
    ("attributes", "expected_url"),
    [
        ('src="//cdn.example/a.jpg"', IMAGE_URL),
        ('src="/a.jpg"', "https://news.example/a.jpg"),
        ('src="data:image/gif;base64,R0lG" data-src="/a.jpg"', "https://news.example/a.jpg"),
        ('src="/जल.jpg"', "https://news.example/%E0%A4%9C%E0%A4%B2.jpg"),
    ],
)
def test_resolves_body_image(attributes, expected_url):
    assert read_article(content=f"<img {attributes}><p>Text</p>").image_url == expected_url


@pytest.mark.parametrize(
    "media_xml",
    [
        f'<media:content url="{IMAGE_URL}">{CAPTION_XML}</media:content>',
        f'<media:content url="{IMAGE_URL}"/>{CAPTION_XML}',
    ],
)
def test_media_description_is_image_alt_and_not_body(media_xml):
    article = read_article(media_xml, description="Water flows.")

    assert (article.image_alt, article.body_html) == ("The lock gates", "<p>Water flows.</p>")


@pytest.mark.parametrize("content", [None, "...", f'<img src="{IMAGE_URL}">', "Water flows."])
def test_summary_without_more_text_is_excerpt(content):
    article = read_article(description="Water flows.", content=content)

    assert (article.is_excerpt, article.body_html) == (True, "<p>Water flows.</p>")


def test_headline_without_text_is_excerpt():
    assert read_article().is_excerpt


def test_full_text_is_not_excerpt():
    assert not read_article(description="Summary", content="<p>Full text</p>").is_excerpt


def test_long_description_is_kept_whole_in_body():
    article = read_article(description="word " * 10_000)

    assert article.body_html.count("word") == 10_000


@pytest.mark.parametrize(
    "footer_html",
    [
        '<a href="/2026/canal/">Continue reading...</a>',
        '<p><a href="/2026/canal/">और पढ़ें <span>नहर</span></a></p>',
        '<p>The post <a href="/7">Canal opens</a> appeared first on <a href="/">News</a>.</p>',
    ],
)
def test_removes_footer_from_summary(footer_html):
    article = read_article(description=f"<![CDATA[<p>Water flows.</p> {footer_html}]]>")

    assert article.body_html == "<p>Water flows.</p>"


def test_keeps_read_more_link_after_full_text():
    article = read_article(content='<p>Text</p><p><a href="/dams">Read more on dams</a></p>')

    assert "Read more on dams" in article.body_html


@pytest.mark.parametrize(
    "content",
    [
        '<p style="letter-spacing:2px"><span style="color:#000"><font size=7>Text</font></span>',
        '<script>alert(1)</script><p onclick="alert(1)">Text<img onerror="alert(1)"></p>',
        '<p><a href="javascript:alert(1)">Text</a></p>',
        "<script>//<![CDATA[\ntrack()\n//]]></script><p>Text</p>",
        "<table><tr><td><p>Text</p></td></tr></table>",
    ],
)
def test_removes_styles_scripts_and_layout_tables(content):
    assert read_article(content=content).body_html == "<p>Text</p>"


def test_reads_html_in_untyped_content_element():
    article = read_article("<content><![CDATA[<p>Text</p><script>track()</script>]]></content>")

    assert article.body_html == "<p>Text</p>"


def test_keeps_embed():
    article = read_article(content='<p>Text</p><iframe src="https://video.example/7"></iframe>')

    assert '<iframe src="https://video.example/7"' in article.body_html


def test_skips_password_protected_wordpress_post():
    item_xml = build_item(
        content='<form action="/login" class="post-password-form">Password</form>'
    )

    assert read_skip_reason(item_xml) == "the post is password-protected"


def test_body_starts_with_photo_credit():
    credit_xml = "<media:credit>Photo: R&amp;D Desk</media:credit>"

    article = read_article(
        f'<media:content url="{IMAGE_URL}">{credit_xml}</media:content>', content="<p>Water</p>"
    )

    assert article.body_html == (
        "<figure><figcaption>Photo: R&amp;D Desk</figcaption></figure><p>Water</p>"
    )


def test_reads_html_that_is_escaped_inside_cdata():
    article = read_article(content="&lt;p&gt;Roads &amp;amp; canals&lt;/p&gt;")

    assert article.body_html == "<p>Roads &amp; canals</p>"
