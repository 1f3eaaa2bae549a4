"""The normal form that names and queries are compared in."""

import re
import unicodedata
from collections.abc import Iterable

from app.search.hangul import convert_to_keystrokes

APARTMENT_SUFFIX = "아파트"
# NFKC would turn the standalone jamo of a half-typed query into conjoining jamo.
NON_JAMO_PATTERN = re.compile(r"[^ㄱ-ㅣ]+")
# Matches punctuation other than %, _ and a hyphen between digits. U+119E and U+11A2 are the dots
# that the 천지인 keyboard shows before a vowel is complete.
IGNORED_CHARACTER_PATTERN = re.compile(r"[^\w%-]|(?<!\d)-|-(?!\d)|[\u119e\u11a2]")


def split_tokens(text: str) -> list[str]:
    """Return the lowercase words of `text`, split at spaces and punctuation."""
    folded_text = NON_JAMO_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    return IGNORED_CHARACTER_PATTERN.sub(" ", folded_text.casefold()).split()


def normalize_name(text: str) -> str:
    return "".join(split_tokens(text))


def build_search_key(text: str) -> str:
    return convert_to_keystrokes(normalize_name(text))


def build_context_key(words: Iterable[str]) -> str:
    """Put a space before each normalized word, so that a substring test finds word prefixes."""
    return convert_to_keystrokes(" ".join(["", *words]))
