import pytest
from sqlmodel import select

from app.projects.models import ProjectRow
from tests.factories import build_source
from tests.imports.files import format_dates, get_only_record, import_rows

ZONE = {
    "시군명": "안양시",
    "사업단계": "정비구역",
    "사업유형": "재건축",
    "정비구역명": "한빛아파트",
    "위치": "경기도 안양시 호계동 9000 일원",
    "사업시행세대수총계": "",
    "정비예정구역고시일자": "20140106",
    "안전진단일자": "20160415",
    "정비구역지정일자(최초지정)": "20181227",
    "이전고시일자": "",
}


def import_zones(session, *rows):
    return import_rows(session, "gyeonggi-renewal", *rows, source=build_source())


def test_a_proposed_zone_is_planned_and_has_no_current_step(session):
    import_zones(
        session,
        ZONE | {"사업단계": "예정구역", "안전진단일자": "", "정비구역지정일자(최초지정)": ""},
    )

    project = get_only_record(session)
    assert format_dates(project.actual_dates) == {"planned": "2014-01-06 day"}
    assert not any(step.is_current for step in project.procedure_steps)


def test_the_dong_determines_the_district_of_a_city(session):
    import_zones(session, ZONE)

    assert get_only_record(session).region_code == "4117300000"


def test_a_diagnosis_before_june_2025_has_its_former_name(session):
    import_zones(session, ZONE)

    assert get_only_record(session).procedure_steps[0].name == "안전진단"


def test_an_improvement_zone_is_a_redevelopment_with_its_official_kind(session):
    import_zones(session, ZONE | {"사업유형": "주거환경개선"})

    project = get_only_record(session)
    assert (project.subtype, project.facts.official_kind) == ("redevelopment", "주거환경개선")


def test_a_duplicate_row_fills_empty_cells(session):
    results = import_zones(session, ZONE, ZONE | {"사업시행세대수총계": "663.00"})

    assert results[1].outcome == "merged"
    assert get_only_record(session).facts.household_count == 663


def test_a_duplicate_row_that_contradicts_the_first_is_rejected(session):
    results = import_zones(session, ZONE, ZONE | {"사업단계": "착공"})

    assert (results[1].outcome, results[1].column_name) == ("rejected", "사업단계")


def test_an_old_transfer_notice_skips_a_zone_without_a_completion_date(session):
    [result] = import_zones(session, ZONE | {"사업단계": "청산", "이전고시일자": "20230330"})

    assert result.outcome == "skipped"


def test_a_proposed_zone_that_passed_its_diagnosis_is_at_that_step(session):
    import_zones(session, ZONE | {"사업단계": "예정구역", "정비구역지정일자(최초지정)": ""})

    assert get_only_record(session).procedure_steps[0].is_current


@pytest.mark.parametrize(("zone_count", "precision"), [(9, "approximate"), (10, "unknown")])
def test_a_long_series_of_lot_numbers_locates_no_zone(session, zone_count, precision):
    addresses = [f"경기도 안양시 호계동 {9000 + index}" for index in range(zone_count)]

    import_zones(session, *(ZONE | {"위치": address} for address in addresses))

    assert set(session.exec(select(ProjectRow.precision))) == {precision}


def test_a_zone_named_by_a_number_gets_the_name_of_its_city(session):
    import_zones(session, ZONE | {"정비구역명": "115-9", "사업유형": "재개발"})

    assert get_only_record(session).title == "안양 115-9구역 재개발"


def test_a_missing_lot_is_not_shown_in_the_address(session):
    import_zones(session, ZONE | {"위치": "경기도 안양시 nan"})

    assert get_only_record(session).address == "경기도 안양시"


def list_steps(session):
    steps = get_only_record(session).procedure_steps
    return [(step.name, step.started_at and step.started_at.year) for step in steps]


def test_a_designation_dated_after_the_disposal_plan_loses_its_date(session):
    dates = {"관리처분인가일자": "20170601", "착공일자": "20200302"}

    import_zones(session, ZONE | dates | {"사업단계": "착공"})

    assert list_steps(session)[:6] == [
        ("안전진단", 2016),
        ("정비구역 지정", None),
        ("건축심의", None),
        ("사업시행계획인가", None),
        ("관리처분계획인가", 2017),
        ("이주·철거", None),
    ]


def test_a_committee_dated_after_its_association_loses_its_date(session):
    dates = {"조합설립인가일자": "20190701", "추진위승인일자": "20210802"}

    import_zones(session, ZONE | dates | {"사업단계": "사업시행"})

    assert list_steps(session)[2:4] == [("추진위원회 승인", None), ("조합설립인가", 2019)]


def test_an_association_can_precede_the_designation(session):
    import_zones(session, ZONE | {"사업단계": "사업시행", "조합설립인가일자": "20170701"})

    assert list_steps(session)[1:3] == [("조합설립인가", 2017), ("정비구역 지정", 2018)]


def test_a_renamed_zone_on_the_same_lot_is_held_for_review(session):
    import_zones(session, ZONE)

    [result] = import_zones(session, ZONE | {"정비구역명": "솔빛아파트"})

    assert "중복" in result.reason


def test_a_second_zone_on_a_lot_is_published_if_the_file_lists_both(session):
    import_zones(session, ZONE)

    import_zones(session, ZONE, ZONE | {"정비구역명": "솔빛아파트"})

    assert len(session.exec(select(ProjectRow.id)).all()) == 2


def test_an_undated_designation_follows_a_current_committee(session):
    import_zones(session, ZONE | {"사업단계": "추진위원회", "정비구역지정일자(최초지정)": ""})

    assert list_steps(session)[1:3] == [("추진위원회 승인", None), ("정비구역 지정", None)]


def test_planning_begins_with_a_plan_that_precedes_the_proposal_notice(session):
    import_zones(session, ZONE | {"정비계획승인일자": "20120301"})

    assert format_dates(get_only_record(session).actual_dates) == {"planned": "2012-03-01 day"}
