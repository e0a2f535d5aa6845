"""The two HTTP apps of the development stack."""

import asyncio

from fastapi import FastAPI, HTTPException, status
from starlette.types import ASGIApp

from dev.content.catalog import Catalog
from dev.content.system import create_content_router
from dev.cross_origin import allow_cross_origin_requests
from dev.faults import add_fault_switches
from dev.hls_origin import router as hls_router
from dev.smtp_sink import ReceivedMail, SmtpSink
from dev.weather_source import create_weather_router
from lokdhara.clock import Clock


def wrap_api(production_app: ASGIApp, *, ready_event: asyncio.Event) -> FastAPI:
    """Put fault switches, CORS and GET /_dev/ready in front of the unchanged `production_app`."""
    app = _create_base_app()

    @app.get("/_dev/ready")
    async def get_readiness() -> dict[str, str]:
        if not ready_event.is_set():
            raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "Loading the sample content")
        return {"status": "ready"}

    app.mount("/", production_app)
    return app


def create_stand_in_app(*, catalog: Catalog, smtp_sink: SmtpSink, clock: Clock) -> FastAPI:
    """Create the stand-ins for the broadcaster's HTTP services."""
    app = _create_base_app()
    app.include_router(create_content_router(catalog))
    app.include_router(hls_router)
    app.include_router(create_weather_router(clock))

    @app.get("/_dev/mail")
    async def list_mail() -> list[ReceivedMail]:
        return smtp_sink.received_mail

    return app


def _create_base_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    add_fault_switches(app)
    # Added last and therefore outermost, so that a browser can read a fault's status.
    allow_cross_origin_requests(app)
    return app
