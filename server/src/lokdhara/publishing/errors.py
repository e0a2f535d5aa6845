class InvalidFieldError(ValueError):
    """A field passed its model's validation but cannot be stored. `field_name` is its JSON name."""

    def __init__(self, field_name: str, reason: str) -> None:
        super().__init__(f"{field_name}: {reason}")
        self.field_name = field_name
        self.reason = reason


class CategoryInUseError(Exception):
    """A category cannot be deleted while stored items belong to it."""
