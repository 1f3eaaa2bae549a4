"""Ranks bundled names in memory. `records.py` applies the same ranks in SQL."""

from collections.abc import Iterable
from itertools import pairwise
from typing import Generic, TypeVar

from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.normalization import normalize_name
from app.search.query import MatchRank, SearchQuery, Term

ValueT = TypeVar("ValueT")


class NameEntry(Generic[ValueT]):
    def __init__(self, value: ValueT, name: str, context_key: str) -> None:
        self.value = value
        self.name = normalize_name(name)
        self.keystrokes = convert_to_keystrokes(self.name)
        self.initials = convert_to_initials(self.name)
        self.context_key = context_key

    def get_key(self, term: Term) -> str:
        return self.initials if term.is_initials else self.keystrokes

    def has_tokens(self, tokens: list[Term]) -> bool:
        return all(
            token.key in self.get_key(token) or f" {token.key}" in self.context_key
            for token in tokens
        )

    def calculate_rank(self, phrase: Term, tokens: list[Term]) -> MatchRank:
        key = self.get_key(phrase)
        conditions = {
            MatchRank.EXACT: key == phrase.key,
            MatchRank.PREFIX: self.name.startswith(phrase.text),
            MatchRank.SUBSTRING: phrase.text in self.name,
            MatchRank.COMPOSING_PREFIX: key.startswith(phrase.key),
            MatchRank.COMPOSING_SUBSTRING: phrase.key in key,
            MatchRank.NAME_IS_TOKEN: any(token.text == self.name for token in tokens),
        }
        return next(
            (rank for rank, is_met in conditions.items() if is_met), MatchRank.NAME_HAS_TOKEN
        )


class NameIndex(Generic[ValueT]):
    """Entries that match equally well keep the order in which they were given."""

    def __init__(self, entries: Iterable[NameEntry[ValueT]]) -> None:
        self._entries = list(entries)
        self._indexes_by_initials: dict[str, list[int]] = {}
        for index, entry in enumerate(self._entries):
            pairs = map("".join, pairwise(entry.initials))
            for initials in {*entry.initials, *pairs}:
                self._indexes_by_initials.setdefault(initials, []).append(index)

    def find_matches(self, query: SearchQuery) -> list[tuple[MatchRank, ValueT]]:
        """Return the values whose name has a token and whose context has the others, best first."""
        ranked_indexes = {
            (self._entries[index].calculate_rank(query.phrase, tokens), index)
            for tokens in query.token_lists
            for token in tokens
            for index in self._find_name_indexes(token)
            if self._entries[index].has_tokens(tokens)
        }
        return [(rank, self._entries[index].value) for rank, index in sorted(ranked_indexes)]

    def _find_name_indexes(self, token: Term) -> list[int]:
        candidates = self._indexes_by_initials.get(token.initials[:2], [])
        return [index for index in candidates if token.key in self._entries[index].get_key(token)]
