"""Public article routes."""
