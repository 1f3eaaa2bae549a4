"""Hashed fragments of names. A GIN index on them narrows the entries that a query must test.

Typing the rest of a syllable changes none of these fragments, so half-typed text has them too.
"""

from collections.abc import Iterable
from itertools import pairwise
from zlib import crc32

from app.search.hangul import convert_to_initials, get_first_keystrokes
from app.search.normalization import APARTMENT_SUFFIX


def hash_ngram(ngram: str) -> int:
    """Return a 31-bit hash, which fits PostgreSQL's integer type."""
    return crc32(ngram.encode()) >> 1


def hash_initial_pairs(words: Iterable[str]) -> set[int]:
    """래미안 has the pairs ㄹㅁ and ㅁㅇ."""
    return {
        hash_ngram(first + second)
        for word in words
        for first, second in pairwise(convert_to_initials(word))
    }


def hash_character(character: str) -> int:
    return hash_ngram(get_first_keystrokes(character))


def hash_name_ngrams(normalized_name: str) -> set[int]:
    """A one-character query matches a character of the name, or its first initial."""
    stem = normalized_name.removesuffix(APARTMENT_SUFFIX)
    characters = stem + convert_to_initials(stem[:1])
    return hash_initial_pairs([normalized_name]) | set(map(hash_character, characters))
