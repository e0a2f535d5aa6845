import re
from pathlib import Path

import pytest

from lokdhara.main import create_app
from lokdhara.sources.config import get_source_hosts, load_sources_config
from tests.sources.sources_files import build_source_table

DOCUMENTATION_PATH = Path(__file__).parents[3] / "docs" / "sources.md"


def read_error_message(path):
    with pytest.raises(SystemExit) as exception_info:
        load_sources_config(path)
    return str(exception_info.value)


def test_documented_example_is_valid(tmp_path):
    path = tmp_path / "sources.toml"
    path.write_text(re.search(r"```toml(.*?)```", DOCUMENTATION_PATH.read_text(), re.DOTALL)[1])

    sources = load_sources_config(path).sources

    assert [source.kind for source in sources] == ["article", "video", "social"]


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"url": None}, "url"),
        ({"url": "news.example/feed"}, "url"),
        ({"format": "json"}, "format"),
        ({"language": "en"}, "language"),
        ({"time_zone": "India/Delhi"}, "time_zone"),
        ({"time_zone": "Asia"}, "time_zone"),
        ({"default_category": None}, "default_category"),
        ({"default_category": "undeclared"}, "default_category"),
        ({"default_category": "bulletins"}, "default_category"),
        ({"default_category": "desh"}, "default_category"),
        ({"kind": "social"}, "default_category"),
        ({"category_map": {"Cricket": "undeclared"}}, "category_map.Cricket"),
        ({"format": "wordpress", "kind": "video"}, "kind"),
    ],
)
def test_error_names_source_and_field(configure_sources, fields, field_name):
    path = configure_sources(build_source_table(id="valid"), build_source_table(**fields))

    assert f"[[sources]] website: {field_name}: " in read_error_message(path)


def test_error_names_position_of_source_without_id(configure_sources):
    path = configure_sources(build_source_table(), build_source_table(id=None))

    assert "[[sources]] #2: id: Field required" in read_error_message(path)


def test_rejects_duplicate_id(configure_sources):
    path = configure_sources(build_source_table(), build_source_table())

    assert "[[sources]] website: id: used by 2 entries" in read_error_message(path)


def test_syntax_error_names_line(tmp_path):
    path = tmp_path / "sources.toml"
    path.write_text("[[sources]]\nid = website\n")

    assert "line 2" in read_error_message(path)


def test_invalid_file_stops_api_start(configure_sources, database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SOURCES_FILE", str(configure_sources(build_source_table(url=None))))

    with pytest.raises(SystemExit, match="Invalid SOURCES_FILE"):
        create_app()


def test_source_hosts_are_lower_case_without_port(configure_sources, settings):
    configure_sources(build_source_table(url="https://News.Example:8443/feed"))

    assert get_source_hosts(settings) == {"news.example"}
