"""Weather of the metropolitan cities."""
