"""The production commands as child processes, for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO

import httpx

from tests.waiting import wait_until

SCRIPTS_DIRECTORY = Path(sys.executable).parent


@dataclass(frozen=True)
class ApiProcess:
    process: asyncio.subprocess.Process
    url: str


@asynccontextmanager
async def start_process(
    script_name: str,
    *arguments: str,
    environment: Mapping[str, str],
    log_file: IO[bytes] | None = None,
) -> AsyncIterator[asyncio.subprocess.Process]:
    """Start a console script of this virtual environment, and kill it on exit if it still runs."""
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        SCRIPTS_DIRECTORY / script_name,
        *arguments,
        env={**os.environ, **environment},
        stdout=log_file,
        stderr=log_file,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@asynccontextmanager
async def start_api(
    *, environment: Mapping[str, str], log_file: IO[bytes] | None = None
) -> AsyncIterator[ApiProcess]:
    """Start one uvicorn process on a free loopback port, and wait until it answers."""
    with socket.create_server(("127.0.0.1", 0)) as probe_socket:
        port = probe_socket.getsockname()[1]
    url = f"http://127.0.0.1:{port}"
    arguments = ["lokdhara.main:create_app", "--factory", "--no-server-header", "--port", str(port)]

    async with start_process(
        "uvicorn", *arguments, environment=environment, log_file=log_file
    ) as process:
        async with httpx.AsyncClient(base_url=url) as client:
            await wait_until(lambda: _is_answering(client, process))
        yield ApiProcess(process, url)


async def _is_answering(client: httpx.AsyncClient, process: asyncio.subprocess.Process) -> bool:
    if process.returncode is not None:
        raise RuntimeError(f"uvicorn exited with status {process.returncode}")
    try:
        await client.get("/health")
    except httpx.TransportError:
        return False
    return True
