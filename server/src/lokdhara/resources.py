from dataclasses import dataclass, field

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from lokdhara.clock import Clock, get_system_time
from lokdhara.database import create_database_engine
from lokdhara.downloads import create_http_client
from lokdhara.rate_limits import RateLimiter
from lokdhara.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Resources:
    """What the routes or the jobs of one process share."""

    settings: Settings
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    # For reads and single statements, which need no BEGIN and COMMIT round trips.
    autocommit_session_factory: async_sessionmaker[AsyncSession]
    http_client: httpx.AsyncClient
    clock: Clock = get_system_time
    rate_limiter: RateLimiter = field(default_factory=RateLimiter)

    async def aclose(self) -> None:
        await self.http_client.aclose()
        await self.engine.dispose()


def create_resources(settings: Settings) -> Resources:
    # Both engines share one pool. Reads get its default level, as switching costs CPU time.
    autocommit_engine = create_database_engine(
        settings.database_url.get_secret_value(), isolation_level="AUTOCOMMIT"
    )
    engine = autocommit_engine.execution_options(isolation_level="READ COMMITTED")
    return Resources(
        settings=settings,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        autocommit_session_factory=async_sessionmaker(autocommit_engine, autoflush=False),
        http_client=create_http_client(),
    )
