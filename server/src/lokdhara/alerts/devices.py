"""The registry of devices that have alerts switched on."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from lokdhara.alerts.models import Device
from lokdhara.alerts.schemas import DeviceInput

# An uninstalled app cannot unregister.
DEVICE_RETENTION = timedelta(days=90)


async def upsert_device(session: AsyncSession, *, device: DeviceInput, now: datetime) -> None:
    columns = {"lang": device.lang, "platform": device.platform, "last_registered_at": now}
    await session.execute(
        insert(Device)
        .values(token=device.token, **columns)
        .on_conflict_do_update(index_elements=[Device.token], set_=columns)
    )


async def delete_device(session: AsyncSession, *, token: str) -> None:
    await session.execute(delete(Device).where(Device.token == token))


async def delete_stale_devices(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(Device).where(Device.last_registered_at < now - DEVICE_RETENTION))


async def count_devices(session: AsyncSession) -> int:
    return (await session.execute(select(func.count()).select_from(Device))).scalar_one()
