"""The region hierarchy and its names, in memory and without geometry."""

import re
from collections import defaultdict
from collections.abc import Collection
from functools import cache
from typing import NamedTuple

from pydantic import TypeAdapter

from app.core.enums import RegionLevel
from app.core.schemas import ApiModel
from app.core.text import normalize_spacing
from app.regions.bundled_files import BundledFile, read_bundled_file
from app.regions.former_names import FORMER_SHORT_NAMES, map_former_names

MIN_NAME_LENGTH = 2
# What follows a short name that is a word of its own: 서울 종로, but not 종로 12 or 세종대로.
SHORT_NAME_END_PATTERN = re.compile(r"$|\W(?!\d)")
# What follows a full name that is only the start of a road name: 안성시장길, 중구청로.
ROAD_NAME_END_PATTERN = re.compile(r"[청장민립]?[\d앞뒷번안대]*[로길](?![가-힣])")
# A repeated city name starts any road name that it is joined to: 화성시 화성시청역로.
LONG_ROAD_NAME_END_PATTERN = re.compile(r"\w*[로길](?![가-힣])")


class BundledRegion(ApiModel):
    code: str
    name: str
    short_name: str
    label: str
    level: RegionLevel
    parent_code: str | None
    parent_name: str | None
    lat: float
    lng: float
    west: float
    south: float
    east: float
    north: float

    def list_spellings(self) -> list[str]:
        """Return the current names: 서울특별시 and 서울, and for a province also 서울시."""
        if self.level is RegionLevel.PROVINCE:
            return [self.name, self.short_name, self.short_name + self.name[-1]]
        return [self.name, self.short_name]


class RegionPrefix(NamedTuple):
    """The districts that the names at the start of a text can denote, and the text after them."""

    district_codes: frozenset[str]
    remainder: str


class RegionDirectory:
    def __init__(self, regions: list[BundledRegion]) -> None:
        self.regions = regions
        self._region_by_code = {region.code: region for region in regions}
        self._district_codes_by_code: dict[str, frozenset[str]] = {
            region.code: frozenset() for region in regions
        }
        for region in regions:
            if region.level is RegionLevel.DISTRICT:
                for code in self.list_enclosing_codes(region.code):
                    self._district_codes_by_code[code] |= {region.code}
        self.district_codes_by_name = self._index_names()
        self._short_names = FORMER_SHORT_NAMES | {
            region.short_name for region in regions if region.short_name != region.name
        }
        self._names_by_start: dict[str, list[str]] = {}
        for name in sorted(self.district_codes_by_name, key=len, reverse=True):
            self._names_by_start.setdefault(name[:MIN_NAME_LENGTH], []).append(name)

    def _index_names(self) -> dict[str, frozenset[str]]:
        codes_by_label = {
            region.label: self.get_district_codes(region.code) for region in self.regions
        }
        codes_by_name = defaultdict(frozenset, map_former_names(codes_by_label))
        for region in self.regions:
            for name in region.list_spellings():
                codes_by_name[name] |= self.get_district_codes(region.code)
        return dict(codes_by_name)

    def get_region(self, code: str) -> BundledRegion | None:
        return self._region_by_code.get(code)

    def get_label(self, code: str) -> str:
        return self._region_by_code[code].label

    def get_district_codes(self, code: str) -> frozenset[str]:
        """Return the leaf districts of the region. A district's only leaf is itself."""
        return self._district_codes_by_code[code]

    def list_ancestor_codes(self, code: str) -> list[str]:
        """Return the codes of the regions that contain `code`, nearest first."""
        parent_code = self._region_by_code[code].parent_code
        return self.list_enclosing_codes(parent_code) if parent_code else []

    def list_enclosing_codes(self, code: str) -> list[str]:
        return [code, *self.list_ancestor_codes(code)]

    def find_common_region_code(self, district_codes: Collection[str]) -> str | None:
        """Return the smallest region that contains all of `district_codes`, if one does."""
        if not district_codes:
            return None
        first_code = next(iter(district_codes))
        for code in self.list_enclosing_codes(first_code):
            if self.get_district_codes(code).issuperset(district_codes):
                return code
        return None

    def split_region_prefix(self, text: str) -> RegionPrefix:
        """Consume the current, short and former region names at the start of `text`.

        Spaces between names are optional and a name may be repeated. `district_codes` is empty
        when `text` starts with no region name.
        """
        remainder = normalize_spacing(text)
        prefix = RegionPrefix(frozenset(), remainder)
        codes: frozenset[str] = frozenset()
        while name := self._find_longest_name(remainder):
            name_codes = self.district_codes_by_name[name]
            previous_codes, codes = codes, (codes & name_codes if codes else name_codes)
            if not codes:
                break
            following_text = remainder.removeprefix(name)
            remainder = following_text.lstrip()
            if self._can_end_prefix(name, following_text, is_repeated=codes == previous_codes):
                prefix = RegionPrefix(codes, remainder)
        return prefix

    def _find_longest_name(self, text: str) -> str | None:
        for name in self._names_by_start.get(text[:MIN_NAME_LENGTH], ()):
            if text.startswith(name):
                return name
        return None

    def _can_end_prefix(self, name: str, following_text: str, *, is_repeated: bool) -> bool:
        """False if `name` is a road or dong name, or the start of one."""
        if name in self._short_names:
            return not is_repeated and bool(SHORT_NAME_END_PATTERN.match(following_text))
        if is_repeated and name.endswith("시"):
            return not LONG_ROAD_NAME_END_PATTERN.match(following_text)
        return not ROAD_NAME_END_PATTERN.match(following_text)

    def resolve_region_code(self, text: str) -> str | None:
        """Return the region that `text` starts with, or None if it is unknown or ambiguous.

        A former district that was split (인천 서구) resolves to the region around its successors.
        """
        return self.find_common_region_code(self.split_region_prefix(text).district_codes)


@cache
def get_region_directory() -> RegionDirectory:
    content = read_bundled_file(BundledFile.REGIONS)
    return RegionDirectory(TypeAdapter(list[BundledRegion]).validate_json(content))
