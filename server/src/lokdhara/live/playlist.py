"""Trims an HLS master playlist, because the phones' players cannot choose a first variant."""

from urllib.parse import urljoin

import m3u8

AUDIO_CODEC_PREFIXES = ("mp4a", "ac-3", "ec-3", "ac-4", "opus", "flac", "alac", "mp3")
SUBTITLE_CODEC_PREFIXES = ("wvtt", "stpp")


class PlaylistError(Exception):
    """The text is not a master playlist that can be trimmed."""


def trim_to_lowest_variant(text: str, *, playlist_url: str, requires_video: bool) -> str:
    """Return a master playlist with only the lowest-bandwidth variant and its rendition groups.

    Every URI is resolved against playlist_url, since the result is served from another host.
    """
    master = _parse_master_playlist(text)
    variants = [
        variant
        for variant in master.playlists
        if variant.stream_info.bandwidth is not None and (_has_video(variant) or not requires_video)
    ]
    if not variants:
        raise PlaylistError(f"playlist has no usable variant ({requires_video=})")
    lowest_variant = min(variants, key=lambda variant: variant.stream_info.bandwidth)

    trimmed = m3u8.M3U8()
    trimmed.version = master.version
    trimmed.is_independent_segments = master.is_independent_segments
    trimmed.start = master.start
    trimmed.session_keys = master.session_keys
    trimmed.add_playlist(lowest_variant)
    for rendition in master.media:
        if _is_referenced(rendition, variant=lowest_variant):
            trimmed.add_media(rendition)
    for entry in (lowest_variant, *trimmed.media, *trimmed.session_keys):
        if entry.uri:
            entry.uri = _resolve_uri(entry.uri, playlist_url=playlist_url)
    return str(trimmed.dumps())


def _parse_master_playlist(text: str) -> m3u8.M3U8:
    if not text.lstrip().startswith("#EXTM3U"):
        raise PlaylistError("playlist does not start with #EXTM3U")
    if "#EXT-X-DEFINE" in text:
        raise PlaylistError("EXT-X-DEFINE variables can depend on the playlist's own URL")
    try:
        return m3u8.loads(text)
    except (ValueError, TypeError, LookupError, ArithmeticError) as error:
        # m3u8 reports a malformed attribute with whichever built-in error its conversion raises.
        raise PlaylistError(f"playlist is malformed: {error!r}") from error


def _has_video(variant: m3u8.Playlist) -> bool:
    """CODECS is optional; a variant without it is assumed to have video."""
    codecs = variant.stream_info.codecs
    return not codecs or any(
        not codec.strip().lower().startswith(AUDIO_CODEC_PREFIXES + SUBTITLE_CODEC_PREFIXES)
        for codec in codecs.split(",")
    )


def _is_referenced(rendition: m3u8.Media, *, variant: m3u8.Playlist) -> bool:
    if rendition.type == "CLOSED-CAPTIONS":
        # m3u8 keeps this attribute's quotes and omits its group from variant.media.
        return bool(variant.stream_info.closed_captions == f'"{rendition.group_id}"')
    return rendition in variant.media


def _resolve_uri(uri: str, *, playlist_url: str) -> str:
    try:
        return urljoin(playlist_url, uri)
    except ValueError as error:
        raise PlaylistError(f"playlist has a malformed URI: {error}") from error
