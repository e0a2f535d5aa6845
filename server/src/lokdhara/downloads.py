"""Outbound HTTP, bounded in size and total time."""

import asyncio
from collections.abc import Callable, Mapping
from contextlib import aclosing
from dataclasses import dataclass
from importlib.metadata import version

import httpx

from lokdhara.schemas import is_http_url

MAX_REDIRECTS = 5


class DownloadError(Exception):
    """A download failed. The message names the cause and omits the URL, which may hold a token."""


class SizeLimitError(DownloadError):
    """The response body exceeds `max_bytes`."""


@dataclass(frozen=True, kw_only=True)
class Download:
    # The URL after redirects.
    url: str
    status_code: int
    headers: httpx.Headers
    content: bytes

    def raise_for_status(self) -> None:
        if not httpx.codes.is_success(self.status_code):
            raise DownloadError(f"HTTP status {self.status_code}")


def create_http_client() -> httpx.AsyncClient:
    # `download_url` applies one deadline to the whole exchange instead of per-operation timeouts.
    return httpx.AsyncClient(
        headers={"User-Agent": f"Lokdhara/{version('lokdhara')}", "Accept-Encoding": "gzip"},
        timeout=None,
    )


async def download_url(
    client: httpx.AsyncClient,
    url: str,
    *,
    max_bytes: int,
    timeout_seconds: float,
    headers: Mapping[str, str] | None = None,
    check_url: Callable[[httpx.URL], None] | None = None,
) -> Download:
    """GET `url`, following redirects, and return the response whatever its status.

    `max_bytes` limits the decoded body, and `timeout_seconds` the total time. `check_url` is
    called before each request, redirects included, and refuses one by raising.
    """
    try:
        async with asyncio.timeout(timeout_seconds):
            request = client.build_request("GET", url, headers=headers)
            for _ in range(MAX_REDIRECTS + 1):
                if not is_http_url(str(request.url)):
                    raise DownloadError("the URL or a redirect's target is not a valid http(s) URL")
                if check_url is not None:
                    check_url(request.url)
                async with aclosing(await client.send(request, stream=True)) as response:
                    if response.next_request is None:
                        return await _read_response(response, max_bytes=max_bytes)
                    request = response.next_request
    except TimeoutError as error:
        raise DownloadError(f"timeout after {timeout_seconds:g} seconds") from error
    except (httpx.HTTPError, httpx.InvalidURL, UnicodeError) as error:
        raise DownloadError(f"{type(error).__name__}: {error}".removesuffix(": ")) from error
    raise DownloadError(f"more than {MAX_REDIRECTS} redirects")


async def _read_response(response: httpx.Response, *, max_bytes: int) -> Download:
    # One chunk of brotli or nested gzip can expand to gigabytes before its size is checked.
    content_encoding = response.headers.get("Content-Encoding", "").lower()
    if content_encoding in ("br", "zstd") or "," in content_encoding:
        raise DownloadError(f"Content-Encoding {content_encoding!r} was not requested")

    content = bytearray()
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) > max_bytes:
            raise SizeLimitError(f"response body exceeds {max_bytes} bytes")
    return Download(
        url=str(response.url),
        status_code=response.status_code,
        headers=response.headers,
        content=bytes(content),
    )
