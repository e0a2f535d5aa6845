from datetime import timedelta

from lokdhara.alerts.devices import delete_stale_devices
from lokdhara.jobs import Job
from lokdhara.resources import Resources


async def purge_devices(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await delete_stale_devices(session, now=resources.clock())


JOBS = [Job(name="purge_devices", interval=timedelta(hours=6), run=purge_devices)]
