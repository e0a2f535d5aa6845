"""Chooses an entry's image and video stream among its attachments."""

import mimetypes
from collections.abc import Sequence
from dataclasses import dataclass
from urllib.parse import urlsplit

HLS_MIME_TYPE = "application/vnd.apple.mpegurl"
HLS_MIME_TYPES = frozenset({HLS_MIME_TYPE, "application/x-mpegurl"})
# The progressive formats that both ExoPlayer and AVPlayer decode.
PROGRESSIVE_MIME_TYPES = frozenset({"video/mp4", "video/quicktime", "video/x-m4v"})
# A progressive file cannot adapt to the network, so a modest resolution is preferred.
PREFERRED_PROGRESSIVE_HEIGHT = 480


@dataclass(frozen=True, kw_only=True)
class Attachment:
    """A `media:content`, `media:thumbnail` or `enclosure` element. Unknown numbers are 0."""

    url: str
    declared_mime_type: str
    medium: str
    width: int
    height: int
    duration_seconds: int
    is_thumbnail: bool

    @property
    def mime_type(self) -> str:
        path = urlsplit(self.url).path
        # Feed templates often declare one fixed type, such as video/mp4, for every URL.
        if path.endswith(".m3u8"):
            return HLS_MIME_TYPE
        if self.declared_mime_type not in ("", "application/octet-stream"):
            return self.declared_mime_type
        return mimetypes.guess_type(path)[0] or ""

    @property
    def is_image(self) -> bool:
        if self.is_thumbnail:
            return True
        if self.medium:
            return self.medium == "image"
        # Image CDNs serve URLs without an extension, and feeds often declare no type for them.
        return not self.mime_type or self.mime_type.startswith("image")


def select_image(attachments: Sequence[Attachment]) -> Attachment | None:
    """Return the widest full image, or else the widest thumbnail."""
    images = [attachment for attachment in attachments if attachment.is_image]
    return max(images, key=lambda image: (not image.is_thumbnail, image.width), default=None)


def select_stream(attachments: Sequence[Attachment]) -> Attachment | None:
    """Return the first HLS playlist, or else the file nearest PREFERRED_PROGRESSIVE_HEIGHT."""
    for attachment in attachments:
        if attachment.mime_type in HLS_MIME_TYPES:
            return attachment
    files = [file for file in attachments if file.mime_type in PROGRESSIVE_MIME_TYPES]
    return min(
        files,
        key=lambda file: (file.height == 0, abs(file.height - PREFERRED_PROGRESSIVE_HEIGHT)),
        default=None,
    )
