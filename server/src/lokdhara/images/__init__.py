"""Image downloads and renditions."""
