"""Full-text search in English and Hindi."""
