from datetime import timedelta

import pytest
from sqlalchemy import select

from lokdhara.alerts.devices import count_devices
from lokdhara.alerts.jobs import purge_devices
from lokdhara.alerts.models import Device
from lokdhara.alerts.router import REGISTRATION_RATE_LIMIT
from tests.clock import NOW


async def register_device(client, **fields):
    defaults = {"token": "token-1", "lang": "en", "platform": "android"}
    return await client.post("/devices", json=defaults | fields)


async def test_registers_device(client, session):
    response = await register_device(client)

    assert response.status_code == 204
    assert await count_devices(session) == 1


async def test_second_registration_updates_language(client, session):
    await register_device(client, lang="en")

    await register_device(client, lang="hi")

    assert list(await session.scalars(select(Device.lang))) == ["hi"]


async def test_unregisters_only_given_token(client, session):
    await register_device(client, token="removed")
    await register_device(client, token="kept")

    await client.delete("/devices/removed")

    assert list(await session.scalars(select(Device.token))) == ["kept"]


async def test_returns_204_for_unknown_token(client):
    assert (await client.delete("/devices/unknown")).status_code == 204


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("token", ""),
        pytest.param("token", "x" * 513, id="token-too-long"),
        ("token", "a\x00b"),
        ("lang", "fr"),
        ("platform", "symbian"),
    ],
)
async def test_returns_422_that_names_invalid_field(client, field_name, value):
    response = await register_device(client, **{field_name: value})

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"] == ["body", field_name]


async def test_returns_429_after_1000_registrations_from_one_address(client, resources):
    for _ in range(1000):
        resources.rate_limiter.enforce_limit(REGISTRATION_RATE_LIMIT, key="127.0.0.1", now=NOW)

    assert (await register_device(client)).status_code == 429


async def test_purges_devices_not_registered_for_90_days(client, session, resources, clock):
    await register_device(client, token="stale")
    await register_device(client, token="active")
    clock.now += timedelta(days=89)
    await register_device(client, token="active")

    clock.now += timedelta(days=2)
    await purge_devices(resources)

    assert list(await session.scalars(select(Device.token))) == ["active"]
