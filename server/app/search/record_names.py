"""The names under which a record is found, each with its context and its search result."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from app.complexes.schemas import Complex
from app.core.enums import NodeKind, Subtype
from app.core.labels import SUBTYPE_LABELS
from app.publishing.inputs import ComplexInput, LineInput, NodeInput, ProjectInput
from app.regions.boundaries import get_boundary_index
from app.regions.directory import get_region_directory
from app.search.normalization import APARTMENT_SUFFIX, normalize_name, split_tokens
from app.search.regions import list_enclosing_names
from app.search.schemas import ProjectMatch
from app.search.spellings import list_spellings

NODE_SUFFIXES = {NodeKind.STATION: ("역",), NodeKind.INTERCHANGE: ("나들목", "ic")}
SUBTYPE_SYNONYMS = {
    Subtype.RAIL: ["지하철", "전철"],
    Subtype.STATION: ["지하철역", "전철역"],
    Subtype.INDUSTRIAL_COMPLEX: ["산단", "공단"],
    Subtype.LOGISTICS_COMPLEX: ["물류센터"],
    Subtype.PUBLIC_OFFICE: ["청사", "신청사"],
}
# A number, and the unit after the list of numbers that it belongs to.
NUMBER_AND_UNIT_PATTERN = re.compile(r"(\d+)(?=[\d -]*([가-힣]{0,2}))")


class IndexedName(NamedTuple):
    normalized_name: str
    context_words: tuple[str, ...]
    result: Complex | ProjectMatch


def list_complex_names(record: ComplexInput) -> list[IndexedName]:
    """Every name ends in 아파트, so that a query matches with all, part or none of that suffix."""
    context = (*list_enclosing_names(record.region_code), *list_dong_names(record.lat, record.lng))
    result = Complex(
        **vars(record), region_label=get_region_directory().get_label(record.region_code)
    )
    return [
        IndexedName(
            normalize_name(name).removesuffix(APARTMENT_SUFFIX) + APARTMENT_SUFFIX,
            context + list_numbers(name),
            result,
        )
        for name in (record.name, *record.aliases)
    ]


def list_project_names(
    record: ProjectInput | LineInput, region_code: str, all_region_codes: Sequence[str]
) -> list[IndexedName]:
    """`all_region_codes` are the regions that count the project, at every level."""
    words = [name for code in sorted(all_region_codes) for name in list_enclosing_names(code)]
    words += split_tokens(f"{record.facts.official_kind or ''} {SUBTYPE_LABELS[record.subtype]}")
    words += SUBTYPE_SYNONYMS.get(record.subtype, [])
    if isinstance(record, ProjectInput):
        words += list_dong_names(record.lat, record.lng)
    context = tuple(dict.fromkeys(words))
    region_label = get_region_directory().get_label(region_code)
    other_count = count_districts(set(all_region_codes) - {region_code})
    matches = [
        ProjectMatch(name=alias, region_label=region_label, other_district_count=other_count)
        for alias in (None, *record.aliases)
    ]
    names = [
        IndexedName(normalize_name(name), context + list_numbers(name), match)
        for name, match in zip((record.title, *record.aliases), matches, strict=True)
    ]
    if isinstance(record, LineInput):
        for node in record.nodes:
            names += list_node_names(node, record.title, matches[0])
    return names


def count_districts(region_codes: set[str]) -> int:
    return sum(get_region_directory().get_district_codes(code) == {code} for code in region_codes)


def list_node_names(
    node: NodeInput, line_title: str, line_match: ProjectMatch
) -> list[IndexedName]:
    """A node is in the context of its line and district: "GTX 삼성역" and "강남 삼성역" find it."""
    context = (*list_spellings(normalize_name(line_title)), *list_numbers(node.name))
    boundaries = get_boundary_index()
    if node.lat and node.lng and (code := boundaries.find_district_code(node.lat, node.lng)):
        context += list_enclosing_names(code)
        region_label = get_region_directory().get_label(code)
        match = ProjectMatch(name=node.name, region_label=region_label, other_district_count=0)
    else:
        match = line_match.model_copy(update={"name": node.name})
    return [IndexedName(name, context, match) for name in list_suffixed_names(node)]


def list_suffixed_names(node: NodeInput) -> list[str]:
    """Index 삼성 as 삼성역 too."""
    names = [normalize_name(node.name)]
    stem = normalize_name(node.name.partition("(")[0])
    suffixes = NODE_SUFFIXES[node.kind]
    if stem and not stem.endswith(suffixes):
        names.append(stem + suffixes[0])
    return names


def list_numbers(name: str) -> tuple[str, ...]:
    """우성1,2차 has the numbers 1차 and 2차."""
    return tuple(map("".join, NUMBER_AND_UNIT_PATTERN.findall(" ".join(split_tokens(name)))))


def list_dong_names(lat: float | None, lng: float | None) -> list[str]:
    dong = get_boundary_index().find_dong(lat, lng) if lat and lng else None
    return [dong.name] if dong else []
