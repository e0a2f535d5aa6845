"""`python -m dev` as a process."""

import asyncio
import os
import signal
import socket
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from dev.errors import StartupError
from dev.network import Ports, open_listeners
from tests.databases import create_temporary_database

SERVER_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SECONDS = 180


@asynccontextmanager
async def start_command(*arguments, **environment):
    process = await asyncio.create_subprocess_exec(
        *[sys.executable, "-m", "dev", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DEV_HOST": "127.0.0.1", **environment},
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    try:
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            yield process
    finally:
        if process.returncode is None:
            process.kill()
            await process.wait()


async def wait_for_exit(process):
    output, _ = await process.communicate()
    return process.returncode, output.decode().splitlines()


def find_dev_port():
    """Return a DEV_PORT whose three following ports are free."""
    while True:
        with socket.create_server(("127.0.0.1", 0)) as ephemeral_socket:
            port = ephemeral_socket.getsockname()[1]
        ports = Ports(api=port - 2, stand_in=port - 1, smtp=port)
        with suppress(StartupError), open_listeners(host="127.0.0.1", ports=ports):
            return ports.api - 1


async def test_check_is_silent_when_postgresql_answers(database_url):
    async with start_command("check", DATABASE_URL=database_url) as process:
        assert await wait_for_exit(process) == (0, [])


async def test_check_prints_one_line_when_postgresql_is_unreachable(closed_port):
    database_url = f"postgresql://127.0.0.1:{closed_port}/news"

    async with start_command("check", DATABASE_URL=database_url) as process:
        exit_code, (line,) = await wait_for_exit(process)

    assert exit_code == 1
    assert line.endswith("Start it or set DATABASE_URL.")


async def test_invalid_dev_port_prints_one_line():
    async with start_command(DEV_PORT="eighty") as process:
        result = await wait_for_exit(process)

    assert result == (1, ["DEV_PORT must be a number from 1 to 65532, not 'eighty'."])


async def test_sigint_followed_by_sigterm_stops_the_stack_without_output():
    # An empty SOURCES_FILE skips the sample content, which takes most of the start-up time.
    environment = {"DEV_PORT": str(find_dev_port()), "SOURCES_FILE": ""}

    async with (
        create_temporary_database() as database_url,
        start_command(DATABASE_URL=database_url, **environment) as process,
    ):
        await process.stdout.readuntil(b"The server is ready.\n")

        process.send_signal(signal.SIGINT)
        process.send_signal(signal.SIGTERM)

        assert await wait_for_exit(process) == (0, [])
