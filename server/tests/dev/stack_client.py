import os
from contextlib import asynccontextmanager
from unittest import mock

import httpx

from dev.environment import load_environment_file
from dev.network import Ports, open_listeners
from dev.stack import run_stack
from lokdhara.settings import Settings

EPHEMERAL_PORTS = Ports(api=0, stand_in=0, smtp=0)


@asynccontextmanager
async def start_stack(*, database_url, clock, ports=EPHEMERAL_PORTS, environment=None):
    """Run the development stack on loopback, and yield an API client and the listeners."""
    with mock.patch.dict(os.environ), open_listeners(host="127.0.0.1", ports=ports) as listeners:
        for field_name in Settings.model_fields:
            os.environ.pop(field_name.upper(), None)
        os.environ.update(environment or {}, DATABASE_URL=database_url, RESPONSE_CACHE_SECONDS="0")
        load_environment_file()
        async with (
            run_stack(listeners, clock=clock),
            httpx.AsyncClient(
                base_url=listeners.api_url,
                headers={"Authorization": f"Bearer {os.environ['PUBLISH_TOKEN']}"},
                trust_env=False,
            ) as client,
        ):
            yield client, listeners


async def get_json(client, url, **params):
    response = await client.get(url, params=params)
    return response.raise_for_status().json()


async def list_all_items(client, path, **params):
    page = await get_json(client, path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await get_json(client, path, before=page["nextCursor"], **params)
        items += page["items"]
    return items
