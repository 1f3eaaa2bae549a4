"""Searches projects and complexes with one statement, which reads one snapshot and returns JSON."""

from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import TextClause, text
from sqlmodel import Session

from app.addresses.parser import ParsedAddress
from app.search.addresses import format_street_address
from app.search.conditions import QueryShape, parameterize_query
from app.search.query import SearchQuery
from app.search.statements import select_best_matches

PROJECT_RESULT_SQL = """'{"project":' || summary_json || ',"match":' || result_json || '}'"""
BEST_FIRST = "best.rank, best.size_order DESC, best.record_id"


class RecordResults(NamedTuple):
    """Each field holds comma-separated JSON objects, and is empty if nothing matches."""

    projects: str
    complexes: str


def search_records(session: Session, query: SearchQuery, address: ParsedAddress) -> RecordResults:
    """Find the records that match `query`, and the complexes at `address`."""
    shape, parameters = parameterize_query(query)
    if street_address := format_street_address(address):
        parameters["street_address"] = street_address
        parameters["district_codes"] = list(address.district_codes)
    statement = select_records(shape, has_address="street_address" in parameters)
    return RecordResults(*session.connection().execute(statement, parameters).one())


@lru_cache
def select_records(shape: QueryShape, *, has_address: bool) -> TextClause:
    project_matches = select_best_matches(shape, is_complex=False)
    complex_matches = select_best_matches(shape, is_complex=True, has_address=has_address)
    return text(f"""
SELECT (
    SELECT coalesce(string_agg({PROJECT_RESULT_SQL}, ',' ORDER BY {BEST_FIRST}), '')
    FROM ({project_matches}) AS best
    JOIN search_entry USING (id) JOIN project ON project.id = project_id
), (
    SELECT coalesce(string_agg(result_json, ',' ORDER BY {BEST_FIRST}), '')
    FROM ({complex_matches}) AS best JOIN search_entry USING (id)
)""")
