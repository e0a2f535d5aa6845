"""FastAPI dependencies. They are coroutines because FastAPI runs plain functions in threads."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Path, Request
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.resources import Resources
from lokdhara.schemas import ItemId
from lokdhara.settings import Settings


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


async def get_settings(request: Request) -> Settings:
    return (await get_resources(request)).settings


async def get_now(request: Request) -> datetime:
    return (await get_resources(request)).clock()


async def get_client_address(request: Request) -> str:
    """Return the peer's address, or the one that a proxy in FORWARDED_ALLOW_IPS reported."""
    return request.client.host if request.client else "unknown"


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Open one transaction, committed before the response is sent unless the route raises."""
    async with (await get_resources(request)).session_factory.begin() as session:
        yield session


async def open_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Open a session without a transaction, for GET routes."""
    async with (await get_resources(request)).autocommit_session_factory() as session:
        yield session


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
NowDependency = Annotated[datetime, Depends(get_now)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
ReadSessionDependency = Annotated[AsyncSession, Depends(open_read_session, scope="function")]

# The `{id}` segment of a route's path.
ItemIdPath = Annotated[ItemId, Path(alias="id")]
