"""Ranks bundled names in memory. `conditions.py` applies the same ranks in SQL."""

from collections.abc import Iterable, Iterator
from typing import Generic, TypeVar

from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.ngrams import hash_name_ngrams, hash_token_ngrams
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

    def get_literal(self, term: Term) -> str:
        return self.initials if term.is_initials else self.name

    def has_tokens(self, tokens: list[Term]) -> bool:
        return all(
            token.key in self.get_key(token) or f" {token.key}" in self.context_key
            for token in tokens
        )

    def calculate_rank(self, phrase: Term, tokens: list[Term]) -> MatchRank:
        key = self.get_key(phrase)
        if phrase.key not in key:
            is_token = any(token.text == self.name for token in tokens)
            return MatchRank.NAME_IS_TOKEN if is_token else MatchRank.NAME_HAS_TOKEN
        if key == phrase.key:
            return MatchRank.EXACT
        literal_index = self.get_literal(phrase).find(phrase.literal)
        if literal_index >= 0:
            return MatchRank.PREFIX if literal_index == 0 else MatchRank.SUBSTRING
        is_prefix = key.startswith(phrase.key)
        return MatchRank.COMPOSING_PREFIX if is_prefix else MatchRank.COMPOSING_SUBSTRING


class NameIndex(Generic[ValueT]):
    """Entries that match equally well keep the order in which they were given."""

    def __init__(self, entries: Iterable[NameEntry[ValueT]]) -> None:
        self._entries = list(entries)
        self._indexes_by_start: dict[str, list[int]] = {}
        self._indexes_by_ngram: dict[int, list[int]] = {}
        for index, entry in enumerate(self._entries):
            for start in {entry.name[0], entry.initials[0]}:
                self._indexes_by_start.setdefault(start, []).append(index)
            for ngram in hash_name_ngrams(entry.name):
                self._indexes_by_ngram.setdefault(ngram, []).append(index)

    def find_matches(self, query: SearchQuery) -> Iterator[tuple[MatchRank, ValueT]]:
        """Yield the values whose name has a token and whose context has the others, best first.

        A caller that stops within the prefix matches avoids the search for the others.
        """
        prefix_indexes = self._find_prefix_indexes(query.phrase)
        yield from self._rank_entries(prefix_indexes, query)
        all_indexes = {
            index
            for tokens in query.token_lists
            for token in tokens
            for index in self._find_name_indexes(token)
            if len(tokens) == 1 or self._entries[index].has_tokens(tokens)
        }
        yield from self._rank_entries(all_indexes - prefix_indexes, query)

    def _rank_entries(
        self, indexes: set[int], query: SearchQuery
    ) -> Iterator[tuple[MatchRank, ValueT]]:
        tokens = [token for tokens in query.token_lists for token in tokens]
        ranked_indexes = [
            (self._entries[index].calculate_rank(query.phrase, tokens), index) for index in indexes
        ]
        return ((rank, self._entries[index].value) for rank, index in sorted(ranked_indexes))

    def _find_prefix_indexes(self, phrase: Term) -> set[int]:
        return {
            index
            for index in self._indexes_by_start.get(phrase.literal[0], [])
            if self._entries[index].get_literal(phrase).startswith(phrase.literal)
        }

    def _find_name_indexes(self, token: Term) -> list[int]:
        candidates = self._indexes_by_ngram.get(hash_token_ngrams([token])[0], [])
        return [index for index in candidates if token.key in self._entries[index].get_key(token)]
