"""The SQL expressions that match and rank one search entry.

They hold parameter names and no query text, so all queries of one shape share a prepared statement.
"""

from functools import cache
from typing import NamedTuple

from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.ngrams import hash_character, hash_token_ngrams
from app.search.normalization import APARTMENT_SUFFIX
from app.search.query import MatchRank, SearchQuery, Term


class TermPlaceholder(NamedTuple):
    parameter_name: str
    is_initials: bool
    is_number: bool = False

    @property
    def key_column(self) -> str:
        """The column to compare `Term.key` with."""
        return "name_initials" if self.is_initials else "name_key"

    @property
    def literal_column(self) -> str:
        """The column to compare `Term.literal` with."""
        return "name_initials" if self.is_initials else "normalized_name"


class QueryShape(NamedTuple):
    phrase: TermPlaceholder
    token_lists: tuple[tuple[TermPlaceholder, ...], ...]
    is_single_character: bool
    is_abbreviation: bool


def parameterize_query(query: SearchQuery) -> tuple[QueryShape, dict[str, object]]:
    """Separate `query` into its shape and the parameter values of that shape's statement."""
    parameters: dict[str, object] = {
        "literal": query.phrase.literal,
        "initials": convert_to_initials(query.phrase.text),
    }

    @cache
    def bind_term(term: Term) -> TermPlaceholder:
        parameter_name = f"key_{len(parameters)}"
        parameters[parameter_name] = term.key
        return TermPlaceholder(parameter_name, term.is_initials, term.is_number)

    for index, tokens in enumerate(query.token_lists):
        parameters[f"ngrams_{index}"] = hash_token_ngrams(tokens)
    if query.is_abbreviation:
        # An abbreviation has only Hangul syllables, so it needs no escaping.
        parameters["abbreviation_pattern"] = "%".join(query.phrase.text) + "%"
        parameters["abbreviation_ngrams"] = list(map(hash_character, query.phrase.text))
    token_lists = tuple(tuple(map(bind_term, tokens)) for tokens in query.token_lists)
    shape = QueryShape(
        bind_term(query.phrase), token_lists, len(query.phrase.literal) == 1, query.is_abbreviation
    )
    return shape, parameters


def build_match_filter(shape: QueryShape) -> str:
    if shape.is_abbreviation:
        has_syllables = build_ngram_filter("abbreviation_ngrams")
        return f"{has_syllables} AND normalized_name LIKE :abbreviation_pattern"
    return " OR ".join(
        f"{build_ngram_filter(f'ngrams_{index}')} AND ({build_tokens_filter(tokens, shape.phrase)})"
        for index, tokens in enumerate(shape.token_lists)
    )


def build_ngram_filter(parameter_name: str) -> str:
    return f"ngrams @> CAST(:{parameter_name} AS integer[])"


def build_tokens_filter(tokens: tuple[TermPlaceholder, ...], phrase: TermPlaceholder) -> str:
    """Require each token in the name or at the start of a context word.

    The numbers of a name are context words. Unless the name has the whole phrase, a number matches
    only those, so that "후곡 3단지" does not find 후곡마을13단지.
    """
    has_tokens = " AND ".join(
        build_context_filter(token)
        if token.is_number
        else f"({build_name_filter(token)} OR {build_context_filter(token)})"
        for token in tokens
    )
    if any(token.is_number for token in tokens):
        return f"{build_name_filter(phrase)} OR {has_tokens}"
    return has_tokens


def build_context_filter(term: TermPlaceholder) -> str:
    return f"strpos(context_key, ' ' || :{term.parameter_name}) > 0"


def build_name_filter(term: TermPlaceholder) -> str:
    return f"strpos({term.key_column}, :{term.parameter_name}) > 0"


def build_equality_filter(term: TermPlaceholder) -> str:
    convert = convert_to_initials if term.is_initials else convert_to_keystrokes
    key = f"CAST(:{term.parameter_name} AS text)"
    return f"{term.key_column} IN ({key}, {key} || '{convert(APARTMENT_SUFFIX)}')"


def build_rank(shape: QueryShape) -> str:
    """Rank an entry that matches. `statements.py` finds the exact and prefix matches by index."""
    phrase = shape.phrase
    tokens = [token for tokens in shape.token_lists for token in tokens]
    conditions = {
        MatchRank.SUBSTRING: f"strpos({phrase.literal_column}, :literal) > 0",
        MatchRank.COMPOSING_PREFIX: f"starts_with({phrase.key_column}, :{phrase.parameter_name})",
        MatchRank.COMPOSING_SUBSTRING: build_name_filter(phrase),
    }
    if tokens != [phrase]:
        conditions[MatchRank.NAME_IS_TOKEN] = " OR ".join(map(build_equality_filter, tokens))
        conditions[MatchRank.NAME_HAS_TOKEN] = " OR ".join(map(build_name_filter, tokens))
    cases = " ".join(f"WHEN {condition} THEN {rank}" for rank, condition in conditions.items())
    return f"CASE {cases} ELSE {MatchRank.CONTEXT_ONLY} END"
