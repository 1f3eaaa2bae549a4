"""The `dongne` command."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy import Engine, inspect
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from app.backoffice.passwords import print_password_hash
from app.core.clock import get_today
from app.core.database import get_engine
from app.imports.errors import ImportFileError
from app.imports.exports import build_report_csv, build_template_csv
from app.imports.limits import validate_file_size
from app.imports.manifest import read_manifest
from app.imports.models import ImportRunRow, Outcome
from app.imports.pipeline import ImportRequest, discard_import, publish_import
from app.imports.queries import count_run_drafts
from app.imports.registry import FORMATS
from app.imports.table.dates import parse_date
from app.imports.terminal import ImportReport, console, error_console, print_report, run_import
from app.publishing.inputs import SourceInput
from app.publishing.publish import PublishError
from app.regions.loading import load_bundled_regions
from app.search.rebuilding import rebuild_stale_search_entries

EXIT_REJECTED_ROWS = 1
EXIT_FAILURE = 2
AUTHOR = "cli"
SOURCE_PANEL = "Dataset page of an official file"
MAX_REPORT_LINE_COUNT = 50
MAX_MANIFEST_REPORT_LINE_COUNT = 3

FormatName = Annotated[str, typer.Argument(metavar="FORMAT", help=", ".join(FORMATS))]
InputFile = Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False)]
OutputFile = Annotated[Path, typer.Argument(metavar="CSV_FILE", dir_okay=False)]
RunId = Annotated[int, typer.Argument(metavar="IMPORT_ID", min=1, max=2**31 - 1)]
PublishFlag = Annotated[bool, typer.Option("--publish", help="Also publish the drafts.")]
SourceOption = Annotated[str | None, typer.Option(rich_help_panel=SOURCE_PANEL)]
SourceDateOption = Annotated[
    date | None, typer.Option(parser=parse_date, metavar="DATE", rich_help_panel=SOURCE_PANEL)
]

cli = typer.Typer(
    help="Exit status: 0 on success, 1 if a row was rejected, 2 on failure.",
    no_args_is_help=True,
    add_completion=False,
)


def exit_with_failure(message: str) -> NoReturn:
    error_console.print(message, style="red")
    raise typer.Exit(EXIT_FAILURE)


@contextmanager
def report_failures() -> Iterator[None]:
    """Exit with EXIT_FAILURE on any error. Python's own status 1 would mean rejected rows."""
    try:
        yield
    except typer.Exit:
        raise
    except OperationalError as error:
        exit_with_failure(
            f"Cannot use the database at DATABASE_URL: {str(error.orig).splitlines()[0]}"
        )
    except ValidationError as error:
        problem = error.errors()[0]
        exit_with_failure(
            f"Invalid {'.'.join(map(str, problem['loc'])) or 'file'}: {problem['msg']}"
        )
    except (ImportFileError, PublishError, OSError) as error:
        exit_with_failure(str(error))
    except Exception:
        error_console.print_exception()
        raise typer.Exit(EXIT_FAILURE) from None


def get_configured_engine() -> Engine:
    try:
        return get_engine()
    except ValidationError:
        exit_with_failure(
            "Set DATABASE_URL to a PostgreSQL address, such as postgresql://localhost/dongne."
        )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session whose commits take effect together, when the block ends without an error."""
    with report_failures(), get_configured_engine().begin() as connection:
        if not inspect(connection).has_table(str(ImportRunRow.__tablename__)):
            exit_with_failure("The database at DATABASE_URL has no schema. Run `dongne migrate`.")
        with Session(connection, expire_on_commit=False) as session:
            yield session


def get_run(session: Session, run_id: int) -> ImportRunRow:
    return session.get(ImportRunRow, run_id) or exit_with_failure(
        f"Import {run_id} does not exist."
    )


def read_request(format_name: str, path: Path, source: SourceInput | None) -> ImportRequest:
    validate_file_size(path.stat().st_size)
    return ImportRequest(format_name, path.name, path.read_bytes(), AUTHOR, source)


def finish_imports(reports: list[ImportReport], max_line_count: int) -> None:
    """Print `reports` and exit. Call it after the commit, so that it reports only saved imports."""
    with open_transaction() as session:
        for report in reports:
            print_report(session, report, max_line_count)
    if any(report.run.outcome_counts[Outcome.REJECTED] for report in reports):
        raise typer.Exit(EXIT_REJECTED_ROWS)


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the migrations, load the bundled regions and rebuild a stale search index."""
    # Importing Alembic would add a tenth to the start-up time of every other command.
    from app.core.migrations import apply_migrations

    with report_failures(), Session(get_configured_engine()) as session:
        apply_migrations()
        load_bundled_regions(session)
        rebuild_stale_search_entries(session)
        session.commit()


@cli.command("import")
def import_single_file(
    format_name: FormatName,
    path: InputFile,
    publish: PublishFlag = False,
    report_path: Annotated[
        Path | None, typer.Option("--report", help="Write every row's outcome to this CSV file.")
    ] = None,
    source_title: SourceOption = None,
    source_issuer: SourceOption = None,
    source_date: SourceDateOption = None,
    source_url: SourceOption = None,
) -> None:
    """Import one file as drafts."""
    source_fields = {
        "title": source_title,
        "issuer": source_issuer,
        "published_at": source_date,
        "url": source_url,
    }
    has_source = any(source_fields.values())
    requires_source = format_name in FORMATS and FORMATS[format_name].requires_source
    if (has_source or requires_source) and not all(source_fields.values()):
        exit_with_failure(
            "Give all of --source-title, --source-issuer, --source-date and --source-url."
        )
    with open_transaction() as session:
        source = SourceInput.model_validate(source_fields) if has_source else None
        request = read_request(format_name, path, source)
        report = run_import(session, request, get_today(), publish=publish)
        if report_path:
            report_path.write_bytes(build_report_csv(session, report.run))
    finish_imports([report], MAX_REPORT_LINE_COUNT)


@cli.command("import-manifest")
def import_manifest(path: InputFile, publish: PublishFlag = False) -> None:
    """Import every entry of an imports.json, in one transaction."""
    reports = []
    with open_transaction() as session:
        for entry in read_manifest(path):
            if entry.format not in FORMATS:
                console.print(
                    f"Skipped {entry.path}: unknown format {entry.format!r}", style="yellow"
                )
                continue
            error_console.print(f"Importing {entry.path}", style="dim")
            try:
                request = read_request(entry.format, path.parent / entry.path, entry.source)
                reports.append(run_import(session, request, get_today(), publish=publish))
            except (ImportFileError, OSError) as error:
                exit_with_failure(f"Nothing was saved. {entry.path}: {error}")
    finish_imports(reports, MAX_MANIFEST_REPORT_LINE_COUNT)


@cli.command("publish")
def publish_run(run_id: RunId) -> None:
    """Publish the drafts of an earlier import, except those that are held for review."""
    with open_transaction() as session:
        result = publish_import(session, get_run(session, run_id).id, get_today())
        held_count = count_run_drafts(session, run_id)
    console.print(f"Published records: {result.record_count:,}. Held for review: {held_count:,}.")


@cli.command("discard")
def discard_run(run_id: RunId) -> None:
    """Delete the drafts of an earlier import, and revert its unpublished address points."""
    with open_transaction() as session:
        draft_count = discard_import(session, get_run(session, run_id).id)
    console.print(f"Discarded drafts: {draft_count:,}.")


@cli.command("report")
def write_report(run_id: RunId, output_path: OutputFile) -> None:
    """Write the outcome of every row of an earlier import."""
    with open_transaction() as session:
        output_path.write_bytes(build_report_csv(session, get_run(session, run_id)))


@cli.command("template")
def write_template(format_name: FormatName, output_path: OutputFile) -> None:
    """Write the header row of a tabular format."""
    with report_failures():
        output_path.write_bytes(build_template_csv(format_name))


cli.command("hash-password")(print_password_hash)
