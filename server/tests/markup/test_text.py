import pytest

from lokdhara.markup import html_to_multiline_text, html_to_text


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        pytest.param("India&#8217;s <em>R&amp;D</em>", "India’s R&D", id="entities and tags"),
        pytest.param("Rain < 5 mm", "Rain < 5 mm", id="bare less-than sign"),
        pytest.param("Rain <5 mm, R&D >2%", "Rain <5 mm, R&D >2%", id="unescaped text"),
        pytest.param("<p>One</p><p>Two<br>three</p>", "One Two three", id="block boundaries"),
        pytest.param("\n  मानसून&nbsp; सत्र ", "मानसून सत्र", id="whitespace"),
        pytest.param("Up<script>track()</script>date", "Update", id="script"),
        pytest.param("a\x00b\ud800c&#1;d", "abcd", id="invalid characters"),
        pytest.param("स्\u200dवास्थ्य", "स्\u200dवास्थ्य", id="zero-width joiner"),
        pytest.param('Won <img class="wp-smiley" alt="🏏" src="/b.png">', "Won 🏏", id="emoji"),
        pytest.param("", "", id="empty"),
    ],
)
def test_converts_html_to_one_line(html, expected):
    assert html_to_text(html) == expected


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        pytest.param("<p>One</p>\n<p>Two<br>three</p>", "One\n\nTwo\nthree", id="elements"),
        pytest.param("One\r\nTwo\n\n\n\nThree", "One\nTwo\n\nThree", id="plain text"),
        pytest.param("One<br />\nTwo", "One\nTwo", id="newline after br"),
        pytest.param("<p>One\n  two</p>", "One two", id="wrapped source line"),
    ],
)
def test_converts_html_to_multiline_text(html, expected):
    assert html_to_multiline_text(html) == expected
