import pytest

from app.changes.models import DatasetRevisionRow
from app.imports.errors import MissingSourceError
from app.imports.models import ImportRunRow
from app.imports.pipeline import ImportRequest, discard_import, import_file, publish_import
from app.publishing.models import DraftRow, RecordRow
from tests.factories import TODAY, build_line, publish
from tests.imports.files import (
    PROJECT_ROW,
    build_csv,
    count_rows,
    get_only_record,
    import_content,
    import_rows,
)

SECOND_ROW = PROJECT_ROW | {"사업코드": "P-2"}


def test_every_row_ends_in_one_outcome(session):
    import_rows(session, "projects", PROJECT_ROW, SECOND_ROW)

    results = import_rows(
        session,
        "projects",
        PROJECT_ROW,
        SECOND_ROW | {"완료목표": "2030년"},
        PROJECT_ROW | {"사업코드": "P-3"},
        PROJECT_ROW,
        PROJECT_ROW | {"사업코드": "P-4", "현재단계": "완료", "확정일": "", "완료일": "2024-01-08"},
        PROJECT_ROW | {"사업코드": ""},
    )

    assert [(result.row_number, result.outcome) for result in results] == [
        (2, "unchanged"),
        (3, "updated"),
        (4, "created"),
        (5, "merged"),
        (6, "skipped"),
        (7, "rejected"),
    ]


def test_a_project_completed_exactly_three_years_ago_is_imported(session):
    row = PROJECT_ROW | {"현재단계": "완료", "확정일": "", "완료일": "2024-01-09"}

    [result] = import_rows(session, "projects", row)

    assert result.outcome == "created"


def test_a_rejection_names_the_column_and_the_value(session):
    [result] = import_rows(session, "projects", PROJECT_ROW | {"현재단계": "검토"})

    assert result.column_name == "현재단계"
    assert result.reason == "현재단계 ‘검토’: 계획, 확정, 공사 중, 완료 중 하나여야 해요."


def test_a_value_that_the_schema_refuses_rejects_only_its_row(session):
    results = import_rows(session, "projects", PROJECT_ROW | {"사업명": "가" * 201}, SECOND_ROW)

    assert [(result.outcome, result.column_name) for result in results] == [
        ("rejected", "사업명"),
        ("created", None),
    ]


def test_a_repeated_code_with_other_values_is_rejected(session):
    results = import_rows(session, "projects", PROJECT_ROW, PROJECT_ROW | {"사업명": "솔빛공원"})

    assert [result.outcome for result in results] == ["created", "rejected"]


def test_an_import_publishes_nothing_by_itself(session):
    [result] = import_rows(session, "projects", PROJECT_ROW, publish=False)

    assert session.get(DraftRow, result.draft_id).record_id == "P-1"
    assert count_rows(session, RecordRow) == 0


def test_publish_import_publishes_the_selected_rows(session):
    results = import_rows(session, "projects", PROJECT_ROW, SECOND_ROW, publish=False)

    publish_import(session, results[0].run_id, TODAY, row_numbers=[3])

    assert get_only_record(session).id == "P-2"


def test_publish_import_leaves_a_held_draft_unless_it_is_selected(session):
    import_rows(session, "projects", PROJECT_ROW)
    [result] = import_rows(session, "projects", PROJECT_ROW | {"현재단계": "계획", "확정일": ""})

    record_counts = [
        publish_import(session, result.run_id, TODAY, row_numbers).record_count
        for row_numbers in (None, [2])
    ]

    assert record_counts == [0, 1]


def test_discard_import_deletes_the_drafts(session):
    [result] = import_rows(session, "projects", PROJECT_ROW, publish=False)

    discard_import(session, result.run_id)

    assert count_rows(session, DraftRow) == 0


def test_an_official_format_requires_a_source(session):
    with pytest.raises(MissingSourceError):
        import_content(session, "seoul-renewal", b"")


def test_an_optional_column_that_the_header_lacks_is_reported(session):
    content = build_csv(PROJECT_ROW).replace("완료목표".encode(), "준공예정".encode())

    assert import_content(session, "projects", content).absent_columns == ["완료목표"]


def test_a_publishing_import_of_several_batches_is_one_revision(session, monkeypatch):
    monkeypatch.setattr("app.core.bulk.BATCH_SIZE", 1)

    run = import_content(session, "projects", build_csv(PROJECT_ROW, SECOND_ROW))

    assert run.outcome_counts["created"] == 2
    assert (count_rows(session, RecordRow), count_rows(session, DatasetRevisionRow)) == (2, 1)


def test_the_code_of_a_line_rejects_only_its_own_row(session):
    publish(session, build_line(id="P-2"))

    results = import_rows(session, "projects", PROJECT_ROW, SECOND_ROW)

    assert [result.outcome for result in results] == ["created", "rejected"]
    assert results[1].reason == "다른 사업이나 노선이 쓰는 코드예요: P-2"


def test_a_publishing_import_saves_nothing_if_interrupted_after_a_batch(session, monkeypatch):
    monkeypatch.setattr("app.core.bulk.BATCH_SIZE", 1)
    request = ImportRequest(
        "projects", "projects.csv", build_csv(PROJECT_ROW, SECOND_ROW), "editor"
    )

    def interrupt_after_first_row(results, _row_count):
        yield next(iter(results))
        assert count_rows(session, RecordRow) == 1
        raise InterruptedError

    with pytest.raises(InterruptedError):
        import_file(session, request, TODAY, publish=True, track_progress=interrupt_after_first_row)

    assert (count_rows(session, RecordRow), count_rows(session, ImportRunRow)) == (0, 0)
