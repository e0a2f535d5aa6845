import pytest

from lokdhara.live.playlist import PlaylistError, trim_to_lowest_variant

PLAYLIST_URL = "https://origin.example/tv/master.m3u8?token=master"
AUDIO_ONLY_VARIANT = '#EXT-X-STREAM-INF:BANDWIDTH=40000,CODECS="mp4a.40.2"\naudio.m3u8'
LOW_VARIANT = '#EXT-X-STREAM-INF:BANDWIDTH=90000,CODECS="mp4a.40.2, avc1.42c00c"\nlow.m3u8'
HIGH_VARIANT = '#EXT-X-STREAM-INF:BANDWIDTH=800000,CODECS="avc1.4d401f,mp4a.40.2"\nhigh.m3u8'


def trim_playlist(*lines, requires_video=True):
    text = "\n".join(["#EXTM3U", *lines])
    return trim_to_lowest_variant(text, playlist_url=PLAYLIST_URL, requires_video=requires_video)


def list_variant_urls(playlist):
    return [line for line in playlist.splitlines() if line and not line.startswith("#")]


def test_keeps_only_the_lowest_bandwidth_variant():
    playlist = trim_playlist(HIGH_VARIANT, LOW_VARIANT)

    assert list_variant_urls(playlist) == ["https://origin.example/tv/low.m3u8"]


def test_skips_audio_only_variant_for_video():
    playlist = trim_playlist(AUDIO_ONLY_VARIANT, LOW_VARIANT)

    assert list_variant_urls(playlist) == ["https://origin.example/tv/low.m3u8"]


def test_selects_audio_only_variant_for_audio():
    playlist = trim_playlist(LOW_VARIANT, AUDIO_ONLY_VARIANT, requires_video=False)

    assert list_variant_urls(playlist) == ["https://origin.example/tv/audio.m3u8"]


def test_assumes_video_for_variant_without_codecs():
    playlist = trim_playlist(HIGH_VARIANT, "#EXT-X-STREAM-INF:BANDWIDTH=1000", "plain.m3u8")

    assert list_variant_urls(playlist) == ["https://origin.example/tv/plain.m3u8"]


@pytest.mark.parametrize(
    ("uri", "expected_url"),
    [
        ("low.m3u8?session=1&acl=%2F*", "https://origin.example/tv/low.m3u8?session=1&acl=%2F*"),
        ("../low.m3u8", "https://origin.example/low.m3u8"),
        ("/streams/low.m3u8", "https://origin.example/streams/low.m3u8"),
        ("//cdn.example/low.m3u8", "https://cdn.example/low.m3u8"),
        ("https://cdn.example/a,b,.mp4/low.m3u8", "https://cdn.example/a,b,.mp4/low.m3u8"),
    ],
)
def test_resolves_variant_uri(uri, expected_url):
    playlist = trim_playlist("#EXT-X-STREAM-INF:BANDWIDTH=1000", uri)

    assert list_variant_urls(playlist) == [expected_url]


@pytest.mark.parametrize("media_type", ["AUDIO", "SUBTITLES", "CLOSED-CAPTIONS"])
def test_keeps_only_the_referenced_rendition_group(media_type):
    playlist = trim_playlist(
        f'#EXT-X-MEDIA:TYPE={media_type},GROUP-ID="high",NAME="Hindi"',
        f'#EXT-X-STREAM-INF:BANDWIDTH=1000,{media_type}="low"',
        "low.m3u8",
        f'#EXT-X-MEDIA:TYPE={media_type},GROUP-ID="low",NAME="Hindi"',
        f'#EXT-X-MEDIA:TYPE={media_type},GROUP-ID="low",NAME="English"',
    )

    assert playlist.count(f'{media_type}="low"') == 1
    assert playlist.count('GROUP-ID="low"') == 2
    assert 'GROUP-ID="high"' not in playlist


@pytest.mark.parametrize(
    "tag",
    ['#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="aac",NAME="Hindi"', "#EXT-X-SESSION-KEY:METHOD=AES-128"],
)
def test_resolves_uri_attribute(tag):
    playlist = trim_playlist(
        f'{tag},URI="resource?token=1"', '#EXT-X-STREAM-INF:BANDWIDTH=1000,AUDIO="aac"', "low.m3u8"
    )

    assert 'URI="https://origin.example/tv/resource?token=1"' in playlist


@pytest.mark.parametrize("tag", ["#EXT-X-VERSION:7", "#EXT-X-INDEPENDENT-SEGMENTS"])
def test_keeps_playlist_level_tag(tag):
    assert tag in trim_playlist(tag, LOW_VARIANT).splitlines()


def test_accepts_indented_lines_and_crlf():
    playlist = trim_playlist("  #EXT-X-STREAM-INF:BANDWIDTH=1000\r", "\r", "  low.m3u8\r")

    assert list_variant_urls(playlist) == ["https://origin.example/tv/low.m3u8"]


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n1.m4s", id="media playlist"),
        pytest.param(AUDIO_ONLY_VARIANT, id="no video variant"),
        pytest.param("#EXT-X-STREAM-INF:BANDWIDTH=fast\nlow.m3u8", id="malformed bandwidth"),
        pytest.param("#EXT-X-STREAM-INF:RESOLUTION=2x2\nlow.m3u8", id="missing bandwidth"),
        pytest.param("#EXT-X-STREAM-INF:BANDWIDTH=1,RESOLUTION=2\na", id="malformed resolution"),
        pytest.param("#EXT-X-STREAM-INF:BANDWIDTH=1\nhttps://[/low.m3u8", id="malformed URI"),
        pytest.param(f'#EXT-X-DEFINE:QUERYPARAM="token"\n{LOW_VARIANT}', id="variables"),
    ],
)
def test_raises_for_playlist_that_cannot_be_trimmed(body):
    with pytest.raises(PlaylistError):
        trim_playlist(body)
