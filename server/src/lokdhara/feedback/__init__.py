"""Reader feedback and its delivery by mail."""
