"""Breaking alerts and device registration."""
