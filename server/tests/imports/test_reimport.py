from datetime import date

import pytest
from sqlmodel import select

from app.changes.models import ChangeEventRow
from app.core.enums import RecordKind
from app.publishing.drafts import publish_records
from app.publishing.models import DraftRow, RecordRow, RecordVersionRow
from tests.factories import TODAY, build_project, withdraw
from tests.imports.files import (
    PROJECT_ROW,
    build_csv,
    correct_only_record,
    count_rows,
    drop_columns,
    format_dates,
    get_only_record,
    import_content,
    import_rows,
)

CONSTRUCTION_ROW = PROJECT_ROW | {
    "현재단계": "공사 중",
    "착공일": "2026-11-02",
    "출처일자": "2026-12-01",
}
REGRESSED_ROW = PROJECT_ROW | {"현재단계": "계획", "확정일": ""}


def test_the_same_file_changes_nothing(session):
    import_rows(session, "projects", PROJECT_ROW)

    [result] = import_rows(session, "projects", PROJECT_ROW)

    assert result.outcome == "unchanged"
    assert (count_rows(session, RecordVersionRow), count_rows(session, ChangeEventRow)) == (1, 1)


@pytest.mark.parametrize("second_row", [PROJECT_ROW, CONSTRUCTION_ROW])
def test_a_record_has_at_most_one_imported_draft(session, second_row):
    import_rows(session, "projects", PROJECT_ROW, publish=False)

    [result] = import_rows(session, "projects", second_row, publish=False)

    assert session.exec(select(DraftRow.id)).all() == [result.draft_id]


def test_a_second_import_can_publish_the_pending_draft(session):
    import_rows(session, "projects", PROJECT_ROW, publish=False)

    import_rows(session, "projects", PROJECT_ROW)

    assert (count_rows(session, RecordRow), count_rows(session, DraftRow)) == (1, 0)


def test_an_update_names_the_changed_fields(session):
    import_rows(session, "projects", PROJECT_ROW)

    [result] = import_rows(session, "projects", CONSTRUCTION_ROW)

    assert result.reason == "바뀐 항목: 착공일, 출처, 현재단계"


def test_a_corrected_location_survives_a_stage_change(session):
    import_rows(session, "projects", PROJECT_ROW)
    correct_only_record(session, lat=37.512)

    import_rows(session, "projects", CONSTRUCTION_ROW)

    project = get_only_record(session)
    assert (project.lat, project.current_stage) == (37.512, "construction")


def test_a_corrected_date_survives_a_stage_change(session):
    import_rows(session, "projects", PROJECT_ROW)
    correct_only_record(
        session,
        actual_dates={"planned": {"date": "2024-01-05"}, "confirmed": {"date": "2025-04-11"}},
    )

    import_rows(session, "projects", CONSTRUCTION_ROW)

    assert format_dates(get_only_record(session).actual_dates) == {
        "planned": "2024-01-05 day",
        "confirmed": "2025-04-11 day",
        "construction": "2026-11-02 day",
    }


def test_a_correction_overrides_a_new_value_with_a_warning(session):
    import_rows(session, "projects", PROJECT_ROW)
    correct_only_record(session, title="나루 구립도서관")

    [result] = import_rows(session, "projects", PROJECT_ROW | {"사업명": "나루도서관 신축"})

    assert get_only_record(session).title == "나루 구립도서관"
    assert result.warnings == ["사업명: 파일의 값이 바뀌었지만 편집자가 고친 값을 그대로 뒀어요."]


def test_a_correction_of_a_pending_draft_survives(session):
    [result] = import_rows(session, "projects", PROJECT_ROW, publish=False)
    draft = session.get(DraftRow, result.draft_id)
    draft.payload = draft.payload | {"lat": 37.512}
    session.commit()

    import_rows(session, "projects", CONSTRUCTION_ROW)

    assert get_only_record(session).lat == 37.512


def test_a_field_that_the_format_lacks_is_kept(session):
    publish_records(session, [build_project(lifecycle_status="suspended")], "editor", TODAY)

    import_rows(session, "projects", CONSTRUCTION_ROW | {"확정일": "2026-05-01"})

    project = get_only_record(session)
    assert (project.lifecycle_status, project.current_stage) == ("suspended", "construction")


def test_a_withdrawn_record_stays_withdrawn(session):
    import_rows(session, "projects", PROJECT_ROW)
    withdraw(session, RecordKind.PROJECT, "P-1")

    [result] = import_rows(session, "projects", CONSTRUCTION_ROW)

    assert result.outcome == "skipped"


def test_an_older_file_does_not_overwrite_newer_facts(session):
    import_rows(session, "projects", CONSTRUCTION_ROW)

    [result] = import_rows(session, "projects", PROJECT_ROW | {"사업명": "옛 이름"})

    assert (result.outcome, result.draft_id) == ("unchanged", None)
    assert get_only_record(session).title == "나루도서관 건립"


def test_the_uncorrected_copy_of_a_file_is_held_for_review(session):
    import_rows(session, "projects", PROJECT_ROW)
    import_rows(session, "projects", PROJECT_ROW | {"사업명": "고친 이름"})

    [result] = import_rows(session, "projects", PROJECT_ROW)

    assert "옛 파일" in result.reason
    assert get_only_record(session).title == "고친 이름"


def test_the_published_file_replaces_a_pending_draft_without_review(session):
    import_rows(session, "projects", PROJECT_ROW)
    import_rows(session, "projects", PROJECT_ROW | {"사업명": "틀린 이름"}, publish=False)

    import_rows(session, "projects", PROJECT_ROW, publish=False)

    assert count_rows(session, DraftRow) == 0


@pytest.mark.parametrize(
    ("row", "expected_precision"),
    [
        (drop_columns(PROJECT_ROW, "위도", "경도"), "exact"),
        (PROJECT_ROW | {"위도": "#REF!"}, "exact"),
        (PROJECT_ROW | {"위도": "#REF!", "위치정확도": "미확인"}, "unknown"),
        (PROJECT_ROW | {"위도": "#REF!", "주소": "서울 송파구 방이동 1"}, "approximate"),
        (PROJECT_ROW | {"위도": "", "경도": ""}, "approximate"),
    ],
)
def test_an_exact_location_stays_until_the_file_retracts_it(session, row, expected_precision):
    import_rows(session, "projects", PROJECT_ROW)

    import_rows(session, "projects", row)

    assert get_only_record(session).precision == expected_precision


def test_a_stage_regression_is_held_for_review_once(session):
    import_rows(session, "projects", PROJECT_ROW)

    import_rows(session, "projects", REGRESSED_ROW)
    import_rows(session, "projects", REGRESSED_ROW)

    assert get_only_record(session).current_stage == "confirmed"
    assert "앞 단계" in session.exec(select(DraftRow)).one().review_note


def test_a_later_source_does_not_loosen_an_upper_bound(session):
    import_rows(session, "projects", PROJECT_ROW | {"확정일": ""})

    import_rows(session, "projects", PROJECT_ROW | {"확정일": "", "출처일자": "2026-12-01"})

    assert get_only_record(session).actual_dates["confirmed"].date == date(2026, 3, 5)


def test_a_new_notice_is_added_to_the_sources(session):
    import_rows(session, "projects", PROJECT_ROW)
    notice = {"출처제목": "착공 보도자료", "출처URL": "https://example.org/notices/2"}

    import_rows(session, "projects", CONSTRUCTION_ROW | notice)

    titles = [source.title for source in get_only_record(session).sources]
    assert titles == ["도서관 건립 고시", "착공 보도자료"]


def test_an_emptied_cell_retracts_its_value(session):
    import_rows(session, "projects", PROJECT_ROW)

    import_rows(session, "projects", PROJECT_ROW | {"완료목표": ""})

    assert get_only_record(session).target_dates == {}


@pytest.mark.parametrize(
    "row", [drop_columns(PROJECT_ROW, "완료목표"), PROJECT_ROW | {"완료목표": "#REF!"}]
)
def test_a_dropped_column_or_an_unreadable_cell_keeps_its_value(session, row):
    import_rows(session, "projects", PROJECT_ROW)

    import_rows(session, "projects", row)

    assert format_dates(get_only_record(session).target_dates) == {"completed": "2029-12-31 year"}


def test_a_row_missing_from_a_new_edition_is_reported_and_kept(session):
    import_rows(session, "projects", PROJECT_ROW, PROJECT_ROW | {"사업코드": "P-2"})

    run = import_content(session, "projects", build_csv(PROJECT_ROW))

    assert run.missing_titles == {"P-2": "나루도서관 건립"}
    assert count_rows(session, RecordRow) == 2


def test_an_unrelated_file_reports_no_missing_rows(session):
    import_rows(session, "projects", PROJECT_ROW | {"사업코드": "P-2"})

    run = import_content(session, "projects", build_csv(PROJECT_ROW))

    assert run.missing_titles == {}


def test_an_emptied_cell_retracts_its_value_in_a_file_that_never_had_every_column(session):
    row = drop_columns(PROJECT_ROW, "규모등급")
    import_rows(session, "projects", row)

    import_rows(session, "projects", row | {"완료목표": ""})

    assert get_only_record(session).target_dates == {}


def test_a_target_text_replaces_a_target_date_in_a_row_with_a_warning(session):
    import_rows(session, "projects", PROJECT_ROW)

    import_rows(session, "projects", PROJECT_ROW | {"완료목표": "미정", "규모등급": "?"})

    project = get_only_record(session)
    assert (project.target_dates, project.target_texts) == ({}, {"completed": "미정"})
