"""Public video routes."""
