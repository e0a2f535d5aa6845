"""Posts of the channel's social accounts."""
