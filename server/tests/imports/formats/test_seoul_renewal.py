from datetime import date

import pytest

from tests.factories import build_source
from tests.imports.files import drop_columns, format_dates, get_only_record, import_rows

ZONE = {
    "CODE": "9001",
    "자치구": "송파구",
    "구역명": "한빛3",
    "위치1(지번주소)": "잠실동900번지일대",
    "위치2(도로명주소)": "송파구예시로99",
    "사업유형": "도시정비형 재개발",
    "사업추진단계": "사업시행",
    "구역지정 최초": "2012-05-24",
    "구역지정 변경": "",
    "추진위원회": "2010-02-01",
    "조합설립인가": "2015-07-07",
    "건축심의": "",
    "사업시행인가 최초": "2020-09-21",
    "사업시행인가 변경": "",
    "이주시작일": "",
    "총합계": "0",
}
ZONE_WITHOUT_CODE = drop_columns(ZONE, "CODE")


def import_zones(session, *rows, published_at="2026-06-30"):
    source = build_source(published_at=published_at)
    return import_rows(session, "seoul-renewal", *rows, source=source)


def import_zone(session, row):
    import_zones(session, row)
    return get_only_record(session)


def test_the_stages_follow_from_the_steps(session):
    assert format_dates(import_zone(session, ZONE).actual_dates) == {
        "planned": "2010-02-01 day",
        "confirmed": "2020-09-21 day",
    }


def test_past_steps_are_sorted_by_date(session):
    steps = import_zone(session, ZONE).procedure_steps

    assert [step.name for step in steps[:3]] == ["추진위원회 승인", "정비구역 지정", "조합설립인가"]


def test_an_undated_association_is_not_claimed_as_done(session):
    steps = import_zone(session, ZONE | {"추진위원회": "", "조합설립인가": ""}).procedure_steps

    assert [step.name for step in steps[:3]] == ["정비구역 지정", "건축심의", "사업시행계획인가"]


def test_an_earlier_step_dated_after_the_current_one_loses_its_date(session):
    [result] = import_zones(session, ZONE | {"건축심의": "2025-10-01"})

    assert get_only_record(session).procedure_steps[3].started_at is None
    assert result.warnings[0].startswith("건축심의 ‘2025-10-01’")


def test_an_amendment_is_news_and_keeps_the_first_approval(session):
    project = import_zone(session, ZONE | {"사업시행인가 변경": "2025-02-19"})

    assert project.other_news_at == date(2025, 2, 19)
    assert project.actual_dates["confirmed"].date == date(2020, 9, 21)


def test_a_scheduled_relocation_is_not_news(session):
    project = import_zone(session, ZONE | {"사업추진단계": "관리처분", "이주시작일": "2026-07-01"})

    assert project.other_news_at is None


def test_zero_households_are_unpublished(session):
    assert import_zone(session, ZONE).facts.household_count is None


def test_the_source_is_labeled_as_a_dataset(session):
    assert import_zone(session, ZONE).sources[0].is_dataset


def test_the_road_address_locates_a_zone_whose_lot_is_unknown(session):
    import_rows(
        session,
        "address-points",
        {"주소": "서울 송파구 예시로 99", "위도": "37.511", "경도": "127.081"},
    )

    project = import_zone(session, ZONE)

    assert (project.precision, project.lat) == ("exact", 37.511)


def test_the_address_is_complete_and_spaced(session):
    assert import_zone(session, ZONE).address == "서울특별시 송파구 잠실동 900번지 일대"


@pytest.mark.parametrize(
    "editions",
    [
        (ZONE, ZONE_WITHOUT_CODE),
        (ZONE_WITHOUT_CODE, ZONE),
        (ZONE, ZONE | {"구역명": "솔빛1"}, ZONE_WITHOUT_CODE | {"구역명": "솔빛1"}),
    ],
)
def test_the_id_is_stable_when_the_code_column_is_added_or_removed(session, editions):
    record_ids = {import_zones(session, row)[0].record_id for row in editions}

    assert record_ids == {get_only_record(session).id}


def test_two_codes_with_one_name_and_lot_are_two_zones(session):
    results = import_zones(session, ZONE, ZONE | {"CODE": "9002"})

    assert [result.outcome for result in results] == ["created", "created"]


@pytest.mark.parametrize("row", [drop_columns(ZONE, "추진위원회"), ZONE | {"추진위원회": "#REF!"}])
def test_a_dropped_or_unreadable_step_date_changes_nothing(session, row):
    import_zones(session, ZONE)

    [result] = import_zones(session, row, published_at="2026-12-31")

    assert result.outcome == "unchanged"


def test_an_unchanged_edition_still_outdates_the_editions_before_it(session):
    import_zones(session, ZONE)
    import_zones(session, ZONE, published_at="2026-12-31")

    [result] = import_zones(session, ZONE | {"총합계": "500"}, published_at="2026-09-30")

    assert result.outcome == "unchanged"


def test_a_date_that_was_left_out_is_not_news_through_its_amendment_column(session):
    row = ZONE | {"구역지정 최초": "2026-04-02", "구역지정 변경": "2026-04-02"}

    assert import_zone(session, row).other_news_at is None


def test_a_month_dates_the_stage_but_not_its_step(session):
    project = import_zone(session, ZONE | {"사업시행인가 최초": "2020년 9월"})

    assert format_dates(project.actual_dates)["confirmed"] == "2020-09-30 month"
    assert project.procedure_steps[4].started_at is None
