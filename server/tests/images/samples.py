from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def create_jpeg(*, size=(320, 180)):
    return encode_image(Image.new("RGB", size, "red"))
