"""Switches that delay or fail requests by path prefix."""

import asyncio
from contextlib import suppress
from typing import Annotated

from fastapi import FastAPI, status
from fastapi.responses import JSONResponse
from pydantic import ConfigDict, Field
from starlette.types import ASGIApp, Receive, Scope, Send

from lokdhara.schemas import ApiModel

# Exempt from faults, so that a fault on "/" can still be cleared.
CONTROL_PATH_PREFIX = "/_dev/"
MAX_DELAY_MS = 600_000


class Fault(ApiModel):
    model_config = ConfigDict(extra="forbid")

    path_prefix: Annotated[str, Field(pattern="^/")]
    delay_ms: Annotated[int, Field(ge=0, le=MAX_DELAY_MS)] = 0
    status: Annotated[int, Field(ge=400, le=599)] | None = None


class FaultRegistry:
    def __init__(self) -> None:
        self._faults_by_prefix: dict[str, Fault] = {}
        self._cleared_event = asyncio.Event()

    def set_fault(self, fault: Fault) -> None:
        self._faults_by_prefix[fault.path_prefix] = fault

    def clear_faults(self) -> None:
        """Remove every fault and end the delays in progress."""
        self._faults_by_prefix.clear()
        self._cleared_event.set()
        self._cleared_event = asyncio.Event()

    def find_fault(self, path: str) -> Fault | None:
        """Return the fault with the longest path_prefix that matches `path`."""
        if path.startswith(CONTROL_PATH_PREFIX):
            return None
        prefixes = [prefix for prefix in self._faults_by_prefix if path.startswith(prefix)]
        return self._faults_by_prefix[max(prefixes, key=len)] if prefixes else None

    async def apply_delay(self, fault: Fault) -> None:
        with suppress(TimeoutError):
            async with asyncio.timeout(fault.delay_ms / 1000):
                await self._cleared_event.wait()


class FaultMiddleware:
    def __init__(self, app: ASGIApp, *, registry: FaultRegistry) -> None:
        self._app = app
        self._registry = registry

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._app
        if scope["type"] == "http" and (fault := self._registry.find_fault(scope["path"])):
            await self._registry.apply_delay(fault)
            if fault.status is not None:
                handler = JSONResponse(
                    {"detail": f"Fault switch on pathPrefix {fault.path_prefix}"},
                    status_code=fault.status,
                    headers={"Cache-Control": "no-store"},
                )
        await handler(scope, receive, send)


def add_fault_switches(app: FastAPI) -> None:
    """Add the control routes and the middleware, which share `app.state.fault_registry`."""
    registry = FaultRegistry()
    app.state.fault_registry = registry
    app.add_middleware(FaultMiddleware, registry=registry)

    @app.put("/_dev/faults", status_code=status.HTTP_204_NO_CONTENT)
    async def set_fault(fault: Fault) -> None:
        registry.set_fault(fault)

    @app.delete("/_dev/faults", status_code=status.HTTP_204_NO_CONTENT)
    async def clear_faults() -> None:
        registry.clear_faults()
