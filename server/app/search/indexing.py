"""Writes the search entries of published records."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any

from sqlalchemy import text
from sqlmodel import Session, col, delete, func, or_, select

from app.addresses.parser import parse_address
from app.core.bulk import copy_rows, match_any
from app.core.enums import Grade
from app.projects.models import ProjectRegionRow, ProjectRow
from app.publishing.inputs import ComplexInput, LineInput, ProjectInput, RecordInput
from app.search.addresses import format_street_address
from app.search.hangul import convert_to_initials, convert_to_keystrokes
from app.search.models import COMPLEX_NGRAM_INDEX, PROJECT_NGRAM_INDEX, SearchEntryRow
from app.search.ngrams import hash_name_ngrams, hash_word_ngrams
from app.search.normalization import build_context_key
from app.search.record_names import IndexedName, list_complex_names, list_project_names
from app.search.spellings import list_spellings

SIZE_ORDER_BY_GRADE = {Grade.S: 4, Grade.A: 3, Grade.B: 2, Grade.C: 1}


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
    # A GIN index collects new entries in a pending list, which every search would have to scan.
    for index_name in (COMPLEX_NGRAM_INDEX, PROJECT_NGRAM_INDEX):
        session.scalar(text(f"SELECT gin_clean_pending_list('{index_name}')"))


def build_complex_rows(records: list[ComplexInput]) -> Iterator[dict[str, Any]]:
    for record in records:
        record_values = {
            "complex_id": record.id,
            "size_order": record.households or 0,
            "street_address": format_street_address(parse_address(record.address)),
        }
        for row in build_name_rows(list_complex_names(record)):
            yield row | record_values


def build_project_rows(
    session: Session, records: list[ProjectInput | LineInput]
) -> Iterator[dict[str, Any]]:
    record_by_id = {record.id: record for record in records}
    all_region_codes = func.array_agg(ProjectRegionRow.region_code)
    derived_values = session.exec(
        select(ProjectRow.id, ProjectRow.grade, ProjectRow.region_code, all_region_codes)
        .join_from(ProjectRow, ProjectRegionRow)
        .where(match_any(ProjectRow.id, record_by_id))
        .group_by(col(ProjectRow.id))
    )
    for project_id, grade, region_code, region_codes in derived_values:
        names = list_project_names(record_by_id[project_id], region_code, region_codes)
        for row in build_name_rows(names):
            yield row | {"project_id": project_id, "size_order": SIZE_ORDER_BY_GRADE[Grade(grade)]}


def build_name_rows(names: list[IndexedName]) -> Iterator[dict[str, Any]]:
    for name in names:
        context_key = build_context_key(name.context_words)
        context_ngrams = {ngram for word in name.context_words for ngram in hash_word_ngrams(word)}
        for spelling in list_spellings(name.normalized_name):
            yield {
                "result_json": name.result.model_dump_json(),
                "normalized_name": spelling,
                "name_key": convert_to_keystrokes(spelling),
                "name_initials": convert_to_initials(spelling),
                "context_key": context_key,
                "ngrams": format_array(hash_name_ngrams(spelling) | context_ngrams),
            }


def format_array(values: Iterable[int]) -> str:
    """Return a PostgreSQL array literal. psycopg takes several times as long to dump a list."""
    return "{" + ",".join(map(str, values)) + "}"
