"""Switches that delay or fail requests by path prefix."""

import asyncio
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


class FaultMiddleware:
    """Applies the fault with the longest path_prefix that matches the request."""

    def __init__(self, app: ASGIApp, *, faults_by_prefix: dict[str, Fault]) -> None:
        self._app = app
        self._faults_by_prefix = faults_by_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._app
        if scope["type"] == "http" and (fault := self._find_fault(scope["path"])):
            await asyncio.sleep(fault.delay_ms / 1000)
            if fault.status is not None:
                handler = JSONResponse(
                    {"detail": f"Fault switch on pathPrefix {fault.path_prefix}"},
                    status_code=fault.status,
                    headers={"Cache-Control": "no-store"},
                )
        await handler(scope, receive, send)

    def _find_fault(self, path: str) -> Fault | None:
        if path.startswith(CONTROL_PATH_PREFIX):
            return None
        prefixes = [prefix for prefix in self._faults_by_prefix if path.startswith(prefix)]
        return self._faults_by_prefix[max(prefixes, key=len)] if prefixes else None


def add_fault_switches(app: FastAPI) -> None:
    faults_by_prefix: dict[str, Fault] = {}
    app.add_middleware(FaultMiddleware, faults_by_prefix=faults_by_prefix)

    @app.put("/_dev/faults", status_code=status.HTTP_204_NO_CONTENT)
    async def set_fault(fault: Fault) -> None:
        faults_by_prefix[fault.path_prefix] = fault

    @app.delete("/_dev/faults", status_code=status.HTTP_204_NO_CONTENT)
    async def clear_faults() -> None:
        faults_by_prefix.clear()
