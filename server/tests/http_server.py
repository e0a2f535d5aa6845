"""A real HTTP server on a loopback port, with programmable replies."""

import json
import socket
import struct
import threading
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any, Self
from urllib.parse import parse_qsl, unquote, urlsplit


@dataclass(kw_only=True)
class Reply:
    status: int = 200
    body: bytes | str = b""
    json: object = None
    headers: dict[str, str] = field(default_factory=dict)
    # Delay before the status line.
    delay_seconds: float = 0
    # Delay before each byte of the body.
    byte_delay_seconds: float = 0
    # Send a TCP reset instead of a response.
    resets_connection: bool = False


@dataclass(kw_only=True)
class RecordedRequest:
    path: str
    query: dict[str, str]
    headers: Message


Handler = Callable[[RecordedRequest], Reply]


class LoopbackHttpServer(ThreadingHTTPServer):
    """Answers GET requests by percent-decoded path, ignoring the query. Other paths get 404."""

    request_queue_size = 128

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.handlers: dict[str, Handler] = {}
        self.requests: list[RecordedRequest] = []
        self.stop_event = threading.Event()

    def __enter__(self) -> Self:
        threading.Thread(target=self.serve_forever, kwargs={"poll_interval": 0.01}).start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop_event.set()
        self.shutdown()
        self.server_close()

    def get_url(self, path: str = "") -> str:
        return f"http://127.0.0.1:{self.server_port}{path}"

    def set_reply(self, path: str, **reply_fields: Any) -> str:
        """Answer `path` with Reply(**reply_fields), and return its URL."""
        reply = Reply(**reply_fields)
        return self.set_handler(path, lambda _request: reply)

    def set_handler(self, path: str, handler: Handler) -> str:
        """Answer `path` with the Reply of `handler(RecordedRequest)`, and return its URL."""
        self.handlers[path] = handler
        return self.get_url(path)


class _RequestHandler(BaseHTTPRequestHandler):
    server: LoopbackHttpServer

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        request = RecordedRequest(
            path=unquote(url.path), query=dict(parse_qsl(url.query)), headers=self.headers
        )
        self.server.requests.append(request)
        handler = self.server.handlers.get(request.path)
        reply = handler(request) if handler else Reply(status=404)

        self.server.stop_event.wait(reply.delay_seconds)
        if reply.resets_connection:
            self.connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, struct.pack("ii", 1, 0))
            self.connection.close()
            return
        # A client that reaches its size or time limit disconnects early.
        with suppress(ConnectionError):
            self._send_reply(reply)

    def _send_reply(self, reply: Reply) -> None:
        body, headers = reply.body, reply.headers
        if reply.json is not None:
            body = json.dumps(reply.json)
            headers = {"Content-Type": "application/json", **headers}
        content = body.encode() if isinstance(body, str) else body

        self.send_response_only(reply.status)
        for name, value in {"Content-Length": str(len(content)), **headers}.items():
            self.send_header(name, value)
        self.end_headers()
        if not reply.byte_delay_seconds:
            self.wfile.write(content)
            return
        for byte in content:
            self.server.stop_event.wait(reply.byte_delay_seconds)
            self.wfile.write(bytes([byte]))
