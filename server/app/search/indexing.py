"""Writes the search entries of published records."""

from collections.abc import Iterator, Sequence
from functools import lru_cache
from typing import Any, NamedTuple

from sqlmodel import Session, col, delete, func, or_, select

from app.core.bulk import copy_rows, match_any
from app.core.enums import Grade, NodeKind, Subtype
from app.core.labels import SUBTYPE_LABELS
from app.projects.models import ProjectRegionRow, ProjectRow
from app.publishing.inputs import ComplexInput, LineInput, ProjectInput, RecordInput
from app.regions.boundaries import get_boundary_index
from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.models import SearchEntryRow
from app.search.ngrams import hash_initial_pairs, hash_name_ngrams
from app.search.normalization import (
    APARTMENT_SUFFIX,
    build_context_key,
    normalize_name,
    split_tokens,
)
from app.search.regions import list_enclosing_names
from app.search.spellings import list_spellings

SIZE_ORDER_BY_GRADE = {Grade.S: 4, Grade.A: 3, Grade.B: 2, Grade.C: 1}
NODE_SUFFIXES = {NodeKind.STATION: ("역",), NodeKind.INTERCHANGE: ("나들목", "ic")}


class IndexedName(NamedTuple):
    normalized_name: str
    context_words: tuple[str, ...]
    matched_name: str | None = None


def update_search_entries(session: Session, records: Sequence[RecordInput]) -> None:
    """Replace the entries of `records`, whose published rows must already be written.

    A withdrawn record needs no call, because deleting its row cascades to its entries.
    """
    complexes = [record for record in records if isinstance(record, ComplexInput)]
    projects = [record for record in records if not isinstance(record, ComplexInput)]
    session.exec(
        delete(SearchEntryRow).where(
            or_(
                match_any(SearchEntryRow.complex_id, (record.id for record in complexes)),
                match_any(SearchEntryRow.project_id, (record.id for record in projects)),
            )
        )
    )
    copy_rows(session, SearchEntryRow, list(build_complex_rows(complexes)))
    copy_rows(session, SearchEntryRow, list(build_project_rows(session, projects)))


def build_complex_rows(records: list[ComplexInput]) -> Iterator[dict[str, Any]]:
    for record in records:
        for row in build_name_rows(list_complex_names(record)):
            yield row | {"complex_id": record.id, "size_order": record.households or 0}


def build_project_rows(
    session: Session, records: list[ProjectInput | LineInput]
) -> Iterator[dict[str, Any]]:
    record_by_id = {record.id: record for record in records}
    derived_values = session.exec(
        select(ProjectRow.id, ProjectRow.grade, func.array_agg(ProjectRegionRow.region_code))
        .join_from(ProjectRow, ProjectRegionRow)
        .where(match_any(ProjectRow.id, record_by_id))
        .group_by(col(ProjectRow.id))
    )
    for project_id, grade, region_codes in derived_values:
        for row in build_name_rows(list_project_names(record_by_id[project_id], region_codes)):
            yield row | {"project_id": project_id, "size_order": SIZE_ORDER_BY_GRADE[Grade(grade)]}


def list_complex_names(record: ComplexInput) -> list[IndexedName]:
    """Every name ends in 아파트, so that a query matches with all, part or none of that suffix."""
    context = (*list_enclosing_names(record.region_code), *list_dong_names(record.lat, record.lng))
    return [
        IndexedName(
            normalize_name(alias or record.name).removesuffix(APARTMENT_SUFFIX) + APARTMENT_SUFFIX,
            context,
            alias,
        )
        for alias in (None, *record.aliases)
    ]


def list_project_names(
    record: ProjectInput | LineInput, region_codes: Sequence[str]
) -> list[IndexedName]:
    words = [name for code in sorted(region_codes) for name in list_enclosing_names(code)]
    words += split_tokens(record.facts.official_kind or "")
    if isinstance(record, LineInput):
        words.append(SUBTYPE_LABELS[Subtype(record.mode)])
        node_names = list_node_names(record)
    else:
        words += split_tokens(SUBTYPE_LABELS[record.subtype])
        words += list_dong_names(record.lat, record.lng)
        node_names = []
    context = tuple(dict.fromkeys(words))
    return [
        IndexedName(normalize_name(alias or record.title), context, alias)
        for alias in (None, *record.aliases)
    ] + node_names


def list_node_names(line: LineInput) -> list[IndexedName]:
    """Index 삼성 as 삼성역 too, in the context of its line, so that "GTX 삼성역" finds it."""
    context = tuple(list_spellings(normalize_name(line.title)))
    names = []
    for node in line.nodes:
        names.append(IndexedName(normalize_name(node.name), context, node.name))
        stem = normalize_name(node.name.partition("(")[0])
        suffixes = NODE_SUFFIXES[node.kind]
        if stem and not stem.endswith(suffixes):
            names.append(IndexedName(stem + suffixes[0], context, node.name))
    return names


def list_dong_names(lat: float | None, lng: float | None) -> list[str]:
    dong = get_boundary_index().find_dong(lat, lng) if lat and lng else None
    return [dong.name] if dong else []


def build_name_rows(names: list[IndexedName]) -> Iterator[dict[str, Any]]:
    for name in names:
        context_key, context_ngrams = encode_context(name.context_words)
        for spelling in list_spellings(name.normalized_name):
            yield {
                "matched_name": name.matched_name,
                "normalized_name": spelling,
                "name_key": convert_to_keystrokes(spelling),
                "name_initials": convert_to_initials(spelling),
                "context_key": context_key,
                "ngrams": list(hash_name_ngrams(spelling) | context_ngrams),
            }


@lru_cache(maxsize=4096)
def encode_context(words: tuple[str, ...]) -> tuple[str, frozenset[int]]:
    return build_context_key(words), frozenset(hash_initial_pairs(words))
