"""Fixtures on a temporary PostgreSQL database.

By default the sessions of a test share one connection, whose transaction is rolled back. A test
that uses sessions concurrently, or needs real commits or locks, is marked `commits`.
"""

import httpx
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy.ext.asyncio import async_sessionmaker

from lokdhara.database import Base, create_database_engine
from lokdhara.downloads import create_http_client
from lokdhara.main import build_app
from lokdhara.resources import Resources
from lokdhara.settings import Settings
from tests.clock import FixedClock
from tests.databases import create_migrated_database
from tests.http_server import LoopbackHttpServer

PUBLISH_TOKEN = "test-publish-token-0123456789abcdef"

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_settings_environment(monkeypatch):
    for field_name in Settings.model_fields:
        monkeypatch.delenv(field_name.upper(), raising=False)


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(request, engine):
    if request.node.get_closest_marker("commits"):
        yield async_sessionmaker(engine, expire_on_commit=False)
        async with engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                await connection.execute(table.delete())
    else:
        async with engine.connect() as connection:
            await connection.begin()
            yield async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def settings(database_url):
    """A test may assign fields: routes and jobs read this same object."""
    return Settings(
        database_url=database_url, publish_token=PUBLISH_TOKEN, response_cache_seconds=0
    )


@pytest.fixture(scope="session")
async def http_client():
    """The server's outbound client."""
    async with create_http_client() as http_client:
        yield http_client


@pytest.fixture
def resources(settings, engine, session_factory, http_client, clock):
    return Resources(
        settings=settings,
        engine=engine,
        session_factory=session_factory,
        autocommit_session_factory=session_factory,
        http_client=http_client,
        clock=clock,
    )


@pytest.fixture
def app(resources):
    return build_app(resources)


@pytest.fixture
async def client(app):
    """A reader's client, without the publish token."""
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://api.test"
    ) as client:
        yield client


@pytest.fixture
async def publish_client(app):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app),
        base_url="http://api.test",
        headers={"Authorization": f"Bearer {PUBLISH_TOKEN}"},
    ) as client:
        yield client


@pytest.fixture
def http_server():
    with LoopbackHttpServer() as server:
        yield server
