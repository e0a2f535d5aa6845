"""Development entry point, stand-ins and sample content. Not part of the wheel."""
