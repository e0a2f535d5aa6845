import pytest

from tests.factories import insert_category


@pytest.fixture(autouse=True)
async def insert_default_categories(session):
    await insert_category(session, id="national", section="read", lang="en")
    await insert_category(session, id="bulletins", section="play", lang="en")


@pytest.fixture(autouse=True)
def allow_image_host(settings):
    settings.image_hosts = frozenset({"news.example"})
