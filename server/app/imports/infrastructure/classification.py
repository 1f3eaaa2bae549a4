"""Applies the rule tables to a project title."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache

from app.core.enums import Subtype
from app.core.labels import SUBTYPE_LABELS
from app.imports.infrastructure import rules
from app.imports.infrastructure.titles import ParsedTitle, parse_title
from app.imports.table.headers import normalize_label

# Words that can follow the head noun: "한빛의료원 신관", "한빛미술관 제2관".
NAME_END = r"(?=(?:[신본별분]관|제?\d+관|\d+단계|독립원사|부지|시설)?$)"
NAME_SEPARATOR = re.compile(r" 및 |·")
ATTACHED_CAR_PARK = re.compile(r"(?: 및 |·)(?:공영|지하)*주차장$")
SEVERAL_SITES = re.compile(r"[~∼]|\b관내| [외등] ?\d")
# What a name without a proper noun consists of, besides its head noun.
GENERIC_MODIFIERS = r"(?:[국도시군구공]립|공공|국민|종합|복합|실내|생활|생태|제\d+|신)*"
ALIAS_PREFIX = re.compile("^(?:가칭|구|舊)[.: ]+")
MIXED_NAME_NOTE = "대상이 아닌 시설과 함께 적혀 있어요. 이 시설을 짓는 사업인지 확인해 주세요."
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

    parts = NAME_SEPARATOR.split(ATTACHED_CAR_PARK.sub("", title.name))
    if any(map(is_maintenance, (*parts, *title.remarks))):
        # "철거 및 신축" is more than maintenance.
        is_major = not rules.MAJOR_WORK_WORDS.isdisjoint(title.work_words.values())
        guess = guess_facility(rules.DOUBTFUL_TITLE_RULES, title.name) if is_major else None
        return guess or OutOfScope(rules.MAINTENANCE_RULE.reason)

    if skip_reason := find_skip_reason(parts[-1]):
        # "도서관 및 어린이집" includes a library, but "도서관 및 시장 진입도로" does not.
        if facility := find_first_facility(parts[:-1]):
            return replace(facility, review_note=MIXED_NAME_NOTE)
        return OutOfScope(skip_reason)

    if facility := find_first_facility(parts):
        return replace(facility, review_note=find_title_review_note(title))
    return (
        guess_facility(rules.DOUBTFUL_TITLE_RULES, title.text)
        or guess_facility(rules.DOUBTFUL_DESCRIPTION_RULES, description)
        or OutOfScope(UNMATCHED_REASON)
    )


def search_text(pattern: str, text: str) -> re.Match[str] | None:
    return re.search(pattern, normalize_label(text), re.IGNORECASE)


def is_maintenance(text: str) -> bool:
    """A facility's own name can contain a maintenance word: 보수동 도서관, 학교체육관."""
    return bool(search_text(rules.MAINTENANCE_RULE.pattern, text)) and not find_facility(text)


@cache
def compile_head_noun(pattern: str) -> re.Pattern[str]:
    return re.compile(f"(?:{pattern}){NAME_END}", re.IGNORECASE)


def find_skip_reason(name: str) -> str | None:
    normalized_name = normalize_label(name)
    for rule in rules.SKIPPED_NAME_RULES:
        if compile_head_noun(rule.pattern).search(normalized_name):
            return rule.reason
    return None


def find_facility(name: str) -> Facility | None:
    normalized_name = normalize_label(name)
    for rule in rules.FACILITY_RULES:
        if match := compile_head_noun(rule.pattern).search(normalized_name):
            kind = rule.official_kind or match.group()
            # "공원" and "병원" only repeat the subtype.
            return Facility(rule.subtype, None if kind == SUBTYPE_LABELS[rule.subtype] else kind)
    return None


def find_first_facility(names: Sequence[str]) -> Facility | None:
    return next(filter(None, map(find_facility, names)), None)


def find_title_review_note(title: ParsedTitle) -> str | None:
    """Return a review note if a title with a recognized facility may not describe its project."""
    if SEVERAL_SITES.search(title.name):
        return "도로 구간이나 여러 곳의 공사일 수 있어요. 한 시설의 사업인지 확인해 주세요."
    if not title.work_words and "민간투자" not in title.text:
        return "이름에 신축, 증축 같은 공사 종류가 없어요. 유지보수가 아닌지 확인해 주세요."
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
