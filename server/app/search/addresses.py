"""Searches buildings, lots, roads and dongs."""

import heapq
import sys
from collections.abc import Iterable, Iterator
from itertools import islice
from operator import itemgetter
from typing import NamedTuple

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from app.addresses.geocoder import (
    IS_IN_STATED_DISTRICTS,
    GeocodeResult,
    list_closest_points,
    locate_address,
    locate_in_dong,
    locate_on_road,
)
from app.addresses.models import AddressPointRow
from app.addresses.parser import ParsedAddress, find_stated_dongs, parse_address
from app.core.enums import Precision
from app.regions.directory import get_region_directory
from app.search.name_index import NameEntry
from app.search.normalization import normalize_name
from app.search.query import MatchRank, SearchQuery, Term
from app.search.regions import get_dong_name_index
from app.search.schemas import AddressResult

MAX_ADDRESS_COUNT = 6
LAST_CODE_POINT = chr(sys.maxunicode)
ROADS_IN_KEY_RANGE = (
    select(AddressPointRow)
    .where(
        col(AddressPointRow.road_key) >= bindparam("min_key"),
        col(AddressPointRow.road_key) < bindparam("max_key"),
        IS_IN_STATED_DISTRICTS,
    )
    .order_by(col(AddressPointRow.road_key), AddressPointRow.district_code)
    .limit(MAX_ADDRESS_COUNT)
)


class AddressMatch(NamedTuple):
    rank: MatchRank
    label: str
    location: GeocodeResult


def parse_query_address(query: SearchQuery) -> ParsedAddress:
    return parse_address(move_region_names_first(query.address_text))


def format_street_address(address: ParsedAddress) -> str | None:
    return (
        f"{address.street_name} {address.number}"
        if address.street_name and address.number
        else None
    )


def search_addresses(
    session: Session, query: SearchQuery, parsed: ParsedAddress
) -> list[AddressResult]:
    """`parsed` is the result of `parse_query_address`."""
    is_complete = parsed.number or (parsed.dong_name and not parsed.remainder)
    parsed_matches = (
        list(islice(match_parsed_address(session, parsed), MAX_ADDRESS_COUNT))
        if is_complete
        else []
    )
    if any(match.location.precision is Precision.EXACT for match in parsed_matches):
        return build_results(parsed_matches)
    dong_matches = list(islice(match_dongs(query), MAX_ADDRESS_COUNT))
    prefix_count = sum(match.rank <= MatchRank.PREFIX for match in dong_matches)
    if prefix_count == MAX_ADDRESS_COUNT and not query.phrase.text.endswith(("로", "길")):
        # Only a complete road name could outrank these dongs.
        return build_results(parsed_matches + dong_matches)
    road_matches = match_roads(session, move_region_names_first(query.address_text))
    # Each input is ordered by rank, and the merge is lazy, so unused roads are not located.
    inputs = (parsed_matches, dong_matches, road_matches)
    return build_results(heapq.merge(*inputs, key=lambda match: match.rank))


def build_results(matches: Iterable[AddressMatch]) -> list[AddressResult]:
    """Return the first MAX_ADDRESS_COUNT of `matches` that differ in their label or region."""
    result_by_key: dict[tuple[str, str], AddressResult] = {}
    for _, label, location in matches:
        region_label = get_region_directory().get_label(location.region_code)
        result = AddressResult(label=label, region_label=region_label, **vars(location))
        result_by_key.setdefault((label, region_label), result)
        if len(result_by_key) == MAX_ADDRESS_COUNT:
            break
    return list(result_by_key.values())


def move_region_names_first(text: str) -> str:
    """Reorder "올림픽로 99 송파구" to the order that the address parser reads."""
    region_names = get_region_directory().district_codes_by_name
    return " ".join(sorted(text.split(), key=lambda word: word not in region_names))


def match_parsed_address(session: Session, address: ParsedAddress) -> Iterator[AddressMatch]:
    """Geocode `address` in each district that has it or, if none does, that has its street.

    The label of an approximate match omits the number, which is not known to exist.
    """
    points = list_closest_points(session, address)
    dongs = find_stated_dongs(address)
    exact_codes = [point.district_code for point in points if point.number == address.number]
    dong_codes = [dong.district_code for dong in dongs]
    neighbors_first = sorted(points, key=lambda point: point.main_number == 0)
    for code in exact_codes or dong_codes or [point.district_code for point in neighbors_first]:
        district_points = [point for point in points if point.district_code == code]
        district_dongs = [dong for dong in dongs if dong.district_code == code]
        location = locate_address(address, district_points, district_dongs)
        if location is None:
            continue
        if location.precision is Precision.EXACT:
            label = f"{address.street_name} {address.number}"
        elif address.road_name and district_points:
            label = address.road_name
        else:
            label = district_dongs[0].name
        yield AddressMatch(MatchRank.EXACT, label, location)


def match_dongs(query: SearchQuery) -> Iterator[AddressMatch]:
    for rank, dong in get_dong_name_index().find_matches(query):
        if location := locate_in_dong([dong]):
            yield AddressMatch(rank, dong.name, location)


def match_roads(session: Session, text: str) -> Iterator[AddressMatch]:
    """Find the roads whose name starts with the text after the region names."""
    district_codes, road_text = get_region_directory().split_region_prefix(text)
    if not road_text:
        # A region name alone can be a road name too (종로), or the start of one.
        district_codes, road_text = frozenset(), text
    road_term = Term(normalize_name(road_text))
    if not road_term.key:
        return
    parameters = {
        "min_key": road_term.key,
        "max_key": road_term.key + LAST_CODE_POINT,
        "district_codes": list(district_codes),
    }
    ranked_points = [
        (NameEntry(point, point.street_name, "").calculate_rank(road_term, []), point)
        for point in session.exec(ROADS_IN_KEY_RANGE, params=parameters)
    ]
    for rank, point in sorted(ranked_points, key=itemgetter(0)):
        if location := locate_on_road([point], stated_dongs=[]):
            yield AddressMatch(rank, point.street_name, location)
