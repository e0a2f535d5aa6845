"""Runs the stand-ins, the API and the worker's jobs in one event loop."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from dataclasses import replace
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from starlette.types import ASGIApp

from dev.apps import create_stand_in_app, wrap_api
from dev.content.catalog import Catalog
from dev.content.rankings import create_refill_job
from dev.content.rendering import render_sources_file
from dev.content.seeding import seed_content
from dev.database import prepare_database
from dev.environment import require_publish_token
from dev.http_server import serve_http
from dev.network import Listeners
from dev.readiness import wait_for_weather
from dev.smtp_sink import SmtpSink, serve_smtp
from dev.weather_source import REPORT_PATH
from lokdhara.clock import Clock, get_system_time
from lokdhara.jobs import Job, run_jobs_forever
from lokdhara.main import build_app
from lokdhara.resources import Resources, create_resources
from lokdhara.settings import Settings, load_settings
from lokdhara.worker import create_jobs


@asynccontextmanager
async def run_stack(
    listeners: Listeners, *, reset: bool = False, clock: Clock = get_system_time
) -> AsyncIterator[None]:
    """Start everything, enter once the sample content is served, and stop everything on exit."""
    catalog = Catalog(base_url=listeners.stand_in_url, start_time=clock())
    smtp_sink = SmtpSink()
    ready_event = asyncio.Event()

    async with AsyncExitStack() as exit_stack:
        sources_file = Path(exit_stack.enter_context(TemporaryDirectory())) / "sources.toml"
        sources_file.write_text(render_sources_file(catalog), encoding="utf-8")
        settings = _load_settings_with_stand_ins(listeners, sources_file=sources_file)
        await prepare_database(settings.database_url.get_secret_value(), reset=reset)

        resources = replace(create_resources(settings), clock=clock)
        production_app = build_app(resources)
        api_app = wrap_api(production_app, ready_event=ready_event)
        stand_in_app = create_stand_in_app(catalog=catalog, smtp_sink=smtp_sink, clock=clock)
        for service in (
            aclosing(resources),
            serve_smtp(smtp_sink, listeners.smtp_socket),
            serve_http(stand_in_app, listeners.stand_in_socket),
            serve_http(api_app, listeners.api_socket),
            _run_jobs(create_jobs(settings), resources),
        ):
            await exit_stack.enter_async_context(service)
        # Runs before the servers stop, so that no delayed request blocks their shutdown.
        for app in (api_app, stand_in_app):
            exit_stack.callback(app.state.fault_registry.clear_faults)

        # Start-up waits only for the stand-ins, not for a source that the environment names.
        client = await exit_stack.enter_async_context(_create_api_client(production_app, settings))
        if settings.sources_file == sources_file:
            await seed_content(client, catalog)
            refill_job = create_refill_job(client, catalog)
            await exit_stack.enter_async_context(_run_jobs([refill_job], resources))
        if settings.weather_source_url == listeners.stand_in_url + REPORT_PATH:
            await wait_for_weather(client, start_time=catalog.start_time)
        ready_event.set()
        yield


def _load_settings_with_stand_ins(listeners: Listeners, *, sources_file: Path) -> Settings:
    """Point each variable that the environment leaves unset at its stand-in."""
    stand_in_variables = {
        "SOURCES_FILE": str(sources_file),
        "IMAGE_HOSTS": listeners.host,
        "LIVE_VIDEO_URL": f"{listeners.stand_in_url}/hls/live/video/master.m3u8",
        "LIVE_AUDIO_URL": f"{listeners.stand_in_url}/hls/live/audio/master.m3u8",
        "WEATHER_SOURCE_URL": listeners.stand_in_url + REPORT_PATH,
        "SMTP_URL": listeners.smtp_url,
    }
    for name, value in stand_in_variables.items():
        os.environ.setdefault(name, value)
    return load_settings()


@asynccontextmanager
async def _run_jobs(jobs: list[Job], resources: Resources) -> AsyncIterator[None]:
    jobs_task = asyncio.create_task(run_jobs_forever(jobs, resources))
    try:
        yield
    finally:
        jobs_task.cancel()
        await asyncio.wait([jobs_task])


def _create_api_client(production_app: ASGIApp, settings: Settings) -> httpx.AsyncClient:
    """Create a client that calls the app directly, so that no fault switch affects it."""
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(production_app),
        base_url="http://api",
        headers={"Authorization": f"Bearer {require_publish_token(settings)}"},
    )
