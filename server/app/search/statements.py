"""The SQL that filters and ranks search entries.

Building a statement takes longer than running it, so statements hold no query text and are cached
by the shape of the query.
"""

from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import BindParameter, ColumnElement, Executable, String, Subquery, bindparam
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Mapped
from sqlmodel import and_, case, col, func, or_, select

from app.complexes.models import ComplexRow
from app.complexes.queries import COMPLEX_COLUMNS
from app.projects.models import ProjectRow
from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.models import SearchEntryRow
from app.search.ngrams import hash_character, hash_initial_pairs
from app.search.normalization import APARTMENT_SUFFIX
from app.search.query import MatchRank, SearchQuery, Term

MAX_RECORD_COUNT = 20


class TermPlaceholder(NamedTuple):
    parameter_name: str
    is_initials: bool

    @property
    def key(self) -> BindParameter[str]:
        return bindparam(self.parameter_name, type_=String)

    @property
    def key_column(self) -> Mapped[str]:
        return col(SearchEntryRow.name_initials if self.is_initials else SearchEntryRow.name_key)


class QueryShape(NamedTuple):
    phrase: TermPlaceholder
    token_lists: tuple[tuple[TermPlaceholder, ...], ...]


def parameterize_query(query: SearchQuery) -> tuple[QueryShape, dict[str, object]]:
    """Separate `query` into its shape and the parameter values of that shape's statements."""
    parameters: dict[str, object] = {"phrase_text": query.phrase.text}

    def bind_term(term: Term) -> TermPlaceholder:
        parameter_name = f"key_{len(parameters)}"
        parameters[parameter_name] = term.key
        return TermPlaceholder(parameter_name, term.is_initials)

    for index, tokens in enumerate(query.token_lists):
        ngrams = hash_initial_pairs(token.initials for token in tokens)
        # Tokens of a single syllable or character have no pairs. The first must be in the name.
        parameters[f"ngrams_{index}"] = sorted(ngrams) or [hash_character(tokens[0].text[0])]
    token_lists = tuple(tuple(map(bind_term, tokens)) for tokens in query.token_lists)
    return QueryShape(bind_term(query.phrase), token_lists), parameters


@lru_cache
def select_projects(shape: QueryShape) -> Executable:
    matches = select_best_matches(col(SearchEntryRow.project_id), shape)
    return (
        select(ProjectRow.summary_json, matches.c.matched_name)
        .join_from(matches, ProjectRow, matches.c.record_id == ProjectRow.id)
        .order_by(*list_sort_columns(matches))
    )


@lru_cache
def select_complexes(shape: QueryShape) -> Executable:
    matches = select_best_matches(col(SearchEntryRow.complex_id), shape)
    statement: Executable = (
        select(*COMPLEX_COLUMNS)
        .join_from(matches, ComplexRow, matches.c.record_id == ComplexRow.id)
        .order_by(*list_sort_columns(matches))
    )
    return statement


def select_best_matches(record_id: Mapped[str | None], shape: QueryShape) -> Subquery:
    """Select the best entry of each of the MAX_RECORD_COUNT best records."""
    rank = build_rank(shape).label("rank")
    matched_name = col(SearchEntryRow.matched_name)
    entries = (
        select(record_id.label("record_id"), rank, SearchEntryRow.size_order, matched_name)
        .where(record_id.is_not(None), build_match_filter(shape))
        .ext(distinct_on(record_id))
        .order_by(record_id, rank, matched_name.nulls_first())
        .subquery()
    )
    return entries.select().order_by(*list_sort_columns(entries)).limit(MAX_RECORD_COUNT).subquery()


def list_sort_columns(matches: Subquery) -> list[ColumnElement[int | str]]:
    return [matches.c.rank, matches.c.size_order.desc(), matches.c.record_id]


def build_match_filter(shape: QueryShape) -> ColumnElement[bool]:
    ngrams = col(SearchEntryRow.ngrams)
    return or_(
        *(
            and_(ngrams.contains(bindparam(f"ngrams_{index}")), *map(build_token_filter, tokens))
            for index, tokens in enumerate(shape.token_lists)
        )
    )


def build_token_filter(token: TermPlaceholder) -> ColumnElement[bool]:
    """Require `token` in the name or at the start of a context word."""
    starts_context_word = func.strpos(SearchEntryRow.context_key, " " + token.key) > 0
    return or_(build_name_filter(token), starts_context_word)


def build_name_filter(term: TermPlaceholder) -> ColumnElement[bool]:
    return func.strpos(term.key_column, term.key) > 0


def build_equality_filter(term: TermPlaceholder) -> ColumnElement[bool]:
    convert = convert_to_initials if term.is_initials else convert_to_keystrokes
    return col(term.key_column).in_([term.key, term.key + convert(APARTMENT_SUFFIX)])


def build_rank(shape: QueryShape) -> ColumnElement[int]:
    phrase = shape.phrase
    phrase_position = func.strpos(SearchEntryRow.normalized_name, bindparam("phrase_text"))
    tokens = [token for tokens in shape.token_lists for token in tokens]
    conditions = {
        MatchRank.EXACT: build_equality_filter(phrase),
        MatchRank.PREFIX: phrase_position == 1,
        MatchRank.SUBSTRING: phrase_position > 1,
        MatchRank.COMPOSING_PREFIX: func.strpos(phrase.key_column, phrase.key) == 1,
        MatchRank.COMPOSING_SUBSTRING: build_name_filter(phrase),
        MatchRank.NAME_IS_TOKEN: or_(*map(build_equality_filter, tokens)),
        MatchRank.NAME_HAS_TOKEN: or_(*map(build_name_filter, tokens)),
    }
    return case(
        *((condition, rank.value) for rank, condition in conditions.items()),
        else_=MatchRank.CONTEXT_ONLY.value,
    )
