"""Runs one search over addresses, regions, projects and complexes."""

from sqlmodel import Session

from app.search.addresses import search_addresses
from app.search.hangul import convert_from_english_layout
from app.search.query import SearchQuery, parse_query, split_joined_tokens
from app.search.records import search_complexes, search_projects
from app.search.regions import search_regions
from app.search.schemas import SearchResults


def search_all_groups(session: Session, text: str) -> SearchResults:
    """Search for `text` and, when nothing matches, for its keys on the Korean layout."""
    results = search_as_typed(session, text)
    korean_text = convert_from_english_layout(text)
    if results.is_empty and korean_text != text:
        return search_as_typed(session, korean_text)
    return results


def search_as_typed(session: Session, text: str) -> SearchResults:
    query = parse_query(text)
    if query is None:
        return SearchResults()
    results = search_names(session, query)
    results.addresses = search_addresses(session, text, query)
    if results.is_empty and (split_query := split_joined_tokens(query)):
        return search_names(session, split_query)
    return results


def search_names(session: Session, query: SearchQuery) -> SearchResults:
    return SearchResults(
        regions=search_regions(query),
        projects=search_projects(session, query),
        complexes=search_complexes(session, query),
    )
