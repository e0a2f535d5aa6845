import asyncio
import json
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

import typer

from lokdhara.clock import get_system_time
from lokdhara.downloads import Download, DownloadError, create_http_client
from lokdhara.logs import configure_logging
from lokdhara.publishing import ArticleInput, normalize_article
from lokdhara.schemas import ItemKind, Language, is_http_url
from lokdhara.sources.config import DEFAULT_TIME_ZONE, CategoryConfig, SourceConfig
from lokdhara.sources.downloads import download_source_url
from lokdhara.sources.errors import SourceError
from lokdhara.sources.feeds.conversion import convert_feed
from lokdhara.sources.items import SourceItem, derive_item_id
from lokdhara.sources.source import Source

PREVIEW_ID = "preview"

app = typer.Typer()


@app.command("preview-feed")
def preview_feed(
    file_or_url: Annotated[str, typer.Argument(help="An RSS or Atom file, or its http(s) URL.")],
    kind: Annotated[ItemKind, typer.Option()] = "article",
    lang: Annotated[Language, typer.Option()] = "en",
    source_id: Annotated[str, typer.Option(help="Item ids derive from it.")] = PREVIEW_ID,
    time_zone: Annotated[str, typer.Option(help="For times with no zone.")] = DEFAULT_TIME_ZONE,
    day_first: Annotated[bool, typer.Option(help="Read 04/03/2027 as 4 March.")] = True,
) -> None:
    """Print each item as the importer reads it, one JSON object a line. Needs no database.

    Skipped items are listed on stderr with the reason.
    """
    configure_logging()
    if time_zone not in available_timezones():
        raise typer.BadParameter(f"unknown IANA time zone {time_zone!r}", param_hint="--time-zone")
    # Not validated, because `url` may be a file path.
    source = Source(
        config=SourceConfig.model_construct(
            id=source_id,
            format="feed",
            kind=kind,
            url=file_or_url,
            lang=lang,
            default_category=PREVIEW_ID,
            time_zone=ZoneInfo(time_zone),
            day_first=day_first,
        ),
        categories=[CategoryConfig(id=PREVIEW_ID, section="read", lang=lang, name="Preview")],
    )
    try:
        document, feed_url = _read_document(file_or_url)
        feed = convert_feed(document, feed_url=feed_url, source=source, now=get_system_time())
    except (DownloadError, OSError, SourceError) as error:
        raise SystemExit(f"Cannot read {file_or_url}: {error}") from None

    for item in feed.items:
        typer.echo(_format_item(item, source_id=source_id))
    for skipped_item in feed.skipped_items:
        typer.echo(f"Skipped {skipped_item.reference}: {skipped_item.reason}", err=True)


def _read_document(file_or_url: str) -> tuple[bytes, str]:
    """Return the document and its URL after redirects, which is empty for a file."""
    if not is_http_url(file_or_url):
        return Path(file_or_url).read_bytes(), ""
    download = asyncio.run(_download_document(file_or_url))
    download.raise_for_status()
    return download.content, download.url


async def _download_document(url: str) -> Download:
    async with create_http_client() as client:
        return await download_source_url(client, url)


def _format_item(item: SourceItem, *, source_id: str) -> str:
    content = item.content
    if isinstance(content, ArticleInput):
        content = normalize_article(content)
    item_id = derive_item_id(source_id=source_id, guid=item.guid)
    return json.dumps({"id": item_id, **content.model_dump(mode="json")}, ensure_ascii=False)
