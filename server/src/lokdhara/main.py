import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.types import ASGIApp

from lokdhara.alerts.router import publish_router as alerts_publish_router
from lokdhara.alerts.router import router as alerts_router
from lokdhara.articles.router import router as articles_router
from lokdhara.categories.router import router as categories_router
from lokdhara.content.router import router as content_router
from lokdhara.errors import EXCEPTION_HANDLERS, describe_errors
from lokdhara.feedback.router import router as feedback_router
from lokdhara.health.router import router as health_router
from lokdhara.images.router import router as images_router
from lokdhara.live.router import router as live_router
from lokdhara.logs import configure_logging
from lokdhara.middleware.body_limit import BodyLimitMiddleware
from lokdhara.middleware.response_cache import ResponseCacheMiddleware
from lokdhara.publishing.router import router as publishing_router
from lokdhara.resources import Resources, create_resources
from lokdhara.search.router import router as search_router
from lokdhara.settings import load_settings
from lokdhara.social.router import router as social_router
from lokdhara.sources.config import load_sources_config
from lokdhara.videos.router import router as videos_router
from lokdhara.weather.router import router as weather_router

# At Python's default, the garbage collector repeatedly scans the requests in flight.
GC_ALLOCATION_THRESHOLD = 50_000

ROUTERS = [
    articles_router,
    videos_router,
    categories_router,
    content_router,
    images_router,
    search_router,
    alerts_router,
    social_router,
    weather_router,
    live_router,
    feedback_router,
    health_router,
    publishing_router,
    alerts_publish_router,
]


def create_app() -> ASGIApp:
    """Create the API from the environment: `uvicorn lokdhara.main:create_app --factory`."""
    configure_logging()
    settings = load_settings()
    # An invalid SOURCES_FILE must stop the start-up, not the first publish request.
    load_sources_config(settings.sources_file)
    app = build_app(create_resources(settings))
    # A full garbage collection would otherwise scan every imported module and stall all requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def build_app(resources: Resources) -> ASGIApp:
    """Build the API on `resources`, which it closes at shutdown."""
    app = build_routes()
    app.state.resources = resources
    app.add_middleware(BodyLimitMiddleware)
    # Outermost, so that a cache hit skips FastAPI's own middleware.
    return ResponseCacheMiddleware(app, ttl_seconds=resources.settings.response_cache_seconds)


def build_routes() -> FastAPI:
    """Build the API without resources, which is enough to generate its OpenAPI document."""
    app = FastAPI(
        title="Lokdhara API",
        version=version("lokdhara"),
        lifespan=_close_resources_at_shutdown,
        responses=describe_errors(503),
        exception_handlers=EXCEPTION_HANDLERS,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Both pages load their scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def _close_resources_at_shutdown(app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(app.state.resources):
        yield
