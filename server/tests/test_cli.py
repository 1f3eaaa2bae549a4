import json
import os
import re
import subprocess
import sys
from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from app.cli import cli
from app.publishing.models import RecordRow
from app.tables import metadata
from tests.factories import TODAY
from tests.imports.files import POINT_ROW, PROJECT_ROW, build_csv, count_rows

PROJECTS_ENTRY = {"format": "projects", "path": "projects.csv"}
CLI_COMMAND = [sys.executable, "-c", "from app.cli import cli; cli()"]


@pytest.fixture(autouse=True)
def fixed_today(monkeypatch):
    monkeypatch.setattr("app.cli.get_today", lambda: TODAY)


@pytest.fixture
def projects_path(tmp_path):
    path = tmp_path / "projects.csv"
    path.write_bytes(build_csv(PROJECT_ROW))
    return path


def run_cli(*arguments):
    return CliRunner().invoke(cli, [str(argument) for argument in arguments])


def write_manifest(directory, *entries):
    path = directory / "imports.json"
    path.write_text(json.dumps(entries))
    return path


def test_publish_publishes_the_drafts_of_an_earlier_import(session, projects_path):
    output = run_cli("import", "projects", projects_path).output
    [run_id] = re.findall(r"dongne publish (\d+)", output)

    result = run_cli("publish", run_id)

    assert (result.exit_code, count_rows(session, RecordRow)) == (0, 1)


def test_a_rejected_row_exits_with_1_and_the_others_are_published(session, projects_path):
    projects_path.write_bytes(build_csv(PROJECT_ROW, PROJECT_ROW | {"사업코드": "[/red]"}))

    result = run_cli("import", "projects", projects_path, "--publish")

    assert (result.exit_code, count_rows(session, RecordRow)) == (1, 1)
    assert "row 3 rejected: 사업코드 ‘[/red]’" in result.output


def test_a_file_of_another_format_exits_with_2(session, projects_path):
    result = run_cli("import", "complexes", projects_path)

    assert result.exit_code == 2
    assert "단지코드, 단지명" in result.stderr


def test_an_unexpected_error_exits_with_2(session, projects_path, monkeypatch):
    monkeypatch.setattr("app.cli.run_import", Mock(side_effect=RuntimeError))

    assert run_cli("import", "projects", projects_path).exit_code == 2


def test_an_official_format_asks_for_the_source_options(projects_path):
    assert "--source-title" in run_cli("import", "seoul-renewal", projects_path).stderr


def test_the_report_option_writes_every_row(session, projects_path, tmp_path):
    run_cli("import", "projects", projects_path, "--report", tmp_path / "report.csv")

    assert '"2","신규","P-1"' in (tmp_path / "report.csv").read_text(encoding="utf-8-sig")


def test_a_manifest_skips_an_unknown_format(session, projects_path, tmp_path):
    manifest_path = write_manifest(tmp_path, {"format": "ferries", "path": "a.csv"}, PROJECTS_ENTRY)

    result = run_cli("import-manifest", manifest_path, "--publish")

    assert (result.exit_code, count_rows(session, RecordRow)) == (0, 1)
    assert "unknown format 'ferries'" in result.output


def test_a_manifest_with_a_missing_file_saves_nothing(session, projects_path, tmp_path):
    manifest_path = write_manifest(tmp_path, PROJECTS_ENTRY, {"format": "lines", "path": "absent"})

    result = run_cli("import-manifest", manifest_path, "--publish")

    assert (result.exit_code, count_rows(session, RecordRow)) == (2, 0)


def test_a_killed_import_saves_nothing(session, projects_path, tmp_path):
    (tmp_path / "points.csv").write_bytes(build_csv(POINT_ROW))
    # Reading a named pipe blocks, so the process is killed before its last file.
    os.mkfifo(tmp_path / "pipe")
    manifest_path = write_manifest(
        tmp_path,
        {"format": "address-points", "path": "points.csv"},
        PROJECTS_ENTRY,
        {"format": "lines", "path": "pipe"},
    )
    command = [*CLI_COMMAND, "import-manifest", manifest_path, "--publish"]

    with subprocess.Popen(command, stderr=subprocess.PIPE, text=True) as process:
        progress_lines = [process.stderr.readline() for _ in range(3)]
        process.kill()

    assert progress_lines[-1] == "Importing pipe\n"
    assert [table.name for table in metadata.sorted_tables if count_rows(session, table)] == [
        "region"
    ]


@pytest.mark.parametrize("is_set", [False, True])
def test_an_unusable_database_url_gets_a_one_line_message(engine, monkeypatch, is_set):
    monkeypatch.delenv("DATABASE_URL")
    if is_set:
        url = engine.url.set(database=f"{engine.url.database}_absent")
        monkeypatch.setenv("DATABASE_URL", url.render_as_string(hide_password=False))

    result = subprocess.run([*CLI_COMMAND, "migrate"], capture_output=True, text=True)

    [message] = result.stderr.splitlines()
    assert result.returncode == 2
    assert "DATABASE_URL" in message
