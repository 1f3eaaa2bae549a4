"""Reads the tables of an HWPX document, a zip archive of XML sections."""

import re
import zlib
from collections.abc import Iterator
from xml.etree.ElementTree import Element
from zipfile import BadZipFile

from defusedxml.ElementTree import ParseError, fromstring

from app.imports.errors import ImportFileError
from app.imports.limits import (
    open_archive,
    validate_cell_count,
    validate_file_size,
    validate_row_count,
)
from app.imports.table.workbooks import OLE_SIGNATURE

SECTION_PATH = re.compile(r"Contents/section(\d{1,6})\.xml")
WHITESPACE_TAGS = {"lineBreak", "tab", "fwSpace", "nbSpace"}
# zipfile raises RuntimeError for an encrypted member, and defusedxml ValueError for an entity.
READ_ERRORS = (BadZipFile, zlib.error, EOFError, RuntimeError, ParseError, LookupError, ValueError)


def read_hwpx_grid(content: bytes) -> list[list[str]]:
    """Return the rows of all tables in document order. Raises ImportFileError."""
    validate_file_size(len(content))
    if content.startswith(OLE_SIGNATURE):
        raise ImportFileError("HWP 파일은 읽을 수 없어요. 한글에서 HWPX로 저장해 주세요.")
    try:
        tables = list(read_tables(content))
        sizes = [get_table_size(table) for table in tables]
        validate_row_count(sum(row_count for row_count, _ in sizes))
        validate_cell_count(sum(row_count * column_count for row_count, column_count in sizes))
        grid = [cells for table in tables for cells in build_grid(table)]
    except READ_ERRORS as error:
        raise ImportFileError("HWPX 문서가 손상되었거나 암호가 걸려 있어요.") from error
    if not grid:
        raise ImportFileError("문서에 표가 없어요. HWPX 파일이 맞는지 확인해 주세요.")
    return grid


def read_tables(content: bytes) -> Iterator[Element]:
    """Yield the top-level tables. A table inside a cell is part of that cell's text."""
    with open_archive(content) as archive:
        matches = filter(None, map(SECTION_PATH.fullmatch, archive.namelist()))
        for match in sorted(matches, key=lambda match: int(match[1])):
            yield from fromstring(archive.read(match[0])).iterfind("{*}p/{*}run/{*}tbl")


def get_table_size(table: Element) -> tuple[int, int]:
    return get_count(table, "rowCnt"), get_count(table, "colCnt")


def get_count(element: Element | None, attribute: str) -> int:
    value = "" if element is None else element.get(attribute, "")
    if not value.isdecimal():
        raise ValueError(f"attribute {attribute} must be a non-negative integer, got {value!r}")
    return int(value)


def build_grid(table: Element) -> list[list[str]]:
    """A merged cell repeats its text in each of its rows, in its first column only."""
    row_count, column_count = get_table_size(table)
    grid = [[""] * column_count for _ in range(row_count)]
    cells = table.findall("{*}tr/{*}tc")
    row_spans = [get_count(cell.find("{*}cellSpan"), "rowSpan") for cell in cells]
    if sum(row_spans) > row_count * column_count:
        raise ValueError(f"cells overlap in a table of {row_count} by {column_count}")
    for cell, row_span in zip(cells, row_spans, strict=True):
        address = cell.find("{*}cellAddr")
        first_row_index = get_count(address, "rowAddr")
        column_index = get_count(address, "colAddr")
        text = get_cell_text(cell)
        for row_index in range(first_row_index, first_row_index + row_span):
            grid[row_index][column_index] = text
    return grid


def get_cell_text(cell: Element) -> str:
    return "\n".join(
        "".join(map(get_run_text, paragraph.iterfind("{*}run/{*}t")))
        for paragraph in cell.iterfind(".//{*}p")
    )


def get_run_text(text_element: Element) -> str:
    parts = [text_element.text or ""]
    for child in text_element:
        if child.tag.rpartition("}")[2] in WHITESPACE_TAGS:
            parts.append(" ")
        parts.append(child.tail or "")
    return "".join(parts)
