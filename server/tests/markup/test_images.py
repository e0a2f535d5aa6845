import pytest

from lokdhara.markup import LeadImage, find_lead_image, normalize_article_html

BASE_URL = "https://news.example/india/story"
LEAD_URL = "https://news.example/uploads/dam.jpg"


def normalize_body(html, *, lead_image_url=LEAD_URL, **options):
    return normalize_article_html(html, base_url=BASE_URL, lead_image_url=lead_image_url, **options)


@pytest.mark.parametrize(
    ("attributes", "expected_url"),
    [
        ('src="//cdn.example/a.jpg"', "https://cdn.example/a.jpg"),
        ('src=" /a.jpg "', "https://news.example/a.jpg"),
        ('src="data:image/gif;base64,R0lG" data-src="/a.jpg"', "https://news.example/a.jpg"),
        ('src="/blank.gif" data-lazy-src="/a.jpg"', "https://news.example/a.jpg"),
        ('src="/जल 1.jpg"', "https://news.example/%E0%A4%9C%E0%A4%B2%201.jpg"),
        ('src="/%E0%A4%9C.jpg"', "https://news.example/%E0%A4%9C.jpg"),
        (
            'src="/s.jpg" srcset="/s.jpg 300w, /l.jpg 1280w,/m.jpg 768w"',
            "https://news.example/l.jpg",
        ),
        ('srcset="/w_1,h_1/a.jpg, /w_2,h_2/a.jpg 1.5x"', "https://news.example/w_2,h_2/a.jpg"),
    ],
)
def test_resolves_real_image_url(attributes, expected_url):
    assert normalize_body(f"<img {attributes}>").html == f'<img src="{expected_url}" alt="">'


def test_keeps_only_alt_and_dimensions():
    html = '<img src="/a.jpg" alt="A map" width="640px" height="360" onerror="x()" class="a">'

    assert normalize_body(html).html == (
        '<img src="https://news.example/a.jpg" alt="A map" width="640" height="360">'
    )


def test_moves_image_out_of_paragraph_and_link():
    html = '<p>Before <a href="/full"><img src="/a.jpg"></a> after</p>'

    assert normalize_body(html).html == (
        '<p>Before</p><img src="https://news.example/a.jpg" alt=""><p>after</p>'
    )


def test_ignores_noscript_copy_of_lazy_image():
    html = '<img data-src="/a.jpg"><noscript><img src="/a.jpg"></noscript>'

    assert normalize_body(html).html.count("<img") == 1


@pytest.mark.parametrize(
    "html",
    [
        '<figure class="wp-block-image"><img src="/a.jpg"><figcaption>Ghat</figcaption></figure>',
        '<figure><figcaption><p>Ghat</p></figcaption><div><img src="/a.jpg"></div></figure>',
        '<figure><picture><source srcset="/a.avif"><img src="/a.jpg"></picture>'
        "<figcaption>Ghat</figcaption></figure>",
        '<div class="wp-caption"><img src="/a.jpg"><p class="wp-caption-text">Ghat</p></div>',
        '<figure class="wp-block-gallery"><figure><img src="/a.jpg">'
        "<figcaption>Ghat</figcaption></figure></figure>",
    ],
)
def test_converts_captioned_image_to_figure(html):
    assert normalize_body(html).html == (
        '<figure><img src="https://news.example/a.jpg" alt="">'
        "<figcaption>Ghat</figcaption></figure>"
    )


def test_removes_tracking_pixel():
    assert normalize_body('Text<img src="/t.gif" width="1" height="1">').html == "<p>Text</p>"


def test_replaces_emoji_image_with_its_character():
    html = '<p>Gold <img src="https://s.example/core/emoji/14/1f947.png" alt="🥇"> again</p>'

    assert normalize_body(html).html == "<p>Gold 🥇 again</p>"


def test_moves_first_body_image_to_lead_when_there_is_no_other():
    body = normalize_body('<img src="/a.jpg" alt="Dam">Text<img src="/b.jpg">', lead_image_url=None)

    assert body.lead_image == LeadImage(url="https://news.example/a.jpg", alt="Dam")
    assert body.html == '<p>Text</p><img src="https://news.example/b.jpg" alt="">'


def test_skips_decorations_when_selecting_lead_image():
    html = '<img src="/t.gif" height="0"><img class="emoji" src="/e.png"><img src="/a.jpg">'

    assert find_lead_image(html, base_url=BASE_URL).url == "https://news.example/a.jpg"


def test_moves_caption_of_lead_image_to_its_alt_text():
    body = normalize_body(f'<figure><img src="{LEAD_URL}"><figcaption>Dam</figcaption></figure>')

    assert (body.lead_image.alt, body.html) == ("Dam", "")


@pytest.mark.parametrize(
    "figure_html",
    [
        f'<figure><img src="{LEAD_URL}" alt="A"><figcaption>Dam <i>(PTI)</i></figcaption></figure>',
        f'<div class="wp-caption"><img src="{LEAD_URL}"><p class="wp-caption-text">Dam <i>(PTI)',
    ],
)
def test_separates_caption_of_lead_image_from_body(figure_html):
    body = normalize_body(f"Text{figure_html}")

    assert body.lead_caption_html == "<figure><figcaption>Dam <em>(PTI)</em></figcaption></figure>"
    assert body.html == "<p>Text</p>"


def test_keeps_caption_that_lead_image_shares_with_another():
    html = f'<figure><img src="{LEAD_URL}"><img src="/b.jpg"><figcaption>Dams</figcaption></figure>'

    assert normalize_body(html).html.endswith('alt=""><figcaption>Dams</figcaption></figure>')


@pytest.mark.parametrize(
    "variant_url",
    [
        "/uploads/dam.jpg",
        "/uploads/dam-1024x576.jpg",
        "/uploads/dam-scaled.jpg",
        "/uploads/dam-e1700000000000-300x169.jpg.webp",
        "http://cdn.example/uploads/dam.jpg?w=640&amp;signature=f00d",
    ],
)
def test_removes_variant_of_lead_image_from_body(variant_url):
    assert normalize_body(f'<img src="{variant_url}">Text').html == "<p>Text</p>"


@pytest.mark.parametrize(
    ("lead_path", "body_path"),
    [
        ("/dam.jpg", "/dam-2.jpg"),
        ("/a/master.jpg", "/b/master.jpg"),
        ("/photo?id=1&w=300", "/photo?id=2&w=300"),
    ],
)
def test_keeps_different_image_with_similar_url(lead_path, body_path):
    lead_image_url = f"https://news.example{lead_path}"

    assert "<img" in normalize_body(f'<img src="{body_path}">', lead_image_url=lead_image_url).html


def test_removes_refused_image_with_its_caption():
    html = '<figure><img src="//other.example/a.jpg"><figcaption>Ghat</figcaption></figure>Text'

    assert normalize_body(html, check_image_url=lambda url: url == LEAD_URL).html == "<p>Text</p>"


def test_replaces_refused_lead_image_with_body_image():
    body = normalize_body('<img src="/a.jpg">', check_image_url=lambda url: url != LEAD_URL)

    assert body.lead_image.url == "https://news.example/a.jpg"


def test_rewrites_body_image_url():
    body = normalize_body('<img src="/a.jpg">', rewrite_image_url=lambda url: "/images/7")

    assert body.html == '<img src="/images/7" alt="">'
