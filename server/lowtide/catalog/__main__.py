"""`python -m lowtide.catalog {check,export} [MEDIA_DIRECTORY]`. Needs no database."""

import argparse
import os
import sys
from collections.abc import Sequence
from pathlib import Path

from lowtide.catalog.builder import build_catalog
from lowtide.catalog.manifest import DEFAULT_MEDIA_DIRECTORY, Fault, ManifestError, read_manifest
from lowtide.catalog.media_files import MediaFileIndex


def parse_arguments(argv: Sequence[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m lowtide.catalog")
    parser.add_argument(
        "command",
        choices=["check", "export"],
        help="check validates catalog.json and its files; export prints the GET /catalog body",
    )
    parser.add_argument(
        "media_directory",
        nargs="?",
        type=Path,
        default=os.environ.get("MEDIA_DIRECTORY") or DEFAULT_MEDIA_DIRECTORY,
        help="the directory of catalog.json (default: $MEDIA_DIRECTORY, or server/media)",
    )
    return parser.parse_args(argv)


def print_faults(faults: list[Fault]) -> None:
    print(*faults, f"Faults: {len(faults)}", sep="\n", file=sys.stderr)


def main(argv: Sequence[str] | None = None) -> int:
    arguments = parse_arguments(argv)
    try:
        manifest = read_manifest(arguments.media_directory)
    except ManifestError as error:
        print_faults(error.faults)
        return 1
    build = build_catalog(manifest, MediaFileIndex(arguments.media_directory))
    if build.faults:
        print_faults(build.faults)
        return 1

    catalog = build.catalog
    if arguments.command == "export":
        sys.stdout.buffer.write(f"{catalog.model_dump_json(indent=2)}\n".encode())
    else:
        print(
            f"The catalog is valid. Sounds: {len(catalog.sounds)}, scenes: {len(catalog.scenes)}, "
            f"starter mixes: {len(catalog.starter_mixes)}."
        )
    return 0


if __name__ == "__main__":
    sys.exit(main())
