"""Response headers that the browser preview needs, because Expo serves it from another port."""

from fastapi import FastAPI
from starlette.datastructures import MutableHeaders
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class TimingAllowOriginMiddleware:
    """Lets any origin read transfer sizes and durations from the Resource Timing API."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Timing-Allow-Origin"] = "*"
            await send(message)

        await self._app(scope, receive, send_with_header)


def allow_cross_origin_requests(app: FastAPI) -> None:
    app.add_middleware(TimingAllowOriginMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "ETag", "Retry-After"],
    )
