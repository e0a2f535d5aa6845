"""The sample content, and the stand-in content system that serves it."""
