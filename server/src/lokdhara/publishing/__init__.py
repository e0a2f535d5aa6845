"""All writes of categories, articles, videos and social posts."""
