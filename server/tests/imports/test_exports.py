import csv

import pytest

from app.imports.exports import build_rejected_rows_csv, build_report_csv, build_template_csv
from app.imports.registry import FORMATS
from tests.imports.files import PROJECT_ROW, build_csv, import_content


@pytest.mark.parametrize("title", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_a_report_cell_cannot_run_as_a_formula(session, title):
    run = import_content(session, "projects", build_csv(PROJECT_ROW | {"사업명": title}))

    [row] = csv.DictReader(build_report_csv(session, run).decode("utf-8-sig").splitlines())

    assert row["이름"] == f"'{title}"


def test_rejected_rows_can_be_corrected_and_imported(session):
    run = import_content(session, "projects", build_csv(PROJECT_ROW | {"현재단계": "검토"}))
    content = build_rejected_rows_csv(session, run).replace("검토".encode(), "확정".encode())

    second_run = import_content(session, "projects", content)

    assert second_run.outcome_counts["created"] == 1


@pytest.mark.parametrize(
    "name", [name for name, import_format in FORMATS.items() if import_format.has_template]
)
def test_a_format_finds_every_column_of_its_template(name):
    columns = FORMATS[name].columns
    indexes = [str(index) for index in range(len(columns))]

    [row] = FORMATS[name].read_rows(build_template_csv(name) + ",".join(indexes).encode())

    assert [row.cells[column.name] for column in columns] == indexes
