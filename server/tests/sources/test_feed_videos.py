import pytest

from tests.sources.feed_documents import build_item, read_item, read_skip_reason


def read_video(extra_xml, **elements):
    return read_item(build_item(extra_xml, **elements), kind="video")


@pytest.mark.parametrize(
    "attributes", ['type="application/x-mpegURL"', 'medium="video"', 'type="video/mp4"', ""]
)
def test_prefers_hls_playlist_to_file(attributes):
    video = read_video(
        '<enclosure url="/canal.mp4" type="video/mp4"/>'
        f'<media:content url="/canal.m3u8?token=1" {attributes}/>'
    )

    assert video.stream_url == "https://news.example/canal.m3u8?token=1"


def test_selects_file_nearest_480_lines():
    files = [f'<media:content url="/{size}.mp4" height="{size}"/>' for size in (2160, 540, 144)]

    video = read_video(f"<media:group>{''.join(files)}</media:group>")

    assert video.stream_url == "https://news.example/540.mp4"


@pytest.mark.parametrize(
    ("text", "expected_seconds"),
    [("754", 754), ("754.2", 754), ("12:34", 754), ("01:00:05", 3605), ("unknown", 0)],
)
def test_reads_duration(text, expected_seconds):
    video = read_video(f'<media:content url="/canal.m3u8" duration="{text}"/>')

    assert video.duration_sec == expected_seconds


def test_reads_elements_nested_in_media_content():
    video = read_video(
        '<media:content url="/canal.m3u8"><media:thumbnail url="/canal.jpg"/>'
        "<media:description>The gates open.</media:description></media:content>"
    )

    assert video.thumb_url == "https://news.example/canal.jpg"
    assert video.description == "The gates open."


def test_skips_item_with_only_embedded_player():
    item_xml = build_item(
        '<media:content url="https://video.example/v/7" type="application/x-shockwave-flash"/>'
    )

    assert read_skip_reason(item_xml, kind="video").startswith("no playable stream")
