"""A source's configuration joined with the categories and image hosts that it depends on."""

import html
import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from urllib.parse import unquote

from lokdhara.ids import derive_id
from lokdhara.sources.config import CategoryConfig, SourceConfig


@dataclass(frozen=True, kw_only=True)
class Source:
    config: SourceConfig
    categories: Sequence[CategoryConfig]
    image_hosts: frozenset[str] = frozenset()

    @property
    def id(self) -> str:
        return self.config.id

    @cached_property
    def config_digest(self) -> str:
        """Changes with the configuration, so that a new mapping also applies to existing items."""
        return derive_id(self.config.model_dump_json(), *sorted(self.image_hosts))

    def select_category(self, labels: Iterable[str]) -> CategoryConfig:
        """Return the category of the first `category_map` key among `labels`, or the default."""
        normalized_labels = {_normalize_label(label) for label in labels}
        matching_ids = (
            category_id
            for label, category_id in self.config.category_map.items()
            if _normalize_label(label) in normalized_labels
        )
        selected_id = next(matching_ids, self.config.default_category)
        return next(category for category in self.categories if category.id == selected_id)


def _normalize_label(label: str) -> str:
    # WordPress HTML-escapes names and percent-encodes Hindi slugs.
    text = unicodedata.normalize("NFC", unquote(html.unescape(label)))
    return " ".join(text.casefold().split())
