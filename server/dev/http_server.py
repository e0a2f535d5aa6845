"""Serves an ASGI app inside the running event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from starlette.types import ASGIApp

SHUTDOWN_TIMEOUT_SECONDS = 3


class _EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave SIGINT and SIGTERM to the entry point, which stops every server."""
        yield


@asynccontextmanager
async def serve_http(app: ASGIApp, listening_socket: socket.socket) -> AsyncIterator[None]:
    config = uvicorn.Config(
        app,
        lifespan="off",
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    server = _EmbeddedServer(config)
    server_task = asyncio.create_task(server.serve(sockets=[listening_socket]))
    try:
        yield
    finally:
        server.should_exit = True
        await server_task
