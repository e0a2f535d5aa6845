"""Decoding of a source image and encoding of its renditions. Everything here is CPU-bound."""

from contextlib import suppress
from dataclasses import dataclass
from enum import IntEnum
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

MAX_SOURCE_MEGAPIXELS = 50
GALLERY_WIDTH = 1600
GALLERY_QUALITY = 80
# WebP cannot encode a longer side.
MAX_HEIGHT = 16_383

# Pillow's other decoders are rarely used on the web, and some start external programs.
_SOURCE_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF")
_PIXEL_LIMIT_MESSAGE = f"image exceeds {MAX_SOURCE_MEGAPIXELS} megapixels"


class RenditionWidth(IntEnum):
    SMALL = 240
    MEDIUM = 480
    LARGE = 960


@dataclass(frozen=True, kw_only=True)
class _WebpOptions:
    """The first of `qualities` whose output fits `target_bytes` is used, or else the last."""

    target_bytes: int
    qualities: tuple[int, ...]
    # libwebp's effort, from 0 (fastest) to 6 (smallest).
    method: int


# A first screen on 2G is one medium and three small renditions, with a budget of 20 KB.
_WEBP_OPTIONS = {
    RenditionWidth.LARGE: _WebpOptions(target_bytes=70_000, qualities=(75, 55), method=2),
    RenditionWidth.MEDIUM: _WebpOptions(target_bytes=9_500, qualities=(70, 48, 32), method=6),
    RenditionWidth.SMALL: _WebpOptions(target_bytes=3_500, qualities=(70, 48, 32), method=6),
}


@dataclass(frozen=True, kw_only=True)
class Rendition:
    max_width: int
    media_type: str
    content: bytes


class InvalidImageError(Exception):
    """The source is corrupt, too large or in an unsupported format."""


def create_renditions(source: bytes) -> list[Rendition]:
    """Return a JPEG for the gallery and a WebP for each RenditionWidth, without metadata."""
    image = _decode_image(source)
    jpeg = _encode_image(image, "JPEG", quality=GALLERY_QUALITY, optimize=True)
    renditions = [Rendition(max_width=GALLERY_WIDTH, media_type="image/jpeg", content=jpeg)]
    for width in sorted(RenditionWidth, reverse=True):
        image.thumbnail((width, MAX_HEIGHT))
        webp = _encode_webp(image, _WEBP_OPTIONS[width])
        renditions.append(Rendition(max_width=width, media_type="image/webp", content=webp))
    return renditions


def _decode_image(source: bytes) -> Image.Image:
    """Return the first frame: upright, opaque, in sRGB and at most GALLERY_WIDTH wide."""
    try:
        image: Image.Image = Image.open(BytesIO(source), formats=_SOURCE_FORMATS)
        if image.width * image.height > MAX_SOURCE_MEGAPIXELS * 1_000_000:
            raise InvalidImageError(_PIXEL_LIMIT_MESSAGE)
        # Decodes a large JPEG at a fraction of its size. EXIF may swap the sides, hence a square.
        image.draft(None, (GALLERY_WIDTH, GALLERY_WIDTH))
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise InvalidImageError(_PIXEL_LIMIT_MESSAGE) from error
    except UnidentifiedImageError as error:
        raise InvalidImageError(f"format is not one of {', '.join(_SOURCE_FORMATS)}") from error
    except Exception as error:
        # Pillow's decoders share no exception type: OSError, SyntaxError, struct.error and more.
        raise InvalidImageError(f"image is corrupt: {error}") from error

    icc_profile = image.info.get("icc_profile")
    image = _flatten_image(image)
    image.thumbnail((GALLERY_WIDTH, MAX_HEIGHT))
    image = _convert_to_srgb(image, icc_profile)
    image.info.clear()
    return image


def _flatten_image(image: Image.Image) -> Image.Image:
    """Return `image` as RGB or CMYK, with white behind its transparent areas."""
    if image.mode.startswith("I"):
        # `convert` would clip 16-bit values instead of scaling them.
        return image.point(lambda value: value / 256).convert("RGB")
    if image.has_transparency_data:
        # Transparent charts assume a white page, and would be unreadable in night mode.
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("RGB", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # A browser also ignores a profile that is damaged or does not match the pixel format.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), srgb_profile, image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _encode_webp(image: Image.Image, options: _WebpOptions) -> bytes:
    for quality in options.qualities:
        content = _encode_image(image, "WEBP", quality=quality, method=options.method)
        if len(content) <= options.target_bytes:
            break
    return content


def _encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
