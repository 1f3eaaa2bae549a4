"""The one table reader: CSV, xlsx or xls bytes to rows whose cells are addressed by header."""

import csv
import re
from collections.abc import Sequence
from functools import lru_cache
from io import StringIO
from itertools import islice

from charset_normalizer import from_bytes

from app.core.text import normalize_spacing
from app.imports.errors import ImportFileError, RowError, RowRejectedError, RowSkippedError
from app.imports.limits import validate_cell_count, validate_file_size, validate_row_count
from app.imports.table.headers import Column, Header, find_header
from app.imports.table.rows import Row
from app.imports.table.workbooks import is_workbook, read_sheets

Grid = Sequence[Sequence[str]]

ENCODINGS = ["utf_8", "cp949", "utf_16"]
DELIMITERS = ",\t;|"
HEADER_SEARCH_ROW_COUNT = 30
HEADER_SEARCH_LENGTH = 100_000
# What offices and their export tools write in a cell that has no value.
EMPTY_MARKERS = {"-", "–", "—", "//", "-//", "n/a", "#n/a", "na", "nan", "null", "없음", "해당없음"}
UNIT_LABELS = {"", "%", "(%)", "㎡", "(㎡)", "세대", "(세대)"}
INVISIBLE_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\u00ad\u200b\u200e\u200f\u2060\ufeff]")
ANNOTATION_PATTERN = re.compile(
    r"※|[*#] |주\)|(주|자료|출처) ?:|([합총소] ?계|total)$", re.IGNORECASE
)


def read_table(content: bytes, columns: Sequence[Column]) -> list[Row]:
    """Return the data rows of a file. Raises ImportFileError if it has no table of `columns`."""
    validate_file_size(len(content))
    if is_workbook(content):
        return read_grid(select_sheet(read_sheets(content), columns), columns)
    return read_grid(split_delimited_text(decode_text(content), columns), columns)


def read_grid(grid: Grid, columns: Sequence[Column]) -> list[Row]:
    """Return the rows below the header of `grid`, without empty rows and repeated headers."""
    validate_row_count(len(grid))
    if not grid:
        raise ImportFileError("파일이 비어 있어요.")
    header = find_grid_header(grid, columns)
    validate_header(header, columns)
    header_rows = [clean_cells(cells) for cells in grid[: header.row_count]]
    header_width = max(len(cells) for cells in header_rows)
    index_by_name = {name: indexes[0] for name, indexes in header.indexes_by_name.items()}
    last_index = max(index_by_name.values())

    rows = []
    for number, raw_cells in enumerate(grid[header.row_count :], start=header.row_count + 1):
        cells = clean_cells(raw_cells)
        if not any(cells) or cells in header_rows:
            continue
        cells += [""] * (last_index + 1 - len(cells))
        row = Row(number, {name: cells[index] for name, index in index_by_name.items()})
        row.error = find_layout_error(row, cells, header_width)
        rows.append(row)
    return rows


def decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=1.0).best()
    if match is None:
        raise ImportFileError("글자를 읽을 수 없어요. UTF-8이나 CP949로 저장해 주세요.")
    return str(match)


def split_delimited_text(text: str, columns: Sequence[Column]) -> Grid:
    """Split `text` at the delimiter under which its header names the most `columns`."""

    def count_named_columns(delimiter: str) -> int:
        lines = StringIO(text[:HEADER_SEARCH_LENGTH], newline="")
        sample = list(islice(csv.reader(lines, delimiter=delimiter), HEADER_SEARCH_ROW_COUNT))
        return len(find_grid_header(sample, columns).indexes_by_name)

    validate_row_count(max(text.count("\n"), text.count("\r")))
    delimiter = max(DELIMITERS, key=count_named_columns)
    validate_cell_count(text.count(delimiter))
    # Without `strict`, an unclosed quote would silently absorb the rows after it.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    grid: list[list[str]] = []
    try:
        for cells in reader:
            grid.append(cells)
    except csv.Error as error:
        raise ImportFileError(
            f"{len(grid) + 1}행을 읽을 수 없어요. 큰따옴표의 짝이 맞는지 확인해 주세요."
        ) from error
    return grid


def select_sheet(sheets: dict[str, list[list[str]]], columns: Sequence[Column]) -> Grid:
    headers = {name: find_grid_header(grid, columns) for name, grid in sheets.items()}
    names = [name for name, header in headers.items() if not header.list_missing_names(columns)]
    if len(names) > 1:
        raise ImportFileError(
            f"가져올 수 있는 시트가 여러 개예요: {', '.join(names)}. 하나만 남겨 주세요."
        )
    # Without a match, the closest sheet lets `validate_header` name the missing columns.
    names = names or sorted(headers, key=lambda name: -len(headers[name].indexes_by_name))
    return sheets[names[0]] if names else []


def find_grid_header(grid: Grid, columns: Sequence[Column]) -> Header:
    return find_header([clean_cells(cells) for cells in grid[:HEADER_SEARCH_ROW_COUNT]], columns)


def validate_header(header: Header, columns: Sequence[Column]) -> None:
    if missing_names := header.list_missing_names(columns):
        raise ImportFileError(
            f"머리글에 필수 열이 없어요: {', '.join(missing_names)}. 형식이 맞는지 확인해 주세요."
        )
    if not header.indexes_by_name:
        raise ImportFileError("머리글을 찾을 수 없어요. 형식이 맞는지 확인해 주세요.")
    for name, indexes in header.indexes_by_name.items():
        if len(indexes) > 1:
            positions = ", ".join(str(index + 1) for index in indexes)
            raise ImportFileError(f"{name} 열이 여러 개예요({positions}번째). 하나만 남겨 주세요.")


def clean_cells(cells: Sequence[str]) -> list[str]:
    return [clean_text(text) if text else "" for text in cells]


# Most cells repeat a recent value, and the cache lets them share one string.
@lru_cache(maxsize=8_192)
def clean_text(text: str) -> str:
    """Return `text` in NFC with single spaces, or "" if it marks a missing value."""
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    cleaned_text = normalize_spacing(visible_text)
    return "" if cleaned_text.lower() in EMPTY_MARKERS else cleaned_text


def find_layout_error(row: Row, cells: list[str], header_width: int) -> RowError | None:
    first_text = next(text for text in cells if text)
    if ANNOTATION_PATTERN.match(first_text) or UNIT_LABELS.issuperset(row.cells.values()):
        return RowSkippedError(None, "자료가 아닌 합계나 설명 행이에요.")
    if any(cells[header_width:]):
        return RowRejectedError(
            None,
            f"칸이 {len(cells)}개로 머리글({header_width}개)보다 많아요. "
            "쉼표가 든 값은 큰따옴표로 묶어 주세요.",
        )
    return None
