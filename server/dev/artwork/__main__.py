"""`python -m dev.artwork [icons|illustrations|clips]` regenerates the committed media."""

import argparse

from dev.artwork.clips import write_clips
from dev.artwork.icons import write_icons
from dev.artwork.illustrations import write_illustrations

WRITERS = {"icons": write_icons, "illustrations": write_illustrations, "clips": write_clips}


def main() -> None:
    parser = argparse.ArgumentParser(
        prog="python -m dev.artwork",
        description="Regenerate the committed media. Requires rsvg-convert; clips also require "
        "ffmpeg and the Roboto and Noto Sans Devanagari fonts.",
    )
    parser.add_argument("target", nargs="?", choices=WRITERS, help="default: all targets")
    selected_target = parser.parse_args().target
    for target in [selected_target] if selected_target else WRITERS:
        print(f"Rendering {target}", flush=True)
        WRITERS[target]()


if __name__ == "__main__":
    main()
