from itertools import permutations

import pytest
from sqlmodel import select

from app.publishing.models import DraftRow, RecordRow, RecordVersionRow
from tests.imports.files import correct_only_record, count_rows, format_dates, get_only_record
from tests.imports.infrastructure.official_files import (
    REVIEW_ROW,
    build_review_row,
    get_only_draft,
    import_reviews,
)

APPLICANT = "광역명\n(시군명)"
ROUND_DATES = ("2025-04-01", "2025-10-01", "2026-04-01")


def import_rounds(session, *reviews):
    for source_date, review in zip(ROUND_DATES, reviews, strict=False):
        import_reviews(session, build_review_row(*review), source_date=source_date)


@pytest.mark.parametrize("result", ["적정", "조건부", "조건부 추진"])
def test_a_passed_first_review_confirms_the_project_on_its_date(session, result):
    import_reviews(session, REVIEW_ROW | {"심사 결과": result})

    assert format_dates(get_only_record(session).actual_dates) == {
        "planned": "2026-04-20 upper_bound",
        "confirmed": "2026-04-20 day",
    }


def test_reads_the_title_kind_and_sizes(session):
    import_reviews(session, REVIEW_ROW)

    project = get_only_record(session)
    assert (project.title, project.work_kind) == ("나루도서관 건립", "new")
    assert project.facts.model_dump(exclude_none=True) == {
        "official_kind": "도서관",
        "site_area_m2": 2000,
        "floor_area_m2": 6500,
    }


def test_finds_columns_by_header(session):
    import_reviews(session, dict(reversed(REVIEW_ROW.items())))

    assert get_only_record(session).title == "나루도서관 건립"


@pytest.mark.parametrize("period", ["2026\n∼\n2029", "2026-2029", "’26~’29", "2026 ~ 2 029"])
def test_only_the_end_of_the_period_is_a_target(session, period):
    import_reviews(session, REVIEW_ROW | {"사업\n기간": period})

    assert format_dates(get_only_record(session).target_dates) == {"completed": "2029-12-31 year"}


def test_the_location_is_unknown(session):
    import_reviews(session, REVIEW_ROW | {"사업명": "잠실동 도서관 건립"})

    assert get_only_record(session).precision == "unknown"


def test_the_cost_is_not_stored(session):
    import_reviews(session, REVIEW_ROW)

    assert "987.65" not in session.exec(select(RecordRow)).one().model_dump_json()


def test_a_provisional_mark_becomes_a_flag(session):
    import_reviews(session, REVIEW_ROW | {"사업명": "(가칭) 나루도서관 건립"})

    project = get_only_record(session)
    assert (project.title, project.is_provisional_name) == ("나루도서관 건립", True)


@pytest.mark.parametrize("title", ["국민체육센터 건립", "서울특별시 송파구 국민체육센터 건립"])
def test_a_generic_title_starts_with_the_district(session, title):
    import_reviews(session, REVIEW_ROW | {"사업명": title})

    assert get_only_record(session).title == "송파구 국민체육센터 건립"


@pytest.mark.parametrize(
    ("applicant", "title", "expected"),
    [
        ("서울\n(본청)", "나루도서관 건립", "1100000000"),
        ("서울\n(본청)", "송파 나루도서관 건립", "1171000000"),
        ("경기\n(수원시)", "나루도서관 건립", "4111000000"),
        ("경기\n(광주시)", "나루도서관 건립", "4161000000"),
        ("광주\n(본청)", "나루도서관 건립", "1200000000"),
        ("전남\n광주\n(여수시)", "나루도서관 건립", "1213000000"),
    ],
)
def test_resolves_the_region(session, applicant, title, expected):
    import_reviews(session, REVIEW_ROW | {APPLICANT: applicant, "사업명": title})

    assert get_only_record(session).region_code == expected


def test_a_misspelled_district_falls_back_to_the_province_with_a_warning(session):
    [result] = import_reviews(session, REVIEW_ROW | {APPLICANT: "서울(송퍼구)"})

    assert "서울특별시 사업으로" in result.warnings[0]


@pytest.mark.parametrize(
    ("cells", "column"),
    [
        ({"심사 결과": "보류"}, "심사결과"),
        ({"심사 결과": ""}, "심사결과"),
        ({APPLICANT: "한빛(본청)"}, "광역명(시군명)"),
        ({"사업명": "건축사업" * 60}, "사업명"),
    ],
)
def test_rejects_an_unreadable_required_cell(session, cells, column):
    [result] = import_reviews(session, REVIEW_ROW | cells)

    assert (result.outcome, result.column_name) == ("rejected", column)


@pytest.mark.parametrize("result", ["재검토", "반려", "부적정"])
def test_a_failed_review_stays_a_planned_draft(session, result):
    import_reviews(session, REVIEW_ROW | {"심사 결과": result})

    assert count_rows(session, RecordRow) == 0
    assert get_only_draft(session).payload["current_stage"] == "planned"


def test_a_failure_overrides_a_pass_in_the_same_round(session):
    import_reviews(session, build_review_row("신규", "적정"), build_review_row("신규", "반려"))

    assert count_rows(session, RecordRow) == 0


def test_a_doubtful_row_stays_a_draft(session):
    import_reviews(session, REVIEW_ROW | {"사업명": "나루동 복합시설 건립"})

    assert count_rows(session, RecordRow) == 0
    assert "추정" in get_only_draft(session).review_note


def test_a_program_takes_the_name_of_the_facility_in_its_remark(session):
    [result] = import_reviews(session, REVIEW_ROW | {"사업명": "도시계획시설(나루공원) 조성"})

    assert result.title == "나루공원 조성"


@pytest.mark.parametrize(
    ("reviews", "expected"),
    [
        ([("재심사", "조건부")], "2025-04-01 upper_bound"),
        ([("2단계", "조건부")], "2025-04-01 upper_bound"),
        ([("재상정", "조건부")], "2025-04-01 upper_bound"),
        ([("신규", "반려"), ("재상정", "조건부")], "2025-10-01 day"),
        ([("재심사", "반려"), ("재상정", "조건부")], "2025-10-01 upper_bound"),
        ([("신규", "조건부"), ("2단계", "조건부")], "2025-04-01 day"),
    ],
)
def test_the_confirmation_date_is_exact_only_for_a_first_approval(session, reviews, expected):
    import_rounds(session, *reviews)

    assert format_dates(get_only_record(session).actual_dates)["confirmed"] == expected


def test_a_later_failure_goes_to_an_editor_without_moving_the_stage(session):
    import_rounds(session, ("신규", "조건부"), ("2단계", "반려"))

    draft = get_only_draft(session)
    assert get_only_record(session).current_stage == draft.payload["current_stage"] == "confirmed"
    assert "‘반려’" in draft.review_note


@pytest.mark.parametrize("order", list(permutations(range(3))))
def test_repeated_reviews_merge_the_same_way_in_any_order(session, order):
    rows = [
        build_review_row("신규", "재검토") | {"사업\n기간": "2025~2027"},
        build_review_row("재상정", "조건부") | {"사업\n기간": "2025~2028"},
        REVIEW_ROW | {"사업명": "송파구 나루 도서관 건립사업(2단계)"},
    ]

    for index in order:
        import_reviews(session, rows[index], source_date=ROUND_DATES[index])

    project = get_only_record(session)
    assert sorted(str(source.published_at) for source in project.sources) == list(ROUND_DATES)
    assert format_dates(project.actual_dates | project.target_dates) == {
        "planned": "2025-04-01 upper_bound",
        "confirmed": "2025-10-01 day",
        "completed": "2029-12-31 year",
    }
    assert count_rows(session, DraftRow) == 0


def test_importing_an_earlier_round_again_changes_nothing(session):
    import_rounds(session, ("신규", "반려"), ("재상정", "조건부"))

    [result] = import_reviews(session, build_review_row("신규", "반려"), source_date=ROUND_DATES[0])

    assert result.outcome == "unchanged"
    assert (count_rows(session, RecordVersionRow), count_rows(session, DraftRow)) == (1, 0)


def test_a_later_round_keeps_the_location_that_an_editor_set(session):
    import_rounds(session, ("신규", "조건부"))
    correct_only_record(session, precision="exact", lat=37.51, lng=127.08)

    import_reviews(session, build_review_row("2단계", "조건부"))

    assert get_only_record(session).lat == 37.51
