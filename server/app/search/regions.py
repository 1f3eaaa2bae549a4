"""Searches the bundled regions and dongs by name."""

from functools import cache

from app.regions.directory import get_region_directory
from app.regions.dongs import Dong, list_dongs
from app.regions.former_names import list_former_names
from app.regions.queries import build_region
from app.regions.schemas import Region
from app.search.name_index import NameEntry, NameIndex
from app.search.normalization import build_context_key, normalize_name
from app.search.query import SearchQuery

MAX_REGION_COUNT = 8


@cache
def list_enclosing_names(region_code: str) -> tuple[str, ...]:
    """Return every normalized name, current or former, of the region and of those around it."""
    directory = get_region_directory()
    district_codes = directory.get_district_codes(region_code)
    return tuple(
        normalize_name(name)
        for name, named_codes in directory.district_codes_by_name.items()
        if district_codes <= named_codes
    )


@cache
def get_region_context_key(region_code: str) -> str:
    return build_context_key(list_enclosing_names(region_code))


@cache
def get_region_name_index() -> NameIndex[Region]:
    directory = get_region_directory()
    largest_first = sorted(
        directory.regions, key=lambda region: -len(directory.get_district_codes(region.code))
    )
    return NameIndex(
        NameEntry(
            build_region(region),
            name,
            get_region_context_key(region.code),
        )
        for region in largest_first
        for name in (*region.list_spellings(), *list_former_names(region.label))
    )


@cache
def get_dong_name_index() -> NameIndex[Dong]:
    return NameIndex(
        NameEntry(dong, dong.name, get_region_context_key(dong.district_code))
        for dong in list_dongs()
    )


def search_regions(query: SearchQuery) -> list[Region]:
    region_by_code = {}
    for _, region in get_region_name_index().find_matches(query):
        region_by_code[region.code] = region
        if len(region_by_code) == MAX_REGION_COUNT:
            break
    return list(region_by_code.values())
