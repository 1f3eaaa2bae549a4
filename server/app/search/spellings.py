"""Alternative spellings of a name. Each is indexed, so half-typed queries match them too."""

import re
from itertools import islice, product
from string import ascii_lowercase

MAX_SPELLING_COUNT = 12

ALIAS_GROUPS = [
    ("e편한세상", "이편한세상"),
    ("ipark", "아이파크", "i파크"),
    ("xi", "자이"),
    ("더샵", "더샾"),
    ("view", "뷰"),
    ("lh", "엘에이치"),
    ("sh", "에스에이치"),
    ("sk", "에스케이"),
    ("lg", "엘지"),
    ("gs", "지에스"),
    ("kcc", "케이씨씨"),
    ("dmc", "디엠씨"),
    ("gtx", "지티엑스"),
    ("ktx", "케이티엑스"),
    ("ic", "나들목"),
    ("산업단지", "산단"),
    ("행정복지센터", "주민센터"),
]
ALIASES_BY_SPELLING = {
    spelling: [alias for alias in group if alias != spelling]
    for group in ALIAS_GROUPS
    for spelling in group
}
ALIAS_PATTERN = re.compile(f"({'|'.join(ALIASES_BY_SPELLING)})")

MAX_ACRONYM_LENGTH = 3
LETTER_NAMES = (
    "에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠"
    " 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트"
)
LETTER_NAME_TABLE = dict(zip(map(ord, ascii_lowercase), LETTER_NAMES.split(), strict=True))
# Words that are not read letter by letter.
READING_BY_WORD = {
    "bl": "블록",
    "city": "시티",
    "in": "인",
    "park": "파크",
    "sky": "스카이",
    "the": "더",
    "ville": "빌",
}
LATIN_WORD_PATTERN = re.compile("|".join([*READING_BY_WORD, "[a-z]+"]))


def transliterate_word(match: re.Match[str]) -> str:
    word = match[0]
    is_acronym = len(word) <= MAX_ACRONYM_LENGTH
    return READING_BY_WORD.get(word, word.translate(LETTER_NAME_TABLE) if is_acronym else word)


def list_part_spellings(part: str) -> list[str]:
    aliases = ALIASES_BY_SPELLING.get(part) or [LATIN_WORD_PATTERN.sub(transliterate_word, part)]
    return list(dict.fromkeys([part, *aliases]))


def list_spellings(normalized_name: str) -> list[str]:
    """Return `normalized_name`, then its variants with aliases, in Hangul and without hyphens."""
    choices = map(list_part_spellings, ALIAS_PATTERN.split(normalized_name))
    spellings = ["".join(parts) for parts in islice(product(*choices), MAX_SPELLING_COUNT)]
    spellings += [spelling.replace("-", "") for spelling in spellings]
    return list(dict.fromkeys(spellings))
