"""The variables that only the development stack reads, and the file of defaults."""

import os
from pathlib import Path

from dotenv import load_dotenv

from dev.errors import StartupError
from dev.network import Ports, find_lan_address
from lokdhara.settings import Settings

ENVIRONMENT_FILE = Path(__file__).parents[2] / "dev" / "development.env"
# Leaves room for the three ports that follow.
MAX_DEV_PORT = 65_532


def load_environment_file() -> None:
    load_dotenv(ENVIRONMENT_FILE, override=False)


def get_ports() -> Ports:
    """Return the ports that follow DEV_PORT, which is Expo's."""
    text = os.environ.get("DEV_PORT", "")
    if not (text.isdecimal() and 1 <= int(text) <= MAX_DEV_PORT):
        raise StartupError(f"DEV_PORT must be a number from 1 to {MAX_DEV_PORT}, not {text!r}.")
    expo_port = int(text)
    return Ports(api=expo_port + 1, stand_in=expo_port + 2, smtp=expo_port + 3)


def get_host() -> str:
    return os.environ.get("DEV_HOST") or find_lan_address()


def require_publish_token(settings: Settings) -> str:
    if settings.publish_token is None:
        raise StartupError("PUBLISH_TOKEN is empty. Unset it to use the development token.")
    return settings.publish_token.get_secret_value()
