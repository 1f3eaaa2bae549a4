"""The queries that a text can mean. Search uses the first one that matches anything."""

import re
from collections.abc import Iterator
from dataclasses import replace

from app.addresses.parser import ADMINISTRATIVE_DONG_PATTERN
from app.search.hangul import compose_keystrokes, convert_from_english_layout
from app.search.query import SearchQuery, Term, parse_query

MIN_TOKEN_LENGTH = 2
MAX_TOKEN_LIST_COUNT = 6
# Words that residents add to a name. They also use 차 and 단지 for one another.
OPTIONAL_WORD_PATTERN = re.compile(
    r"신시가지|신도시|뉴타운|마을|주공|노선|경전철|연장|외곽|(?<=\d)(?:차|단지)|(?<=\w\w)역\b"
)
# One record can cover several 단지 without naming them.
COMPLEX_NUMBER_PATTERN = re.compile(r"[\d-]+(?:차|단지)")
ZONE_SYNONYM_PATTERN = re.compile(r"(?<=\d)지구")
NUMBER_PATTERN = re.compile(r"\d[\d-]*")
# Loanwords are written with either: 래미안 and 레미안, 시티 and 씨티.
HOMOPHONE_BY_JAMO = {"ㅐ": "ㅔ", "ㅔ": "ㅐ", "ㅅ": "ㅆ", "ㅆ": "ㅅ"}
ABBREVIATION_PATTERN = re.compile(r"[가-힣]{3,}")


def generate_equivalent_queries(text: str) -> Iterator[SearchQuery]:
    """Yield the text as typed, then other ways to write the same words."""
    spellings = [text, convert_from_english_layout(text), replace_administrative_dongs(text)]
    for spelling in dict.fromkeys(spellings):
        yield from generate_spacings(spelling)


def generate_similar_queries(text: str) -> Iterator[SearchQuery]:
    """Yield guesses at what the user meant, the most likely first."""
    query = parse_query(text)
    if query is None:
        return
    for reduced_text in list_reduced_texts(replace_administrative_dongs(text)):
        for reduced_query in generate_spacings(reduced_text):
            # The number of a 단지 is not a lot number.
            yield replace(reduced_query, address_text="")
    if token_lists := replace_homophones(query.token_lists[0]):
        yield SearchQuery(query.phrase, token_lists)
    if ABBREVIATION_PATTERN.fullmatch(query.phrase.text):
        yield SearchQuery(query.phrase, [[query.phrase]], is_abbreviation=True)


def generate_spacings(text: str) -> Iterator[SearchQuery]:
    if query := parse_query(text):
        yield query
        if token_lists := split_joined_tokens(query.phrase):
            yield SearchQuery(query.phrase, token_lists)


def replace_administrative_dongs(text: str) -> str:
    """Records are indexed by their legal dong, which for 잠실3동 is 잠실동."""
    return " ".join(
        f"{match[1]}동" if (match := ADMINISTRATIVE_DONG_PATTERN.fullmatch(word)) else word
        for word in text.split(" ")
    )


def list_reduced_texts(text: str) -> list[str]:
    """Reduce 목동신시가지7단지 to "목동 7", then to 목동. Each result keeps a name."""
    remainders = [
        OPTIONAL_WORD_PATTERN.sub(" ", ZONE_SYNONYM_PATTERN.sub("구역", text)),
        OPTIONAL_WORD_PATTERN.sub(" ", COMPLEX_NUMBER_PATTERN.sub(" ", text)),
    ]
    return [
        NUMBER_PATTERN.sub(r" \g<0>", remainder)
        for remainder in dict.fromkeys(remainders)
        if remainder != text and sum(map(str.isalpha, remainder)) >= MIN_TOKEN_LENGTH
    ]


def split_joined_tokens(phrase: Term) -> list[list[Term]]:
    """Read `phrase` as two tokens typed without a space (송파래미안), if it is long enough."""
    text = phrase.text
    split_indexes = range(MIN_TOKEN_LENGTH, len(text) - MIN_TOKEN_LENGTH + 1)
    return [
        [Term(text[:index]), Term(text[index:])]
        for index in split_indexes[:MAX_TOKEN_LIST_COUNT]
        if text[index - 1].isalpha() or text[index].isalpha()
    ]


def replace_homophones(tokens: list[Term]) -> list[list[Term]]:
    """Return a copy of `tokens` for each jamo that can be misspelled: 레미안 becomes 래미안."""
    keys = " ".join(token.key for token in tokens)
    variants = [
        compose_keystrokes(keys[:index] + HOMOPHONE_BY_JAMO[jamo] + keys[index + 1 :])
        for index, jamo in enumerate(keys)
        if jamo in HOMOPHONE_BY_JAMO
    ]
    return [list(map(Term, variant.split())) for variant in variants[:MAX_TOKEN_LIST_COUNT]]
