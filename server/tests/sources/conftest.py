import pytest

from lokdhara.sources.config import load_sources_config
from lokdhara.sources.jobs import create_jobs
from tests.sources.sources_files import CATEGORIES_TOML, build_source_table
from tests.sources.wordpress_site import WordPressSite


@pytest.fixture
def configure_sources(settings, tmp_path):
    """Write SOURCES_FILE with the test categories and the given [[sources]] tables."""

    def write_sources_file(*source_tables):
        settings.sources_file = tmp_path / "sources.toml"
        settings.sources_file.write_text("\n".join([CATEGORIES_TOML, *source_tables]))
        load_sources_config.cache_clear()
        return settings.sources_file

    return write_sources_file


@pytest.fixture
def poll_sources(resources):
    async def run_jobs_once():
        for job in create_jobs(resources.settings):
            await job.run(resources)

    return run_jobs_once


@pytest.fixture
def site(http_server, configure_sources):
    site = WordPressSite(http_server)
    configure_sources(build_source_table(format="wordpress", url=site.url))
    return site
