import pytest
from sqlmodel import select

from app.publishing.models import RecordRow
from tests.imports.files import count_rows, format_dates, get_only_record
from tests.imports.infrastructure.official_files import CONTRACT_ROW, import_contracts

TITLE = "프로젝트 명"
ELECTRICAL_ROW = CONTRACT_ROW | {
    "프로젝트 코드": "1000000000002",
    TITLE: "나루 도서관(생활문화센터) 건립 전기공사(장기1차)",
    "사업기간": "2025-02-01~2027-08-31",
}
TELECOM_ROW = ELECTRICAL_ROW | {"프로젝트 코드": "1000000000003", TITLE: "나루도서관 통신공사"}
GANGNAM_SITE = {
    "프로젝트 주소": "서울 강남구 대치동 900",
    "위치좌표(위도)": "37.5",
    "위치좌표(경도)": "127.06",
}
DISTRICT_OFFICE = {
    "프로젝트 주소": "서울특별시 송파구 올림픽로 326",
    "위치좌표(위도)": "37.5145",
    "위치좌표(경도)": "127.1059",
}


def test_the_contracts_of_one_building_become_one_project(session):
    results = import_contracts(session, ELECTRICAL_ROW, TELECOM_ROW, CONTRACT_ROW)

    assert [result.outcome for result in results] == ["created", "merged", "merged"]
    assert get_only_record(session).title == "나루도서관 신축"


def test_a_contract_under_an_alias_joins_its_building(session):
    main_row = CONTRACT_ROW | {TITLE: "가온문화회관(한빛아트센터) 리모델링공사"}

    import_contracts(session, main_row, TELECOM_ROW | {TITLE: "한빛아트센터 리모델링 통신공사"})

    assert get_only_record(session).aliases == ["한빛아트센터"]


def test_main_contracts_in_two_districts_are_two_projects(session):
    import_contracts(session, CONTRACT_ROW, CONTRACT_ROW | GANGNAM_SITE)

    assert count_rows(session, RecordRow) == 2


def test_the_main_contract_gives_the_dates(session):
    import_contracts(session, ELECTRICAL_ROW, CONTRACT_ROW)

    project = get_only_record(session)
    assert format_dates(project.actual_dates)["construction"] == "2025-03-10 day"
    assert format_dates(project.target_dates) == {"completed": "2027-06-30 day"}


def test_trade_contracts_give_only_an_upper_bound_of_the_start(session):
    import_contracts(session, ELECTRICAL_ROW)

    dates = format_dates(get_only_record(session).actual_dates)
    assert dates["construction"] == "2025-02-01 upper_bound"


def test_an_ended_contract_stays_under_construction_with_a_passed_target(session):
    ended = {"사업기간": "2024-01-10~2026-02-28", "프로젝트 종료여부(진행:0 종료:1)": "1"}

    import_contracts(session, CONTRACT_ROW | ended)

    project = get_only_record(session)
    assert project.current_stage == "construction"
    assert format_dates(project.target_dates) == {"completed": "2026-02-28 day"}


def test_a_contract_that_starts_after_the_date_of_the_file_is_confirmed(session):
    import_contracts(session, CONTRACT_ROW | {"사업기간": "2026-07-01~2028-06-30"})

    project = get_only_record(session)
    assert project.current_stage == "confirmed"
    assert format_dates(project.target_dates)["construction"] == "2026-07-01 day"


def test_a_reversed_period_is_left_out_with_a_warning(session):
    [result] = import_contracts(session, CONTRACT_ROW | {"사업기간": "2027-06-30~2025-03-10"})

    assert "시작일이 종료일보다 늦어요" in result.warnings[0]
    assert get_only_record(session).target_dates == {}


def test_the_main_contract_gives_the_exact_site(session):
    import_contracts(session, ELECTRICAL_ROW | GANGNAM_SITE, CONTRACT_ROW)

    project = get_only_record(session)
    assert (project.precision, project.lat, project.region_code) == ("exact", 37.51, "1171000000")


def test_an_address_gets_the_district_that_it_omits(session):
    import_contracts(session, CONTRACT_ROW | {"프로젝트 주소": "잠실동 900"})

    assert get_only_record(session).address == "서울 송파구 잠실동 900"


def test_a_site_outside_seoul_belongs_to_its_own_district(session):
    site = {
        "프로젝트 주소": "경기 과천시 예시로 1",
        "위치좌표(위도)": "37.43",
        "위치좌표(경도)": "127.0",
    }

    import_contracts(session, CONTRACT_ROW | site | {"자치구 구분": "중구"})

    assert get_only_record(session).region_code == "4129000000"


def test_a_district_office_is_not_the_site(session):
    rows = [row | DISTRICT_OFFICE for row in (CONTRACT_ROW, ELECTRICAL_ROW, TELECOM_ROW)]

    import_contracts(session, *rows)

    assert get_only_record(session).precision == "unknown"


def test_a_point_that_unrelated_contracts_share_is_not_the_site(session):
    import_contracts(session, CONTRACT_ROW, CONTRACT_ROW | {TITLE: "관내 배수관 정비공사"})

    assert get_only_record(session).precision == "unknown"


def test_agreeing_trade_contracts_give_an_approximate_site(session):
    import_contracts(session, ELECTRICAL_ROW, TELECOM_ROW)

    project = get_only_record(session)
    assert (project.precision, project.radius_m) == ("approximate", 1000)


@pytest.mark.parametrize("other_rows", [[], [TELECOM_ROW | GANGNAM_SITE]])
def test_an_uncorroborated_trade_contract_gives_no_site(session, other_rows):
    import_contracts(session, ELECTRICAL_ROW, *other_rows)

    assert get_only_record(session).precision == "unknown"


@pytest.mark.parametrize(("lat", "lng"), [("", ""), ("37.56", "126.97"), ("37.49", "127.155")])
def test_the_address_replaces_a_missing_or_contradicting_point(session, lat, lng):
    import_contracts(session, CONTRACT_ROW | {"위치좌표(위도)": lat, "위치좌표(경도)": lng})

    project = get_only_record(session)
    assert project.precision == "approximate"
    assert project.lng == pytest.approx(127.085, abs=0.01)


def test_a_later_edition_without_the_main_contract_keeps_the_site_and_start(session):
    import_contracts(session, CONTRACT_ROW, ELECTRICAL_ROW | GANGNAM_SITE)

    import_contracts(session, ELECTRICAL_ROW | GANGNAM_SITE, source_date="2026-11-30")

    project = get_only_record(session)
    assert (project.precision, project.lat) == ("exact", 37.51)
    assert format_dates(project.actual_dates)["construction"] == "2025-03-10 day"


def test_an_older_edition_does_not_overwrite_a_newer_target(session):
    import_contracts(session, CONTRACT_ROW)

    older_row = CONTRACT_ROW | {"사업기간": "2025-03-10~2026-12-31"}
    [result] = import_contracts(session, older_row, source_date="2025-05-31")

    assert result.outcome == "unchanged"


def test_maintenance_is_skipped_with_a_reason(session):
    [result] = import_contracts(session, CONTRACT_ROW | {TITLE: "나루도서관 지붕 보수공사"})

    assert result.outcome == "skipped"
    assert result.reason == "프로젝트 명 ‘나루도서관 지붕 보수공사’: 유지보수 공사예요."


def test_the_cost_is_not_stored(session):
    import_contracts(session, CONTRACT_ROW)

    assert "987.65" not in session.exec(select(RecordRow)).one().model_dump_json()


def test_the_start_of_a_trade_contract_is_the_last_news_without_a_main_contract(session):
    import_contracts(session, CONTRACT_ROW | {"프로젝트 명": "나루도서관 신축 전기공사"})

    assert str(get_only_record(session).other_news_at) == "2025-03-10"
