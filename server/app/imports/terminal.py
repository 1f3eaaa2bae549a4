"""Shows the progress and the report of an import in a terminal."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date
from time import perf_counter

from rich.console import Console
from rich.progress import BarColumn, Progress, TaskProgressColumn, TextColumn, TimeElapsedColumn
from sqlmodel import Session

from app.imports.models import ImportRunRow, Outcome
from app.imports.pipeline import ImportRequest, import_file
from app.imports.queries import count_held_drafts, count_run_drafts, list_problem_results
from app.imports.results import RowResult

# File names and cells are printed as they are, never as Rich markup.
console = Console(markup=False, emoji=False, highlight=False, soft_wrap=True)
error_console = Console(stderr=True, markup=False, emoji=False, highlight=False, soft_wrap=True)


@dataclass(frozen=True)
class ImportReport:
    run: ImportRunRow
    duration_s: float
    problem_lines: list[str]


def run_import(
    session: Session, request: ImportRequest, today: date, *, publish: bool
) -> ImportReport:
    """Import a file behind a progress bar."""
    started_at = perf_counter()
    with create_progress() as progress:
        task_id = progress.add_task(f"Reading {request.file_name}", total=None)

        def track_progress(results: Iterable[RowResult], row_count: int) -> Iterator[RowResult]:
            progress.update(task_id, description=f"Importing {request.file_name}")
            yield from progress.track(results, total=row_count, task_id=task_id)

        run = import_file(session, request, today, publish=publish, track_progress=track_progress)

    return ImportReport(run, perf_counter() - started_at, list_problem_lines(session, run))


def create_progress() -> Progress:
    return Progress(
        TextColumn("{task.description}", markup=False),
        BarColumn(),
        TaskProgressColumn(),
        TimeElapsedColumn(),
        console=error_console,
        transient=True,
        disable=not error_console.is_terminal,
    )


def list_problem_lines(session: Session, run: ImportRunRow) -> list[str]:
    lines = []
    for result in list_problem_results(session, run.id):
        if result.outcome is Outcome.REJECTED:
            lines.append(f"row {result.row_number} rejected: {result.reason}")
        lines += [f"row {result.row_number} warning: {warning}" for warning in result.warnings]
    lines += [
        f"no longer listed: {title} ({record_id})"
        for record_id, title in run.missing_titles.items()
    ]
    return lines


def print_report(session: Session, report: ImportReport, max_line_count: int) -> None:
    run = report.run
    counts = ", ".join(
        f"{count:,} {outcome}" for outcome in Outcome if (count := run.outcome_counts[outcome])
    )
    summary = f"Import {run.id}, {run.file_name}: {counts or 'no rows'} ({report.duration_s:.1f} s)"
    console.print(summary, style="bold")
    if run.absent_columns:
        console.print(f"  Optional columns not in the header: {', '.join(run.absent_columns)}")
    for line in report.problem_lines[:max_line_count]:
        console.print(f"  {line}")
    if hidden_lines := report.problem_lines[max_line_count:]:
        console.print(f"  {len(hidden_lines):,} more. Run `dongne report {run.id} report.csv`.")

    held_count = count_held_drafts(session, run.id)
    if ready_count := count_run_drafts(session, run.id) - held_count:
        console.print(f"  Unpublished drafts: {ready_count:,}. Run `dongne publish {run.id}`.")
    if held_count:
        console.print(f"  Drafts held for review in the back office: {held_count:,}.")
