"""The bundled legal dongs (읍면동), in memory and without geometry."""

from collections import defaultdict
from functools import cache

from pydantic import TypeAdapter

from app.core.schemas import ApiModel
from app.regions.bundled_files import BundledFile, read_bundled_file


class Dong(ApiModel):
    """`radius_m` is that of a circle of the dong's area. A dong without geometry has no circle."""

    id: str
    district_code: str
    name: str
    lat: float | None
    lng: float | None
    radius_m: int | None


@cache
def list_dongs() -> list[Dong]:
    return TypeAdapter(list[Dong]).validate_json(read_bundled_file(BundledFile.DONGS))


@cache
def get_dongs_by_name() -> dict[str, list[Dong]]:
    dongs_by_name = defaultdict(list)
    for dong in list_dongs():
        dongs_by_name[dong.name].append(dong)
    return dict(dongs_by_name)


def find_dongs(name: str, district_codes: frozenset[str]) -> list[Dong]:
    """Return the dongs called `name` in `district_codes`, or anywhere if that set is empty."""
    dongs = get_dongs_by_name().get(name, [])
    return [dong for dong in dongs if not district_codes or dong.district_code in district_codes]
