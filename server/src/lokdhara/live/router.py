import structlog
from fastapi import APIRouter, HTTPException, Response, status
from fastapi.responses import RedirectResponse

from lokdhara.dependencies import ResourcesDependency, SettingsDependency
from lokdhara.downloads import DownloadError, download_url
from lokdhara.errors import describe_errors
from lokdhara.live.playlist import PlaylistError, trim_to_lowest_variant
from lokdhara.live.schemas import LiveStream, LiveStreamKind
from lokdhara.schemas import Language
from lokdhara.settings import Settings

STREAM_TITLES: dict[Language, dict[LiveStreamKind, str]] = {
    "en": {"video": "Lokdhara TV", "audio": "Lokdhara Radio"},
    "hi": {"video": "लोकधारा टीवी", "audio": "लोकधारा रेडियो"},
}
PLAYLIST_MEDIA_TYPE = "application/vnd.apple.mpegurl"
MAX_PLAYLIST_BYTES = 256 * 1024
# Well below ExoPlayer's 8 s read timeout, so that the fallback redirect still reaches the player.
PLAYLIST_TIMEOUT_SECONDS = 3
# Variant URLs can hold short-lived tokens or the id of one viewer's session.
PLAYLIST_HEADERS = {"Cache-Control": "no-store"}

logger = structlog.get_logger()
router = APIRouter(tags=["live"])


@router.get("/config")
async def list_live_streams(
    settings: SettingsDependency, lang: Language = "en"
) -> list[LiveStream]:
    """List the live streams. One whose URL is not configured is omitted."""
    return [
        LiveStream(kind=kind, title=title, url=url, lowest_variant_url=f"/live/{kind}/lowest.m3u8")
        for kind, title in STREAM_TITLES[lang].items()
        if (url := _get_stream_url(settings, kind=kind))
    ]


@router.get(
    "/live/{kind}/lowest.m3u8",
    response_class=Response,
    responses={
        200: {"content": {PLAYLIST_MEDIA_TYPE: {"schema": {"type": "string"}}}},
        307: {"description": "Redirect to the configured playlist, which could not be trimmed"},
        **describe_errors(404),
    },
)
async def get_lowest_variant_playlist(
    kind: LiveStreamKind, resources: ResourcesDependency
) -> Response:
    """Return the stream's master playlist, trimmed to its lowest variant."""
    stream_url = _get_stream_url(resources.settings, kind=kind)
    if stream_url is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No live {kind} stream is configured")
    try:
        download = await download_url(
            resources.http_client,
            stream_url,
            max_bytes=MAX_PLAYLIST_BYTES,
            timeout_seconds=PLAYLIST_TIMEOUT_SECONDS,
        )
        download.raise_for_status()
        playlist = trim_to_lowest_variant(
            download.content.decode("utf-8-sig"),
            playlist_url=download.url,
            requires_video=kind == "video",
        )
    except (DownloadError, PlaylistError, UnicodeDecodeError) as error:
        logger.warning("live_playlist_not_trimmed", kind=kind, reason=str(error))
        return RedirectResponse(stream_url, headers=PLAYLIST_HEADERS)
    return Response(playlist, media_type=PLAYLIST_MEDIA_TYPE, headers=PLAYLIST_HEADERS)


def _get_stream_url(settings: Settings, *, kind: LiveStreamKind) -> str | None:
    return settings.live_video_url if kind == "video" else settings.live_audio_url
