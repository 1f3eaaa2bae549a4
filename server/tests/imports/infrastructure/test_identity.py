import pytest

from app.imports.pipeline import discard_import
from app.publishing.models import RecordRow
from tests.factories import publish
from tests.imports.files import correct_only_record, count_rows, format_dates, get_only_record
from tests.imports.infrastructure.official_files import (
    CONTRACT_ROW,
    REVIEW_ROW,
    SCHOOL_ROW,
    get_only_draft,
    import_contracts,
    import_reviews,
    import_schools,
)

RENAMED_CONTRACT_ROW = CONTRACT_ROW | {
    "프로젝트 코드": "1000000000002",
    "프로젝트 명": "솔빛도서관 신축공사",
}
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


@pytest.mark.parametrize("alias", ["솔빛도서관", "솔빛도서관 건립"])
def test_a_name_that_an_editor_added_as_an_alias_merges(session, alias):
    import_reviews(session, REVIEW_ROW)
    correct_only_record(session, aliases=[alias])

    import_contracts(session, RENAMED_CONTRACT_ROW)

    project = get_only_record(session)
    assert (project.title, project.current_stage) == ("솔빛도서관 신축", "construction")


def test_an_alias_does_not_take_the_rows_of_another_published_project(session):
    import_reviews(session, REVIEW_ROW)
    project = get_only_record(session)
    [first_result] = import_contracts(session, RENAMED_CONTRACT_ROW)
    publish(session, project.model_copy(update={"aliases": ["솔빛도서관"]}))

    [result] = import_contracts(session, RENAMED_CONTRACT_ROW)

    assert result.record_id == first_result.record_id


def test_a_new_name_at_the_site_of_a_published_facility_is_held_for_review(session):
    import_contracts(session, CONTRACT_ROW)

    [result] = import_contracts(session, RENAMED_CONTRACT_ROW, source_date="2026-11-30")

    assert "‘나루도서관 신축’" in result.reason
    assert count_rows(session, RecordRow) == 1


def test_a_discarded_duplicate_merges_once_its_name_is_an_alias(session):
    import_contracts(session, CONTRACT_ROW)
    [held] = import_contracts(session, RENAMED_CONTRACT_ROW, source_date="2026-11-30")
    discard_import(session, held.run_id)
    correct_only_record(session, aliases=["솔빛도서관"])

    import_contracts(session, RENAMED_CONTRACT_ROW, source_date="2026-11-30")

    assert get_only_record(session).title == "솔빛도서관 신축"


def test_a_renamed_school_at_the_same_address_is_held_for_review(session):
    import_schools(session, SCHOOL_ROW)

    import_schools(session, SCHOOL_ROW | {"학교명": "솔빛초등학교"}, source_date="2026-11-30")

    assert "중복" in get_only_draft(session).review_note


@pytest.mark.parametrize(
    "cells",
    [
        {"프로젝트 명": "솔빛공원 조성공사"},
        {"프로젝트 주소": "서울 송파구 잠실동 901", "위치좌표(위도)": "37.511"},
    ],
)
def test_another_subtype_or_a_neighboring_site_is_another_project(session, cells):
    import_contracts(session, CONTRACT_ROW)

    import_contracts(session, RENAMED_CONTRACT_ROW | cells, source_date="2026-11-30")

    assert count_rows(session, RecordRow) == 2
