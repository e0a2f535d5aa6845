"""Rasterises the Jinja SVG templates with rsvg-convert."""

import io
import random
import subprocess
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined
from PIL import Image

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"

_environment = Environment(loader=FileSystemLoader(TEMPLATE_DIRECTORY), undefined=StrictUndefined)


def render_template(template_name: str, *, width: int, **context: object) -> Image.Image:
    """Return the template as an image `width` pixels wide.

    Templates receive `randint` and `choice` seeded with `template_name`, so output is reproducible.
    """
    generator = random.Random(template_name)
    svg = _environment.get_template(template_name).render(
        randint=generator.randint, choice=generator.choice, **context
    )
    png = subprocess.check_output(["rsvg-convert", "--width", str(width)], input=svg.encode())
    return Image.open(io.BytesIO(png))
