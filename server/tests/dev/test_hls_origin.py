from datetime import UTC, datetime

import httpx
import m3u8
import pytest
from fastapi import FastAPI

from dev.hls_media import VIDEO_CHANNEL
from dev.hls_origin import CLIP_DURATION_SECONDS, router
from lokdhara.clock import get_system_time

LOOP_DURATION_SECONDS = CLIP_DURATION_SECONDS * len(VIDEO_CHANNEL.clips)
LOOP_START_UNIX_TIME = LOOP_DURATION_SECONDS * 18_000_000
LIVE_PLAYLIST_PATH = "/hls/live/video/low/index.m3u8"
LIVE_MASTER_PATHS = ["/hls/live/video/master.m3u8", "/hls/live/audio/master.m3u8"]
CLIP_MASTER_PATHS = [f"/hls/clips/{clip}/master.m3u8" for clip in VIDEO_CHANNEL.clips]


async def fetch_response(url, *, elapsed_seconds=0):
    """GET `url` from an origin whose clock is `elapsed_seconds` after the start of a video loop."""
    now = datetime.fromtimestamp(LOOP_START_UNIX_TIME + elapsed_seconds, UTC)
    app = FastAPI()
    app.include_router(router)
    app.dependency_overrides[get_system_time] = lambda: now
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://origin.test") as client:
        return await client.get(url)


async def fetch_playlist(url, *, elapsed_seconds=0):
    response = await fetch_response(url, elapsed_seconds=elapsed_seconds)
    return m3u8.loads(response.raise_for_status().text, uri=str(response.url))


async def fetch_bytes(url):
    return (await fetch_response(url)).raise_for_status().content


def get_discontinuity_numbers(playlist):
    """Map each segment's URI to its discontinuity sequence number, as a player computes it."""
    numbers = {}
    number = playlist.discontinuity_sequence
    for segment in playlist.segments:
        number += segment.discontinuity
        numbers[segment.uri] = number
    return numbers


async def test_live_playlist_has_no_end():
    playlist = await fetch_playlist(LIVE_PLAYLIST_PATH)

    assert not playlist.is_endlist


async def test_live_playlist_is_not_cacheable():
    response = await fetch_response(LIVE_PLAYLIST_PATH)

    assert response.headers["Cache-Control"] == "no-store"


async def test_live_window_is_unchanged_until_the_next_segment_is_complete():
    earlier = await fetch_playlist(LIVE_PLAYLIST_PATH)
    later = await fetch_playlist(LIVE_PLAYLIST_PATH, elapsed_seconds=3.9)

    assert later.dumps() == earlier.dumps()


async def test_live_window_slides_by_one_segment_per_target_duration():
    earlier = await fetch_playlist(LIVE_PLAYLIST_PATH)
    later = await fetch_playlist(LIVE_PLAYLIST_PATH, elapsed_seconds=earlier.target_duration)

    assert later.media_sequence == earlier.media_sequence + 1
    assert later.segments.uri[:-1] == earlier.segments.uri[1:]


async def test_discontinuity_precedes_only_the_first_segment_of_a_clip():
    playlist = await fetch_playlist(LIVE_PLAYLIST_PATH, elapsed_seconds=4)

    discontinuities = [segment.discontinuity for segment in playlist.segments]
    assert discontinuities == [False, True, False, False, False, True]


@pytest.mark.parametrize("elapsed_seconds", [0, 4, 8, 12])
async def test_segment_keeps_its_discontinuity_number_as_the_window_slides(elapsed_seconds):
    earlier = await fetch_playlist(LIVE_PLAYLIST_PATH, elapsed_seconds=elapsed_seconds)
    later = await fetch_playlist(LIVE_PLAYLIST_PATH, elapsed_seconds=elapsed_seconds + 4)

    uri = earlier.segments[-1].uri
    assert get_discontinuity_numbers(later)[uri] == get_discontinuity_numbers(earlier)[uri]


async def test_live_video_continues_from_the_last_clip_to_the_first():
    playlist = await fetch_playlist(LIVE_PLAYLIST_PATH, elapsed_seconds=4)

    assert [await fetch_bytes(segment.absolute_uri) for segment in playlist.segments[-2:]] == [
        await fetch_bytes("/hls/clips/mountain-train/low/3.m4s"),
        await fetch_bytes("/hls/clips/news-studio/low/0.m4s"),
    ]


async def test_clip_playlist_ends_after_the_clip_duration():
    playlist = await fetch_playlist("/hls/clips/news-studio/high/index.m3u8")

    assert playlist.is_endlist
    assert sum(segment.duration for segment in playlist.segments) == CLIP_DURATION_SECONDS


async def test_master_playlist_names_its_variants_in_relative_uris():
    master = await fetch_playlist("/hls/live/video/master.m3u8")

    uris = [variant.uri for variant in master.playlists]
    assert uris == ["high/index.m3u8", "medium/index.m3u8", "low/index.m3u8"]


@pytest.mark.parametrize("master_path", LIVE_MASTER_PATHS + CLIP_MASTER_PATHS)
async def test_every_segment_fits_the_declared_bandwidth(master_path):
    master = await fetch_playlist(master_path)

    for variant in master.playlists:
        playlist = await fetch_playlist(variant.absolute_uri)
        bitrates = [
            len(await fetch_bytes(segment.absolute_uri)) * 8 / segment.duration
            for segment in playlist.segments
        ]
        assert max(bitrates) <= variant.stream_info.bandwidth


@pytest.mark.parametrize("path", [LIVE_PLAYLIST_PATH, "/hls/clips/news-studio/low/index.m3u8"])
async def test_map_uri_resolves_to_an_mp4_init_segment(path):
    playlist = await fetch_playlist(path)

    init_segment = await fetch_bytes(playlist.segments[0].init_section.absolute_uri)

    assert init_segment[4:8] == b"ftyp"


@pytest.mark.parametrize(
    "path",
    [
        "/hls/clips/unknown/master.m3u8",
        "/hls/clips/news-studio/unknown/index.m3u8",
        "/hls/clips/news-studio/low/4.m4s",
        "/hls/live/unknown/master.m3u8",
        "/hls/live/audio/medium/index.m3u8",
    ],
)
async def test_returns_404_for_unknown_media(path):
    response = await fetch_response(path)

    assert response.status_code == 404
