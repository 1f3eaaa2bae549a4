"""The results of a round of 지방재정 중앙투자심사, as a table in an HWPX document."""

import re
from collections.abc import Sequence
from functools import partial

from app.core.enums import StageName
from app.imports.infrastructure.adapter import InfrastructureAdapter
from app.imports.infrastructure.cells import Period, build_description, classify_row, parse_period
from app.imports.infrastructure.hwpx import read_hwpx_grid
from app.imports.infrastructure.reports import InvestmentReview, Report, Schedule, Site
from app.imports.infrastructure.sizes import parse_sizes
from app.imports.infrastructure.titles import ParsedTitle
from app.imports.table.headers import Column, normalize_label
from app.imports.table.reader import read_grid
from app.imports.table.rows import Row
from app.regions.directory import get_region_directory

APPLICANT = "광역명(시군명)"
TITLE = "사업명"
PERIOD = "사업기간"
WORKS = "사업량"
RESULT = "심사결과"

REVIEW_KINDS = {"신규", "재상정", "재심사", "2단계"}
PASSED_RESULT = re.compile("적정|조건부(추진|승인)?")
FAILED_RESULT = re.compile("재검토|반려|부적정")


class InvestmentReviewAdapter(InfrastructureAdapter):
    name = "investment-review"
    label = "지방재정 중앙투자심사 결과"
    has_editions = False
    has_template = False
    columns = (
        Column(APPLICANT, aliases=("시도(시군구)", "자치단체"), is_required=True),
        Column(TITLE, is_required=True),
        Column(PERIOD),
        Column(WORKS, aliases=("사업규모", "사업내용")),
        Column(RESULT, is_required=True),
    )

    @classmethod
    def read_rows(cls, content: bytes) -> list[Row]:
        return read_grid(read_hwpx_grid(content), cls.columns)

    def get_record_key(self, row: Row) -> str:
        title, _ = classify_row(row, TITLE, row.get_text(WORKS))
        return self.facility_index.get_record_key(
            resolve_applicant_code(row), title.qualified_name, is_review=True
        )

    def build_report(self, rows: Sequence[Row]) -> Report:
        """If one round lists a facility twice, a failure overrides a pass."""
        return max(map(self.build_row_report, rows), key=lambda report: report.is_failed_review)

    def build_row_report(self, row: Row) -> Report:
        title, facility = classify_row(row, TITLE, row.get_text(WORKS))
        applicant_code = resolve_applicant_code(row)
        review = read_review(row, title)
        sizes = row.get_value(WORKS, partial(parse_sizes, subtype=facility.subtype))
        # The period starts with planning and design, so its start is not a construction target.
        period = row.get_value(PERIOD, lambda text: parse_period(text.replace(" ", ""))) or Period()
        return Report(
            format_name=self.name,
            source=self.source,
            key_region_code=applicant_code,
            description=build_description(title, facility, applicant_code, sizes),
            site=Site(region_code=narrow_region_code(applicant_code, title.name)),
            schedule=Schedule(
                stage=StageName.CONFIRMED if review.is_passed else StageName.PLANNED,
                target_dates={StageName.COMPLETED: period.end} if period.end else {},
            ),
            investment_review=review,
        )


def resolve_applicant_code(row: Row) -> str:
    """Resolve "경기 (수원시)", or "경기 (본청)" for the province itself."""
    text = re.sub(r"[()]|본청", " ", row.require_text(APPLICANT).replace(" ", ""))
    # The first name is a province, so 광주 is not the city in 경기도.
    text = re.sub(r"^광주\b", "광주광역시", text)
    directory = get_region_directory()
    district_codes, remainder = directory.split_region_prefix(text)
    code = directory.find_common_region_code(district_codes)
    if code is None:
        raise row.build_rejection(APPLICANT, "지역을 찾을 수 없어요.")
    if remainder:
        label = directory.get_label(code)
        row.add_warning(APPLICANT, f"시군구를 찾을 수 없어 {label} 사업으로 가져왔어요.")
    return code


def narrow_region_code(applicant_code: str, name: str) -> str:
    """Return the city or district that is the first word of `name`, or else `applicant_code`."""
    directory = get_region_directory()
    code = directory.resolve_region_code(f"{directory.get_label(applicant_code)} {name}")
    if code and applicant_code in directory.list_ancestor_codes(code):
        return code
    return applicant_code


def read_review(row: Row, title: ParsedTitle) -> InvestmentReview:
    result = normalize_label(row.require_text(RESULT))
    is_passed = PASSED_RESULT.fullmatch(result) is not None
    if not is_passed and not FAILED_RESULT.fullmatch(result):
        raise row.build_rejection(RESULT, "적정, 조건부, 재검토, 반려, 부적정 중 하나여야 해요.")
    kinds = [kind for kind in map(normalize_label, title.remarks) if kind in REVIEW_KINDS]
    return InvestmentReview(kind=kinds[-1] if kinds else None, result=result, is_passed=is_passed)
