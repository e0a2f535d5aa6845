from fastapi import HTTPException, status
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from lokdhara.auth import is_publish_request

MAX_PUBLIC_BODY_BYTES = 16 * 1024
MAX_PUBLISH_BODY_BYTES = 2 * 1024 * 1024


class BodyLimitMiddleware:
    """Answers 413 with the limit in the message, which FastAPI's `max_body_size` omits."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = MAX_PUBLISH_BODY_BYTES if is_publish_request(scope) else MAX_PUBLIC_BODY_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_size(int(Headers(scope=scope).get("Content-Length", 0)), max_bytes=max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_size(received_bytes, max_bytes=max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)


def _check_size(byte_count: int, *, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE, f"The request body exceeds {max_bytes} bytes"
        )
