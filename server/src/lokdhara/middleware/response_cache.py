"""Caching of public GET responses, which are the same for every reader."""

import asyncio
import hashlib
import time
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus

from cachetools import FIFOCache
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lokdhara.auth import is_publish_request
from lokdhara.middleware.compression import COMPRESSORS, select_encoding

# Phones revalidate each time. A CDN's 3 s and this cache's default 2 s bound staleness at 5 s.
DEFAULT_CACHE_CONTROL = "public, max-age=0, s-maxage=3"
# 404 and 410 are included because an alert can send every reader to a withdrawn article.
CACHEABLE_STATUSES = frozenset({HTTPStatus.OK, HTTPStatus.NOT_FOUND, HTTPStatus.GONE})
MAX_CACHE_BYTES = 32 * 1024 * 1024
# An allowance for an entry's headers and Python objects.
ENTRY_OVERHEAD_BYTES = 2048
MIN_COMPRESSION_BYTES = 256

# Path, query string and content encoding.
_CacheKey = tuple[str, bytes, str | None]


@dataclass(frozen=True, slots=True, kw_only=True)
class _Entry:
    status: int
    headers: list[tuple[bytes, bytes]]
    body: bytes
    # The quoted part of the ETag of a 200 response.
    opaque_tag: bytes | None
    is_storable: bool
    expires_at: float
    size: int


class ResponseCacheMiddleware:
    """Adds ETag, Cache-Control and compression, and reuses the bytes for `ttl_seconds`.

    Concurrent misses of one URL share a single call of the route. A route that sets its own
    Cache-Control keeps it, and `no-store` also keeps its response out of this cache.
    """

    def __init__(
        self,
        app: ASGIApp,
        *,
        ttl_seconds: float,
        max_bytes: int = MAX_CACHE_BYTES,
        timer: Callable[[], float] = time.monotonic,
    ) -> None:
        self._app = app
        self._ttl_seconds = ttl_seconds
        self._timer = timer
        self._entries = FIFOCache[_CacheKey, _Entry](max_bytes, getsizeof=lambda entry: entry.size)
        self._pending_tasks: dict[_CacheKey, asyncio.Task[_Entry]] = {}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET" or is_publish_request(scope):
            await self._app(scope, receive, send)
            return

        request_headers = dict(scope["headers"])
        encoding = select_encoding(request_headers.get(b"accept-encoding", b""))
        key = (scope["path"], scope["query_string"], encoding)
        entry = self._entries.get(key)
        if entry is None or entry.expires_at <= self._timer():
            entry = await self._load_entry(key, scope, receive)
        await _send_entry(entry, send, if_none_match=request_headers.get(b"if-none-match", b""))

    async def _load_entry(self, key: _CacheKey, scope: Scope, receive: Receive) -> _Entry:
        if self._ttl_seconds == 0:
            return await self._call_route(key, scope, receive)
        if key not in self._pending_tasks:
            self._pending_tasks[key] = asyncio.create_task(self._refresh_entry(key, scope, receive))
        # Cancelling one request must not cancel the call that the others are waiting for.
        return await asyncio.shield(self._pending_tasks[key])

    async def _refresh_entry(self, key: _CacheKey, scope: Scope, receive: Receive) -> _Entry:
        try:
            entry = await self._call_route(key, scope, receive)
        finally:
            del self._pending_tasks[key]
        if entry.is_storable and entry.size <= self._entries.maxsize:
            self._entries[key] = entry
        return entry

    async def _call_route(self, key: _CacheKey, scope: Scope, receive: Receive) -> _Entry:
        # The lifetime starts before the query, so that a slow query does not extend staleness.
        expires_at = self._timer() + self._ttl_seconds
        messages: list[Message] = []

        async def collect_message(message: Message) -> None:
            messages.append(message)

        # Without request headers, no response can depend on the reader who caused the miss.
        await self._app({**scope, "headers": []}, receive, collect_message)
        return _build_entry(key, messages, expires_at=expires_at)


def _build_entry(key: _CacheKey, messages: list[Message], *, expires_at: float) -> _Entry:
    path, query_string, encoding = key
    start_message, *body_messages = messages
    status = start_message["status"]
    headers = MutableHeaders(scope=start_message)
    body = b"".join(message.get("body", b"") for message in body_messages)

    is_cacheable = status in CACHEABLE_STATUSES
    headers.setdefault("Cache-Control", DEFAULT_CACHE_CONTROL if is_cacheable else "no-store")
    opaque_tag = None
    if status == HTTPStatus.OK:
        # Weak, because every encoding of a body has the same ETag.
        etag = headers.setdefault("ETag", f'W/"{hashlib.sha256(body).hexdigest()[:16]}"')
        opaque_tag = etag.removeprefix("W/").encode()
    if not headers.get("Content-Type", "").startswith("image/"):
        headers.add_vary_header("Accept-Encoding")
        if encoding is not None and len(body) >= MIN_COMPRESSION_BYTES:
            body = COMPRESSORS[encoding](body)
            headers["Content-Encoding"] = encoding
            headers["Content-Length"] = str(len(body))

    return _Entry(
        status=status,
        headers=headers.raw,
        body=body,
        opaque_tag=opaque_tag,
        is_storable=is_cacheable and "no-store" not in headers["Cache-Control"],
        expires_at=expires_at,
        size=len(path) + len(query_string) + len(body) + ENTRY_OVERHEAD_BYTES,
    )


async def _send_entry(entry: _Entry, send: Send, *, if_none_match: bytes) -> None:
    status, headers, body = entry.status, entry.headers, entry.body
    if entry.opaque_tag and (entry.opaque_tag in if_none_match or if_none_match == b"*"):
        status, body = HTTPStatus.NOT_MODIFIED, b""
        headers = [(name, value) for name, value in headers if not name.startswith(b"content-")]
    # The headers are copied because an outer middleware may append to them.
    await send({"type": "http.response.start", "status": status, "headers": list(headers)})
    await send({"type": "http.response.body", "body": body})
