"""Recognizes a facility that an earlier import reported, in any of the formats."""

import re
from collections import defaultdict
from collections.abc import Mapping

from app.imports.adapter import build_record_key
from app.imports.infrastructure.classification import is_generic_name
from app.imports.infrastructure.reports import Evidence, Report
from app.imports.infrastructure.titles import parse_title
from app.imports.table.headers import normalize_label
from app.regions.directory import get_region_directory


def build_facility_key(region_code: str, name: str) -> str:
    return build_record_key(region_code, remove_region_names(region_code, name))


def remove_region_names(region_code: str, name: str) -> str:
    """Return "나루도서관" for "송파구립 나루도서관" in 송파구."""
    key_name = normalize_label(name)
    for code in reversed(get_region_directory().list_enclosing_codes(region_code)):
        if region := get_region_directory().get_region(code):
            prefix = f"{region.name}|{region.short_name}{region.name[-1]}?"
            key_name = re.sub(f"^(?:{prefix})", "", key_name)
    return re.sub("^[시군구도]?립", "", key_name)


class FacilityIndex:
    def __init__(
        self, evidence_by_id: Mapping[str, Evidence], published_aliases: Mapping[str, list[str]]
    ) -> None:
        """`published_aliases` has an entry per published project, with the aliases of editors."""
        self._entries_by_key: dict[str, list[tuple[str, Report]]] = defaultdict(list)
        # The first entry of a name wins: a published name, then an alias, then a draft's name.
        for record_id in published_aliases:
            self.add_reported_names(evidence_by_id[record_id])
        for record_id, aliases in published_aliases.items():
            evidence = evidence_by_id[record_id]
            names = [parse_title(alias).qualified_name for alias in aliases]
            for report in evidence.reports:
                self.add_names(evidence.record_key, report, names)
        for record_id, evidence in evidence_by_id.items():
            if record_id not in published_aliases:
                self.add_reported_names(evidence)

    def add_reported_names(self, evidence: Evidence) -> None:
        for report in evidence.reports:
            names = [report.description.name, *report.description.aliases]
            self.add_names(evidence.record_key, report, names)

    def add_names(self, record_key: str, report: Report, names: list[str]) -> None:
        for code in get_region_directory().list_enclosing_codes(report.key_region_code):
            for name in names:
                self._entries_by_key[build_facility_key(code, name)].append((record_key, report))

    def get_record_key(self, region_code: str, name: str, *, is_review: bool = False) -> str:
        """Return the key of the known facility that `name` denotes, or else a new key.

        A province applies for the review of a facility that another file lists under its
        district, so a distinctive name also matches in a nested region. Two reviews with
        different applicants are always different projects.
        """
        nested_keys = set()
        for code in get_region_directory().list_enclosing_codes(region_code):
            for record_key, report in self._entries_by_key.get(build_facility_key(code, name), []):
                if report.key_region_code == region_code:
                    return record_key
                is_nested = code in (region_code, report.key_region_code)
                is_distinctive = not is_generic_name(remove_region_names(code, name))
                if is_nested and is_distinctive and not (is_review and report.investment_review):
                    nested_keys.add(record_key)
        if len(nested_keys) == 1:
            return nested_keys.pop()
        return build_facility_key(region_code, name)
