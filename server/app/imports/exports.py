"""CSV files that editors download and open in a spreadsheet."""

import csv
from collections.abc import Iterable, Sequence
from io import StringIO

from sqlmodel import Session

from app.imports.errors import ImportFileError
from app.imports.models import OUTCOME_LABELS, ImportRunRow, Outcome
from app.imports.queries import list_results
from app.imports.registry import get_format

# A spreadsheet evaluates a cell that starts with one of these characters.
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠", "\t", "\r", "\n")
REPORT_HEADER = ("행", "결과", "ID", "이름", "열", "사유", "경고")
MISSING_REASON = "이전 파일에는 있었으나 이 파일에는 없어요. 게시된 내용은 그대로 뒀어요."


def build_template_csv(format_name: str) -> bytes:
    if not get_format(format_name).has_template:
        raise ImportFileError(f"CSV 양식이 없는 형식이에요: {format_name}")
    return encode_csv([list_column_names(format_name)])


def build_report_csv(session: Session, run: ImportRunRow) -> bytes:
    """Return the outcome of every row, followed by the records that the file no longer lists."""
    result_rows = [
        (
            str(result.row_number),
            OUTCOME_LABELS[result.outcome],
            result.record_id,
            result.title,
            result.column_name,
            result.reason,
            "\n".join(result.warnings),
        )
        for result in list_results(session, run.id)
    ]
    missing_rows = [
        (None, "파일에 없음", record_id, title, None, MISSING_REASON, None)
        for record_id, title in run.missing_titles.items()
    ]
    return encode_csv([REPORT_HEADER, *result_rows, *missing_rows])


def build_rejected_rows_csv(session: Session, run: ImportRunRow) -> bytes:
    """Return the rejected rows in the columns of their format, to be corrected and imported."""
    column_names = list_column_names(run.format_name)
    rejected_rows = [
        (*map((result.cells or {}).get, column_names), str(result.row_number), result.reason)
        for result in list_results(session, run.id, outcomes=[Outcome.REJECTED])
    ]
    return encode_csv([(*column_names, "원본 행", "오류 사유"), *rejected_rows])


def list_column_names(format_name: str) -> list[str]:
    return [column.name for column in get_format(format_name).columns]


def encode_csv(rows: Iterable[Sequence[str | None]]) -> bytes:
    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerows([escape_formula(cell or "") for cell in row] for row in rows)
    # Without the byte order mark, Excel reads the file as CP949.
    return output.getvalue().encode("utf-8-sig")


def escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
