"""Describes the committed HLS media: dev.artwork writes it and dev.hls_origin serves it."""

from dataclasses import dataclass
from pathlib import Path

HLS_DIRECTORY = Path(__file__).parent / "media" / "hls"
SEGMENT_DURATION_SECONDS = 4
SEGMENTS_PER_CLIP = 4
CLIP_DURATION_SECONDS = SEGMENT_DURATION_SECONDS * SEGMENTS_PER_CLIP
INIT_FILE_NAME = "init.mp4"


@dataclass(frozen=True)
class Variant:
    """`bandwidth` is an upper bound, in bit/s, on the bitrate of any one segment."""

    name: str
    bandwidth: int
    resolution: str | None = None


@dataclass(frozen=True)
class Channel:
    """A live stream that repeats `clips` in order."""

    clips: tuple[str, ...]
    variants: tuple[Variant, ...]

    def get_clip(self, clip_number: int) -> str:
        return self.clips[clip_number % len(self.clips)]


# Variants are listed highest first: a client must not assume that the first one is the lowest.
VIDEO_CHANNEL = Channel(
    clips=(
        "news-studio",
        "cricket-stadium",
        "rocket-launch",
        "farm-tractor",
        "monsoon-city",
        "mountain-train",
    ),
    variants=(
        Variant("high", 240_000, "960x540"),
        Variant("medium", 100_000, "480x270"),
        Variant("low", 48_000, "256x144"),
    ),
)
AUDIO_CHANNEL = Channel(
    clips=("radio",),
    variants=(Variant("high", 56_000), Variant("low", 20_000)),
)


def get_variant_directory(*, clip: str, variant: Variant) -> Path:
    return HLS_DIRECTORY / clip / variant.name
