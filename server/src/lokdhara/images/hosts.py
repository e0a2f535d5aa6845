"""The hosts that images may be downloaded from."""

from typing import Annotated

from fastapi import Depends

from lokdhara.dependencies import SettingsDependency
from lokdhara.downloads import DownloadError
from lokdhara.settings import Settings
from lokdhara.sources.config import get_source_hosts


class RefusedHostError(DownloadError):
    def __init__(self, host: str) -> None:
        super().__init__(f"host {host!r} is not in IMAGE_HOSTS")
        self.host = host


def load_image_hosts(settings: Settings) -> frozenset[str]:
    """Return IMAGE_HOSTS together with the hosts of the sources in SOURCES_FILE."""
    return settings.image_hosts | get_source_hosts(settings)


async def get_image_hosts(settings: SettingsDependency) -> frozenset[str]:
    return load_image_hosts(settings)


ImageHostsDependency = Annotated[frozenset[str], Depends(get_image_hosts)]
