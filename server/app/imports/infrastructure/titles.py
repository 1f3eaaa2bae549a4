"""Splits an official project title into the facility's name and the words around it."""

import re
from dataclasses import dataclass

from app.core.enums import WorkKind
from app.imports.formats.titles import PROVISIONAL_MARK_PATTERN

# A title that names several kinds takes the first of them in this order.
WORK_WORDS_BY_KIND = {
    WorkKind.RELOCATION: "이전|이설",
    WorkKind.EXTENSION: "증[·･]?개축|증축|증설|확장|확충",
    WorkKind.REMODELING: (
        "(?:그린)?리모델링|리빌딩|대수선|개보수|재조성|재구조화|재정비|정비|현대화"
    ),
    WorkKind.NEW: (
        "신축|신설|건립|설립|건설|조성|구축|설치|재건축|개축|건축(?= ?사업)|(?:복합|통합)?개발"
    ),
}
TRADE_WORDS = "건축|토목|조경|기계|전기|정보통신|통신|소방시설|소방"
FILLER_WORDS = (
    r"사업|공사|설비|분야|시행|및|복합화?|대체|임대형|민간투자|장기|계속|계약|\d+차[분수]?"
)
SUFFIX_WORD = re.compile("|".join([*WORK_WORDS_BY_KIND.values(), TRADE_WORDS, FILLER_WORDS]))
# The atomic group keeps the match polynomial, although two alternatives match "건축".
SUFFIX = re.compile(rf"(?>(?:{SUFFIX_WORD.pattern})[\W_]*)*$")

TAG_OR_QUOTE = re.compile(r"\[[^\]]*\]|[「」｢｣『』“”\"]")
LIST_SEPARATOR = re.compile(r" ?[/·･‧∙ㆍ] ?")
REMARK = re.compile(r"\(([^()]*)\)")
# A remark that distinguishes two projects of one name: a section, a phase or a closed school.
# "(2단계)" is excluded, because it is the second stage of an investment review.
QUALIFIER = re.compile(r"(?!2 ?단계).+(?:구간|지구|단계)|구[.: ].+(?:[초중고]|학교|분교)")
# Authors break lines to fit the cell, which leaves a space inside a compound noun.
SPACE_IN_COMPOUND = re.compile(
    r"(?<=복합|국민|시립|안전|역사|문화) (?=문화|체육|안전|체험|박물|미술|커뮤니티)"
    r"|(?<=[가-힣]) (?=(?:센터|공간|초등학교)\b)"
    r"|(?<=\b학교) (?=복합시설)"
)


@dataclass(frozen=True)
class ParsedTitle:
    """The parts of a title such as "(가칭)한빛도서관(생활문화센터) 신축 전기공사(장기1차)"."""

    text: str
    name: str
    qualifier: str | None
    work_words: dict[WorkKind, str]
    trades: frozenset[str]
    remarks: list[str]
    is_provisional: bool

    @property
    def work_kind(self) -> WorkKind | None:
        return next(iter(self.work_words), None)

    @property
    def qualified_name(self) -> str:
        return f"{self.name}({self.qualifier})" if self.qualifier else self.name


def parse_title(cell_text: str) -> ParsedTitle:
    text = SPACE_IN_COMPOUND.sub("", cell_text.partition("※")[0])
    unmarked = PROVISIONAL_MARK_PATTERN.sub(" ", TAG_OR_QUOTE.sub(" ", text)).replace("(구)", "옛 ")
    body = " ".join(REMARK.sub(" ", unmarked).split())
    name = SUFFIX.sub("", body)
    remarks = [remark.strip() for remark in REMARK.findall(unmarked)]
    suffixes = [body.removeprefix(name), *filter(SUFFIX.fullmatch, remarks)]
    suffix_text = " ".join(suffixes)
    return ParsedTitle(
        text=text,
        name=LIST_SEPARATOR.sub("·", name.strip()),
        qualifier=next(filter(QUALIFIER.fullmatch, remarks), None),
        work_words=find_work_words(suffix_text),
        trades=frozenset(SUFFIX_WORD.findall(suffix_text)).intersection(TRADE_WORDS.split("|")),
        remarks=[remark for remark in remarks if remark not in suffixes],
        is_provisional=PROVISIONAL_MARK_PATTERN.search(text) is not None,
    )


def find_work_words(suffix_text: str) -> dict[WorkKind, str]:
    """Return the first word of each kind. "재조성" does not also count as "조성"."""
    work_words = {}
    for kind, pattern in WORK_WORDS_BY_KIND.items():
        if match := re.search(pattern, suffix_text):
            work_words[kind] = match.group()
            suffix_text = re.sub(pattern, " ", suffix_text)
    return work_words
