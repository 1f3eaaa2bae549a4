"""A user's text, prepared for matching."""

import re
from dataclasses import dataclass
from enum import IntEnum, auto
from functools import cached_property

from app.search.hangul import convert_to_keystrokes
from app.search.normalization import APARTMENT_SUFFIX, split_tokens

INITIALS_PATTERN = re.compile(r"[^가-힣ㅏ-ㅣ]*[ㄱ-ㅎ][^가-힣ㅏ-ㅣ]*")
NUMBER_WITH_UNIT_PATTERN = re.compile(r"\d+[가-힣ㄱ-ㅎ]{0,2}")


class MatchRank(IntEnum):
    """How well a name matches, best first. A composing match needs the last syllable to change."""

    EXACT = auto()
    PREFIX = auto()
    SUBSTRING = auto()
    COMPOSING_PREFIX = auto()
    COMPOSING_SUBSTRING = auto()
    # The remaining ranks match token by token, each in the name or in its context.
    NAME_IS_TOKEN = auto()
    NAME_HAS_TOKEN = auto()
    CONTEXT_ONLY = auto()


@dataclass(frozen=True)
class Term:
    """Normalized text: one token, or all tokens joined."""

    text: str

    @cached_property
    def is_initials(self) -> bool:
        return INITIALS_PATTERN.fullmatch(self.text) is not None

    @cached_property
    def is_number(self) -> bool:
        return NUMBER_WITH_UNIT_PATTERN.fullmatch(self.text) is not None

    @cached_property
    def key(self) -> str:
        """Compare this with a name's initials if `is_initials`, else with its keystrokes."""
        return convert_to_keystrokes(self.text)

    @cached_property
    def literal(self) -> str:
        """Compare this with a name's initials if `is_initials`, else with the name itself."""
        return self.key if self.is_initials else self.text


@dataclass(frozen=True)
class SearchQuery:
    phrase: Term
    # A name matches when all the tokens of any one list do.
    token_lists: list[list[Term]]
    # The text to read as an address. Empty if the tokens are not the words that were typed.
    address_text: str = ""
    # If true, a record's name must start like `phrase` and have its other syllables in order.
    is_abbreviation: bool = False


def parse_query(text: str) -> SearchQuery | None:
    """Return None if `text` has only spaces and punctuation."""
    words = split_tokens(text)
    if not words:
        return None
    stems = [word.removesuffix(APARTMENT_SUFFIX) for word in words]
    tokens = [Term(stem) for stem in dict.fromkeys(stems) if stem]
    phrase = Term("".join(words).removesuffix(APARTMENT_SUFFIX) or APARTMENT_SUFFIX)
    return SearchQuery(phrase, [tokens or [phrase]], text)
