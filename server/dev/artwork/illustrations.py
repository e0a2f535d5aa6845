"""Renders the sample content's illustrations and the app's live TV poster."""

import shutil
from pathlib import Path

from dev.artwork.icons import APP_IMAGE_DIRECTORY
from dev.artwork.rendering import TEMPLATE_DIRECTORY, render_template

IMAGE_DIRECTORY = Path(__file__).parents[1] / "media" / "images"
IMAGE_WIDTH = 960
WEBP_QUALITY = 86


def list_scenes() -> list[str]:
    template_paths = (TEMPLATE_DIRECTORY / "scenes").glob("*.svg.j2")
    return sorted(path.name.removesuffix(".svg.j2") for path in template_paths)


def write_illustration(scene: str) -> None:
    image = render_template(f"scenes/{scene}.svg.j2", width=IMAGE_WIDTH, seconds=0)
    image.convert("RGB").save(IMAGE_DIRECTORY / f"{scene}.webp", quality=WEBP_QUALITY, method=6)


def write_illustrations() -> None:
    IMAGE_DIRECTORY.mkdir(parents=True, exist_ok=True)
    for scene in list_scenes():
        write_illustration(scene)
    shutil.copyfile(IMAGE_DIRECTORY / "news-studio.webp", APP_IMAGE_DIRECTORY / "live-poster.webp")
