"""Parses Korean addresses in road form (올림픽로 99) and lot form (잠실동 19)."""

import re
import unicodedata
from typing import NamedTuple

from app.regions.directory import get_region_directory
from app.regions.dongs import Dong, find_dongs

# Each pair rewrites a spelling of a number to the form that the patterns below expect.
SPELLING_REPLACEMENTS = [
    (re.compile(r"(?<=\d) ?[-‐‑‒–—−의] ?(?=\d)"), "-"),  # 12 – 3, 12의3
    (re.compile(r"(?<![\d-])(\d+) ?번지 ?(\d+) ?호"), r"\1-\2"),  # 12번지 3호
    (re.compile(r"(?<=\d) ?번 ?길"), "번길"),  # 35번 길
    (re.compile(r"(?<=[로길]) (?=\d+[가-힣]{0,2}길)"), ""),  # 올림픽로 35길
    (re.compile(r"(?<=[동로]) (?=\d가(?![가-힣]))"), ""),  # 당산동 6가
]
DIGIT_PATTERN = re.compile(r"\d")
PARENTHESES_PATTERN = re.compile(r"\(([^()]*)\)?")
WORD_END = r"(?=$|\W|일원|일대|외|및)"
NAME_END = rf"(?:{WORD_END}|(?=\d|산 ?\d|지하 ?\d))"
# The lookahead excludes dongs such as 을지로1가.
ROAD_PATTERN = re.compile(rf"[\w.·]+[로길]{NAME_END}(?!\d+가)")
DONG_PATTERN = re.compile(rf"[가-힣]+?(?:[\d.,·]*동(?!\d+가)|\d+가(?:\d동)?|[읍면]){NAME_END}")
ADMINISTRATIVE_DONG_PATTERN = re.compile(r"(.+?)(?:제?[\d.,·]+|본)동")
RI_PATTERN = re.compile(rf"[가-힣]+\d?리{NAME_END}")
NUMBER_PATTERN = re.compile(
    rf"(산|지하)? ?([0-9]{{1,5}})(?:-([0-9]{{1,5}})호?)?(?![-.~]?\d)(?:번지?|-|{WORD_END})(?!길)"
)
MAX_DONG_NAME_LENGTH = 7
DONG_NAME_ENDINGS = "동가읍면로"


class AddressNumber(NamedTuple):
    """A building or lot number. `sub` is 0 when there is none."""

    main: int
    sub: int = 0
    prefix: str = ""

    def __str__(self) -> str:
        return f"{self.prefix}{self.main}-{self.sub}" if self.sub else f"{self.prefix}{self.main}"


ROAD_POINT_NUMBER = AddressNumber(0)


class ParsedAddress(NamedTuple):
    # The districts that the region names can denote. Empty when the address names no region.
    district_codes: frozenset[str]
    dong_name: str | None
    ri_name: str | None
    road_name: str | None
    number: AddressNumber | None
    # The text after the last recognized part, such as a building name or a unit number.
    remainder: str

    @property
    def street_name(self) -> str | None:
        """The name within which `number` is unique. Lots of a 읍 or 면 are numbered per 리."""
        if self.road_name or not self.dong_name:
            return self.road_name
        if self.ri_name:
            return f"{self.dong_name} {self.ri_name}"
        return None if self.dong_name.endswith(("읍", "면")) else self.dong_name


def parse_address(address: str) -> ParsedAddress:
    """Return the recognized parts of `address`. Of a list of dongs or lots, only the first."""
    text = unicodedata.normalize("NFKC", address)
    district_codes, remainder = get_region_directory().split_region_prefix(
        normalize_spelling(PARENTHESES_PATTERN.sub(" ", text))
    )
    dong_name, remainder = split_dong(remainder, district_codes)
    ri_name = None
    if not ROAD_PATTERN.match(remainder):
        ri_name, remainder = split_pattern(RI_PATTERN, remainder)
    road_name, remainder = split_pattern(ROAD_PATTERN, remainder)
    number, remainder = split_number(remainder)
    if road_name and not dong_name and (note := PARENTHESES_PATTERN.search(text)):
        dong_name, _ = split_dong(note[1].strip(), district_codes)
    return ParsedAddress(district_codes, dong_name, ri_name, road_name, number, remainder)


def normalize_spelling(text: str) -> str:
    text = " ".join(text.split())
    if DIGIT_PATTERN.search(text):
        for pattern, replacement in SPELLING_REPLACEMENTS:
            text = pattern.sub(replacement, text)
    return text


def split_pattern(pattern: re.Pattern[str], text: str) -> tuple[str | None, str]:
    match = pattern.match(text)
    return (match[0], text[match.end() :].lstrip()) if match else (None, text)


def split_number(text: str) -> tuple[AddressNumber | None, str]:
    match = NUMBER_PATTERN.match(text)
    if not match or int(match[2]) == 0:
        return None, text
    number = AddressNumber(int(match[2]), int(match[3] or 0), match[1] or "")
    return number, text[match.end() :].lstrip()


def split_dong(text: str, district_codes: frozenset[str]) -> tuple[str | None, str]:
    """Split off a leading dong, unless it is only the start of a name (목동서로, 목동리)."""
    road = ROAD_PATTERN.match(text)
    ri = RI_PATTERN.match(text)
    for length in range(min(MAX_DONG_NAME_LENGTH, len(text)), 1, -1):
        if text[length - 1] not in DONG_NAME_ENDINGS:
            continue
        dong_name = find_current_dong_name(text[:length], district_codes)
        if not dong_name or (ri and ri.end() == length + 1):
            continue
        if not road or is_separable_from_road(road[0], length):
            return dong_name, text[length:].lstrip()
    return (None, text) if road else split_pattern(DONG_PATTERN, text)


def is_separable_from_road(word: str, dong_length: int) -> bool:
    """True if `word` is a dong itself (세종로), or a 읍 or 면 before a road (남양읍시청로)."""
    dong_name, road_name = word[:dong_length], word[dong_length:]
    is_whole_road = re.match(r"[가-힣]{2,}\d*[로길]", road_name) is not None
    return not road_name or (dong_name.endswith(("읍", "면")) and is_whole_road)


def find_current_dong_name(name: str, district_codes: frozenset[str]) -> str | None:
    """Return `name` if it is a legal dong, or its current name if a 면 has become a 읍."""
    if find_dongs(name, district_codes):
        return name
    promoted_name = f"{name[:-1]}읍"
    if name.endswith("면") and find_dongs(promoted_name, district_codes):
        return promoted_name
    return None


def find_stated_dongs(address: ParsedAddress) -> list[Dong]:
    """Return the legal dongs that the address can mean. 독산2동 means 독산동."""
    if not address.dong_name:
        return []
    dongs = find_dongs(address.dong_name, address.district_codes)
    if not dongs and (match := ADMINISTRATIVE_DONG_PATTERN.fullmatch(address.dong_name)):
        return find_dongs(f"{match[1]}동", address.district_codes)
    return dongs
