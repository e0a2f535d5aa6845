import pytest

from lokdhara.live import router

MASTER_PLAYLIST = """#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=800000,CODECS="avc1.4d401f,mp4a.40.2"
high.m3u8
#EXT-X-STREAM-INF:BANDWIDTH=90000,CODECS="avc1.42c00c,mp4a.40.2"
low.m3u8?token=first
#EXT-X-STREAM-INF:BANDWIDTH=24000,CODECS="mp4a.40.2"
audio.m3u8
"""
MEDIA_PLAYLIST = "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\n1.m4s\n"


async def test_config_lists_no_stream_by_default(client):
    response = await client.get("/config")

    assert response.json() == []


async def test_config_lists_only_the_configured_stream(client, settings):
    settings.live_audio_url = "https://origin.example/radio.m3u8"

    response = await client.get("/config")

    assert response.json() == [
        {
            "kind": "audio",
            "title": "Lokdhara Radio",
            "url": "https://origin.example/radio.m3u8",
            "lowestVariantUrl": "/live/audio/lowest.m3u8",
        }
    ]


async def test_config_returns_titles_in_the_requested_language(client, settings):
    settings.live_video_url = "https://origin.example/tv.m3u8"

    response = await client.get("/config?lang=hi")

    assert response.json()[0]["title"] == "लोकधारा टीवी"


@pytest.mark.parametrize(
    ("kind", "expected_path"), [("video", "/low.m3u8?token=first"), ("audio", "/audio.m3u8")]
)
async def test_returns_the_lowest_variant(client, settings, http_server, kind, expected_path):
    stream_url = http_server.set_reply("/master.m3u8", body=MASTER_PLAYLIST)
    setattr(settings, f"live_{kind}_url", stream_url)

    response = await client.get(f"/live/{kind}/lowest.m3u8")

    assert response.headers["Content-Type"] == "application/vnd.apple.mpegurl"
    assert response.text.count("#EXT-X-STREAM-INF") == 1
    assert response.text.splitlines()[-1] == http_server.get_url(expected_path)


async def test_resolves_variant_against_the_url_after_redirects(client, settings, http_server):
    edge_url = http_server.set_reply("/edge/master.m3u8", body=MASTER_PLAYLIST)
    settings.live_video_url = http_server.set_reply(
        "/master.m3u8", status=302, headers={"Location": edge_url}
    )

    response = await client.get("/live/video/lowest.m3u8")

    assert http_server.get_url("/edge/low.m3u8") in response.text


async def test_accepts_byte_order_mark(client, settings, http_server):
    settings.live_video_url = http_server.set_reply("/master.m3u8", body=f"\ufeff{MASTER_PLAYLIST}")

    response = await client.get("/live/video/lowest.m3u8")

    assert response.status_code == 200


async def test_does_not_cache_variant_tokens(client, settings, http_server):
    settings.response_cache_seconds = 5
    settings.live_video_url = http_server.set_reply("/master.m3u8", body=MASTER_PLAYLIST)
    await client.get("/live/video/lowest.m3u8")
    http_server.set_reply("/master.m3u8", body=MASTER_PLAYLIST.replace("first", "second"))

    response = await client.get("/live/video/lowest.m3u8")

    assert "token=second" in response.text
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    "reply",
    [
        pytest.param({"body": MEDIA_PLAYLIST}, id="media playlist"),
        pytest.param({"body": "<html>Maintenance</html>"}, id="HTML page"),
        pytest.param({"body": b"\xff\xfb\x90"}, id="binary body"),
        pytest.param({"body": MASTER_PLAYLIST + "\n" * router.MAX_PLAYLIST_BYTES}, id="too large"),
        pytest.param({"body": MASTER_PLAYLIST, "status": 403}, id="status 403"),
        pytest.param({"body": MASTER_PLAYLIST, "delay_seconds": 5}, id="timeout"),
        pytest.param({"resets_connection": True}, id="connection reset"),
    ],
)
async def test_redirects_to_the_configured_url(client, settings, http_server, monkeypatch, reply):
    monkeypatch.setattr(router, "PLAYLIST_TIMEOUT_SECONDS", 0.5)
    settings.live_video_url = http_server.set_reply("/master.m3u8", **reply)

    response = await client.get("/live/video/lowest.m3u8")

    assert response.status_code == 307
    assert response.headers["Location"] == settings.live_video_url
    assert response.headers["Cache-Control"] == "no-store"


async def test_returns_404_for_stream_that_is_not_configured(client):
    response = await client.get("/live/video/lowest.m3u8")

    assert response.status_code == 404


async def test_returns_422_for_unknown_kind(client):
    response = await client.get("/live/teletext/lowest.m3u8")

    assert response.status_code == 422
