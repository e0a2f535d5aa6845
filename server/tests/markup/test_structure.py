import pytest

from lokdhara.markup import HtmlLimitError, normalize_article_html


def normalize_html(html):
    return normalize_article_html(html, base_url="https://news.example/india/story").html


@pytest.mark.parametrize(
    "html",
    [
        "<p>One</p><p>Two</p>",
        "<p>One<p>Two",
        "One\r\n\r\nTwo",
        "One<br><br>Two",
        "<p><br>One <br>\n&nbsp;<br/> <br>Two<br></p>",
        "<div>One</div>Two",
        "One<div></div>Two",
        "<p>One</p><p>&nbsp;</p><p><strong> </strong></p><p>Two</p>",
        "<!-- wp:paragraph -->\n<p>One</p>\n<!-- /wp:paragraph -->\n\n<p>Two</p>",
        '<p class="MsoNormal">One<o:p></o:p></p><section><center>Two</center></section>',
        "<!DOCTYPE html><html><head><title>Site</title></head><body>One</body></html><p>Two</p>",
        "<li>One</li><td>Two</td>",
    ],
)
def test_groups_text_into_paragraphs(html):
    assert normalize_html(html) == "<p>One</p><p>Two</p>"


def test_keeps_single_line_break():
    assert normalize_html("One<br>\nTwo") == "<p>One<br>Two</p>"


def test_keeps_single_no_break_space():
    assert normalize_html("Rs&nbsp;500") == "<p>Rs&nbsp;500</p>"


def test_replaces_no_break_spaces_that_join_three_or_more_words():
    assert normalize_html("Heavy&nbsp;rain&nbsp;in&nbsp;Pune") == "<p>Heavy rain in Pune</p>"


def test_continues_emphasis_across_paragraph_break():
    assert normalize_html("<i>One<br><br>Two</i>") == "<p><em>One</em></p><p><em>Two</em></p>"


def test_ignores_declared_character_encoding():
    assert normalize_html('<meta charset="iso-8859-1"><p>मौसम</p>') == "<p>मौसम</p>"


@pytest.mark.parametrize(
    "html",
    [
        '<p><span style="color:#000">Heavy</span> rain</p>',
        '<p style="letter-spacing:2px;font-size:9px" align="justify" class="a">Heavy rain</p>',
        '<font face="Mangal" color="black">Heavy </font> <u>rain</u>',
    ],
)
def test_removes_styling(html):
    assert normalize_html(html) == "<p>Heavy rain</p>"


@pytest.mark.parametrize(
    "html",
    [
        "<script>alert(1)</script><p>Text</p>",
        "<style>p { color: red }</style>Text",
        '<p onclick="alert(1)">Text</p>',
        '<img onerror="alert(1)">Text',
        '<a href="javascript:alert(1)">Text</a>',
        '<a href=" JaVa&#x09;Script:alert(1)">Text</a>',
        '<a href="data:text/html,x">Text</a>',
        '<iframe src="javascript:alert(1)"></iframe>Text',
        '<iframe srcdoc="<script>alert(1)</script>"></iframe>Text',
        '<svg onload="alert(1)"><text>Chart</text></svg>Text',
    ],
)
def test_removes_active_content(html):
    assert normalize_html(html) == "<p>Text</p>"


def test_keeps_escaped_markup_as_text():
    assert normalize_html("&lt;script&gt; &amp; more") == "<p>&lt;script&gt; &amp; more</p>"


@pytest.mark.parametrize("attribute", ["hidden", 'style="DISPLAY: none"'])
def test_removes_hidden_element(attribute):
    assert normalize_html(f"<div {attribute}>Keywords</div>Text") == "<p>Text</p>"


def test_removes_struck_text():
    assert normalize_html("<del>12</del> 14 districts") == "<p>14 districts</p>"


@pytest.mark.parametrize(
    ("reference", "expected"),
    [
        ("/sport?a=1&amp;b=2", "https://news.example/sport?a=1&amp;b=2"),
        ("other", "https://news.example/india/other"),
        (" MAILTO:desk@news.example ", "mailto:desk@news.example"),
        ("tel:112", "tel:112"),
    ],
)
def test_resolves_link(reference, expected):
    assert normalize_html(f'<a href="{reference}" target="_blank">More</a>') == (
        f'<p><a href="{expected}">More</a></p>'
    )


@pytest.mark.parametrize(
    "reference", ["#note-1", "", "https://[broken", "https://a.example:99999/"]
)
def test_unwraps_link_that_app_cannot_open(reference):
    assert normalize_html(f'<a href="{reference}">More</a>') == "<p>More</p>"


def test_limits_heading_levels():
    assert normalize_html("<h1>A</h1><h3>B</h3><h6>C</h6>") == "<h2>A</h2><h3>B</h3><h4>C</h4>"


@pytest.mark.parametrize(
    "html",
    [
        '<p><a href="https://a.example/">CO<sub>2</sub> <strong>per <em>km</em></strong></a></p>',
        '<ol start="4"><li>Four</li><li><p>Five</p><ul><li>Part</li></ul></li></ol>',
        "<blockquote><p>Quote</p></blockquote><hr><pre>a  b\n  c</pre>",
        "<table><caption>Medals</caption><tbody>"
        '<tr><td colspan="2">Asia</td></tr><tr><td>India</td><td>7</td></tr></tbody></table>',
    ],
)
def test_leaves_clean_html_unchanged(html):
    assert normalize_html(html) == html


def test_moves_nested_list_into_preceding_item():
    assert normalize_html("<ul><li>A</li><ul><li>B</li></ul><li> </li></ul>") == (
        "<ul><li><p>A</p><ul><li>B</li></ul></li></ul>"
    )


def test_converts_wordpress_pull_quote():
    html = (
        '<figure class="wp-block-pullquote"><blockquote><p>We are ready.</p>'
        "<cite>The coach</cite></blockquote></figure>"
    )

    assert normalize_html(html) == (
        "<blockquote><p>We are ready.</p><p><em>The coach</em></p></blockquote>"
    )


@pytest.mark.parametrize(
    "html",
    [
        "<table><tbody><tr><td><p>One</p>Two</td></tr></tbody></table>",
        "<table><tr><td>One</td></tr><tr><td>Two</td></tr></table>",
        "<table><tr><td>&nbsp;</td><td>One<br><br>Two</td></tr></table>",
        '<table role="presentation"><tr><td>One</td><td>Two</td></tr></table>',
    ],
)
def test_unwraps_layout_table(html):
    assert normalize_html(html) == "<p>One</p><p>Two</p>"


def test_keeps_six_column_data_table():
    header = "<tr>" + "<th>Day</th>" * 6 + "</tr>"
    row = "<tr>" + "<td>31</td>" * 5 + "<td></td></tr>"
    html = f'<figure class="wp-block-table"><table width="900">{header}\n{row}</table></figure>'

    assert normalize_html(html) == f"<table><thead>{header}</thead><tbody>{row}</tbody></table>"


def test_keeps_data_table_inside_layout_table():
    table = "<table><tbody><tr><td>Pune</td><td>31</td></tr></tbody></table>"

    assert normalize_html(f"<table><tr><td>Intro</td><td>{table}</td></tr></table>") == (
        f"<p>Intro</p>{table}"
    )


@pytest.mark.parametrize("tag", ["div", "blockquote", "span"])
def test_accepts_200_nesting_levels(tag):
    assert "<p>Text</p>" in normalize_html(f"<{tag}>" * 200 + "Text")


def test_word_breaks_do_not_count_as_nesting():
    assert normalize_html("a<wbr>" * 300) == f"<p>{'a' * 300}</p>"


@pytest.mark.parametrize("depth", [201, 100_000])
def test_refuses_more_than_200_nesting_levels(depth):
    with pytest.raises(HtmlLimitError, match="200 levels"):
        normalize_html("<div>" * depth + "Text")


@pytest.mark.parametrize(
    ("html", "source", "title"),
    [
        pytest.param(
            '<p><iframe width="560" title="Launch" src="//video.example/e/1">Video</iframe></p>',
            "https://video.example/e/1",
            "Launch",
            id="iframe",
        ),
        pytest.param(
            '<iframe src="about:blank" data-src="http://video.example/e/1"></iframe>',
            "https://video.example/e/1",
            "video.example",
            id="lazy cleartext iframe",
        ),
        pytest.param(
            '<video controls><source src="/clip.mp4">Not supported</video>',
            "https://news.example/clip.mp4",
            "news.example",
            id="video element",
        ),
        pytest.param(
            '<blockquote class="twitter-tweet"><p>Lift-off <a href="https://x.example/t">#Space</a>'
            '</p>Agency <a href="https://x.example/agency/status/7">2 May</a></blockquote>'
            '<script async src="https://x.example/widgets.js"></script>',
            "https://x.example/agency/status/7",
            "Lift-off #Space Agency 2 May",
            id="quoted post",
        ),
        pytest.param(
            '<div class="fb-post" data-href="https://social.example/posts/7"></div>',
            "https://social.example/posts/7",
            "social.example",
            id="permalink attribute",
        ),
        pytest.param(
            '<blockquote class="wp-embedded-content"><a href="/budget/">Budget</a></blockquote>'
            '<iframe class="wp-embedded-content" src="/budget/embed/"></iframe>',
            "https://news.example/budget/",
            "Budget",
            id="WordPress post",
        ),
        pytest.param(
            '<figure class="wp-block-embed"><div class="wp-block-embed__wrapper">\n'
            "https://video.example/watch/1\n</div></figure>",
            "https://video.example/watch/1",
            "video.example",
            id="unresolved oEmbed URL",
        ),
    ],
)
def test_converts_embed_to_one_iframe(html, source, title):
    assert normalize_html(html) == f'<iframe src="{source}" title="{title}"></iframe>'


def test_removes_tracking_frame():
    assert normalize_html('<iframe src="/count" width="0" height="0"></iframe>') == ""


def test_keeps_quoted_post_without_permalink_as_quote():
    html = '<blockquote class="twitter-tweet">Lift-off</blockquote>'

    assert normalize_html(html) == "<blockquote><p>Lift-off</p></blockquote>"
