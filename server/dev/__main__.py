"""The development entry point: `python -m dev`, from server/."""

import asyncio
import logging
import signal
from contextlib import suppress
from typing import Annotated

import httpx
import structlog
import typer

from dev.database import check_database_server
from dev.environment import get_host, get_ports, load_environment_file, require_publish_token
from dev.errors import StartupError
from dev.network import Listeners, open_listeners
from dev.publish_alert import AlertNotPublishedError, publish_alert
from dev.stack import run_stack
from lokdhara.settings import load_settings

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.callback(invoke_without_command=True)
def start_stack(
    context: typer.Context,
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Run the API, the worker's jobs and the stand-ins until SIGINT or SIGTERM."""
    if context.invoked_subcommand is None:
        with open_listeners(host=get_host(), ports=get_ports()) as listeners:
            asyncio.run(_run_until_signal(listeners, reset=reset))


@app.command("check")
def check_database() -> None:
    """Check that PostgreSQL answers at DATABASE_URL."""
    asyncio.run(check_database_server(load_settings().database_url.get_secret_value()))


@app.command("alert")
def send_alert(
    lang: Annotated[str, typer.Option(help="Language of the newest article: en or hi.")] = "en",
    article_id: Annotated[str | None, typer.Option(help="Default: the newest article.")] = None,
    title: Annotated[str | None, typer.Option(help="Default: the article's title.")] = None,
) -> None:
    """Publish a breaking alert to the running stack."""
    asyncio.run(_send_alert(lang=lang, article_id=article_id, title=title))


async def _send_alert(*, lang: str, article_id: str | None, title: str | None) -> None:
    async with httpx.AsyncClient(
        base_url=f"http://{get_host()}:{get_ports().api}",
        headers={"Authorization": f"Bearer {require_publish_token(load_settings())}"},
        trust_env=False,
    ) as client:
        alert = await publish_alert(client, lang=lang, article_id=article_id, title=title)
    typer.echo(f"Published alert {alert.id} ({alert.lang}): {alert.title}")
    typer.echo("An open app with alerts on in that language shows it within 30 seconds.")


async def _run_until_signal(listeners: Listeners, *, reset: bool) -> None:
    stack_task = asyncio.create_task(_run_forever(listeners, reset=reset))

    def cancel_stack() -> None:
        # npm and the terminal each send a signal. A second cancel would interrupt the shutdown.
        if not stack_task.cancelling():
            stack_task.cancel()

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, cancel_stack)
    with suppress(asyncio.CancelledError):
        await stack_task


async def _run_forever(listeners: Listeners, *, reset: bool) -> None:
    typer.echo("Preparing the database and its content...")
    async with run_stack(listeners, reset=reset):
        typer.echo(f"API        {listeners.api_url}")
        typer.echo(f"Stand-ins  {listeners.stand_in_url}")
        typer.echo(f"Mail       {listeners.stand_in_url}/_dev/mail")
        typer.echo("The server is ready.")
        await asyncio.Event().wait()


def _configure_console_logging() -> None:
    """Print only warnings and errors, as text. Production logs every event as JSON."""
    logging.basicConfig(level=logging.WARNING, format="[%(levelname)s] %(name)s: %(message)s")
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.dev.ConsoleRenderer(
                colors=False, pad_level=False, exception_formatter=structlog.dev.plain_traceback
            ),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )


if __name__ == "__main__":
    load_environment_file()
    _configure_console_logging()
    try:
        app()
    except (StartupError, AlertNotPublishedError) as error:
        raise SystemExit(str(error)) from None
