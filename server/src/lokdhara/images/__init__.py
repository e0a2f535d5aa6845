"""Image downloads and renditions."""

IMAGE_PATH_PREFIX = "/images/"
