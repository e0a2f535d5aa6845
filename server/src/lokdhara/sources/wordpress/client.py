"""Anonymous requests to a WordPress site's REST API."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Any, TypeVar

import httpx
from pydantic import TypeAdapter, ValidationError

from lokdhara.downloads import Download
from lokdhara.error_messages import format_error
from lokdhara.sources.downloads import download_source_url
from lokdhara.sources.errors import SourceError
from lokdhara.sources.wordpress.schemas import ErrorResponse, ListedPost, Term

# WordPress's maximum for per_page.
PAGE_SIZE = 100
# Ends the paging if a cache in front of the site ignores the page parameter.
MAX_PAGE_COUNT = 500
PAST_LAST_PAGE_CODE = "rest_post_invalid_page_number"
POST_QUERY = {
    "_embed": "wp:featuredmedia",
    # WordPress builds _embedded from _links, so it needs both.
    "_fields": "id,date_gmt,modified_gmt,link,title,content,excerpt,categories,_links,_embedded",
}

JsonObject = dict[str, Any]
ValueT = TypeVar("ValueT")


class WordPressError(SourceError):
    """An error status. `code` is None if the body is not a WordPress error object."""

    def __init__(self, *, status_code: int, code: str | None) -> None:
        super().__init__(f"HTTP status {status_code}" + (f" ({code})" if code else ""))
        self.status_code = status_code
        self.code = code


@dataclass(frozen=True, kw_only=True)
class WordPressClient:
    http_client: httpx.AsyncClient
    site_url: str

    async def list_posts(self, *, published_after: datetime) -> list[ListedPost]:
        """Return the public posts, newest first.

        `modified_after` would be cheaper, but it misses scheduled posts and retractions.
        """
        query = {"_fields": "id,modified_gmt", "after": f"{published_after:%Y-%m-%dT%H:%M:%SZ}"}
        posts = await self._fetch_pages("posts", query, TypeAdapter(list[ListedPost]))
        # A post published between two requests pushes another onto two pages.
        return list({post.id: post for post in posts}.values())

    async def list_categories(self) -> list[Term]:
        query = {"_fields": "id,name,slug,parent"}
        return await self._fetch_pages("categories", query, TypeAdapter(list[Term]))

    async def fetch_posts(self, post_ids: Sequence[int]) -> list[JsonObject]:
        """Return the posts unvalidated, so that the caller can skip a malformed one."""
        query = {"include": ",".join(map(str, post_ids)), "per_page": str(len(post_ids))}
        download = await self._request("posts", POST_QUERY | query)
        return _parse_response(download, TypeAdapter(list[JsonObject]))

    async def fetch_post(self, post_id: int) -> JsonObject:
        download = await self._request(f"posts/{post_id}", POST_QUERY)
        return _parse_response(download, TypeAdapter(JsonObject))

    async def _fetch_pages(
        self, route: str, query: dict[str, str], adapter: TypeAdapter[list[ValueT]]
    ) -> list[ValueT]:
        values: list[ValueT] = []
        for page_number in range(1, MAX_PAGE_COUNT + 1):
            page_query = query | {"per_page": str(PAGE_SIZE), "page": str(page_number)}
            try:
                download = await self._request(route, page_query)
            except WordPressError as error:
                if error.code == PAST_LAST_PAGE_CODE:
                    return values
                raise
            page = _parse_response(download, adapter)
            values += page
            if _is_last_page(download, page_number=page_number, value_count=len(page)):
                return values
        raise SourceError(f"{route}: more than {MAX_PAGE_COUNT} pages")

    async def _request(self, route: str, query: Mapping[str, str]) -> Download:
        site_url = httpx.URL(self.site_url)
        site_path = site_url.path.partition("/wp-json")[0].rstrip("/")
        url = site_url.copy_with(path=f"{site_path}/wp-json/wp/v2/{route}").copy_merge_params(query)
        download = await download_source_url(self.http_client, str(url))
        if download.status_code != HTTPStatus.OK:
            raise WordPressError(status_code=download.status_code, code=_read_error_code(download))
        return download


def _is_last_page(download: Download, *, page_number: int, value_count: int) -> bool:
    # A plugin that hides posts shortens any page, so the length decides only without the header.
    page_count = download.headers.get("X-WP-TotalPages", "")
    return page_number >= int(page_count) if page_count.isdecimal() else value_count < PAGE_SIZE


def _parse_response(download: Download, adapter: TypeAdapter[ValueT]) -> ValueT:
    try:
        return adapter.validate_python(json.loads(download.content))
    except ValidationError as error:
        raise SourceError(f"not a WordPress REST response: {format_error(error)}") from error
    except ValueError as error:
        content_type = download.headers.get("Content-Type", "no Content-Type")
        raise SourceError(f"invalid JSON ({content_type}): {error}") from error


def _read_error_code(download: Download) -> str | None:
    try:
        return _parse_response(download, TypeAdapter(ErrorResponse)).code
    except SourceError:
        return None
