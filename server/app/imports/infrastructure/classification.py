"""Applies the rule tables to a project title."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.core.enums import Subtype
from app.core.labels import SUBTYPE_LABELS
from app.imports.infrastructure import rules
from app.imports.infrastructure.titles import ParsedTitle, parse_title
from app.imports.table.headers import normalize_label

# Words that can follow the head noun: "한빛의료원 신관", "한빛미술관 제2관".
NAME_END = r"(?=(?:[신본별분]관|제?\d+관|\d+단계|독립원사|부지|시설)?$)"
NAME_SEPARATOR = re.compile(r" 및 |·")
# What a name without a proper noun consists of, besides its head noun.
GENERIC_MODIFIERS = r"(?:[국도시군구공]립|공공|국민|종합|복합|실내|생활|생태|제\d+|신)*"
ALIAS_PREFIX = re.compile("^(?:가칭|구|舊)[.: ]+")
UNMATCHED_REASON = "학교, 공원, 병원, 문화시설, 공공청사에 해당하지 않아요."


@dataclass(frozen=True)
class Facility:
    subtype: Subtype
    official_kind: str | None = None
    review_note: str | None = None


@dataclass(frozen=True)
class OutOfScope:
    reason: str


def classify_title(title: ParsedTitle, description: str = "") -> Facility | OutOfScope:
    """Classify `title`. `description` is the free text about the works, if the file has one."""
    if search_text(rules.FUNERAL_RULE.pattern, f"{title.text} {description}"):
        return OutOfScope(rules.FUNERAL_RULE.reason)

    parts = NAME_SEPARATOR.split(title.name)
    # A facility's own name can contain a maintenance word: 보수동 도서관, 학교체육관.
    other_parts = [part for part in (*parts, *title.remarks) if not find_facility(part)]
    if any(search_text(rules.MAINTENANCE_RULE.pattern, part) for part in other_parts):
        return OutOfScope(rules.MAINTENANCE_RULE.reason)

    # The first facility of a list decides: "복합청사 및 공영주차장" is an office.
    for part in parts:
        if facility := find_facility(part):
            return replace(facility, review_note=find_work_doubt(title))
    for skip_rule in rules.SKIPPED_NAME_RULES:
        if match_head_noun(skip_rule.pattern, title.name):
            return OutOfScope(skip_rule.reason)

    return (
        guess_facility(rules.DOUBTFUL_TITLE_RULES, title.text)
        or guess_facility(rules.DOUBTFUL_DESCRIPTION_RULES, description)
        or OutOfScope(UNMATCHED_REASON)
    )


def search_text(pattern: str, text: str) -> re.Match[str] | None:
    return re.search(pattern, normalize_label(text), re.IGNORECASE)


def match_head_noun(pattern: str, name: str) -> re.Match[str] | None:
    return search_text(f"(?:{pattern}){NAME_END}", name)


def find_facility(name: str) -> Facility | None:
    for rule in rules.FACILITY_RULES:
        if match := match_head_noun(rule.pattern, name):
            kind = rule.official_kind or match.group()
            # "공원" and "병원" only repeat the subtype.
            return Facility(rule.subtype, None if kind == SUBTYPE_LABELS[rule.subtype] else kind)
    return None


def find_work_doubt(title: ParsedTitle) -> str | None:
    """Return a review note if the works at a recognized facility may be mere maintenance."""
    if not title.work_words and "공사" in title.text:
        return "공사명에 신축, 증축 같은 공사 종류가 없어요. 유지보수가 아닌지 확인해 주세요."
    for word in title.work_words.values():
        if word in rules.DOUBTFUL_WORK_WORDS:
            return f"‘{word}’ 사업이에요. 유지보수가 아닌지 확인해 주세요."
    return None


def guess_facility(doubtful_rules: Sequence[rules.FacilityRule], text: str) -> Facility | None:
    for rule in doubtful_rules:
        if match := search_text(rule.pattern, text):
            note = (
                f"‘{match.group().upper()}’ 표현만 보고 세부유형을 추정했어요. "
                f"{SUBTYPE_LABELS[rule.subtype]} 사업이 맞는지 확인해 주세요."
            )
            return Facility(rule.subtype, review_note=note)
    return None


def is_generic_name(name: str) -> bool:
    """Return whether `name` could denote a facility of any district, as "구립도서관" does."""
    return any(
        search_text(f"^{GENERIC_MODIFIERS}(?:{rule.pattern})$", name)
        for rule in (*rules.FACILITY_RULES, *rules.DOUBTFUL_TITLE_RULES)
    )


def list_aliases(title: ParsedTitle) -> list[str]:
    """Return the remarks that are another name of the facility."""
    remarks = [ALIAS_PREFIX.sub("", text) for text in title.remarks if text != title.qualifier]
    names = {parse_title(remark).name for remark in remarks} - {title.name}
    return sorted(name for name in names if find_facility(name) and not is_generic_name(name))
