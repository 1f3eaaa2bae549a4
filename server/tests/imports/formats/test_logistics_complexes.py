import pytest

from tests.factories import build_source
from tests.imports.files import format_dates, get_only_record, import_rows

SITE = {
    "물류시설명": "한빛 물류단지",
    "주소": "경기 김포시 감정동 9000",
    "지정고시일": "-//",
    "사업시작월": "2019",
    "사업종료월": "2025",
    "구분": "검증통과",
    "기타사항": "실수요검증통과일 : 2018.6.25",
}


def import_site(session, cells):
    import_rows(session, "logistics-complexes", SITE | cells, source=build_source())
    return get_only_record(session)


@pytest.mark.parametrize(
    ("cells", "stage"),
    [
        ({}, "planned"),
        ({"지정고시일": "2021/02/24"}, "confirmed"),
        ({"구분": "건설중"}, "construction"),
        ({"구분": "운영중"}, "completed"),
    ],
)
def test_the_status_and_the_designation_determine_the_stage(session, cells, stage):
    assert import_site(session, cells).current_stage == stage


def test_planning_begins_with_the_verification_in_the_remarks(session):
    assert format_dates(import_site(session, {}).actual_dates) == {"planned": "2018-06-25 day"}


def test_the_start_of_the_project_period_is_not_the_start_of_construction(session):
    project = import_site(session, {"구분": "건설중"})

    assert project.actual_dates["construction"].precision == "upper_bound"


def test_the_end_year_is_the_completion_target(session):
    assert format_dates(import_site(session, {}).target_dates) == {"completed": "2025-12-31 year"}
