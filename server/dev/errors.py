class StartupError(Exception):
    """The development stack cannot start. The message is one line that says what to do."""
