"""Stand-in HLS origin: on-demand clips, and endless live streams that repeat the same segments."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Response, status
from fastapi.responses import FileResponse

from dev.hls_media import (
    AUDIO_CHANNEL,
    CLIP_DURATION_SECONDS,
    INIT_FILE_NAME,
    SEGMENTS_PER_CLIP,
    VIDEO_CHANNEL,
    Channel,
    Variant,
    get_variant_directory,
)
from dev.hls_playlists import build_clip_playlist, build_live_playlist, build_master_playlist
from lokdhara.clock import get_system_time

__all__ = ["CLIP_DURATION_SECONDS", "router"]

CHANNELS = {"video": VIDEO_CHANNEL, "audio": AUDIO_CHANNEL}

router = APIRouter(prefix="/hls")


def require_clip(clip_name: str) -> str:
    if clip_name not in VIDEO_CHANNEL.clips:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown clip_name {clip_name!r}")
    return clip_name


def require_channel(kind: str) -> Channel:
    if kind not in CHANNELS:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown kind {kind!r}")
    return CHANNELS[kind]


Clip = Annotated[str, Depends(require_clip)]
LiveChannel = Annotated[Channel, Depends(require_channel)]


def require_variant(channel: LiveChannel, variant_name: str) -> Variant:
    for variant in channel.variants:
        if variant.name == variant_name:
            return variant
    raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown variant_name {variant_name!r}")


def require_clip_variant(variant_name: str) -> Variant:
    return require_variant(VIDEO_CHANNEL, variant_name)


ClipVariant = Annotated[Variant, Depends(require_clip_variant)]
LiveVariant = Annotated[Variant, Depends(require_variant)]


@router.get("/clips/{clip_name}/master.m3u8", dependencies=[Depends(require_clip)])
def get_clip_master_playlist() -> Response:
    return _create_playlist_response(build_master_playlist(VIDEO_CHANNEL.variants))


@router.get(
    "/clips/{clip_name}/{variant_name}/index.m3u8",
    dependencies=[Depends(require_clip), Depends(require_clip_variant)],
)
def get_clip_playlist() -> Response:
    return _create_playlist_response(build_clip_playlist())


@router.get("/clips/{clip_name}/{variant_name}/init.mp4")
def get_clip_init_segment(clip: Clip, variant: ClipVariant) -> Response:
    return _create_segment_response(clip=clip, variant=variant, file_name=INIT_FILE_NAME)


@router.get("/clips/{clip_name}/{variant_name}/{segment_index:int}.m4s")
def get_clip_segment(clip: Clip, variant: ClipVariant, segment_index: int) -> Response:
    return _create_segment_response(clip=clip, variant=variant, file_name=f"{segment_index}.m4s")


@router.get("/live/{kind}/master.m3u8")
def get_live_master_playlist(channel: LiveChannel) -> Response:
    return _create_playlist_response(build_master_playlist(channel.variants))


@router.get("/live/{kind}/{variant_name}/index.m3u8", dependencies=[Depends(require_variant)])
def get_live_playlist(now: Annotated[datetime, Depends(get_system_time)]) -> Response:
    return _create_playlist_response(build_live_playlist(now=now))


@router.get("/live/{kind}/{variant_name}/init-{clip_number:int}.mp4")
def get_live_init_segment(channel: LiveChannel, variant: LiveVariant, clip_number: int) -> Response:
    clip = channel.get_clip(clip_number)
    return _create_segment_response(clip=clip, variant=variant, file_name=INIT_FILE_NAME)


@router.get("/live/{kind}/{variant_name}/{sequence:int}.m4s")
def get_live_segment(channel: LiveChannel, variant: LiveVariant, sequence: int) -> Response:
    clip_number, segment_index = divmod(sequence, SEGMENTS_PER_CLIP)
    clip = channel.get_clip(clip_number)
    return _create_segment_response(clip=clip, variant=variant, file_name=f"{segment_index}.m4s")


def _create_playlist_response(playlist: str) -> Response:
    return Response(
        playlist, media_type="application/vnd.apple.mpegurl", headers={"Cache-Control": "no-store"}
    )


def _create_segment_response(*, clip: str, variant: Variant, file_name: str) -> Response:
    path = get_variant_directory(clip=clip, variant=variant) / file_name
    if not path.is_file():
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"Clip {clip!r} has no file {file_name!r}")
    return FileResponse(path, media_type="video/mp4" if variant.resolution else "audio/mp4")
