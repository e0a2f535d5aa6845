"""Renders the app's icons from the Lokdhara mark."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from dev.artwork.rendering import render_template

APP_IMAGE_DIRECTORY = Path(__file__).parents[3] / "assets" / "images"


@dataclass(frozen=True)
class Icon:
    name: str
    width: int
    background: Literal["none", "square", "rounded", "rings"]
    glyph_scale: float = 1
    glyph_color: str = "#141414"


# Android masks an adaptive icon to a central circle with 66/108 of its width.
ADAPTIVE_GLYPH_SCALE = 0.62

ICONS = (
    Icon("icon", 1024, "square"),
    Icon("adaptive-icon", 1024, "none", glyph_scale=ADAPTIVE_GLYPH_SCALE),
    Icon("monochrome-icon", 1024, "none", glyph_scale=ADAPTIVE_GLYPH_SCALE, glyph_color="#FFFFFF"),
    Icon("notification-icon", 96, "none", glyph_scale=1.4, glyph_color="#FFFFFF"),
    Icon("splash-icon", 512, "rounded"),
    Icon("mark", 144, "rounded"),
    Icon("radio-artwork", 512, "rings", glyph_scale=0.4),
)


def write_icons() -> None:
    for icon in ICONS:
        image = render_template("icon.svg.j2", width=icon.width, icon=icon)
        image.save(APP_IMAGE_DIRECTORY / f"{icon.name}.png", optimize=True)
