"""Searches projects and complexes through their search entries."""

from sqlalchemy import ColumnElement, Subquery
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Mapped
from sqlmodel import Session, and_, case, col, or_, select

from app.complexes.models import ComplexRow
from app.complexes.schemas import Complex
from app.projects.models import ProjectRow
from app.projects.schemas import Project
from app.regions.directory import get_region_directory
from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.models import SearchEntryRow
from app.search.ngrams import hash_character, hash_initial_pairs
from app.search.normalization import APARTMENT_SUFFIX
from app.search.query import MatchRank, SearchQuery, Term
from app.search.schemas import ProjectResult

MAX_RECORD_COUNT = 20
COMPLEX_FIELDS = [name for name in Complex.model_fields if name in ComplexRow.model_fields]


def search_projects(session: Session, query: SearchQuery) -> list[ProjectResult]:
    matches = select_best_matches(col(SearchEntryRow.project_id), query)
    rows = session.exec(
        select(ProjectRow.summary_json, matches.c.matched_name)
        .join_from(matches, ProjectRow, matches.c.record_id == ProjectRow.id)
        .order_by(*list_sort_columns(matches))
    )
    return [
        ProjectResult(project=Project.model_validate_json(summary_json), matched_name=matched_name)
        for summary_json, matched_name in rows
    ]


def search_complexes(session: Session, query: SearchQuery) -> list[Complex]:
    matches = select_best_matches(col(SearchEntryRow.complex_id), query)
    rows = session.exec(
        select(*(getattr(ComplexRow, name) for name in COMPLEX_FIELDS))
        .join_from(matches, ComplexRow, matches.c.record_id == ComplexRow.id)
        .order_by(*list_sort_columns(matches))
    )
    directory = get_region_directory()
    return [
        Complex(**row._asdict(), region_label=directory.get_label(row.region_code)) for row in rows
    ]


def select_best_matches(record_id: Mapped[str | None], query: SearchQuery) -> Subquery:
    """Select the best entry of each of the MAX_RECORD_COUNT best records."""
    rank = build_rank(query).label("rank")
    matched_name = col(SearchEntryRow.matched_name)
    entries = (
        select(record_id.label("record_id"), rank, SearchEntryRow.size_order, matched_name)
        .where(record_id.is_not(None), or_(*map(build_token_filter, query.token_lists)))
        .ext(distinct_on(record_id))
        .order_by(record_id, rank, matched_name.nulls_first())
        .subquery()
    )
    return entries.select().order_by(*list_sort_columns(entries)).limit(MAX_RECORD_COUNT).subquery()


def list_sort_columns(matches: Subquery) -> list[ColumnElement[int | str]]:
    return [matches.c.rank, matches.c.size_order.desc(), matches.c.record_id]


def build_token_filter(tokens: list[Term]) -> ColumnElement[bool]:
    """Require each token in the name or at the start of a context word."""
    conditions = [
        or_(
            build_name_filter(token),
            col(SearchEntryRow.context_key).contains(f" {token.key}", autoescape=True),
        )
        for token in tokens
    ]
    ngrams = hash_initial_pairs(token.initials for token in tokens)
    if not ngrams:
        # Every token is a single syllable or character. The first must be in the name.
        ngrams = {hash_character(tokens[0].text[0])}
    return and_(col(SearchEntryRow.ngrams).contains(sorted(ngrams)), *conditions)


def build_name_filter(term: Term) -> ColumnElement[bool]:
    return get_key_column(term).contains(term.key, autoescape=True)


def get_key_column(term: Term) -> Mapped[str]:
    return col(SearchEntryRow.name_initials if term.is_initials else SearchEntryRow.name_key)


def build_equality_filter(term: Term) -> ColumnElement[bool]:
    convert = convert_to_initials if term.is_initials else convert_to_keystrokes
    key = get_key_column(term)
    return or_(key == term.key, key == term.key + convert(APARTMENT_SUFFIX))


def build_rank(query: SearchQuery) -> ColumnElement[int]:
    phrase = query.phrase
    name, key = col(SearchEntryRow.normalized_name), get_key_column(phrase)
    tokens = [token for tokens in query.token_lists for token in tokens]
    conditions = {
        MatchRank.EXACT: build_equality_filter(phrase),
        MatchRank.PREFIX: name.startswith(phrase.text, autoescape=True),
        MatchRank.SUBSTRING: name.contains(phrase.text, autoescape=True),
        MatchRank.COMPOSING_PREFIX: key.startswith(phrase.key, autoescape=True),
        MatchRank.COMPOSING_SUBSTRING: build_name_filter(phrase),
        MatchRank.NAME_IS_TOKEN: or_(*map(build_equality_filter, tokens)),
        MatchRank.NAME_HAS_TOKEN: or_(*map(build_name_filter, tokens)),
    }
    return case(
        *((condition, rank.value) for rank, condition in conditions.items()),
        else_=MatchRank.CONTEXT_ONLY.value,
    )
