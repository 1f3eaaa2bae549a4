"""Access to the generated files in server/data/."""

from enum import StrEnum
from pathlib import Path

import aiofiles

BUNDLED_DATA_DIRECTORY = Path(__file__).parents[2] / "data"


class BundledFile(StrEnum):
    REGIONS = "regions.json"
    DONGS = "dongs.json"
    BOUNDARIES = "boundaries.topo.json"


_preloaded_contents: dict[BundledFile, bytes] = {}


async def preload_bundled_files() -> None:
    """Read every file into memory, so that `read_bundled_file` never blocks the event loop."""
    for bundled_file in BundledFile:
        async with aiofiles.open(BUNDLED_DATA_DIRECTORY / bundled_file, "rb") as stream:
            _preloaded_contents[bundled_file] = await stream.read()


def read_bundled_file(bundled_file: BundledFile) -> bytes:
    if bundled_file in _preloaded_contents:
        return _preloaded_contents[bundled_file]
    return (BUNDLED_DATA_DIRECTORY / bundled_file).read_bytes()
