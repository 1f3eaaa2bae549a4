import pytest

from app.publishing.models import RecordRow
from tests.imports.files import count_rows, format_dates, get_only_record
from tests.imports.infrastructure.official_files import (
    CONTRACT_ROW,
    REVIEW_ROW,
    SCHOOL_ROW,
    import_contracts,
    import_reviews,
    import_schools,
)

CITY_REVIEW_ROW = REVIEW_ROW | {
    "광역명\n(시군명)": "서울(본청)",
    "사업명": "서울시립 나루도서관 건립(신규)",
}


@pytest.mark.parametrize("review_row", [REVIEW_ROW, CITY_REVIEW_ROW])
@pytest.mark.parametrize("step", [1, -1])
def test_a_review_and_a_contract_of_one_facility_merge_in_either_order(session, review_row, step):
    imports = [
        lambda: import_reviews(session, review_row, source_date="2024-04-01"),
        lambda: import_contracts(session, CONTRACT_ROW),
    ]

    for run_import in imports[::step]:
        run_import()

    project = get_only_record(session)
    assert (project.lat, project.facts.floor_area_m2, len(project.sources)) == (37.51, 6500, 2)
    assert format_dates(project.actual_dates) == {
        "planned": "2024-04-01 upper_bound",
        "confirmed": "2024-04-01 day",
        "construction": "2025-03-10 day",
    }


def test_a_review_after_the_start_of_construction_keeps_the_stage(session):
    import_contracts(session, CONTRACT_ROW)

    import_reviews(session, REVIEW_ROW, source_date="2026-10-01")

    project = get_only_record(session)
    assert (project.current_stage, len(project.sources)) == ("construction", 2)


def test_a_review_confirms_a_planned_school(session):
    import_schools(session, SCHOOL_ROW)

    import_reviews(session, REVIEW_ROW | {"사업명": "(가칭)나루초등학교 신설(신규)"})

    assert get_only_record(session).current_stage == "confirmed"


def test_importing_a_merged_facility_again_changes_nothing(session):
    import_contracts(session, CONTRACT_ROW)
    import_reviews(session, CITY_REVIEW_ROW)

    results = [*import_contracts(session, CONTRACT_ROW), *import_reviews(session, CITY_REVIEW_ROW)]

    assert [result.outcome for result in results] == ["unchanged", "unchanged"]


def test_one_name_in_two_districts_is_two_projects(session):
    import_contracts(session, CONTRACT_ROW)

    import_reviews(session, REVIEW_ROW | {"광역명\n(시군명)": "서울(강남구)"})

    assert count_rows(session, RecordRow) == 2


def test_reviews_of_a_province_and_its_district_are_two_projects(session):
    import_reviews(session, REVIEW_ROW, source_date="2025-04-01")

    import_reviews(session, CITY_REVIEW_ROW)

    assert count_rows(session, RecordRow) == 2


def test_a_generic_name_does_not_match_in_a_nested_region(session):
    import_contracts(session, CONTRACT_ROW | {"프로젝트 명": "구립미술관 신축공사"})

    import_reviews(session, CITY_REVIEW_ROW | {"사업명": "서울시립미술관 건립"})

    assert count_rows(session, RecordRow) == 2
