"""RSS, Media RSS and Atom sources."""
