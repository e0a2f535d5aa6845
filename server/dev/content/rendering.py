"""Renders the catalog as feeds, web pages and a SOURCES_FILE."""

from email.utils import format_datetime
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from dev.content.catalog import Catalog, Feed
from dev.content.samples import Sample
from dev.hls_origin import CLIP_DURATION_SECONDS

SITE_NAMES = {"en": "Lokdhara", "hi": "लोकधारा"}

_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=select_autoescape(["html.j2", "xml.j2"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters["format_rfc_822"] = format_datetime
_environment.globals.update(SITE_NAMES=SITE_NAMES, CLIP_DURATION_SECONDS=CLIP_DURATION_SECONDS)


def render_feed(catalog: Catalog, feed: Feed) -> str:
    return _environment.get_template(f"{feed.format}.xml.j2").render(catalog=catalog, feed=feed)


def render_page(catalog: Catalog, sample: Sample) -> str:
    return _environment.get_template("page.html.j2").render(catalog=catalog, sample=sample)


def render_sources_file(catalog: Catalog) -> str:
    return _environment.get_template("sources.toml.j2").render(catalog=catalog)
