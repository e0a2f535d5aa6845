"""The TOML file at SOURCES_FILE. docs/sources.md describes its format."""

import tomllib
from collections import Counter
from collections.abc import Iterable, Iterator
from functools import cache
from pathlib import Path
from typing import Any, Literal, NoReturn
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic_core import ErrorDetails

from lokdhara.publishing.schemas import CategoryName, CategoryOrder
from lokdhara.schemas import HttpUrlText, ItemId, ItemKind, Language, Section
from lokdhara.settings import Settings

SECTION_BY_KIND: dict[ItemKind, Section] = {"article": "read", "video": "play"}
DEFAULT_TIME_ZONE = "Asia/Kolkata"


class ConfigModel(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


class CategoryConfig(ConfigModel):
    id: ItemId
    section: Section
    lang: Language
    name: CategoryName
    order: CategoryOrder | None = None


class SourceConfig(ConfigModel):
    id: ItemId
    format: Literal["feed", "wordpress"]
    kind: ItemKind
    url: HttpUrlText
    lang: Language
    default_category: ItemId | None = None
    category_map: dict[str, ItemId] = {}
    time_zone: ZoneInfo = ZoneInfo(DEFAULT_TIME_ZONE)
    day_first: bool = True


class SourcesConfig(ConfigModel):
    categories: list[CategoryConfig] = []
    sources: list[SourceConfig] = []


def get_source_hosts(settings: Settings) -> frozenset[str]:
    sources = load_sources_config(settings.sources_file).sources
    return frozenset(filter(None, (urlsplit(source.url).hostname for source in sources)))


@cache
def load_sources_config(path: Path | None) -> SourcesConfig:
    """Read `path` once per process, or exit with a message that names each invalid field."""
    if path is None:
        return SourcesConfig()
    try:
        document = tomllib.loads(path.read_text(encoding="utf-8-sig"))
    except (OSError, ValueError) as error:
        _exit_with_problems(path, [str(error)])
    try:
        config = SourcesConfig.model_validate(document)
    except ValidationError as error:
        field_problems = [_describe_field_error(detail, document) for detail in error.errors()]
        _exit_with_problems(path, field_problems)
    if problems := list(_find_config_problems(config)):
        _exit_with_problems(path, problems)
    return config


def _exit_with_problems(path: Path, problems: Iterable[str]) -> NoReturn:
    raise SystemExit("\n".join(f"Invalid SOURCES_FILE {path}: {problem}" for problem in problems))


def _describe_field_error(detail: ErrorDetails, document: dict[str, Any]) -> str:
    match detail["loc"]:
        case (str(table_name), int(index), *field_path) if field_path:
            entry_id = document[table_name][index].get("id", f"#{index + 1}")
            location = f"[[{table_name}]] {entry_id}: {'.'.join(map(str, field_path))}"
        case path:
            location = ".".join(map(str, path))
    return f"{location}: {detail['msg'].removeprefix('Value error, ')}"


def _find_config_problems(config: SourcesConfig) -> Iterator[str]:
    for table_name, entries in (("categories", config.categories), ("sources", config.sources)):
        for entry_id, count in Counter(entry.id for entry in entries).items():
            if count > 1:
                yield f"[[{table_name}]] {entry_id}: id: used by {count} entries"
    categories = {category.id: category for category in config.categories}
    for source in config.sources:
        for problem in _find_source_problems(source, categories):
            yield f"[[sources]] {source.id}: {problem}"


def _find_source_problems(
    source: SourceConfig, categories: dict[str, CategoryConfig]
) -> Iterator[str]:
    if source.format == "wordpress" and source.kind != "article":
        yield "kind: format 'wordpress' supports only 'article'"

    references = {f"category_map.{label}": value for label, value in source.category_map.items()}
    if source.default_category is not None:
        references["default_category"] = source.default_category
    elif source.kind != "social":
        yield f"default_category: required for kind {source.kind!r}"

    for field_name, category_id in references.items():
        category = categories.get(category_id)
        if source.kind == "social":
            yield f"{field_name}: kind 'social' has no categories"
        elif category is None:
            yield f"{field_name}: no [[categories]] entry has id {category_id!r}"
        elif category.section != (section := SECTION_BY_KIND[source.kind]):
            yield f"{field_name}: category {category_id!r} is not in section {section!r}"
        elif field_name == "default_category" and category.lang != source.lang:
            yield f"{field_name}: category {category_id!r} is not in lang {source.lang!r}"
