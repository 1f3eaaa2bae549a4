import pytest

from tests.imports.files import format_dates, get_only_record, import_rows
from tests.imports.infrastructure.official_files import SCHOOL_ROW, import_schools

OPEN_SCHOOL_ROW = SCHOOL_ROW | {
    "학교명": "가온중학교",
    "설립일자": "19990301",
    "개교기념일": "19990504",
}


def test_a_future_school_is_planned_with_its_opening_as_the_target(session):
    import_schools(session, SCHOOL_ROW)

    project = get_only_record(session)
    assert (project.subtype, project.current_stage) == ("school", "planned")
    assert format_dates(project.target_dates) == {"completed": "2029-03-01 day"}


@pytest.mark.parametrize(
    ("name", "title", "is_provisional"),
    [
        ("(가칭)나루초등학교", "나루초등학교 신설", True),
        ("나루초등학교(개교예정)", "나루초등학교 신설", False),
        ("나루2초(202903신설예정)", "나루2초등학교 신설", True),
    ],
)
def test_the_title_omits_the_marks_of_the_name(session, name, title, is_provisional):
    import_schools(session, SCHOOL_ROW | {"학교명": name})

    project = get_only_record(session)
    assert (project.title, project.is_provisional_name) == (title, is_provisional)


@pytest.mark.parametrize(
    "cells",
    [
        {},
        {"설립일자": "18950901"},
        {"학교명": "가온중학교(폐교예정)"},
        {"설립일자": "20260301", "개교기념일": "20260610"},
    ],
)
def test_an_open_school_is_skipped(session, cells):
    [result] = import_schools(session, OPEN_SCHOOL_ROW | cells)

    assert result.outcome == "skipped"


def test_a_founded_school_that_opens_next_term_is_planned(session):
    import_schools(session, OPEN_SCHOOL_ROW | {"설립일자": "20260410", "개교기념일": "20270301"})

    assert format_dates(get_only_record(session).target_dates) == {"completed": "2027-03-01 day"}


def test_a_passed_opening_date_does_not_complete_the_school(session):
    import_schools(session, SCHOOL_ROW | {"설립일자": "20260901"})

    assert get_only_record(session).current_stage == "planned"


def test_a_placeholder_founding_date_is_not_a_target(session):
    import_schools(session, SCHOOL_ROW | {"설립일자": "20100301", "개교기념일": "20100301"})

    assert get_only_record(session).target_dates == {}


def test_an_unreadable_founding_date_rejects_an_unmarked_school(session):
    [result] = import_schools(session, OPEN_SCHOOL_ROW | {"설립일자": "03/01/29"})

    assert (result.outcome, result.column_name) == ("rejected", "설립일자")


def test_a_geocoded_building_is_only_approximate(session):
    point = {"주소": "서울특별시 송파구 예시로 10", "위도": "37.51", "경도": "127.08"}
    import_rows(session, "address-points", point)

    import_schools(session, SCHOOL_ROW)

    project = get_only_record(session)
    assert (project.precision, project.lat, project.radius_m) == ("approximate", 37.51, 1000)


def test_an_address_shared_with_another_school_is_an_unknown_location(session):
    import_schools(session, SCHOOL_ROW, OPEN_SCHOOL_ROW)

    assert get_only_record(session).precision == "unknown"


def test_a_repeated_row_does_not_share_its_address(session):
    import_schools(session, SCHOOL_ROW, SCHOOL_ROW)

    assert get_only_record(session).precision == "approximate"


@pytest.mark.parametrize(
    ("name", "expected"), [("(가칭)거여2초", "1171000000"), ("(가칭)나루2초", "1100000000")]
)
def test_a_temporary_address_gives_the_district_only_if_the_name_agrees(session, name, expected):
    import_schools(session, SCHOOL_ROW | {"학교명": name, "도로명상세주소": "(한빛교육지원청)"})

    project = get_only_record(session)
    assert (project.precision, project.region_code) == ("unknown", expected)
