"""Runs one search over addresses, regions, projects and complexes."""

from collections.abc import Iterable

from pydantic_core import to_json
from sqlmodel import Session

from app.core.raw_json import join_json_object
from app.search.addresses import parse_query_address, search_addresses
from app.search.interpretations import generate_equivalent_queries, generate_similar_queries
from app.search.query import SearchQuery
from app.search.records import search_records
from app.search.regions import search_regions

EMPTY_GROUPS = dict.fromkeys(["addresses", "regions", "projects", "complexes"], "[]")


def fetch_results_json(session: Session, text: str) -> str:
    """Serialize the `SearchResults` of `text`."""
    if groups := find_first_groups(session, generate_equivalent_queries(text)):
        return join_json_object(groups | {"isSimilar": "false"})
    if groups := find_first_groups(session, generate_similar_queries(text)):
        return join_json_object(groups | {"isSimilar": "true"})
    return join_json_object(EMPTY_GROUPS | {"isSimilar": "false"})


def find_first_groups(session: Session, queries: Iterable[SearchQuery]) -> dict[str, str] | None:
    """Return the groups of the first of `queries` that matches anything."""
    all_groups = (search_all_groups(session, query) for query in queries)
    return next((groups for groups in all_groups if groups != EMPTY_GROUPS), None)


def search_all_groups(session: Session, query: SearchQuery) -> dict[str, str]:
    """Return each group of `SearchResults` as a JSON array."""
    address = parse_query_address(query)
    records = search_records(session, query, address)
    return {
        "addresses": to_json(search_addresses(session, query, address)).decode(),
        "regions": to_json(search_regions(query)).decode(),
        "projects": f"[{records.projects}]",
        "complexes": f"[{records.complexes}]",
    }
