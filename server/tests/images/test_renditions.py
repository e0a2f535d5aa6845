import random
import re

import pytest
from PIL import ExifTags, Image, ImageCms, ImageFilter

from lokdhara.images.renditions import GALLERY_WIDTH, InvalidImageError, create_renditions
from tests.images.samples import create_jpeg, decode_image, encode_image

RED = (255, 0, 0)
GREY = (128, 128, 128)
WHITE = (255, 255, 255)


def render_by_width(source):
    return {rendition.max_width: rendition.content for rendition in create_renditions(source)}


def test_creates_three_webp_widths_and_gallery_jpeg():
    images = map(decode_image, render_by_width(create_jpeg(size=(3200, 1800))).values())

    assert {(image.format, image.size) for image in images} == {
        ("WEBP", (240, 135)),
        ("WEBP", (480, 270)),
        ("WEBP", (960, 540)),
        ("JPEG", (1600, 900)),
    }


def test_does_not_upscale():
    images = map(decode_image, render_by_width(create_jpeg(size=(200, 100))).values())

    assert {image.size for image in images} == {(200, 100)}


def test_fits_very_tall_image_into_webp():
    renditions = render_by_width(create_jpeg(size=(20, 20_000)))

    assert decode_image(renditions[240]).height == 16_383


def test_applies_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    renditions = render_by_width(encode_image(Image.new("RGB", (200, 100)), exif=exif))

    assert decode_image(renditions[240]).size == (100, 200)


def test_removes_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Confidential"
    source = encode_image(Image.new("RGB", (20, 20)), exif=exif, comment="Confidential")

    assert not any(b"Confidential" in content for content in render_by_width(source).values())


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "options", "expected_color"),
    [
        pytest.param("CMYK", (0, 255, 255, 0), "JPEG", {}, RED, id="CMYK"),
        pytest.param("L", 128, "JPEG", {}, GREY, id="greyscale"),
        pytest.param("I;16", 128 * 256, "PNG", {}, GREY, id="16-bit greyscale"),
        pytest.param("RGBA", (0, 0, 0, 0), "PNG", {}, WHITE, id="alpha channel"),
        pytest.param("P", 0, "GIF", {"transparency": 0}, WHITE, id="transparent palette"),
        pytest.param("RGB", RED, "JPEG", {"icc_profile": b"damaged"}, RED, id="damaged profile"),
        pytest.param("RGB", RED, "WEBP", {}, RED, id="WebP"),
        pytest.param("RGB", RED, "AVIF", {}, RED, id="AVIF"),
    ],
)
def test_converts_to_opaque_rgb(mode, color, image_format, options, expected_color):
    source = encode_image(Image.new(mode, (32, 32), color), image_format, **options)

    gallery_image = decode_image(render_by_width(source)[GALLERY_WIDTH])

    assert gallery_image.getpixel((16, 16)) == pytest.approx(expected_color, abs=4)


def test_applies_color_profile():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_tags = {b"rXYZ": b"gXYZ", b"gXYZ": b"rXYZ"}
    swapped_profile = re.sub(b"[rg]XYZ", lambda match: swapped_tags[match[0]], srgb_profile)
    source = encode_image(Image.new("RGB", (32, 32), "lime"), icc_profile=swapped_profile)

    gallery_image = decode_image(render_by_width(source)[GALLERY_WIDTH])

    assert gallery_image.getpixel((16, 16)) == pytest.approx(RED, abs=4)


def test_first_screen_of_detailed_images_fits_20_kb():
    noise = Image.frombytes("L", (960, 540), random.Random(1).randbytes(960 * 540))

    renditions = render_by_width(encode_image(noise.filter(ImageFilter.GaussianBlur(2)), "PNG"))

    assert len(renditions[480]) + 3 * len(renditions[240]) <= 20_000


@pytest.mark.parametrize(
    ("source", "expected_message"),
    [
        pytest.param(b"", "format is not one of", id="empty"),
        pytest.param(b"<html>Not found</html>", "format is not one of", id="HTML"),
        pytest.param(encode_image(Image.new("L", (8, 8)), "EPS"), "format is not", id="EPS"),
        pytest.param(create_jpeg()[:-200], "corrupt", id="truncated"),
    ],
)
def test_refuses_undecodable_source(source, expected_message):
    with pytest.raises(InvalidImageError, match=expected_message):
        create_renditions(source)


@pytest.mark.parametrize("size", [(10_000, 5_001), (15_000, 15_000)])
def test_refuses_more_than_50_megapixels(size):
    with pytest.raises(InvalidImageError, match="50 megapixels"):
        create_renditions(encode_image(Image.new("1", size), "PNG"))
