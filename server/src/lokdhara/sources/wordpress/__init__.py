"""WordPress REST API sources."""
