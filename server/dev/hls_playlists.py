"""Builds HLS playlists. URIs are relative, so they resolve on whichever host the client used."""

from datetime import datetime

from dev.hls_media import INIT_FILE_NAME, SEGMENT_DURATION_SECONDS, SEGMENTS_PER_CLIP, Variant

LIVE_WINDOW_SEGMENT_COUNT = 6

AUDIO_CODEC = "mp4a.40.2"  # AAC-LC
VIDEO_CODEC = "avc1.4d401f"  # H.264 Main, level 3.1

PLAYLIST_HEADER = ("#EXTM3U", "#EXT-X-VERSION:7", "#EXT-X-INDEPENDENT-SEGMENTS")
MEDIA_PLAYLIST_HEADER = (*PLAYLIST_HEADER, f"#EXT-X-TARGETDURATION:{SEGMENT_DURATION_SECONDS}")


def build_master_playlist(variants: tuple[Variant, ...]) -> str:
    lines = [*PLAYLIST_HEADER]
    for variant in variants:
        if variant.resolution:
            media_attributes = (
                f'CODECS="{VIDEO_CODEC},{AUDIO_CODEC}",RESOLUTION={variant.resolution}'
            )
        else:
            media_attributes = f'CODECS="{AUDIO_CODEC}"'
        lines.append(f"#EXT-X-STREAM-INF:BANDWIDTH={variant.bandwidth},{media_attributes}")
        lines.append(f"{variant.name}/index.m3u8")
    return _join_lines(lines)


def build_clip_playlist() -> str:
    lines = [
        *MEDIA_PLAYLIST_HEADER,
        "#EXT-X-PLAYLIST-TYPE:VOD",
        f'#EXT-X-MAP:URI="{INIT_FILE_NAME}"',
        *(_format_segment(index) for index in range(SEGMENTS_PER_CLIP)),
        "#EXT-X-ENDLIST",
    ]
    return _join_lines(lines)


def build_live_playlist(*, now: datetime) -> str:
    """List the last LIVE_WINDOW_SEGMENT_COUNT segments that are complete at `now`.

    Segments and clips are numbered from the Unix epoch, so a stream survives an origin restart.
    Each clip's timestamps start at zero, so a discontinuity separates consecutive clips.
    """
    end_sequence = int(now.timestamp() // SEGMENT_DURATION_SECONDS)
    first_sequence = end_sequence - LIVE_WINDOW_SEGMENT_COUNT
    first_clip_number = first_sequence // SEGMENTS_PER_CLIP
    lines = [
        *MEDIA_PLAYLIST_HEADER,
        f"#EXT-X-MEDIA-SEQUENCE:{first_sequence}",
        f"#EXT-X-DISCONTINUITY-SEQUENCE:{first_clip_number}",
        _format_live_map(first_clip_number),
    ]
    for sequence in range(first_sequence, end_sequence):
        clip_number, segment_index = divmod(sequence, SEGMENTS_PER_CLIP)
        if segment_index == 0 and sequence != first_sequence:
            lines += ["#EXT-X-DISCONTINUITY", _format_live_map(clip_number)]
        lines.append(_format_segment(sequence))
    return _join_lines(lines)


def _format_live_map(clip_number: int) -> str:
    return f'#EXT-X-MAP:URI="init-{clip_number}.mp4"'


def _format_segment(sequence: int) -> str:
    return f"#EXTINF:{SEGMENT_DURATION_SECONDS:.3f},\n{sequence}.m4s"


def _join_lines(lines: list[str]) -> str:
    return "\n".join(lines) + "\n"
