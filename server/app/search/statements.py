"""The SQL that selects the best search entries of the projects or of the complexes.

Exact and prefix matches come from indexes that are already in result order. Every match is ranked
only when those, and the substring matches among the largest records, are too few.
"""

from app.search.conditions import (
    QueryShape,
    TermPlaceholder,
    build_equality_filter,
    build_match_filter,
    build_rank,
)
from app.search.query import MatchRank

MAX_RECORD_COUNT = 20
# These entries provide MAX_RECORD_COUNT matches for a word that is in over 4% of the names.
LARGEST_ENTRY_COUNT = 500
MATCH_COLUMNS = "id, record_id, size_order"
LARGEST_FIRST = "size_order DESC, record_id, id"

SELECT_AT_ADDRESS_SQL = f"""
SELECT {MATCH_COLUMNS}, {MatchRank.EXACT} FROM search_entry
WHERE street_address = :street_address AND (
    cardinality(CAST(:district_codes AS text[])) = 0
    OR (SELECT region_code FROM complex WHERE id = complex_id) = ANY(:district_codes)
)"""


def select_best_matches(shape: QueryShape, *, is_complex: bool, has_address: bool = False) -> str:
    """Select the MATCH_COLUMNS and `rank` of the best entry of each of the best records."""
    group_filter = "is_complex" if is_complex else "NOT is_complex"
    sources = [
        "TABLE literal_match",
        select_exact_matches(shape.phrase, group_filter),
        f"{select_all_matches(shape, group_filter)} AND {build_shortage_filter('literal_match')}",
        *([SELECT_AT_ADDRESS_SQL] if has_address else []),
    ]
    return f"""
WITH literal_match AS ({select_literal_matches(shape, group_filter)})
SELECT * FROM (
    SELECT DISTINCT ON (record_id) * FROM ({" UNION ALL ".join(sources)}) AS entry_match
    ORDER BY record_id, rank, id
) AS record_match
ORDER BY rank, {LARGEST_FIRST} LIMIT {MAX_RECORD_COUNT}"""


def build_shortage_filter(table: str) -> str:
    """PostgreSQL evaluates this condition once, and skips the scan that it guards if it fails."""
    return f"(SELECT count(DISTINCT record_id) FROM {table}) < {MAX_RECORD_COUNT}"


def select_exact_matches(phrase: TermPlaceholder, group_filter: str) -> str:
    has_same_initials = build_equality_filter(TermPlaceholder("initials", is_initials=True))
    return f"""
SELECT {MATCH_COLUMNS}, {MatchRank.EXACT} FROM search_entry
WHERE {group_filter} AND {has_same_initials} AND {build_equality_filter(phrase)}"""


def select_literal_matches(shape: QueryShape, group_filter: str) -> str:
    """Select the largest prefix matches and, if they are too few, substring matches."""
    column = shape.phrase.literal_column
    prefix_matches = select_largest_records(
        MatchRank.PREFIX,
        "search_entry",
        f"{group_filter} AND left({column}, 1) = left(:literal, 1)"
        f" AND strpos({column}, :literal) = 1",
    )
    if shape.is_single_character:
        # One character does not match the APARTMENT_SUFFIX of a name, which only n-grams exclude.
        return prefix_matches
    largest_entries = f"""(
    SELECT * FROM search_entry WHERE {group_filter} AND {build_shortage_filter("prefix_match")}
    ORDER BY {LARGEST_FIRST} LIMIT {LARGEST_ENTRY_COUNT}
) AS largest_entry"""
    substring_matches = select_largest_records(
        MatchRank.SUBSTRING, largest_entries, f"strpos({column}, :literal) > 1"
    )
    return f"""
WITH prefix_match AS ({prefix_matches}) TABLE prefix_match UNION ALL ({substring_matches})"""


def select_largest_records(rank: MatchRank, table: str, condition: str) -> str:
    return f"""
SELECT DISTINCT ON (size_order, record_id) {MATCH_COLUMNS}, {rank} AS rank FROM {table}
WHERE {condition} ORDER BY {LARGEST_FIRST} LIMIT {MAX_RECORD_COUNT}"""


def select_all_matches(shape: QueryShape, group_filter: str) -> str:
    return f"""
SELECT {MATCH_COLUMNS}, {build_rank(shape)} FROM search_entry
WHERE {group_filter} AND ({build_match_filter(shape)})"""
