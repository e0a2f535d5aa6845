"""The Lokdhara API server and background worker."""
