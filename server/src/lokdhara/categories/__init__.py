"""Categories of the Read and Play sections."""
