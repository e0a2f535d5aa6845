import asyncio
import json

import typer
from alembic import command

from lokdhara.database import DatabaseConnectionError
from lokdhara.logs import configure_logging
from lokdhara.main import build_routes
from lokdhara.migrations import create_alembic_config
from lokdhara.settings import load_settings
from lokdhara.sources.cli import app as sources_app
from lokdhara.worker import run_worker

app = typer.Typer(
    help="Lokdhara's server commands. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(sources_app)


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    configure_logging()
    database_url = load_settings().database_url.get_secret_value()
    try:
        command.upgrade(create_alembic_config(database_url), "head")
    except DatabaseConnectionError as error:
        raise SystemExit(str(error)) from None


@app.command("worker")
def start_worker() -> None:
    """Run the background jobs until SIGINT or SIGTERM."""
    configure_logging()
    asyncio.run(run_worker(load_settings()))


@app.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings and no database."""
    typer.echo(json.dumps(build_routes().openapi(), indent=2, ensure_ascii=False))
