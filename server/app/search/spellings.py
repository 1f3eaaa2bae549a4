"""Alternative spellings of a name. Each is indexed, so half-typed queries match them too."""

import re
from itertools import islice, product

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
]
ALIASES_BY_SPELLING = {
    spelling: [alias for alias in group if alias != spelling]
    for group in ALIAS_GROUPS
    for spelling in group
}
ALIAS_PATTERN = re.compile(f"({'|'.join(ALIASES_BY_SPELLING)})")


def list_spellings(normalized_name: str) -> list[str]:
    """Return `normalized_name`, then its variants with brand aliases and without hyphens."""
    choices = [
        [part, *ALIASES_BY_SPELLING.get(part, [])] for part in ALIAS_PATTERN.split(normalized_name)
    ]
    spellings = ["".join(parts) for parts in islice(product(*choices), MAX_SPELLING_COUNT)]
    spellings += [spelling.replace("-", "") for spelling in spellings]
    return list(dict.fromkeys(spellings))
