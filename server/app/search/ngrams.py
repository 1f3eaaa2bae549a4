"""Hashed fragments of names. An index on them narrows the entries that a query must test.

Typing the rest of a syllable changes none of these fragments, so half-typed text has them too.
"""

from collections.abc import Iterable
from functools import lru_cache
from itertools import pairwise
from zlib import crc32

from app.search.hangul import (
    convert_to_initials,
    convert_to_keystrokes,
    get_first_keystrokes,
    list_first_keystrokes,
)
from app.search.normalization import APARTMENT_SUFFIX
from app.search.query import Term


def hash_ngram(ngram: str) -> int:
    """Return a 31-bit hash, which fits PostgreSQL's integer type."""
    return crc32(ngram.encode()) >> 1


def hash_pairs(parts: Iterable[str]) -> set[int]:
    return {hash_ngram(first + second) for first, second in pairwise(parts)}


@lru_cache(maxsize=8192)
def hash_character(character: str) -> int:
    return hash_ngram(get_first_keystrokes(character))


def hash_start(text: str) -> int:
    return hash_ngram(convert_to_keystrokes(text[:2])[:3])


@lru_cache(maxsize=8192)
def hash_word_ngrams(context_word: str) -> frozenset[int]:
    return frozenset(hash_pairs(list_first_keystrokes(context_word)))


def hash_name_ngrams(normalized_name: str) -> set[int]:
    """래미안 has the pairs 래미, 미아, ㄹㅁ and ㅁㅇ.

    Queries of one syllable find it by 래, 미 and 아, by 램, 밍 and 안, and by its first initial.
    """
    stem = normalized_name.removesuffix(APARTMENT_SUFFIX)
    return {
        *hash_pairs(list_first_keystrokes(normalized_name)),
        *hash_pairs(convert_to_initials(normalized_name)),
        *map(hash_character, stem + convert_to_initials(stem[:1])),
        *(hash_start(normalized_name[index:]) for index in range(len(stem))),
    }


def hash_token_ngrams(tokens: list[Term]) -> list[int]:
    """Return the n-grams that an entry must have to match all `tokens`."""
    ngrams: set[int] = set()
    for token in tokens:
        ngrams |= hash_pairs(token.key if token.is_initials else list_first_keystrokes(token.text))
    # Tokens of a single syllable or character have no pairs. The first must be in the name.
    return sorted(ngrams) or [hash_start(tokens[0].text)]
