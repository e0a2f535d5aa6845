"""Live stream configuration and playlists."""
