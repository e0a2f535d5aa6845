import json

CATEGORIES_TOML = """
categories = [
    { id = "national", section = "read", lang = "en", name = "National" },
    { id = "sports", section = "read", lang = "en", name = "Sports" },
    { id = "business", section = "read", lang = "en", name = "Business" },
    { id = "desh", section = "read", lang = "hi", name = "देश" },
    { id = "bulletins", section = "play", lang = "en", name = "Bulletins" },
]
"""


def build_source_table(*, category_map=None, **fields):
    """Return a valid [[sources]] table. `fields` override its values, and None removes one."""
    defaults = {
        "id": "website",
        "format": "feed",
        "kind": "article",
        "url": "https://news.example/feed",
        "lang": "en",
        "default_category": "national",
    }
    lines = ["[[sources]]", *_format_pairs(defaults | fields)]
    return "\n".join([*lines, "[sources.category_map]", *_format_pairs(category_map or {})])


def _format_pairs(values):
    return [
        f"{json.dumps(key)} = {json.dumps(value)}"
        for key, value in values.items()
        if value is not None
    ]
